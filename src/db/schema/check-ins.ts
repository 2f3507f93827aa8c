import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Rating } from '@/domain/rating';

export const checkIns = sqliteTable(
  'checkIns',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    mood: integer().$type<Rating>(),
    sleepHours: real(),
    sleepQuality: integer().$type<Rating>(),
    note: text(),
  },
  (table) => [uniqueIndex('checkIns_date').on(table.date)],
);
