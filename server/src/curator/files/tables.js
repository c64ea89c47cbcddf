// A table is a sheet's rows, each an array of text, with empty rows kept so that numbers match.
import { MINUTE, toIso } from '@firstfans/contract';
import { CsvError, parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../Refusal.js';
import { HEADER_SEARCH_ROWS, headerReadings } from '../sheets/header.js';
import { checkRowCount, MAX_ROWS } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const countRows = (table) => table.length - 1 - (headerReadings(table)[0]?.rowIndex ?? 0);

const knownColumns = (text, delimiter) => {
  const options = { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
  return headerReadings(parse(text, { ...CSV_OPTIONS, ...options }))[0]?.columns.length ?? 0;
};

const refuseOpenQuote = (rowIndex) =>
  new Refusal(`row ${rowIndex + 1} opens a quotation mark and does not close it.`);

export const readCsvTable = (text) => {
  const scores = DELIMITERS.map((delimiter) => knownColumns(text.slice(0, 100_000), delimiter));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  try {
    const table = parse(text, { ...CSV_OPTIONS, delimiter, to: MAX_ROWS + HEADER_SEARCH_ROWS + 1 });
    checkRowCount(countRows(table));
    // A stray quotation mark swallows the rows up to the next one, and stays on its cell.
    const swallower = table.findIndex((cells) => cells.some((cell) => /^"[^"]*[\r\n]/.test(cell)));
    if (swallower >= 0) throw refuseOpenQuote(swallower);
    return table;
  } catch (error) {
    throw error instanceof CsvError ? refuseOpenQuote(error.records) : error;
  }
};

/** Excel's dates have no zone, and arrive as if in UTC. A time alone falls on its day zero. */
const dateCellText = (date) => {
  const [day, clock] = toIso(Math.round(date / MINUTE) * MINUTE)
    .slice(0, 16)
    .split('T');
  if (day > '1905') return clock === '00:00' ? day : `${day} ${clock}`;
  // Excel takes a typed "7:05" for the morning. Without its zero, it is queried as in a CSV file.
  return clock.replace(/^0(?=[1-8])/, '');
};

const cellText = (cell) => (cell instanceof Date ? dateCellText(cell) : String(cell ?? ''));

/** The tabs of an .xlsx file that hold anything, each `{ name, table }`. */
export const readWorkbookTables = async (bytes) => {
  const tabs = await readExcelFile(bytes)
    .then((sheets) =>
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        table: data.map((row) => row.map(cellText)),
      })),
    )
    .catch(() => {
      throw new Refusal('cannot be read as a workbook. Save it again as .xlsx or as CSV UTF-8.');
    });
  const filled = tabs.filter(({ table }) => table.length > 0);
  checkRowCount(filled.reduce((sum, { table }) => sum + countRows(table), 0));
  return filled;
};
