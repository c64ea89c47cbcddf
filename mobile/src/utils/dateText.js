import { daysBetween, venueClock, venueDay, weekdayOf, zoneOffset } from '@firstfans/contract';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const TIME_TBA = 'Time TBA';

export const dayParts = (day) => ({
  weekday: WEEKDAYS[weekdayOf(day)],
  month: MONTHS[Number(day.slice(5, 7)) - 1],
  date: Number(day.slice(8)),
  year: day.slice(0, 4),
});

/** "Thu, Jan 14" */
export const dayText = (day) => {
  const { weekday, month, date } = dayParts(day);
  return `${weekday}, ${month} ${date}`;
};

/** "Jan 14, 2027" */
export const dayWithYearText = (day) => {
  const { month, date, year } = dayParts(day);
  return `${month} ${date}, ${year}`;
};

/** Days from today at its venue to a game or promo. */
export const daysUntil = ({ date, venue }, now) => daysBetween(venueDay(now, venue.timezone), date);

export const daysAwayText = (days) => ['Today', 'Tomorrow'][Math.max(days, 0)] ?? `In ${days} days`;

const zoneNames = new Map();

// Taken from format(), because formatToParts() on iOS splits a name such as "GMT+1" in pieces.
const zoneName = (instant, timeZone) => {
  const key = `${timeZone} ${zoneOffset(instant, timeZone)}`;
  if (!zoneNames.has(key)) {
    const options = { timeZone, hour: 'numeric', timeZoneName: 'short' };
    zoneNames.set(key, new Intl.DateTimeFormat('en-US', options).format(instant).split(/\s/).pop());
  }
  return zoneNames.get(key);
};

/** "7:00 PM" on the zone's clocks, or "7:00 PM CST" when the device's clock reads otherwise. */
export const timeText = (instant, timeZone, deviceZone) => {
  const [hour, minute] = venueClock(instant, timeZone).split(':');
  const time = `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
  const isDeviceTime = zoneOffset(instant, timeZone) === zoneOffset(instant, deviceZone);
  return isDeviceTime ? time : `${time} ${zoneName(instant, timeZone)}`;
};

/** The start of a game or promo: "7:00 PM" or "Time TBA". */
export const startText = ({ startAt, venue }, deviceZone) =>
  startAt === undefined ? TIME_TBA : timeText(startAt, venue.timezone, deviceZone);

/** "Thu, Jan 14 · 7:00 PM" */
export const whenText = (event, deviceZone) =>
  `${dayText(event.date)} · ${startText(event, deviceZone)}`;

/** A recent moment on the device's clock: "3:42 PM" today, otherwise "Tue, Jan 5 at 3:42 PM". */
export const recentMomentText = (instant, now, deviceZone) => {
  const day = venueDay(instant, deviceZone);
  const time = timeText(instant, deviceZone, deviceZone);
  return day === venueDay(now, deviceZone) ? time : `${dayText(day)} at ${time}`;
};
