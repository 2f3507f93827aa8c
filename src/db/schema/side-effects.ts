import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rating } from '@/domain/rating';

export const sideEffects = sqliteTable(
  'sideEffects',
  {
    id: text().primaryKey(),
    startedAt: text().notNull(),
    name: text().notNull(),
    severity: integer().$type<Rating>().notNull(),
    durationMinutes: integer(),
    ongoing: integer({ mode: 'boolean' }).notNull(),
    notes: text(),
  },
  (table) => [
    index('sideEffects_ongoing').on(table.ongoing, table.startedAt),
    index('sideEffects_durationMinutes').on(table.durationMinutes),
  ],
);
