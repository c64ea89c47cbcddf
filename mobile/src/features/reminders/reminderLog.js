// The log says what the device was given, because a phone does not report what it delivered.
// A record is `{ promotionId, date, createdAt, scheduledFor, state }`, where `state` is 'pending',
// 'sent' or 'cancelled'. A pending one also has the `deviceZone` it was armed in, and its `details`
// (`{ teamId, highlighted, text }`), which are enough to arm or silence it with no catalog.
import { addDays, toIso, utcDay, zoneOffset } from '@firstfans/contract';
import { PENDING_LIMIT } from '../../services/reminderScheduler';

/** Stands in for a promotion's id on the notice that asks the fan to open the app. */
export const NOTICE_ID = 'firstfans:top-up';

// Kept however old they look, in case the clock is ahead and is later put right.
const LATEST_SENT_KEPT = 2 * PENDING_LIMIT;

export const isPending = (record) => record.state === 'pending';

export const isSent = (record, now) =>
  record.state === 'sent' || (isPending(record) && Date.parse(record.scheduledFor) <= now);

const isSameOccasion = (a, b) => a.promotionId === b.promotionId && a.date === b.date;

/** Whether `{ promotionId, date }` has had its one notification. */
export const wasSent = (log, occasion, now) =>
  log.some((record) => isSameOccasion(record, occasion) && isSent(record, now));

const ended = ({ details, deviceZone, ...record }, state) => ({ ...record, state });

export const markSent = (log, hasFired) =>
  log.map((record) => (isPending(record) && hasFired(record) ? ended(record, 'sent') : record));

/** The device has let go of the promotion's notification, unless it had fired by `now`. */
export const markCancelled = (log, promotionId, now) =>
  log.map((record) => {
    if (record.promotionId !== promotionId || !isPending(record)) return record;
    return isSent(record, now) ? ended(record, 'sent') : { ...record, state: 'cancelled' };
  });

export const pendingRecord = (reminder, now) => ({
  ...reminder,
  createdAt: toIso(now),
  state: 'pending',
});

/** The device has taken the reminder, in place of any other for its promotion. */
export const markArmed = (log, reminder, now) => {
  const record = pendingRecord(reminder, now);
  const { createdAt } = log.find((old) => isPending(old) && isSameOccasion(old, record)) ?? record;
  return markCancelled(log, record.promotionId, now)
    .filter((old) => !isSameOccasion(old, record))
    .concat({ ...record, createdAt });
};

/** iOS keeps only the wall-clock time, which comes round early after a journey east. */
export const mayHaveFiredEarly = (record, deviceZone, now) => {
  if (!isPending(record) || record.deviceZone === deviceZone) return false;
  const fireAt = Date.parse(record.scheduledFor);
  return fireAt + zoneOffset(fireAt, record.deviceZone) - zoneOffset(fireAt, deviceZone) <= now;
};

/** Drops what can no longer matter. With a catalog, a cancelled record needs no details to return. */
export const tidyLog = (log, { now, hasCatalog }) => {
  const settled = markSent(log, (record) => isSent(record, now));
  const inState = (state) => settled.filter((record) => record.state === state);
  const yesterday = addDays(utcDay(now), -1);
  const sent = inState('sent')
    .filter(({ promotionId }) => promotionId !== NOTICE_ID)
    .filter(({ date }, index, all) => date >= yesterday || index >= all.length - LATEST_SENT_KEPT);
  const cancelled = inState('cancelled')
    .slice(-PENDING_LIMIT)
    .map((record) => (hasCatalog ? ended(record, 'cancelled') : record));
  return [...sent, ...cancelled, ...inState('pending')];
};
