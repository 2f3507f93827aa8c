import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';

import type { TestApp } from '../create-test-app';
import { computeSha256 } from './zip-files';

/** Every other column of every table must survive an export and an import. */
const PHONE_ONLY_COLUMNS = [
  'settings.id',
  'settings.disclaimerAcceptedAt',
  'settings.appLockOn',
  'settings.lastExportedAt',
  'settings.exportDueDate',
  'settings.isClearPending',
];

/** Asks SQLite for the schema, so that it also finds what the app's own lists have missed. */
export function listColumnsByTable(database: Database) {
  const columns = database.all<{ tableName: string; columnName: string }>(sql`
    select tables.name as tableName, columns.name as columnName
    from sqlite_master as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name != '__drizzle_migrations'`);

  const columnsByTable: Record<string, string[]> = {};
  for (const { tableName, columnName } of columns) {
    if (!PHONE_ONLY_COLUMNS.includes(`${tableName}.${columnName}`)) {
      columnsByTable[tableName] = [...(columnsByTable[tableName] ?? []), columnName];
    }
  }
  return columnsByTable;
}

/** Returns the raw values of each table. Only for doses does the order of insertion not matter. */
function readRows(database: Database) {
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  for (const [tableName, columnNames] of Object.entries(listColumnsByTable(database))) {
    const order = tableName === 'doses' ? 'id' : 'rowid';
    const query = `select "${columnNames.join('", "')}" from "${tableName}" order by ${order}`;
    rowsByTable[tableName] = database.all(sql.raw(query));
  }
  return rowsByTable;
}

/** Returns every row, and the hash of every photo file. */
export function readSnapshot({ database, services }: Pick<TestApp, 'database' | 'services'>) {
  const { fileSystem } = services;
  const photoHashes = fileSystem
    .listPaths(fileSystem.photoDirectory)
    .map((path) => `${path} ${computeSha256(fileSystem.getBytes(path))}`);
  return { rows: readRows(database), photoHashes };
}
