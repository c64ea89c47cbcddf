import { foldText } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';

/** "Home_Team", "home team" and "homeTeam" agree, as do "Food & drink" and "food_drink". */
export const squash = (text) => foldText(text).replace(/\band\b| /g, '');

/** Makes a reader of one of `values`. `synonyms` lists other words for a value, with commas. */
export const choiceOf = (values, synonyms = {}) => {
  const meanings = new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value]?.split(',') ?? [])].map((word) => [squash(word), value]),
    ),
  );
  return (text) => {
    const value = meanings.get(squash(text));
    if (!value) throw new Refusal(`is not one of ${values.join(', ')}.`);
    return value;
  };
};

export const readFlag = (text) => {
  if (/^(y|yes|x|t|true|1|[✓✔☑✅]\uFE0F?)$/iu.test(text)) return true;
  if (/^(n|no|f|false|0|-|☐)$/i.test(text)) return false;
  throw new Refusal('is not yes, no or x.');
};

/** Optional text, where people write a stand-in for "nothing". */
export const readDetail = (text) => (/^(n\/a|tb[ad]|[-–—])$/i.test(text) ? null : text);

/** The app puts its own "vs" before an opponent. */
export const readOpponent = (text) => readDetail(text.replace(/^vs?\.?\s+/i, ''));

/** An id or a section, which a spreadsheet may have taken for a number. */
export const readCode = (text) => {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new Refusal('was turned into a number, and may have lost digits. Format it as text.');
  }
  return text.replace(/^(\d+)\.0+$/, '$1');
};

export const readDegrees = (text) => {
  const match = /^([+−–-])?(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*°?\s*([nsew])?$/i.exec(text);
  if (!match) throw new Refusal('is not in decimal degrees, such as -87.6742.');
  const [, sign = '+', digits, compass = ''] = match;
  const size = Number(digits.replace(',', '.'));
  return sign !== '+' || /[sw]/i.test(compass) ? 0 - size : size;
};

export const readColor = (text) => (text.startsWith('#') ? text : `#${text}`);

/** Commas separate items only in a cell that has no stronger separator. */
export const readList = (text) =>
  text
    .split(/[;|\n]/.test(text) ? /[;|\n]/ : ',')
    .map((item) => item.trim())
    .filter(Boolean);

export const writeList = (items = []) =>
  items.length === 1 && items[0].includes(',') ? `${items[0]};` : items.join('; ');

export const readExternalRefs = (text) =>
  readList(text).map((item) => {
    const [, provider, id] = /^([^:]+?)\s*:\s*(.+)$/.exec(item) ?? [];
    if (!id) throw new Refusal('is not a provider and its id, such as mlb:112.');
    return { provider, id };
  });

export const writeExternalRefs = (refs) =>
  writeList(refs?.map(({ provider, id }) => `${provider}:${id}`));
