import type { ArchiveData } from '@/domain/archive';
import { summarizeMerge, summarizeReplace, type ImportSummary } from '@/domain/import-preview';
import { computeMergeChanges } from '@/domain/merge';

import { insertTables, readTables, resetTables } from './all-tables';
import { saveCheckIn } from './check-ins';
import type { WriteContext } from './database';
import { deleteDoseRows } from './dose-rows';
import { recordExport } from './export-dates';
import { updatePreferences } from './settings';
import { closeSupersededVials } from './vial-writes';

// Both writes take data that has passed its record schemas and `assertTableIntegrity`.

export function replaceWithArchive(context: WriteContext, data: ArchiveData): ImportSummary {
  resetTables(context.database);
  insertTables(context.database, data.tables);
  closeSupersededVials(context);
  updatePreferences(context, data.preferences);
  recordExport(context, data.exportedAt);
  return summarizeReplace(data.tables);
}

export function mergeArchive(context: WriteContext, data: ArchiveData): ImportSummary {
  const { database, now, generateId } = context;
  const local = readTables(database);
  const changes = computeMergeChanges({ local, archive: data.tables, now, generateId });
  const removedDoseIds = changes.removedDoses.map(({ id }) => id);

  deleteDoseRows(database, removedDoseIds);
  insertTables(database, changes.addedRows);
  for (const checkIn of changes.filledCheckIns) {
    saveCheckIn(context, checkIn);
  }
  closeSupersededVials(context);
  return summarizeMerge(local, changes);
}
