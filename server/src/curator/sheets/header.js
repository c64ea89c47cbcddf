import { foldText } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';
import { quote } from '../reporting/wording.js';
import { ZONE_NAME } from '../values/times.js';
import { squash } from '../values/words.js';
import { SHEET_KINDS } from './sheetKinds.js';

export const HEADER_SEARCH_ROWS = 30;

const ZONE_SUFFIX = new RegExp(` (?:(${ZONE_NAME.source})|local|mm dd y+|yyyy mm dd)$`);

/** "Start (ET)" is the column "start", whose times are in the zone "et". */
const readHeading = (text) => {
  const words = foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return { name: squash(words.replace(ZONE_SUFFIX, '')), zone: ZONE_SUFFIX.exec(words)?.[1] };
};

const readAs = (kind, headings) => {
  const columns = [];
  for (const [field, column] of Object.entries(SHEET_KINDS[kind].columns)) {
    const index = column.names
      .map((name) => headings.findIndex((heading) => heading.name === name))
      .find((found) => found >= 0 && !columns.some((taken) => taken.index === found));
    if (index !== undefined) columns.push({ ...column, ...headings[index], field, index });
  }
  const lacks = SHEET_KINDS[kind].signs.map((sign) =>
    sign.filter((field) => !columns.some((column) => column.field === field)),
  );
  const missing = lacks.some((fields) => fields.length === 0) ? [] : lacks[0];
  return { kind, columns, missing, headings };
};

/** Each way to read one of the first rows as a header. Those that know most columns come first. */
export const headerReadings = (rows) =>
  rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap((cells, rowIndex) => {
      const headings = cells.map(readHeading);
      return Object.keys(SHEET_KINDS).map((kind) => ({ ...readAs(kind, headings), rowIndex }));
    })
    .filter(({ columns }) => columns.length >= 2)
    .sort((a, b) => b.columns.length - a.columns.length || a.missing.length - b.missing.length);

const refuseIncomplete = (nearest) => {
  if (!nearest) {
    return new Refusal(
      'has no header row. A promotions sheet needs team, date and title; docs/curator.md lists the others.',
    );
  }
  const { kind, missing, rowIndex } = nearest;
  const labels = missing.map((field) => quote(SHEET_KINDS[kind].columns[field].label));
  return new Refusal(
    `row ${rowIndex + 1} looks like the header of a ${kind} sheet, but has no column ${labels.join(' or ')}.`,
  );
};

const checkUnambiguous = (header, complete) => {
  const repeated = header.columns.find(
    ({ name }) => header.headings.filter((heading) => heading.name === name).length > 1,
  );
  const row = `row ${header.rowIndex + 1}`;
  if (repeated) throw new Refusal(`${row} has two ${quote(repeated.label)} columns. Keep one.`);
  const asGames = complete.find(({ kind }) => kind === 'games');
  if (asGames && complete.some(({ kind }) => kind === 'promotions')) {
    throw new Refusal(
      `${row} has the columns of both games and promotions. For promotions, name the home column "team"; for games, drop the title.`,
    );
  }
};

/**
 * Finds the header and the kind of sheet. A sheet of corrections, such as id and status alone, is
 * told by its ids, through `isStored(kind, id)`.
 */
export const findHeader = (rows, isStored) => {
  const readings = headerReadings(rows);
  const correctsStored = ({ kind, columns, rowIndex }) => {
    const id = columns.find(({ field }) => field === 'id');
    return id && rows.slice(rowIndex + 1).some((cells) => isStored(kind, cells[id.index]?.trim()));
  };
  const complete = readings.filter(({ missing }) => missing.length === 0);
  const header = complete[0] ?? readings.find(correctsStored);
  if (!header) throw refuseIncomplete(readings[0]);
  const isRival = (other) =>
    other.kind !== header.kind && other.columns.length === header.columns.length;
  const rival = complete.length === 0 && readings.filter(isRival).find(correctsStored);
  if (rival) {
    throw new Refusal(
      `its ids fit both ${header.kind} and ${rival.kind}. Add a column that only one of them has.`,
    );
  }
  checkUnambiguous(header, complete);
  return header;
};
