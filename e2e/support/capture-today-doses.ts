import type { Page } from '@playwright/test';

import { captureScreen, waitUntilDomIsIdle } from './capture-screen';

/** Adds a tall capture, because at 320 x 568 the grid pushes today's doses out of the viewport. */
export async function captureTodayDoses(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).waitFor();
  await page.setViewportSize({ width: 320, height: 900 });
  await waitUntilDomIsIdle(page);
  await page.screenshot({ path: `screenshots/${name}-tall.light-320.png`, animations: 'disabled' });
  await captureScreen(page, name);
}
