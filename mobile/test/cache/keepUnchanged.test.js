import fc from 'fast-check';
import { keepUnchanged } from '../../src/api/keepUnchanged';

const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(undefined, null, 0, 1, 'a'),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.record(
      { id: fc.constantFrom('a', 'b'), x: tie('value') },
      { requiredKeys: [], noNullPrototype: true },
    ),
  ),
}));

test('the result always equals the new value, and is the old one when nothing changed', () => {
  const holds = (old, [next, twin]) => {
    expect(keepUnchanged(old, next)).toStrictEqual(next);
    expect(keepUnchanged(twin, next)).toBe(twin);
  };
  fc.assert(fc.property(value, fc.clone(value, 2), holds), { seed: 2027, numRuns: 1000 });
});

test('a record that moves in its list stays the same object', () => {
  const old = { week: [{ id: 'b', title: 'Caps' }] };
  const { week } = keepUnchanged(old, { week: [{ id: 'a' }, { id: 'b', title: 'Caps' }] });
  expect(week[1]).toBe(old.week[0]);
});
