import { foldText } from '@firstfans/contract';

const FILLER = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'of', 'the']);

const split = (text) => foldText(text).split(' ').filter(Boolean);

/** The words that find a text. "IronPigs" is also "iron pigs", and "T-Shirt" is also "tshirt". */
export const wordsOf = (text) => {
  const respelled = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\b-\b/g, '');
  return respelled === text ? split(text) : split(`${text} ${respelled}`);
};

/** The words that a result must all match. */
export const queryWords = (query) => {
  const words = [...new Set(split(query))];
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
};
