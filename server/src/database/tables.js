// How records lie in tables. A field's column is its name in snake case; a nested block is spread
// over columns, as bag_policy_text is; a venue's lots and stands have tables of their own.
import { byKind, RECORD_SHAPES } from '@firstfans/contract';

const VENUE_LIST_FIELDS = ['parkingLots', 'stands'];
const { date: DAY_TYPE, updatedAt: INSTANT_TYPE } = RECORD_SHAPES.promotions.fields;

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

// Formatted by PostgreSQL, so that neither side's time zone or date style has a say.
const selectionOf = (name, { accepts }) => {
  if (accepts === DAY_TYPE.accepts) return `to_char(${name}::timestamp, 'YYYY-MM-DD') AS ${name}`;
  if (accepts !== INSTANT_TYPE.accepts) return name;
  return `to_char(${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${name}`;
};

const columnsOf = ({ fields }, block) =>
  Object.entries(fields).flatMap(([field, type]) => {
    if (VENUE_LIST_FIELDS.includes(field)) return [];
    if (type.fields) return columnsOf(type, field);
    return { name: snakeCase(block ? `${block}_${field}` : field), block, field, type };
  });

const tableFor = (key, shape) => {
  const columns = columnsOf(shape);
  return {
    name: snakeCase(key),
    selection: columns.map(({ name, type }) => selectionOf(name, type)).join(', '),
    toRow: (record, extraColumns) => {
      const row = {};
      for (const { name, block, field } of columns) {
        row[name] = (block ? record[block] : record)?.[field] ?? null;
      }
      return Object.assign(row, extraColumns);
    },
    toRecord: (row) => {
      const record = {};
      for (const { name, block, field } of columns) {
        if (row[name] === null) continue;
        const holder = block ? (record[block] ??= {}) : record;
        holder[field] = row[name];
      }
      return record;
    },
  };
};

export const TABLES = byKind((kind) => tableFor(kind, RECORD_SHAPES[kind]));

export const VENUE_LISTS = VENUE_LIST_FIELDS.map((field) => ({
  field,
  table: tableFor(field, RECORD_SHAPES.venues.fields[field].item),
}));

export const KINDS_WITH_IDENTITIES = ['games', 'promotions'];
