import type { Database } from '@/db/database';
import { openDatabase } from '@/db/open-database';
import { insertDefaultSettings } from '@/db/settings';
import type { Services } from '@/services/services';

/** Prepares everything that the first screen needs. A failure leaves the stored data untouched. */
export async function launchApp(
  services: Pick<Services, 'database' | 'locale'>,
): Promise<Database> {
  const database = await openDatabase(services.database.openClient());
  insertDefaultSettings(database, services.locale.getLocale());
  return database;
}
