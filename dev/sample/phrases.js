/** Splits a block of phrases separated by bars or line breaks. */
export const phrases = (block) => block.trim().split(/\s*[|\n]\s*/);
