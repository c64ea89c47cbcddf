import { DAY } from '@firstfans/contract';
import { remindersSwitched, reminderWithdrawn } from '../../src/features/reminders/remindersSlice';
import { teamBellChanged, teamRemoved } from '../../src/features/teams/followsSlice';
import { NOW } from '../support/smallCatalog';
import { failing } from '../support/testStorage';
import { busyCatalog, gameDayAt, launchRig, NINE_TOMORROW } from './reminderRig';

const mute = (muted) => teamBellChanged({ teamId: 'bulls', muted });

describe.each([
  ['expired', (rig) => (rig.now += 8 * DAY)],
  ['missing', (rig) => rig.cacheDisk.clear()],
  [
    'unreadable',
    ({ cacheDisk }) =>
      cacheDisk.forEach((text, key) => text.includes('t0-d9') && cacheDisk.set(key, '{')),
  ],
])('with the catalog %s', (name, lose) => {
  const launchAndLose = async () => {
    const rig = await launchRig({ catalog: busyCatalog({ teams: 2, days: 10, perGame: 2 }) });
    await rig.ringBells('t0');
    await rig.remindMe('t1-d9-1');
    lose(rig);
    // As a force-stop does.
    for (const id of await rig.phone.pendingIds()) await rig.phone.cancel(id);
    await rig.restart();
    expect(await rig.app.cache.read((catalog) => catalog.promosOf('t0'))).toBeUndefined();
    return rig;
  };
  const onLastDay = (rig) =>
    Object.keys(rig.pending())
      .filter((id) => id.includes('d9'))
      .sort();

  test('reminders are kept, and come back after being silenced', async () => {
    const rig = await launchAndLose();
    expect(onLastDay(rig)).toEqual(['t0-d9-0', 't0-d9-1', 't1-d9-1']);
    await rig.act(remindersSwitched(false));
    expect(rig.pending()).toEqual({});
    await rig.act(remindersSwitched(true));
    expect(onLastDay(rig)).toHaveLength(3);
  });

  test.each([
    ['mute', teamBellChanged({ teamId: 't0', muted: true }), ['t1-d9-1']],
    ['bell off', teamBellChanged({ teamId: 't0', bellOn: false }), ['t1-d9-1']],
    ['unfollow', teamRemoved({ teamId: 't0', now: NOW }), ['t1-d9-1']],
    [
      'highlighted only',
      teamBellChanged({ teamId: 't0', highlightedOnly: true }),
      ['t0-d9-0', 't1-d9-1'],
    ],
    ['"Remind me" off', reminderWithdrawn({ promotionId: 't1-d9-1' }), ['t0-d9-0', 't0-d9-1']],
  ])('%s still takes effect', async (choice, action, left) => {
    const rig = await launchAndLose();
    await rig.act(action);
    expect(onLastDay(rig)).toEqual(left);
  });
});

test('a reminder that cannot be saved waits, and is sent once when saving works', async () => {
  const rig = await launchRig({ now: gameDayAt('15:00') });
  await rig.ringBells('hawks');
  rig.gate = failing('write');
  await rig.edit('promotions', 'fiesta', { date: '2027-01-14' });
  await rig.restart();
  expect(rig.delivered()).toEqual([]);
  rig.gate = () => {};
  await rig.retrySave();
  expect(rig.delivered()).toEqual(['fiesta']);
  await rig.restart();
  expect([rig.delivered(), rig.pending()]).toEqual([['fiesta'], {}]);
});

test('silencing works though nothing can be saved', async () => {
  const rig = await launchRig();
  await rig.ringBells('bulls');
  rig.gate = failing('write');
  await rig.act(mute(true));
  expect(rig.pending()).toEqual({});
});

test('one that the device refused does not count as sent', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const rig = await launchRig();
  rig.gate = failing('schedule');
  await rig.ringBells('bulls');
  expect(warn).toHaveBeenCalledWith(expect.any(Error));
  warn.mockRestore();
  Object.assign(rig, { gate: () => {}, now: gameDayAt('10:00') });
  await rig.restart();
  expect(rig.delivered()).toEqual(['bobblehead']);
});

