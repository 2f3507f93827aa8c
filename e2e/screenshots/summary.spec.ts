import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

function scrollToSection(page: Page, name: string) {
  const heading = page.getByRole('heading', { name, exact: true });
  return heading.evaluate((element) => element.scrollIntoView());
}

test('summary of a completed cycle', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/shoulder' });
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary');
  await scrollToSection(page, 'Side effects');
  await captureScreen(page, 'summary-photos');
  await pressButton(page, 'Make a PDF for your clinician');
  await captureScreen(page, 'summary-pdf');
});

test('summary of a running cycle with an extra dose', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'Log an extra dose');
  await pressButton(page, /^BPC-157, Winter/);
  await fillField(page, 'Amount taken', '100');
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary-running');
  await scrollToSection(page, 'Your averages');
  await captureScreen(page, 'summary-averages');
});

test('summary of a planned cycle', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/summary/spring' });
  await captureScreen(page, 'summary-planned');
});

test('summary of a cycle that was ended early', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycle/winter' });
  await pressButton(page, 'More');
  await pressButton(page, /^End,/);
  await pressButton(page, 'End cycle');
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary-ended');
});

test('repeated side effects', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/summary/summer' });
  await scrollToSection(page, 'Your averages');
  await captureScreen(page, 'summary-side-effects');
  await pressButton(page, /^Headache/);
  await captureScreen(page, 'summary-side-effect-entries');
});

test('side effect after a cycle', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/day/2026-10-20' });
  await pressButton(page, 'Side effect');
  await fillField(page, 'Name', 'Fatigue');
  await selectOption(page, /Moderate/);
  await fillField(page, 'Days', '14');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Fatigue, Moderate/ }).waitFor();
  await openApp(page, { path: '/summary/shoulder' });
  await scrollToSection(page, 'Side effects');
  await captureScreen(page, 'summary-side-effects-after');
});

test('summary with long names', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/summary/winter' });
  await captureScreen(page, 'summary-long-names');
  await scrollToSection(page, 'Your averages');
  await captureScreen(page, 'summary-long-names-averages');
});

test('summary of a cycle that overlaps another', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/cycle' });
  await fillField(page, 'Search', 'Semaglutide');
  await pressButton(page, /^Semaglutide/);
  await fillField(page, 'Amount per dose', '0.25');
  await pressButton(page, 'Add to cycle');
  await fillField(page, 'Start date', '2027-01-07');
  await pressButton(page, 'Save cycle');
  await pressButton(page, 'Summary');
  await page.getByText(/^Doses from other cycles/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'summary-other-cycle');
});

test('a PDF in progress', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/summary/spring' });
  await page.evaluate(() => {
    window.preview.services.printer.printToPdf = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Make a PDF for your clinician');
  await pressButton(page, 'Share PDF');
  await captureScreen(page, 'summary-pdf-progress');
});

test.describe('with a logged error', () => {
  test.use({ errorGuard: null });

  test('a printer error', async ({ page }) => {
    await openApp(page, { sample: 'design', path: '/summary/shoulder' });
    await page.evaluate(() => {
      window.preview.services.printer.printToPdf = () =>
        Promise.reject(new Error('printToPdf failed.'));
    });
    await pressButton(page, 'Make a PDF for your clinician');
    await pressButton(page, 'Share PDF');
    await page.getByText(/^The file couldn’t/).waitFor();
    await captureScreen(page, 'summary-pdf-failed');
  });
});

test('spreadsheet export', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/spreadsheet' });
  await captureScreen(page, 'spreadsheet');
  await page.evaluate(() => window.preview.setOptions({ disk: 'full' }));
  await pressButton(page, 'Export doses');
  await page.getByText(/enough space/).waitFor();
  await captureScreen(page, 'spreadsheet-disk-full');
});

test('spreadsheet export without data', async ({ page }) => {
  await openApp(page, { sample: 'empty' });
  await pressButton(page, 'I understand');
  await openTab(page, 'Settings');
  await pressButton(page, /^Export as spreadsheet/);
  await captureScreen(page, 'spreadsheet-empty');
});
