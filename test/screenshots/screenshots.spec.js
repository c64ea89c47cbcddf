import { test } from '../support/journey.js';
import { eachView } from '../support/tour.js';

const FOLDER = `${import.meta.dirname}/../../build/screenshots`;
const TIME_TO_SETTLE = 400;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [suffix, textScale] of [[''], ['-large-text', 2]]) {
  test.describe(`build/screenshots/SIZE${suffix}`, () => {
    test.use({ textScale });
    eachView(test, async ({ name, page, testInfo }) => {
      await page.waitForTimeout(TIME_TO_SETTLE);
      await page.screenshot({ path: `${FOLDER}/${testInfo.project.name}${suffix}/${name}.png` });
    });
  });
}
