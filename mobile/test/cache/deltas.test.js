import {
  addDays,
  byKind,
  CATEGORIES,
  comparePromos,
  GAME_STATUSES,
  PROMOTION_STATUSES,
  resolvePromotion,
  utcDay,
} from '@firstfans/contract';
import fc from 'fast-check';
import {
  aGame,
  anInfoBlock,
  aPromotion,
  aSponsoredCard,
  aTeam,
  aVenue,
} from '../../../test/support/records';
import { indexById } from '../../src/utils/lists';
import { everyView } from '../support/everyView';
import { NOW } from '../support/smallCatalog';
import { createCacheRig, swept } from './cacheRig';

const IDS = ['__proto__', 'a/b', '🏀', 'constructor', 'table', 'a/b@c.0'];
const TEAM_IDS = IDS.slice(0, 3);
const DAYS = [-30, -1, 0, 1, 2, 40].map((count) => addDays(utcDay(NOW), count));
const [LONG_PAST] = DAYS;

const oneOf = (values) => fc.constantFrom(...values);
const id = oneOf(IDS);
const teamId = oneOf(TEAM_IDS);
const venueId = teamId;
const name = oneOf(['Owls', 'Éclairs', '"Aces" \\ 🎉']);
const date = oneOf(DAYS);

const RECORDS = {
  venues: fc.record({ id: venueId, name, parking: oneOf([undefined, anInfoBlock()]) }).map(aVenue),
  teams: fc.record({ id: teamId, name, venueId }).map(aTeam),
  games: fc
    .record({ id, teamId, venueId, date, opponent: name, status: oneOf(GAME_STATUSES) })
    .map(aGame),
  promotions: fc
    .record({
      id,
      teamId,
      date,
      gameId: fc.option(id, { nil: undefined }),
      title: name,
      category: oneOf(CATEGORIES),
      highlighted: fc.boolean(),
      status: oneOf(PROMOTION_STATUSES),
    })
    .map(aPromotion),
  sponsoredCards: fc.record({ id, title: name }).map(aSponsoredCard),
};

const step = fc.record({
  records: fc.record(byKind((kind) => fc.array(RECORDS[kind], { maxLength: 4 }))),
  removed: fc.record(byKind(() => fc.array(id, { maxLength: 1 }))),
  phone: oneOf(['refreshes', 'refreshes', 'restarts', 'is off']),
});

const START = {
  venues: TEAM_IDS.map((each) => aVenue({ id: each })),
  teams: TEAM_IDS.map((each) => aTeam({ id: each, venueId: each })),
  promotions: IDS.map((each, at) => aPromotion({ id: each, teamId: IDS[0], date: DAYS[at] })),
};
const views = everyView(START);

/** A promotion is always of its game's team, so it is published again when that changes. */
const publish = (feed, { records, removed }) => {
  feed.publish(records, removed);
  for (const each of IDS) {
    const promotion = feed.find('promotions', each);
    const game = feed.find('games', promotion?.gameId);
    if (game && game.teamId !== promotion.teamId) {
      feed.edit('promotions', each, { teamId: game.teamId });
    }
  }
};

const promosWithoutCache = async (feed) => {
  const reply = await feed.fetchCatalog();
  reply.venues = reply.venues.map(
    ({ parking, parkingLots, stands, ...withoutGuide }) => withoutGuide,
  );
  const records = byKind((kind) => indexById(reply[kind]));
  return reply.promotions
    .filter((each) => each.date !== LONG_PAST)
    .flatMap((each) => resolvePromotion(each, records) ?? []);
};

test('any run of deltas leaves every view as a full fetch would, in memory and on disk', async () => {
  const holds = async (steps) => {
    const rig = createCacheRig(START);
    let cache = await rig.launchAndRefresh();
    for (const { phone, ...change } of steps) {
      publish(rig.feed, change);
      if (phone === 'restarts') cache = rig.launch();
      else await cache.read(views);
      if (phone !== 'is off') await cache.refresh().then(swept);
    }
    await cache.refresh().then(swept);
    expect(rig.requests().lastIndexOf('full')).toBe(0);

    const freshDisk = new Map();
    const expected = await (await rig.launchAndRefresh(freshDisk)).read(views);
    expect(await cache.read(views)).toEqual(expected);
    expect(await rig.launch().read(views)).toEqual(expected);
    expect(rig.disk.size).toBe(freshDisk.size);

    const promos = (await promosWithoutCache(rig.feed)).sort(comparePromos);
    const sorted = (lists) => lists.flat().filter(Boolean).sort(comparePromos);
    expect(sorted(expected.promos)).toEqual(promos);
    expect(sorted(expected.promosOfTeams)).toEqual(promos);
    expect(sorted(expected.collections)).toEqual(promos);
    expect(sorted(expected.highlights)).toEqual(promos.filter((promo) => promo.highlighted));
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 8 }), holds), {
    seed: 2027,
    numRuns: 100,
  });
});
