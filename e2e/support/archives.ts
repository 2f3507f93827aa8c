import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './actions';
import { captureScreen } from './capture-screen';

export const PASSWORD = 'correct horse battery';

export async function openSettingsRow(page: Page, name: string) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

export async function enterPasswords(page: Page, password: string, repeatedPassword = password) {
  await page.getByRole('switch', { name: 'Protect with a password' }).check();
  await fillField(page, 'Password', password);
  await fillField(page, 'Repeat password', repeatedPassword);
}

/** Presses Export on the Export screen, and returns the file that the browser has downloaded. */
export async function downloadExport(page: Page) {
  await page.getByText('Everything, in one file').waitFor();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export');
  const download = await downloadPromise;
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: new Uint8Array(await readFile(path)) };
}

/** Answers "Choose a file" on the Import screen. */
export async function chooseFile(page: Page, { name, bytes }: { name: string; bytes: Uint8Array }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

/** Starts on any tab, and ends on the first-launch screen. */
export async function clearAllData(page: Page) {
  await openSettingsRow(page, 'Clear all data');
  await fillField(page, 'Type DELETE', 'DELETE');
  await pressButton(page, 'Clear all data');
  await page.getByText('I understand').waitFor();
}

/** Makes every later call of the method hang, so that its step stays on screen. */
export function blockFileMethod(
  page: Page,
  methodName: 'copyFile' | 'getByteCount' | 'readText' | 'listFiles',
) {
  return page.evaluate((name) => {
    window.preview.services.fileSystem[name] = () => new Promise(() => undefined);
  }, methodName);
}

export async function captureAtText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}
