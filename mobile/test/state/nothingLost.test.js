import { setImmediate } from 'node:timers/promises';
import { DAY } from '@firstfans/contract';
import { randomFor } from '@firstfans/dev/sample/random';
import { aGame, aPromotion, aTeam } from '../../../test/support/records';
import { gameChosen, itemAdded, itemToggled } from '../../src/features/gameday/gameDaySlice';
import { reminderRequested } from '../../src/features/reminders/remindersSlice';
import { teamBellChanged, teamFollowed } from '../../src/features/teams/followsSlice';
import { refreshInBackground } from '../../src/store/backgroundRefresh';
import { openRuntime } from '../../src/store/runtime';
import { selectHasSaveFailed } from '../../src/store/savingSlice';
import { everyView } from '../support/everyView';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createTestPhone, madeByFan, stopTimers } from '../support/testPhone';

const gameId = 'bulls-jan-14';
const EARLIER_EDITS = [
  teamFollowed({ teamId: 'bulls', now: NOW }),
  reminderRequested({ promotionId: 'bobblehead', teamId: 'bulls', date: '2027-01-14', now: NOW }),
  itemAdded({ gameId, id: 'ticket', text: 'Bring ticket 🎟️' }),
];
const EDITS = [
  teamFollowed({ teamId: 'hawks', now: NOW }),
  itemToggled({ gameId, item: { id: 'ticket' } }),
  teamBellChanged({ teamId: 'hawks', bellOn: true }),
  gameChosen({ gameId: 'hawks-jan-16', teamId: 'hawks', date: '2027-01-16' }),
];

// It touches every kind of piece, so that any mix of old and new would show.
const NEWS = {
  teams: [aTeam({ name: 'Windy City Bulls' })],
  games: [aGame({ opponent: 'Detroit Pistons' })],
  promotions: [aPromotion({ id: 'pucks', teamId: 'hawks', date: '2027-01-20', highlighted: true })],
};
const views = everyView({
  ...SMALL_CATALOG,
  promotions: [...SMALL_CATALOG.promotions, ...NEWS.promotions],
});

const TROUBLES = {
  'no other trouble': {},
  'failed reads': { failureRates: { read: 0.2 } },
  'a disk that is often full': { failureRates: { write: 0.4, remove: 0.4 } },
  'a corrupt piece': { isCorrupt: true },
  'all of these': { isCorrupt: true, failureRates: { read: 0.15, write: 0.15, remove: 0.15 } },
};
const REFRESHES = { 'a delta': DAY, 'the weekly full fetch': 7 * DAY };
const SEEDS = [1, 2, 3, 4];

/** A phone last used `age` ago, and a server that has since published the news. */
const prepare = async (age) => {
  const phone = createTestPhone({ now: NOW - age });
  const feed = createTestFeed(() => NOW, SMALL_CATALOG);
  const runtime = await openRuntime(phone.services({ catalogClient: feed }));
  EARLIER_EDITS.forEach((edit) => runtime.store.dispatch(edit));
  await refreshInBackground(runtime.services);
  const disks = { fanDisk: [...phone.fanDisk], cacheDisk: [...phone.cacheDisk] };
  const old = await runtime.cache.read(views);

  const oldAsOf = await runtime.cache.refresh();
  feed.publish(NEWS, { promotions: ['fiesta'] });
  const newAsOf = await runtime.cache.refresh();
  // Built ahead, as the server's own pace would make a seed's run differ from time to time.
  const replies = new Map();
  for (const since of [undefined, oldAsOf, newAsOf])
    replies.set(since, await feed.fetchCatalog(since));
  const fresh = await runtime.cache.read(views);
  return { disks, replies, old, fresh, made: madeByFan(runtime.store) };
};

/** The fan edits and reads while two refreshes race, until the process dies at write `stopAt`. */
const liveUntilStopped = async (phone, { replies, made }, { failureRates, random, stopAt }) => {
  const life = { mayComeBack: [made], shown: [], wasStopped: false };
  const dawdle = async () => {
    for (let turns = random.between(0, 9); turns > 0; turns -= 1) await setImmediate();
  };
  let writes = 0;
  let stop;
  const stopped = new Promise((resolve) => (stop = resolve));
  const gate = async ({ type }) => {
    await dawdle();
    if (type !== 'read' && (writes += 1) === stopAt) life.wasStopped = true;
    if (life.wasStopped) await new Promise(() => stop());
    if (random.chance(failureRates[type] ?? 0)) throw new Error(`Storage failed to ${type}.`);
  };
  const catalogClient = { fetchCatalog: (since) => dawdle().then(() => replies.get(since)) };
  const services = phone.services({ gate, catalogClient });
  const launch = () => openRuntime(services).catch(launch);

  const edit = async ({ store, cache, save, syncDevice }) => {
    for (const action of EDITS) {
      store.dispatch(action);
      life.mayComeBack.push(madeByFan(store));
      await save();
      // Unless the fan is being told otherwise, all that they have done so far must come back.
      if (!selectHasSaveFailed(store.getState())) life.mayComeBack = [madeByFan(store)];
      life.shown.push(await cache.read(views));
    }
    await syncDevice();
  };
  const refresh = ({ cache, syncDevice }) => cache.refresh().then(cache.refresh).then(syncDevice);
  const wake = () => refreshInBackground(services).catch(wake);
  await Promise.race([stopped, Promise.all([wake(), launch().then(refresh), launch().then(edit)])]);
  const { wasStopped } = life;
  // Whatever the process still has under way dies with it.
  life.wasStopped = true;
  return { ...life, wasStopped };
};

const stopAndRelaunch = async (prepared, { isCorrupt, failureRates = {} }, seed, stopAt) => {
  const { disks, replies, old, fresh } = prepared;
  const random = randomFor(seed);
  const phone = createTestPhone(disks);
  if (isCorrupt) phone.cacheDisk.set(random.pick(disks.cacheDisk)[0], '{"ga');

  const life = await liveUntilStopped(phone, prepared, { failureRates, random, stopAt });
  life.shown.forEach((shown) => expect([old, fresh, undefined]).toContainEqual(shown));

  const catalogClient = { fetchCatalog: async (since) => replies.get(since) };
  const runtime = await openRuntime(phone.services({ catalogClient }));
  expect(life.mayComeBack).toContainEqual(madeByFan(runtime.store));
  const cached = await runtime.cache.read(views);
  expect([old, fresh, ...(isCorrupt ? [undefined] : [])]).toContainEqual(cached);
  await runtime.syncDevice();
  expect(await phone.scheduler.pendingIds()).toContain('bobblehead');

  await runtime.cache.refresh();
  expect(await runtime.cache.read(views)).toEqual(fresh);
  await runtime.syncDevice();
  const isBellOn = runtime.store.getState().follows.teams.some(({ bellOn }) => bellOn);
  expect(await phone.scheduler.pendingIds()).toEqual([
    'bobblehead',
    ...(isBellOn ? ['pucks'] : []),
  ]);
  return life.wasStopped;
};

stopTimers();

describe.each(Object.keys(REFRESHES))('a stop at each write of %s', (refresh) => {
  test.each(Object.keys(TROUBLES))('with slow storage and %s loses nothing', async (trouble) => {
    const prepared = await prepare(REFRESHES[refresh]);
    expect(prepared.fresh).not.toEqual(prepared.old);
    for (const seed of SEEDS) {
      let stopAt = 1;
      while (await stopAndRelaunch(prepared, TROUBLES[trouble], seed, stopAt)) stopAt += 1;
      expect(stopAt).toBeGreaterThan(EDITS.length);
    }
  });
});
