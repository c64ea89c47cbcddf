import { foldText } from '@firstfans/contract';
import SearchableMap from 'minisearch/SearchableMap';
import { BOBBLEHEAD, THINGS } from './vocabulary.js';

const SLIPS_IN_A_TYPO = 2;
const PLACEHOLDER = /^(tb[ad]|mystery|player|the|and)$/;

const thingIn = (item) =>
  THINGS.map((thing) => thing.exec(item)?.[1].toLowerCase())
    .find(Boolean)
    ?.replace(BOBBLEHEAD, 'bobblehead')
    .replace(/^(t-?shirt|tee)$/, 'shirt');

const areDifferentThings = (first, second) => {
  const [before, after] = [first, second].map(thingIn);
  return Boolean(before && after) && before !== after && !second.toLowerCase().includes(before);
};

const wordsOf = (item) => {
  const description = THINGS.reduce((rest, thing) => rest.replace(thing, ''), item);
  return foldText(`${description} ${thingIn(item) ?? ''}`).split(' ');
};

const saysMoreThan = (item, other) => {
  const otherWords = wordsOf(other);
  const spellings = SearchableMap.from(otherWords.map((word) => [word, true]));
  const isInOther = (word) =>
    otherWords.join('').includes(word) || spellings.fuzzyGet(word, SLIPS_IN_A_TYPO).size > 0;
  return wordsOf(item).some((word) => !PLACEHOLDER.test(word) && !isInOther(word));
};

/**
 * True for a cap and a scarf, or two players' bobbleheads. False for two spellings of one item, or
 * when one only tells more about it.
 */
export const areDifferentItems = (first, second) =>
  areDifferentThings(first, second) || (saysMoreThan(first, second) && saysMoreThan(second, first));
