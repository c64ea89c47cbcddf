// A "slot" is when something happens: `{ date, startUtc, zone }`.
import { HOUR, toIso, venueClock, venueDay, venueInstant } from '@firstfans/contract';
import { Refusal } from '../Refusal.js';
import { zoneOf } from './references.js';

const US_ZONES = {
  e: 'America/New_York',
  c: 'America/Chicago',
  m: 'America/Denver',
  p: 'America/Los_Angeles',
};
const ARIZONA = 'America/Phoenix';
const LONGEST_DELAY_PAST_MIDNIGHT = 3 * HOUR;

// People write "EST" all year. Only in Arizona is the S meant in summer.
const zoneMeant = (name, venueZone) =>
  !name || (name === 'mst' && venueZone === ARIZONA) ? venueZone : US_ZONES[name[0]];

export const dayOf = (iso, zone) => venueDay(Date.parse(iso), zone);

export const clockOf = (iso, zone) => iso && venueClock(Date.parse(iso), zone);

export const slotOf = (record, records) => ({
  date: record.date,
  startUtc: record.startUtc,
  zone: zoneOf(record, records),
});

/** The instant that a cell's moment means. `current` is kept if it is that minute already. */
export const instantOf = (moment, { date, zone }, current) => {
  if (moment.instant) return moment.instant;
  const [day, clockZone] = [moment.day ?? date, zoneMeant(moment.zone, zone)];
  const isCurrent =
    clockOf(current, clockZone) === moment.clock && dayOf(current, clockZone) === day;
  return isCurrent ? current : toIso(venueInstant(day, moment.clock, clockZone));
};

/** The same time of day, on another day or at another venue. */
export const keepClock = (instant, from, to) =>
  instant && instantOf({ clock: clockOf(instant, from.zone) }, to, instant);

/** Where a time that hangs on a game, such as its gates, goes when the game moves. */
export const carryAlong = (instant, from, to) => {
  if (instant === from.startUtc) return instant && to.startUtc;
  if (!instant || !from.startUtc || !to.startUtc) return keepClock(instant, from, to);
  return toIso(Date.parse(instant) + Date.parse(to.startUtc) - Date.parse(from.startUtc));
};

export const checkStartIsOnItsDay = ({ date, startUtc, zone }) => {
  if (!startUtc || dayOf(startUtc, zone) === date) return;
  if (venueDay(Date.parse(startUtc) - LONGEST_DELAY_PAST_MIDNIGHT, zone) === date) return;
  throw new Refusal(
    `the date is ${date}, but the start falls on ${dayOf(startUtc, zone)} at the venue. Correct one of them.`,
    'start on another day',
  );
};

/** The slot that a row's date and time cells give. What they leave out comes from `previous`. */
export const resolveSlot = ({ date: dateCell, time: timeCell }, zone, previous) => {
  const dayIn = (moment) => (moment?.instant ? dayOf(moment.instant, zone) : moment?.day);
  const date = dayIn(dateCell) ?? dayIn(timeCell) ?? previous?.date;
  if (!date) throw new Refusal('date is missing.');

  const moment = timeCell ?? (dateCell?.instant || dateCell?.clock ? dateCell : timeCell);
  const slot = { date, zone, startUtc: undefined };
  if (moment === undefined) slot.startUtc = keepClock(previous?.startUtc, previous, slot);
  if (moment) {
    slot.startUtc = instantOf(moment, slot, previous?.startUtc);
    checkStartIsOnItsDay(slot);
  }
  return slot;
};
