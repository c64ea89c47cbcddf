import { CHICAGO } from '../support/chicago.js';
import { expect, test } from '../support/journey.js';

test.use({ catalog: CHICAGO });

test('check 8: missing details are said to be missing', async ({ fan }) => {
  await fan.launch('promo/kids-day');
  await expect(fan.text('Sun, Jan 24 · Time TBA')).toBeVisible();
  await expect(fan.text('Eligibility not stated')).toBeVisible();
  await expect(fan.text('Teams can change or cancel promos; check with the team.')).toBeVisible();
});

test('Open, the partner links and Share hand over the right things', async ({ fan }) => {
  await fan.launch('promo/bobblehead');
  await fan.button('Open').click();
  for (const name of ['Tickets', 'Parking', 'Gear'])
    await fan.link(`${name}, partner link`).click();
  await fan.button('Share').click();

  expect(await fan.handOffs()).toEqual([
    'https://example.com/promotions',
    'https://example.com/tickets',
    'https://example.com/lot-k',
    'https://example.com/gear',
    [
      'Mascot Bobblehead Night',
      'Chicago Bulls vs Minnesota Timberwolves',
      'Thu, Jan 14 · 7:00 PM · United Center, Chicago',
      'What you get: Mascot bobblehead',
      'Who gets one: First 10,000 fans',
      'Teams can change or cancel promos; check with the team.',
      'https://example.com/promotions',
    ].join('\n'),
  ]);
});

test('Cancelled is listed for 24 hours, and Changed is worn for 72', async ({
  fan,
  server,
  moveClockTo,
}) => {
  const updatedAt = '2027-01-13T12:00:00.000Z';
  await server.edit('promotions', 'bobblehead', { status: 'cancelled', updatedAt });
  await server.edit('promotions', 'kids-day', { status: 'changed', updatedAt });
  await fan.launch('team/bulls');

  await moveClockTo('2027-01-14T11:50:00Z');
  await expect(fan.button(/^Mascot Bobblehead Night/)).toContainText('Cancelled');
  await moveClockTo('2027-01-14T12:00:00Z');
  await expect(fan.button(/^Mascot Bobblehead Night/)).toBeHidden();

  await moveClockTo('2027-01-16T11:50:00Z');
  await expect(fan.button(/^Kids Day/)).toContainText('Changed');
  await moveClockTo('2027-01-16T12:00:00Z');
  await expect(fan.button(/^Kids Day/)).not.toContainText('Changed');
});

test("a postponed game's promo says so and is not the next promo", async ({ fan, server }) => {
  await fan.onboard('Chicago Bulls');
  await server.edit('games', 'bulls-jan-14', { status: 'postponed' });
  await fan.comeBack();
  await expect(fan.button(/^Next promo: Kids Day/)).toBeVisible();
  await expect(fan.button(/^Mascot Bobblehead Night/)).toContainText('Game postponed');
});

test.describe('in Tokyo, where it is already the next day', () => {
  test.use({ timezoneId: 'Asia/Tokyo', now: '2027-01-14T20:00:00Z' });

  test("days and times are still the venue's, with its zone named", async ({ fan }) => {
    await fan.onboard('Chicago Bulls');
    await expect(fan.button(/^Next promo/)).toContainText(/Today.*Thu, Jan 14 · 7:00 PM CST/);
  });
});
