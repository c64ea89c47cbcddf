import { LIMITS } from '@firstfans/contract';
import { memoize } from '../collections.js';
import { Refusal } from '../Refusal.js';
import { formatCount, quote } from '../reporting/wording.js';
import { unescapeFormula } from './formulas.js';
import { findHeader } from './header.js';

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|#{3,})$/;

const tidy = (cell) =>
  unescapeFormula(
    cell
      .replace(/[\u200B\uFEFF]/g, '')
      .replace(/[\u00A0\u202F]/g, ' ')
      .replace(/\r\n?/g, '\n')
      .normalize()
      .trim(),
  );

const cellReader = ({ read, label, zone }) =>
  memoize((text) => {
    try {
      if (SPREADSHEET_ERROR.test(text)) throw new Refusal("is a spreadsheet's error value.");
      if (/[^\P{Cc}\n\t]/u.test(text)) throw new Refusal('has a control character. Retype it.');
      if (text.length <= LIMITS.noteLength) return read(text, zone);
      throw new Refusal(`is longer than ${formatCount(LIMITS.noteLength)} characters.`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal(`${label} ${quote(text)} ${error.message}`, `${label} ${error.message}`);
    }
  });

const rowReader = (columns, headings, findings) => {
  const readers = columns.map(cellReader);
  const idIndex = columns.find(({ field }) => field === 'id')?.index;
  const width = headings.findLastIndex(Boolean) + 1;

  return ({ origin, cells }) => {
    if (cells.slice(width).some(Boolean)) {
      throw new Refusal('has more cells than the header. Put quotes around text that has a comma.');
    }
    const values = {};
    let isSound = true;
    columns.forEach(({ field, index, isClearable }, position) => {
      try {
        if (cells[index]) values[field] = readers[position](cells[index]);
        else if (isClearable && cells[idIndex]) values[field] = null;
      } catch (error) {
        findings.record(origin, error);
        isSound = false;
      }
    });
    return isSound ? { origin, values } : undefined;
  };
};

/**
 * Turns a table of text into `{ kind, rows }`, each row `{ origin, values }`. A value is undefined
 * where the sheet says nothing, and null where it says that there is none.
 */
export const readSheet = ({ origin, table }, isStored, findings) => {
  const { kind, columns, rowIndex } = findHeader(table, isStored);
  const headings = table[rowIndex].map(tidy);
  const unused = headings.filter((text, at) => text && !columns.some(({ index }) => index === at));
  if (unused.length > 0) {
    findings.notices.add(origin, `read as ${kind}, ignoring ${unused.map(quote).join(', ')}.`);
  }
  const repeatsHeader = (cells) => columns.every(({ index }) => cells[index] === headings[index]);
  const filled = table
    .map((cells, at) => ({ origin: { ...origin, place: `row ${at + 1}` }, cells: cells.map(tidy) }))
    .filter(({ cells }, at) => at > rowIndex && cells.some(Boolean) && !repeatsHeader(cells));
  return { kind, rows: findings.tryEach(filled, rowReader(columns, headings, findings)) };
};
