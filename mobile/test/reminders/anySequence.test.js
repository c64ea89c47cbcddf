import { addDays, HOUR } from '@firstfans/contract';
import fc from 'fast-check';
import { NOTICE_ID } from '../../src/features/reminders/reminderLog';
import { remindersSwitched, reminderWithdrawn } from '../../src/features/reminders/remindersSlice';
import { teamBellChanged, teamFollowed, teamRemoved } from '../../src/features/teams/followsSlice';
import { dayText } from '../../src/utils/dateText';
import { busyCatalog, launchRig } from './reminderRig';

const SEED = 20270114;

const chicago = (date, clock) => Date.parse(`${date}T${clock}-06:00`);
const keyOfPromo = ({ id, date }) => `${id} ${dayText(date)}`;
const keyOfNotification = ({ promotionId, body }) => `${promotionId} ${body.match(/\w+, \w+ \d+/)}`;
const keysOf = (notifications) =>
  notifications.filter(({ promotionId }) => promotionId !== NOTICE_ID).map(keyOfNotification);

const publish = (rig, ...changes) => rig.feed.publish(...changes) ?? rig.refresh();

const STEPS = {
  ring: (rig, { teamId }) => rig.ringBells(teamId),
  followOrUndo: (rig, { teamId }) => rig.act(teamFollowed({ teamId, now: rig.now })),
  remove: (rig, { teamId }) => rig.act(teamRemoved({ teamId, now: rig.now })),
  bell: (rig, { teamId }, { flag }) => rig.act(teamBellChanged({ teamId, bellOn: flag })),
  mute: (rig, { teamId }, { flag }) => rig.act(teamBellChanged({ teamId, muted: !flag })),
  highlights: (rig, { teamId }, { flag }) =>
    rig.act(teamBellChanged({ teamId, highlightedOnly: flag })),
  remindMe: (rig, { id }) => rig.feed.find('promotions', id) && rig.remindMe(id),
  withdraw: (rig) =>
    rig.act(reminderWithdrawn({ ...rig.app.store.getState().reminders.requests[0] })),
  switchAll: (rig, promo, { flag }) => rig.act(remindersSwitched(flag)),
  permit: (rig, promo, { flag }) =>
    rig.phone.setPermission(flag ? 'granted' : 'denied') ?? rig.comeBack(),
  cancel: (rig, promo) => publish(rig, { promotions: [{ ...promo, status: 'cancelled' }] }),
  reinstate: (rig, promo) => publish(rig, { promotions: [{ ...promo, title: 'Back on' }] }),
  drop: (rig, { id }) => publish(rig, {}, { promotions: [id] }),
  move: (rig, promo, { count }) =>
    publish(rig, { promotions: [{ ...promo, date: addDays('2027-01-13', count % 6) }] }),
  restart: (rig) => rig.restart(),
  travel: (rig, promo, { flag }) =>
    Object.assign(rig, { zone: flag ? 'Europe/London' : 'America/Denver' }).comeBack(),
  wait: (rig, promo, { count }) => Object.assign(rig, { now: rig.now + count * HOUR }).refresh(),
  reopenLater: (rig, promo, { count }) =>
    Object.assign(rig, { now: rig.now + count * HOUR })
      .restart()
      .then(rig.refresh),
};

const sequencesOf = (catalog) =>
  fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(STEPS)),
      promo: fc.constantFrom(...catalog.promotions.filter(({ date }) => date < '2027-01-18')),
      flag: fc.constantFrom(true, true, false),
      count: fc.nat(30),
    }),
    { minLength: 25, maxLength: 40 },
  );

