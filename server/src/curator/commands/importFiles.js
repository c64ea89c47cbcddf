import { SECOND } from '@firstfans/contract';
import { publish } from '../../database/publish.js';
import { readImportFile } from '../files/readImportFile.js';
import { planImport } from '../planning/planImport.js';
import { describeImport } from '../reporting/describeImport.js';
import { createFindings } from '../reporting/findings.js';
import { formatCount } from '../reporting/wording.js';

const LONG_IMPORT_ROWS = 5000;

const countRows = (contents) =>
  contents
    .flatMap(({ sheets = [], batches = [], listings = [] }) => [
      ...sheets.map(({ table }) => table),
      ...batches.map(({ records }) => records),
      listings,
    ])
    .reduce((sum, rows) => sum + rows.length, 0);

const writingProgress = (tell) => {
  let toldAt = 0;
  return (written, total) => {
    if (total < LONG_IMPORT_ROWS || Date.now() - toldAt < SECOND) return;
    toldAt = Date.now();
    tell(`Writing: ${formatCount(written)} of ${formatCount(total)} records…`);
  };
};

/** Publishes `files`, each `{ path, name }`, in one transaction, and resolves to the report. */
export const importFiles = async (pool, files, { source, dryRun, tell }) => {
  const findings = createFindings();
  const contents = [];
  for (const file of files) contents.push(await readImportFile(file, findings));
  const rowCount = countRows(contents);
  if (rowCount >= LONG_IMPORT_ROWS) tell(`Checking ${formatCount(rowCount)} rows…`);

  const plan = (stored, stamp) => planImport({ contents, source, findings }, stored, stamp);
  const planned = await publish(pool, plan, { dryRun, onProgress: writingProgress(tell) });
  return describeImport(planned, { dryRun });
};
