import { hasPromoDayPassed, isGameCalledOff } from '@firstfans/contract';
import { dayText, timeText } from '../../utils/dateText';
import { wasSent } from './reminderLog';
import { bellOf, isChosen, isRequested, isTooLate, reminderTime } from './reminderRules';

/** Why a promo can have no reminder whatever the fan chooses, if that is so. */
export const obstacleTo = (promo, now) => {
  if (promo.status === 'cancelled') return 'this promo was cancelled';
  if (isGameCalledOff(promo.game)) return `the game was ${promo.game.status}`;
  if (hasPromoDayPassed(promo, now)) return 'this promo has passed';
  if (!isTooLate(promo, now)) return undefined;
  return promo.startAt === undefined ? 'the game may have started' : 'the game has already started';
};

const silenceOf = (promo, choices, permission) => {
  if (!isChosen(choices, promo)) {
    return bellOf(choices, promo.teamId).muted
      ? 'you muted this team'
      : "this team's bell is for highlighted promos only";
  }
  if (!choices.isOn) return 'all reminders are off in Reminder Settings';
  return permission === 'denied' || permission === 'unasked' ? 'notifications are off' : undefined;
};

/**
 * `{ text, isSilent }`: when a promo's reminder will come, or why none will. Undefined while one
 * could come but the fan has not asked for it.
 */
export const reminderOutlook = (promo, { choices, log, permission, deviceZone }, now) => {
  const isAsked = isRequested(choices, promo.id);
  const hasBell = bellOf(choices, promo.teamId) !== undefined;
  const none = (reason) => reason && { text: `No reminder: ${reason}.`, isSilent: true };

  if (wasSent(log, { promotionId: promo.id, date: promo.date }, now)) {
    return { text: `Your reminder was sent on ${dayText(promo.date)}.`, isSilent: false };
  }
  if (!isAsked && !hasBell) return none(obstacleTo(promo, now));
  const reason = obstacleTo(promo, now) ?? silenceOf(promo, choices, permission);
  if (reason) return none(reason);

  const fireAt = reminderTime(promo);
  const time = timeText(fireAt, promo.venue.timezone, deviceZone);
  const when = fireAt > now ? `comes ${dayText(promo.date)}, around ${time}` : 'is on its way';
  return { text: `Your ${isAsked ? 'reminder' : 'team reminder'} ${when}.`, isSilent: false };
};
