import { readFileSync } from 'node:fs';

import { readTables } from '@/db/all-tables';
import { getSettings } from '@/db/settings';
import type { Tables } from '@/domain/tables';

import { createTestApp } from '../create-test-app';
import { launchFromStorage } from './phone-storage';
import { importArchive } from './transfer-actions';
import { readArchiveData, readZip } from './zip-files';

// Both files hold the same data. Users have files like them, so every later version must open both.
const DATABASE_BYTES = new Uint8Array(readFileSync('test/fixtures/database-v1.sqlite'));
const ARCHIVE = new Uint8Array(readFileSync('test/fixtures/archive-v1.zip'));

function sortDoses(tables: Tables) {
  const doses = [...tables.doses].sort((first, second) => first.id.localeCompare(second.id));
  return { ...tables, doses };
}

it('has a row in every table', async () => {
  const { tables } = await readArchiveData(ARCHIVE);

  expect(Object.values(tables)).not.toContainEqual([]);
});

it('opens the database with every row and preference', async () => {
  const { tables, preferences } = await readArchiveData(ARCHIVE);

  const { database } = await launchFromStorage({ databaseBytes: DATABASE_BYTES, files: new Map() });

  expect(readTables(database)).toMatchObject(tables);
  expect(getSettings(database)).toMatchObject(preferences);
});

it('imports the archive with every row and preference', async () => {
  const { tables, preferences } = await readArchiveData(ARCHIVE);
  const app = await createTestApp();

  await importArchive(app, ARCHIVE, 'replace');

  expect(sortDoses(readTables(app.database))).toMatchObject(sortDoses(tables));
  expect(getSettings(app.database)).toMatchObject(preferences);
});

it.each(['photos/photo-1.jpg', 'photos/photo-2.jpg'])('imports %s byte for byte', async (path) => {
  const files = await readZip(ARCHIVE);
  const app = await createTestApp();

  await importArchive(app, ARCHIVE, 'replace');

  expect(app.services.fileSystem.getBytes(`/documents/${path}`)).toEqual(files[path]);
});
