import { Refusal } from '../../Refusal.js';
import { quote } from '../../reporting/wording.js';
import { refuseMissing } from '../ids.js';
import { atMostOne, nameIn, prefer } from '../names.js';
import { carryAlong, instantOf, resolveSlot, slotOf } from '../when.js';
import { fixtureIdOf, teamsOf } from './fixtures.js';

/** `[home, away]`. The Dodgers' opponent "Giants" is the one in their league. */
export const resolveTeams = (values, sides, { draft, findTeams }) => {
  const references = [values.home, values.away];
  const published = sides.length > 0 ? teamsOf(sides, draft) : [];
  // A record with no fixture id may have a counterpart that nothing joins it to.
  const standsAlone = sides.length > 0 && !sides[0].fixtureId;
  const options = references.map((reference) =>
    prefer(reference ? findTeams(reference, values.league) : [], (team) =>
      published.includes(team),
    ),
  );
  return ['home', 'away'].map((label, at) => {
    if (!references[at] && !published[at]) throw refuseMissing(label, 'game', values.id);
    if (!references[at]) return published[at];
    if (standsAlone && references[at] === published[at].name) return published[at];
    const shares = (field) => (team) =>
      options[1 - at].some((rival) => rival !== team && rival[field] === team[field]);
    const likely = prefer(prefer(options[at], shares('sport')), shares('league'));
    return atMostOne(likely, references[at]) ?? { name: nameIn(references[at]) };
  });
};

const checkTeams = ([home, away], sides) => {
  if (home === away) throw new Refusal(`${home.name} cannot play themselves.`);
  if (home.id && away.id && home.sport !== away.sport) {
    throw new Refusal(`${home.name} and ${away.name} play different sports. Use full names.`);
  }
  const stranger = sides.find(({ teamId }) => teamId !== home.id && teamId !== away.id);
  if (stranger) {
    throw new Refusal(
      `the id ${quote(fixtureIdOf(stranger))} belongs to a game of ${stranger.teamId}. Use another id, or remove that game first.`,
      'id of another game',
    );
  }
};

const resolveVenue = (reference, home, sides, { draft, findVenue }) => {
  const hasSwapped = sides.some(({ teamId, isHome }) => isHome !== (teamId === home.id));
  const usualId = (hasSwapped ? undefined : sides[0]?.venueId) ?? home.venueId;
  if (reference)
    return findVenue(
      reference,
      ({ id }) => id === usualId,
      ({ id }) => id === home.venueId,
    );
  if (usualId) return draft.venues.get(usualId);
  throw new Refusal(
    `${quote(home.name)} is not a known team. Check the spelling, or give a venue.`,
  );
};

const resolveGates = (cell, slot, side, previous) => {
  if (cell === undefined) return side && carryAlong(side.gatesOpenUtc, previous, slot);
  const gates = cell ? instantOf(cell, slot, side?.gatesOpenUtc) : undefined;
  if (gates > slot.startUtc) throw new Refusal('the gates open after the game starts.');
  return gates;
};

const statusWithoutCell = (side, date) => {
  const isMadeUp = side?.status === 'postponed' && side.date !== date;
  return !side || isMadeUp ? 'scheduled' : side.status;
};

/** What both sides of a game share, from a row and whatever `sides` are already published. */
export const resolveSchedule = (values, teams, sides, context) => {
  checkTeams(teams, sides);
  const [side] = sides;
  const venue = resolveVenue(values.venue, teams[0], sides, context);
  const previous = side && slotOf(side, context.draft);
  const slot = resolveSlot(values, venue.timezone, previous);
  return {
    venueId: venue.id,
    date: slot.date,
    startUtc: slot.startUtc,
    gatesOpenUtc: resolveGates(values.gates, slot, side, previous),
    status: values.status ?? statusWithoutCell(side, slot.date),
  };
};
