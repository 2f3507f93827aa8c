import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteClient } from '@/services/database-service';

import type { Database } from './database';
import migrations from './migrations/migrations';

type ExpoSqliteClient = Parameters<typeof drizzle>[0];

/** Migrates the database behind `client` to the current schema. */
export async function openDatabase(client: SqliteClient): Promise<Database> {
  // The driver's type asks for a whole expo-sqlite database, but it only calls `prepareSync`.
  const database = drizzle(client as ExpoSqliteClient);

  database.run(sql`PRAGMA journal_mode = WAL`);
  // FULL syncs the WAL on each commit, so a logged dose survives a power loss.
  database.run(sql`PRAGMA synchronous = FULL`);
  database.run(sql`PRAGMA secure_delete = ON`);

  // A migration that rebuilds a table would cascade-delete its children with foreign keys on.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);

  return database;
}
