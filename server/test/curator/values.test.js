import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@firstfans/contract';
import fc from 'fast-check';
import { readDay } from '../../src/curator/values/days.js';
import { readDate, readTime, writeClock } from '../../src/curator/values/times.js';
import { readCode, readDegrees, readFlag, readList } from '../../src/curator/values/words.js';

test('a day reads the same however it is written', () => {
  const spellings = `2026-04-11|2026/4/11|20260411|4/11/26|04/11/2026|4-11-2026|April 11, 2026
    |APR. 11 2026|Saturday, April 11th, 2026|Sat 4/11/26|4/11/26 (Sat)|11 April 2026|11-Apr-26`;
  for (const text of spellings.split('|')) assert.equal(readDay(text), '2026-04-11', text);
  assert.equal(readDay('Tues., Sept. 1, 2026'), '2026-09-01');
});

test('every day survives each American style, in any time zone of the machine', (t) => {
  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  const styles = fc.constantFrom('full', 'long', 'medium', 'short');
  const zones = fc.constantFrom('Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago');
  fc.assert(
    fc.property(fc.nat(9000), styles, zones, (offset, dateStyle, machineZone) => {
      process.env.TZ = machineZone;
      const day = addDays('2020-01-01', offset);
      const text = new Date(day).toLocaleDateString('en-US', { dateStyle, timeZone: 'UTC' });
      assert.deepEqual(readDate(`${text} at 2:30 a.m.`), { day, clock: '02:30', zone: undefined });
      assert.deepEqual(readDate(text), { day });
    }),
    { seed: 1 },
  );
});

test('an ambiguous or impossible day is refused with its cause', () => {
  const causes = {
    'April 11': /no year/,
    'April 11-13': /no year/,
    'Sat 4/11': /no year/,
    '11-Apr': /no year/,
    '25/4/2026': /file is day-first/,
    '11.04.2026': /day-first or month-first/,
    '11.04.26': /day-first or month-first/,
    46123: /day number/,
    '2/30/2026': /not a date/,
    '4/11/0026': /not a date/,
    'Friday, April 11, 2026': /day of the week/,
    '2026-04-11T00:00:00Z': /a day or a start/,
  };
  for (const [text, cause] of Object.entries(causes))
    assert.throws(() => readDate(text), cause, text);
});

test('a time reads the same however it is written', () => {
  for (const text of ['7:05 p.m.', '7:05PM', '7:05p', '7.05 pm', '19:05', '7:05:00 PM']) {
    assert.equal(readTime(text).clock, '19:05', text);
  }
  assert.equal(readTime('Noon').clock, '12:00');
  assert.equal(readTime('7 pm').clock, '19:00');
  assert.equal(readTime('7:05 PM (ET)').zone, 'et');
  for (const text of ['2026-04-11T23:05Z', '2026-04-11 19:05:00-04:00', '4/11/26 23:05 UTC']) {
    assert.deepEqual(readTime(text), { instant: '2026-04-11T23:05:00.000Z' }, text);
  }
  for (const text of ['TBD', 'tba', 'Time TBA']) assert.equal(readTime(text), null);
  for (const clock of ['00:00', '09:30', '12:00', '23:59']) {
    assert.equal(readTime(writeClock(clock)).clock, clock);
  }
});

test('an ambiguous or impossible time is refused with its cause', () => {
  assert.throws(() => readTime('7:05'), /morning or evening/);
  assert.throws(() => readTime('23:05', 'utc'), /not a whole instant/);
  assert.throws(() => readTime('25:00'), /not a time of day/);
  assert.throws(() => readTime('after game one'), /not a time/);
});

test('flags, coordinates, codes and lists read as people type them', () => {
  assert.deepEqual(['Yes', 'x', 'TRUE', 'no', '0'].map(readFlag), [true, true, true, false, false]);
  assert.throws(() => readFlag('maybe'), /yes, no or x/);
  for (const text of ['-87.5', '-87,5', '−87.5', '87.5° W', '-8.75E+01']) {
    assert.equal(readDegrees(text), -87.5, text);
  }
  assert.deepEqual(['112.0', '007', '1.5'].map(readCode), ['112', '007', '1.5']);
  assert.throws(() => readCode('4.01909E+08'), /lost digits/);
  assert.deepEqual(readList('Tacos, Beer'), ['Tacos', 'Beer']);
  assert.deepEqual(readList('Fries, large; Beer;'), ['Fries, large', 'Beer']);
});
