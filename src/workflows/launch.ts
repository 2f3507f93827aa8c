import type { Database } from '@/db/database';
import { insertBuiltInMetricTypes } from '@/db/metric-types';
import { openDatabase } from '@/db/open-database';
import { getSettings, insertDefaultSettings } from '@/db/settings';
import { DAY_MS } from '@/domain/dates';
import type { Services } from '@/services/services';

import { finishClear } from './clear-all-data';
import { logError } from './log-error';
import { deleteOrphanedPhotoFiles } from './photo-files';
import { getStagingRoot } from './staging-files';

type LaunchServices = Pick<
  Services,
  'clock' | 'database' | 'fileSystem' | 'locale' | 'notifications'
>;

/** A newer temporary file can be an image pick that a restart interrupted, which is added later. */
const TEMPORARY_FILE_LIFETIME_MS = DAY_MS;

/** A failure is only logged: it must not keep the user from their log, and the next launch retries. */
async function deleteUnusedFiles(database: Database, services: LaunchServices): Promise<void> {
  const { clock, fileSystem } = services;
  try {
    await deleteOrphanedPhotoFiles(database, fileSystem);
    await fileSystem.deletePath(getStagingRoot(fileSystem));
    await fileSystem.purgeTemporaryFiles(clock.getNow().instant - TEMPORARY_FILE_LIFETIME_MS);
  } catch (error) {
    logError('Deleting unused files failed.', error);
  }
}

/** Prepares everything that the first screen needs. A failure leaves the stored data untouched. */
export async function launchApp(services: LaunchServices): Promise<Database> {
  const database = await openDatabase(services.database.openClient());
  insertDefaultSettings(database, services.locale.getLocale());
  insertBuiltInMetricTypes(database);
  if (getSettings(database).isClearPending) {
    await finishClear(database, services);
  }
  await deleteUnusedFiles(database, services);
  return database;
}
