import { expect, test } from '../support/journey.js';
import { aGame, aPromotion, aTeam, aVenue } from '../support/records.js';

const BOBBLEHEAD = 'Mascot Bobblehead Night';

test.use({
  catalog: {
    venues: [aVenue()],
    teams: [aTeam()],
    games: [aGame()],
    promotions: [
      aPromotion({ gameId: 'bulls-jan-14' }),
      aPromotion({ id: 'dogs/2?#%é', date: '2027-01-16', title: '$2 Hot Dog Night' }),
      aPromotion({ id: 'students', date: '2027-01-16', title: 'Student Night' }),
      aPromotion({ id: 'kids', date: '2027-01-17', title: 'Kids Day' }),
      aPromotion({ id: 'scarf', date: '2027-01-19', title: 'Scarf Giveaway' }),
    ],
    sponsoredCards: [],
  },
});

const small = (page) => page.getByRole('group', { name: 'NextPromoWidget' });
const week = (page) => page.getByRole('group', { name: 'WeekWidget' });

/** Leaves the app running behind the home screen. */
const goToHomeScreen = (page) => page.evaluate(() => window.preview.openPage('widgets'));

const followAndLeave = async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await goToHomeScreen(page);
  await expect(small(page)).toContainText(BOBBLEHEAD);
};

const expectPromotion = async ({ fan, page }, title) => {
  await expect(fan.heading(title)).toBeVisible();
  await expect(page).toHaveURL(/\/promo\//);
};

test('check 11: a tap on the small widget opens the app on that promotion', async ({
  fan,
  page,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('My Teams');
  await fan.button('Widgets').click();
  await expect(page.getByRole('img', { name: `Next promo, ${BOBBLEHEAD}` })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your week, 5 promos' })).toContainText('Kids Day');
  await fan.button('Add to home screen: Next promo').click();
  await expect(small(page)).toContainText(`THU, JAN 14${BOBBLEHEAD}7:00 PM · Bulls`);

  await fan.launch('dev/widgets');
  await small(page).getByRole('button').click();
  await expectPromotion({ fan, page }, BOBBLEHEAD);
});

test('check 11: each row of the medium widget opens its own promotion', async ({ fan, page }) => {
  await followAndLeave({ fan, page });
  await expect(week(page)).toContainText('+1 more');
  for (const title of ['$2 Hot Dog Night', 'Kids Day', 'Scarf Giveaway', BOBBLEHEAD]) {
    await week(page).getByRole('button', { name: title }).click();
    await expectPromotion({ fan, page }, title);
    await goToHomeScreen(page);
  }

  const heading = { position: { x: 40, y: 20 } };
  await week(page).getByRole('button', { name: 'Your week, 5 promos' }).click(heading);
  await expect(fan.heading('Your week')).toBeVisible();
});

test('the widgets lead a new fan from the first launch to a first team', async ({ fan, page }) => {
  await fan.launch('dev/widgets');
  await small(page).getByRole('button', { name: 'Open FirstFans to get started' }).click();
  await goToHomeScreen(page);
  await week(page).getByRole('button', { name: 'Follow a team to see its promos' }).click();
  await expect(fan.heading('Discover')).toBeVisible();
});

test('a cancellation reaches the widgets at the next refresh', async ({ fan, page, server }) => {
  await followAndLeave({ fan, page });
  await server.edit('promotions', 'bobblehead', { status: 'cancelled' });
  await fan.comeBack();
  await expect(small(page)).toContainText('$2 Hot Dog Night');
  await expect(week(page)).not.toContainText(BOBBLEHEAD);
});

test('with the app closed the widgets move on, and a tap works offline', async ({ fan, page }) => {
  await followAndLeave({ fan, page });
  await fan.goOffline();
  await fan.launch('dev/widgets');
  await page.getByLabel('Days later').selectOption('8');
  await expect(week(page)).toContainText('Open FirstFans to refresh');
  await page.getByLabel('Days later').selectOption('4');
  await small(page).getByRole('button', { name: 'Kids Day, Chicago Bulls, Today' }).click();
  await expectPromotion({ fan, page }, 'Kids Day');
});

test('every state fits its widget at every size', async ({ fan, page }) => {
  const spilling = (widgets) =>
    widgets
      .filter((widget) => {
        const { right, bottom } = widget.getBoundingClientRect();
        const parts = [...widget.querySelectorAll('div')].map((part) =>
          part.getBoundingClientRect(),
        );
        return parts.some((part) => part.right > right + 1 || part.bottom > bottom + 1);
      })
      .map((widget) => widget.textContent);

  await fan.launch('dev/widgets');
  await page.getByLabel('Show').selectOption('Every state');
  await expect(page.getByRole('region', { name: 'Very long title' })).toBeVisible();
  const sizes = page.getByLabel('Widget size');
  for (const size of await sizes.locator('option').allTextContents()) {
    await sizes.selectOption(size);
    for (const textSize of ['100%', '200%']) {
      await page.getByLabel('Text size').selectOption(textSize);
      expect(await page.getByRole('group').evaluateAll(spilling), `${size}, ${textSize}`).toEqual(
        [],
      );
    }
  }
});
