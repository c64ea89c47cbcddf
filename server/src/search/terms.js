// A term is the spellings that one word of a query may have, each as `{ text, mayBePrefix }`.
import { correctionsOf } from './typos.js';
import { queryWords } from './words.js';

const isKnown = (indexes, spelling) => Object.values(indexes).some((index) => index.has(spelling));

// "hats" also means a hat, but the Bulls are not a bull.
const singularOf = (word, indexes) =>
  /^.{3,}s$/.test(word) && !indexes.teams.has({ text: word }) ? [{ text: word.slice(0, -1) }] : [];

// "starwars" is "star wars".
const splitInTwo = (word, indexes) => {
  for (let at = 2; at < word.length - 1; at += 1) {
    const halves = [{ text: word.slice(0, at) }, { text: word.slice(at) }];
    if (halves.every((half) => isKnown(indexes, half))) return halves.map((half) => [half]);
  }
  return undefined;
};

// Only a word that finds nothing in any group is taken for a typo, so "mets" never brings the Nets.
const termsOfWord = (word, indexes) => {
  const typed = { text: word, mayBePrefix: true };
  if (isKnown(indexes, typed)) return [[typed, ...singularOf(word, indexes)]];
  const corrections = correctionsOf(word).filter((spelling) => isKnown(indexes, spelling));
  return corrections.length > 0 ? [corrections] : (splitInTwo(word, indexes) ?? [[typed]]);
};

/** The terms that a result must all match. */
export const termsOf = (query, indexes) =>
  queryWords(query).flatMap((word) => termsOfWord(word, indexes));
