import { DAY, HOUR, MINUTE, toIso, venueInstant } from '@firstfans/contract';
import fc from 'fast-check';
import { aGame, aVenue } from '../../../test/support/records';
import { checklistFor } from '../../src/features/gameday/checklistRules';
import { countdownTo } from '../../src/features/gameday/countdown';
import gameDay, { itemAdded } from '../../src/features/gameday/gameDaySlice';
import { pickGame, tripTo } from '../../src/features/gameday/gameRules';
import { countdownSentence } from '../../src/features/gameday/gameText';
import { ask } from './ask';

const onMay8 = (id, clock, fields) =>
  aGame({ id, date: '2027-05-08', startUtc: clock && `2027-05-08T${clock}:00.000Z`, ...fields });
const OPENER = onMay8('opener', '17:10');
const NIGHTCAP = onMay8('nightcap', '23:10');
const NEXT_DAY = aGame({
  id: 'next-day',
  date: '2027-05-09',
  startUtc: '2027-05-09T18:00:00.000Z',
});

const pickAt = (iso, games, fan) =>
  ask({ games }, (catalog) =>
    pickGame(
      catalog,
      { teamIds: ['bulls'], choice: null, touchedKeys: [], ...fan },
      Date.parse(iso),
    ),
  );
const idAt = async (...given) => (await pickAt(...given)).game?.id;
const choosing = ({ id, teamId, date }) => ({ choice: { gameId: id, teamId, date } });

describe('the countdown', () => {
  test('between the games of a doubleheader is 2 h 10 min, with separate checklists', async () => {
    const games = [{ ...OPENER, status: 'final' }, NIGHTCAP];
    const { game } = await pickAt('2027-05-08T21:00:00Z', games);
    expect(countdownTo(game, Date.parse('2027-05-08T21:00:00Z')).toStart).toEqual({
      days: 0,
      hours: 2,
      minutes: 10,
    });

    const state = gameDay(undefined, itemAdded({ gameId: 'opener', id: 'hat', text: 'Sun hat' }));
    const trips = await ask({ games }, (catalog) =>
      catalog.gamesOf('bulls').map((each) => tripTo(catalog, each, 0)),
    );
    expect(trips.map((trip) => checklistFor(trip, state).some(({ id }) => id === 'hat'))).toEqual([
      true,
      false,
    ]);
  });

  test('is 23 h 0 min across the night the clocks go forward', () => {
    const venue = aVenue({ timezone: 'America/New_York' });
    const game = {
      venue,
      date: '2027-03-14',
      startAt: venueInstant('2027-03-14', '19:00', venue.timezone),
    };
    const countdown = countdownTo(game, Date.parse('2027-03-14T00:00:00Z'));
    expect(countdown).toMatchObject({
      phase: 'daysAway',
      toStart: { days: 0, hours: 23, minutes: 0 },
    });
    expect(countdownSentence(countdown)).toBe('The game starts in 23 hours.');
  });

  test('adds up to the time left, and never reads zero before the start', () => {
    const game = { venue: aVenue(), date: '2027-05-08', startAt: Date.parse(NIGHTCAP.startUtc) };
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400 * DAY }), (left) => {
        const { days, hours, minutes } = countdownTo(game, game.startAt - left).toStart;
        const excess = days * DAY + hours * HOUR + minutes * MINUTE - left;
        expect([excess >= 0, excess < MINUTE, hours < 24, minutes < 60]).not.toContain(false);
      }),
      { seed: 10000 },
    );
  });

  test('invents neither hours nor open gates', () => {
    const game = { venue: aVenue(), date: '2027-05-08' };
    const countdown = countdownTo(game, Date.parse('2027-05-09T04:59:00Z'));
    expect(countdown).toEqual({ phase: 'today', daysAway: 0 });
    expect(countdownSentence(countdown)).toBe('The game is today, at a time to be announced.');
  });
});

describe('with a game under way', () => {
  const during = '2027-05-08T18:00:00Z';

  test('it stays until four hours after its start', async () => {
    expect(await idAt('2027-05-08T21:09:00Z', [OPENER, NEXT_DAY])).toBe('opener');
    expect(await idAt('2027-05-08T21:10:00Z', [OPENER, NEXT_DAY])).toBe('next-day');
  });

  test('a later game that day takes over, unless the fan chose the first or used its checklist', async () => {
    expect(await idAt(during, [OPENER, NIGHTCAP])).toBe('nightcap');
    expect(await idAt(during, [OPENER, NIGHTCAP], choosing(OPENER))).toBe('opener');
    expect(await idAt(during, [OPENER, NIGHTCAP], { touchedKeys: ['opener'] })).toBe('opener');
  });

  test('the game that took over is not dropped when it starts too', async () => {
    const games = [OPENER, onMay8('second', '18:30'), onMay8('third', '18:30')];
    expect(await idAt('2027-05-08T18:29:00Z', games)).toBe('second');
    expect(await idAt('2027-05-08T18:30:00Z', games)).toBe('second');
  });
});

describe("the fan's choice", () => {
  const before = '2027-05-07T12:00:00Z';

  test('lasts until that game passes, even for a team not followed', async () => {
    expect(await pickAt(before, [OPENER, NIGHTCAP], choosing(NIGHTCAP))).toMatchObject({
      game: { id: 'nightcap' },
      isNext: false,
    });
    expect(await idAt(before, [OPENER], { ...choosing(OPENER), teamIds: [] })).toBe('opener');
    const after = toIso(Date.parse(NIGHTCAP.startUtc) + 4 * HOUR);
    expect(await pickAt(after, [NIGHTCAP, NEXT_DAY], choosing(NIGHTCAP))).toMatchObject({
      game: { id: 'next-day' },
      isNext: true,
      setback: undefined,
    });
  });

  test('follows a game that later gains a fixture id', async () => {
    expect(await idAt(before, [OPENER, { ...NIGHTCAP, fixtureId: 'f' }], choosing(NIGHTCAP))).toBe(
      'nightcap',
    );
  });

  test.each([
    ['postponed', [{ ...OPENER, status: 'postponed' }]],
    ['cancelled', [{ ...OPENER, status: 'cancelled' }]],
    ['removed', []],
  ])('is skipped and explained when %s', async (status, games) => {
    expect(await pickAt(before, [...games, NEXT_DAY], choosing(OPENER))).toMatchObject({
      game: { id: 'next-day' },
      setback: { status },
    });
  });
});
