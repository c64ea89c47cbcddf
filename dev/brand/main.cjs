// Draws every icon, launch mark and the wordmark from mobile/src/theme/brandMark.json.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { chromiumOptions } = require('../../test/support/chromium');
const { APP_ROOT } = require('@firstfans/mobile/scripts/commands');
const { ANDROID_ART } = require('./androidArt.cjs');
const { PICTURES } = require('./pictures.cjs');

const drawPictures = async () => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [file, { html, ...size }] of Object.entries(PICTURES)) {
    await page.setViewportSize(size);
    await page.setContent(html);
    await page.screenshot({ path: path.join(APP_ROOT, '..', file), omitBackground: true });
  }
  await browser.close();
};

for (const [file, xml] of Object.entries(ANDROID_ART)) {
  fs.writeFileSync(path.join(APP_ROOT, 'android/app/src/main/res', file), xml);
}
drawPictures();
