import { byKind, DAY, MINUTE, toIso } from '@firstfans/contract';
import { aGame, aPromotion } from '../../../test/support/records';
import { everyView } from '../support/everyView';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createCacheRig, titleOf } from './cacheRig';

const YEAR = 365 * DAY;
const TITLE = 'Mascot Bobblehead Night';
const title = titleOf('bobblehead');
const views = everyView(SMALL_CATALOG);

describe('a bad record', () => {
  const JUNK = [null, 7, [], {}, { toString: 1 }, { id: 'odd', teamId: { toString: 1 } }];
  const withJunk = (reply) => ({
    ...reply,
    ...byKind((kind) => [...JUNK, aPromotion({ id: 'bad', date: '2027-02-30' }), ...reply[kind]]),
    removed: byKind((kind) => [...JUNK, ...reply.removed[kind]]),
  });

  test('is skipped, in a full reply and in a delta', async () => {
    const clean = createCacheRig();
    const dirty = createCacheRig();
    dirty.feed.tamper = withJunk;
    for (const rig of [clean, dirty]) {
      await rig.launchAndRefresh();
      rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
      await rig.launchAndRefresh();
    }
    expect(await dirty.launch().read(title)).toBe('Renamed');
    expect(await dirty.launch().read(views)).toEqual(await clean.launch().read(views));
  });
});

describe('a full fetch', () => {
  const otherCatalog = { ...SMALL_CATALOG, promotions: [aPromotion({ id: 'other' })] };

  test('replaces the cache when the server has another catalog', async () => {
    const rig = createCacheRig();
    const cache = await rig.launchAndRefresh();
    rig.feed = createTestFeed(() => NOW + MINUTE, otherCatalog);
    await cache.refresh();
    expect(rig.requests()).toEqual(['delta', 'full']);
    expect(await cache.read(title)).toBeUndefined();
    expect(await cache.read(titleOf('other'))).toBe(TITLE);
  });

  test('comes once a week, and heals a change that was missed', async () => {
    const rig = createCacheRig();
    await rig.launchAndRefresh();
    rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
    rig.feed.tamper = (reply) => (reply.full ? reply : { ...reply, promotions: [] });
    rig.now = NOW + 7 * DAY - 1;
    expect(await (await rig.launchAndRefresh()).read(title)).toBe(TITLE);
    rig.now += 1;
    expect(await (await rig.launchAndRefresh()).read(title)).toBe('Renamed');
    await rig.launchAndRefresh();
    expect(rig.requests()).toEqual(['full', 'delta', 'full', 'delta']);
  });

  test('that is answered with a delta fails and changes nothing', async () => {
    const rig = createCacheRig();
    const cache = await rig.launchAndRefresh();
    const before = new Map(rig.disk);
    rig.now += 7 * DAY;
    rig.feed.tamper = (reply) => ({ ...reply, full: false });
    await expect(cache.refresh()).rejects.toThrow('only part of the catalog');
    expect(rig.disk).toEqual(before);
  });
});

describe('time', () => {
  test('a cache is shown for 7 days after the last refresh, even one with no news', async () => {
    const rig = createCacheRig();
    const cache = await rig.launchAndRefresh();
    rig.now += DAY;
    await cache.refresh();
    rig.now += 7 * DAY;
    expect(await rig.launch().read(title)).toBe(TITLE);
    rig.now += 1;
    expect(await cache.read(title)).toBeUndefined();
    expect(await rig.launch().read(title)).toBeUndefined();
  });

  test.each([YEAR, -YEAR])('a device clock out by %d ms misses no change', async (clockError) => {
    const rig = Object.assign(createCacheRig(), { clockError });
    const cache = rig.launch();
    const asOf = await cache.refresh();
    rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
    await cache.refresh();
    expect(rig.feed.requests).toEqual([undefined, asOf]);
    expect(await cache.read(title)).toBe('Renamed');
  });

  test('a cache fetched under a clock far ahead does not stay fresh until then', async () => {
    const rig = Object.assign(createCacheRig(), { clockError: YEAR });
    const cache = await rig.launchAndRefresh();
    rig.clockError = 0;
    expect(await cache.read(title)).toBeUndefined();
    await cache.refresh();
    expect(rig.requests()).toEqual(['full', 'full']);
    expect(await cache.read(title)).toBe(TITLE);
  });

  test('a clock set back a little hides nothing', async () => {
    const rig = createCacheRig();
    await rig.launchAndRefresh();
    rig.clockError = -DAY;
    expect(await rig.launch().read(title)).toBe(TITLE);
  });

  test('a publish stamp far ahead of the device prunes nothing that is still to come', async () => {
    const rig = createCacheRig();
    rig.feed.tamper = (reply) => ({ ...reply, asOf: toIso(NOW + YEAR) });
    expect(await (await rig.launchAndRefresh()).read(title)).toBe(TITLE);
  });

  test('a delta prunes what is long past, but not the game of a promo that is kept', async () => {
    const rig = createCacheRig();
    const cache = await rig.launchAndRefresh();
    const date = '2026-12-01';
    rig.feed.publish({
      games: [aGame({ date, status: 'postponed' }), aGame({ id: 'old', date })],
      promotions: [aPromotion({ id: 'old', gameId: 'old', date })],
    });
    await cache.refresh();
    expect(await cache.read((catalog) => catalog.gamesOf('bulls'))).toHaveLength(1);
    expect(await cache.read((catalog) => catalog.promosOf('bulls'))).toMatchObject([
      { id: 'bobblehead', game: { status: 'postponed' } },
    ]);
  });
});
