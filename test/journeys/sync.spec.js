import { DAY, MINUTE, SECOND, toIso } from '@firstfans/contract';
import { expect, test } from '../support/journey.js';
import { aGame, aPromotion, aTeam, aVenue } from '../support/records.js';

const UNAVAILABLE = "Can't load promos right now.";
const TITLE = 'Mascot Bobblehead Night';
const TIMEOUT = 15 * SECOND;
const BACKOFF = [1, 2, 4].map((seconds) => seconds * SECOND);

test.use({
  catalog: {
    venues: [aVenue()],
    teams: [aTeam()],
    games: [aGame()],
    promotions: [aPromotion({ date: '2027-02-14' })],
  },
});

const nextPromo = (fan, title = TITLE) => fan.button(new RegExp(`^Next promo: .*${title}`));

/** Stops the page's clock, and notes when each catalog request starts and ends by it. */
const timeRequests = async (page) => {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
  await page.evaluate(() => {
    const { catalogClient } = window.preview.services;
    const { fetchCatalog } = catalogClient;
    window.moments = [];
    const note = () => window.moments.push(Date.now());
    catalogClient.fetchCatalog = (since) => note() && fetchCatalog(since).finally(note);
  });
};

/** Runs the stopped clock through one failing refresh, checking each wait to the millisecond. */
const expectThreeRetries = async (page, fault) => {
  const moments = () => page.evaluate(() => window.moments);
  const attempt = fault === 'timeout' ? TIMEOUT : 0;
  const waits = [attempt, ...BACKOFF.flatMap((pause) => [pause, attempt])];
  for (const [index, wait] of [...waits, MINUTE].entries()) {
    await expect.poll(moments).toHaveLength(index + 1 + (wait === 0));
    await page.clock.runFor(wait);
  }
  const all = await moments();
  expect(all.slice(1).map((moment, index) => moment - all[index])).toEqual(waits);
  await page.clock.resume();
};

for (const fault of ['error 500', 'timeout', 'login page', 'cut off']) {
  test(`${fault} with no cache: 3 retries, a message, then Try again`, async ({
    fan,
    page,
    server,
  }) => {
    await page.clock.install();
    server.setFault(fault);
    await fan.launch();
    await expect(fan.button('Skip')).toBeVisible();
    const hasGivenUp = () =>
      page.clock.fastForward(TIMEOUT).then(() => fan.text(UNAVAILABLE).isVisible());
    await expect.poll(hasGivenUp, { intervals: [100] }).toBe(true);

    await timeRequests(page);
    await fan.button('Try again').click();
    await expectThreeRetries(page, fault);
    await expect(fan.text(UNAVAILABLE)).toBeVisible();

    server.setFault();
    await fan.button('Try again').click();
    await expect(fan.button('Follow Chicago Bulls')).toBeVisible();
  });

  test(`${fault} with a cache: 3 retries, and the cache stays whole`, async ({
    fan,
    page,
    server,
  }) => {
    await page.clock.install();
    await fan.onboard('Chicago Bulls');
    server.setFault(fault);
    await timeRequests(page);
    await fan.comeBack();
    await expectThreeRetries(page, fault);
    await expect(fan.text(/^Updated .*2:\d\d PM/)).toBeVisible();
    await expect(nextPromo(fan)).toBeVisible();

    await server.edit('promotions', 'bobblehead', { title: 'Renamed Night' });
    server.setFault();
    await fan.button('Retry').click();
    await expect(nextPromo(fan, 'Renamed Night')).toBeVisible();
    await expect(fan.text(/^Updated /)).toBeHidden();

    server.setFault(fault);
    await fan.restart();
    await expect(nextPromo(fan, 'Renamed Night')).toBeVisible();
  });
}

test('a first launch never flashes the failure message', async ({ fan, page }) => {
  await page.addInitScript(() => {
    window.drawn = '';
    const note = () => (window.drawn += document.body?.textContent);
    new MutationObserver(note).observe(document, { childList: true, subtree: true });
  });
  await fan.launch();
  await expect(fan.button('Follow Chicago Bulls')).toBeVisible();
  expect(await page.evaluate(() => window.drawn)).not.toContain(UNAVAILABLE);
});

test('an empty feed with no cache lists no teams, and can be skipped', async ({ fan, server }) => {
  server.setFault('empty');
  await fan.launch();
  await expect(fan.text('No teams found')).toBeVisible();
  await fan.button('Skip').click();
  await expect(fan.text('Follow a team to see its promos').first()).toBeVisible();
});

test('an empty feed replaces the cache, and the follows outlast it', async ({ fan, server }) => {
  await fan.onboard('Chicago Bulls');
  await expect(nextPromo(fan)).toBeVisible();
  server.setFault('empty');
  await fan.comeBack();
  await expect(nextPromo(fan)).toBeHidden();
  server.setFault();
  await fan.restart();
  await expect(nextPromo(fan)).toBeVisible();
});

test('news arrives on launch, on coming back and on reconnecting', async ({ fan, server }) => {
  await fan.onboard('Chicago Bulls');
  const reconnect = async () => {
    await fan.goOffline();
    await expect(fan.text(/^Updated .*Offline$/)).toBeVisible();
    await fan.goOnline();
  };
  for (const [title, act] of Object.entries({
    One: fan.restart,
    Two: fan.comeBack,
    Three: reconnect,
  })) {
    await server.edit('promotions', 'bobblehead', { title });
    await act();
    await expect(nextPromo(fan, title)).toBeVisible();
  }
});

test('a cache over 7 days old is not shown, but the follows stay', async ({
  fan,
  server,
  moveClockTo,
}) => {
  await fan.onboard('Chicago Bulls');
  const expiry = server.now() + 7 * DAY;
  await fan.goOffline();
  await moveClockTo(toIso(expiry - 10 * MINUTE));
  await fan.restart();
  await expect(nextPromo(fan)).toBeVisible();
  await expect(fan.text(/^Updated .*Jan 13/)).toBeVisible();

  await moveClockTo(toIso(expiry + MINUTE));
  await expect(fan.text(UNAVAILABLE)).toBeVisible();
  await fan.restart();
  await expect(fan.text(UNAVAILABLE)).toBeVisible();
  await fan.goOnline();
  await expect(nextPromo(fan)).toBeVisible();
});
