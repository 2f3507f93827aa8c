import type { Tables } from './tables';

/** Counts what a user thinks of as one record, which leaves out components and ingredients. */
export interface TableCounts {
  cycleCount: number;
  /** A rescheduled dose and its moved dose count once. */
  doseCount: number;
  /** Metric entries, check-ins, side effects and journal entries. */
  entryCount: number;
  photoCount: number;
  blendCount: number;
  vialCount: number;
  customMetricCount: number;
}

export function countTables(tables: Tables): TableCounts {
  const { metricEntries, checkIns, sideEffects, journalEntries } = tables;
  return {
    cycleCount: tables.cycles.length,
    doseCount: tables.doses.filter(({ state }) => state !== 'rescheduled').length,
    entryCount: metricEntries.length + checkIns.length + sideEffects.length + journalEntries.length,
    photoCount: tables.photos.length,
    blendCount: tables.blends.filter(({ deletedAt }) => deletedAt === null).length,
    vialCount: tables.vials.length,
    customMetricCount: tables.metricTypes.filter(({ builtIn }) => !builtIn).length,
  };
}

export function sumCounts(counts: TableCounts): number {
  return Object.values({ ...counts }).reduce((total, count) => total + count, 0);
}
