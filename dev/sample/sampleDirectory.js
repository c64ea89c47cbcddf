import { createRequire } from 'node:module';
import { randomFor } from './random.js';
import { SHOWCASE } from './showcase.js';
import { withFullGuide, withPartialGuide } from './venueGuide.js';

export const DIRECTORY = createRequire(import.meta.url)('@firstfans/server/data/directory.json');

const furnishVenue = (venue, today) => {
  if (venue.id === SHOWCASE.checkedVenue.venueId) return withFullGuide(venue, today);
  if (venue.id === SHOWCASE.uncheckedVenue.venueId) return venue;
  return randomFor('checked', venue.id).chance(0.5) ? withPartialGuide(venue, today) : venue;
};

const furnishTeam = (team) =>
  randomFor('partners', team.id).chance(0.85)
    ? {
        ...team,
        ticketsUrl: `https://example.com/tickets/${team.id}`,
        gearUrl: `https://example.com/gear/${team.id}`,
      }
    : team;

/** Adds made-up guides to about half the venues, and partner links to most teams. */
export const furnishDirectory = ({ venues, teams }, today) =>
  structuredClone({
    venues: venues.map((venue) => furnishVenue(venue, today)),
    teams: teams.map(furnishTeam),
  });
