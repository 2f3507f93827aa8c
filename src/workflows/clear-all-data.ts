import { compactDatabase, deleteAllRows, markClearFinished } from '@/db/clear-writes';
import { runWrite, type Database } from '@/db/database';
import type { Services } from '@/services/services';

import { logError } from './log-error';
import { deleteOrphanedPhotoFiles } from './photo-files';

type CleanupServices = Pick<Services, 'fileSystem' | 'notifications'>;
type ClearServices = CleanupServices & Pick<Services, 'clock' | 'generateId' | 'locale'>;

/** After `failed`, nothing has changed. After `unfinished`, the next launch removes the rest. */
export type ClearOutcome = 'cleared' | 'unfinished' | 'failed';

/** Resolves to whether `runStep` succeeded. */
async function attemptStep(runStep: () => Promise<void>): Promise<boolean> {
  try {
    await runStep();
    return true;
  } catch (error) {
    logError('A step of Clear failed.', error);
    return false;
  }
}

/**
 * Removes what outlives the deleted rows, and resolves to whether all of it is gone. It keeps the
 * rows and photos that were added since, so that it can run again at a later launch.
 */
export async function finishClear(database: Database, services: CleanupServices): Promise<boolean> {
  const { fileSystem, notifications } = services;
  // Files come first, because compacting needs free space.
  const steps: (() => Promise<void>)[] = [
    () => deleteOrphanedPhotoFiles(database, fileSystem),
    () => fileSystem.purgeTemporaryFiles(),
    async () => compactDatabase(database),
    () => notifications.clearNotifications(),
  ];

  let isComplete = true;
  for (const step of steps) {
    isComplete = (await attemptStep(step)) && isComplete;
  }
  return isComplete && attemptStep(async () => markClearFinished(database));
}

/** Needs no purchase. The trial and the purchase stay, because they are in the keychain. */
export async function clearAllData(
  database: Database,
  services: ClearServices,
): Promise<ClearOutcome> {
  const { clock, generateId, locale } = services;
  const context = { database, now: clock.getNow(), generateId };
  if (!(await attemptStep(async () => runWrite(context, deleteAllRows, locale.getLocale())))) {
    return 'failed';
  }
  return (await finishClear(database, services)) ? 'cleared' : 'unfinished';
}
