import type { Page } from '@playwright/test';

import { addGpsData, buildJpeg } from '../test/build-jpeg';
import { fillField, openTab, pressButton, selectOption } from './support/actions';
import { slideAlongChart } from './support/charts';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { chooseFromLibrary } from './support/photos';

const TOUCH_Y = 400;
const TOUCH_STEP_COUNT = 10;

/** Moves one finger along each horizontal path, all at the same time. */
async function moveFingers(page: Page, paths: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ startX, endX }, id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: TOUCH_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openNewestPhoto(page: Page) {
  await openApp(page, { sample: 'design', path: '/log' });
  await openTab(page, 'Photos');
  await pressButton(page, 'Photo, Jan 4, 2027');
  const image = page.getByLabel('Photo of Monday, Jan 4').locator('img').first();
  await expect(image).toBeInViewport();
  return image;
}

test('logging a weight takes 4 taps', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await pressButton(page, 'Add');
  await pressButton(page, 'Metric');
  await page.locator('input:focus').fill('181.9');
  await pressButton(page, 'Save');

  await expect(page.getByText('Entry saved')).toBeVisible();
});

test('logging the mood of today takes 1 tap', async ({ page }) => {
  await openApp(page, { sample: 'design' });

  await selectOption(page, 'Mood today: Good');

  await expect(page.getByLabel(/^Friday, January 8: .*check-in/)).toBeVisible();
});

test('sliding along the chart reads out the nearest entry', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/log' });

  await slideAlongChart(page, /^Weight chart/, 0.75);

  await expect(page.getByLabel(/^Weight chart/).getByText('183.5 lb')).toBeVisible();
});

test('resting on the chart reads out the nearest entry', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/log' });
  const chart = page.getByLabel(/^Weight chart/);

  await chart.hover({ position: { x: 5, y: 60 } });
  await page.mouse.down();

  await expect(chart.getByText('187 lb')).toBeVisible();
});

test('a journal entry survives a restart with its editor still open', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/journal' });
  await fillField(page, 'Journal entry', 'Typed and never closed.');
  await page.getByText('Saved', { exact: true }).waitFor();

  await openApp(page, { path: '/day/2027-01-08' });

  await expect(page.getByText('Typed and never closed.')).toBeVisible();
});

for (const { source, expectedSize } of [
  { source: [4032, 3024], expectedSize: [1600, 1200] },
  { source: [800, 600], expectedSize: [800, 600] },
]) {
  test(`a photo of ${source.join(' × ')} is stored as ${expectedSize.join(' × ')}`, async ({
    page,
  }) => {
    await openApp(page, { sample: 'design', path: '/day/2027-01-08' });
    await pressButton(page, 'Photo');

    await chooseFromLibrary(page, addGpsData(buildJpeg(...source)));

    const getImageSize = () =>
      page
        .locator('img[src^="blob:"]')
        .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
    await expect.poll(getImageSize).toEqual(expectedSize);
  });
}

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await openNewestPhoto(page);

  await moveFingers(page, [{ startX: 300, endX: 100 }]);

  const secondImage = page.getByLabel('Photo of Monday, Dec 28').locator('img').nth(1);
  await expect(secondImage).toBeInViewport({ ratio: 1 });
});

test('a pinch in the viewer zooms in', async ({ page }) => {
  const image = await openNewestPhoto(page);

  await moveFingers(page, [
    { startX: 170, endX: 40 },
    { startX: 220, endX: 350 },
  ]);

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);
});

test('a drag on a zoomed photo pans to its edge instead of turning the page', async ({ page }) => {
  const image = await openNewestPhoto(page);
  await page.mouse.dblclick(195, TOUCH_Y, { delay: 30 });
  await expect.poll(async () => (await image.boundingBox()).width).toBe(975);

  await moveFingers(page, [{ startX: 385, endX: 5 }]);

  await expect.poll(async () => (await image.boundingBox()).x).toBe(-585);
});

test('the photo grid pages through 1,000 photos and mounts only a few', async ({ page }) => {
  await openApp(page, { sample: 'five-years', persist: 'off', path: '/log' });
  await openTab(page, 'Photos');
  await page.getByLabel('Photo, Jan 4, 2027').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByLabel(/^Photo, .* 2025$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  await expect.poll(() => page.getByLabel(/^Photo, /).count()).toBeLessThan(100);
});
