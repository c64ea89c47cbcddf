import { groupBy, patch } from '../../collections.js';
import { Refusal } from '../../Refusal.js';
import { quote } from '../../reporting/wording.js';
import { TAGS, titleKey } from '../identities.js';
import { readableId, refuseMissing, splitById, unusedId } from '../ids.js';
import { byStart, matchRows } from '../matching.js';
import { atMostOne, prefer, refuseUnknown } from '../names.js';
import { skipOutdated } from '../outdated.js';
import { zoneOf } from '../references.js';
import { createRepeatMerger } from '../repeats.js';
import { resolveSlot, slotOf } from '../when.js';
import { settleDetails } from './details.js';
import { isLeftBehind, linkToGame, relink } from './homeGames.js';

const keyOf = (teamId, { date, title }) => `${teamId}|${date}|${titleKey(title)}`;

const resolveTeamId = ({ id, team: reference, league }, current, { findTeams }) => {
  if (!reference && current) return current.teamId;
  if (!reference) throw refuseMissing('team', 'promotion', id);
  const options = prefer(findTeams(reference, league), (team) => team.id === current?.teamId);
  const team = atMostOne(options, reference);
  if (!team) throw refuseUnknown('team', reference);
  if (current && current.teamId !== team.id) {
    throw new Refusal(
      `the id ${quote(id)} belongs to a promotion of ${current.teamId}. Use another id, or remove that promotion first.`,
      'id of another promotion',
    );
  }
  return team.id;
};

/** The team, day and start that a row means. Its time is the time at its game's venue. */
const resolvePlacing = ({ values, game }, current, context) => {
  const { draft, homeGamesOf } = context;
  if (game) return { teamId: game.teamId, date: game.date, startUtc: current?.startUtc };
  const teamId = resolveTeamId(values, current, context);
  if (!values.title && !current) throw new Refusal('title is missing.');
  const day = values.date?.day ?? values.time?.day ?? current?.date;
  const place = current && current.date === day ? current : homeGamesOf({ teamId, date: day })[0];
  const zone = zoneOf(place ?? { teamId }, draft);
  const { date, startUtc } = resolveSlot(values, zone, current && slotOf(current, draft));
  return { teamId, date, startUtc };
};

const applyRow = (row, id, context) => {
  const { draft, source } = context;
  const { origin, feed, game } = row;
  const current = draft.promotions.get(id);
  const placing = resolvePlacing(row, current, context);
  const applied = { values: row.values, teamId: placing.teamId, id };
  if (row.match?.isOutdated || isLeftBehind(placing, current, context)) {
    skipOutdated(context, origin, 'promotions', current);
    return applied;
  }

  const { team, league, date, time, ...cells } = row.values;
  const stated = { ...cells, date: date && placing.date, time: time && placing.startUtc };
  const values = context.merge(id, origin, stated);
  const sourceUrl = values.sourceUrl ?? source ?? current?.sourceUrl ?? feed?.sourceUrl;
  if (!sourceUrl) throw new Refusal('has no source. Add a source column, or pass --source URL.');

  const typed = draft.recall('promotions', id, TAGS.typedField);
  const { details, newlyTyped } = settleDetails({ values, feed }, current, typed);
  const promotion = patch(current ?? { id, status: 'announced', updatedAt: context.publishedAt }, {
    ...placing,
    ...details,
    startUtc: placing.startUtc ?? null,
    gameId: game?.id,
    opponent: values.opponent,
    status: values.status,
    sourceUrl,
  });
  const hasNewTime = placing.startUtc && placing.startUtc !== current?.startUtc;
  draft.put('promotions', hasNewTime ? relink(promotion, context) : linkToGame(promotion, context));
  for (const field of newlyTyped) draft.remember('promotions', id, TAGS.typedField, field);
  return applied;
};

const candidatesIn = (draft) =>
  [...draft.promotions.values()].map((promotion) => {
    const formOf = (form) => ({ key: keyOf(promotion.teamId, form), startUtc: form.startUtc });
    return {
      id: promotion.id,
      key: formOf(promotion).key,
      startUtc: promotion.startUtc ?? draft.games.get(promotion.gameId)?.startUtc,
      former: draft.formerForms('promotions', promotion.id).map(formOf),
    };
  });

const applyRowsWithoutIds = (rows, context) => {
  if (rows.length === 0) return [];
  const { draft, findings } = context;
  const resolved = findings.tryEach(rows, (row) => {
    const { teamId, date, startUtc } = resolvePlacing(row, undefined, context);
    return { ...row, key: keyOf(teamId, { date, title: row.values.title }), startUtc };
  });
  // A row with no time repeats the earliest row of that team, day and title.
  for (const repeats of groupBy(resolved, ({ key }) => key).values()) {
    const [earliest] = repeats.toSorted(byStart);
    for (const row of repeats) row.startUtc ??= earliest.startUtc;
  }
  return findings.tryEach(matchRows(resolved, candidatesIn(draft)), (row) => {
    if (row.match.isAmbiguous) {
      throw new Refusal('fits several promotions of that team, day and title. Give its id.');
    }
    row.match.id ??= unusedId(readableId(row.values.title, row.key), draft.promotions);
    return applyRow(row, row.match.id, context);
  });
};

/** Applies the rows of promotions sheets and feeds, and returns `{ values, teamId, id }` for each. */
export const planPromotionRows = (rows, importContext) => {
  const context = { ...importContext, merge: createRepeatMerger() };
  const [identified, unidentified] = splitById(rows);
  return [
    ...context.findings.tryEach(identified, (row) => applyRow(row, row.values.id, context)),
    ...applyRowsWithoutIds(unidentified, context),
  ];
};
