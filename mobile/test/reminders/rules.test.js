import { SECOND } from '@firstfans/contract';
import { aPromotion, aTeam, aVenue } from '../../../test/support/records';
import { remindersSwitched, reminderWithdrawn } from '../../src/features/reminders/remindersSlice';
import {
  removalFinished,
  teamBellChanged,
  teamFollowed,
  teamRemoved,
} from '../../src/features/teams/followsSlice';
import { gameDayAt, launchRig, NINE_TOMORROW, pageText } from './reminderRig';

test('reminders fire at 09:00 venue time on both sides of a clock change', async () => {
  const catalog = {
    venues: [
      aVenue({ id: 'garden', timezone: 'America/New_York' }),
      aVenue({ id: 'desert', timezone: 'America/Phoenix' }),
    ],
    teams: [aTeam({ id: 'knicks', venueId: 'garden' }), aTeam({ id: 'suns', venueId: 'desert' })],
    promotions: [
      aPromotion({ id: 'winter', teamId: 'knicks', date: '2027-03-13' }),
      aPromotion({ id: 'summer', teamId: 'knicks', date: '2027-03-14' }),
      aPromotion({ id: 'phoenix', teamId: 'suns', date: '2027-03-14' }),
    ],
  };
  const rig = await launchRig({ catalog });
  await rig.ringBells('knicks', 'suns');
  expect(rig.pending()).toEqual({
    winter: '2027-03-13T14:00:00.000Z',
    summer: '2027-03-14T13:00:00.000Z',
    phoenix: '2027-03-14T16:00:00.000Z',
  });
  expect(await pageText(rig, 'summer')).toBe(
    'Your team reminder comes Sun, Mar 14, around 9:00 AM EDT.',
  );
});

test("a notification gives the promo's facts and link, and one game's share a group", async () => {
  const rig = await launchRig();
  const cap = { id: 'cap', gameId: 'bulls-jan-14', title: 'Cap Night', item: 'Red cap' };
  rig.feed.publish({
    promotions: [aPromotion({ ...cap, eligibility: 'First 500', ticketPackage: true })],
  });
  await rig.refresh();
  await rig.ringBells('bulls', 'hawks');
  const [lead, second, otherGame] = rig.phone.pending();
  expect(second).toMatchObject({
    title: 'Chicago Bulls: Cap Night',
    body: 'Red cap · First 500 · Special ticket required\nThu, Jan 14 · 7:00 PM · vs Minnesota Timberwolves',
    link: 'firstfans://promo/cap',
    group: lead.group,
  });
  expect(otherGame.body).toMatch(/Eligibility not stated\nSat, Jan 16 · Time TBA/);
  expect(otherGame.group).not.toBe(lead.group);
});

test('a bell and "Remind me" give one delivery, with the latest title', async () => {
  const rig = await launchRig();
  await rig.ringBells('bulls');
  await rig.remindMe('bobblehead');
  for (let count = 0; count < 5; count += 1) await rig.refresh();
  await rig.edit('promotions', 'bobblehead', { title: 'Benny Bobblehead' });
  await rig.restart();
  rig.now = gameDayAt('09:30');
  await rig.restart();
  await rig.refresh();
  expect(rig.phone.delivered()).toMatchObject([{ title: 'Chicago Bulls: Benny Bobblehead' }]);
  expect(rig.log()).toEqual([
    {
      promotionId: 'bobblehead',
      date: '2027-01-14',
      createdAt: '2027-01-13T20:28:00.000Z',
      scheduledFor: NINE_TOMORROW,
      state: 'sent',
    },
  ]);
});

test('enabled at 15:00 before a 19:00 game it is sent at once, and only once', async () => {
  const rig = await launchRig({ now: gameDayAt('15:00') });
  await rig.remindMe('bobblehead');
  expect(rig.delivered()).toEqual(['bobblehead']);
  await rig.act(reminderWithdrawn({ promotionId: 'bobblehead' }));
  await rig.remindMe('bobblehead');
  await rig.ringBells('bulls');
  expect(rig.delivered()).toEqual(['bobblehead']);
  expect(await pageText(rig, 'bobblehead')).toBe('Your reminder was sent on Thu, Jan 14.');
});

test.each([
  ['19:30', {}, [], 'No reminder: the game has already started.'],
  ['18:59', { startUtc: undefined }, ['bobblehead'], 'Your reminder was sent on Thu, Jan 14.'],
  ['19:00', { startUtc: undefined }, [], 'No reminder: the game may have started.'],
  ['17:00', { status: 'final' }, [], 'No reminder: the game has already started.'],
])('enabled at %s with a game changed by %p, it sends %p', async (clock, game, sent, text) => {
  const rig = await launchRig({ now: gameDayAt(clock) });
  await rig.edit('games', 'bulls-jan-14', game);
  await rig.remindMe('bobblehead');
  expect(rig.delivered()).toEqual(sent);
  expect(await pageText(rig, 'bobblehead')).toBe(text);
});

