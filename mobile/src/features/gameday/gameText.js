import { isPromoOn } from '@firstfans/contract';
import { daysAwayText, dayText, timeText, whenText } from '../../utils/dateText';
import { matchupText } from '../../utils/teamText';
import { countText, dotted, lines } from '../../utils/text';
import { CHECK_WITH_TEAM, SPECIAL_TICKET } from '../promotions/promoText';

export const gatesText = ({ gatesAt, venue }, deviceZone) =>
  gatesAt === undefined ? undefined : `Gates ${timeText(gatesAt, venue.timezone, deviceZone)}`;

/** "Thu, Jan 14 · 7:00 PM · Gates 5:30 PM · United Center" */
export const gameFactsText = (game, deviceZone) =>
  dotted(whenText(game, deviceZone), gatesText(game, deviceZone), game.venue.name);

const spokenSpan = ({ days, hours, minutes }) =>
  Object.entries({ day: days, hour: hours, minute: minutes })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => countText(count, unit))
    .join(' ');

const shortSpan = ({ hours, minutes }) =>
  hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;

/** The line over the countdown. */
export const phaseText = ({ phase, daysAway, toGates }) => {
  if (phase === 'gatesOpen') return 'Gates are open';
  return dotted(
    daysAwayText(daysAway),
    phase === 'today' && toGates && `Gates open in ${shortSpan(toGates)}`,
  );
};

/** The whole countdown as one sentence, for a screen reader. */
export const countdownSentence = ({ phase, daysAway, toStart, toGates }) => {
  if (phase === 'underWay') return 'The game is under way.';
  const start = toStart
    ? `The game starts in ${spokenSpan(toStart)}`
    : `The game is ${daysAwayText(daysAway).toLowerCase()}, at a time to be announced`;
  if (phase === 'gatesOpen') return `${start}, and the gates are open.`;
  return phase === 'today' && toGates
    ? `${start}, and the gates open in ${spokenSpan(toGates)}.`
    : `${start}.`;
};

export const setbackText = ({ status, game }) => {
  if (status === 'removed') return 'The game you chose is no longer on the schedule.';
  const news = `${matchupText(game)} on ${dayText(game.date)} was ${status}.`;
  return status === 'postponed' ? `${news} Its checklist is kept for the new date.` : news;
};

export const progressText = ({ done, total }) => `${done} of ${total} done`;

const bulleted = (heading, entries) =>
  entries.length > 0 && lines(`\n${heading}`, ...entries.map((entry) => `• ${entry}`));

export const planShareText = ({ game, promos, items }, deviceZone) => {
  const promoLines = promos
    .filter(isPromoOn)
    .map((promo) => dotted(promo.title, promo.eligibility, promo.ticketPackage && SPECIAL_TICKET));
  const toDo = items.filter((item) => !item.done).map((item) => item.text);
  return lines(
    matchupText(game),
    gameFactsText(game, deviceZone),
    bulleted('Promos', promoLines),
    promoLines.length > 0 && CHECK_WITH_TEAM,
    bulleted('Still to do', toDo),
  );
};
