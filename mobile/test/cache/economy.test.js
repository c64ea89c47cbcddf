import { scaledCatalog } from '@firstfans/dev/sample/scaledCatalog';
import { aPromotion } from '../../../test/support/records';
import { bestThisWeek } from '../../src/features/home/homeRules';
import { weekPromos } from '../../src/features/promotions/promoRules';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createCacheRig } from './cacheRig';

describe('with a usual catalog', () => {
  const usual = scaledCatalog({ size: 'usual', now: NOW });
  const rig = createCacheRig(usual);
  beforeAll(() => rig.launchAndRefresh());

  /** The kinds of piece that `work` reads or writes, and their share of the whole cache. */
  const traffic = async (type, work) => {
    const calls = [];
    rig.gate = (call) => call.type === type && calls.push(call);
    await work();
    const bytes = calls.reduce((sum, call) => sum + call.bytes, 0);
    return {
      kinds: calls.flatMap(({ keys }) => keys.map((key) => key.split(/[/@]/)[0])).sort(),
      share: bytes / [...rig.disk.values()].join('').length,
    };
  };

  test('Home reads the directory, its own teams and a week of highlights', async () => {
    const teamIds = usual.teams.slice(0, 5).map(({ id }) => id);
    const home = (catalog) => [weekPromos(catalog, teamIds, NOW), bestThisWeek(catalog, NOW)];
    const { kinds, share } = await traffic('read', () => rig.launch().read(home));
    expect([...new Set(kinds)]).toEqual(['directory', 'highlights', 'index', 'table', 'team']);
    expect(kinds.filter((kind) => kind === 'team')).toHaveLength(5);
    expect(share).toBeLessThan(0.06);
  });

  test('the first page of a collection reads a few days of it', async () => {
    const page = { fromDay: '', accepts: () => true, count: 20 };
    const { share } = await traffic('read', () =>
      rig.launch().read((catalog) => catalog.collection('theme', page)),
    );
    expect(share).toBeLessThan(0.04);
  });

  test('a refresh with no news writes only the index', async () => {
    expect((await traffic('write', rig.launchAndRefresh)).kinds).toEqual(['index']);
  });

  test('one changed promo rewrites one piece of each list that it is in', async () => {
    const { id } = usual.promotions.find(({ highlighted }) => highlighted);
    rig.feed.edit('promotions', id, { status: 'cancelled' });
    const { kinds, share } = await traffic('write', rig.launchAndRefresh);
    expect(kinds).toEqual(['collection', 'highlights', 'index', 'owners', 'table', 'team']);
    expect(share).toBeLessThan(0.03);
  });
});

test("a piece past Android's value limit comes back whole", async () => {
  const item = '🎉é'.repeat(160);
  const promotions = Array.from({ length: 2500 }, (_, at) => aPromotion({ id: `p${at}`, item }));
  const rig = createCacheRig({ ...SMALL_CATALOG, promotions });
  await rig.launchAndRefresh();
  const promos = await rig.launch().read((catalog) => catalog.promosOf('bulls'));
  expect(promos.filter((promo) => promo.item === item)).toHaveLength(promotions.length);
  expect(Math.max(...[...rig.disk.values()].map((text) => Buffer.byteLength(text)))).toBe(500_000);
});