test('an overdue one is neither sent again nor cancelled', async () => {
  const rig = await launchRig();
  await rig.ringBells('bulls');
  Object.assign(rig, { calls: [], now: gameDayAt('09:20') });
  await rig.restart();
  expect(new Set(rig.calls)).toEqual(new Set(['permissionStatus']));
});

describe('none is doubled', () => {
  const move = (rig, date) => rig.edit('promotions', 'bobblehead', { date });
  const CHANGES = {
    'arming at launch': (rig) => rig.restart(),
    muting: (rig) => rig.act(mute(true)),
    'muting and unmuting': (rig) => rig.act(mute(true)).then(() => rig.act(mute(false))),
    'a move': (rig) => move(rig, '2027-01-20'),
  };

  /** Repeats a change, with `mishap` before each of its writes and scheduler calls in turn. */
  const atEachStep = async (change, mishap, check) => {
    for (let step = 0; ; step += 1) {
      const rig = await launchRig();
      await rig.ringBells('bulls');
      let steps = 0;
      rig.gate = ({ type }) => type !== 'read' && steps++ === step && mishap(rig, type);
      await change(rig);
      rig.gate = () => {};
      await check(rig);
      if (steps <= step) return;
    }
  };

  const reopenAndUndo = async (rig) => {
    await rig.restart();
    await rig.act(mute(false));
    await move(rig, '2027-01-14');
  };

  test.each(Object.keys(CHANGES))('or lost, when 09:00 strikes during %s', (name) =>
    atEachStep(
      CHANGES[name],
      // What happens within a schedule call is the scheduler's own concern.
      (rig, type) => type !== 'schedule' && (rig.now = gameDayAt('09:00')),
      async (rig) => {
        await reopenAndUndo(rig);
        rig.now = gameDayAt('10:00');
        expect(rig.delivered()).toEqual(['bobblehead']);
      },
    ),
  );

  test('when the app starts moments before it fires', async () => {
    const rig = await launchRig();
    await rig.ringBells('bulls');
    rig.now = gameDayAt('08:59:58');
    rig.gate = ({ type }) => type === 'schedule' && (rig.now = gameDayAt('09:00'));
    await rig.restart();
    rig.now = gameDayAt('10:00');
    expect(rig.delivered()).toEqual(['bobblehead']);
  });

  test('when it fires while being cancelled', async () => {
    const rig = await launchRig();
    await rig.ringBells('bulls');
    rig.gate = ({ type }) => type === 'cancel' && (rig.now = gameDayAt('09:00'));
    await CHANGES['muting and unmuting'](rig);
    expect(rig.delivered()).toEqual(['bobblehead']);
  });

  test.each(Object.keys(CHANGES))('when the app is stopped during %s until after 09:00', (name) =>
    atEachStep(
      CHANGES[name],
      (rig) => rig.stop(),
      async (rig) => {
        rig.now = gameDayAt('10:00');
        await reopenAndUndo(rig);
        expect(rig.delivered().length).toBeLessThanOrEqual(1);
      },
    ),
  );

  test.each(Object.keys(CHANGES))('or lost, when it is stopped during %s and reopened', (name) =>
    atEachStep(
      CHANGES[name],
      (rig) => rig.stop(),
      async (rig) => {
        await reopenAndUndo(rig);
        expect(rig.pending()).toEqual({ bobblehead: NINE_TOMORROW });
      },
    ),
  );

  test('when the app is stopped while sending at once', () =>
    atEachStep(
      (rig) => Object.assign(rig, { now: gameDayAt('15:00') + 2 * DAY }).remindMe('fiesta'),
      (rig) => rig.stop(),
      async (rig) => {
        await rig.restart();
        await rig.remindMe('fiesta');
        expect(rig.delivered().filter((id) => id === 'fiesta').length).toBeLessThanOrEqual(1);
      },
    ));
});
