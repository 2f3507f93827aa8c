import type { Locator } from '@playwright/test';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

async function dragElement(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
  await mouse.up();
}

test('a swipe moves the calendar by one week', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await dragElement(page.getByLabel(/^Friday, January 8/), -150, 0);

  await expect(page.getByRole('button', { name: /^Saturday, January 30/ })).toBeVisible();
});

test('a drag down closes a sheet', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await pressButton(page, /^TB-500, 10:00 AM/);

  await dragElement(page.getByRole('heading', { name: 'TB-500' }), 0, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the timeline of the largest cycle scrolls to its last day', async ({ page }) => {
  await openApp(page, { sample: 'largest-cycle', path: '/cycle/largest', persist: 'off' });

  await page.getByLabel(/^AOD-9604, Friday, January 8/).hover();
  await page.mouse.wheel(10_000, 0);

  await expect(page.getByLabel('AOD-9604, Wednesday, December 8: 4 planned')).toBeInViewport();
});
