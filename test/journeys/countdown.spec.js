import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';

test.use({ catalog: CHICAGO });

const expectCountdown = (page, sentence) =>
  expect(page.getByRole('timer')).toHaveAccessibleName(sentence);

test("a parent's whole trip, offline from the gate on", async ({ fan, page, moveClockTo }) => {
  await fan.onboard('Chicago Bulls');
  await fan.button(/^Next promo/).click();
  await fan.button('Plan this game').click();

  await moveClockTo('2027-01-14T00:30:00Z');
  await expectCountdown(page, 'The game starts in 1 day 30 minutes.');
  await expect(page.getByRole('timer')).toHaveText('1Day00Hours30Minutes');
  await expect(fan.button(/^Mascot Bobblehead Night/)).toContainText('First 10,000 fans');
  await fan.checkbox('Tickets on your phone').click();
  await fan.checkbox('Check the bag policy').click();

  await moveClockTo('2027-01-14T22:10:00Z');
  await expect(fan.text('Today · Gates open in 1 h 20 min')).toBeVisible();
  await fan.button('Share the plan').click();
  await fan.button('Parking').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Directions to Lot C' }).click();
  await fan.button('Close').click();
  expect(await fan.handOffs()).toEqual([
    `Chicago Bulls vs Minnesota Timberwolves
Thu, Jan 14 · 7:00 PM · Gates 5:30 PM · United Center

Promos
• Mascot Bobblehead Night · First 10,000 fans
Teams can change or cancel promos; check with the team.

Still to do
• Arrive early for the giveaway
• Plan parking`,
    expect.stringContaining('41.8822,-87.6742'),
  ]);

  await fan.goOffline();
  await fan.restart();
  await moveClockTo('2027-01-14T23:35:00Z');
  await expectCountdown(page, 'The game starts in 1 hour 25 minutes, and the gates are open.');
  await expect(fan.text('2 of 4 done')).toBeVisible();
  await fan.checkbox('Plan parking').click();
  await fan.checkbox('Arrive early for the giveaway').click();
  await expect(fan.text('All set')).toBeVisible();

  await moveClockTo('2027-01-15T01:45:00Z');
  await expectCountdown(page, 'The game is under way.');
  await fan.field('Filter stands').fill('tacos');
  await expect(page.getByRole('group')).toHaveText([
    /^104ATaco Stand100 Level/,
    /^318Upper Cantina300 Level/,
  ]);

  await moveClockTo('2027-01-15T05:00:00Z');
  await expectCountdown(page, 'The game is in 10 days, at a time to be announced.');
  await expect(page.getByRole('timer')).toHaveText('10DaysTime TBAStart');
});

test('the countdown changes on the minute by itself, and rests while hidden', async ({
  fan,
  page,
  moveClockTo,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await moveClockTo('2027-01-15T00:49:58Z');
  await expectCountdown(page, /in 10 minutes/);

  await fan.goTo('Home');
  await expect(page.getByRole('timer')).toBeHidden();
  await moveClockTo('2027-01-15T00:55:00Z');
  await expect(page.locator('[role=timer]')).toHaveAttribute('aria-label', /in 10 minutes/);
  await fan.goTo('Game Day');
  await expectCountdown(page, /in 5 minutes/);
});

test('times name their zone as soon as the app wakes in another', async ({ fan, page }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await page.evaluate(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function inDenver() {
      return { ...resolvedOptions.call(this), timeZone: 'America/Denver' };
    };
  });
  await fan.comeBack();
  await expect(
    fan.text('Thu, Jan 14 · 7:00 PM CST · Gates 5:30 PM CST · United Center'),
  ).toBeVisible();
});

test('a postponed game is skipped and explained, and comes back with its checklist', async ({
  fan,
  server,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.button(/^Next promo/).click();
  await fan.button('Plan this game').click();
  await fan.checkbox('Plan parking').click();

  await server.edit('games', 'bulls-jan-14', { status: 'postponed' });
  await fan.comeBack();
  await expect(fan.text(/Timberwolves on Thu, Jan 14 was postponed/)).toBeVisible();
  await expect(fan.text('vs Utah Jazz')).toBeVisible();
  await expect(fan.checkbox('Plan parking')).not.toBeChecked();

  const newDate = {
    date: '2027-01-20',
    startUtc: '2027-01-21T01:00:00.000Z',
    gatesOpenUtc: undefined,
  };
  await server.edit('games', 'bulls-jan-14', { status: 'scheduled', ...newDate });
  await fan.comeBack();
  await expect(fan.text('Wed, Jan 20 · 7:00 PM · United Center')).toBeVisible();
  await expect(fan.checkbox('Plan parking')).toBeChecked();
});

test('check 9: a checked venue gives a source link and read date for each topic', async ({
  fan,
  page,
}) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('Game Day');
  await fan.link('Bag policy source, example.com').click();
  await fan.link('Parking source, example.com').click();
  expect(await fan.handOffs()).toEqual([
    'https://www.example.com/bags',
    'https://example.com/parking',
  ]);
  await expect(fan.text(/^Read /)).toHaveText([
    'Read Jan 4, 2027',
    'Read Jan 6, 2027',
    'Read Jan 5, 2027',
  ]);

  await expect(fan.text(/from the venue/)).toHaveText([
    '0.1 mi from the venue · Cards only',
    '0.3 mi from the venue',
  ]);
  await expect(page.getByRole('group')).toHaveText([/^9Tap/, /^104Corner/, /^104ATaco/]);
});

test('an unchecked venue still has Directions, and a failure says so', async ({ fan, page }) => {
  await fan.onboard('Milwaukee Bucks');
  await fan.goTo('Game Day');
  await expect(fan.heading('Venue details not yet verified')).toBeVisible();
  await fan.button('Directions').click();
  await fan.button(/^Look up parking nearby/).click();
  expect(await fan.handOffs()).toEqual([
    expect.stringContaining('daddr=43.0451,-87.9172'),
    expect.stringMatching(/parking.*43.0451,-87.9172/),
  ]);

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No maps app.');
    };
  });
  await fan.button('Directions').click();
  await expect(page.getByRole('alert')).toHaveText("Couldn't open a maps app on this device.");
});
