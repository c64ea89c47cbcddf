import { groupBy, patch } from '../../collections.js';
import { Refusal } from '../../Refusal.js';
import { quote } from '../../reporting/wording.js';
import { TAGS } from '../identities.js';
import { readableId, splitById, unusedId } from '../ids.js';
import { matchRows } from '../matching.js';
import { refuseUnknown } from '../names.js';
import { skipOutdated } from '../outdated.js';
import { createRepeatMerger } from '../repeats.js';
import { createFixtureIndex } from './fixtureIndex.js';
import { resolveSchedule, resolveTeams } from './resolveGameRow.js';
import { matchUnknownOpponents } from './unknownOpponents.js';

const withTeams = (row, sides, context) => {
  const teams = resolveTeams(row.values, sides, context);
  const unknown = teams.filter(({ id }) => !id);
  if (unknown.length === 2 && !row.feed) throw refuseUnknown('team', teams[0].name);
  const isNews = ({ name }) => name !== sides[0]?.opponent;
  for (const { name } of unknown.filter(isNews)) {
    context.findings.notices.add(
      row.origin,
      `${quote(name)} is not a known team, so it gets no game.`,
    );
  }
  return unknown.length < 2 ? { ...row, teams } : undefined;
};

const putSides = (fixtureId, teams, schedule, { draft, fixtures }) => {
  const published = fixtures.sidesById.get(fixtureId) ?? [];
  const sides = teams.flatMap((team, at) => {
    if (!team.id) return [];
    const side = published.find(({ teamId }) => teamId === team.id);
    const opponent = teams[1 - at];
    const leavesGatesToHome = side && !side.gatesOpenUtc && published[0].gatesOpenUtc;
    return patch(side, {
      id: side?.id ?? unusedId(`${fixtureId}-${at === 0 ? 'home' : 'away'}`, draft.games),
      teamId: team.id,
      opponent: opponent.name,
      isHome: at === 0,
      ...schedule,
      startUtc: schedule.startUtc ?? null,
      gatesOpenUtc: leavesGatesToHome ? null : (schedule.gatesOpenUtc ?? null),
      fixtureId: side && !opponent.id ? undefined : fixtureId,
    });
  });
  for (const side of sides) draft.put('games', side);
  fixtures.sidesById.set(fixtureId, sides);
};

/** Whether a feed lists a game as it was before it was called off, moved or played. */
const isOldListing = ({ date, startUtc, status }, [side], draft) => {
  if (!side) return false;
  if (status === 'postponed') return side.date > date;
  if (status !== 'scheduled') return false;
  const former = draft.formerForms('games', side.id).filter((form) => form.date === date);
  if (side.date !== date) return former.length > 0;
  return (
    side.status !== 'scheduled' && [side, ...former].some((form) => form.startUtc === startUtc)
  );
};

const applyRow = (row, fixtureId, context) => {
  const { origin, values, teams, feed, match } = row;
  const sides = context.fixtures.sidesById.get(fixtureId) ?? [];
  const schedule = !match?.isOutdated && resolveSchedule(values, teams, sides, context);
  const applied = { origin, values, teams, fixtureId };
  if (!schedule || (feed && isOldListing(schedule, sides, context.draft))) {
    skipOutdated(context, origin, 'games', sides[0]);
    return { ...applied, isOutdated: true };
  }
  context.merge(fixtureId, origin, {
    home: teams[0].name,
    away: teams[1].name,
    date: (values.date ?? values.time) ? schedule.date : undefined,
    time: values.time && schedule.startUtc,
    gates: values.gates && schedule.gatesOpenUtc,
    venue: values.venue && schedule.venueId,
    status: values.status,
  });
  putSides(fixtureId, teams, schedule, context);
  return applied;
};

const applyRowsWithIds = (rows, context) => {
  if (rows.length === 0) return [];
  const { draft, findings, fixtures } = context;
  const named = new Set(rows.map(({ values }) => fixtures.findId(values.id)));
  const unnamed = groupBy(
    named.has(undefined) ? fixtures.candidates().filter(({ id }) => !named.has(id)) : [],
    ({ key, startUtc }) => (startUtc ? `${key}|${startUtc}` : []),
  );
  // The same teams at the same instant are the same game, whatever another file called it.
  const findTwin = ({ values, teams }) => {
    if (unnamed.size === 0) return undefined;
    const { date, startUtc } = resolveSchedule(values, teams, [], context);
    return unnamed.get(`${fixtures.keyOf(teams, date)}|${startUtc}`)?.shift()?.id;
  };

  return findings.tryEach(rows, (listed) => {
    const knownId = fixtures.findId(listed.values.id);
    const row = withTeams(listed, fixtures.sidesById.get(knownId) ?? [], context);
    if (!row) return undefined;
    const twinId = knownId ? undefined : findTwin(row);
    for (const side of fixtures.sidesById.get(twinId) ?? []) {
      draft.remember('games', side.id, TAGS.otherId, row.values.id);
    }
    return applyRow(row, knownId ?? twinId ?? row.values.id, context);
  });
};

const newFixtureId = ({ teams: [home, away], key }, { sidesById }) => {
  const words = [away, home].map((team) => team.abbreviation ?? team.name.split(' ').at(-1));
  return unusedId(readableId(words.join(' at '), key), sidesById);
};

const applyRowsWithoutIds = (rows, context) => {
  if (rows.length === 0) return [];
  const { findings, fixtures } = context;
  const untimed = new Set();
  const resolved = findings.tryEach(rows, (listed) => {
    const row = withTeams(listed, [], context);
    const { date, startUtc } = resolveSchedule(row.values, row.teams, [], context);
    const key = fixtures.keyOf(row.teams, date);
    if (!startUtc && untimed.has(`${row.origin.file}|${key}`)) {
      throw new Refusal(
        'could be a repeat or a doubleheader: an earlier row has the same teams and day, and neither has a time. Delete one, or add times or ids.',
      );
    }
    if (!startUtc) untimed.add(`${row.origin.file}|${key}`);
    return { ...row, key, date, startUtc };
  });
  const matched = matchUnknownOpponents(matchRows(resolved, fixtures.candidates()), fixtures);
  return findings.tryEach(matched, (row) => {
    if (row.match.isAmbiguous) {
      throw new Refusal('could be either game of a doubleheader. List both games, or give its id.');
    }
    row.match.id ??= newFixtureId(row, fixtures);
    return applyRow(row, row.match.id, context);
  });
};

/** Applies the rows of games sheets and feeds, and returns each with its `teams` and `fixtureId`. */
export const planGameRows = (rows, importContext) => {
  if (rows.length === 0) return [];
  const fixtures = createFixtureIndex(importContext);
  const context = { ...importContext, fixtures, merge: createRepeatMerger() };
  const [identified, unidentified] = splitById(rows);
  return [...applyRowsWithIds(identified, context), ...applyRowsWithoutIds(unidentified, context)];
};
