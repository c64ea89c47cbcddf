import { hasPromoDayPassed, isGameCalledOff } from '@firstfans/contract';
import { PENDING_LIMIT } from '../../services/reminderScheduler';
import { dayText, timeText } from '../../utils/dateText';
import { isPending, wasSent } from './reminderLog';
import { bellOf, isChosen, isRequested, isTooLate, reminderTime } from './reminderRules';

/** Why a promo can have no reminder whatever the fan chooses, if that is so. */
export const obstacleTo = (promo, now) => {
  if (promo.status === 'cancelled') return 'this promo was cancelled';
  if (isGameCalledOff(promo.game)) return `the game was ${promo.game.status}`;
  if (hasPromoDayPassed(promo, now)) return 'this promo has passed';
  if (!isTooLate(promo, now)) return undefined;
  return promo.startAt === undefined ? 'the game may have started' : 'the game has already started';
};

const silenceOf = (promo, choices) => {
  if (isChosen(choices, promo)) {
    return choices.isOn ? undefined : 'all reminders are off in Reminder Settings';
  }
  const bell = bellOf(choices, promo.teamId);
  if (!bell) return undefined;
  return bell.muted ? 'you muted this team' : "this team's bell is for highlighted promos only";
};

const lacksSlot = (promo, log) => {
  const pending = log.filter(isPending);
  return (
    pending.length >= PENDING_LIMIT && !pending.some(({ promotionId }) => promotionId === promo.id)
  );
};

const comingText = (promo, { choices, log, deviceZone }, now) => {
  const isAsked = isRequested(choices, promo.id);
  const subject = isAsked ? 'Your reminder' : 'Your team reminder';
  const fireAt = reminderTime(promo);
  if (fireAt <= now) return `${subject} is on its way.`;
  if (lacksSlot(promo, log)) {
    const remedy = isAsked ? 'Open FirstFans nearer the day.' : '“Remind me” puts it first.';
    return `${subject} is waiting its turn: this device holds ${PENDING_LIMIT} at a time. ${remedy}`;
  }
  return `${subject} comes ${dayText(promo.date)}, around ${timeText(fireAt, promo.venue.timezone, deviceZone)}.`;
};

/**
 * When a promo's reminder will come, or why none will, as `{ kind, text }`. The kinds 'unchosen'
 * and 'needsPermission' have no text; the others are 'set' and 'none'.
 */
export const reminderOutlook = (promo, fan, now) => {
  if (wasSent(fan.log, { promotionId: promo.id, date: promo.date }, now)) {
    return { kind: 'set', text: `Your reminder was sent on ${dayText(promo.date)}.` };
  }
  const reason = obstacleTo(promo, now) ?? silenceOf(promo, fan.choices);
  if (reason) return { kind: 'none', text: `No reminder: ${reason}.` };
  if (!isChosen(fan.choices, promo)) return { kind: 'unchosen' };
  if (fan.permission !== 'granted') return { kind: 'needsPermission' };
  return { kind: 'set', text: comingText(promo, fan, now) };
};
