import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { loadSampleData, SAMPLE_NAMES, type SampleName } from '../sample-data/load-sample-data';
import type { FileStore } from '../stand-ins/file-store';
import type { SqlJsClient } from '../stand-ins/sql-js-client';
import { applyClockAndLocale } from './apply-options';
import { createPreviewServices } from './create-preview-services';
import { openPersistentFileStore } from './persistent-file-store';
import { PreviewController } from './preview-controller';
import { readSavedOptions, saveOptions } from './preview-options';

const DATABASE_PATH = 'planner.db';

export const SAMPLE_CHOICES: (SampleName | 'empty')[] = ['empty', ...SAMPLE_NAMES];

function parseSample(text: string | undefined): SampleName | 'empty' | undefined {
  const sample = SAMPLE_CHOICES.find((choice) => choice === text);
  if (text !== undefined && sample === undefined) {
    throw new Error(`sample is "${text}"; expected one of ${SAMPLE_CHOICES.join(', ')}.`);
  }
  return sample;
}

function persistDatabase(client: SqlJsClient, databaseFiles: FileStore): void {
  let isSaveQueued = false;

  function saveDatabase(): void {
    isSaveQueued = false;
    databaseFiles.set(DATABASE_PATH, client.exportBytes());
  }

  saveDatabase();
  client.addWriteListener(() => {
    if (!isSaveQueued) {
      isSaveQueued = true;
      // Transactions are synchronous, so a microtask runs after the COMMIT and before any reload.
      queueMicrotask(saveDatabase);
    }
  });
}

/** Builds the simulated phone from the stored state and the URL's `launchParameters`. */
export async function startPreview(
  launchParameters: Record<string, string>,
): Promise<PreviewController> {
  const { sample: sampleText, ...optionValues } = launchParameters;
  const sample = parseSample(sampleText);
  const shouldReset = sample !== undefined;
  const options = saveOptions({ ...(shouldReset ? {} : readSavedOptions()), ...optionValues });
  const shouldPersist = options.persist === 'on';

  async function openFileStore(name: string): Promise<FileStore> {
    return shouldPersist ? openPersistentFileStore(name, shouldReset) : new Map();
  }

  const [sqlJs, databaseFiles, files, keychainEntries] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    openFileStore('database'),
    openFileStore('files'),
    openFileStore('keychain'),
  ]);
  // sql.js writes into the buffer that it is given, and the store compares against the original.
  const sqlJsDatabase = new sqlJs.Database(databaseFiles.get(DATABASE_PATH)?.slice());
  const services = createPreviewServices({ sqlJsDatabase, files, keychainEntries });

  applyClockAndLocale(services, options);
  if (sample !== undefined && sample !== 'empty') {
    await loadSampleData(services, sample);
  }
  if (shouldPersist) {
    persistDatabase(services.database.client, databaseFiles);
  }
  return new PreviewController(services, options);
}
