// Android writes a value of over 2 MB but cannot read it back, so long JSON is stored in parts.
export const PART_BYTES = 500_000;

const escapeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The same JSON in ASCII, so that length is size and a cut never splits a character. */
export const asciiJson = (json) => json.replace(/[\u0080-\uffff]/g, escapeUnit);

/** The last part is never full, which is how a reader knows it for the last. */
export const partCount = (length) => Math.floor(length / PART_BYTES) + 1;

export const partsOf = (text) =>
  Array.from({ length: partCount(text.length) }, (_, part) =>
    text.slice(part * PART_BYTES, (part + 1) * PART_BYTES),
  );
