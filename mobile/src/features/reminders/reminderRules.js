import { hasPromoDayPassed, venueInstant } from '@firstfans/contract';

const REMINDER_TIME = '09:00';
const ASSUMED_START = '19:00';

// Thousands of promos share a few hundred days, so each day's time is worked out once.
const times = new Map();

export const reminderTime = ({ date, venue: { timezone } }) => {
  const key = `${date} ${timezone}`;
  if (!times.has(key)) times.set(key, venueInstant(date, REMINDER_TIME, timezone));
  return times.get(key);
};

/** After 09:00 a reminder is sent at once, but only until the game starts. */
export const isTooLate = (promo, now) => {
  if (now < reminderTime(promo)) return false;
  const startAt = promo.startAt ?? venueInstant(promo.date, ASSUMED_START, promo.venue.timezone);
  return now >= startAt || promo.game?.status === 'final' || hasPromoDayPassed(promo, now);
};

export const isRequested = ({ requests }, id) =>
  requests.some(({ promotionId }) => promotionId === id);

export const bellOf = ({ bells }, teamId) => bells.find((bell) => bell.teamId === teamId);

export const ringsFor = (bell, { highlighted }) =>
  bell !== undefined && !bell.muted && (highlighted || !bell.highlightedOnly);

/** By "Remind me", which ignores mute, or by the team's bell. */
export const isChosen = (choices, promo) =>
  isRequested(choices, promo.id) || ringsFor(bellOf(choices, promo.teamId), promo);
