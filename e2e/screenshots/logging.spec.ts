import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { captureTodayDoses } from '../support/capture-today-doses';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

function setClock(page: Page, now: string) {
  return page.evaluate((options) => window.preview.setOptions(options), { now });
}

test('logging after midnight', async ({ page }) => {
  await openApp(page, { sample: 'design', now: '2027-01-08T09:41' });
  await setClock(page, '2027-01-12T00:30');
  await captureTodayDoses(page, 'calendar-last-night', 'Yesterday, Mon, Jan 11');
  await pressButton(page, 'Mark taken: Night blend, 9:30 PM');
  await captureScreen(page, 'choose-dose');
  await pressButton(page, /^Yesterday, 9:30 PM/);
  await captureTodayDoses(page, 'calendar-last-night-taken', 'Taken today');
  await pressButton(page, 'Mark taken: Night blend, 9:30 PM');
  await captureScreen(page, 'taken-early');
});

test('an extra dose beside a missed one', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-09T09:41', path: '/extra-dose' });
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'extra-dose-unlogged-dose');
  await fillField(page, 'Amount taken', '2');
  await pressButton(page, 'Log dose');
  await captureTodayDoses(page, 'calendar-extra-dose', 'Taken 9:41');
  await openApp(page, { now: '2027-01-09T21:36', zone: 'Europe/Berlin', path: '/catch-up' });
  await page.getByText('Last taken 5 h 55 min ago').waitFor();
  await captureScreen(page, 'catch-up-last-taken');
});

test('an extra dose logged as the missed one', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-09T09:41', path: '/extra-dose' });
  await pressButton(page, /^TB-500/);
  await fillField(page, 'Amount taken', '1.5');
  await fillField(page, 'Note', 'End of the vial');
  await pressButton(page, 'Log it');
  await page.getByText('Actual', { exact: true }).waitFor();
  await captureScreen(page, 'dose-edit-from-extra-dose');
});

test('a weekly dose taken late, and undone', async ({ page }) => {
  await openApp(page, { now: '2027-01-05T07:00' });
  await pressButton(page, 'I understand');
  await pressButton(page, 'Plan a cycle');
  await fillField(page, 'Search', 'tb500');
  await pressButton(page, /^TB-500/);
  await fillField(page, 'Amount per dose', '2');
  await selectOption(page, 'Weekly');
  await pressButton(page, 'Add to cycle');
  await pressButton(page, 'Save cycle');
  await page.getByText('Whole cycle').waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await setClock(page, '2027-01-08T09:41');
  await pressButton(page, '1 earlier dose not logged');
  await pressButton(page, /^Mark taken/);
  await pressButton(page, /^Just now/);
  await pressButton(page, 'Move later doses too');
  await pressButton(page, 'Back');
  await captureScreen(page, 'calendar-late-dose');
  await pressButton(page, /^Undo/);
  await captureScreen(page, 'shift-reversal');
  await pressButton(page, 'Keep them moved');

  await pressButton(page, '1 earlier dose not logged');
  await pressButton(page, /^Mark taken/);
  await pressButton(page, /^Just now/);
  await setClock(page, '2027-01-13T09:41');
  await pressButton(page, /^Undo/);
  await captureScreen(page, 'shift-stays');
});
