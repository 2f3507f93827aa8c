import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import which from 'which';

import { decodeJson, encodeJson, readZip } from '../test/archives/zip-files';
import { fillField, pressButton } from './support/actions';
import {
  chooseFile,
  clearAllData,
  downloadExport,
  enterPasswords,
  openSettingsRow,
  PASSWORD,
} from './support/archives';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

const PYTHON_READER = `
import hashlib, json, sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
for path, checksum in json.loads(archive.read("checksums.json")).items():
    assert hashlib.sha256(archive.read(path)).hexdigest() == checksum
print(json.loads(archive.read("data.json"))["format"])`;

async function exportFromSettings(page: Page) {
  await openSettingsRow(page, 'Export');
  const file = await downloadExport(page);
  await pressButton(page, 'Done');
  return file;
}

/** Returns the data and the photos. The order of the doses does not matter, so they are a set. */
async function readContents({ bytes }: { bytes: Uint8Array }) {
  const { 'data.json': dataBytes, 'checksums.json': _checksums, ...photos } = await readZip(bytes);
  const data = decodeJson(dataBytes);
  return { ...data, tables: { ...data.tables, doses: new Set(data.tables.doses) }, photos };
}

test("Python's zipfile opens the downloaded file", async ({ page }) => {
  test.skip(which.sync('python3', { nothrow: true }) === null, 'python3 is not on PATH.');
  await openApp(page, { sample: 'design' });

  const { path } = await exportFromSettings(page);

  expect(execFileSync('python3', ['-c', PYTHON_READER, path]).toString()).toBe('planner-export\n');
});

test('every record and photo returns after a protected export, Clear and import', async ({
  page,
}) => {
  await openApp(page, { sample: 'design' });
  const expectedContents = await readContents(await exportFromSettings(page));
  await pressButton(page, 'Export');
  await enterPasswords(page, PASSWORD);
  const file = await downloadExport(page);
  await pressButton(page, 'Done');
  await clearAllData(page);
  await pressButton(page, 'I understand');

  await pressButton(page, 'Import from another phone');
  await chooseFile(page, file);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import');
  await pressButton(page, 'Open Calendar');

  await expect(page.getByText('BPC-157').first()).toBeVisible();
  expect(await readContents(await exportFromSettings(page))).toEqual(expectedContents);
});

test('a random JSON file shows an error and changes nothing', async ({ page }) => {
  await openApp(page, { sample: 'design' });
  const expectedContents = await readContents(await exportFromSettings(page));
  await pressButton(page, 'Import');

  await chooseFile(page, { name: 'random.json', bytes: encodeJson({ items: [1, 2, 3] }) });

  await expect(page.getByText('Not a Planner export')).toBeVisible();
  await pressButton(page, 'Back');
  expect(await readContents(await exportFromSettings(page))).toEqual(expectedContents);
});

test('after the trial, the log can be exported, cleared and imported, but not edited', async ({
  page,
}) => {
  await openApp(page, { sample: 'design' });
  await openApp(page, { now: '2027-01-23T09:41' });
  await pressButton(page, 'Close');
  const file = await exportFromSettings(page);
  await clearAllData(page);
  await pressButton(page, 'I understand');
  await openSettingsRow(page, 'Import');
  await chooseFile(page, file);
  await page.getByText('Checked').waitFor();
  await pressButton(page, 'Import');
  await pressButton(page, 'Open Calendar');
  await pressButton(page, /^Saturday, January 23/);

  await pressButton(page, 'Log an extra dose');

  await expect(page.getByText('Keep Planner for good')).toBeVisible();
});
