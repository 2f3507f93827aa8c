import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNITS } from '@/domain/amount';

export const blends = sqliteTable('blends', {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
});

export const blendIngredients = sqliteTable(
  'blendIngredients',
  {
    id: text().primaryKey(),
    blendId: text()
      .notNull()
      .references(() => blends.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    catalogId: text(),
    customName: text(),
    amount: real().notNull(),
    unit: text({ enum: UNITS }).notNull(),
  },
  (table) => [index('blendIngredients_blendId').on(table.blendId)],
);
