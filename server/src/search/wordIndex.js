// MiniSearch's radix tree without its scoring. Scoring makes an object for every hit, and a word
// such as "night" hits half the catalog; here a hit costs one byte.
import SearchableMap from 'minisearch/SearchableMap';
import { forEachInSlices } from '../inSlices.js';
import { wordsOf } from './words.js';

const POINTS = {
  wholeWord: { names: 4, context: 2 },
  prefix: { names: 3, context: 1 },
};

const collectPositions = async (items, textsOf) => {
  const byWord = new SearchableMap();
  const byText = new Map();
  const entryFor = (word) => byWord.fetch(word, () => ({ names: [], context: [] }));
  const add = (field, texts, position) => {
    for (const text of texts) {
      if (text === undefined) continue;
      if (!byText.has(text)) byText.set(text, wordsOf(text).map(entryFor));
      for (const { [field]: positions } of byText.get(text)) {
        if (positions.at(-1) !== position) positions.push(position);
      }
    }
  };
  await forEachInSlices(items.entries(), ([position, item]) => {
    const { names, context } = textsOf(item);
    add('names', names, position);
    add('context', context, position);
  });
  return byWord;
};

/**
 * Indexes items by `textsOf(item)`, which gives `{ names, context }`: what the item is called, and
 * what else it may be found by. Equally good matches keep the order of `items`.
 */
export const buildWordIndex = async (items, textsOf) => {
  const byWord = await collectPositions(items, textsOf);

  const pointsFor = (spellings) => {
    const earned = new Uint8Array(items.length);
    const award = (entry, points) => {
      for (const field in entry) {
        const worth = points[field];
        for (const position of entry[field]) earned[position] = Math.max(earned[position], worth);
      }
    };
    for (const { text, mayBePrefix } of spellings) {
      if (byWord.has(text)) award(byWord.get(text), POINTS.wholeWord);
      if (!mayBePrefix) continue;
      for (const entry of byWord.atPrefix(text).values()) award(entry, POINTS.prefix);
    }
    return earned;
  };

  return {
    has: ({ text, mayBePrefix }) =>
      mayBePrefix ? !byWord.atPrefix(text).keys().next().done : byWord.has(text),

    /** Best first, the items that match every term (see terms.js). */
    find: (terms) => {
      const [totals, ...others] = terms.map(pointsFor);
      const byTotal = [];
      for (let position = 0; position < items.length; position += 1) {
        let total = totals[position];
        for (let term = 0; total > 0 && term < others.length; term += 1) {
          total = others[term][position] && total + others[term][position];
        }
        if (total > 0) (byTotal[total] ??= []).push(items[position]);
      }
      return [].concat(...byTotal.filter(Boolean).reverse());
    },
  };
};
