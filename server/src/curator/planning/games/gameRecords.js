// Catalog JSON lists each side of a game on its own, so here the two are kept in step.
import { patch } from '../../collections.js';
import { Refusal } from '../../Refusal.js';
import { TAGS } from '../identities.js';
import { skipOutdated } from '../outdated.js';
import { carryAlong, slotOf } from '../when.js';
import { applyWholeRecords } from '../wholeRecords.js';
import { groupFixtures } from './fixtures.js';

const scheduleOf = (side) =>
  side && [side.date, side.startUtc, side.status, side.venueId].join('|');

const follow = (side, leader, draft) =>
  patch(side, {
    date: leader.date,
    startUtc: leader.startUtc ?? null,
    gatesOpenUtc: carryAlong(side.gatesOpenUtc, slotOf(side, draft), slotOf(leader, draft)) ?? null,
    status: leader.status,
    venueId: leader.venueId,
  });

const reconcile = ({ origin, sides }, origins, context) => {
  const { draft } = context;
  if (sides.length > 2 || sides[0].teamId === sides[1].teamId) {
    throw new Refusal("a fixtureId joins two teams' records of one game, and no others.");
  }
  if (scheduleOf(sides[0]) === scheduleOf(sides[1])) return;
  const isEdited = (side) => scheduleOf(side) !== scheduleOf(draft.stored.games.get(side.id));
  if (sides.every(isEdited)) {
    throw new Refusal("the game's two sides differ in date, start, status or venue.");
  }
  const [edited, other] = isEdited(sides[0]) ? sides : sides.toReversed();
  // A file that edits one side still lists the other as it was. Read again, that side would look
  // like the edit and undo it.
  if (origins.has(other.id)) {
    if (draft.recall('games', edited.id, TAGS.overruled).includes(scheduleOf(edited))) {
      draft.put('games', draft.stored.games.get(edited.id));
      skipOutdated(context, origins.get(edited.id) ?? origin, 'games', other);
      return;
    }
    draft.remember('games', other.id, TAGS.overruled, scheduleOf(other));
  }
  draft.put('games', follow(other, edited, draft));
};

export const planGameRecords = (records, context) => {
  if (records.length === 0) return;
  const { draft, findings } = context;
  const applied = applyWholeRecords('games', records, context, (game) => draft.put('games', game));
  const origins = new Map(applied.map(({ origin, values }) => [values.id, origin]));
  const pairs = [...groupFixtures(draft.games.values()).values()]
    .map((sides) => ({ sides, origin: sides.map(({ id }) => origins.get(id)).find(Boolean) }))
    .filter(({ sides, origin }) => origin && sides.length > 1);
  findings.tryEach(pairs, (pair) => reconcile(pair, origins, context));
};

/** A game names its opponent in text, which has to follow when that team is renamed. */
export const renameOpponents = ({ draft }) => {
  const nameIn = (records, id) => records.teams.get(id)?.name;
  const isRenamed = (id) =>
    draft.stored.teams.has(id) && nameIn(draft.stored, id) !== nameIn(draft, id);
  if (![...draft.touched.teams].some(isRenamed)) return;
  for (const sides of groupFixtures(draft.games.values()).values()) {
    sides.forEach((side, at) => {
      const rivalId = sides[1 - at]?.teamId;
      if (isRenamed(rivalId)) draft.put('games', { ...side, opponent: nameIn(draft, rivalId) });
    });
  }
};
