import { SHOWCASE } from '@firstfans/dev/sample/sampleCatalog.js';
import { DIRECTORY } from '@firstfans/dev/sample/sampleDirectory.js';
import { expect } from '@playwright/test';

const showcaseIds = Object.values(SHOWCASE).map(({ teamId }) => teamId);
const isShowcased = (team) => showcaseIds.includes(team.id);
const THIRTY_TEAMS = DIRECTORY.teams
  .toSorted((a, b) => isShowcased(b) - isShowcased(a) || b.name.length - a.name.length)
  .slice(0, 30)
  .map(({ name }) => name);

const promoLink = (state) => `firstfans://promo/${SHOWCASE[state].promotionId}`;

/**
 * Walks through every screen of the sample catalog, for the layout suite and the screenshots.
 * Each calls `stop(name, landmark)` at each view.
 */
const TOURS = {
  'a new fan': async (fan, stop) => {
    await fan.launch();
    await stop('onboarding', fan.button('Follow Anaheim Ducks'));
    await fan.button('Skip').click();
    await stop('home-empty', fan.heading('Follow a team to see its promos'));
    await fan.goTo('My Teams');
    await stop('my-teams-empty', fan.button('Add a team'));
    await fan.goTo('Game Day');
    await stop('game-day-empty', fan.heading('No upcoming home games.'));
    await fan.tapLink('firstfans://promo/gone');
    await stop('not-found', fan.button('Go to Home'));

    await fan.goTo('Discover');
    await stop('discover', fan.button('Jerseys'));
    await fan.field('Search').fill('chicago');
    await stop('search', fan.heading('Promotions'));
    await fan.tapLink('firstfans://collection/jersey_shirt');
    await stop('collection', fan.heading(/Jan 14$/));
    await fan.tapLink('firstfans://city/Chicago');
    await stop('city', fan.heading('Chicago'));
    await fan.tapLink(`firstfans://venue/${SHOWCASE.checkedVenue.venueId}`);
    await stop('venue', fan.heading('Food and drink'));
  },

  'a fan of thirty teams': async (fan, stop) => {
    await fan.onboard(...THIRTY_TEAMS);
    await stop('home-busy', fan.heading('Your week'));
    await fan.tapLink(promoLink('longTitle'));
    await stop('promotion-long-title', fan.button('Back'));
    await fan.tapLink(promoLink('cancelled'));
    await stop('promotion-cancelled', fan.text('TD Garden'));
    await fan.goTo('My Teams');
    await stop('my-teams', fan.button('Widgets'));
    await fan.button('Widgets').click();
    await stop('widgets', fan.heading('Widgets'));
    await fan.tapLink('firstfans://reminders');
    await stop('reminder-settings', fan.heading('Reminder Settings'));
  },

  'a parent': async (fan, stop, moveClockTo) => {
    const close = async () => {
      await fan.button('Close').click();
      await expect(fan.button('Close')).toBeHidden();
    };
    await fan.onboard('Chicago Bulls', 'Chicago Cubs');
    await stop('home', fan.heading('Your week'));
    await fan.button(/^Next promo/).click();
    await fan.button('Remind me').click();
    await stop('promotion', fan.button('Back'));
    await fan.button(/^Chicago Bulls vs/).click();
    await stop('team-promos', fan.tab('Promos'));
    await fan.tab('Schedule').click();
    await stop('team-schedule', fan.heading('Jan 2027'));
    await fan.tab('Venue').click();
    await stop('team-venue', fan.heading('Bag policy'));
    await fan.button(/^Reminders/).click();
    await stop('team-reminders', fan.button('Close'));
    await close();

    await fan.goTo('Game Day');
    await stop('game-day', fan.checkbox('Plan parking'));
    await moveClockTo('2027-01-14T23:40:00Z');
    await stop('game-day-gates-open', fan.text('Gates are open'));
    await fan.button('Parking').click();
    await stop('parking', fan.button('Close'));
    await close();
    await fan.checkbox('Tickets on your phone').click();
    await fan
      .field('Add an item')
      .fill('Ear protection for the kids, and a spare pair in case '.repeat(2));
    await fan.button('Add').click();
    await stop('checklist', fan.text('Keep it to 80 characters or fewer.'));
    await fan.button('Edit or delete Plan parking').click();
    await stop('checklist-item', fan.button('Close'));
    await close();
    await fan.button('Switch game').click();
    await stop('switcher', fan.button('Close'));

    await fan.tapLink(promoLink('ninePromos'));
    await fan.button('Plan this game').click();
    await fan.button('Show all 9 promos').click();
    await stop('game-day-nine-promos', fan.button('Show fewer'));
    await fan.tapLink(promoLink('missingDetails'));
    await fan.button('Plan this game').click();
    await fan.goOffline();
    await stop('game-day-offline-no-time', fan.heading('Venue details not yet verified'));
    await fan.goTo('Discover');
    await stop('discover-offline', fan.text('Search needs a connection'));
  },
};

/** Declares a test for each tour, which calls `visit({ name, page, testInfo })` at each view. */
export const eachView = (test, visit) => {
  for (const [title, walk] of Object.entries(TOURS)) {
    test(title, ({ fan, page, moveClockTo }, testInfo) => {
      test.slow();
      const stop = async (name, landmark) => {
        await expect(landmark.first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await visit({ name, page, testInfo });
      };
      return walk(fan, stop, moveClockTo);
    });
  }
};
