import type { Database } from './database';
import { countAllDoses, countRows } from './record-counts';
import { checkIns } from './schema/check-ins';
import { metricEntries } from './schema/metrics';
import { sideEffects } from './schema/side-effects';

export const SPREADSHEET_KINDS = ['doses', 'metrics', 'checkIns', 'sideEffects'] as const;
export type SpreadsheetKind = (typeof SPREADSHEET_KINDS)[number];

/** A rescheduled dose and its moved dose are one row. */
export function countSpreadsheetRows(database: Database): Record<SpreadsheetKind, number> {
  return {
    doses: countAllDoses(database),
    metrics: countRows(database, metricEntries),
    checkIns: countRows(database, checkIns),
    sideEffects: countRows(database, sideEffects),
  };
}
