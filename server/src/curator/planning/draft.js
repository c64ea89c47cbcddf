import { isDeepStrictEqual } from 'node:util';
import { byKind, isHttpsUrl, recordProblem } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';
import { NOUNS, quote } from '../reporting/wording.js';
import { readForm, tagged, TAGS, valuesTagged, writeForm } from './identities.js';
import { REFERENCES } from './references.js';

/**
 * The catalog as an import would leave it. Like `stored`, `draft[kind]` is a Map by id; it is
 * changed only through `put`, which lets nothing unsound in.
 */
export const createDraft = (stored) => {
  const records = byKind((kind) => new Map(stored[kind]));
  const touched = byKind(() => new Set());
  const identities = byKind(() => new Map());

  const identitiesOf = (kind, id) =>
    identities[kind].get(id) ?? stored.identities[kind].get(id) ?? [];

  const addIdentity = (kind, id, identity) => {
    const kept = identitiesOf(kind, id);
    if (!kept.includes(identity)) identities[kind].set(id, [...kept, identity]);
  };

  const check = (kind, record) => {
    const problem = recordProblem(kind, record);
    if (problem) throw new Refusal(`${problem}.`);
    if (record.imageUrl && !isHttpsUrl(record.imageUrl)) {
      throw new Refusal('imageUrl must be an https:// address.');
    }
    for (const [field, target] of Object.entries(REFERENCES[kind])) {
      if (record[field] && !records[target].has(record[field])) {
        throw new Refusal(`there is no ${NOUNS[target]} with the id ${quote(record[field])}.`);
      }
    }
  };

  const remember = (kind, id, tag, value) => addIdentity(kind, id, tagged(tag, value));
  const recall = (kind, id, tag) => valuesTagged(tag, identitiesOf(kind, id));

  const put = (kind, record) => {
    check(kind, record);
    records[kind].set(record.id, record);
    touched[kind].add(record.id);
  };

  const rememberPublishedForm = (kind, id) => {
    const [published, record] = [stored[kind].get(id), records[kind].get(id)];
    if (published && published !== record && writeForm(published) !== writeForm(record)) {
      remember(kind, id, TAGS.formerForm, writeForm(published));
    }
  };

  const formerForms = (kind, id) => {
    rememberPublishedForm(kind, id);
    return recall(kind, id, TAGS.formerForm).map(readForm);
  };

  const upsertsOf = (kind) =>
    [...touched[kind]]
      .map((id) => records[kind].get(id))
      .filter(
        (record) =>
          identities[kind].has(record.id) ||
          !isDeepStrictEqual(record, stored[kind].get(record.id)),
      );

  const toWrite = () => {
    for (const kind of Object.keys(stored.identities)) {
      for (const id of touched[kind]) rememberPublishedForm(kind, id);
    }
    return { upserts: byKind(upsertsOf), identities };
  };

  return {
    ...records,
    stored,
    touched,
    check,
    put,
    addIdentity,
    remember,
    recall,
    formerForms,
    toWrite,
  };
};
