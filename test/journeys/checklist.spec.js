import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';

test.use({ catalog: CHICAGO });

test.beforeEach(async ({ fan }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
});

const add = async (fan, text) => {
  await fan.field('Add an item').fill(text);
  await fan.field('Add an item').press('Enter');
};

const actOn = async (fan, text, action) => {
  await fan.button(`Edit or delete ${text}`).click();
  await fan.button(action).click();
};

const switchTo = async (fan, opponent) => {
  await fan.button('Switch game').click();
  await fan.button(new RegExp(`^Chicago Bulls vs ${opponent}`)).click();
  await expect(fan.text(`vs ${opponent}`)).toBeVisible();
};

test('check 12: an added item stays, checked, after a restart', async ({ fan }) => {
  await add(fan, 'Bring ticket');
  await fan.checkbox('Bring ticket').click();
  await fan.restart();
  await expect(fan.checkbox('Bring ticket')).toBeChecked();
  await expect(fan.text('1 of 5 done')).toBeVisible();
});

test('an item can be edited, and deleted with undo; a deleted default stays deleted', async ({
  fan,
}) => {
  await fan.button('Edit or delete Plan parking').click();
  await fan.field('Item text').fill('  Take the train ');
  await fan.button('Save').click();
  await fan.checkbox('Take the train').click();

  await actOn(fan, 'Take the train', 'Delete');
  await expect(fan.checkbox('Take the train')).toBeHidden();
  await fan.button('Undo').click();
  await expect(fan.checkbox('Take the train')).toBeChecked();

  await actOn(fan, 'Check the bag policy', 'Delete');
  await fan.restart();
  await expect(fan.text('1 of 3 done')).toBeVisible();
  await expect(fan.checkbox('Check the bag policy')).toBeHidden();
});

test('an item kept for every game shows unticked on the others until it is let go', async ({
  fan,
}) => {
  await add(fan, 'Ear protection');
  await fan.checkbox('Ear protection').click();
  await actOn(fan, 'Ear protection', 'Keep for every game');
  await switchTo(fan, 'Utah Jazz');
  await expect(fan.checkbox('Ear protection')).not.toBeChecked();
  await expect(fan.checkbox('Ear protection')).toContainText('Every game');

  await switchTo(fan, 'Minnesota Timberwolves');
  await actOn(fan, 'Ear protection', 'Stop keeping for every game');
  await expect(fan.checkbox('Ear protection')).toBeChecked();
  await switchTo(fan, 'Utah Jazz');
  await expect(fan.checkbox('Ear protection')).toBeHidden();
});

test('each limit has its message, and keeps what was typed', async ({ fan, page }) => {
  const expectRefusal = async (text, message) => {
    await add(fan, text);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(fan.field('Add an item')).toHaveValue(text);
  };
  await expectRefusal('   ', 'Type 1 to 80 characters.');
  await expectRefusal('x'.repeat(81), 'Keep it to 80 characters or fewer.');

  await add(fan, '👨‍👩‍👧‍👦'.repeat(80));
  for (let count = 6; count <= 30; count += 1) {
    await page.keyboard.insertText(`Item ${count}`);
    await page.keyboard.press('Enter');
  }
  await expect(fan.text('0 of 30 done')).toBeVisible();
  await expect(fan.field('Add an item')).toBeInViewport({ ratio: 1 });
  await expectRefusal('One too many', 'A game holds up to 30 items.');
});

test('the field stays in view when a keyboard takes half the height', async ({ fan, page }) => {
  await fan.field('Add an item').click();
  await page.setViewportSize({ ...page.viewportSize(), height: 500 });
  await expect(fan.field('Add an item')).toBeInViewport({ ratio: 1 });
  await expect(fan.field('Add an item')).toBeFocused();
});
