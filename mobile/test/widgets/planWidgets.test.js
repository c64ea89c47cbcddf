import { HOUR, MINUTE } from '@firstfans/contract';
import { aGame, aPromotion, aTeam } from '../../../test/support/records';
import { entryAt } from '../../src/features/widgets/snapshot';
import { LINK_PREFIX, routeAt } from '../../src/utils/appLinks';
import { catalogOf, planAt } from './planning';

const june = (day, clock = '12:00') => Date.parse(`2027-06-${day}T${clock}:00-05:00`);
const promoOn = (day, title, fields) =>
  aPromotion({ id: title, date: `2027-06-${day}`, title, ...fields });

const plan = (promotions, records) => planAt(june(11), catalogOf({ promotions, ...records }));
const shownNow = (promotions, records) => plan(promotions, records).entries[0];
const LAST = promoOn(17, 'Last of the week');
const titles = ({ rows }) => rows.map(({ title }) => title);

describe('with the app never opened again', () => {
  const snapshot = plan([promoOn(11, 'Fireworks'), promoOn(13, 'Kids Day')]);

  test.each([
    [11, '23:59', 'Fireworks'],
    [12, '00:00', 'Kids Day'],
    [14, '00:00', 'No promos announced'],
    [18, '12:00', 'No promos announced'],
    [18, '12:01', 'Open FirstFans to refresh'],
    [19, '12:00', 'Open FirstFans to refresh'],
  ])('a snapshot of June 11 shows, on June %i at %s, "%s"', (day, clock, title) => {
    expect(entryAt(snapshot, june(day, clock)).next.title).toBe(title);
  });

  test('there is an entry only where the content changes', () => {
    expect(snapshot.entries.map(({ startsAt, next }) => [startsAt, next.eyebrow])).toEqual([
      [0, 'TODAY, JUN 11'],
      [june(12, '00:00'), 'SUN, JUN 13'],
      [june(13, '00:00'), 'TODAY, JUN 13'],
      [june(14, '00:00'), undefined],
      [june(18) + 1, undefined],
    ]);
  });

  test('"Changed" goes 72 hours after the change', () => {
    const updatedAt = new Date(june(10, '15:30')).toISOString();
    const changed = plan([promoOn(16, 'Moved', { status: 'changed', updatedAt }), LAST]);
    const [before, after] = ['15:29', '15:30'].map((clock) => entryAt(changed, june(13, clock)));
    expect([before.next.notes, before.week.rows[0].note]).toEqual([['Changed'], 'Changed']);
    expect([after.next.notes, after.week.rows[0].note]).toEqual([[], undefined]);
  });

  test('an empty week names the promo after it, until that promo joins the week', () => {
    const far = plan([promoOn(20, 'Cap Night')]);
    expect(far.entries[0].week).toBeUndefined();
    expect(far.entries[0].weekCard).toMatchObject({
      caption: 'Nothing this week. Next up:',
      title: 'Cap Night',
      link: 'firstfans://promo/Cap%20Night',
    });
    expect(entryAt(far, june(14, '00:00')).weekCard).toMatchObject({
      caption: 'One promo this week:',
      title: 'Cap Night',
    });
  });
});

describe('the week', () => {
  const busyGame = ['A', 'B', 'C', 'D', 'E'].map((title) => promoOn(11, title));

  test('one busy game hides no other day', () => {
    const { week } = shownNow([...busyGame, promoOn(13, 'Sunday'), promoOn(17, 'Thursday')]);
    expect(titles(week)).toEqual(['A', 'B', 'Sunday', 'Thursday']);
    expect(week.rows.map(({ rank }) => rank)).toEqual([0, 3, 1, 2]);
    expect(week.more).toEqual(['+6 more', '+5 more', '+4 more', '+3 more']);
  });

  test("nor another team's game of the same day", () => {
    const teams = [aTeam(), aTeam({ id: 'sky' })];
    const { week } = shownNow([...busyGame, promoOn(11, 'Z', { teamId: 'sky' })], { teams });
    expect(titles(week)).toEqual(['A', 'B', 'C', 'Z']);
  });

  test('says nothing of more when all of it fits', () => {
    expect(shownNow(busyGame.slice(0, 2)).week.more).toEqual(['+1 more', '']);
  });
});

test('cancelled promos and those of postponed games never show', () => {
  const games = [aGame({ id: 'off', date: '2027-06-12', status: 'postponed' })];
  const updatedAt = new Date(june(11) - HOUR).toISOString();
  const promotions = [
    promoOn(11, 'Hidden one', { status: 'cancelled', updatedAt }),
    promoOn(12, 'Hidden two', { gameId: 'off' }),
    promoOn(13, 'On'),
    LAST,
  ];
  expect(JSON.stringify(plan(promotions, { games }))).not.toContain('Hidden');
  expect(shownNow(promotions, { games }).week.label).toBe('Your week, 2 promos');
});

test('a special ticket and a missing time are said, to screen readers too', () => {
  const { next, week } = shownNow([promoOn(12, 'Jersey', { ticketPackage: true }), LAST]);
  const label = 'Jersey, Chicago Bulls, Sat, Jun 12, Time TBA, Special ticket required';
  expect(next).toMatchObject({
    detail: 'Time TBA · Bulls',
    notes: ['Special ticket required'],
    label: `Next promo, ${label}`,
  });
  expect(week.rows[0]).toMatchObject({ time: 'Time TBA', note: 'Special ticket required', label });
});

test("times are the venue's, and name its zone on a phone that is elsewhere", () => {
  const catalog = catalogOf({
    promotions: [promoOn(12, 'Cap', { startUtc: '2027-06-13T00:05:00.000Z' }), LAST],
  });
  const timeIn = (zone) => planAt(june(11), catalog, zone).entries[0].week.rows[0].time;
  expect([timeIn('America/Chicago'), timeIn('Asia/Tokyo')]).toEqual(['7:05 PM', '7:05 PM CDT']);
});

test('a very long title is cut short between characters', () => {
  const { title } = shownNow([promoOn(12, `a${'🎆'.repeat(200)}`, { id: 'long' })]).next;
  expect(title).toBe(`a${'🎆'.repeat(89)}…`);
});

test('odd characters in an id survive the link', () => {
  const id = 'a/b?c#d %é$&';
  const { link } = shownNow([promoOn(12, 'Odd', { id })]).next;
  expect(routeAt(link.slice(LINK_PREFIX.length))).toEqual({ name: 'Promotion', params: { id } });
});

test('a clock set back still finds an entry', () => {
  expect(entryAt(plan([promoOn(12, 'Cap')]), june(11) - MINUTE).next.title).toBe('Cap');
});
