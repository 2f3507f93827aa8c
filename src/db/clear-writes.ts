import { sql } from 'drizzle-orm';

import type { Locale } from '@/domain/locale';
import { getDefaultSettings } from '@/domain/settings';

import { resetTables } from './all-tables';
import type { Database, WriteContext } from './database';
import { settings } from './schema/settings';

/** Returns the database to its first launch, and sets `isClearPending`. */
export function deleteAllRows({ database }: WriteContext, locale: Locale): void {
  resetTables(database);
  database
    .update(settings)
    .set({ ...getDefaultSettings(locale), isClearPending: true })
    .run();
}

/** Removes deleted rows from the database file and the WAL. It cannot run in a transaction. */
export function compactDatabase(database: Database): void {
  database.run(sql`VACUUM`);
  database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

export function markClearFinished(database: Database): void {
  database.update(settings).set({ isClearPending: false }).run();
}
