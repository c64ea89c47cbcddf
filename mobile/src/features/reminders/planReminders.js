import { addDays, comparePromos, isPromoOn, toIso, utcDay } from '@firstfans/contract';
import { PENDING_LIMIT } from '../../services/reminderScheduler';
import { groupBy, uniqueBy } from '../../utils/lists';
import { NOTICE_TEXT, promoNotificationText } from './notificationText';
import { NOTICE_ID, wasSent } from './reminderLog';
import { isChosen, isRequested, isTooLate, reminderTime, ringsFor } from './reminderRules';

const gameOf = (promo) => `${promo.date} ${promo.gameId ?? promo.teamId}`;

const byTime = (a, b) => a.fireAt - b.fireAt;

// Looking by id alone reads more of the cache, so it is left for a promo that has changed teams.
const requestedPromo = (catalog, { promotionId, teamId, date }, now) =>
  catalog.promosOf(teamId).find(({ id }) => id === promotionId) ??
  (date >= utcDay(now) ? catalog.promo(promotionId) : undefined);

const chosenPromos = (catalog, { requests, bells }, now) => [
  ...new Set([
    ...requests.flatMap((request) => requestedPromo(catalog, request, now) ?? []),
    ...bells.flatMap((bell) =>
      catalog.promosOf(bell.teamId).filter((promo) => ringsFor(bell, promo)),
    ),
  ]),
];

/** Ranks one game's promos for the device's slots: each "Remind me", then the lead, then the rest. */
const rankGame = ([game, promos], choices) => {
  promos.sort(comparePromos);
  const lead = promos.find(({ highlighted }) => highlighted) ?? promos[0];
  const fireAt = reminderTime(lead);
  const rankOf = (promo) => (isRequested(choices, promo.id) ? 0 : promo === lead ? 1 : 2);
  return promos.map((promo) => ({ promo, game, fireAt, rank: rankOf(promo) }));
};

/** The earliest entry whose game has none of the first `slots`. */
const firstUncovered = (queue, slots) => {
  const covered = new Set(queue.slice(0, slots).map(({ game }) => game));
  return queue.filter(({ game }) => !covered.has(game)).sort(byTime)[0];
};

const planFromCatalog = (catalog, { choices, log, deviceZone }, now) => {
  const yesterday = addDays(utcDay(now), -1);
  const promos = chosenPromos(catalog, choices, now).filter(
    (promo) => promo.date >= yesterday && isPromoOn(promo),
  );
  const logs = groupBy(log, ({ promotionId }) => promotionId);
  const isUnsent = ({ id, date }) =>
    !logs.has(id) || !wasSent(logs.get(id), { promotionId: id, date }, now);
  const entries = [...groupBy(promos.filter(isUnsent), gameOf)]
    .flatMap((game) => rankGame(game, choices))
    .sort((a, b) => a.rank - b.rank || byTime(a, b));

  const atOnce = entries.filter(({ promo, fireAt }) => fireAt <= now && !isTooLate(promo, now));
  const queue = entries.filter(({ fireAt }) => fireAt > now);
  const slots = firstUncovered(queue, PENDING_LIMIT) ? PENDING_LIMIT - 1 : PENDING_LIMIT;
  const gap = firstUncovered(queue, slots);

  const reminderFor = ({ promo, game, fireAt }) => ({
    promotionId: promo.id,
    date: promo.date,
    scheduledFor: toIso(fireAt),
    deviceZone,
    details: {
      teamId: promo.teamId,
      highlighted: promo.highlighted,
      text: { ...promoNotificationText(promo, deviceZone), group: game },
    },
  });
  const reminders = [...atOnce, ...queue.slice(0, slots)].map(reminderFor);
  if (!gap) return reminders;
  return [
    ...reminders,
    { ...reminderFor(gap), promotionId: NOTICE_ID, details: { text: NOTICE_TEXT } },
  ];
};

/** With no catalog the last plan stands, less whatever the fan has silenced. */
const planFromLog = ({ choices, log, deviceZone }, now) => {
  const isWanted = ({ promotionId, details }) =>
    promotionId === NOTICE_ID
      ? choices.requests.length >= PENDING_LIMIT || choices.bells.some(({ muted }) => !muted)
      : isChosen(choices, { id: promotionId, ...details });
  const newestFirst = log.filter(({ details }) => details).reverse();
  return uniqueBy(newestFirst, ({ promotionId }) => promotionId)
    .filter((record) => Date.parse(record.scheduledFor) > now && isWanted(record))
    .map(({ createdAt, state, ...reminder }) => ({ ...reminder, deviceZone }));
};

/**
 * Every reminder that the device should hold, or show at once if its time has come. `fan` is
 * `{ choices, log, deviceZone }`, and `catalog` is undefined when none can be read.
 */
export const planReminders = (catalog, fan, now) => {
  if (!fan.choices.isOn) return [];
  return catalog ? planFromCatalog(catalog, fan, now) : planFromLog(fan, now);
};
