// Draws the pictures in Android's widget picker from the real widgets. Run it with Node.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../test/support/chromium.js';
import { servePreviewBuild } from '../../test/support/previewBuild.js';

const DRAWABLES = new URL(
  '../../mobile/android/app/src/main/res/drawable-xxhdpi/',
  import.meta.url,
);
const FILES = {
  NextPromoWidget: 'next_promo_widget_preview.png',
  WeekWidget: 'week_widget_preview.png',
};
const NO_WALLPAPER = ':not([role=group] *) { background: none !important }';

const preview = await servePreviewBuild();
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ deviceScaleFactor: 3 });
await page.addInitScript(() => {
  window.previewSettings = { clockOffset: 0, runId: 'picker' };
});
await page.goto(`${preview.url}/dev/widgets`);
await page.getByLabel('Show').selectOption('Every state');

for (const [name, file] of Object.entries(FILES)) {
  const path = fileURLToPath(new URL(file, DRAWABLES));
  await page
    .getByRole('region', { name: 'In the picker' })
    .getByRole('group', { name })
    .screenshot({ path, omitBackground: true, style: NO_WALLPAPER });
}

await browser.close();
await preview.close();
