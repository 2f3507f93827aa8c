import { fillField, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { captureTodayDoses } from '../support/capture-today-doses';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('first launch and empty tabs', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'first-launch');
  await pressButton(page, 'I understand');
  await captureScreen(page, 'calendar-empty');
  await openTab(page, 'Cycles');
  await captureScreen(page, 'cycles-empty');
});

test('calendar', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await captureScreen(page, 'calendar');
  await pressButton(page, 'Add');
  await captureScreen(page, 'calendar-add');
});

test('calendar on a day without doses, near the end of a cycle', async ({ page }) => {
  await openApp(page, { sample: 'design', account: 'purchased' });
  await openApp(page, { now: '2027-01-30T09:41' });
  await captureScreen(page, 'calendar-next-dose');
  await openApp(page, { now: '2027-01-28T21:45' });
  await captureScreen(page, 'calendar-ending');
});

test('day detail and its sheets', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/day/2027-01-08' });
  await captureScreen(page, 'day');
  await pressButton(page, /^BPC-157/);
  await captureScreen(page, 'dose-edit');
  await fillField(page, 'Amount taken', '300');
  await captureScreen(page, 'dose-edit-other-amount');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-changes');
  await pressButton(page, 'Discard');
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'dose-upcoming');
  await pressButton(page, /^Reschedule/);
  await captureScreen(page, 'reschedule');
  await fillField(page, 'Date', '2027-01-11');
  await captureScreen(page, 'reschedule-same-day');
});

test('extra dose', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/extra-dose' });
  await captureScreen(page, 'extra-dose-items');
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'extra-dose');
});

test('catching up', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-10T09:41', path: '/catch-up' });
  await captureScreen(page, 'catch-up');
  await pressButton(page, /^Mark taken: TB-500/);
  await captureScreen(page, 'taken-time');
  await pressButton(page, /^Just now/);
  await pressButton(page, 'Skip all');
  await captureScreen(page, 'catch-up-done');
});

test('doses with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names' });
  await captureScreen(page, 'calendar-long-names');
  await pressButton(page, /^Thursday, January 7/);
  await captureScreen(page, 'day-long-names');
  await pressButton(page, /^Compounded.*7:00 AM,/);
  await captureScreen(page, 'dose-edit-long-names');
});

test('logging a due dose from its sheet', async ({ page }) => {
  await openApp(page, { sample: 'design', now: '2027-01-08T10:05' });
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'dose-due');
  await pressButton(page, 'Other amount, time or note');
  await captureScreen(page, 'dose-due-form');
  await pressButton(page, 'Mark taken');
  await pressButton(page, /^TB-500/);
  await fillField(page, 'Note', 'Left side');
  await pressButton(page, 'Undo');
  await captureScreen(page, 'dose-undo-confirmation');
});

test('a dose of another day that was taken today', async ({ page }) => {
  await openApp(page, { sample: 'design', account: 'purchased' });
  await openApp(page, { now: '2027-01-30T09:41', path: '/day/2027-01-25' });
  await pressButton(page, /^Mark taken: TB-500/);
  await pressButton(page, /^Just now/);
  await pressButton(page, 'Back');
  await captureTodayDoses(page, 'calendar-other-date-dose', 'Planned for Mon, Jan 25');
  await pressButton(page, 'Today');
  await captureScreen(page, 'day-other-date-dose');
});

test('a dose soon after the last one', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await pressButton(page, /^TB-500/);
  await pressButton(page, /^Reschedule/);
  await fillField(page, 'Date', '2027-01-10');
  await captureScreen(page, 'reschedule-short-interval');
  await pressButton(page, /^Move to/);
  await page.evaluate(() => window.preview.setOptions({ now: '2027-01-10T10:05' }));
  await pressButton(page, /^Mark taken: TB-500/);
  await page.evaluate(() => window.preview.setOptions({ now: '2027-01-11T10:05' }));
  await captureTodayDoses(page, 'calendar-short-interval', 'Last taken yesterday');
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'dose-short-interval');
});

test('calendar before and after a cycle', async ({ page }) => {
  await openApp(page, { sample: 'design', account: 'purchased' });
  await openApp(page, { now: '2027-02-26T09:41', path: '/day/2027-01-29' });
  await pressButton(page, /^Reschedule: TB-500/);
  await fillField(page, 'Date', '2027-03-01');
  await fillField(page, 'Time', '08:00');
  await pressButton(page, /^Move to/);
  await pressButton(page, 'Back');
  await captureTodayDoses(page, 'calendar-next-doses', 'TB-500 · 2 mg');
  await openApp(page, { now: '2027-07-01T09:41' });
  await captureTodayDoses(
    page,
    'calendar-cycle-ended',
    'The last dose of Spring block was planned',
  );
});
