import { openTab, pressButton } from '../support/actions';
import { captureScreen, keepTextInView } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('settings and its sheets', async ({ page }) => {
  await openApp(page, { sample: 'design', now: '2027-01-03T09:41' });
  await openApp(page, { path: '/settings' });
  await captureScreen(page, 'settings');
  await pressButton(page, /^Week starts on/);
  await captureScreen(page, 'settings-week-start');
  await pressButton(page, 'Close');
  await pressButton(page, /^Remind me/);
  await captureScreen(page, 'settings-lead-time');
  await pressButton(page, 'Close');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await keepTextInView(page, /^Disclaimer$/);
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Disclaimer');
  await captureScreen(page, 'settings-disclaimer');
});

test('privacy', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/privacy' });
  await captureScreen(page, 'privacy');
  await keepTextInView(page, /erases your log and photos/);
  await captureScreen(page, 'privacy-end');
});

test('reminder banners', async ({ page }) => {
  await openApp(page, { sample: 'design', notifications: 'denied' });
  await captureScreen(page, 'calendar-reminders-off');
  await openTab(page, 'Settings');
  await keepTextInView(page, /^Remind me$/);
  await captureScreen(page, 'settings-reminders-off');
  await openApp(page, { notifications: 'undetermined', alarms: 'inexact' });
  await captureScreen(page, 'calendar-reminders-not-asked');
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'calendar-reminders-late');
});

test('app lock without a phone passcode', async ({ page }) => {
  await openApp(page, { sample: 'design', passcode: 'none', path: '/settings' });
  await keepTextInView(page, /^App lock$/);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(page, 'settings-no-passcode');
});

test('app lock and privacy cover', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/settings' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.evaluate(() => window.preview.setAppState('inactive'));
  await captureScreen(page, 'privacy-cover');
  await openApp(page, { passcode: 'rejected' });
  await captureScreen(page, 'app-lock');
});

test.describe('with a failure that the app logs', () => {
  test.use({ errorGuard: null });

  test('launch error', async ({ page }) => {
    await openApp(page, { database: 'unavailable' });
    await captureScreen(page, 'launch-error');
    await pressButton(page, 'Retry');
    await captureScreen(page, 'launch-error-retried');
  });

  test('unreadable keychain', async ({ page }) => {
    await openApp(page, { sample: 'design', keychain: 'unreadable', path: '/settings' });
    await captureScreen(page, 'settings-keychain-unreadable');
  });

  test('reminders that cannot be scheduled', async ({ page }) => {
    await openApp(page, { sample: 'design' });
    await page.evaluate(() => {
      window.preview.services.notifications.canSchedule = false;
      window.preview.setAppState('active');
    });
    await captureScreen(page, 'calendar-reminders-failed');
  });
});
