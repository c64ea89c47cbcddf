import { expect, test } from '../support/journey.js';
import { aSponsoredCard } from '../support/records.js';

test('check 2: a team found by searching "bobble" can be followed', async ({ fan }) => {
  await fan.launch('discover');
  await fan.field('Search').fill('bobble');
  await expect(fan.heading('Promotions')).toBeVisible();
  const star = await fan
    .button(/^Follow /)
    .first()
    .getAttribute('aria-label');
  const teamButton = fan.button(new RegExp(`^${star.replace('Follow ', '')} [A-Z][a-z]+ `));
  await teamButton.first().click();
  await expect(fan.tab('Promos')).toBeVisible();
  const nextDay = await fan
    .heading(/^\w{3}, Jan \d+$/)
    .first()
    .textContent();
  await fan.button(star).last().click();

  await fan.goTo('My Teams');
  await expect(teamButton.first()).toContainText(nextDay);
});

test('search waits for two characters and a pause, and takes at most 100', async ({
  fan,
  page,
}) => {
  const queries = [];
  page.on('request', (request) => queries.push(...new URL(request.url()).searchParams.getAll('q')));
  await page.clock.install();
  await fan.launch('discover');
  await expect(fan.heading('Collections')).toBeVisible();

  await page.clock.pauseAt(Date.now() + 60_000);
  for (const [typed, pause] of [
    ['c', 1000],
    ['cubs', 290],
    ['cubs bobblhead', 0],
  ]) {
    await fan.field('Search').fill(typed);
    await page.clock.runFor(pause);
  }
  await page.clock.resume();
  await expect(fan.button('Follow Chicago Cubs')).toBeVisible();
  expect(queries).toEqual(['cubs bobblhead']);

  await fan.field('Search').fill('z'.repeat(120));
  await expect(fan.heading(`No results for “${'z'.repeat(100)}”`)).toBeVisible();
});

test('a slow reply to an old search is dropped', async ({ fan, page }) => {
  await page.route('**/search?q=boston', () => {});
  await fan.launch('discover');
  const asked = page.waitForRequest(/q=boston/);
  await fan.field('Search').fill('boston');
  const slowRequest = await asked;
  await fan.field('Search').fill('seattle');
  await expect(fan.button('Follow Seattle Mariners')).toBeVisible();
  await expect.poll(() => slowRequest.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('a long group of results unfolds on request', async ({ fan }) => {
  await fan.launch('discover');
  await fan.field('Search').fill('chicago');
  await expect(fan.button(/^Follow Chicago/)).toHaveCount(5);
  await fan.button('Show all 8 teams').click();
  await expect(fan.button(/^Follow Chicago/)).toHaveCount(8);
});

test('a venue and a city each open a page', async ({ fan }) => {
  await fan.launch('discover');
  await fan.field('Search').fill('green bay');
  await fan.button(/^Lambeau Field/).click();
  await expect(fan.heading('Lambeau Field')).toBeVisible();
  await fan.button('Back').click();
  await fan.button('Green Bay Green Bay Packers').click();
  await expect(fan.heading('Green Bay')).toBeVisible();
  await expect(fan.text('No promos announced')).toBeVisible();

  await fan.tapLink('firstfans://city/Chicago');
  await expect(fan.button(/^Mascot Bobblehead Night, Chicago Bulls/)).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ geolocation: { latitude: 34.05, longitude: -118.24 }, permissions: ['geolocation'] });

  test('"Nearest first" sorts venues without sending the position', async ({
    fan,
    page,
    server,
  }) => {
    const venue = server.find('venues', 'united-center');
    const far = { ...venue, id: 'far', name: 'Quokka Arena' };
    await server.publish({
      venues: [far, { ...far, id: 'near', name: 'Quokka Bowl', lat: 34.1, lng: -118.24 }],
    });
    await fan.launch('discover');
    await fan.field('Search').fill('quokka');
    await expect(fan.button(/^Quokka/)).toHaveText([/Arena/, /Bowl/]);

    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await fan.checkbox('Nearest first').click();
    await expect(fan.button(/^Quokka/)).toHaveText([/Bowl.*3\.5 mi/, /Arena.*17\d\d mi/]);
    expect(requests).toEqual([]);
  });
});

test('a collection goes by date, and filters by sport and by my teams', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Discover');
  await fan.button('Bobbleheads').click();
  await expect(fan.heading(/Jan 1[34]$/)).toHaveText(['Wed, Jan 13', 'Thu, Jan 14']);

  await fan.checkbox('My teams').click();
  await expect(fan.button(/, Jan \d+, /).first()).toContainText('Mascot Bobblehead Night');
  await expect(fan.button(/, Jan \d+, /).filter({ hasNotText: 'Chicago Bulls' })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Baseball' }).last().click();
  await expect(fan.heading('Nothing coming up')).toBeVisible();
});

test('Home shows two sponsored cards at most, after its content, with no hole for a broken image', async ({
  fan,
  server,
}) => {
  await fan.onboard('Chicago Bulls');
  const cards = fan.link(/^Sponsored: /);
  await expect(cards).toHaveText([/Sponsored/, /Sponsored/]);
  await expect(cards.locator('img')).toHaveCount(2);
  const [card, week] = await Promise.all(
    [cards.first(), fan.heading('Your week')].map((found) => found.boundingBox()),
  );
  expect(card.y).toBeGreaterThan(week.y);

  const { sponsoredCards } = await (await fetch(`${server.url}/catalog`)).json();
  const broken = aSponsoredCard({ id: 'broken', imageUrl: `${server.url}/missing.png` });
  await server.publish(
    { sponsoredCards: [broken] },
    { sponsoredCards: sponsoredCards.map(({ id }) => id) },
  );
  await fan.comeBack();
  await fan.link(`Sponsored: ${broken.title}`).click();
  await expect(cards.locator('img')).toHaveCount(0);
  expect(await fan.handOffs()).toEqual([broken.targetUrl]);
});
