import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LENGTH_UNITS, MASS_UNITS } from '@/domain/settings';

/** Holds one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  massUnit: text({ enum: MASS_UNITS }).notNull(),
  lengthUnit: text({ enum: LENGTH_UNITS }).notNull(),
  weekStart: integer().notNull(),
  reminderLeadMin: integer().notNull(),
  disclaimerAcceptedAt: text(),
  appLockOn: integer({ mode: 'boolean' }).notNull(),
  lastExportedAt: text(),
  exportDueDate: text(),
  isClearPending: integer({ mode: 'boolean' }).notNull(),
});
