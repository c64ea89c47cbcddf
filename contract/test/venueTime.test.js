import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  endOfVenueDay,
  isDay,
  isInstant,
  isTimeZone,
  toIso,
  venueClock,
  venueDay,
  venueInstant,
} from '../src/index.js';

const zone = fc.constantFrom(
  'America/New_York',
  'America/Phoenix',
  'America/St_Johns',
  'America/Havana',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const instant = fc.integer({ min: Date.UTC(2024, 0, 1), max: Date.UTC(2029, 0, 1) });
const holds = (property) => fc.assert(property, { seed: 10000, numRuns: 500 });

test('the venue day and clock agree with the platform formatter', () => {
  holds(
    fc.property(instant, zone, (at, timeZone) => {
      const expected = new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      assert.equal(`${venueDay(at, timeZone)} ${venueClock(at, timeZone)}`, expected);
    }),
  );
});

test('a day ends exactly where the next one begins', () => {
  holds(
    fc.property(instant, zone, (at, timeZone) => {
      const day = venueDay(at, timeZone);
      const end = endOfVenueDay(day, timeZone);
      assert.equal(venueDay(end - 1, timeZone), day);
      assert.equal(venueDay(end, timeZone), addDays(day, 1));
    }),
  );
});

test('wall-clock times follow the change of clocks', () => {
  const newYork = (day, clock) => toIso(venueInstant(day, clock, 'America/New_York'));
  assert.equal(newYork('2027-03-13', '09:00'), '2027-03-13T14:00:00.000Z');
  assert.equal(newYork('2027-03-14', '09:00'), '2027-03-14T13:00:00.000Z');
  assert.equal(newYork('2027-03-14', '02:30'), '2027-03-14T07:30:00.000Z');
  assert.equal(newYork('2027-11-07', '01:30'), '2027-11-07T05:30:00.000Z');
});

test('only real days, full instants and named zones are accepted', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-04-31', '4/11/26'].map(isDay), [
    true,
    false,
    false,
    false,
  ]);
  assert.deepEqual(['2027-05-08T17:10:00Z', '2027-05-08T17:10', '2027-05-08'].map(isInstant), [
    true,
    false,
    false,
  ]);
  assert.deepEqual(['America/Phoenix', 'EST', 'America/Gotham'].map(isTimeZone), [
    true,
    false,
    false,
  ]);
});
