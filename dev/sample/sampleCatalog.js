import { addDays, utcDay } from '@firstfans/contract';
import { recordsOf } from './fixtures.js';
import { DIRECTORY, furnishDirectory } from './sampleDirectory.js';
import { scheduleFixtures } from './schedule.js';
import { withShowcase } from './showcaseFixtures.js';
import { sponsoredCards } from './sponsoredCards.js';

export { SHOWCASE } from './showcase.js';

const DAYS_BACK = 4;
const DAYS_AHEAD = 70;

/**
 * Made-up games, promos and guides for the real teams, around `now` (epoch milliseconds).
 * `imageBaseUrl` is the address at which ./images is served.
 */
export const sampleCatalog = ({ now, imageBaseUrl }) => {
  const today = utcDay(now);
  const directory = furnishDirectory(DIRECTORY, today);
  const scheduled = scheduleFixtures(directory, {
    firstDay: addDays(today, -DAYS_BACK),
    dayCount: DAYS_BACK + 1 + DAYS_AHEAD,
    offerCounts: [0, 1, 1, 1, 1, 2, 2, 3],
    seed: 'sample',
  });
  return {
    ...directory,
    ...recordsOf(withShowcase(scheduled, directory, now)),
    sponsoredCards: sponsoredCards(imageBaseUrl),
  };
};
