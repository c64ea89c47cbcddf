// Days are 'YYYY-MM-DD' strings and instants are epoch milliseconds. Nothing here reads the
// device's zone, which Date keeps stale on a phone that has travelled.
import { DAY, HOUR, MINUTE } from './limits.js';

const zones = new Map();

// A zoned formatter takes milliseconds to make on Android, and a call to one is slow too.
const zoneNamed = (timeZone) => {
  if (!zones.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, { formatter, midnightOffsets: new Map() });
  }
  return zones.get(timeZone);
};

const readOffset = ({ formatter }, instant) => {
  const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(instant / MINUTE) * MINUTE;
};

const offsetAtMidnight = (zone, dayNumber) => {
  if (!zone.midnightOffsets.has(dayNumber)) {
    zone.midnightOffsets.set(dayNumber, readOffset(zone, dayNumber * DAY));
  }
  return zone.midnightOffsets.get(dayNumber);
};

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export const zoneOffset = (instant, timeZone) => {
  const zone = zoneNamed(timeZone);
  const dayNumber = Math.floor(instant / DAY);
  const offset = offsetAtMidnight(zone, dayNumber);
  return offset === offsetAtMidnight(zone, dayNumber + 1) ? offset : readOffset(zone, instant);
};

export const isTimeZone = (value) => {
  if (typeof value !== 'string' || !/^(UTC|[A-Za-z]+\/[\w/+-]+)$/.test(value)) return false;
  try {
    zoneNamed(value);
    return true;
  } catch {
    return false;
  }
};

export const toIso = (instant) => new Date(instant).toISOString();

export const utcDay = (instant) => toIso(instant).slice(0, 10);

const utcMidnight = (day) => Date.parse(`${day}T00:00:00Z`);

export const isDay = (value) =>
  typeof value === 'string' &&
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value) &&
  (value.slice(8) <= '28' || new Date(utcMidnight(value)).getUTCDate() > 28);

export const isInstant = (value) =>
  typeof value === 'string' &&
  /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/.test(value) &&
  isDay(value.slice(0, 10));

export const addDays = (day, count) => utcDay(utcMidnight(day) + count * DAY);

export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(utcMidnight(day)).getUTCDay();

export const venueDay = (instant, timeZone) => utcDay(instant + zoneOffset(instant, timeZone));

/** The venue's wall clock as 'HH:MM'. */
export const venueClock = (instant, timeZone) =>
  toIso(instant + zoneOffset(instant, timeZone)).slice(11, 16);

/**
 * When the venue's clocks read `clock` ('HH:MM') on `day`. A time that happens twice means the
 * first; a time the clocks skip lands just after the gap.
 */
export const venueInstant = (day, clock, timeZone) => {
  const [hour, minute] = clock.split(':').map(Number);
  const wall = utcMidnight(day) + hour * HOUR + minute * MINUTE;
  const candidates = [wall - DAY, wall + DAY].map((near) => wall - zoneOffset(near, timeZone));
  return candidates.find((at) => at + zoneOffset(at, timeZone) === wall) ?? candidates[0];
};

export const endOfVenueDay = (day, timeZone) => venueInstant(addDays(day, 1), '00:00', timeZone);
