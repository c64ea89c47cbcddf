import { DAY, HOUR, MINUTE } from '@firstfans/contract';
import { daysUntil } from '../../utils/dateText';

const split = (span) => {
  const rounded = Math.ceil(span / MINUTE) * MINUTE;
  return {
    days: Math.floor(rounded / DAY),
    hours: Math.floor((rounded % DAY) / HOUR),
    minutes: (rounded % HOUR) / MINUTE,
  };
};

/**
 * Where a game stands: its `phase`, `daysAway` on the venue's calendar, and the time `toStart` and
 * `toGates` for as long as each is stated and ahead.
 */
export const countdownTo = (game, now) => {
  if (now >= game.startAt) return { phase: 'underWay', daysAway: 0 };
  const daysAway = Math.max(daysUntil(game, now), 0);
  const phaseByDay = daysAway === 0 ? 'today' : 'daysAway';
  return {
    phase: now >= game.gatesAt ? 'gatesOpen' : phaseByDay,
    daysAway,
    toStart: now < game.startAt ? split(game.startAt - now) : undefined,
    toGates: now < game.gatesAt ? split(game.gatesAt - now) : undefined,
  };
};
