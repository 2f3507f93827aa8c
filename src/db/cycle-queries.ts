import { desc, eq, getTableColumns, inArray, isNull, max, sql, type SQL } from 'drizzle-orm';

import {
  ENDING_NOTICE_DAYS,
  isEndingSoon,
  type CyclePlan,
  type CycleWithDates,
} from '@/domain/cycle';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';

import { componentEndDate, listCycleComponents } from './components';
import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS, type SelectBuilder } from './prepared-query';
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';

/** Selects the newest cycle first. */
function selectCycles(database: Database, condition?: SQL): SelectBuilder<CycleWithDates> {
  const lastDoseTime = database
    .select({ scheduledAt: max(doses.scheduledAt) })
    .from(doses)
    .where(eq(doses.componentId, cycleComponents.id));

  return database
    .select({
      ...getTableColumns(cycles),
      lastDoseDate: sql<LocalDate | null>`date(max(${lastDoseTime}))`,
      lastPlannedDate: sql<LocalDate | null>`max(${componentEndDate})
        filter (where ${isNull(cycleComponents.stoppedAt)})`,
    })
    .from(cycles)
    .innerJoin(cycleComponents, eq(cycleComponents.cycleId, cycles.id))
    .where(condition)
    .groupBy(cycles.id)
    .orderBy(desc(cycles.startDate), desc(cycles.createdAt));
}

export function listCycles(database: Database): CycleWithDates[] {
  return selectCycles(database).all();
}

const getCycleQuery = prepareOnce((database) =>
  selectCycles(database, eq(cycles.id, sql.placeholder('cycleId'))),
);

export function findCycle(database: Database, cycleId: string): CycleWithDates | undefined {
  return getCycleQuery(database).all({ cycleId })[0];
}

const getAnyCycleQuery = prepareOnce((database) =>
  database.select({ id: cycles.id }).from(cycles).limit(1),
);

export function hasCycles(database: Database): boolean {
  return getAnyCycleQuery(database).get() !== undefined;
}

const getCyclesWithDosesQuery = prepareOnce((database) => {
  const cycleIds = database
    .select({ cycleId: cycleComponents.cycleId })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(isScheduledIn(RANGE_PLACEHOLDERS));
  return selectCycles(database, inArray(cycles.id, cycleIds));
});

export function listCyclesWithDosesIn(database: Database, range: DateRange): CycleWithDates[] {
  return getCyclesWithDosesQuery(database).all({ ...range });
}

export function findEndingCycle(database: Database, today: LocalDate): CycleWithDates | undefined {
  const range = { startDate: today, endDate: addDays(today, ENDING_NOTICE_DAYS) };
  return listCyclesWithDosesIn(database, range).find((cycle) => isEndingSoon(cycle, today));
}

export function findCyclePlan(database: Database, cycleId: string): CyclePlan | undefined {
  const { id, name, startDate, notes } = cycles;
  const cycle = database
    .select({ id, name, startDate, notes })
    .from(cycles)
    .where(eq(id, cycleId))
    .get();
  return cycle && { ...cycle, components: listCycleComponents(database, cycleId) };
}

export function getCyclePlan(database: Database, cycleId: string): CyclePlan {
  const plan = findCyclePlan(database, cycleId);
  if (!plan) {
    throw new Error(`Cycle ${cycleId} does not exist.`);
  }
  return plan;
}
