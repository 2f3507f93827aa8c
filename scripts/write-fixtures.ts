// Writes the fixtures of format 1. docs/archive-format.md has the command.
import { mkdir, writeFile } from 'node:fs/promises';

import { fillEveryTable } from '../test/archives/fill-every-table';
import { createSequentialIdGenerator } from '../test/archives/phone-storage';
import { exportArchive } from '../test/archives/transfer-actions';
import { createTestApp } from '../test/create-test-app';

const OUTPUT_DIRECTORY = 'test/fixtures';

async function writeFixtures(): Promise<void> {
  const app = await createTestApp();
  app.services.generateId = createSequentialIdGenerator();
  fillEveryTable(app);
  const databaseBytes = app.services.database.client.exportBytes();

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/database-v1.sqlite`, databaseBytes);
  await writeFile(`${OUTPUT_DIRECTORY}/archive-v1.zip`, await exportArchive(app));
}

void writeFixtures();
