import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryCatalog } from './support/memoryCatalog.js';

const GAME = 'id,home,away,date,time\ng,Cubs,sf,4/11/27,1 pm';
const PROMOTION = 'id,team,date,title\np,Cubs,4/11/27,Cap Giveaway';

const catalogAfter = async (...sheets) => {
  const catalog = createMemoryCatalog();
  for (const sheet of sheets) await catalog.importSheet(sheet);
  return catalog;
};
const valuesOf = (catalog, kind, field) => catalog.all(kind).map((record) => record[field]);

test('an old export revives nothing, and a typed status does', async () => {
  const catalog = await catalogAfter(GAME, PROMOTION);
  const old = { 'g.csv': catalog.exportSheet('games'), 'p.csv': catalog.exportSheet('promotions') };
  await catalog.importSheet('id,status\np,cancelled');
  await catalog.importSheet('id,status\ng,rained out');
  await catalog.importFiles(old);
  assert.deepEqual(valuesOf(catalog, 'promotions', 'status'), ['cancelled']);
  assert.deepEqual(valuesOf(catalog, 'games', 'status'), ['postponed', 'postponed']);
  await catalog.importSheet('id,status\np,announced');
  assert.deepEqual(valuesOf(catalog, 'promotions', 'status'), ['announced']);
});

test('a postponed game is on again once it has a new day', async () => {
  for (const [status, correction, expected] of [
    ['postponed', 'id,date\ng,4/12/27', 'scheduled'],
    ['postponed', 'id,time\ng,2 pm', 'postponed'],
    ['postponed', 'id,date,status\ng,4/12/27,postponed', 'postponed'],
    ['cancelled', 'id,date\ng,4/12/27', 'cancelled'],
  ]) {
    const catalog = await catalogAfter(GAME, `id,status\ng,${status}`, correction);
    assert.deepEqual(valuesOf(catalog, 'games', 'status'), [expected, expected], correction);
  }
});

test("an evening promotion is the second game's, however the doubleheader came about", async () => {
  const evening = 'team,date,time,title\nCubs,4/11/27,6 pm,Fireworks';
  const second = (when) => `id,home,away,date,time\nh,Cubs,sf,${when}`;
  for (const sheets of [
    [second('4/11/27,TBD'), evening],
    [evening, second('4/11/27,TBD')],
    [second('4/10/27,1 pm'), evening, second('4/11/27,6 pm')],
  ]) {
    const catalog = await catalogAfter(GAME, ...sheets);
    assert.deepEqual(valuesOf(catalog, 'promotions', 'gameId'), ['h-home']);
  }
});

test('naming an unknown opponent corrects its game, and the old sheet does not undo it', async () => {
  const against = (away, time = '1 pm') => `home,away,date,time\nCubs,${away},4/11/27,${time}`;
  const catalog = await catalogAfter(against('TBD'));
  const [fixtureId] = valuesOf(catalog, 'games', 'fixtureId');
  await catalog.importSheet(against('sf'));
  assert.deepEqual(valuesOf(catalog, 'games', 'fixtureId'), [fixtureId, fixtureId]);
  assert.equal(catalog.all('games')[0].opponent, 'San Francisco Giants');
  assert.match(await catalog.importSheet(against('TBD')), /out of date.*\nNothing changed/);
  assert.match(await catalog.importSheet(against('Otters', '7 pm')), /1 added, 0 updated/);
});

test('titles that differ in a price or a picture are different promotions', async () => {
  const titles = ['$1.50 Seats', '$150 Seats', '🌭 Night', '🍺 Night', '1,000 Caps'];
  const rows = [...titles, '1000 caps!'].map((title) => `Cubs,4/11/27,"${title}"`);
  const catalog = await catalogAfter(['team,date,title', ...rows].join('\n'));
  assert.deepEqual(valuesOf(catalog, 'promotions', 'title'), titles);
});

test('a title that names another item is a change, and a respelling is not', async () => {
  for (const [before, after, status] of [
    ['Ryne Sandberg Bobblehead', 'Sammy Sosa Bobblehead', 'changed'],
    ['Home Jersey Giveaway', 'Road Jersey Giveaway', 'changed'],
    ['Bobblehead Giveaway', 'Fireworks Night', 'changed'],
    ['Bobblhead Giveaway', 'Bobblehead Giveaway', 'announced'],
    ['Ryan Sandburg Bobblehead', 'Ryne Sandberg Bobblehead', 'announced'],
    ['Sandberg Bobble Head', 'Ryne Sandberg Bobblehead', 'announced'],
    ['Mystery Bobblehead', 'Sammy Sosa Bobblehead', 'announced'],
    ['Iron Pigs Tee Giveaway', 'IronPigs T-Shirt Giveaway', 'announced'],
  ]) {
    const catalog = await catalogAfter(
      PROMOTION.replace('Cap Giveaway', before),
      `id,title\np,${after}`,
    );
    assert.deepEqual(valuesOf(catalog, 'promotions', 'status'), [status], before);
  }
});

test('a typed item is a change where the title named another, and not where it named none', async () => {
  for (const [title, status] of [
    ['Mascot Bobblehead', 'changed'],
    ['Opening Night', 'announced'],
  ]) {
    const catalog = await catalogAfter(
      PROMOTION.replace('Cap Giveaway', title),
      'id,item\np,Scarf',
    );
    assert.deepEqual(valuesOf(catalog, 'promotions', 'status'), [status], title);
  }
});

test('an opponent is stored without its "vs"', async () => {
  const catalog = await catalogAfter(PROMOTION, 'id,opponent\np,vs. Reds');
  assert.deepEqual(valuesOf(catalog, 'promotions', 'opponent'), ['Reds']);
});

test('a correction by id reports only what it changed', async () => {
  const catalog = await catalogAfter(
    `${GAME}\nh,Cubs,sf,4/12/27,1 pm`,
    `${PROMOTION}\nq,Cubs,4/11/27,Luau`,
  );
  assert.match(await catalog.importSheet('id,date\nh,4/13/27'), /→ "2027-04-13"\nPublished/);
  assert.match(await catalog.importSheet('id,status\np,cancelled'), /→ "cancelled"\nPublished/);
});

test('times across midnight come back from an export as they were', async () => {
  const catalog = await catalogAfter(
    'home,away,date,time,gates\nCubs,sf,4/11/27,4/12/27 12:30 am,\nCubs,sf,4/20/27,12:01 am,4/19/27 11 pm',
  );
  assert.match(
    await catalog.importSheet(catalog.exportSheet('games')),
    /4 unchanged\nNothing changed/,
  );
});
