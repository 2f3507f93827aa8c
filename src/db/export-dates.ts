import { isNull } from 'drizzle-orm';

import { addDays, type LocalDate, type Timestamp } from '@/domain/dates';

import { hasUserData } from './all-tables';
import type { Database, WriteContext } from './database';
import { prepareOnce } from './prepared-query';
import { bindField } from './row-placeholders';
import { settings } from './schema/settings';
import { getSettings } from './settings';

const EXPORT_PROMPT_DELAY_DAYS = 30;

/** Records that an export made at `exportedAt` holds all of the current data. */
export function recordExport({ database }: WriteContext, exportedAt: Timestamp): void {
  database.update(settings).set({ lastExportedAt: exportedAt, exportDueDate: null }).run();
}

const getDueDateUpdateQuery = prepareOnce((database) =>
  database
    .update(settings)
    .set({ exportDueDate: bindField('exportDueDate') })
    .where(isNull(settings.exportDueDate)),
);

/** Only the first change after an export sets the date. */
export function scheduleExportPrompt({ database, now }: WriteContext): void {
  const exportDueDate = addDays(now.date, EXPORT_PROMPT_DELAY_DAYS);
  getDueDateUpdateQuery(database).run({ exportDueDate });
}

export function postponeExportPrompt({ database, now }: WriteContext): void {
  const exportDueDate = addDays(now.date, EXPORT_PROMPT_DELAY_DAYS);
  database.update(settings).set({ exportDueDate }).run();
}

export function isExportDue(database: Database, today: LocalDate): boolean {
  const { exportDueDate } = getSettings(database);
  return exportDueDate !== null && exportDueDate <= today && hasUserData(database);
}
