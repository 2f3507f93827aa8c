import { count, eq, type SQL } from 'drizzle-orm';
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

function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

export function countRecords(database: Database): RecordCounts {
  return {
    takenDoseCount: countRows(database, doses, eq(doses.state, 'taken')),
    checkInCount: countRows(database, checkIns),
    photoCount: countRows(database, photos),
    cycleCount: countRows(database, cycles),
  };
}
