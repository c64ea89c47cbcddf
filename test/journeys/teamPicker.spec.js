import { expect, test } from '../support/journey.js';

test('a new query scrolls the results back to the first match', async ({ fan, page }) => {
  await fan.launch();
  const firstStar = fan.button('Follow Anaheim Ducks');
  await firstStar.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstStar).not.toBeInViewport();

  await fan.field('Search teams').fill('nhl');

  await expect(firstStar).toBeInViewport();
});
