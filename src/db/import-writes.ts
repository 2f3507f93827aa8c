import type { ArchiveData } from '@/domain/archive';
import { summarizeMerge, summarizeReplace, type ImportSummary } from '@/domain/import-summary';
import { computeMergeChanges } from '@/domain/merge';
import type { MergeContext } from '@/domain/merge-sources';

import { insertTables, readTables, resetTables } from './all-tables';
import { saveCheckIn } from './check-ins';
import type { WriteContext } from './database';
import { deleteDoseRows, updateDoseRows } from './dose-rows';
import { recordExport } from './export-dates';
import { updatePreferences } from './settings';
import { closeSupersededVials } from './vial-writes';

function readMergeContext(
  { database, now, generateId }: WriteContext,
  data: ArchiveData,
): MergeContext {
  const { tables: archive, exportedAt } = data;
  return { local: readTables(database), archive, exportedAt, now, generateId };
}

// Both writes take data that has passed its record schemas and `assertTableIntegrity`.

export function replaceWithArchive(context: WriteContext, data: ArchiveData): ImportSummary {
  const summary = summarizeReplace(readMergeContext(context, data));
  resetTables(context.database);
  insertTables(context.database, data.tables);
  closeSupersededVials(context);
  updatePreferences(context, data.preferences);
  recordExport(context, data.exportedAt);
  return summary;
}

export function mergeArchive(context: WriteContext, data: ArchiveData): ImportSummary {
  const { database } = context;
  const mergeContext = readMergeContext(context, data);
  const changes = computeMergeChanges(mergeContext);
  const removedDoseIds = changes.removedDoses.map(({ id }) => id);

  deleteDoseRows(database, removedDoseIds);
  insertTables(database, changes.addedRows);
  updateDoseRows(database, changes.filledDoses);
  for (const checkIn of changes.filledCheckIns) {
    saveCheckIn(context, checkIn);
  }
  closeSupersededVials(context);
  return summarizeMerge(mergeContext, changes);
}
