import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

const TAP_INTERVAL_MS = 120;

/** Taps one point twice, so the second tap lands on whatever is there by then. */
async function doubleTap(page: Page, control: Locator) {
  await control.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

test('marking a dose taken moves no row below it', async ({ page }) => {
  await openApp(page, { sample: 'design', now: '2027-01-08T08:00' });
  const nextButton = page.getByRole('button', { name: /^Mark taken: TB-500/ });
  const initialBox = await nextButton.boundingBox();

  await page.getByRole('button', { name: /^Mark taken: BPC-157/ }).click();

  await expect(page.getByRole('button', { name: /^Add site: BPC-157/ })).toBeVisible();
  expect(await nextButton.boundingBox()).toEqual(initialBox);
});

for (const width of [390, 320]) {
  test(`a double tap on a row's check takes one dose and opens nothing, at ${width} points`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 700 });
    await openApp(page, { sample: 'design' });

    await doubleTap(page, page.getByRole('button', { name: /^Mark taken: TB-500/ }));

    await expect(page.getByText('Taken 9:41 AM')).toHaveCount(1);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test("a double tap on a card's button takes one dose", async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/day/2027-01-08' });

  await doubleTap(page, page.getByRole('button', { name: /^Mark taken: Compounded.*7:00 AM/ }));

  await expect(page.getByRole('button', { name: /^Undo/ })).toHaveCount(1);
});
