import { count, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { checkIns } from './schema/check-ins';
import { cycles } from './schema/cycles';
import { doses } from './schema/doses';
import { photos } from './schema/photos';

export const MAX_EXACT_COUNT = 999;

interface RecordCounts {
  /** At most `MAX_EXACT_COUNT` + 1, which stands for any larger number. */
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

// No index starts with `state`, so an exact count would read every dose.
function countTakenDoses(database: Database, limit: number): number {
  const takenDoses = database
    .select({ state: doses.state })
    .from(doses)
    .where(eq(doses.state, 'taken'))
    .limit(limit)
    .as('takenDoses');
  return database.select({ doseCount: count() }).from(takenDoses).get()?.doseCount ?? 0;
}

export function countRecords(database: Database): RecordCounts {
  return {
    takenDoseCount: countTakenDoses(database, MAX_EXACT_COUNT + 1),
    checkInCount: countRows(database, checkIns),
    photoCount: countRows(database, photos),
    cycleCount: countRows(database, cycles),
  };
}
