import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTitle } from '../../src/curator/titles/readTitle.js';

const TITLES_BY_CATEGORY = {
  bobblehead: [
    'Mascot Bobblehead Night',
    'Kids Day: Catcher Bobble Head',
    'Jersey Auction & Bobblehead Giveaway',
  ],
  jersey_shirt: ['Replica Jersey Giveaway', 'Tie-Dye Tee', 'New Jersey Night w/ Hoodie Giveaway'],
  kids_family: ['Kids Eat Free', 'Scout Campout', 'Family Matinee'],
  food_drink: ['$2 Hot Dogs', 'Taco Monday', 'Cider Tasting'],
  theme: [
    'Pink Jersey Auction',
    'New Jersey Night',
    'Jersey Shore Night',
    'Jersey Retirement Ceremony',
    'Bobblehead Raffle',
    'Players Wear Pirate Jerseys',
    'Canned Food Drive',
    'Fireworks presented by Example Family Beer',
    'Beer Stein Giveaway',
  ],
};

for (const [category, titles] of Object.entries(TITLES_BY_CATEGORY)) {
  test(`titles that mean ${category}`, () => {
    for (const title of titles) assert.equal(readTitle(title).category, category, title);
  });
}

test('the item and eligibility are the words of the title', () => {
  const cases = [
    ['Mascot Bobblehead Night (First 10,000 fans)', 'Mascot Bobblehead', 'First 10,000 fans'],
    ['Youth Jersey - 1st 2,000 Fans 12 & Under', 'Youth Jersey', '1st 2,000 Fans 12 & Under'],
    ['Mug giveaway to the first 500 adults 21+', 'Mug', 'First 500 adults 21+'],
    ['Luau Night with Lei Giveaway presented by Example Bank', 'Lei', undefined],
    ['Giveaway: Garden Kite (first 750)', 'Garden Kite', 'First 750'],
  ];
  for (const [title, item, eligibility] of cases) {
    const said = readTitle(title);
    assert.deepEqual([said.item, said.eligibility], [item, eligibility]);
  }
});

test('a title that names no item or limit is its own item', () => {
  const titles = [
    'First Responders Night',
    'Our First 100 Years',
    'Silly Hat Day',
    'Mystery Giveaway',
  ];
  for (const title of titles) {
    const { item, eligibility } = readTitle(title);
    assert.deepEqual([item, eligibility], [title, undefined]);
  }
});

test('only a special ticket makes a ticket package', () => {
  assert.equal(readTitle('Nurses Night Ticket Offer').ticketPackage, true);
  assert.equal(readTitle('Scarf Ticket Package').ticketPackage, true);
  assert.equal(readTitle('Concert Ticket Giveaway').ticketPackage, undefined);
});

test('any title yields an item', () => {
  const words = fc.constantFrom(
    ...'Giveaway|Night|Jersey|(|)|-|:|w/|to|first 50 fans|#1|Package|🧢'.split('|'),
  );
  fc.assert(
    fc.property(fc.array(words, { minLength: 1 }), (parts) => {
      assert.match(readTitle(parts.join(' ')).item, /\S/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
