import { toIso } from '@firstfans/contract';
import { mlbBatches } from '../files/mlbSchedule.js';
import { Refusal } from '../Refusal.js';
import { abridge, countOf } from '../reporting/wording.js';
import { readSheet } from '../sheets/readSheet.js';
import { planSponsoredCards, planTeams, planVenues } from './directory/simpleRecords.js';
import { planGuides, planVenueList } from './directory/venueDetails.js';
import { createDraft } from './draft.js';
import { fixtureIdOf } from './games/fixtures.js';
import { planGameRecords, renameOpponents } from './games/gameRecords.js';
import { planGameRows } from './games/gameRows.js';
import { gamesLeftOut, promotionsLeftOut } from './leftOut.js';
import { createTeamFinder, createVenueFinder } from './names.js';
import { attachFeedGames } from './promotions/feedGames.js';
import { followGames, indexHomeGames } from './promotions/homeGames.js';
import { planPromotionRecords } from './promotions/promotionRecords.js';
import { planPromotionRows } from './promotions/promotionRows.js';
import { settleStatuses } from './promotions/statuses.js';

const PROBLEMS_SHOWN = 100;

const refuseIfProblems = (findings) => {
  const problems = findings.problems.lines();
  if (problems.length === 0) return;
  const summary = `Nothing was imported: ${countOf(problems.length, 'problem')} to fix.`;
  throw new Refusal([...abridge(problems, PROBLEMS_SHOWN), summary].join('\n'));
};

/** Gives all the files' `rows` and whole `records` of a kind. */
const gatherInput = (contents, stored, findings) => {
  const fixtureIds = new Set([...stored.games.values()].map(fixtureIdOf));
  const isStored = (kind, id) => stored[kind]?.has(id) || (kind === 'games' && fixtureIds.has(id));
  const all = (things, key) => things.flatMap((thing) => thing[key] ?? []);
  const tables = all(contents, 'sheets');
  const sheets = findings.tryEach(tables, (table) => readSheet(table, isStored, findings));
  // A file that cannot be read may be the one that holds the others' teams.
  if (sheets.length < tables.length || contents.some(({ isRefused }) => isRefused)) {
    refuseIfProblems(findings);
  }
  const feeds = mlbBatches(all(contents, 'listings'), findings);
  const batches = [...all(contents, 'batches'), ...feeds, ...sheets];
  return (kind) => {
    const ofKind = batches.filter((batch) => batch.kind === kind);
    return {
      rows: all(ofKind, 'rows'),
      records: all(ofKind, 'records'),
      isGiven: ofKind.length > 0,
    };
  };
};

// One refused venue or team would show up again as unknown in every row that names it.
const planDirectory = (inputOf, context) => {
  for (const [kind, plan] of Object.entries({ venues: planVenues, teams: planTeams })) {
    const input = inputOf(kind);
    plan(input, context);
    if (input.isGiven) refuseIfProblems(context.findings);
  }
  planGuides(inputOf('guides'), context);
  planVenueList('lots', inputOf('lots'), context);
  planVenueList('stands', inputOf('stands'), context);
  planSponsoredCards(inputOf('sponsoredCards'), context);
};

const planGames = ({ records, rows }, context) => {
  planGameRecords(records, context);
  const applied = planGameRows(rows, context);
  renameOpponents(context);
  return applied;
};

const planPromotions = ({ records, rows }, gameRows, gamesContext) => {
  const context = { ...gamesContext, homeGamesOf: indexHomeGames(gamesContext.draft.games) };
  followGames(context);
  planPromotionRecords(records, context);
  const applied = planPromotionRows(attachFeedGames(rows, gameRows, context), context);
  settleStatuses(context);
  return applied;
};

/**
 * Works out what the files' `contents` would change in the `stored` catalog, as `publish` takes it.
 * Each kind is planned after those it refers to, so the order of the files does not matter.
 */
export const planImport = ({ contents, source, findings }, stored, stamp) => {
  const inputOf = gatherInput(contents, stored, findings);
  const draft = createDraft(stored);
  const basics = { draft, findings, source, publishedAt: toIso(stamp) };
  planDirectory(inputOf, basics);

  const context = {
    ...basics,
    findTeams: createTeamFinder(draft.teams),
    findVenue: createVenueFinder(draft.venues),
  };
  const gameRows = planGames(inputOf('games'), context);
  const promotionRows = planPromotions(inputOf('promotions'), gameRows, context);

  refuseIfProblems(findings);
  const leftOut = {
    games: gamesLeftOut(gameRows, draft, stamp),
    promotions: promotionsLeftOut(promotionRows, draft, stamp),
  };
  return { ...draft.toWrite(), draft, leftOut, notices: findings.notices.lines() };
};
