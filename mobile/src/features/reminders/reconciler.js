// The log and the device cannot change together, and the app can be stopped between the two. So a
// reminder is saved as pending before the device gets it, and as cancelled only after the device
// has let it go. Whatever may have fired is then on disk, and is never sent again.
import { SECOND } from '@firstfans/contract';
import { permissionSeen } from './permissionSlice';
import {
  isPending,
  isSent,
  markArmed,
  markCancelled,
  markSent,
  mayHaveFiredEarly,
  pendingRecord,
  tidyLog,
  wasSent,
} from './reminderLog';
import { selectReminderLog, writeLog } from './reminderLogSlice';

// A notification this close to its time could fire while it is being replaced, and so fire twice.
const ABOUT_TO_FIRE = 5 * SECOND;

/** Makes the device hold what was planned, and keeps the log of it. */
export const createReconciler = ({ services: { clock, reminderScheduler }, store, save }) => {
  // Unlike the saved copy, this never runs ahead of the device.
  let log = selectReminderLog(store.getState());
  // Empty in each new process, so everything is armed again: a force-stop removes Android's alarms.
  const armed = new Map();

  const isLogged = ({ promotionId, scheduledFor }) =>
    log.some(
      (old) =>
        isPending(old) && old.promotionId === promotionId && old.scheduledFor === scheduledFor,
    );

  const cancelAllBut = async (reminders) => {
    const kept = new Set(reminders.map(({ promotionId }) => promotionId));
    [...armed.keys()].filter((id) => !kept.has(id)).forEach((id) => armed.delete(id));
    for (const record of log.filter(isPending)) {
      // An overdue one is left for the device, which can be an hour late.
      if (kept.has(record.promotionId) || isSent(record, clock.now())) continue;
      await reminderScheduler.cancel(record.promotionId);
      log = markCancelled(log, record.promotionId, clock.now());
    }
  };

  const arm = async (reminder) => {
    const { promotionId, scheduledFor, details } = reminder;
    const signature = JSON.stringify(reminder);
    if (isLogged(reminder) && armed.get(promotionId) === signature) return;
    if (wasSent(log, reminder, clock.now() + ABOUT_TO_FIRE)) return;
    const answer = await reminderScheduler.schedule(
      promotionId,
      Date.parse(scheduledFor),
      details.text,
    );
    if (answer === 'denied') {
      store.dispatch(permissionSeen('denied'));
    } else {
      armed.set(promotionId, signature);
      log = markArmed(log, reminder, clock.now());
    }
  };

  /** Resolves to false if the log could not be saved, which holds back the reminders new to it. */
  const reconcile = async (reminders, { hasCatalog }) => {
    const tidy = () => {
      log = tidyLog(log, { now: clock.now(), hasCatalog });
      return log;
    };
    let isSaved = true;
    try {
      await cancelAllBut(reminders);
      tidy();
      const ahead = reminders.filter((reminder) => !isLogged(reminder));
      store.dispatch(writeLog([...log, ...ahead.map((each) => pendingRecord(each, clock.now()))]));
      isSaved = ahead.length === 0 || (await save());
      for (const reminder of isSaved ? reminders : reminders.filter(isLogged)) await arm(reminder);
    } finally {
      // An unsaved log stays in the store, so that the fan is told and can try the save again.
      if (isSaved) store.dispatch(writeLog(tidy()));
    }
    return isSaved;
  };

  /** Resolves to the log, once it shows what a change of time zone has set off early. */
  const readLog = async (deviceZone) => {
    const isSuspect = (record) => mayHaveFiredEarly(record, deviceZone, clock.now());
    if (log.some(isSuspect)) {
      const waiting = await reminderScheduler.pendingIds();
      log = markSent(log, (record) => isSuspect(record) && !waiting.includes(record.promotionId));
    }
    return log;
  };

  return { readLog, reconcile };
};
