import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/journey.js';
import { findLayoutFaults } from '../support/layoutFaults.js';
import { eachView } from '../support/tour.js';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const expectSoundLayout = async ({ name, page }) =>
  expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);

test.describe('every screen fits and is accessible', () => {
  eachView(test, async ({ name, page }) => {
    await expectSoundLayout({ name, page });
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(serious, name).toEqual([]);
  });
});

test.describe('every screen reflows at 200% text', () => {
  test.use({ textScale: 2 });
  eachView(test, expectSoundLayout);
});

test('the layout check notices cut-off text and small controls', async ({ fan, page }) => {
  await fan.launch('promo/gone');
  const button = fan.button('Go to Home');
  await button.evaluate(({ style }) => {
    style.cssText += 'min-height: 0; height: 20px; overflow: hidden; align-items: start';
  });
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'cut off: Go to Home',
    'too small: Go to Home',
  ]);
});
