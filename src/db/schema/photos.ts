import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    fileName: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    note: text(),
  },
  (table) => [
    index('photos_date').on(table.date),
    uniqueIndex('photos_fileName').on(table.fileName),
  ],
);
