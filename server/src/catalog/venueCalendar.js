import { endOfVenueDay, oldestKeptDay, venueDay, venueInstant } from '@firstfans/contract';

/** What the date at each venue means for a snapshot's records, at one instant. */
export const venueCalendar = ({ venues, teams, games }, instant) => {
  const zones = [...new Set([...venues.values()].map(({ timezone }) => timezone))];
  const oldestKept = new Map(zones.map((zone) => [zone, oldestKeptDay(instant, zone)]));
  const dayStarts = zones.map((zone) => venueInstant(venueDay(instant, zone), '00:00', zone));
  const dayEnds = zones.map((zone) => endOfVenueDay(venueDay(instant, zone), zone));
  const from = Math.max(...dayStarts);
  const until = Math.min(...dayEnds);
  const isOld = (date, venueId) => date < oldestKept.get(venues.get(venueId)?.timezone);

  return {
    /** Whether every venue has the same date at this other instant. */
    holdsAt: (other) => other >= from && other < until,
    isOldGame: ({ date, venueId }) => isOld(date, venueId),
    isOldPromotion: ({ date, gameId, teamId }) =>
      isOld(date, (games.get(gameId) ?? teams.get(teamId))?.venueId),
  };
};
