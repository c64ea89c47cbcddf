import { isPromoOn } from '@firstfans/contract';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { string } from 'yup';
import { indexById } from '../../utils/lists';
import { isLimited } from '../promotions/promoRules';
import { hasParking } from '../venues/venueRules';
import { isGameNamed } from './gameRules';

const MAX_ITEMS = 30;
const MAX_CHARACTERS = 80;
// No real character is longer than this; a pile of combining marks can be.
const MAX_UNITS_A_CHARACTER = 16;

/** `hintFor` gives the item's second line, true for none, or nothing where the item does not fit. */
const SUGGESTIONS = [
  { id: 'tickets', text: 'Tickets on your phone', hintFor: () => true },
  {
    id: 'special-ticket',
    text: 'Buy the special ticket',
    hintFor: ({ promos }) => promos.find((promo) => promo.ticketPackage)?.title,
  },
  {
    id: 'arrive-early',
    text: 'Arrive early for the giveaway',
    hintFor: ({ promos }) => promos.find(isLimited)?.eligibility,
  },
  { id: 'bag-policy', text: 'Check the bag policy', hintFor: ({ venue }) => venue.bagPolicy?.text },
  { id: 'parking', text: 'Plan parking', hintFor: ({ venue }) => hasParking(venue) },
];

const MAX_KEPT = MAX_ITEMS - SUGGESTIONS.length;

const suggestionsFor = ({ promos, venue }) =>
  SUGGESTIONS.flatMap(({ hintFor, ...item }, index) => {
    const hint = hintFor({ promos: promos.filter(isPromoOn), venue });
    const position = index - SUGGESTIONS.length;
    return hint ? { ...item, position, hint: hint === true ? undefined : hint } : [];
  });

/**
 * The checklist of a trip, `{ game, promos, venue }`. Defaults are worked out afresh, and one is
 * stored only once the fan touches it, so the rest follow the catalog.
 */
export const checklistFor = (trip, { items, keptItems }) => {
  const kept = indexById(keptItems);
  const suggested = indexById(suggestionsFor(trip));
  const stored = indexById(items.filter((item) => isGameNamed(trip.game, item.gameId)));

  const touched = [...stored.values()].filter((item) => !item.isDeleted);
  const untouched = [...new Map([...suggested, ...kept]).values()]
    .filter(({ id }) => !stored.has(id))
    .slice(0, Math.max(MAX_ITEMS - touched.length, 0))
    .map((item) => ({ ...item, done: false, isDefault: true }));

  return [...touched, ...untouched]
    .map((item) => ({
      ...item,
      isKept: kept.has(item.id),
      hint: kept.has(item.id) ? 'Every game' : suggested.get(item.id)?.hint,
    }))
    .sort((a, b) => a.position - b.position);
};

export const progressOf = (items) => ({
  done: items.filter((item) => item.done).length,
  total: items.length,
});

const itemText = string()
  .transform((typed) => typed.replace(/[\s\u200b]+/g, ' ').trim())
  .required(`Type 1 to ${MAX_CHARACTERS} characters.`)
  .test(
    'length',
    `Keep it to ${MAX_CHARACTERS} characters or fewer.`,
    (text) =>
      text.length <= MAX_CHARACTERS * MAX_UNITS_A_CHARACTER &&
      countGraphemes(text) <= MAX_CHARACTERS,
  );

/** What the fan typed, as `{ text }` ready to store or a `{ problem }` to show. */
export const readItemText = (typed) => {
  try {
    return { text: itemText.validateSync(typed) };
  } catch ({ message }) {
    return { problem: message };
  }
};

export const problemAddingTo = (items) =>
  items.length >= MAX_ITEMS
    ? `A game holds up to ${MAX_ITEMS} items. Delete one to add another.`
    : undefined;

export const problemKeeping = (keptItems) =>
  keptItems.length >= MAX_KEPT ? `You can keep up to ${MAX_KEPT} items for every game.` : undefined;
