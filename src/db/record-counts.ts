import { count, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { checkIns } from './schema/check-ins';
import { cycles } from './schema/cycles';
import { doses } from './schema/doses';
import { photos } from './schema/photos';

interface RecordCounts {
  takenDoseCount: number;
  checkInCount: number;
  photoCount: number;
  cycleCount: number;
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

/** A rescheduled dose and its moved dose count as one. */
export function countAllDoses(database: Database): number {
  // SQLite counts a whole table, and this partial index, without reading each dose.
  const rescheduledCount = countRows(database, doses, isNotNull(doses.rescheduledToDoseId));
  return countRows(database, doses) - rescheduledCount;
}

export function countRecords(database: Database): RecordCounts {
  return {
    takenDoseCount: countRows(database, doses, eq(doses.state, 'taken')),
    checkInCount: countRows(database, checkIns),
    photoCount: countRows(database, photos),
    cycleCount: countRows(database, cycles),
  };
}
