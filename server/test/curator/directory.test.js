import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { planRemoval } from '../../src/curator/planning/planRemoval.js';
import { SHEET_KINDS } from '../../src/curator/sheets/sheetKinds.js';
import { createMemoryCatalog } from './support/memoryCatalog.js';

const FOLDER = new URL('../../../docs/examples/', import.meta.url);
const EXAMPLES = await Promise.all(
  (await readdir(FOLDER)).map(async (name) => [name, await readFile(new URL(name, FOLDER))]),
);

const exampleCatalog = async (files = EXAMPLES) => {
  const catalog = createMemoryCatalog({});
  assert.doesNotMatch(await catalog.importFiles(Object.fromEntries(files), {}), /ignoring/);
  return catalog;
};

test("the manual's examples import in any order", async () => {
  assert.equal(EXAMPLES.length, Object.keys(SHEET_KINDS).length);
  const exported = (await exampleCatalog()).exportJson();
  assert.deepEqual(exported, (await exampleCatalog(EXAMPLES.toReversed())).exportJson());

  const { venues, teams, games, promotions, sponsoredCards } = exported;
  const [park] = venues;
  const lists = [teams, games, promotions, sponsoredCards, park.parkingLots, park.stands];
  assert.deepEqual(
    lists.map(({ length }) => length),
    [2, 8, 3, 1, 2, 2],
  );
  assert.equal(new Set(promotions.map(({ gameId }) => gameId)).size, 3);
  assert.deepEqual(
    venues.map(({ checked }) => checked),
    [true, false],
  );
  assert.deepEqual(park.bagPolicy, {
    text: 'Clear bags only.',
    sourceUrl: 'https://example.com/guide',
    readAt: '2027-01-04',
  });
  assert.deepEqual(park.stands[0].offerings, ['Hot dogs', 'Nachos']);
});

test('the same files, imported again, change nothing', async () => {
  const catalog = await exampleCatalog();
  assert.match(await catalog.importFiles(Object.fromEntries(EXAMPLES)), /Nothing changed/);
});

test('incomplete or unsafe rows are refused', async () => {
  const refusals = [
    ['venue,topic,text,read\nwrigley,bags,None,1/4/27', /row 2: source is missing/],
    ['venue,topic,text,source\nwrigley,bags,None,https://example.com', /row 2: read is missing/],
    ['venue,lot,lat,lng\nwrigley,A,41,', /row 2: lng is missing/],
    ['name,city,lat,lng,timezone\nA,B,41,-87,Central', /timezone must be a time zone/],
    ['name,city,sport,league,venue\nA,B,cricket,C,wrigley', /sport "cricket" is not one of/],
    [
      'title,image,link,placement\nA,http://example.com/a,https://example.com,home',
      /imageUrl must be an https/,
    ],
  ];
  for (const [sheet, cause] of refusals)
    await assert.rejects(createMemoryCatalog().importSheet(sheet), cause);
});

test('a refused venue is reported alone, without the rows that name it', async () => {
  const venues = 'name,city,lat,lng,timezone\nExample Park,X,north,-90,America/Chicago';
  await assert.rejects(
    exampleCatalog([...EXAMPLES, ['venues.csv', venues]]),
    /lat "north".*\n.*: 1 problem/,
  );
});

test('a row without an id updates the record of that name or alias, and renames nothing', async () => {
  const catalog = createMemoryCatalog();
  await catalog.importSheet('team,tickets', 'Cubbies,https://example.com/t');
  const { name, ticketsUrl } = catalog.stored.teams.get('cubs');
  assert.deepEqual([name, ticketsUrl], ['Chicago Cubs', 'https://example.com/t']);
});

test("a venue's name may be shared, and then means the home team's", async () => {
  const catalog = createMemoryCatalog();
  await catalog.importSheet(
    'name,city,lat,lng,timezone',
    'Wrigley Field,Avalon,33,-118,America/Los_Angeles',
  );
  await catalog.importSheet('home,away,date,venue', 'Cubs,sf,4/11/27,Wrigley Field');
  assert.equal(catalog.all('games')[0].venueId, 'wrigley');
  await assert.rejects(
    catalog.importSheet('home,away,date,venue', 'sf,Cubs,4/12/27,Wrigley Field'),
    /could be Wrigley Field \(wrigley\) or Wrigley Field \(wrigley-field\)/,
  );
});

test('a removal takes both sides of a game, and never orphans a record', async () => {
  const { stored, all } = await exampleCatalog();
  const [home, away] = all('games').filter(({ status }) => status === 'postponed');
  for (const id of [home.fixtureId, away.id]) {
    assert.deepEqual(planRemoval('games', id, stored).removals, { games: [home.id, away.id] });
  }
  assert.throws(
    () => planRemoval('games', all('promotions')[0].gameId, stored),
    /used by 1 promotion/,
  );
  assert.throws(
    () => planRemoval('teams', 'exampleton-otters', stored),
    /4 game records .* and 3 promotions/,
  );
  assert.throws(() => planRemoval('venues', 'sample-field', stored), /used by 1 team/);
  assert.throws(() => planRemoval('promotions', 'nothing', stored), /No promotion has the id/);
});

test('lots and guide blocks can be removed, and a venue with no blocks is unchecked', async () => {
  const { stored } = await exampleCatalog();
  const remove = (kind, part) => {
    const [venue] = planRemoval(kind, `example-park/${part}`, stored).upserts.venues;
    stored.venues.set(venue.id, venue);
    return venue;
  };
  assert.deepEqual(
    remove('lots', 'north-lot').parkingLots.map(({ id }) => id),
    ['river-garage'],
  );
  const topics = ['bagPolicy', 'parking', 'accessibility'];
  assert.deepEqual(
    topics.map((topic) => remove('guides', topic).checked),
    [true, true, false],
  );
  assert.throws(() => remove('guides', 'name'), /not among the guides/);
});
