import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen, keepTextInView } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

async function correctContent(page: Page, amount: string) {
  await pressButton(page, /^In the vial/);
  await fillField(page, 'Total in the vial', amount);
  await pressButton(page, 'Save vial');
  await pressButton(page, 'Save changes');
}

async function changeUnitToIu(page: Page) {
  await pressButton(page, /^In the vial/);
  await selectOption(page, 'IU');
  await pressButton(page, 'Save vial');
  await pressButton(page, 'Save changes');
}

test('vials in use', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await keepTextInView(page, /^TB-500$/);
  await captureScreen(page, 'vial-calendar');
  await pressButton(page, /^TB-500/);
  await captureScreen(page, 'vial-dose');
  await pressButton(page, 'Close');
  await openTab(page, 'Cycles');
  await captureScreen(page, 'vial-tile');
  await pressButton(page, /^Vials/);
  await captureScreen(page, 'vials');
  await pressButton(page, /^Repair blend/);
  await captureScreen(page, 'vial-blend');
});

test('a vial and its menu', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vial/bpc-vial' });
  await captureScreen(page, 'vial');
  await page.getByRole('button', { name: /^Wed, Jan 6/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vial-doses');
  await pressButton(page, 'More');
  await captureScreen(page, 'vial-menu');
  await pressButton(page, /^Close vial/);
  await page.getByRole('heading', { name: 'BPC-157' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vial-closed');
  await pressButton(page, 'More');
  await pressButton(page, /^Delete/);
  await captureScreen(page, 'vial-delete');
});

test('a first vial', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await page.getByText('Nothing planned yet').waitFor();
  await openApp(page, { path: '/vials' });
  await captureScreen(page, 'vials-empty');
  await pressButton(page, 'New vial');
  await pressButton(page, /^BPC-157/);
  await captureScreen(page, 'vial-editor');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-editor-errors');
  await fillField(page, 'Total in the vial', '5');
  await fillField(page, 'Liquid', '2');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-unplanned');
  await pressButton(page, 'More');
  await pressButton(page, /^Close vial/);
  await pressButton(page, 'More');
  await captureScreen(page, 'vial-menu-closed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'vials-all-closed');
});

test('a vial added late', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vials' });
  await pressButton(page, 'New vial');
  await captureScreen(page, 'vial-items');
  await pressButton(page, /^Night blend/);
  await fillField(page, 'Liquid', '2.5');
  await captureScreen(page, 'vial-editor-blend');
  await fillField(page, 'Date mixed', '2026-12-28');
  await pressButton(page, /^Discard by/);
  await fillField(page, 'Discard date', '2027-01-25');
  await page.getByLabel(/^Ipamorelin, 150/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vial-editor-preview');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-count-offer');
  await pressButton(page, 'Don’t count');
  await pressButton(page, 'More');
  await captureScreen(page, 'vial-menu-uncounted');
  await pressButton(page, /^Count earlier doses/);
  await pressButton(page, /^Count \d+ doses/);
  await captureScreen(page, 'vial-between-marks');
});

test('the next vial', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vial/bpc-vial' });
  await pressButton(page, 'Open a new vial');
  await captureScreen(page, 'vial-editor-next');
  await pressButton(page, /^Same as last/);
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-review-same');
  await pressButton(page, 'Keep editing');
  await fillField(page, 'Total in the vial', '10');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-review');
  await pressButton(page, 'Use this vial');
  await pressButton(page, /^In the vial/);
  await fillField(page, 'Total in the vial', '1.1');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-review-correction');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'vial-over-syringe');
  await changeUnitToIu(page);
  await captureScreen(page, 'vial-other-unit');
});

test('a dose that the vial or the syringe cannot give', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vial/bpc-vial' });
  await correctContent(page, '3.1');
  await captureScreen(page, 'vial-too-little');
  await correctContent(page, '100');
  await captureScreen(page, 'vial-under-one-mark');
});

test('a plan in IU', async ({ page }) => {
  await openApp(page, { now: '2027-01-08T07:41' });
  await pressButton(page, 'I understand');
  await pressButton(page, 'Plan a cycle');
  await fillField(page, 'Search', 'hcg');
  await pressButton(page, /^hcg/i);
  await fillField(page, 'Amount per dose', '250');
  await pressButton(page, 'Add to cycle');
  await pressButton(page, 'Save cycle');
  await pressButton(page, 'Back');
  await pressButton(page, /^hcg/i);
  await captureScreen(page, 'vial-dose-without');
  await pressButton(page, 'Add a vial');
  await fillField(page, 'Total in the vial', '5000');
  await fillField(page, 'Liquid', '3');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-dose-iu');
  await pressButton(page, 'Close');
  await keepTextInView(page, /^250\sIU\s·/);
  await captureScreen(page, 'vial-calendar-iu');
});

test('a vial that runs out', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-15T08:10', path: '/catch-up' });
  await pressButton(page, 'Mark all taken');
  await pressButton(page, 'Done');
  await pressButton(page, /^BPC-157/);
  await captureScreen(page, 'vial-dose-due');
  await pressButton(page, 'Close');
  await pressButton(page, /^Mark taken: BPC-157/);
  await keepTextInView(page, /^Vial is empty$/);
  await captureScreen(page, 'vial-calendar-low');
  await pressButton(page, /^Friday, January 15/);
  await captureScreen(page, 'vial-day-low');
  await pressButton(page, 'Back');
  await openTab(page, 'Cycles');
  await pressButton(page, /^Vials/);
  await captureScreen(page, 'vials-low');
  await pressButton(page, /^BPC-157/);
  await captureScreen(page, 'vial-empty');
});

test('an overdrawn vial', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vial/bpc-vial' });
  await correctContent(page, '2');
  await captureScreen(page, 'vial-overdrawn');
});

test('a vial with an unknown remainder', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/vial/bpc-vial' });
  await changeUnitToIu(page);
  await captureScreen(page, 'vial-unknown-remainder');
});

test('a discard date before the mixing date', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/vial?vialId=bpc-vial' });
  await pressButton(page, /^Discard by/);
  await fillField(page, 'Discard date', '2026-12-30');
  await fillField(page, 'Date mixed', '2027-01-05');
  await pressButton(page, 'Save vial');
  await keepTextInView(page, /^That is before the date mixed$/);
  await captureScreen(page, 'vial-editor-date-error');
});

test('a vial with a custom name', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/vial' });
  await pressButton(page, 'Something else');
  await pressButton(page, /^Custom name/);
  await captureScreen(page, 'vial-editor-custom-name');
});

test('vials with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names' });
  await pressButton(page, /^Mark taken: Overnight.*7:00 AM/);
  await page
    .getByRole('button', { name: /^Mark taken: Compounded.*5:00 PM/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'vial-calendar-long-names');
  await openTab(page, 'Cycles');
  await pressButton(page, /^Vials/);
  await captureScreen(page, 'vials-long-names');
  await pressButton(page, /^Compounded/);
  await captureScreen(page, 'vial-long-names');
});
