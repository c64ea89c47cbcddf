import { compareText, KINDS, RECORD_SHAPES, toIso } from '@firstfans/contract';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Refusal } from '../Refusal.js';
import { quote } from '../reporting/wording.js';
import { checkRowCount } from './limits.js';

const BACKUP_VERSION = 1;
const INSTANT_FIELDS = ['startUtc', 'gatesOpenUtc', 'updatedAt'];
const WITH_OFFSET = /^[\d-]{10}[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const OTHER_KEYS = ['backupVersion', 'identities', 'catalogId', 'asOf', 'full', 'removed'];

export const BACKUP_OPENING = `{"backupVersion":${BACKUP_VERSION}`;

/** Anything but an instant that states its offset is left for the record check to refuse. */
const inUtc = (value) => {
  const instant =
    typeof value === 'string' && WITH_OFFSET.test(value) ? parseISO(value) : undefined;
  return isValid(instant) ? toIso(instant) : value;
};

const isEmpty = (value) => (typeof value === 'string' ? value.trim() : value).length === 0;

/** Leaves out what is absent, writes instants one way, and refuses a field that would be lost. */
const tidy = (type, value) => {
  if (typeof value === 'string') return value.toWellFormed();
  if (type.item && Array.isArray(value)) return value.map((item) => tidy(type.item, item));
  if (!type.fields || !type.accepts(value)) return value;
  const tidied = {};
  for (const [field, inner] of Object.entries(value)) {
    if (!Object.hasOwn(type.fields, field)) throw new Refusal(`${quote(field)} is not a field.`);
    if (inner === null || (type.fields[field].optional && isEmpty(inner))) continue;
    tidied[field] = INSTANT_FIELDS.includes(field) ? inUtc(inner) : tidy(type.fields[field], inner);
  }
  return tidied;
};

const isTextList = (value) =>
  Array.isArray(value) && value.every((item) => typeof item === 'string' && !item.includes('\0'));

const readRecords = (json, kind, { file }, findings) => {
  const listed = json[kind].map((raw, at) => ({ origin: { file, place: `${kind}[${at}]` }, raw }));
  return findings.tryEach(listed, ({ origin, raw }) => {
    if (!RECORD_SHAPES[kind].accepts(raw)) throw new Refusal('the record must be an object.');
    const values = tidy(RECORD_SHAPES[kind], raw);
    if (values.id === undefined) throw new Refusal('id is missing.');
    const kept = json.identities?.[kind] ?? {};
    const identities = Object.hasOwn(kept, values.id) ? kept[values.id] : [];
    if (!isTextList(identities)) throw new Refusal('its identities must be a list of text.');
    return { origin, values, identities, isFromBackup: Boolean(json.backupVersion) };
  });
};

export const isCatalogJson = (json) => KINDS.some((kind) => json?.[kind] !== undefined);

/** A backup, a saved /catalog reply or some kinds of either, as batches of records. */
export const readCatalogJson = (json, origin, findings) => {
  if (json.backupVersion > BACKUP_VERSION) {
    throw new Refusal('is a backup from a later release. Update FirstFans to load it.');
  }
  const kinds = Object.keys(json).filter((key) => !OTHER_KEYS.includes(key));
  for (const key of kinds) {
    if (!KINDS.includes(key)) throw new Refusal(`${quote(key)} is not one of ${KINDS.join(', ')}.`);
    if (!Array.isArray(json[key])) throw new Refusal(`${key} must be a list.`);
  }
  if (!json.backupVersion) checkRowCount(kinds.reduce((sum, kind) => sum + json[kind].length, 0));
  if (KINDS.some((kind) => json.removed?.[kind]?.length > 0)) {
    findings.notices.add(origin, 'ignoring "removed": an import never deletes.');
  }
  return kinds.map((kind) => ({ kind, records: readRecords(json, kind, origin, findings) }));
};

/** The text of a backup, in pieces, with one record on each line. */
export function* writeCatalogJson(stored) {
  const sortedIds = (map) => [...map.keys()].sort(compareText);
  yield BACKUP_OPENING;
  for (const kind of KINDS) {
    const lines = sortedIds(stored[kind]).map((id) => `\n${JSON.stringify(stored[kind].get(id))}`);
    yield `,\n"${kind}":[${lines.join(',')}\n]`;
  }
  const identities = Object.entries(stored.identities).map(([kind, kept]) => {
    const ids = sortedIds(kept).filter((id) => kept.get(id).length > 0);
    return [kind, Object.fromEntries(ids.map((id) => [id, kept.get(id)]))];
  });
  yield `,\n"identities":${JSON.stringify(Object.fromEntries(identities))}}\n`;
}
