// The details that a title or a feed can suggest, and that the curator's own typing overrides.
import { memoize } from '../../collections.js';
import { readTitle } from '../../titles/readTitle.js';

// The highlight comes last, as it hangs on the category and ticket package settled before it.
export const DETAILS = ['category', 'item', 'eligibility', 'ticketPackage', 'highlighted'];

const HIGHLIGHTED_CATEGORIES = ['bobblehead', 'jersey_shirt'];

const saidBy = memoize(readTitle);

const suggest = (field, { title, category, ticketPackage }) =>
  field === 'highlighted'
    ? HIGHLIGHTED_CATEGORIES.includes(category) && !ticketPackage
    : saidBy(title)[field];

const isSame = (a, b) => (a || undefined) === (b || undefined);

/** Whether a promotion's detail is just what its title suggests. */
export const followsTitle = (field, promotion) =>
  isSame(promotion[field], suggest(field, promotion)) ||
  (field === 'item' && promotion.item === promotion.title);

const valueWithoutCell = (field, settled, current, feed) => {
  const suggestion = feed?.[field] ?? suggest(field, settled);
  if (!current || feed) return suggestion;
  const hasSuggestionChanged = !isSame(suggestion, suggest(field, current));
  return hasSuggestionChanged && followsTitle(field, current) ? suggestion : current[field];
};

/**
 * Settles the title and details from a row's cells, the `current` record and the fields `typed`
 * into it before. Also returns the fields that this row types.
 */
export const settleDetails = ({ values, feed }, current, typed) => {
  const keepsTitle = !values.title || (feed && typed.includes('title'));
  const settled = { title: keepsTitle ? current.title : values.title };
  const newlyTyped = current && !feed && settled.title !== current.title ? ['title'] : [];

  for (const field of DETAILS) {
    const standing = typed.includes(field)
      ? current[field]
      : valueWithoutCell(field, settled, current, feed);
    // An empty cell leaves it to the title, where the title says.
    const cell = values[field] === null && suggest(field, settled) ? undefined : values[field];
    const isTyping = cell !== undefined && (current ? !isSame(cell, standing) : cell !== null);
    if (isTyping) newlyTyped.push(field);
    settled[field] = (isTyping ? cell : standing) ?? null;
  }
  return { details: settled, newlyTyped };
};
