import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createMemoryCatalog } from './support/memoryCatalog.js';

const CLEAN = 'team,date,time,title\nChicago Cubs,2027-04-11,19:05,"Piñatas, Tacos; More"\n';

const promotionsFrom = async (content, name = 'sheet.csv') => {
  const catalog = createMemoryCatalog();
  await catalog.importFiles({ [name]: content });
  return catalog.all('promotions');
};

const SAME_AS_CLEAN = {
  'a byte-order mark and CRLF': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
  semicolons: 'sep=;\nteam;date;time;title\ncubs;4/11/27;7:05 p.m.;"Piñatas, Tacos; More"',
  'tabs and an empty cell':
    'team\titem\tdate\ttime\ttitle\nCubs\t\t4/11/27\t19:05\tPiñatas, Tacos; More',
  'a title, empty rows and a repeated header': `Promos, 2027\n\n${CLEAN},,,\n\n${CLEAN}`,
  'other headers in another order':
    'PROMOTION, Start Time (ET), Club, game_date\n"Piñatas, Tacos; More", 8:05 PM, cubbies , "April 11, 2027"',
  'an instant': 'team,start,title\nChicago Cubs,2027-04-12T00:05:00Z,"Piñatas, Tacos; More"',
  'text copied from a web page': CLEAN.replaceAll(' ', '\u00A0').normalize('NFD'),
};

for (const [form, content] of Object.entries(SAME_AS_CLEAN)) {
  test(`a sheet with ${form} reads like a clean one`, async () => {
    const promotions = await promotionsFrom(content);
    assert.equal(promotions[0].startUtc, '2027-04-12T00:05:00.000Z');
    assert.deepEqual(promotions, await promotionsFrom(CLEAN));
  });
}

const sheet = (...rows) => ['team,date,title', ...rows].join('\n');

const REFUSALS = [
  [sheet('Giants,4/11/27,A'), /row 2: "Giants" could be San Francisco Giants \(sf\) or New York/],
  [sheet('', 'Cubz,4/11/27,A'), /row 3: "Cubz" is not a known team/],
  [
    sheet('Cubs,4/11/27,A', 'Cubs,25/4/27,B'),
    /row 3: date "25\/4\/27" shows that the file is day-first/,
  ],
  [sheet('Cubs,4/11/27,'), /row 2: title is missing/],
  [sheet('Cubs,,A'), /row 2: date is missing/],
  [sheet('Cubs,4/11/27,Cap (First 1,000 fans)'), /row 2: has more cells than the header/],
  [sheet('Cubs,4/11/27,A', 'Cubs,4/12/27,"B'), /row 3 opens a quotation mark/],
  [sheet('Cubs,4/11/27,"A', 'Cubs,4/12/27,"B"'), /row 2 opens a quotation mark/],
  [sheet('Cubs,4/11/27,#REF!'), /row 2: title "#REF!" is a spreadsheet's error/],
  [sheet('Cubs,4/11/27,A\0'), /row 2: title .* has a control character/],
  [sheet(`Cubs,4/11/27,${'x'.repeat(501)}`), /row 2: title must be text of 1 to 500/],
  [Buffer.from(sheet('Cubs,4/11/27,A', 'Cubs,4/12/27,Piñata'), 'latin1'), /row 3 is not UTF-8/],
  [
    'team,title\nCubs,A',
    /row 1 looks like the header of a promotions sheet, but has no column "date"/,
  ],
  ['team,date,title,Date\n', /two "date" columns/],
  ['home,away,date,promotion\n', /both games and promotions/],
  ['team,date,title,source\nCubs,4/11/27,A,http://example.com', /must be an https/],
  ['Cubs,4/11/27,A', /has no header row/],
  ['\n', /is empty/],
  [sheet('a\n'.repeat(200_001)), /more than 200,000 rows/],
];

for (const [content, cause] of REFUSALS) {
  test(`refuses a sheet: ${cause.source.replaceAll('\\', '')}`, () =>
    assert.rejects(promotionsFrom(content), cause));
}

test('each distinct problem is reported once, with its count', async () => {
  const yearless = [11, 12, 13, 14, 15].map((day) => `Cubs,April ${day},A`);
  await assert.rejects(
    promotionsFrom(sheet(...yearless, 'Cubz,4/1/27,A', 'Cubz,4/2/27,A')),
    (error) => {
      const lines = error.message.split('\n');
      assert.match(
        lines[0],
        /^sheet.csv, row 2: date "April 11" has no year.*\(5 times: also row 3,/,
      );
      assert.match(lines[1], /^sheet.csv, row 7: "Cubz".*\(2 times: also row 8\)$/);
      assert.equal(lines[2], 'Nothing was imported: 2 problems to fix.');
      return true;
    },
  );
});

test('quotation marks typed inside a title are kept', async () => {
  const promotions = await promotionsFrom(
    sheet('Cubs,4/11/27,12" Bat', 'Cubs,4/12/27,"Ace" Night'),
  );
  assert.deepEqual(
    promotions.map(({ title }) => title),
    ['12" Bat', '"Ace" Night'],
  );
});

test('columns that are not understood are named', async () => {
  const report = await createMemoryCatalog().importSheet(
    'Day,team,date,title,eligibilty',
    'Sun,Cubs,4/11/27,A,All',
  );
  assert.match(report, /read as promotions, ignoring "Day", "eligibilty"/);
});

test("a workbook's tabs import with their date, time, number and boolean cells", async () => {
  const catalog = createMemoryCatalog();
  const workbook = await readFile(new URL('fixtures/season.xlsx', import.meta.url));
  const report = await catalog.importFiles({ 'season.xlsx': workbook });
  assert.deepEqual(
    catalog
      .all('promotions')
      .map((one) => [one.title, one.date, one.startUtc, one.highlighted, one.gameId]),
    [
      ['Piñata Night', '2027-04-11', '2027-04-12T00:05:00.000Z', true, '401909088-home'],
      ['1984', '2027-04-12', undefined, false, undefined],
    ],
  );
  assert.equal(catalog.all('games')[0].startUtc, '2027-04-12T00:05:00.000Z');
  assert.match(report, /season.xlsx \(Notes\): skipped/);
  await assert.rejects(promotionsFrom(workbook.subarray(0, 900), 'cut.xlsx'), /as a workbook/);
});
