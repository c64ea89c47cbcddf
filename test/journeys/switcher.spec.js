import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';

test.use({ catalog: CHICAGO, contextOptions: { reducedMotion: 'reduce' } });

const gamesIn = (page) => page.getByRole('dialog').getByRole('button', { name: / (vs|at) / });

test('a chosen game lasts across restarts, with a way back to the next one', async ({
  fan,
  page,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await fan.checkbox('Plan parking').click();
  await fan.button('Switch game').click();
  await expect(gamesIn(page)).toHaveText([/Timberwolves.*1 promo.*1 of 4 done/, /Utah Jazz/]);
  await gamesIn(page).last().click();

  await fan.restart();
  await expect(fan.text('vs Utah Jazz')).toBeVisible();
  await fan.button('Back to next game').click();
  await expect(fan.text('vs Minnesota Timberwolves')).toBeVisible();
});

test('a game between two followed teams is listed once, with one checklist', async ({
  fan,
  page,
}) => {
  await fan.onboard('Chicago Bulls', 'Milwaukee Bucks');
  await fan.goTo('Game Day');
  await fan.button('Switch game').click();
  await fan.checkbox('Away games').click();
  await expect(gamesIn(page)).toHaveText([/Timberwolves/, /Bucks vs Chicago Bulls/, /Utah Jazz/]);
  await page.getByRole('radio', { name: 'Milwaukee Bucks' }).click();
  await expect(gamesIn(page)).toHaveCount(1);
  await gamesIn(page).click();
  await fan.checkbox('Buy the special ticket').click();

  await fan.tapLink('firstfans://team/bulls');
  await fan.tab('Schedule').click();
  await fan.button(/^Plan this game, at Milwaukee Bucks/).click();
  await expect(fan.button(/^Retro Jersey Night/)).toContainText('Special ticket required');
  await expect(fan.checkbox('Buy the special ticket')).toBeChecked();
});

test('with only away games, the empty state opens the switcher on them', async ({
  fan,
  page,
  server,
}) => {
  await server.publish({}, { games: ['bulls-jan-14', 'bulls-jan-24'] });
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await expect(fan.heading('No upcoming home games.')).toBeVisible();
  await fan.button('See away games').click();
  await gamesIn(page).click();
  await expect(fan.heading('Fiserv Forum')).toBeVisible();
});

test('a sheet holds focus, and closes by Escape, backdrop, drag and Back', async ({
  fan,
  page,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  const sheet = page.getByRole('dialog', { name: 'Switch game' });

  const ways = [
    async () => {
      for (let presses = 0; presses < 8; presses += 1) await page.keyboard.press('Tab');
      await expect(sheet.locator(':focus')).toHaveCount(1);
      await page.keyboard.press('Escape');
      await expect(fan.button('Switch game')).toBeFocused();
    },
    () => page.mouse.click(20, 20),
    async () => {
      const { x, y } = await fan.heading('Switch game').boundingBox();
      await page.mouse.move(x + 50, y + 5);
      await page.mouse.down();
      await page.mouse.move(x + 50, y + 200, { steps: 8 });
      await page.mouse.up();
    },
    () => page.goBack(),
  ];
  for (const close of ways) {
    await fan.button('Switch game').click();
    await expect(sheet).toBeVisible();
    await close();
    await expect(sheet).toBeHidden();
  }
});
