import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen, keepTextInView } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

const LATE_DOSE_TIME = '2027-02-21T09:00';

/** Starts in the item picker, and adds 28 days of a weekly item from `startDay` of the cycle. */
async function addWeeklyItem(page: Page, amount: string, startDay = '1') {
  await fillField(page, 'Search', 'Semaglutide');
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Amount per dose', amount);
  await selectOption(page, 'Weekly');
  await fillField(page, 'Starts on', startDay);
  await pressButton(page, 'Add to cycle');
}

/** Leaves the editor open on a weekly cycle from 02-01, with the clock at `LATE_DOSE_TIME`. */
async function draftWeeklyCycle(page: Page) {
  await openApp(page, { now: LATE_DOSE_TIME });
  await pressButton(page, 'I understand');
  await pressButton(page, 'Plan a cycle');
  await addWeeklyItem(page, '0.25');
  await fillField(page, 'Start date', '2027-02-01');
}

async function saveNewCycle(page: Page) {
  await pressButton(page, 'Save cycle');
  await page.getByRole('button', { name: 'Edit plan' }).waitFor();
}

/** Takes the dose of 02-15 six days late, which opens the preview of a shift. */
async function takeLateDose(page: Page) {
  await openApp(page, { now: LATE_DOSE_TIME, path: '/day/2027-02-15' });
  await pressButton(page, /^Mark taken/);
  await pressButton(page, /^Just now/);
}

test('new back-dated cycle with amount steps', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycles' });
  await pressButton(page, 'New cycle');
  await captureScreen(page, 'item-picker');
  await fillField(page, 'Search', 'no such item');
  await captureScreen(page, 'item-picker-no-match');
  await fillField(page, 'Search', 'ozempic');
  await pressButton(page, /^Semaglutide/);
  await captureScreen(page, 'component-new');
  await selectOption(page, 'On and off');
  await pressButton(page, 'Add to cycle');
  await captureScreen(page, 'component-errors');
  await fillField(page, 'Amount per dose', '0.25');
  await selectOption(page, 'Weekly');
  await fillField(page, 'Lasts', '84');
  await pressButton(page, 'Change the amount later');
  await fillField(page, 'First day of step 2', '15');
  await fillField(page, 'Amount of step 2', '0.5');
  await keepTextInView(page, /^Week 3/);
  await captureScreen(page, 'component-steps');
  await pressButton(page, 'Add to cycle');
  await fillField(page, 'Start date', '2026-12-28');
  await captureScreen(page, 'cycle-editor-new');
  await pressButton(page, 'Save cycle');
  await captureScreen(page, 'timeline-backdated');
});

test('running weekly item with amount steps', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/cycle' });
  await fillField(page, 'Search', 'Semaglutide');
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Amount per dose', '0.25');
  await selectOption(page, 'Weekly');
  await selectOption(page, 'Monday');
  await fillField(page, 'Lasts', '84');
  await captureScreen(page, 'component-weekday');
  await pressButton(page, 'Change the amount later');
  await fillField(page, 'First day of step 2', '15');
  await fillField(page, 'Amount of step 2', '0.5');
  await pressButton(page, 'Add to cycle');
  await fillField(page, 'Start date', '2026-12-11');
  await pressButton(page, 'Save cycle');
  await pressButton(page, /^Mark 4 earlier/);
  await pressButton(page, 'Mark as taken');
  await pressButton(page, 'Edit plan');
  await pressButton(page, /^Semaglutide, 0.25/);
  await captureScreen(page, 'component-current-amount');
  await pressButton(page, 'Change this step');
  await expect(page.getByLabel('Amount of step 2')).toBeFocused();
  await fillField(page, 'Amount of step 2', '0.4');
  await fillField(page, 'Next dose', '2027-01-13');
  await captureScreen(page, 'component-next-dose');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cycle');
  await captureScreen(page, 'plan-preview-shift');
});

test('plan edit', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Edit plan');
  await captureScreen(page, 'cycle-editor');
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'component');
  await selectOption(page, 'Weekly');
  await selectOption(page, 'mcg');
  await captureScreen(page, 'component-new-schedule');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cycle');
  await captureScreen(page, 'plan-preview');
});

test("shift that moves the item's later component", async ({ page }) => {
  await draftWeeklyCycle(page);
  await pressButton(page, 'Add peptide or blend');
  await addWeeklyItem(page, '0.5', '29');
  await saveNewCycle(page);
  await takeLateDose(page);
  await captureScreen(page, 'plan-preview-late-dose');
  await keepTextInView(page, /^Now starts/);
  await captureScreen(page, 'plan-preview-successor');
});

test('shift that ends a day before the next cycle', async ({ page }) => {
  await draftWeeklyCycle(page);
  await saveNewCycle(page);
  await pressButton(page, 'Repeat cycle');
  await saveNewCycle(page);
  await takeLateDose(page);
  await keepTextInView(page, /^The last dose is on/);
  await captureScreen(page, 'plan-preview-short-gap');
});

