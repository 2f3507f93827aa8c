import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

function getFirstReminderTime(page: Page) {
  return page.evaluate(() => {
    const [reminder] = window.preview.services.notifications.scheduled;
    return reminder && new Date(reminder.instant).toISOString();
  });
}

test('a new user gets reminders, reaches the end of the trial and buys the app', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-08T07:00', notifications: 'undetermined' });
  await pressButton(page, 'I understand');

  await test.step('plan a cycle and choose a lead time', async () => {
    await pressButton(page, 'Plan a cycle');
    await fillField(page, 'Search', 'bpc 157');
    await pressButton(page, /^BPC-157/);
    await fillField(page, 'Amount per dose', '250');
    await pressButton(page, 'Add to cycle');
    await pressButton(page, 'Save cycle');
    await expect.poll(() => getFirstReminderTime(page)).toBe('2027-01-08T13:00:00.000Z');

    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await pressButton(page, /^Remind me/);
    await selectOption(page, '10 min before');
    await expect(page.getByText('Today, 7:50 AM')).toBeVisible();
    await expect.poll(() => getFirstReminderTime(page)).toBe('2027-01-08T12:50:00.000Z');
  });

  await test.step('buy the app to log a dose after the trial', async () => {
    await openApp(page, { now: '2027-01-23T08:05' });
    await pressButton(page, 'Close');
    await pressButton(page, /^Mark taken: BPC-157/);
    await pressButton(page, 'Buy for $14.99');
    await pressButton(page, 'Continue');
    await pressButton(page, /^Mark taken: BPC-157/);
    await expect(page.getByText('Taken 8:05 AM')).toBeVisible();
  });

  await test.step('log a dose on a later launch without the store', async () => {
    await openApp(page, { now: '2027-01-24T08:10', store: 'unavailable' });
    await pressButton(page, /^Mark taken: BPC-157/);
    await expect(page.getByText('Taken 8:10 AM')).toBeVisible();
  });
});

test('a store account that owns the app can edit long after the trial', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await openApp(page, { now: '2027-06-01T09:41', account: 'purchased', path: '/editor/blend' });

  await expect(page.getByRole('button', { name: 'Save blend' })).toBeVisible();
});

test("a reminder's day opens after the app lock, above a form that keeps its input", async ({
  page,
}) => {
  await openApp(page, { sample: 'design', path: '/settings' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await openApp(page, { path: '/editor/blend' });
  await fillField(page, 'Name', 'Travel blend');

  await page.evaluate(() => {
    window.preview.setAppState('background');
    window.preview.advanceMinutes(5);
    window.preview.setOptions({ passcode: 'rejected' });
    window.preview.services.notifications.tapNotification({ date: '2027-01-09' });
    window.preview.setAppState('active');
  });
  await expect(page.getByRole('heading')).toHaveText(['Planner is locked']);
  await page.evaluate(() => window.preview.setOptions({ passcode: 'accepted' }));
  await pressButton(page, 'Unlock Planner');

  await expect(page.getByRole('heading', { name: 'Saturday, Jan 9' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Travel blend');
});
