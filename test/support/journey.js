import { startFakeServer } from '@firstfans/dev/server/fakeServer.js';
import { test as base, expect } from '@playwright/test';
import { createFan } from './fan.js';

// The browser logs these itself whenever a request fails, which many journeys bring about.
const FAILED_REQUEST = /^Failed to load resource/;

const preparePage = (settings) => {
  window.previewSettings = settings;
  window.handOffs = [];
  window.open = (url) => window.handOffs.push(url);
  window.alert = (message) => window.handOffs.push(message);
  navigator.share = async ({ text }) => void window.handOffs.push(text);
};

/**
 * Each journey gets its own `server` and a `fan`, and fails on any console error. Options, set with
 * `test.use`: `catalog` (the sample when absent), `now` and `textScale`.
 */
export const test = base.extend({
  catalog: [undefined, { option: true }],
  // 2:28 PM in Chicago, the day before the fixtures' game.
  now: ['2027-01-13T20:28:00Z', { option: true }],
  textScale: [undefined, { option: true }],

  server: async ({ catalog, now }, use) => {
    const server = await startFakeServer({ catalog, clockOffset: Date.parse(now) - Date.now() });
    await use(server);
    await server.close();
  },

  consoleErrors: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (entry) => {
      if (entry.type() === 'error' && !FAILED_REQUEST.test(entry.text())) errors.push(entry.text());
    });
    await use(errors);
    expect(errors).toEqual([]);
  },

  // eslint-disable-next-line no-unused-vars -- naming a fixture is what starts it
  fan: async ({ server, page, textScale, consoleErrors }, use) => {
    const clockOffset = server.now() - Date.now();
    await page.addInitScript(preparePage, {
      catalogUrl: server.url,
      clockOffset,
      runId: 'journey',
      textScale,
    });
    await use(createFan(page, process.env.PREVIEW_URL));
  },

  /** Moves the clocks of app and server together. */
  moveClockTo: async ({ page, server }, use) => {
    await use(async (iso) => {
      server.moveClockTo(Date.parse(iso));
      await page.evaluate((at) => window.preview.services.clock.moveTo(at), Date.parse(iso));
    });
  },
});

export { expect };
