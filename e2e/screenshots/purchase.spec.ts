import type { Page } from '@playwright/test';

import type { StoreResponse } from '../../dev/stand-ins/fake-billing-service';
import { openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

const AFTER_TRIAL = '2027-01-23T09:41';

function setStoreResponse(page: Page, response: StoreResponse) {
  return page.evaluate((store) => window.preview.setOptions({ store }), response);
}

test.beforeEach(({ page }) => openApp(page, { sample: 'design' }));

test('last days of the trial', async ({ page }) => {
  await openApp(page, { now: '2027-01-19T09:41' });
  await captureScreen(page, 'calendar-trial-ending');
  await pressButton(page, 'Unlock');
  await captureScreen(page, 'paywall-during-trial');
  await openApp(page, { now: '2027-01-21T21:00' });
  await captureScreen(page, 'calendar-trial-last-day');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-trial-last-day');
});

test('after the trial', async ({ page }) => {
  await openApp(page, { now: AFTER_TRIAL });
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await pressButton(page, 'Close');
  await captureScreen(page, 'calendar-trial-ended');
  await openTab(page, 'Settings');
  await setStoreResponse(page, 'unresponsive');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'settings-restoring');
  await setStoreResponse(page, 'purchased');
  await captureScreen(page, 'settings-trial-ended');
});

test('store that does not answer', async ({ page }) => {
  await openApp(page, { now: AFTER_TRIAL, store: 'unresponsive' });
  await captureScreen(page, 'paywall-loading');
  await setStoreResponse(page, 'unavailable');
  await captureScreen(page, 'paywall-unavailable');
});

test('purchase', async ({ page }) => {
  await openApp(page, { now: AFTER_TRIAL });
  await page.getByRole('button', { name: 'Buy for $14.99' }).waitFor();
  await setStoreResponse(page, 'unresponsive');
  await pressButton(page, 'Buy for $14.99');
  await captureScreen(page, 'paywall-purchasing');
  await setStoreResponse(page, 'cancelled');
  await captureScreen(page, 'paywall-cancelled');
  await setStoreResponse(page, 'pending');
  await pressButton(page, 'Buy for $14.99');
  await captureScreen(page, 'paywall-pending');
  await page.evaluate(() => window.preview.setOptions({ account: 'purchased' }));
  await captureScreen(page, 'paywall-unlocked');
  await pressButton(page, 'Continue');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-unlocked');
});
