import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryCatalog, SOURCE } from './support/memoryCatalog.js';

const ANNOUNCED_AT = '2027-01-01T01:00:00.000Z';
const CORRECTED_AT = '2027-01-01T02:00:00.000Z';

/** Publishes the promotion "p" with some cells, then corrects it with each set of others. */
const corrected = async (first, ...corrections) => {
  const catalog = createMemoryCatalog();
  for (const cells of [
    { team: 'Cubs', date: '4/11/27', title: 'Fireworks', ...first },
    ...corrections,
  ]) {
    const lines = [`id,${Object.keys(cells)}`, `p,${Object.values(cells)}`];
    await catalog.importSheet(...lines);
    assert.match(await catalog.importSheet(...lines), /Nothing changed/);
  }
  return catalog.stored.promotions.get('p');
};

test('team, date and title make a whole promotion', async () => {
  const catalog = createMemoryCatalog();
  await catalog.importSheet('team,date,title', 'Cubs,4/11/27,Mascot  BOBBLEHEAD (first 500 fans)');
  const [{ id, ...promotion }] = catalog.all('promotions');
  assert.match(id, /^mascot-bobblehead-first-[a-z0-9]{6}$/);
  assert.deepEqual(promotion, {
    teamId: 'cubs',
    date: '2027-04-11',
    title: 'Mascot  BOBBLEHEAD (first 500 fans)',
    category: 'bobblehead',
    item: 'Mascot BOBBLEHEAD',
    eligibility: 'First 500 fans',
    highlighted: true,
    status: 'announced',
    updatedAt: ANNOUNCED_AT,
    sourceUrl: SOURCE,
  });
});

test('a promotion needs a source', () =>
  assert.rejects(
    createMemoryCatalog().importFiles({ 'a.csv': 'team,date,title\nCubs,4/11/27,A' }, {}),
    /row 2: has no source/,
  ));

test('repeats merge, unless they disagree', async () => {
  const catalog = createMemoryCatalog();
  const rows = ['team,date,title,item', 'Cubs,4/11/27,Luau Night,', 'Cubs,4/11/27,LUAU  night,Lei'];
  await catalog.importSheet(...rows);
  assert.deepEqual(
    catalog.all('promotions').map(({ title, item }) => [title, item]),
    [['Luau Night', 'Lei']],
  );
  assert.match(await catalog.importSheet(...rows), /Nothing changed/);
  await assert.rejects(
    catalog.importSheet(...rows, 'Cubs,4/11/27,Luau Night,Ukulele'),
    /row 4: is the same record as row 2, but its item differs/,
  );
});

test('what the curator types wins over the title', async () => {
  const typed = {
    category: 'Kids & Family',
    highlighted: 'no',
    eligibility: 'All',
    'ticket package': 'no',
  };
  const promotion = await corrected({ title: 'Jersey Ticket Package (First 50 fans)', ...typed });
  assert.deepEqual(
    [promotion.category, promotion.highlighted, promotion.eligibility, promotion.ticketPackage],
    ['kids_family', false, 'All', false],
  );
  assert.equal((await corrected({ category: 'bobblehead' })).highlighted, true);
  assert.equal((await corrected({ title: 'Jersey Ticket Package' })).highlighted, false);
});

test('a new title changes what came from the title, and nothing that was typed', async () => {
  const retitled = { title: 'Mascot Bobblehead' };
  const derived = await corrected({ title: 'Mascot Bobbelhead' }, retitled);
  assert.deepEqual(
    [derived.category, derived.item, derived.highlighted],
    ['bobblehead', 'Mascot Bobblehead', true],
  );
  const typed = await corrected(
    { title: 'Cap Giveaway', item: 'Cap', category: 'theme' },
    retitled,
  );
  assert.deepEqual([typed.category, typed.item, typed.highlighted], ['theme', 'Cap', false]);
});

const MATERIAL = {
  'a new date': [{}, { date: '4/12/27' }],
  'a new time': [{ time: '7 pm' }, { time: '6 pm' }],
  'a time taken back': [{ time: '7 pm' }, { time: 'TBD' }],
  'a new item': [{ item: 'Cap' }, { item: 'Cup' }],
  'a title that names another thing': [{ title: 'Cap Giveaway' }, { title: 'Scarf Giveaway' }],
  'a new eligibility': [{ eligibility: 'All fans' }, { eligibility: 'First 50' }],
  'a new limit in the title': [{ title: 'Cap (First 50 fans)' }, { title: 'Cap (First 90 fans)' }],
};

