import { createHash } from 'node:crypto';
import { foldText } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';
import { quote } from '../reporting/wording.js';

const digestOf = (text) =>
  createHash('sha256').update(text).digest().readUInt32BE().toString(36).padStart(6, '0').slice(-6);

/** URL-safe words, cut at a word's end. */
export const slugOf = (text, maxLength = 40) => {
  const slug = (foldText(text).match(/[a-z0-9]+/g) ?? [digestOf(text)]).join('-');
  return slug.length > maxLength ? slug.slice(0, maxLength + 1).replace(/-[^-]*$/, '') : slug;
};

/** A few words and a digest of what tells the record apart, such as "fireworks-night-k3x9a2". */
export const readableId = (words, identity) => `${slugOf(words, 24)}-${digestOf(identity)}`;

/** `taken` is a Map or Set of ids. */
export const unusedId = (wanted, taken) => {
  let id = wanted;
  for (let count = 2; taken.has(id); count += 1) id = `${wanted}-${count}`;
  return id;
};

/** A row that lacks what a new record needs may be a correction with a mistyped id. */
export const refuseMissing = (label, noun, id) =>
  new Refusal(
    id ? `no ${noun} has the id ${quote(id)}, and ${label} is missing.` : `${label} is missing.`,
    `${label} is missing`,
  );

/** `[rows with an id, rows without]`. The first are applied first, whatever the files' order. */
export const splitById = (rows) => [
  rows.filter(({ values }) => values.id),
  rows.filter(({ values }) => !values.id),
];
