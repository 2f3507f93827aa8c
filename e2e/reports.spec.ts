import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

/** Presses the button, and returns the text of the file that the share sheet receives. */
async function downloadText(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('the document of the PDF shows both photos', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/cycles' });
  await pressButton(page, /^Shoulder/);
  await pressButton(page, 'Summary');
  await pressButton(page, 'Make a PDF for your clinician');
  await page.getByRole('switch', { name: 'Include photos' }).click();

  const html = await downloadText(page, 'Share PDF');
  await page.goto('about:blank');
  await page.setContent(html);

  const decodedImageCount = await page.evaluate(
    () => [...document.images].filter((image) => image.naturalWidth > 0).length,
  );
  expect(decodedImageCount).toBe(2);
});

test('a spreadsheet has semicolons and decimal commas in Germany', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/spreadsheet', locale: 'de-DE' });
  await selectOption(page, 'Metrics');

  const csv = await downloadText(page, 'Export metrics');

  expect(csv).toContain('2027-01-04;Body fat;18,2;%');
});
