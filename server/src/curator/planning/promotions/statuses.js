import { areDifferentItems } from '../../titles/items.js';
import { namesAnItem } from '../../titles/readTitle.js';
import { TAGS, titleKey } from '../identities.js';

/** Filling in what was missing replaces nothing, and nor does a change of case or punctuation. */
const isReplaced = (before, after = '') =>
  before !== undefined && before !== after && titleKey(before) !== titleKey(after);

const hasNewItem = (before, after, draft) => {
  if (!isReplaced(before.item, after.item)) return false;
  if (before.item === before.title && !namesAnItem(before.title)) return false;
  const isTyped = draft.recall('promotions', after.id, TAGS.typedField).includes('item');
  return isTyped || areDifferentItems(before.item, after.item);
};

const hasMateriallyChanged = (before, after, draft) => {
  const gameBefore = draft.stored.games.get(before.gameId);
  const gameAfter = draft.games.get(after.gameId);
  return (
    before.date !== after.date ||
    isReplaced(before.startUtc ?? gameBefore?.startUtc, after.startUtc ?? gameAfter?.startUtc) ||
    isReplaced(gameBefore?.venueId, gameAfter?.venueId) ||
    isReplaced(before.eligibility, after.eligibility) ||
    hasNewItem(before, after, draft)
  );
};

const settle = (before, after, { draft, publishedAt }) => {
  const unmoved = { status: before.status, updatedAt: before.updatedAt };
  if (after.status !== 'cancelled' && hasMateriallyChanged(before, after, draft)) {
    return { status: 'changed', updatedAt: publishedAt };
  }
  // The sheet that made a change still says "announced", and may well be imported again.
  if (before.status === 'changed' && after.status === 'announced') return unmoved;
  return after.status === before.status
    ? unmoved
    : { status: after.status, updatedAt: publishedAt };
};

/** Sets each published promotion's status and `updatedAt` by what the whole import did to it. */
export const settleStatuses = (context) => {
  const { draft } = context;
  for (const id of draft.touched.promotions) {
    const before = draft.stored.promotions.get(id);
    const after = draft.promotions.get(id);
    if (!before) continue;
    const settled = settle(before, after, context);
    // A later copy of the catalog knows when the change was really made.
    if (after.updatedAt > before.updatedAt && after.status === settled.status) continue;
    if (after.status !== settled.status || after.updatedAt !== settled.updatedAt) {
      draft.put('promotions', { ...after, ...settled });
    }
  }
};
