import { pressButton, selectOption } from '../support/actions';
import { captureScreen, keepTextInView } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('a site from a dose row', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await pressButton(page, /^Mark taken: TB-500/);
  await keepTextInView(page, /^TB-500$/);
  await captureScreen(page, 'site-offer');
  await pressButton(page, /^Add site: TB-500/);
  await captureScreen(page, 'site-picker-empty');
  await selectOption(page, 'Back');
  await selectOption(page, /^Right glute/);
  await captureScreen(page, 'site-picker-back');
  await pressButton(page, 'Save');
  await pressButton(page, /^Thursday, January 7/);
  await captureScreen(page, 'site-day');
});

test('a site and a vial from Dose Edit', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await pressButton(page, /^BPC-157/);
  await captureScreen(page, 'site-dose-edit');
  await pressButton(page, /^Site/);
  await captureScreen(page, 'site-picker');
  await pressButton(page, 'Done');
  await pressButton(page, /^Vial/);
  await captureScreen(page, 'vial-picker');
});
