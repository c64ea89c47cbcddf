import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { byKind, HOUR, KINDS } from '@firstfans/contract';
import { aTeam, aVenue } from '../../../../test/support/records.js';
import { writeCatalogJson } from '../../../src/curator/files/catalogJson.js';
import { readImportFile } from '../../../src/curator/files/readImportFile.js';
import { planImport } from '../../../src/curator/planning/planImport.js';
import { describeImport } from '../../../src/curator/reporting/describeImport.js';
import { createFindings } from '../../../src/curator/reporting/findings.js';
import { writeSheet } from '../../../src/curator/sheets/writeSheet.js';

export const SOURCE = 'https://example.com/promotions';

const mlb = (id) => [{ provider: 'mlb', id }];
const club = (id, name, venueId, fields) =>
  aTeam({
    id,
    name,
    venueId,
    sport: 'baseball',
    league: 'MLB',
    abbreviation: undefined,
    ...fields,
  });

export const DIRECTORY = {
  venues: [
    aVenue({
      id: 'wrigley',
      name: 'Wrigley Field',
      aliases: ['Cubs Park'],
      externalRefs: mlb('17'),
    }),
    aVenue({ id: 'oracle', name: 'Oracle Park', timezone: 'America/Los_Angeles' }),
    aVenue({ id: 'london', name: 'London Stadium', timezone: 'Europe/London' }),
  ],
  teams: [
    club('cubs', 'Chicago Cubs', 'wrigley', { externalRefs: mlb('112'), aliases: ['Cubbies'] }),
    club('sf', 'San Francisco Giants', 'oracle', { externalRefs: mlb('137') }),
    club('ny', 'New York Giants', 'london', { sport: 'football', league: 'NFL' }),
  ],
};

/** Saves `{ name: content }` in a temporary folder for as long as `use(folder)` takes. */
export const withFiles = async (files, use) => {
  const folder = await mkdtemp(join(tmpdir(), 'firstfans-curator-'));
  try {
    for (const [name, content] of Object.entries(files))
      await writeFile(join(folder, name), content);
    return await use(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
};

/** A catalog kept in memory and changed by the real readers and planner, an hour a publish. */
export const createMemoryCatalog = (start = DIRECTORY) => {
  const stored = {
    ...byKind((kind) => new Map(start[kind]?.map((record) => [record.id, record]))),
    identities: { games: new Map(), promotions: new Map() },
  };
  let stamp = Date.parse('2027-01-01T00:00:00Z');

  const importFiles = (files, { source } = { source: SOURCE }) =>
    withFiles(files, async (folder) => {
      const findings = createFindings();
      const contents = await Promise.all(
        Object.keys(files).map((name) =>
          readImportFile({ name, path: join(folder, name) }, findings),
        ),
      );
      const planned = planImport({ contents, source, findings }, stored, stamp + HOUR);
      const report = describeImport(planned, {});
      if (KINDS.some((kind) => planned.upserts[kind].length > 0)) stamp += HOUR;
      for (const kind of KINDS) {
        for (const record of planned.upserts[kind]) {
          stored[kind].set(record.id, JSON.parse(JSON.stringify(record)));
        }
        for (const [id, kept] of planned.identities[kind]) stored.identities[kind].set(id, kept);
      }
      return report;
    });

  return {
    stored,
    importFiles,
    importSheet: (...lines) => importFiles({ 'sheet.csv': lines.join('\n') }),
    importJson: (json) => importFiles({ 'file.json': JSON.stringify(json) }),
    all: (kind) => [...stored[kind].values()],
    exportSheet: (kind) => writeSheet(kind, stored),
    exportJson: () => JSON.parse([...writeCatalogJson(stored)].join('')),
  };
};
