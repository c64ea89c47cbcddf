import { expect } from '@playwright/test';

const readSavedState = async () => {
  const slices = JSON.parse((await window.preview?.services.fanStorage.getItem('fan')) ?? '{}');
  return Object.fromEntries(Object.entries(slices).map(([name, text]) => [name, JSON.parse(text)]));
};

/** A fan holding the app. Lookups see only what is showing, as covered screens stay mounted. */
export const createFan = (page, previewUrl) => {
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });
  const tab = role('tab');
  const running = () => page.waitForFunction(() => window.preview);
  // Reading queues behind any write under way, so it also waits for the last edit to land.
  const savedState = () => page.evaluate(readSavedState);

  const launch = async (path = '') => {
    await savedState();
    await page.goto(`${previewUrl}/${path}`);
    await running();
  };

  return {
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    button: role('button'),
    link: role('link'),
    heading: role('heading'),
    checkbox: role('checkbox'),
    field: role('textbox'),
    tab,
    savedState,
    launch,
    restart: () => launch(new URL(page.url()).pathname.slice(1)),
    goTo: (tabName) => tab(tabName).click(),

    /** Starts fresh, stars the teams in onboarding and ends on Home. */
    onboard: async (...teamNames) => {
      await launch();
      await expect(page.getByRole('button', { name: /^Follow / }).first()).toBeVisible();
      for (const name of teamNames) {
        await role('textbox')('Search teams').fill(name);
        await role('button')(`Follow ${name}`).click();
      }
      await role('button')(/^(Skip|Continue with)/).click();
      await expect(tab('Home')).toBeVisible();
    },

    /** As a widget or notification would, with the app running. */
    tapLink: (url) => page.evaluate((link) => window.preview.services.incomingLinks.tap(link), url),

    /** The app itself still launches, as an installed one would. */
    goOffline: async () => {
      // Chromium takes a page served this way for a public one, which may not call loopback.
      await page.context().grantPermissions(['local-network-access']);
      await page.route(`${previewUrl}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),

    /** Leaves the app and comes back, which refreshes it. */
    comeBack: () =>
      page.evaluate(() => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),

    /** Each address opened and text shared since the app launched. */
    handOffs: () => page.evaluate(() => window.handOffs),
  };
};