/** The promos that the fan is owed a reminder for, worked out apart from the planner. */
const owed = (rig, catalog) => {
  const { follows, reminders } = rig.app.store.getState();
  if (!reminders.isOn || rig.phone.permission() !== 'granted') return [];
  const delivered = keysOf(rig.phone.delivered());
  const rings = (promo) => (follow) =>
    follow.teamId === promo.teamId &&
    follow.bellOn &&
    !(follow.removedAt || follow.muted || (follow.highlightedOnly && !promo.highlighted));
  return catalog.promotions
    .flatMap(({ id }) => rig.feed.find('promotions', id) ?? [])
    .map((promo) => ({
      ...promo,
      isAsked: reminders.requests.some(({ promotionId }) => promotionId === promo.id),
    }))
    .filter((promo) => promo.isAsked || follows.teams.some(rings(promo)))
    .filter((promo) => promo.status !== 'cancelled' && rig.now < chicago(promo.date, '19:00'))
    .filter((promo) => !delivered.includes(keyOfPromo(promo)));
};

const expectNoneDoubled = (rig) => {
  const keys = keysOf([...rig.phone.delivered(), ...rig.phone.pending()]);
  expect(keys).toEqual([...new Set(keys)]);
};

const expectJustWhatIsOwed = (rig, catalog) => {
  const promos = owed(rig, catalog);
  const pending = rig.pending();
  const held = promos.filter(({ id, date }) => Date.parse(pending[id]) === chicago(date, '09:00'));
  expect(keysOf(rig.phone.pending()).sort()).toEqual(held.map(keyOfPromo).sort());

  const left = promos.filter((promo) => !held.includes(promo));
  expect(left.filter(({ isAsked, date }) => isAsked || chicago(date, '09:00') <= rig.now)).toEqual(
    [],
  );
  expect(rig.phone.pending()).toHaveLength(Math.min(promos.length, 50));
  const [firstUncovered] = left
    .filter(
      ({ teamId, date }) => !held.some((other) => other.teamId === teamId && other.date === date),
    )
    .map(({ date }) => date)
    .sort();
  expect(pending[NOTICE_ID]?.slice(0, 10)).toBe(firstUncovered);
};

test.each([
  ['a quiet week', busyCatalog({ teams: 2, days: 3, perGame: 2 }), 25],
  ['more promos than a phone holds', busyCatalog({ teams: 4, days: 16, perGame: 2 }), 8],
])('in %s none is doubled, missed, or sent for a promo that is off', (title, catalog, numRuns) =>
  fc.assert(
    fc.asyncProperty(sequencesOf(catalog), async (steps) => {
      const rig = await launchRig({ catalog });
      await rig.ringBells(...catalog.teams.map(({ id }) => id));
      for (const { name, promo, ...values } of steps) {
        const before = rig.delivered().length;
        await STEPS[name](rig, promo, values);
        for (const id of rig
          .delivered()
          .slice(before)
          .filter((each) => each !== NOTICE_ID)) {
          expect(rig.feed.find('promotions', id).status).toBe('announced');
        }
        expectNoneDoubled(rig);
        expectJustWhatIsOwed(rig, catalog);
      }
    }),
    { seed: SEED, numRuns },
  ),
);

test('none is doubled however saves fail and the app is stopped', () => {
  const catalog = busyCatalog({ teams: 2, days: 3, perGame: 1 });
  const mishaps = fc.infiniteStream(fc.nat(11));
  return fc.assert(
    fc.asyncProperty(sequencesOf(catalog), fc.noBias(mishaps), async (steps, dice) => {
      const rig = await launchRig({ catalog });
      await rig.ringBells('t0', 't1');
      let isStopped = false;
      let isDiskFull = false;
      rig.gate = ({ type }) => {
        const roll = type === 'read' ? undefined : dice.next().value;
        if (isDiskFull && type === 'write') throw new Error('The disk is full.');
        isStopped = roll === 0;
        if (isStopped) rig.stop();
      };
      for (const { name, promo, ...values } of steps) {
        while (isStopped) {
          isStopped = false;
          await Object.assign(rig, { now: rig.now + (values.count % 8) * HOUR }).restart();
        }
        isDiskFull = dice.next().value < 5;
        await STEPS[name](rig, promo, values);
        // Off while that can be saved and on while it cannot, so that new reminders meet a full disk.
        if (dice.next().value < 3) await rig.act(remindersSwitched(isDiskFull));
        expectNoneDoubled(rig);
      }
    }),
    { seed: SEED, numRuns: 40 },
  );
});
