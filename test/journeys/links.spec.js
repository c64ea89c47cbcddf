import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';
import { aPromotion } from '../support/records.js';

test.use({ catalog: CHICAGO });

const expectHome = async ({ fan, page }) => {
  await expect(fan.heading('FirstFans')).toBeVisible();
  await expect(fan.button('Back')).toBeHidden();
  await expect(page).toHaveURL(/:\d+\/$/);
};

test('a link at a cold start skips onboarding, and Back leads to Home', async ({ fan, page }) => {
  await fan.launch('promo/kids-day');
  await expect(fan.heading('Kids Day')).toBeVisible();
  await fan.button('Back').click();
  await expectHome({ fan, page });
});

test('a link that comes while storage is still being read is held', async ({ fan, page }) => {
  await fan.launch('dev/home-screen');
  await page.evaluate(() => {
    const { fanStorage } = window.preview.services;
    const { getItem } = fanStorage;
    const held = new Promise((release) => (window.releaseStorage = release));
    fanStorage.getItem = (key) => held.then(() => getItem(key));
    window.preview.openPage(undefined);
  });
  await expect(page.getByRole('img', { name: 'FirstFans' })).toBeVisible();
  await fan.tapLink('firstfans://promo/kids-day');
  await page.evaluate(() => window.releaseStorage());
  await expect(fan.heading('Kids Day')).toBeVisible();
});

test('a link during onboarding keeps the teams already starred', async ({ fan }) => {
  await fan.launch();
  await fan.button('Follow Chicago Bulls').click();
  await fan.tapLink('firstfans://promo/kids-day');
  await expect(fan.heading('Kids Day')).toBeVisible();
  await fan.button('Back').click();
  await expect(fan.button(/^Next promo: Mascot/)).toBeVisible();
});

test('offline, a link closes an open sheet and loses no half-typed text', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goOffline();
  await fan.goTo('Game Day');
  await fan.field('Add an item').fill('Foam fin');
  await fan.button('Switch game').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await fan.tapLink('firstfans://promo/retro-jersey');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(fan.heading('Retro Jersey Night')).toBeVisible();
  await fan.tapLink('firstfans://promo/kids-day');
  await expect(fan.heading('Kids Day')).toBeVisible();
  await fan.button('Back').click();
  await expectHome({ fan, page });

  await fan.goTo('Game Day');
  await expect(fan.field('Add an item')).toHaveValue('Foam fin');
});

test('an id the cache lacks is fetched, odd characters and all', async ({ fan, server }) => {
  const id = 'a/b c?d#e%20&é⚾';
  await fan.onboard('Chicago Bulls');
  await server.publish({
    promotions: [aPromotion({ id, title: 'Just Announced', date: '2027-02-01' })],
  });
  await fan.tapLink(`firstfans://promo/${encodeURIComponent(id)}`);
  await expect(fan.heading('Just Announced')).toBeVisible();
  await fan.restart();
  await expect(fan.heading('Just Announced')).toBeVisible();
});

test('an id that nobody has gets a friendly page', async ({ fan, page }) => {
  await fan.launch('promo/gone');
  await expect(fan.heading("We can't find that promotion")).toBeVisible();
  await fan.button('Go to Home').click();
  await expectHome({ fan, page });
});

test('each route opens its screen, and a malformed link opens Home', async ({ fan, page }) => {
  await fan.onboard();
  const visits = [
    ['discover', 'Discover', 'firstfans://promo/%E0%A4'],
    ['teams', 'My Teams', 'firstfans://promo'],
    ['game-day', 'Game Day', 'firstfans://constructor/1/2'],
    ['venue/fiserv-forum', 'Fiserv Forum', 'not a link'],
    ['reminders', 'Reminder Settings', 'firstfans://'],
    ['widgets', 'Widgets', 'firstfans://teams/bulls'],
  ];
  for (const [path, heading, malformed] of visits) {
    await fan.tapLink(`firstfans://${path}`);
    await expect(fan.heading(heading)).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/${path}$`));
    await fan.tapLink(malformed);
    await expectHome({ fan, page });
  }
});
