import { DAY } from '@firstfans/contract';
import { NOTICE_ID } from '../../src/features/reminders/reminderLog';
import { selectChoices } from '../../src/features/reminders/remindersSlice';
import { busyCatalog, gameDayAt, launchRig, pageText } from './reminderRig';

const launchWithBells = async (shape) => {
  const catalog = busyCatalog(shape);
  const rig = await launchRig({ catalog });
  await rig.ringBells(...catalog.teams.map(({ id }) => id));
  return rig;
};

test('the slots go to "Remind me", then to leads by date, and the last to a notice', async () => {
  const rig = await launchWithBells({ teams: 12, days: 10, perGame: 2 });
  await rig.remindMe('t3-d9-1');
  const ids = Object.keys(rig.pending());
  expect(ids).toHaveLength(50);
  expect(ids.filter((id) => !/-d[0-3]-0$/.test(id))).toEqual([NOTICE_ID, 't3-d9-1']);
  expect(rig.pending()[NOTICE_ID]).toBe('2027-01-18T15:00:00.000Z');
  expect(await pageText(rig, 't3-d9-1')).toMatch(/^Your reminder comes Sat, Jan 23/);
  expect(await pageText(rig, 't3-d9-0')).toMatch(/^Your team reminder is waiting its turn/);
});

test('with every game covered there is no notice, and the rest go by date', async () => {
  const rig = await launchWithBells({ teams: 1, days: 48, perGame: 2 });
  const ids = Object.keys(rig.pending());
  expect(ids).toHaveLength(50);
  expect(ids.filter((id) => !id.endsWith('-0'))).toEqual(['t0-d0-1', 't0-d1-1']);
});

test('the notice still comes after the catalog has expired', async () => {
  const rig = await launchWithBells({ teams: 2, days: 30, perGame: 1 });
  rig.now += 10 * DAY;
  await rig.restart();
  rig.now += 20 * DAY;
  expect(rig.delivered()).toHaveLength(50);
  expect(rig.delivered()).toContain(NOTICE_ID);
});

test('a fan who opens the app daily gets each once, and the log stays small', async () => {
  const rig = await launchWithBells({ teams: 6, days: 30, perGame: 2 });
  for (let day = 0; day < 30; day += 1) {
    rig.now = gameDayAt('12:00') + day * DAY;
    await (day % 5 === 0 ? rig.refresh() : rig.comeBack());
  }
  expect(rig.delivered()).toHaveLength(360);
  expect(new Set(rig.delivered()).size).toBe(360);
  expect(rig.log().length).toBeLessThanOrEqual(150);
});

test('a long-past "Remind me" is dropped when another is set', async () => {
  const rig = await launchRig();
  await rig.remindMe('bobblehead');
  rig.now += 365 * DAY;
  await rig.remindMe('fiesta');
  expect(selectChoices(rig.app.store.getState()).requests).toMatchObject([
    { promotionId: 'fiesta' },
  ]);
});
