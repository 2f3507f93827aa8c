import type { LocalDate } from './dates';
import { getDoseDate } from './dose';
import { listSavedCycles } from './merge-sources';
import { countTables, type TableCounts } from './table-counts';
import { isJsonEqual } from './equality';
import { createTables, indexById, type Row, type Tables } from './tables';

/** The local records that the archive lacks or holds with other values. */
export interface ReplaceLoss {
  /** The taken and skipped doses that the archive lacks or has in another state, in date order. */
  loggedDoses: { itemName: string; date: LocalDate }[];
  /** The taken and skipped doses that the archive has in the same state. */
  editedDoseCount: number;
  pendingDoseCount: number;
  /** Excludes the doses. */
  otherCounts: TableCounts;
}

export function computeReplaceLoss(local: Tables, archive: Tables): ReplaceLoss {
  const unmatched = createTables((tableName) => {
    const archiveRowsById = indexById<Row>(archive[tableName]);
    return local[tableName].filter((row) => !isJsonEqual(archiveRowsById.get(row.id), row));
  });
  const archiveDosesById = indexById(archive.doses);
  const records = unmatched.doses.filter(({ state }) => state === 'taken' || state === 'skipped');
  const lostRecords = records.filter(({ id, state }) => archiveDosesById.get(id)?.state !== state);
  const loggedDoses = listSavedCycles({ ...local, doses: lostRecords })
    .flatMap(({ components }) => components)
    .flatMap(({ component: { itemName }, doses }) =>
      doses.map((dose) => ({ itemName, date: getDoseDate(dose) })),
    )
    .sort((first, second) => (first.date < second.date ? -1 : 1));

  return {
    loggedDoses,
    editedDoseCount: records.length - lostRecords.length,
    pendingDoseCount: unmatched.doses.filter(({ state }) => state === 'pending').length,
    otherCounts: countTables({ ...unmatched, doses: [] }),
  };
}
