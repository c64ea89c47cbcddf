// Turns saved MLB Stats API schedule replies into the rows that sheets give.
import { compareText, isDay, isHttpsUrl, isInstant, toIso } from '@firstfans/contract';
import { array, boolean, number, object, string, ValidationError } from 'yup';
import { groupBy } from '../collections.js';
import { slugOf } from '../planning/ids.js';
import { Refusal } from '../Refusal.js';
import { checkRowCount } from './limits.js';

const PROVIDER = 'mlb';

const text = string()
  .transform((value, raw) =>
    raw === null || /^\s*(undefined|null)?\s*$/.test(value)
      ? undefined
      : (value.toWellFormed?.() ?? value),
  )
  .trim();
const checked = (accepts, expected) =>
  text.test('form', `\${path} must be ${expected}`, (value) => !value || accepts(value));
const instant = checked(isInstant, 'an instant');
const side = object({ team: object({ id: number().required(), name: text }) });

const listingSchema = object({
  gamePk: number().required(),
  gameDate: instant.required(),
  officialDate: checked(isDay, 'a day').required(),
  resumeDate: instant,
  resumedFrom: text,
  status: object({
    abstractGameState: text,
    codedGameState: text,
    detailedState: text,
    startTimeTBD: boolean(),
  }),
  teams: object({ home: side, away: side }),
  venue: object({ id: number(), name: text }).default(undefined),
  promotions: array(
    object({
      offerId: text,
      teamId: number().nullable(),
      name: text,
      offerType: text,
      distribution: text,
      altPageUrl: text,
      tlink: text,
    }),
  ).nullable(),
});

const readListing = ({ origin, raw }) => {
  try {
    return { origin, game: listingSchema.validateSync(raw, { stripUnknown: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const cause = error.type === 'typeError' && `${error.path || 'the game'} has the wrong type`;
    throw new Refusal(`${cause || error.message}.`);
  }
};

export const isMlbSchedule = (json) => Array.isArray(json?.dates);

/** The reply's listings, each `{ origin, game }`. A game that moved is listed on both days. */
export const readMlbListings = (json, { file }, findings) => {
  const games = json.dates.flatMap((date) => date?.games ?? []);
  checkRowCount(games.length);
  const listed = games.map((raw, at) => ({
    origin: {
      file,
      place: Number.isInteger(raw?.gamePk) ? `gamePk ${raw.gamePk}` : `game ${at + 1}`,
    },
    raw,
  }));
  return findings.tryEach(listed, readListing);
};

// The API calls postponed and cancelled games "Final" too, so they are told first.
const statusOf = ({ status: { abstractGameState, codedGameState, detailedState = '' } }) => {
  if (codedGameState === 'D' || detailedState.startsWith('Postponed')) return 'postponed';
  if (codedGameState === 'C' || detailedState.startsWith('Cancel')) return 'cancelled';
  return [abstractGameState, detailedState].includes('Final') ? 'final' : 'scheduled';
};

const isPostponed = (game) => statusOf(game) === 'postponed';

const currentFirst = ({ game: a }, { game: b }) =>
  isPostponed(a) - isPostponed(b) ||
  compareText(b.gameDate, a.gameDate) ||
  (statusOf(a) === 'scheduled') - (statusOf(b) === 'scheduled');

const fixtureIdOf = (game) => `${PROVIDER}-${game.gamePk}`;

const referenceTo = ({ id, name }) => ({ provider: PROVIDER, id: String(id), name });

const whenOf = (game) => {
  if (game.resumeDate) return { time: { instant: toIso(game.resumeDate) } };
  // A resumed game's official day is the day it began, and a postponed one's may be its make-up's.
  const date = game.resumedFrom || isPostponed(game) ? undefined : { day: game.officialDate };
  if (game.status.startTimeTBD) {
    return { date: date ?? { day: game.gameDate.slice(0, 10) }, time: null };
  }
  return { date, time: { instant: toIso(game.gameDate) } };
};

const gameRow = ({ origin, game }) => ({
  origin,
  feed: {},
  values: {
    id: fixtureIdOf(game),
    home: referenceTo(game.teams.home.team),
    away: referenceTo(game.teams.away.team),
    venue: game.venue && referenceTo(game.venue),
    status: statusOf(game),
    ...whenOf(game),
  },
});

const httpsOnly = (url) => (isHttpsUrl(url) ? url : undefined);

const promotionRow = ({ origin, game }, offer) => ({
  origin,
  feed: {
    fixtureId: fixtureIdOf(game),
    eligibility: offer.distribution,
    ticketPackage: offer.offerType === 'Ticket Offer' || undefined,
    sourceUrl: httpsOnly(offer.tlink),
  },
  values: {
    id: `${fixtureIdOf(game)}-${slugOf(offer.offerId ?? offer.name, 100)}`,
    team: referenceTo(offer.teamId ? { id: offer.teamId } : game.teams.home.team),
    title: offer.name,
    sourceUrl: httpsOnly(offer.altPageUrl),
  },
});

const promotionRows = (listings, findings) => {
  const rows = listings.flatMap((listing) =>
    (listing.game.promotions ?? []).flatMap((offer) => {
      if (offer.name) return promotionRow(listing, offer);
      findings.notices.add(listing.origin, 'skipped a promotion that has no name.');
      return [];
    }),
  );
  return [...groupBy(rows, ({ values }) => values.id).values()].map(([current]) => current);
};

/** Rows carry `feed`, which marks them as not typed by the curator and holds the feed's hints. */
export const mlbBatches = (listings, findings) => {
  const games = [...groupBy(listings, ({ game }) => game.gamePk).values()].map((ofOneGame) =>
    ofOneGame.toSorted(currentFirst),
  );
  return [
    { kind: 'games', rows: games.map(([current]) => gameRow(current)) },
    { kind: 'promotions', rows: games.flatMap((ofOneGame) => promotionRows(ofOneGame, findings)) },
  ];
};
