import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CONTENT_UNITS, type SyringeCapacity } from '@/domain/vial';

import { blends } from './blends';

export const vials = sqliteTable(
  'vials',
  {
    id: text().primaryKey(),
    catalogId: text(),
    blendId: text().references(() => blends.id),
    customName: text(),
    amount: real(),
    unit: text({ enum: CONTENT_UNITS }),
    volumeMl: real().notNull(),
    syringeCapacity: integer().$type<SyringeCapacity>().notNull(),
    mixedDate: text().notNull(),
    discardDate: text(),
    createdAt: text().notNull(),
    closedAt: text(),
  },
  (table) => [index('vials_closedAt').on(table.closedAt), index('vials_blendId').on(table.blendId)],
);
