import { expect, test } from '../support/journey.js';

test('a new query in onboarding scrolls back to the first result', async ({ fan, page }) => {
  await fan.launch();
  const firstStar = fan.button('Follow Anaheim Ducks');
  await firstStar.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstStar).not.toBeInViewport();

  await fan.field('Search teams').fill('nhl');

  await expect(firstStar).toBeInViewport();
});

test('a new query in Discover scrolls back to the first result', async ({ fan, page }) => {
  await fan.launch('discover');
  await fan.field('Search').fill('chicago');
  await fan.heading('Teams').hover();
  await page.mouse.wheel(0, 400);
  await expect(fan.heading('Teams')).not.toBeInViewport();

  await fan.field('Search').fill('los angeles');

  await expect(fan.button('Follow Los Angeles Angels')).toBeInViewport();
});
