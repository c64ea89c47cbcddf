const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

// Shorter words, and numbers, are one slip away from too many others.
const CORRECTABLE = /^(?=.*\D).{4,24}$/;
const SHORTEST_PREFIX = 5;

/** What a word may have been before one letter was added, dropped, mistyped or swapped. */
export const correctionsOf = (word) => {
  if (!CORRECTABLE.test(word)) return [];
  const spellings = new Set();
  for (let at = 0; at < word.length; at += 1) {
    const [before, typed, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
    spellings.add(before + after).add(before + after.slice(0, 1) + typed + after.slice(1));
    for (const letter of LETTERS) {
      spellings.add(before + letter + after).add(before + letter + typed + after);
    }
  }
  return [...spellings].map((text) => ({ text, mayBePrefix: text.length >= SHORTEST_PREFIX }));
};
