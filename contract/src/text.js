/** The form in which names are compared: "Montréal  Canadiens!" and "montreal canadiens" agree. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const isHttpsUrl = (value) =>
  typeof value === 'string' && /^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i.test(value);

/** Code-unit order: right for days, instants and ids, and far cheaper than a collator. */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
