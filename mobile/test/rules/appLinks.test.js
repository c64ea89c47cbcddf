import fc from 'fast-check';
import { routeOfLink } from '../../src/navigation/linking';
import { linkTo } from '../../src/utils/appLinks';

test('any id survives the trip through a link', () => {
  const ids = fc.oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'grapheme', minLength: 1 }));
  fc.assert(
    fc.property(ids, (id) =>
      expect(routeOfLink(linkTo('Promotion', id))).toEqual({ name: 'Promotion', params: { id } }),
    ),
    { seed: 10000, numRuns: 300 },
  );
});

test.each([
  'FirstFans://Promo/Ab',
  'firstfans:///promo/Ab/',
  'firstfans://promo/Ab?from=widget#top',
])('%s is read as the plain link', (link) =>
  expect(routeOfLink(link)).toEqual({ name: 'Promotion', params: { id: 'Ab' } }),
);
