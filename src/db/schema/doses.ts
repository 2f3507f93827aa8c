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
import { SITES } from '@/domain/site';

import { cycleComponents } from './cycles';
import { vials } from './vials';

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
    site: text({ enum: SITES }),
    vialId: text().references(() => vials.id, { onDelete: 'set null' }),
    rescheduledToDoseId: text().references((): AnySQLiteColumn => doses.id),
    note: text(),
    editedAt: text(),
  },
  (table) => [
    index('doses_scheduledAt').on(table.scheduledAt, table.state),
    index('doses_componentId').on(table.componentId, table.scheduledAt, table.state),
    index('doses_actualAt').on(table.componentId, table.actualAt).where(isNotNull(table.actualAt)),
    uniqueIndex('doses_rescheduledToDoseId')
      .on(table.rescheduledToDoseId)
      .where(isNotNull(table.rescheduledToDoseId)),
    index('doses_site').on(table.site, table.actualAt).where(isNotNull(table.site)),
    index('doses_vialId').on(table.vialId).where(isNotNull(table.vialId)),
  ],
);
