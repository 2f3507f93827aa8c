import { readTables } from '@/db/all-tables';
import { mergeArchive, replaceWithArchive } from '@/db/import-writes';
import { getSettings } from '@/db/settings';
import { createArchiveData } from '@/domain/archive';
import { shiftLaterDoses } from '@/domain/dose-follow-ups';
import { createImportPreview } from '@/domain/import-preview';

import type { ComponentOverrides } from '../../dev/sample-data/plan-builders';
import type { TestApp } from '../create-test-app';
import { createTestCycle, requireValue, type TestCycle } from '../create-test-cycle';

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

/** Sets the clock to `takenAt`, and takes the dose then. */
export function takeDoseAt(phone: TestCycle, scheduledAt: string, takenAt = scheduledAt) {
  phone.clock.setDateTime(takenAt);
  phone.takeDose(scheduledAt);
}

/** Takes the dose late, and accepts "Move later doses too". */
export function takeDoseAndShift(phone: TestCycle, scheduledAt: string, takenAt: string) {
  takeDoseAt(phone, scheduledAt, takenAt);
  const dose = phone.getDoseAt(scheduledAt);
  const shifted = shiftLaterDoses(phone.getSavedComponent(), dose, phone.clock.getNow());
  phone.editComponent(requireValue(shifted, 'a shift'));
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
