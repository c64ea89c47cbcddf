import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium.js';
import { SIZES } from './support/sizes.js';

export const atSize = (name, more) => ({ name, use: { viewport: SIZES[name] }, ...more });

// Every journey runs on a phone and a tablet; the layout suite runs at all sizes.
const runsEverything = (name) => name === 'phone' || name === 'tablet';

export default defineConfig({
  testDir: `${import.meta.dirname}/journeys`,
  outputDir: `${import.meta.dirname}/build/results`,
  globalSetup: `${import.meta.dirname}/support/globalSetup.js`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: Object.keys(SIZES).map((name) =>
    atSize(name, !runsEverything(name) && { testMatch: 'layout.spec.js' }),
  ),
});
