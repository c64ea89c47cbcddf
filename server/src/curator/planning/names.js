// A reference to a team or venue is what a cell holds, or a feed's `{ provider, id, name }`.
import { foldText } from '@firstfans/contract';
import { groupBy, memoize } from '../collections.js';
import { Refusal } from '../Refusal.js';
import { abridge, quote } from '../reporting/wording.js';

export const nameIn = (reference) =>
  typeof reference === 'string'
    ? reference
    : (reference.name ?? `${reference.provider}:${reference.id}`);

export const namesOf = ({ name, aliases = [] }) => [name, ...aliases].map(foldText);

// Every ending counts, so that "Bulls" fits Durham as well as the club that lists it as an alias.
const looseTeamNames = (team) => {
  const words = foldText(team.name).split(' ');
  const endings = words.map((_, at) => words.slice(at).join(' '));
  return [...namesOf(team), ...endings, foldText(team.abbreviation ?? team.name)];
};

const createFinder = (byId, namings) => {
  const indexes = namings.map((naming) => groupBy(byId.values(), naming));
  const refKey = ({ provider, id }) => `${provider}:${id}`;
  const byRef = groupBy(byId.values(), ({ externalRefs = [] }) => externalRefs.map(refKey));
  const findByText = memoize((text) => {
    if (byId.has(text)) return [byId.get(text)];
    return indexes.map((index) => index.get(foldText(text))).find(Boolean) ?? [];
  });
  return (reference) => {
    if (typeof reference === 'string') return findByText(reference);
    const isUnreferenced = ({ externalRefs = [] }) =>
      externalRefs.every(({ provider }) => provider !== reference.provider);
    return byRef.get(refKey(reference)) ?? findByText(nameIn(reference)).filter(isUnreferenced);
  };
};

/** The candidates that fit, or all of them when none does. */
export const prefer = (candidates, fits) =>
  candidates.some(fits) ? candidates.filter(fits) : candidates;

/** The one candidate, or undefined. Several are refused. */
export const atMostOne = (candidates, reference) => {
  if (candidates.length <= 1) return candidates[0];
  const choices = abridge(candidates, 5, ({ id, name }) => `${name} (${id})`).join(' or ');
  throw new Refusal(`${quote(nameIn(reference))} could be ${choices}. Use its full name or id.`);
};

export const refuseUnknown = (noun, reference) =>
  new Refusal(
    `${quote(nameIn(reference))} is not a known ${noun}. Check the spelling, or add it (or this name as an alias) in a ${noun}s sheet.`,
  );

/** Gives every team that a reference could mean. A league, when given, settles a shared name. */
export const createTeamFinder = (teams) => {
  const find = createFinder(teams, [({ name }) => foldText(name), looseTeamNames]);
  return (reference, league) =>
    prefer(find(reference), (team) => league && foldText(team.league) === foldText(league));
};

/** Gives the one venue that a reference means. `hints` are tests that settle a shared name. */
export const createVenueFinder = (venues) => {
  const find = createFinder(venues, [namesOf]);
  return (reference, ...hints) => {
    const venue = atMostOne(hints.reduce(prefer, find(reference)), reference);
    if (!venue) throw refuseUnknown('venue', reference);
    return venue;
  };
};

/** Gives what a sheet should call a team or venue: its name, or its id if the name is shared. */
export const createNamer = (records) => {
  const finders = {
    teams: createTeamFinder(records.teams),
    venues: createFinder(records.venues, [namesOf]),
  };
  return (kind, id) => {
    const { name } = records[kind].get(id);
    return finders[kind](name).every((found) => found.id === id) ? name : id;
  };
};
