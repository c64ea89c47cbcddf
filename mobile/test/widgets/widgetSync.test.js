import { byKind, DAY, MINUTE, toIso } from '@firstfans/contract';
import { configureStore } from '@reduxjs/toolkit';
import { aPromotion, aTeam, aVenue } from '../../../test/support/records';
import { createCatalogCache } from '../../src/api/catalogCache';
import follows, { teamFollowed, teamRemoved } from '../../src/features/teams/followsSlice';
import { entryAt, openSnapshot } from '../../src/features/widgets/snapshot';
import { createWidgetSync } from '../../src/features/widgets/widgetSync';

const START = Date.parse('2027-01-13T18:00:00Z');
const BULLS = { teamId: 'bulls', now: START };
const REPLY = {
  ...byKind(() => []),
  catalogId: 'catalog',
  asOf: toIso(START),
  full: true,
  removed: byKind(() => []),
  venues: [aVenue()],
  teams: [aTeam()],
  promotions: [aPromotion({ startUtc: '2027-01-15T01:00:00.000Z' })],
};

/** A phone that follows the Bulls, has refreshed once, and has written one snapshot. */
const aPhone = async () => {
  const phone = { now: START, zone: 'America/Chicago', written: [] };
  const disk = {};
  const services = {
    clock: { now: () => phone.now, timezone: () => phone.zone },
    catalogClient: { fetchCatalog: async () => REPLY },
    cacheStorage: {
      getItem: async (key) => disk[key] ?? null,
      getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, disk[key]])),
      getAllKeys: async () => Object.keys(disk),
      setItem: async (key, value) => Object.assign(disk, { [key]: value }),
      setMany: async (entries) => Object.assign(disk, entries),
      removeMany: async (keys) => keys.forEach((key) => delete disk[key]),
    },
    widgetStore: {
      read: async () => phone.written.at(-1) ?? null,
      write: async (text) => phone.written.push(text),
    },
  };
  const store = configureStore({ reducer: { follows } });
  const restart = () => {
    phone.cache = createCatalogCache(services);
    phone.sync = createWidgetSync({ services, store, cache: phone.cache });
  };
  const shownAt = (instant) => entryAt(openSnapshot(phone.written.at(-1)), instant).next;

  restart();
  store.dispatch(teamFollowed(BULLS));
  await phone.cache.refresh();
  await phone.sync();
  return Object.assign(phone, { services, store, restart, shownAt });
};

const fail = () => Promise.reject(new Error('Storage did not answer.'));

test('a removal and its undo each reach the widgets', async () => {
  const { store, sync, shownAt } = await aPhone();
  store.dispatch(teamRemoved(BULLS));
  await sync();
  expect(shownAt(START + 30 * DAY).title).toBe('Follow a team to see its promos');
  store.dispatch(teamFollowed(BULLS));
  await sync();
  expect(shownAt(START).title).toBe('Mascot Bobblehead Night');
});

test('nothing is rewritten while nothing changes, even after a restart', async () => {
  const phone = await aPhone();
  phone.now += 90 * MINUTE;
  phone.restart();
  await phone.sync();
  expect(phone.written).toHaveLength(1);
});

test('a change of zone rewrites the times', async () => {
  const phone = await aPhone();
  phone.zone = 'Europe/Paris';
  await phone.sync();
  expect(phone.shownAt(START).detail).toBe('7:00 PM CST · Bulls');
});

test('the 7 days run from the last refresh, not from the last write', async () => {
  const phone = await aPhone();
  phone.now += 3 * DAY;
  await phone.sync();
  expect(phone.shownAt(START + 8 * DAY).title).toBe('Open FirstFans to refresh');
  await phone.cache.refresh();
  await phone.sync();
  expect(phone.shownAt(START + 8 * DAY).title).toBe('No promos announced');
});

test.each([
  ['the cache', () => {}],
  ["the team's promos", (cache) => cache.read(() => 'opened')],
])('a failed read of %s leaves the snapshot alone', async (what, untilFailure) => {
  const phone = await aPhone();
  phone.restart();
  await untilFailure(phone.cache);
  phone.services.cacheStorage.getMany = fail;
  phone.zone = 'Europe/Paris';
  await phone.sync();
  expect(phone.written).toHaveLength(1);
});

test('a snapshot that is damaged or cannot be read back is written again', async () => {
  const { services, sync, written } = await aPhone();
  written.push('{"vers');
  await sync();
  services.widgetStore.read = fail;
  await sync();
  expect(written.slice(2)).toEqual([written[0], written[0]]);
});
