import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';
import { SIZES } from '../support/sizes.js';

test.use({ catalog: CHICAGO });

/** Goes through the three layouts and back, checking after each change. */
const atEachSize = async (page, check) => {
  for (const name of ['tablet-upright', 'tablet', 'small-phone', 'phone-sideways', 'phone']) {
    await page.setViewportSize(SIZES[name]);
    await expect(page.getByRole('tablist').filter({ hasText: 'Game Day' })).toHaveCSS(
      'width',
      SIZES[name].width < 600 ? `${SIZES[name].width}px` : '88px',
    );
    await check();
  }
};

test('resizing keeps the open promotion, and Back still leads to Home', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await fan.button(/^Retro Jersey Night/).click();
  await atEachSize(page, () => expect(fan.heading('Retro Jersey Night')).toBeVisible());
  await fan.button('Back').click();
  await expect(fan.heading('Your week')).toBeVisible();
});

test('resizing keeps half-typed text and an open sheet', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await fan.field('Filter stands').fill('tac');
  await fan.field('Add an item').fill('Foam fin');
  await atEachSize(page, async () => {
    await expect(fan.field('Add an item')).toBeFocused();
    await expect(fan.field('Add an item')).toHaveValue('Foam fin');
    await expect(fan.field('Filter stands')).toHaveValue('tac');
  });

  await fan.button('Edit or delete Plan parking').click();
  await fan.field('Item text').fill('Park in Lot');
  await atEachSize(page, () => expect(fan.field('Item text')).toHaveValue('Park in Lot'));
});

test('resizing keeps a search', async ({ fan, page }) => {
  await fan.launch('discover');
  await fan.field('Search').fill('fiserv');
  await atEachSize(page, async () => {
    await expect(fan.field('Search')).toHaveValue('fiserv');
    await expect(fan.button(/^Fiserv Forum/)).toBeVisible();
  });
});

test('a detail that showed by default stays in front once the fan has used it', async ({
  fan,
  page,
}) => {
  await page.setViewportSize(SIZES.tablet);
  await fan.onboard('Chicago Bulls');
  await fan.goTo('My Teams');
  await fan.tab('Schedule').click();
  await atEachSize(page, () =>
    expect(fan.tab('Schedule')).toHaveAttribute('aria-selected', 'true'),
  );
  await fan.button('Back').click();
  await expect(fan.button('Add a team')).toBeVisible();
});

test('in two panes the open row is marked, and a link lands beside the list', async ({
  fan,
  page,
}) => {
  await page.setViewportSize(SIZES.tablet);
  await fan.onboard('Chicago Bulls', 'Milwaukee Bucks');
  const marked = page.locator('[aria-current=true]').first();
  await expect(marked).toContainText('Mascot Bobblehead Night');
  await expect(fan.heading('Mascot Bobblehead Night')).toBeVisible();

  await fan.tapLink('firstfans://promo/retro-jersey');
  await expect(marked).toContainText('Retro Jersey Night');
  await expect(fan.heading('Retro Jersey Night')).toBeInViewport();
  await expect(fan.heading('Your week')).toBeInViewport();
});

test('a phone on its side keeps the countdown and main actions in view', async ({ fan, page }) => {
  await page.setViewportSize(SIZES['phone-sideways']);
  await fan.onboard('Chicago Bulls');
  await expect(fan.text('Remind me')).toBeInViewport({ ratio: 1 });
  await fan.goTo('Game Day');
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  await expect(fan.button('Directions')).toBeInViewport({ ratio: 1 });
});
