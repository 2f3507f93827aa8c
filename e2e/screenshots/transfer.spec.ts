import { encodeJson, writeZip } from '../../test/archives/zip-files';
import { fillField, pressButton } from '../support/actions';
import {
  blockFileMethod,
  captureAtText,
  chooseFile,
  downloadExport,
  enterPasswords,
  openSettingsRow,
  PASSWORD,
} from '../support/archives';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('export', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openSettingsRow(page, 'Export');
  await captureScreen(page, 'export');
  await enterPasswords(page, 'too short', 'other');
  await pressButton(page, 'Export');
  await captureScreen(page, 'export-password-errors');
  await enterPasswords(page, PASSWORD);
  await page.evaluate(() => {
    const { fileSystem } = window.preview.services;
    return fileSystem.deletePath(fileSystem.listPaths(fileSystem.photoDirectory)[0]);
  });
  await downloadExport(page);
  await captureScreen(page, 'export-ready');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Clear all data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-data');
});

test('export in progress and without space', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/export', disk: 'full' });
  await pressButton(page, 'Export');
  await captureAtText(page, /^Not enough space/, 'export-disk-full');
  await page.evaluate(() => window.preview.setOptions({ disk: 'free' }));
  await blockFileMethod(page, 'copyFile');
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeEnabled();
  await captureAtText(page, 'Copying photos', 'export-progress');
});

test('export that is too large', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/export' });
  await page.evaluate(() => {
    window.preview.services.fileSystem.listFiles = async () => [
      { relativePath: 'data.json', byteCount: 200_000_000 },
    ];
  });
  await pressButton(page, 'Export');
  await captureAtText(page, /^Too large to export/, 'export-too-large');
});

test('import on a new phone', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/export' });
  await enterPasswords(page, PASSWORD);
  const file = await downloadExport(page);
  await openApp(page, { sample: 'empty' });
  await pressButton(page, 'I understand');
  await page.getByText('Import from another phone').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-import-link');
  await pressButton(page, 'Import from another phone');
  await captureScreen(page, 'import');
  await chooseFile(page, file);
  await fillField(page, 'Password', 'incorrect horse');
  await pressButton(page, 'Continue');
  await captureAtText(page, /^Wrong password/, 'import-wrong-password');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Continue');
  await captureAtText(page, 'Checked', 'import-preview-empty');
  await pressButton(page, 'Import');
  await captureAtText(page, 'Import complete', 'import-complete');
});

test('a file with nothing new, and one that is too large', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/export' });
  const file = await downloadExport(page);
  await openApp(page, { path: '/import' });
  await chooseFile(page, file);
  await pressButton(page, 'Merge');
  await captureAtText(page, 'Nothing to add', 'import-nothing-new');
  await openApp(page, { path: '/import' });
  await page.evaluate(() => {
    window.preview.services.archiver.listEntries = async () => [
      { path: 'data.json', byteCount: 200_000_000, isDirectory: false, isEncrypted: false },
    ];
  });
  await chooseFile(page, file);
  await captureAtText(page, 'This file is too large', 'import-too-large');
});

test('refused files', async ({ page }) => {
  const name = 'planner-2027-01-05.zip';
  const bytes = await writeZip({
    'data.json': encodeJson({ format: 'planner-export', schemaVersion: 2 }),
  });
  await openApp(page, { sample: 'design', path: '/import' });
  await chooseFile(page, { name: 'random.json', bytes: encodeJson([]) });
  await captureAtText(page, 'Not a Planner export', 'import-not-an-export');
  await chooseFile(page, { name, bytes: bytes.slice(0, 50) });
  await captureAtText(page, 'This file is damaged', 'import-damaged');
  await chooseFile(page, { name, bytes });
  await captureAtText(page, 'Made by a newer version', 'import-newer-version');
  await page.evaluate(() => window.preview.setOptions({ disk: 'full' }));
  await chooseFile(page, { name, bytes });
  await captureAtText(page, 'Not enough space', 'import-disk-full');
  await page.evaluate(() => window.preview.setOptions({ disk: 'free' }));
  await blockFileMethod(page, 'readText');
  await chooseFile(page, { name, bytes });
  await captureAtText(page, 'Checking the file', 'import-checking');
});

test.describe('with a logged error', () => {
  test.use({ errorGuard: null });

  test('a failed export', async ({ page }) => {
    await openApp(page, { sample: 'design', path: '/export' });
    await page.evaluate(() => {
      window.preview.services.archiver.listEntries = () =>
        Promise.reject(new Error('listEntries failed.'));
    });
    await pressButton(page, 'Export');
    await captureAtText(page, /^The export didn’t finish/, 'export-failed');
  });

  test('a failed import', async ({ page }) => {
    await openApp(page, { sample: 'design', path: '/import' });
    await page.evaluate(() => {
      window.preview.services.documentPicker.pickDocument = () =>
        Promise.reject(new Error('pickDocument failed.'));
    });
    await pressButton(page, 'Choose a file');
    await captureAtText(page, 'The import didn’t finish', 'import-failed');
  });
});

test('import after the trial', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-23T09:41' });
  await pressButton(page, 'Close');
  await openSettingsRow(page, 'Import');
  await captureScreen(page, 'import-locked');
});

test('export prompt', async ({ page }) => {
  await openApp(page, { sample: 'design', account: 'purchased' });
  await pressButton(page, /^Mark taken/);
  await page.evaluate(() => window.preview.setOptions({ now: '2027-02-07T09:41' }));
  await captureAtText(page, 'No recent backup', 'calendar-export-prompt');
});

test('clear all data', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  await openSettingsRow(page, 'Clear all data');
  await captureScreen(page, 'clear-data');
  await fillField(page, 'Type DELETE', 'DELETE');
  await blockFileMethod(page, 'listFiles');
  await pressButton(page, 'Clear all data');
  await captureScreen(page, 'clear-data-progress');
});
