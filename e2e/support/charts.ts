import type { Page } from '@playwright/test';

/** Slides the pointer along a chart to `fraction` of its width, and leaves it pressed. */
export async function slideAlongChart(page: Page, name: RegExp, fraction: number) {
  const box = await page.getByRole('img', { name }).boundingBox();
  if (box === null) {
    throw new Error(`The chart ${name} is not visible.`);
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, y, { steps: 8 });
}
