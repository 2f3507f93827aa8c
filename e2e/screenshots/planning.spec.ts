import { fillField, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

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
  await pressButton(page, 'Change current step');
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

test('repeated cycle that overlaps its source', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Repeat cycle');
  await fillField(page, 'Start date', '2027-01-28');
  await captureScreen(page, 'cycle-editor-overlap');
});

test('new name that closes a vial', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/editor/cycle?sourceCycleId=winter' });
  await pressButton(page, 'Save cycle');
  await page.getByRole('button', { name: 'Edit plan' }).waitFor();
  await openApp(page, { path: '/editor/cycle?cycleId=winter' });
  await pressButton(page, /^Compounded/);
  await fillField(page, 'Name', 'Evening preparation');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save cycle');
  await captureScreen(page, 'plan-preview-closing-vial');
});

test('blends', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/blends' });
  await captureScreen(page, 'blends');
  await pressButton(page, /^Night blend/);
  await captureScreen(page, 'blend-editor');
});

test('no blends', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await openApp(page, { path: '/blends' });
  await captureScreen(page, 'blends-empty');
  await pressButton(page, 'New blend');
  await pressButton(page, 'Save blend');
  await captureScreen(page, 'blend-editor-errors');
});
