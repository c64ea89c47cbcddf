import { foldText } from '@firstfans/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present so that a screen reader pauses between them. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');

export const countText = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const lines = (...parts) => parts.filter(Boolean).join('\n');

// Every keystroke searches the same catalog texts, and Unicode normalization is slow.
const foldCatalogText = weakMapMemoize(foldText);

/** Returns a predicate: is every word of `query` a prefix of some word in `texts`? */
export const createWordMatcher = (query) => {
  const queryWords = foldText(query).split(' ');
  return (texts) => {
    const foldedText = ` ${foldCatalogText(texts.join(' '))}`;
    return queryWords.every((word) => foldedText.includes(` ${word}`));
  };
};