test("when the device's zone changes it is armed again for the same instant", async () => {
  const rig = await launchRig();
  await rig.remindMe('fiesta');
  const before = rig.phone.pending();
  Object.assign(rig, { zone: 'Europe/London', calls: [] });
  await rig.comeBack();
  expect(rig.calls).toEqual(['permissionStatus', 'schedule']);
  expect(rig.phone.pending()).toEqual(before);
});

test.each([
  ['fired by the wall clock', gameDayAt('08:00')],
  ['is still waiting', gameDayAt('09:00')],
])('after a journey east, one that %s is delivered once', async (name, fireAt) => {
  const rig = await launchRig();
  await rig.remindMe('bobblehead');
  await rig.phone.schedule('bobblehead', fireAt, {});
  Object.assign(rig, { zone: 'America/New_York', now: gameDayAt('08:05') });
  await rig.restart();
  expect(rig.log()[0].state).toBe(fireAt < rig.now ? 'sent' : 'pending');
  rig.now = gameDayAt('10:00');
  expect(rig.delivered()).toEqual(['bobblehead']);
});

test.each([
  ['promotions', 'bobblehead', 'cancelled', 'announced'],
  ['games', 'bulls-jan-14', 'postponed', 'scheduled'],
  ['games', 'bulls-jan-14', 'cancelled', 'scheduled'],
])('there is none while %s %s is %s', async (kind, id, off, on) => {
  const rig = await launchRig();
  await rig.remindMe('bobblehead');
  await rig.edit(kind, id, { status: off });
  expect([rig.pending(), rig.log()[0].state]).toEqual([{}, 'cancelled']);
  await rig.edit(kind, id, { status: on });
  expect(rig.pending()).toEqual({ bobblehead: NINE_TOMORROW });
});

test('a removed promo holds none, and gets it back even under another team', async () => {
  const rig = await launchRig();
  await rig.remindMe('bobblehead');
  rig.feed.publish({}, { promotions: ['bobblehead'] });
  await rig.refresh();
  expect(rig.pending()).toEqual({});
  rig.feed.publish({ promotions: [aPromotion({ teamId: 'hawks' })] });
  await rig.refresh();
  expect(rig.pending()).toEqual({ bobblehead: NINE_TOMORROW });
});

test('a moved promo gets one on its new date, even after the first was sent', async () => {
  const rig = await launchRig({ now: gameDayAt('15:00') });
  await rig.remindMe('bobblehead');
  await rig.edit('promotions', 'bobblehead', { date: '2027-02-01', gameId: undefined });
  await rig.edit('promotions', 'bobblehead', { date: '2027-02-02' });
  expect(rig.pending()).toEqual({ bobblehead: '2027-02-02T15:00:00.000Z' });
  expect(rig.log().map(({ state }) => state)).toEqual(['sent', 'cancelled', 'pending']);
  expect(rig.calls).not.toContain('cancel');
});

test('undo restores a removed team\'s reminders, and "Remind me" outlasts the removal', async () => {
  const rig = await launchRig();
  const bulls = (seconds) => ({ teamId: 'bulls', now: rig.now + seconds * SECOND });
  await rig.ringBells('bulls');
  await rig.act(teamRemoved(bulls(0)));
  expect(rig.pending()).toEqual({});
  await rig.act(teamFollowed(bulls(4)));
  expect(rig.pending()).toEqual({ bobblehead: NINE_TOMORROW });
  await rig.remindMe('bobblehead');
  await rig.act(teamRemoved(bulls(5)), removalFinished(bulls(10)));
  expect(rig.pending()).toEqual({ bobblehead: NINE_TOMORROW });
});

test.each([
  ['mute', (rig, isOn) => rig.act(teamBellChanged({ teamId: 'bulls', muted: !isOn }))],
  ['the global toggle', (rig, isOn) => rig.act(remindersSwitched(isOn))],
  [
    'permission',
    (rig, isOn) => rig.phone.setPermission(isOn ? 'granted' : 'denied') ?? rig.comeBack(),
  ],
])('one silenced by %s over 09:00 does not count as sent', async (name, turn) => {
  const rig = await launchRig();
  await rig.ringBells('bulls');
  await turn(rig, false);
  rig.now = gameDayAt('10:00');
  await rig.restart();
  expect(rig.delivered()).toEqual([]);
  await turn(rig, true);
  expect(rig.delivered()).toEqual(['bobblehead']);
});

test('a star makes no scheduler call, and a refresh with no news changes nothing', async () => {
  const rig = await launchRig();
  await rig.ringBells('bulls');
  const log = rig.log();
  rig.calls = [];
  await rig.act(teamFollowed({ teamId: 'hawks', now: rig.now }));
  await rig.act(teamRemoved({ teamId: 'hawks', now: rig.now }));
  expect(rig.calls).toEqual([]);
  await rig.refresh();
  expect(rig.calls).toEqual(['permissionStatus']);
  expect(rig.log()).toBe(log);
});
