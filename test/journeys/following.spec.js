import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';
import { aPromotion } from '../support/records.js';

test.use({ catalog: CHICAGO });

const hold = (tile) => tile.click({ delay: 900 });

test('check 1: a fresh install shows the follow prompt and no promo cards', async ({
  fan,
  page,
}) => {
  await fan.onboard();
  await expect(fan.heading('Follow a team to see its promos')).toBeVisible();
  await expect(page.getByText(/Bobblehead|Retro Jersey|Next promo/)).toHaveCount(0);

  await fan.button('Find a team').click();
  await expect(fan.tab('Discover')).toHaveAttribute('aria-selected', 'true');
});

test('onboarding filters by sport and name, and is shown only once', async ({ fan, page }) => {
  await fan.launch();
  await page.getByRole('radio', { name: 'Hockey' }).click();
  await expect(fan.heading('No teams found')).toBeVisible();
  await page.getByRole('radio', { name: 'Basketball' }).click();
  await fan.field('Search teams').fill(' MILW');
  await expect(fan.button('Follow Chicago Bulls')).toBeHidden();
  await fan.button('Follow Milwaukee Bucks').click();
  await fan.button('Continue with 1 team').click();

  await fan.launch();
  await expect(fan.button(/^Next promo: Retro Jersey Night/)).toBeVisible();
});

test('Home shows the next promo, the week, and the best of all teams', async ({ fan }) => {
  await fan.onboard('Chicago Bulls');
  await expect(fan.button(/^Next promo/)).toContainText(
    /Tomorrow.*Mascot Bobblehead Night.*Thu, Jan 14 · 7:00 PM/,
  );
  await expect(fan.text('1 promo')).toBeVisible();
  await expect(fan.button(/^Retro Jersey Night/)).toContainText('Special ticket required');
  await expect(fan.text('Kids Day')).toBeHidden();
});

test('a crowded week folds, and can be narrowed to highlights', async ({ fan, server }) => {
  const promotions = Array.from({ length: 19 }, (_, at) =>
    aPromotion({ id: `extra-${at}`, title: 'Fireworks', date: '2027-01-15' }),
  );
  await server.publish({ promotions });
  await fan.onboard('Chicago Bulls');
  await expect(fan.button('Show all 20')).toBeVisible();
  await fan.checkbox('Highlights').click();
  await expect(fan.button(/^Fireworks|^Show all/)).toHaveCount(0);
  await expect(fan.heading('Your week')).toBeVisible();
});

test('check 3: a removal can be undone for five seconds', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls', 'Milwaukee Bucks');
  await fan.goTo('My Teams');
  const tiles = fan.button(/^(Chicago Bulls|Milwaukee Bucks) Basketball/);

  await hold(tiles.last());
  await expect(tiles).toHaveCount(1);
  await fan.button('Undo').click();
  await expect(tiles).toHaveCount(2);

  await hold(tiles.last());
  await expect(page.getByRole('alert')).toContainText('Removed Milwaukee Bucks');
  await expect(fan.button('Undo')).toBeHidden();
  await expect(tiles).toHaveCount(1);
  expect((await fan.savedState()).follows.teams.map(({ teamId }) => teamId)).toEqual(['bulls']);
});

test('a removal finishes after a restart', async ({ fan }) => {
  await fan.onboard('Chicago Bulls', 'Milwaukee Bucks');
  await fan.goTo('My Teams');
  await fan.button('Unfollow Milwaukee Bucks').click();
  await fan.restart();
  await expect.poll(async () => (await fan.savedState()).follows.teams).toHaveLength(1);
  await expect(fan.button('Undo')).toBeHidden();
});

test('a team has its promos, schedule and venue', async ({ fan }) => {
  await fan.launch('team/bulls');
  await expect(fan.heading(/Jan \d+$/)).toHaveText(['Thu, Jan 14', 'Sun, Jan 24']);

  await fan.tab('Schedule').click();
  await expect(fan.text(/ · (Home|Away)$/)).toHaveText([
    '7:00 PM · Home',
    '7:30 PM · Away',
    'Time TBA · Home',
  ]);
  await expect(fan.text('at Milwaukee Bucks')).toBeVisible();

  await fan.tab('Venue').click();
  await expect(fan.text('Step-free entry at every gate.')).toBeVisible();
});

test('check 10: offline, the cache shows with its age and search is disabled', async ({ fan }) => {
  await fan.onboard('Chicago Bulls');
  await expect(fan.text(/^Updated/)).toBeHidden();
  await fan.goOffline();
  await fan.restart();

  await expect(fan.button(/^Next promo: Mascot Bobblehead Night/)).toBeVisible();
  await expect(fan.text(/^Updated 2:\d\d PM/)).toBeVisible();
  await fan.goTo('Discover');
  await expect(fan.field('Search')).toBeDisabled();
  await expect(fan.text('Search needs a connection')).toBeVisible();
  await fan.button('Jerseys').click();
  await expect(fan.button(/^Retro Jersey Night/)).toBeVisible();

  await fan.goOnline();
  await expect(fan.text(/^Updated/)).toBeHidden();
});
