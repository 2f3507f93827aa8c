import { ne } from 'drizzle-orm';

import type { Database } from './database';
import { checkIns } from './schema/check-ins';
import { doses } from './schema/doses';
import { metricEntries } from './schema/metrics';
import { settings } from './schema/settings';
import { sideEffects } from './schema/side-effects';

export const SPREADSHEET_KINDS = ['doses', 'metrics', 'checkIns', 'sideEffects'] as const;
export type SpreadsheetKind = (typeof SPREADSHEET_KINDS)[number];

/** A rescheduled dose and its moved dose are one row. */
export function countSpreadsheetRows(database: Database): Record<SpreadsheetKind, number> {
  const rowCounts = database
    .select({
      doses: database.$count(doses, ne(doses.state, 'rescheduled')),
      metrics: database.$count(metricEntries),
      checkIns: database.$count(checkIns),
      sideEffects: database.$count(sideEffects),
    })
    // drizzle requires a table, and this one has exactly one row.
    .from(settings)
    .get();
  if (!rowCounts) {
    throw new Error('The settings table has no row; expected one.');
  }
  return rowCounts;
}
