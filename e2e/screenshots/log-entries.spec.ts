import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('first entries', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await openTab(page, 'Log');
  await openTab(page, 'Check-ins');
  await captureScreen(page, 'check-ins-empty');
  await pressButton(page, 'Check in');
  await pressButton(page, 'Save');
  await captureScreen(page, 'check-in-blank');
  await selectOption(page, 'Mood: Good');
  await pressButton(page, 'Save');
  await captureScreen(page, 'check-ins-first');
  await openTab(page, 'Side effects');
  await captureScreen(page, 'side-effects-empty');
  await pressButton(page, 'Log a side effect');
  await pressButton(page, 'Save');
  await captureScreen(page, 'side-effect-errors');
  await pressButton(page, 'Close');
  await openTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');
  await pressButton(page, 'Write an entry');
  await captureScreen(page, 'journal-editor-new');
});

test('check-ins', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await selectOption(page, 'Mood today: Good');
  await captureScreen(page, 'calendar-mood');
  await pressButton(page, 'Add');
  await captureScreen(page, 'calendar-quick-add');
  await pressButton(page, 'Check-in');
  await fillField(page, 'Hours of sleep', '7.5');
  await selectOption(page, 'Sleep quality: Okay');
  await captureScreen(page, 'check-in');
  await pressButton(page, 'Save');
  await openTab(page, 'Log');
  await openTab(page, 'Check-ins');
  await captureScreen(page, 'check-ins');
  await page.getByRole('button', { name: /^Wed, Dec 30/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-ins-history');
});

test('side effects and journal', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/log' });
  await openTab(page, 'Journal');
  await captureScreen(page, 'journal');
  await fillField(page, 'Search', 'marathon');
  await captureScreen(page, 'journal-no-matches');
  await fillField(page, 'Search', 'shoulder');
  await captureScreen(page, 'journal-search');
  await pressButton(page, /^Yesterday/);
  await captureScreen(page, 'journal-editor');
  await pressButton(page, 'Done');
  await openTab(page, 'Side effects');
  await captureScreen(page, 'side-effects');
  await pressButton(page, 'Add: Side effect');
  await captureScreen(page, 'side-effect-new');
  await pressButton(page, 'Close');
  await pressButton(page, /^Headache, Moderate/);
  await captureScreen(page, 'side-effect-edit');
  await pressButton(page, 'Close');
  await pressButton(page, /^It has stopped/);
  await captureScreen(page, 'side-effects-stopped');
});

test('entries of a day', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/day/2027-01-04' });
  await page.getByRole('button', { name: 'Side effect' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-entries');
});

test('entries with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/day/2027-01-07' });
  await page.getByRole('button', { name: 'Side effect', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-entries-long-names');
  await pressButton(page, 'Back');
  await openTab(page, 'Log');
  await openTab(page, 'Side effects');
  await captureScreen(page, 'side-effects-long-names');
  await openTab(page, 'Journal');
  await pressButton(page, /^Yesterday/);
  await page.getByRole('textbox', { name: 'Journal entry' }).pressSequentially('More. ');
  await captureScreen(page, 'journal-editor-too-long');
});

test('editing and deleting entries with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/log' });
  await openTab(page, 'Check-ins');
  await pressButton(page, /^Yesterday/);
  await captureScreen(page, 'check-in-long-note');
  await pressButton(page, 'Delete check-in');
  await captureScreen(page, 'check-in-delete');
  await openApp(page, { path: '/log' });
  await openTab(page, 'Side effects');
  await pressButton(page, 'Add: Side effect');
  await captureScreen(page, 'side-effect-new-long-names');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tingling.*Severe/);
  await captureScreen(page, 'side-effect-edit-long-names');
  await pressButton(page, 'Delete side effect');
  await captureScreen(page, 'side-effect-delete');
  await openApp(page, { path: '/log' });
  await openTab(page, 'Journal');
  await pressButton(page, /^Yesterday/);
  await captureScreen(page, 'journal-editor-at-limit');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'journal-delete');
});

test('invalid sleep hours', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/check-in' });
  await fillField(page, 'Hours of sleep', '25');
  await pressButton(page, 'Save');
  await captureScreen(page, 'check-in-sleep-error');
});

test('invalid side effect timing', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/side-effect' });
  await fillField(page, 'Name', 'Dizziness');
  await selectOption(page, 'Severity: Mild');
  await fillField(page, 'Time', '23:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'side-effect-start-error');
  await page.getByRole('switch', { name: 'Still going on' }).click();
  await fillField(page, 'Time', '07:00');
  await fillField(page, 'Hours', '1.5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'side-effect-duration-error');
});

test('journal after the trial', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/day/2027-01-07' });
  await pressButton(page, /^Journal, /);
  await page.evaluate(() => window.preview.setOptions({ now: '2027-01-25T09:41' }));
  await page.getByRole('textbox', { name: 'Journal entry' }).press('Space');
  await page.getByRole('button', { name: /^Restore/ }).waitFor();
  await pressButton(page, 'Close');
  await captureScreen(page, 'journal-editor-not-saved');
});
