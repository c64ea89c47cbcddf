import { MINUTE } from '@firstfans/contract';
import { itemAdded, itemDeleted } from '../../src/features/gameday/gameDaySlice';
import { selectFollowedTeamIds, teamFollowed } from '../../src/features/teams/followsSlice';
import { refreshInBackground } from '../../src/store/backgroundRefresh';
import { selectWasSetAside } from '../../src/store/recoverySlice';
import { openRuntime } from '../../src/store/runtime';
import { selectHasSaveFailed } from '../../src/store/savingSlice';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createTestPhone, madeByFan, stopTimers } from '../support/testPhone';
import { failing } from '../support/testStorage';

stopTimers();

const follow = (teamId) => teamFollowed({ teamId, now: NOW });
const stateAtLaunch = async (phone) => (await openRuntime(phone.services())).store.getState();

const aFansPhone = async () => {
  const phone = createTestPhone();
  const { store, save } = await openRuntime(phone.services());
  store.dispatch(follow('bulls'));
  await save();
  return phone;
};

test('an edit is written without being asked, and without a timer', async () => {
  const phone = await aFansPhone();
  let gate;
  const written = new Promise((resolve) => (gate = ({ type }) => type === 'write' && resolve()));
  (await openRuntime(phone.services({ gate }))).store.dispatch(follow('hawks'));
  await written;
  expect(selectFollowedTeamIds(await stateAtLaunch(phone))).toEqual(['bulls', 'hawks']);
});

test('a read that takes minutes is waited for, and a plain launch writes nothing', async () => {
  const phone = await aFansPhone();
  const gate = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5 * MINUTE)));
  const opening = openRuntime(phone.services({ gate }));
  await jest.advanceTimersByTimeAsync(20 * MINUTE);
  expect(selectFollowedTeamIds((await opening).store.getState())).toEqual(['bulls']);
  expect(gate).not.toHaveBeenCalledWith(expect.objectContaining({ type: 'write' }));
});

test('a failed read overwrites nothing, and can be tried again', async () => {
  const phone = await aFansPhone();
  const before = new Map(phone.fanDisk);
  const gate = jest.fn(failing('read'));
  const services = phone.services({ gate });
  await expect(openRuntime(services)).rejects.toThrow('failed to read');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(phone.fanDisk).toEqual(before);
  gate.mockReset();
  expect(selectFollowedTeamIds((await openRuntime(services)).store.getState())).toEqual(['bulls']);
});

test('a failed save is reported until one works', async () => {
  const phone = await aFansPhone();
  const gate = jest.fn(failing('write'));
  const { store, save } = await openRuntime(phone.services({ gate }));
  store.dispatch(follow('hawks'));
  expect([await save(), selectHasSaveFailed(store.getState())]).toEqual([false, true]);
  gate.mockReset();
  expect([await save(), selectHasSaveFailed(store.getState())]).toEqual([true, false]);
  expect(selectFollowedTeamIds(await stateAtLaunch(phone))).toEqual(['bulls', 'hawks']);
});

test("state of any length comes back whole, past Android's value limit and below it again", async () => {
  const phone = await aFansPhone();
  const { store, save } = await openRuntime(phone.services());
  const item = { gameId: 'game', id: 'long', text: '' };
  store.dispatch(itemAdded(item));
  await save();
  const exactlyOnePart = 'x'.repeat(500_000 - phone.fanDisk.get('fan').length);
  for (const text of ['🎉'.repeat(600_000), exactlyOnePart, 'Short']) {
    store.dispatch(itemDeleted({ item }));
    store.dispatch(itemAdded({ ...item, text }));
    await save();
    expect(madeByFan((await openRuntime(phone.services())).store)).toEqual(madeByFan(store));
  }
});

describe('saved state that makes no sense', () => {
  const withSlice = (name, value) => (text) =>
    JSON.stringify({ ...JSON.parse(text), [name]: JSON.stringify(value) });

  test.each([
    ['is cut short', (text) => text.slice(0, 40), []],
    ['is not an object', () => 'null', []],
    ['is from a later release', withSlice('_persist', { version: 99 }), []],
    ['has one slice of the wrong shape', withSlice('gameDay', { items: 7 }), ['bulls']],
  ])('because it %s is copied aside, and the fan is told', async (_, damage, teamIds) => {
    const phone = await aFansPhone();
    const damaged = damage(phone.fanDisk.get('fan'));
    phone.fanDisk.set('fan', damaged);
    await refreshInBackground(phone.services());
    const state = await stateAtLaunch(phone);
    expect(phone.fanDisk.get(`fan.unreadable.${NOW}`)).toBe(damaged);
    expect(selectWasSetAside(state)).toBe(true);
    expect(selectFollowedTeamIds(state)).toEqual(teamIds);
  });

  test('stays where it is while the disk has no room for the copy', async () => {
    const phone = createTestPhone({ fanDisk: [['fan', '{"foll']] });
    await expect(openRuntime(phone.services({ gate: failing('write') }))).rejects.toThrow();
    expect([...phone.fanDisk]).toEqual([['fan', '{"foll']]);
  });
});

test("a background refresh mends a followed team's damaged piece", async () => {
  const phone = await aFansPhone();
  const feed = createTestFeed(() => NOW, SMALL_CATALOG);
  await refreshInBackground(phone.services({ catalogClient: feed }));
  phone.cacheDisk.delete([...phone.cacheDisk.keys()].find((key) => key.startsWith('team/bulls')));
  await refreshInBackground(phone.services({ catalogClient: feed }));
  const { cache } = await openRuntime(phone.services());
  expect(await cache.read((catalog) => catalog.promosOf('bulls'))).toHaveLength(1);
});
