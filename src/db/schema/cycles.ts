import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNITS } from '@/domain/amount';
import type { Pause } from '@/domain/component';
import type { LocalTime, Weekday } from '@/domain/dates';
import { FREQUENCIES, type AmountStep } from '@/domain/schedule';

import { blends } from './blends';

export const cycles = sqliteTable(
  'cycles',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    startDate: text().notNull(),
    notes: text(),
    createdAt: text().notNull(),
    archivedAt: text(),
  },
  (table) => [index('cycles_startDate').on(table.startDate)],
);

export const cycleComponents = sqliteTable(
  'cycleComponents',
  {
    id: text().primaryKey(),
    cycleId: text()
      .notNull()
      .references(() => cycles.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    catalogId: text(),
    blendId: text().references(() => blends.id),
    customName: text(),
    amount: real().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    amountSteps: text({ mode: 'json' }).$type<AmountStep[]>().notNull(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    everyN: integer(),
    weekdays: text({ mode: 'json' }).$type<Weekday[]>(),
    timesPerWeek: integer(),
    activeDayCount: integer(),
    inactiveDayCount: integer(),
    timesOfDay: text({ mode: 'json' }).$type<LocalTime[]>().notNull(),
    startOffsetDays: integer().notNull(),
    durationDays: integer().notNull(),
    anchorDate: text(),
    pauses: text({ mode: 'json' }).$type<Pause[]>().notNull(),
    reminderOn: integer({ mode: 'boolean' }).notNull(),
    stoppedAt: text(),
  },
  (table) => [
    index('cycleComponents_cycleId').on(table.cycleId, table.sortIndex),
    index('cycleComponents_blendId').on(table.blendId),
  ],
);
