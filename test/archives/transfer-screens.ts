import { screen } from '@testing-library/react-native';

import type { TestApp } from '../create-test-app';
import { requireValue } from '../create-test-cycle';
import { fillField, flushUpdates, openTab, pressButton } from '../screen-actions';

const MAX_FLUSH_COUNT = 2000;

/** Waits for the end of the export or import task that shows its progress. */
export async function waitForTask() {
  for (let flushCount = 0; screen.queryByText('Cancel') !== null; flushCount += 1) {
    if (flushCount === MAX_FLUSH_COUNT) {
      throw new Error(`The task still runs after ${MAX_FLUSH_COUNT} flushes.`);
    }
    await flushUpdates();
  }
  await flushUpdates();
}

/** Presses Export on the Export screen, and returns the shared file. */
export async function submitExport({ services }: TestApp) {
  await pressButton('Export');
  await waitForTask();
  return requireValue(services.shareSheet.sharedFiles.at(-1), 'a shared file');
}

/** Answers "Choose a file" on the Import screen. */
export async function chooseFile({ services }: TestApp, bytes: Uint8Array, name = 'planner.zip') {
  services.documentPicker.selectedBytes = bytes;
  services.documentPicker.selectedName = name;
  await pressButton('Choose a file');
  await waitForTask();
}

export async function openSettingsRow(name: string) {
  await openTab('Settings');
  await pressButton(name);
}

/** Starts on any tab. */
export async function clearAllData() {
  await openSettingsRow('Clear all data');
  await fillField('Type DELETE', 'DELETE');
  await pressButton('Clear all data');
  await screen.findByText('I understand');
  await flushUpdates();
}
