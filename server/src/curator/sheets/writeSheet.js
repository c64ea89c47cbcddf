import { compareText } from '@firstfans/contract';
import { stringify } from 'csv-stringify/sync';
import { groupFixtures, teamsOf } from '../planning/games/fixtures.js';
import { TAGS, valuesTagged } from '../planning/identities.js';
import { createNamer } from '../planning/names.js';
import { followsTitle } from '../planning/promotions/details.js';
import { zoneOf } from '../planning/references.js';
import { clockOf, dayOf } from '../planning/when.js';
import { writeClock } from '../values/times.js';
import { writeExternalRefs, writeList } from '../values/words.js';
import { protectApostrophe } from './formulas.js';
import { GUIDE_TOPICS, SHEET_KINDS } from './sheetKinds.js';

const sorted = (records) => {
  const keyOf = ({ date = '', startUtc = '', id }) => `${date} ${startUtc} ${id}`;
  return [...records.values()].sort((a, b) => compareText(keyOf(a), keyOf(b)));
};

// A time on the other side of midnight needs its day, or it would come back a day out.
const timeCell = (instant, record, stored) => {
  if (!instant) return undefined;
  const zone = zoneOf(record, stored);
  const [day, clock] = [dayOf(instant, zone), writeClock(clockOf(instant, zone))];
  return day === record.date ? clock : `${day} ${clock}`;
};

// Left empty while it is on, so that an old export cannot revive what was called off since.
const statusCell = ({ status }) =>
  ['scheduled', 'announced', 'changed'].includes(status) ? undefined : status;

const withListCells = (record) => ({
  ...record,
  aliases: writeList(record.aliases),
  externalRefs: writeExternalRefs(record.externalRefs),
});

const partsOfVenues = (partsOf) => (stored, nameOf) =>
  sorted(stored.venues).flatMap((venue) =>
    partsOf(venue).map((part) => ({ ...part, venue: nameOf('venues', venue.id) })),
  );

const gameRows = (stored, nameOf) =>
  [...groupFixtures(sorted(stored.games))].map(([id, sides]) => {
    const [game] = sides;
    const [home, away] = teamsOf(sides, stored).map((team) =>
      team.id ? nameOf('teams', team.id) : team.name,
    );
    return {
      ...game,
      id,
      home,
      away,
      league: stored.teams.get(game.teamId).league,
      time: timeCell(game.startUtc, game, stored),
      gates: timeCell(game.gatesOpenUtc, game, stored),
      venue: nameOf('venues', game.venueId),
      status: statusCell(game),
    };
  });

const promotionRows = (stored, nameOf) =>
  sorted(stored.promotions).map((promotion) => {
    const typed = valuesTagged(
      TAGS.typedField,
      stored.identities.promotions.get(promotion.id) ?? [],
    );
    // Left empty, a cell goes on following the title when the title is corrected.
    const unlessFromTitle = (field) =>
      typed.includes(field) || !followsTitle(field, promotion) ? promotion[field] : undefined;
    return {
      ...promotion,
      team: nameOf('teams', promotion.teamId),
      league: stored.teams.get(promotion.teamId).league,
      time: timeCell(promotion.startUtc, promotion, stored),
      item: unlessFromTitle('item'),
      eligibility: unlessFromTitle('eligibility'),
      status: statusCell(promotion),
    };
  });

const ROWS = {
  venues: (stored) => sorted(stored.venues).map(withListCells),
  teams: (stored, nameOf) =>
    sorted(stored.teams).map((team) => ({
      ...withListCells(team),
      venue: nameOf('venues', team.venueId),
    })),
  games: gameRows,
  promotions: promotionRows,
  sponsoredCards: (stored) => sorted(stored.sponsoredCards),
  guides: partsOfVenues((venue) =>
    GUIDE_TOPICS.filter((topic) => venue[topic]).map((topic) => ({ topic, ...venue[topic] })),
  ),
  lots: partsOfVenues((venue) => venue.parkingLots),
  stands: partsOfVenues((venue) =>
    venue.stands.map((stand) => ({ ...stand, offerings: writeList(stand.offerings) })),
  ),
};

/** A sheet that imports again with no change. Excel needs the byte-order mark to read UTF-8. */
export const writeSheet = (kind, stored) =>
  stringify(ROWS[kind](stored, createNamer(stored)), {
    columns: Object.entries(SHEET_KINDS[kind].columns).map(([key, { label }]) => ({
      key,
      header: label,
    })),
    header: true,
    bom: true,
    escape_formulas: true,
    cast: { boolean: (value) => (value ? 'yes' : 'no'), string: protectApostrophe },
  });
