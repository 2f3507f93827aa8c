import { isNotNull } from 'drizzle-orm';
import {
  index,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { UNITS } from '@/domain/amount';
import { DOSE_ORIGINS, DOSE_STATES } from '@/domain/dose';

import { cycleComponents } from './cycles';

export const doses = sqliteTable(
  'doses',
  {
    id: text().primaryKey(),
    componentId: text()
      .notNull()
      .references(() => cycleComponents.id, { onDelete: 'cascade' }),
    scheduledAt: text().notNull(),
    plannedAmount: real().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    origin: text({ enum: DOSE_ORIGINS }).notNull(),
    state: text({ enum: DOSE_STATES }).notNull(),
    actualAt: text(),
    amountTaken: real(),
    rescheduledToDoseId: text().references((): AnySQLiteColumn => doses.id),
    note: text(),
    editedAt: text(),
  },
  (table) => [
    index('doses_scheduledAt').on(table.scheduledAt, table.state),
    index('doses_componentId').on(table.componentId, table.scheduledAt, table.state),
    uniqueIndex('doses_rescheduledToDoseId')
      .on(table.rescheduledToDoseId)
      .where(isNotNull(table.rescheduledToDoseId)),
  ],
);
