import { expect, test } from '../support/journey.js';
import { aGame, aPromotion, aTeam, aVenue } from '../support/records.js';

const TITLE = 'Mascot Bobblehead Night';
const NOT_SAVED = /^Couldn't save your changes/;

test.use({
  catalog: { venues: [aVenue()], teams: [aTeam()], games: [aGame()], promotions: [aPromotion()] },
});

const nextPromo = (fan) => fan.button(/^Next promo: /);

// The browser's own database is what fails, beneath the storage that the app ships.
const addStorageFaults = () => {
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (stores, mode) {
    if (mode !== sessionStorage.failingMode) return transaction.call(this, stores, mode);
    window.refusals = (window.refusals ?? 0) + 1;
    throw new DOMException('Storage is broken on purpose.', 'UnknownError');
  };
};

const MODES = { reads: 'readonly', writes: 'readwrite', nothing: 'none' };
const fail = (page, what) =>
  page.evaluate((mode) => sessionStorage.setItem('failingMode', mode), MODES[what]);

test.beforeEach(async ({ fan, page }) => {
  await page.addInitScript(addStorageFaults);
  await fan.onboard('Chicago Bulls');
  await expect(nextPromo(fan)).toBeVisible();
  await expect.poll(async () => (await fan.savedState()).profile.isOnboarded).toBe(true);
});

test('a failed save is shown until Retry works', async ({ fan, page }) => {
  await fan.goTo('Game Day');
  await fail(page, 'writes');
  await page.getByRole('checkbox').first().click();
  await expect(fan.text(NOT_SAVED)).toBeVisible();

  await page.evaluate(() => (window.refusals = 0));
  await fan.button('Retry').click();
  await page.waitForFunction(() => window.refusals > 0);
  await expect(fan.text(NOT_SAVED)).toBeVisible();

  await fail(page, 'nothing');
  await fan.button('Retry').click();
  await expect(fan.text(NOT_SAVED)).toBeHidden();
  await fan.restart();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('a cancellation still reaches a phone whose disk is full', async ({ fan, page, server }) => {
  await fail(page, 'writes');
  await server.edit('promotions', 'bobblehead', {
    status: 'cancelled',
    updatedAt: new Date(server.now()).toISOString(),
  });
  await fan.comeBack();
  await expect(fan.text('Cancelled').first()).toBeVisible();
});

test('a failed read shows its screen and overwrites nothing', async ({ fan, page }) => {
  const before = await fan.savedState();
  await fail(page, 'reads');
  await page.reload();
  await expect(fan.text("Couldn't open your teams")).toBeVisible();
  await fan.comeBack();

  await fail(page, 'nothing');
  expect(await fan.savedState()).toEqual(before);
  await fan.button('Try again').click();
  await expect(nextPromo(fan)).toBeVisible();
});

test('the fan is told of unreadable saved state until they dismiss it', async ({ fan, page }) => {
  const notice = fan.text(/^Some of what you saved couldn't be read/);
  await page.evaluate(() => window.preview.services.fanStorage.setItem('fan', '{"follows":"{'));
  await page.reload();
  await expect(notice).toBeVisible();
  await fan.restart();
  await fan.button('OK').click();
  await fan.restart();
  await expect(fan.button('Follow Chicago Bulls')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a corrupt piece of the cache is fetched again unasked', async ({ fan, page }) => {
  await page.evaluate(async () => {
    const { cacheStorage } = window.preview.services;
    const key = (await cacheStorage.getAllKeys()).find((each) => each.startsWith('collection/'));
    await cacheStorage.setItem(key, '{"promo');
  });
  await fan.goTo('Discover');
  await fan.button('Bobbleheads').click();
  await expect(fan.button(new RegExp(`^${TITLE}`))).toBeVisible();
});

test('a screen that throws offers a way back and a way to try again', async ({
  fan,
  page,
  consoleErrors,
}) => {
  await fan.tapLink('firstfans://promo/bobblehead');
  await expect(fan.heading(TITLE)).toBeVisible();
  await page.evaluate(async () => {
    const edition = (await window.preview.runtime()).cache.shownEdition();
    const { attempt } = edition;
    const promo = () => {
      throw new Error('Broken on purpose');
    };
    edition.attempt = (rule) => attempt((catalog) => rule({ ...catalog, promo }));
    window.mend = () => (edition.attempt = attempt);
  });
  await fan.comeBack();
  await fan.button('Go back').click();
  await expect(nextPromo(fan)).toBeVisible();

  await fan.tapLink('firstfans://promo/bobblehead');
  await expect(fan.button('Go back')).toBeVisible();
  await page.evaluate(() => window.mend());
  await fan.button('Try again').click();
  await expect(fan.heading(TITLE)).toBeVisible();
  consoleErrors.splice(0).forEach((error) => expect(error).toContain('Broken on purpose'));
});
