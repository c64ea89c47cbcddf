// csv-stringify puts an apostrophe before a cell that a spreadsheet would run as a formula.
const ESCAPED = /^'+[=+\-@\t\r＝＋－＠]/;

/** Text that already looks escaped gets one more apostrophe, so that it comes back as it was. */
export const protectApostrophe = (text) => (ESCAPED.test(text) ? `'${text}` : text);

export const unescapeFormula = (text) => (ESCAPED.test(text) ? text.slice(1) : text);
