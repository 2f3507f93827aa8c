import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNIT_KINDS } from '@/domain/metric';

export const metricTypes = sqliteTable('metricTypes', {
  id: text().primaryKey(),
  name: text().notNull(),
  unitKind: text({ enum: UNIT_KINDS }).notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
});

export const metricEntries = sqliteTable(
  'metricEntries',
  {
    id: text().primaryKey(),
    typeId: text()
      .notNull()
      .references(() => metricTypes.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    valueSI: real().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('metricEntries_typeId').on(table.typeId, table.date),
    index('metricEntries_date').on(table.date),
  ],
);
