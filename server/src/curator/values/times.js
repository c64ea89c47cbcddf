// A "moment" is what a cell says about when: `{ instant }`, or any of `{ day, clock, zone }`.
// A clock with no zone is the venue's.
import { toIso } from '@firstfans/contract';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from '../collections.js';
import { Refusal } from '../Refusal.js';
import { readDay } from './days.js';

export const ZONE_NAME = /utc|gmt|[ecmp][sd]?t|eastern|central|mountain|pacific/;

const UNANNOUNCED = /^((time )?(t\.?b\.?[acd]\.?|to be (announced|determined))|n\/a|[-–—])$/i;
const TIME = new RegExp(
  String.raw`^(?:(?<date>.{6,40}?)(?:t|,? (?:at |@ ?|- )?))??` +
    String.raw`(?<hour>\d\d?)(?:[:.](?<minute>\d\d)(?::\d\d(?:\.\d+)?)?|(?= ?[ap]))` +
    String.raw`(?: ?(?<half>[ap])\.?(?: ?m\.?)?)?` +
    String.raw`(?: ?\(?(?<zone>${ZONE_NAME.source}|z|[+-]\d\d(?::?\d\d)?)\)?| local)?$`,
);
const DAY_WITHOUT_CLOCK_CHANGE = new Date(2001, 0, 10);

const splitTime = (text) =>
  TIME.exec(
    text
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(/(12(:00)? )?noon/, '12 pm'),
  )?.groups;

const readClock = ({ hour, minute = '00', half }) => {
  const time =
    half && !(half === 'p' && hour > 12)
      ? parse(`${hour}:${minute} ${half}m`, 'h:mm a', DAY_WITHOUT_CLOCK_CHANGE)
      : parse(`${hour}:${minute}`, 'H:mm', DAY_WITHOUT_CLOCK_CHANGE);
  if (!isValid(time)) throw new Refusal('is not a time of day.');
  return format(time, 'HH:mm');
};

const offsetOf = (zone = '') => (/^(utc|gmt|z)$/.test(zone) ? 'Z' : /^[+-].*/.exec(zone)?.[0]);

const toMoment = (parts, columnZone) => {
  const zone = parts.zone ?? columnZone;
  const day = parts.date && readDay(parts.date);
  const clock = readClock(parts);
  const offset = offsetOf(zone);
  if (offset) {
    const instant = parseISO(`${day}T${clock}${offset}`);
    if (isValid(instant)) return { instant: toIso(instant) };
    throw new Refusal("is not a whole instant. Write 2026-04-11T23:05Z, or the venue's own time.");
  }
  if (!parts.half && /^[1-9]$/.test(parts.hour)) {
    throw new Refusal('could be morning or evening. Add a.m. or p.m.');
  }
  return { day, clock, zone };
};

/** A time, with or without its date, as a moment. Null when it is still to be announced. */
export const readTime = (text, columnZone) => {
  if (UNANNOUNCED.test(text)) return null;
  const parts = splitTime(text);
  if (parts) return toMoment(parts, columnZone);
  throw new Refusal('is not a time. Write 7:05 p.m., 19:05, 2026-04-11T23:05Z or TBD.');
};

/** A date, with or without a time, as a moment. */
export const readDate = (text, columnZone) => {
  const parts = splitTime(text);
  if (!parts?.date) return { day: readDay(text) };
  if (readClock(parts) !== '00:00') return toMoment(parts, columnZone);
  // Spreadsheets and databases write a plain day as its midnight.
  if (!offsetOf(parts.zone ?? columnZone)) return { day: readDay(parts.date) };
  throw new Refusal('could be a day or a start. Write the day alone, or name the column "start".');
};

export const readDayAlone = (text) => readDay(splitTime(text)?.date ?? text);

/** With AM or PM, since a spreadsheet would save "09:30" as the ambiguous "9:30". */
export const writeClock = memoize((clock) =>
  format(parse(clock, 'HH:mm', DAY_WITHOUT_CLOCK_CHANGE), 'h:mm a'),
);
