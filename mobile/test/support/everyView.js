import { CATEGORIES } from '@firstfans/contract';

const distinct = (records, field) => [...new Set(records.map((record) => record[field]))];

/** A rule that asks the indexed catalog all that it can say about the given records. */
export const everyView =
  ({ venues, teams, promotions }) =>
  (catalog) => ({
    // First, so that each is found by its id alone.
    promos: distinct(promotions, 'id').map(catalog.promo),
    teams: catalog.teams(),
    venues: distinct(venues, 'id').map(catalog.venueWithGuide),
    sponsoredCards: catalog.sponsoredCards(),
    gamesOfTeams: distinct(teams, 'id').map(catalog.gamesOf),
    promosOfTeams: distinct(teams, 'id').map(catalog.promosOf),
    highlights: distinct(promotions, 'date').map(catalog.highlightsOn),
    collections: CATEGORIES.map((category) =>
      catalog.collection(category, { fromDay: '', accepts: () => true, count: Infinity }),
    ),
  });
