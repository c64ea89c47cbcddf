import { foldText } from '@firstfans/contract';

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present so that a screen reader pauses between them. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');

export const countText = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const lines = (...parts) => parts.filter(Boolean).join('\n');

/** A test for whether every word of the query begins some word of the given texts. */
export const wordMatcher = (query) => {
  const words = foldText(query).split(' ');
  return (texts) => {
    const haystack = ` ${foldText(texts.join(' '))}`;
    return words.every((word) => haystack.includes(` ${word}`));
  };
};
