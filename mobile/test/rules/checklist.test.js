import fc from 'fast-check';
import { CHICAGO } from '../../../test/support/chicago';
import { aPromotion, aVenue } from '../../../test/support/records';
import {
  checklistFor,
  problemAddingTo,
  readItemText,
} from '../../src/features/gameday/checklistRules';
import gameDay, {
  itemAdded,
  itemDeleted,
  itemEdited,
  itemKept,
  itemReleased,
  itemRestored,
  itemToggled,
} from '../../src/features/gameday/gameDaySlice';

const FRESH = gameDay(undefined, { type: 'fresh' });
const LIMITED = aPromotion({ eligibility: 'First 10,000 fans' });
const tripOf = (id, promos = [], venue = aVenue()) => ({ game: { id }, promos, venue });
const idsOf = (trip, state = FRESH) => checklistFor(trip, state).map(({ id }) => id);

test('the defaults fit the game', () => {
  expect(idsOf(tripOf('a'))).toEqual(['tickets']);
  expect(idsOf(tripOf('a', [aPromotion({ eligibility: 'All fans' })]))).toEqual(['tickets']);
  expect(idsOf(tripOf('a', [{ ...LIMITED, status: 'cancelled' }]))).toEqual(['tickets']);
  expect(
    idsOf(tripOf('a', [LIMITED, aPromotion({ ticketPackage: true })], CHICAGO.venues[0])),
  ).toEqual(['tickets', 'special-ticket', 'arrive-early', 'bag-policy', 'parking']);
});

test.each([
  ['1st 2,000 Fans 12 & Under', true],
  ['While supplies last', true],
  ['15,000 fans', true],
  ['Kids 12 and under', false],
  ['First responders', false],
])('arriving early for "%s" is %s', (eligibility, isSuggested) => {
  expect(idsOf(tripOf('a', [aPromotion({ eligibility })])).includes('arrive-early')).toBe(
    isSuggested,
  );
});

test('a tick outlives the promo that suggested its item', () => {
  const item = checklistFor(tripOf('a', [LIMITED]), FRESH)[1];
  const state = gameDay(FRESH, itemToggled({ gameId: 'a', item }));
  expect(checklistFor(tripOf('a'), state)[1]).toMatchObject({ id: 'arrive-early', done: true });
});

test('rewording a kept item rewords it for every game', () => {
  const [item] = checklistFor(tripOf('a'), FRESH);
  const state = [
    itemKept({ gameId: 'a', item }),
    itemToggled({ gameId: 'b', item }),
    itemEdited({ gameId: 'a', item, text: 'Season pass' }),
  ].reduce(gameDay, FRESH);
  expect(['a', 'b', 'c'].map((id) => checklistFor(tripOf(id), state)[0].text)).toEqual(
    Array(3).fill('Season pass'),
  );
});

test('text is trimmed, and measured in the characters a person sees', () => {
  expect(readItemText('  Bring \n ticket ')).toEqual({ text: 'Bring ticket' });
  expect(readItemText('\u200b ').problem).toBe('Type 1 to 80 characters.');
  for (const character of ['x', '⚾️', '🇺🇸', '👩🏽‍🦽', 'e\u0301']) {
    expect(readItemText(character.repeat(80))).toEqual({ text: character.repeat(80) });
    expect(readItemText(character.repeat(81)).problem).toMatch(/80 characters or fewer/);
  }
  expect(readItemText(`e${'\u0301'.repeat(5000)}`).problem).toMatch(/80 characters or fewer/);
});

test('whatever the fan does, lists stay within 30, ticks stay on their game, and undo is exact', () => {
  const trips = { a: tripOf('a', [LIMITED], CHICAGO.venues[0]), b: tripOf('b') };
  const step = fc.record({
    gameId: fc.constantFrom('a', 'b'),
    act: fc.constantFrom(
      itemAdded,
      itemAdded,
      itemAdded,
      itemToggled,
      itemDeleted,
      itemKept,
      itemReleased,
    ),
    pick: fc.nat(),
  });

  const take = (state, { gameId, act, pick }, turn) => {
    const items = checklistFor(trips[gameId], state);
    const item = items[pick % items.length];
    if (act === itemAdded ? problemAddingTo(items) : !item) return state;
    const next = gameDay(state, act({ gameId, item, id: `own-${turn}`, text: `Item ${turn}` }));

    for (const ids of Object.values(trips).map((trip) => idsOf(trip, next))) {
      expect(ids).toEqual([...new Set(ids)].slice(0, 30));
    }
    const ticksElsewhere = (at) =>
      checklistFor(trips[gameId === 'a' ? 'b' : 'a'], at).flatMap(({ id, done }) =>
        done ? id : [],
      );
    expect(ticksElsewhere(next)).toEqual(ticksElsewhere(state));
    if (act === itemDeleted) {
      expect(idsOf(trips[gameId], next)).not.toContain(item.id);
      expect(
        checklistFor(trips[gameId], gameDay(next, itemRestored({ gameId, item }))),
      ).toMatchObject(items);
    }
    return next;
  };

  fc.assert(
    fc.property(
      fc.array(step, { minLength: 180, maxLength: 200 }),
      (steps) => void steps.reduce(take, FRESH),
    ),
    { seed: 10000, numRuns: 6 },
  );
});
