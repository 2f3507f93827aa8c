import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const journalEntries = sqliteTable(
  'journalEntries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    text: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('journalEntries_date').on(table.date)],
);
