import { isUtf8 } from 'node:buffer';
import { open } from 'node:fs/promises';
import { Refusal } from '../Refusal.js';
import { headerReadings } from '../sheets/header.js';
import { BACKUP_OPENING, isCatalogJson, readCatalogJson } from './catalogJson.js';
import { checkSize } from './limits.js';
import { isMlbSchedule, readMlbListings } from './mlbSchedule.js';
import { readCsvTable, readWorkbookTables } from './tables.js';

const FILE_FAILURES = {
  ENOENT: 'there is no such file.',
  EISDIR: 'is a folder. Name the files in it.',
  EACCES: 'you do not have permission to read it.',
};

// What npm prints ahead of an export, unless it is run with --silent.
const NPM_BANNER = /^(\r?\n> .*)+\s*(?=\{)/;

const isBackup = async (handle) => {
  const { buffer } = await handle.read({ position: 0 });
  return buffer.toString().replace(NPM_BANNER, '').startsWith(BACKUP_OPENING);
};

const readBytes = async (path) => {
  let handle;
  try {
    handle = await open(path);
    await checkSize((await handle.stat()).size, () => isBackup(handle));
    return await handle.readFile();
  } catch (error) {
    if (!error.syscall) throw error;
    throw new Refusal(FILE_FAILURES[error.code] ?? `cannot be read as a file (${error.code}).`);
  } finally {
    await handle?.close();
  }
};

const decode = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const lines = bytes.toString('latin1').split(/\r\n?|\n/);
    const row = lines.findIndex((line) => !isUtf8(Buffer.from(line, 'latin1'))) + 1;
    throw new Refusal(`row ${row} is not UTF-8 text. Save the file as CSV UTF-8 or as .xlsx.`);
  }
};

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(`is not valid JSON: ${error.message.replace(/\s+/g, ' ')}.`);
  }
};

const readJson = (json, origin, findings) => {
  if (isMlbSchedule(json)) return { listings: readMlbListings(json, origin, findings) };
  if (isCatalogJson(json)) return { batches: readCatalogJson(json, origin, findings) };
  throw new Refusal('is neither catalog JSON nor an MLB schedule reply.');
};

const readWorkbook = async (bytes, { file }, findings) => {
  const tabs = await readWorkbookTables(bytes);
  if (tabs.length === 0) throw new Refusal('is empty.');
  const sheets = tabs.map(({ name, table }) => ({
    origin: { file: tabs.length > 1 ? `${file} (${name})` : file },
    table,
  }));
  const headed = sheets.filter(({ table }) => headerReadings(table).length > 0);
  if (headed.length === 0) return { sheets };
  for (const { origin } of sheets.filter((sheet) => !headed.includes(sheet))) {
    findings.notices.add(origin, 'skipped this tab, which has no header row.');
  }
  return { sheets: headed };
};

/** What a file holds: tables of text as `sheets`, MLB `listings`, or `batches` of records. */
export const readImportFile = async ({ path, name }, findings) => {
  const origin = { file: name };
  try {
    const bytes = await readBytes(path);
    if (/\.(xls[xm]?|ods|numbers)$/i.test(path)) return await readWorkbook(bytes, origin, findings);
    const text = decode(bytes).replace(NPM_BANNER, '');
    if (!/\S/.test(text)) throw new Refusal('is empty.');
    const isJson = /\.json$/i.test(path) || /^\s*\{/.test(text);
    if (isJson) return readJson(parseJson(text), origin, findings);
    return { sheets: [{ origin, table: readCsvTable(text) }] };
  } catch (error) {
    findings.record(origin, error);
    return { isRefused: true };
  }
};
