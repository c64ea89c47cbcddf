// MiniSearch's radix tree without its scoring. Scoring makes an object for every hit, and a word
// such as "night" hits half the catalog; here a hit costs one byte.
import SearchableMap from 'minisearch/SearchableMap';
import { forEachInSlices } from '../inSlices.js';
import { addTo } from './addTo.js';
import { wordsOf } from './words.js';

const POINTS = {
  wholeWord: { names: 4, context: 2 },
  prefix: { names: 3, context: 1 },
};

// A word leads to the texts that hold it, and a text to the positions of the items that have it.
// Titles and team names repeat, so each is split into words only once.
const collectPositions = async (items, textsOf) => {
  const byWord = new Map();
  const byText = new Map();
  const newEntry = (text) => {
    const entry = { names: [], context: [] };
    byText.set(text, entry);
    for (const word of new Set(wordsOf(text))) addTo(byWord, word, entry);
    return entry;
  };
  const add = (field, texts, position) => {
    for (const text of texts) {
      if (text !== undefined) (byText.get(text) ?? newEntry(text))[field].push(position);
    }
  };
  await forEachInSlices(items.entries(), ([position, item]) => {
    const { names, context } = textsOf(item);
    add('names', names, position);
    add('context', context, position);
  });
  return SearchableMap.from(byWord);
};

/**
 * Indexes items by `textsOf(item)`, which gives `{ names, context }`: what the item is called, and
 * what else it may be found by. Equally good matches keep the order of `items`.
 */
export const buildWordIndex = async (items, textsOf) => {
  const byWord = await collectPositions(items, textsOf);

  const pointsFor = (spellings) => {
    const earned = new Uint8Array(items.length);
    const raise = (positions, worth) => {
      for (const position of positions) earned[position] = Math.max(earned[position], worth);
    };
    const award = (entries, points) => {
      for (const { names, context } of entries) {
        raise(names, points.names);
        raise(context, points.context);
      }
    };
    for (const { text, mayBePrefix } of spellings) {
      if (byWord.has(text)) award(byWord.get(text), POINTS.wholeWord);
      if (!mayBePrefix) continue;
      for (const entries of byWord.atPrefix(text).values()) award(entries, POINTS.prefix);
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