for (const [change, steps] of Object.entries(MATERIAL)) {
  test(`${change} marks a promotion changed`, async () => {
    const { status, updatedAt } = await corrected(steps[0], { ...steps[1], status: 'announced' });
    assert.deepEqual([status, updatedAt], ['changed', CORRECTED_AT]);
  });
}

const IMMATERIAL = {
  'a typo in a title that is its own item': [{ title: 'Firewroks' }, { title: 'Fireworks' }],
  "a typo in the title's item": [
    { title: 'Mascott Cap Giveaway' },
    { title: 'Mascot Cap Giveaway' },
  ],
  'missing details': [{}, { time: '7 pm', item: 'Glow stick', eligibility: 'All fans' }],
  'the case of an item': [{ item: 'cap' }, { item: 'Cap' }],
  'the category and highlight': [{}, { category: 'kids', highlighted: 'x' }],
};

for (const [fix, steps] of Object.entries(IMMATERIAL)) {
  test(`fixing ${fix} restarts no badge`, async () => {
    const promotion = await corrected(...steps);
    assert.deepEqual([promotion.status, promotion.updatedAt], ['announced', ANNOUNCED_AT]);
    assert.notDeepEqual(promotion, await corrected(steps[0]));
  });
}

test('a missing column keeps its value, and an emptied cell clears it', async () => {
  const first = { date: '3/13/27', time: '7 pm', eligibility: 'All fans' };
  const moved = await corrected(first, { date: '3/14/27' });
  assert.deepEqual([moved.startUtc, moved.eligibility], ['2027-03-15T00:00:00.000Z', 'All fans']);
  const emptied = await corrected(first, { time: '', eligibility: '' });
  assert.deepEqual([emptied.startUtc, emptied.eligibility], [undefined, undefined]);
});

test('only a typed status revives a cancelled promotion', async () => {
  const cancel = { status: 'Canceled' };
  const kept = await corrected({}, cancel, { date: '4/12/27', status: '' });
  assert.deepEqual([kept.status, kept.updatedAt], ['cancelled', CORRECTED_AT]);
  assert.equal((await corrected({}, cancel, { status: 'announced' })).status, 'announced');
});

test('an old sheet without ids neither undoes a correction nor adds a twin', async () => {
  const catalog = createMemoryCatalog();
  const original = ['team,date,title', 'Cubs,4/11/27,Firewroks'];
  await catalog.importSheet(...original);
  const [{ id }] = catalog.all('promotions');
  await catalog.importSheet('id,title', `${id},Fireworks`);
  await catalog.importSheet('id,date', `${id},4/12/27`);

  const report = await catalog.importSheet(...original);
  assert.match(
    report,
    /row 2: is out of date.*2027-04-12 Chicago Cubs "Fireworks".*\nNothing changed/,
  );
  await catalog.importSheet('team,date,title,item', 'Cubs,4/12/27,Fireworks,Glow stick');
  assert.deepEqual(
    catalog.all('promotions').map((one) => [one.id, one.item]),
    [[id, 'Glow stick']],
  );
});

test("an id cannot be taken by another team's promotion", () =>
  assert.rejects(corrected({}, { team: 'sf' }), /the id "p" belongs to a promotion of cubs/));

test("the sheet's teams' upcoming promotions that it left out are listed and kept", async () => {
  const catalog = createMemoryCatalog();
  const others = ['Cubs,4/11/26,Past', 'sf,4/11/27,Elsewhere'];
  await catalog.importSheet('team,date,title', 'Cubs,4/11/27,Luau', ...others);
  const report = await catalog.importSheet('team,date,title', 'Cubs,4/18/27,Luau');
  assert.match(
    report,
    /possibly moved or dropped.*\n {2}2027-04-11 Chicago Cubs "Luau" \S+\nPublished/,
  );
  assert.equal(catalog.all('promotions').length, 4);
});
