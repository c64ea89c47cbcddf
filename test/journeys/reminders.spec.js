import AxeBuilder from '@axe-core/playwright';
import { CHICAGO } from '../support/chicago.js';
import { expect, test as base } from '../support/journey.js';
import { findLayoutFaults } from '../support/layoutFaults.js';
import { SIZES } from '../support/sizes.js';

const NINE_TOMORROW = '2027-01-14T15:00:00.000Z';
const BOBBLEHEAD = { bobblehead: NINE_TOMORROW };
const BOTH = { ...BOBBLEHEAD, 'kids-day': '2027-01-24T15:00:00.000Z' };
const COMES_TOMORROW = 'Your reminder comes Thu, Jan 14, around 9:00 AM.';

const test = base.extend({
  phone: async ({ page, fan }, use) => {
    const ask = (method, value) =>
      page.evaluate(
        ([name, given]) => window.preview.services.reminderScheduler[name](given),
        [method, value],
      );
    const pending = async () =>
      Object.fromEntries(
        (await ask('pending')).map(({ promotionId, fireAt }) => [
          promotionId,
          new Date(fireAt).toISOString(),
        ]),
      );
    const toggle = (name) => page.getByRole('switch', { name, exact: true });
    await use({
      ask,
      toggle,
      expectPending: (times) => expect.poll(pending).toEqual(times),
      /** Flips each named switch in the Bulls' reminder sheet. */
      flipInSheet: async (...names) => {
        await fan.button(/^Reminders for Chicago Bulls/).click();
        for (const name of names) await toggle(name).click();
        await fan.button('Close').click();
        await expect(fan.button('Close')).toBeHidden();
      },
      openTools: () => page.evaluate(() => window.preview.openPage('tools')),
    });
  },
});

test.use({ catalog: CHICAGO });

test("check 4: a team's bell sets a reminder for 09:00 venue time", async ({ fan, phone }) => {
  await fan.launch('team/bulls');
  await expect(fan.button('Reminders for Chicago Bulls, Off')).toBeVisible();
  expect(await phone.ask('permission')).toBe('unasked');

  await phone.flipInSheet('Team reminders');
  await phone.expectPending(BOTH);
  await expect(fan.button('Reminders for Chicago Bulls, On')).toBeVisible();
  await fan.button('Unfollow Chicago Bulls').click();
  await phone.expectPending({});
});

test('check 5: highlighted only leaves just the highlighted promo', async ({ fan, phone }) => {
  await fan.launch('team/bulls');
  await phone.flipInSheet('Team reminders', 'Highlighted only');
  await phone.expectPending(BOBBLEHEAD);

  await fan.tapLink('firstfans://promo/bobblehead');
  await expect(fan.text('Your team reminder comes Thu, Jan 14, around 9:00 AM.')).toBeVisible();
  await fan.tapLink('firstfans://promo/kids-day');
  await expect(fan.text(/^No reminder: .* highlighted promos only/)).toBeVisible();
});

test('check 6: "Remind me" works on a muted team', async ({ fan, phone }) => {
  await fan.launch('team/bulls');
  await phone.flipInSheet('Team reminders', 'Mute');
  await expect(fan.button('Reminders for Chicago Bulls, Muted')).toBeVisible();
  await phone.expectPending({});

  await fan.tapLink('firstfans://promo/bobblehead');
  await fan.button('Remind me').click();
  await expect(fan.text(COMES_TOMORROW)).toBeVisible();
  await phone.expectPending(BOBBLEHEAD);
  await fan.button('Reminder on').click();
  await expect(fan.text('No reminder: you muted this team.')).toBeVisible();
  await phone.expectPending({});
});

test('check 7: cancelling a promo cancels its reminder', async ({ fan, phone, server }) => {
  const savedRecords = async () => (await fan.savedState()).reminderLog.records;
  const record = { promotionId: 'bobblehead', scheduledFor: NINE_TOMORROW };
  await fan.launch('promo/bobblehead');
  await fan.button('Remind me').click();
  await expect.poll(savedRecords).toMatchObject([{ ...record, state: 'pending' }]);

  const updatedAt = new Date(server.now()).toISOString();
  await server.edit('promotions', 'bobblehead', { status: 'cancelled', updatedAt });
  await fan.comeBack();
  await expect(fan.text('Cancelled')).toBeVisible();
  await expect(fan.text('No reminder: this promo was cancelled.')).toBeVisible();
  await expect.poll(savedRecords).toMatchObject([{ ...record, state: 'cancelled' }]);
  await phone.expectPending({});
});

