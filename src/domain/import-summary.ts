import { listConcentrationChanges, type ConcentrationChange } from './import-vials';
import { buildMergedTables, type MergeChanges } from './merge';
import type { MergeContext } from './merge-sources';
import { countTables, sumCounts, type TableCounts } from './table-counts';

export interface ImportSummary {
  addedCounts: TableCounts;
  /** Local doses that the archive marks as taken or skipped. */
  updatedDoseCount: number;
  /** Local taken and skipped doses that gain a site, vial or note. */
  filledDoseCount: number;
  filledCheckInCount: number;
  /** Local records that stay as they are. */
  keptCount: number;
  concentrationChanges: ConcentrationChange[];
}

export function summarizeMerge({ local, now }: MergeContext, changes: MergeChanges): ImportSummary {
  const counts = countTables(changes.addedRows);
  const updatedDoseCount = changes.removedDoses.filter(({ origin }) => origin === 'plan').length;
  const filledDoseCount = changes.filledDoses.filter(({ state }) => state !== 'rescheduled').length;
  const filledCheckInCount = changes.filledCheckIns.length;
  const changedCount = updatedDoseCount + filledDoseCount + filledCheckInCount;
  const merged = buildMergedTables(local, changes);
  return {
    addedCounts: { ...counts, doseCount: counts.doseCount - updatedDoseCount },
    updatedDoseCount,
    filledDoseCount,
    filledCheckInCount,
    keptCount: sumCounts(countTables(local)) - changedCount,
    concentrationChanges: listConcentrationChanges(local, merged, now.date),
  };
}

export function summarizeReplace({ local, archive, now }: MergeContext): ImportSummary {
  return {
    addedCounts: countTables(archive),
    updatedDoseCount: 0,
    filledDoseCount: 0,
    filledCheckInCount: 0,
    keptCount: 0,
    concentrationChanges: listConcentrationChanges(local, archive, now.date),
  };
}
