import { readTables } from '@/db/all-tables';
import { mergeArchive, replaceWithArchive } from '@/db/import-writes';
import { getSettings } from '@/db/settings';
import { createArchiveData } from '@/domain/archive';
import { createImportPreview } from '@/domain/import-preview';

import type { ComponentOverrides } from '../../dev/sample-data/plan-builders';
import type { TestApp } from '../create-test-app';
import { createTestCycle, type TestCycle } from '../create-test-cycle';

/** Returns the contents of `data.json` without writing an archive. */
export function readData({ database, services }: TestApp) {
  const { timestamp } = services.clock.getNow();
  return createArchiveData(readTables(database), getSettings(database), timestamp);
}

/** Returns the doses on `date` in every component: `08:00 taken`. */
export function describeAllDoses({ database }: TestCycle, date: string) {
  return readTables(database)
    .doses.filter(({ scheduledAt }) => scheduledAt.startsWith(date))
    .map(({ scheduledAt, state }) => `${scheduledAt.slice(-5)} ${state}`);
}

/** Returns two phones with the same test cycle, dose ids included. `other` makes the archive. */
export async function createPhonePair(componentOverrides?: ComponentOverrides) {
  const local = await createTestCycle(componentOverrides);
  const other = await createTestCycle();
  other.commitWrite(replaceWithArchive, readData(local));

  return {
    local,
    other,
    mergeOther: () => local.commitWrite(mergeArchive, readData(other)),
    previewMerge: () =>
      createImportPreview({
        local: readTables(local.database),
        archive: readTables(other.database),
        exportedAt: other.clock.getNow().timestamp,
        now: local.clock.getNow(),
        generateId: local.services.generateId,
      }),
  };
}