test('choices made while permission is denied are armed once it is granted', async ({
  fan,
  phone,
}) => {
  await fan.launch('promo/bobblehead');
  await phone.ask('setPermission', 'denied');
  await fan.button('Remind me').click();
  await expect(fan.text(/^Notifications are off/)).toBeVisible();
  await fan.button('Open Settings').click();
  expect(await fan.handOffs()).toEqual([expect.stringContaining('Settings')]);

  await fan.launch('team/bulls');
  await phone.flipInSheet('Team reminders');
  await fan.button('Reminders for Chicago Bulls, On, but notifications are off').click();
  await expect(fan.button('Open Settings')).toBeVisible();
  await phone.expectPending({});

  await phone.ask('setPermission', 'granted');
  await fan.comeBack();
  await expect(fan.button('Open Settings')).toBeHidden();
  await phone.expectPending(BOTH);
});

test('the global toggle silences all and forgets nothing', async ({ fan, phone }) => {
  await fan.onboard('Chicago Bulls');
  await fan.goTo('My Teams');
  await fan.button('Reminder Settings').click();
  await phone.flipInSheet('Team reminders');
  await expect(fan.text('Notifications are allowed.')).toBeVisible();
  await phone.expectPending(BOTH);

  await phone.toggle('All reminders').click();
  await phone.expectPending({});
  await fan.restart();
  await expect(phone.toggle('All reminders')).not.toBeChecked();
  await phone.toggle('All reminders').click();
  await phone.expectPending(BOTH);
});

test('once the game has started nothing is sent, and the page says why', async ({
  fan,
  phone,
  moveClockTo,
}) => {
  await fan.launch('promo/bobblehead');
  await moveClockTo('2027-01-14T19:30:00-06:00');
  await fan.button('Remind me').click();
  await expect(fan.button('Reminder on')).toBeVisible();
  await expect(fan.text('No reminder: the game has already started.')).toBeVisible();
  expect(await phone.ask('delivered')).toEqual([]);
});

test('a tap on a delivered reminder starts the app on its promotion', async ({ fan, phone }) => {
  await fan.launch('promo/bobblehead');
  await fan.button('Remind me').click();
  await phone.expectPending(BOBBLEHEAD);

  await fan.launch('dev/tools');
  await fan.button('To the next reminder').click();
  await fan.button(/^Chicago Bulls: Mascot Bobblehead Night/).click();
  await expect(fan.heading('Mascot Bobblehead Night')).toBeVisible();
  await expect(fan.text('Your reminder was sent on Thu, Jan 14.')).toBeVisible();
  expect(await phone.ask('delivered')).toHaveLength(1);
});

test('the tools page edits a promo, denies permission and breaks the feed', async ({
  fan,
  phone,
  page,
  server,
}) => {
  await fan.launch('promo/bobblehead');
  await fan.button('Remind me').click();
  await phone.expectPending(BOBBLEHEAD);
  await phone.openTools();
  const pendingList = page.getByRole('region', { name: 'Pending' });

  await fan.button('Cancel it').click();
  await expect(pendingList).toContainText('None');
  await fan.button('A day later').click();
  await expect(pendingList).toContainText('Fri, Jan 15 at 9:00 AM');
  await page.getByLabel('Permission').selectOption('Denied');
  await expect(pendingList).toContainText('None');

  await page.getByLabel('Date and time').fill('2027-02-01T06:00');
  await fan.button('Set the clock').click();
  await expect.poll(() => new Date(server.now()).toISOString()).toMatch(/^2027-02-01T12:0/);
  await fan.button('Break: error 500').click();
  await expect.poll(async () => (await fetch(`${server.url}/catalog`)).status).toBe(500);
});

test.describe('at 200% text on the smallest phone', () => {
  test.use({ textScale: 2, contextOptions: { reducedMotion: 'reduce' } });

  test('the warnings fit and are accessible', async ({ fan, phone, page }) => {
    const expectSound = async () => {
      await expect(fan.button('Open Settings').last()).toBeVisible();
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);
    };
    await page.setViewportSize(SIZES['small-phone']);
    await fan.launch('team/bulls');
    await phone.ask('setPermission', 'denied');
    await phone.flipInSheet('Team reminders');
    await fan.launch('promo/bobblehead');
    await expectSound();
    await fan.launch('reminders');
    await phone.toggle('All reminders').click();
    await expectSound();
    await fan.button(/^Reminders for/).click();
    await expect(fan.button('Turn them on')).toBeVisible();
    await expectSound();
  });
});