test('extension onto the day of a moved dose', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await pressButton(page, /^TB-500/);
  await pressButton(page, /^Reschedule/);
  await fillField(page, 'Date', '2027-02-01');
  await pressButton(page, /^Move to/);
  await openTab(page, 'Cycles');
  await pressButton(page, /^Winter recovery/);
  await pressButton(page, 'Extend');
  await selectOption(page, 'TB-500');
  await fillField(page, 'Extend by', '1');
  await pressButton(page, 'Review extension');
  await page.getByText(/^This adds a dose/).waitFor();
  await captureScreen(page, 'plan-preview-moved-dose');
});

test('extension after a late last dose', async ({ page }) => {
  await draftWeeklyCycle(page);
  await saveNewCycle(page);
  await openApp(page, { now: '2027-02-27T09:00', path: '/day/2027-02-22' });
  await pressButton(page, /^Mark taken/);
  await pressButton(page, /^Just now/);
  await pressButton(page, 'Back');
  await keepTextInView(page, /was planned for/);
  await captureScreen(page, 'calendar-late-last-dose');
  await openTab(page, 'Cycles');
  await pressButton(page, /^February cycle/);
  await captureScreen(page, 'timeline-late-last-dose');
  await pressButton(page, 'Extend');
  await captureScreen(page, 'extend-late-dose');
  await fillField(page, 'Extend by', '4');
  await pressButton(page, 'Review extension');
  await captureScreen(page, 'extend-late-dose-preview');
  await pressButton(page, 'Keep editing');
  await page.getByText('Save these changes?').waitFor({ state: 'detached' });
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit plan');
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Lasts', '56');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cycle');
  await page.getByText(/much sooner than usual/).waitFor();
  await captureScreen(page, 'plan-preview-short-interval');
});

test('skipped dose that shares a tick with a taken one', async ({ page }) => {
  await draftWeeklyCycle(page);
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Lasts', '182');
  await pressButton(page, 'Done');
  await saveNewCycle(page);
  await pressButton(page, 'Log an extra dose');
  await fillField(page, 'Amount taken', '0.25');
  await fillField(page, 'Date', '2027-02-16');
  await pressButton(page, 'Log dose');
  await openApp(page, { now: LATE_DOSE_TIME, path: '/day/2027-02-15' });
  await pressButton(page, /^Skip/);
  await pressButton(page, 'Back');
  await openTab(page, 'Cycles');
  await pressButton(page, /^February cycle/);
  await selectOption(page, 'Whole cycle');
  await captureScreen(page, 'timeline-skipped-tick');
});

test('weekly cycle around its last dose', async ({ page }) => {
  await draftWeeklyCycle(page);
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Lasts', '182');
  await pressButton(page, 'Done');
  await captureScreen(page, 'cycle-editor-weekly');
  await saveNewCycle(page);
  await openApp(page, { now: '2027-07-24T09:00', account: 'purchased' });
  await page.getByText(/^Last dose of/).waitFor();
  await captureScreen(page, 'calendar-last-dose');
  await openTab(page, 'Cycles');
  await pressButton(page, /^February cycle/);
  await page.evaluate(() => window.preview.setOptions({ now: '2027-07-27T09:00' }));
  await pressButton(page, /^Mark 26 earlier/);
  await pressButton(page, 'Mark as taken');
  await selectOption(page, 'Whole cycle');
  await captureScreen(page, 'timeline-after-last-dose');
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary-after-last-dose');
});

test('amount steps before a step and after the last dose', async ({ page }) => {
  await draftWeeklyCycle(page);
  await pressButton(page, /^Semaglutide/);
  await pressButton(page, 'Change the amount later');
  await fillField(page, 'First day of step 2', '22');
  await fillField(page, 'Amount of step 2', '0.5');
  await pressButton(page, 'Done');
  await saveNewCycle(page);
  await pressButton(page, 'Edit plan');
  await pressButton(page, /^Semaglutide, 0.25/);
  await captureScreen(page, 'component-next-step');
  await page.evaluate(() => window.preview.setOptions({ now: '2027-02-24T09:00' }));
  await page.getByText('Last amount per dose').waitFor();
  await captureScreen(page, 'component-last-amount');
});

test('repeated cycle that overlaps its source', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Repeat cycle');
  await fillField(page, 'Start date', '2027-01-28');
  await captureScreen(page, 'cycle-editor-overlap');
});

test('new name that closes a vial', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/editor/cycle?sourceCycleId=winter' });
  await saveNewCycle(page);
  await openApp(page, { path: '/editor/cycle?cycleId=winter' });
  await pressButton(page, /^Compounded/);
  await fillField(page, 'Name', 'Evening preparation');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cycle');
  await captureScreen(page, 'plan-preview-closing-vial');
});
