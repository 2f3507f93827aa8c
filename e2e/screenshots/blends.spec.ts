import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

async function openNewBlendVial(page: Page) {
  await openTab(page, 'Cycles');
  await pressButton(page, /^Vials/);
  await pressButton(page, 'New vial');
  await pressButton(page, 'Repair blend, Spring block');
  await fillField(page, 'Liquid', '1.5');
}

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

test('amount of a blend', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/cycle?cycleId=winter' });
  await pressButton(page, /^Night blend/);
  await captureScreen(page, 'component-blend');
});

test('the vial of a blend with mixed units', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/blend?blendId=repair-blend' });
  await captureScreen(page, 'vial-recipe-notice');
  await selectOption(page, 'IU');
  await pressButton(page, 'Save blend');
  await openNewBlendVial(page);
  await captureScreen(page, 'vial-editor-mixed-units');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-mixed-units');
});

test('the next vial of a deleted blend', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/blend?blendId=repair-blend' });
  await pressButton(page, 'Delete blend');
  await pressButton(page, 'Delete');
  await openNewBlendVial(page);
  await captureScreen(page, 'vial-editor-old-recipe');
  await pressButton(page, 'Save vial');
  await captureScreen(page, 'vial-review-units');
});

test('the vial of a new recipe that no cycle has', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/editor/blend?blendId=night-blend' });
  await captureScreen(page, 'blend-switch-notice');
  await page
    .getByLabel(/^Amount of/)
    .first()
    .fill('8');
  await pressButton(page, 'Save blend');
  await openTab(page, 'Cycles');
  await pressButton(page, /^Vials/);
  await pressButton(page, 'New vial');
  await pressButton(page, 'Something else');
  await pressButton(page, /^Night blend/);
  await fillField(page, 'Liquid', '2');
  await pressButton(page, 'Save vial');
  await page.getByText(/^Your plan has another recipe/).waitFor();
  await captureScreen(page, 'vial-new-recipe');
});
