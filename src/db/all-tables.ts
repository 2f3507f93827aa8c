import { eq, isNull } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { sumCounts, type TableCounts } from '@/domain/table-counts';
import { createTables, TABLE_NAMES, type Row, type TableName, type Tables } from '@/domain/tables';

import { hasCycles } from './cycle-queries';
import type { Database } from './database';
import { insertBuiltInMetricTypes } from './metric-types';
import { countAllDoses, countRows } from './record-counts';
import { rowId } from './row-id';
import { bindRow, encodeRow } from './row-placeholders';
import { blendIngredients, blends } from './schema/blends';
import { checkIns } from './schema/check-ins';
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';
import { journalEntries } from './schema/journal-entries';
import { metricEntries, metricTypes } from './schema/metrics';
import { photos } from './schema/photos';
import { sideEffects } from './schema/side-effects';
import { vials } from './schema/vials';

const SQL_TABLES: Record<TableName, SQLiteTable> = {
  blends,
  blendIngredients,
  cycles,
  cycleComponents,
  vials,
  doses,
  metricTypes,
  metricEntries,
  checkIns,
  sideEffects,
  journalEntries,
  photos,
};

/** Returns the rows in the order of insertion, which orders the entries of one date. */
export function readTables(database: Database): Tables {
  return createTables((tableName) =>
    database.select().from(SQL_TABLES[tableName]).orderBy(rowId).all(),
  );
}

function insertRows(database: Database, table: SQLiteTable, rows: Row[]): void {
  const statement = database.insert(table).values(bindRow(table)).prepare();
  for (const row of rows) {
    statement.run(encodeRow(table, row));
  }
}

/** Skips the built-in metric types, which every database already holds. */
export function insertTables(database: Database, tables: Tables): void {
  const insertedTables: Tables = {
    ...tables,
    metricTypes: tables.metricTypes.filter(({ builtIn }) => !builtIn),
    // A rescheduled dose follows the moved dose that it refers to.
    doses: [
      ...tables.doses.filter(({ state }) => state !== 'rescheduled'),
      ...tables.doses.filter(({ state }) => state === 'rescheduled'),
    ],
  };
  for (const tableName of TABLE_NAMES) {
    insertRows(database, SQL_TABLES[tableName], insertedTables[tableName]);
  }
}

/** Leaves the tables as a first launch does. The settings row stays. */
export function resetTables(database: Database): void {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    database.delete(SQL_TABLES[tableName]).run();
  }
  insertBuiltInMetricTypes(database);
}

/** Equals `countTables(readTables(database))`, without reading the rows. */
export function countStoredTables(database: Database): TableCounts {
  const entryTables = [metricEntries, checkIns, sideEffects, journalEntries];
  return {
    cycleCount: countRows(database, cycles),
    doseCount: countAllDoses(database),
    entryCount: entryTables.reduce((total, table) => total + countRows(database, table), 0),
    photoCount: countRows(database, photos),
    blendCount: countRows(database, blends, isNull(blends.deletedAt)),
    vialCount: countRows(database, vials),
    customMetricCount: countRows(database, metricTypes, eq(metricTypes.builtIn, false)),
  };
}

export function hasUserData(database: Database): boolean {
  // Most users have a cycle, which spares counting every table.
  return hasCycles(database) || sumCounts(countStoredTables(database)) > 0;
}
