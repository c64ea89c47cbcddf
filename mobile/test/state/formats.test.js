// The samples are what a released app left in storage, key by key. Never edit one: a release that
// changes a format adds a sample of its own, and keeps these opening.
import { checklistFor } from '../../src/features/gameday/checklistRules';
import { selectChecklists, selectChoice } from '../../src/features/gameday/gameDaySlice';
import { pickGame, tripTo } from '../../src/features/gameday/gameRules';
import { selectIsOnboarded } from '../../src/features/onboarding/profileSlice';
import { selectFollows, selectRemovedFollows } from '../../src/features/teams/followsSlice';
import { selectWasSetAside } from '../../src/store/recoverySlice';
import { openRuntime } from '../../src/store/runtime';
import cacheV1 from '../formats/cache-v1.json';
import fanV1 from '../formats/fan-v1.json';
import { everyView } from '../support/everyView';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createTestPhone, stopTimers } from '../support/testPhone';

stopTimers();

const open = ({ fan = {}, cache = {}, catalogClient }) => {
  const phone = createTestPhone({ fanDisk: Object.entries(fan), cacheDisk: Object.entries(cache) });
  return openRuntime(phone.services({ catalogClient }));
};

const fetchedAfresh = async () => {
  const { cache } = await open({ catalogClient: createTestFeed(() => NOW, SMALL_CATALOG) });
  await cache.refresh();
  return cache;
};

describe("version 1 of the fan's state", () => {
  test('opens with its follows, their bells and a removal under way', async () => {
    const state = (await open({ fan: fanV1 })).store.getState();
    expect([selectIsOnboarded(state), selectWasSetAside(state)]).toEqual([true, false]);
    expect(selectFollows(state)).toMatchObject([
      { teamId: 'bulls', bellOn: true, highlightedOnly: true, muted: false },
      { teamId: 'hawks', bellOn: true, highlightedOnly: false, muted: true },
    ]);
    expect(selectRemovedFollows(state)).toMatchObject([{ teamId: 'fire' }]);
  });

  test.each([
    ['with a catalog', cacheV1],
    ['without one', {}],
  ])('arms its reminders %s', async (_, cache) => {
    const { services, syncDevice } = await open({ fan: fanV1, cache });
    await syncDevice();
    expect(services.reminderScheduler.pending()).toMatchObject([
      { promotionId: 'bobblehead', fireAt: Date.parse('2027-01-14T15:00:00Z') },
      { promotionId: 'fiesta', fireAt: Date.parse('2027-01-16T15:00:00Z') },
    ]);
  });

  test('opens with its chosen game, its checklist and its kept item', async () => {
    const state = (await open({ fan: fanV1 })).store.getState();
    const fan = { teamIds: ['bulls', 'hawks'], choice: selectChoice(state), touchedKeys: [] };
    const { chosen, lists } = await (
      await fetchedAfresh()
    ).read((catalog) => {
      const listOf = (game) => checklistFor(tripTo(catalog, game, NOW), selectChecklists(state));
      const { game } = pickGame(catalog, fan, NOW);
      return { chosen: game, lists: [...catalog.gamesOf('bulls'), game].map(listOf) };
    });
    expect(chosen.id).toBe('hawks-jan-16');
    expect(lists[0]).toMatchObject([
      { id: 'tickets', done: true },
      { text: 'Señor Benny sign 🐂', done: true },
      { text: 'Earplugs', done: false },
    ]);
    expect(lists[1].at(-1).text).toBe('Earplugs');
  });
});

test('version 1 of the cache opens offline, and shows what a fresh fetch would', async () => {
  const views = everyView(SMALL_CATALOG);
  const shown = await (await open({ cache: cacheV1 })).cache.read(views);
  expect(shown.promos[1].title).toBe('Noche de Piñatas 🎉');
  expect(shown).toEqual(await (await fetchedAfresh()).read(views));
});
