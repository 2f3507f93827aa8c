import { desc, eq, inArray, isNull, max, sql, type SQL } from 'drizzle-orm';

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
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';

/** Returns the newest cycle first. */
function selectCycles(database: Database, condition?: SQL): CycleWithDates[] {
  const lastDoseTime = database
    .select({ scheduledAt: max(doses.scheduledAt) })
    .from(doses)
    .where(eq(doses.componentId, cycleComponents.id));

  const rows = database
    .select({
      cycle: cycles,
      lastDoseDate: sql<LocalDate | null>`date(max(${lastDoseTime}))`,
      lastPlannedDate: sql<LocalDate | null>`max(${componentEndDate})
        filter (where ${isNull(cycleComponents.stoppedAt)})`,
    })
    .from(cycles)
    .innerJoin(cycleComponents, eq(cycleComponents.cycleId, cycles.id))
    .where(condition)
    .groupBy(cycles.id)
    .orderBy(desc(cycles.startDate), desc(cycles.createdAt))
    .all();
  return rows.map(({ cycle, ...dates }) => ({ ...cycle, ...dates }));
}

export function listCycles(database: Database): CycleWithDates[] {
  return selectCycles(database);
}

export function findCycle(database: Database, cycleId: string): CycleWithDates | undefined {
  return selectCycles(database, eq(cycles.id, cycleId))[0];
}

export function hasCycles(database: Database): boolean {
  return database.select({ id: cycles.id }).from(cycles).limit(1).get() !== undefined;
}

export function listCyclesWithDosesIn(database: Database, range: DateRange): CycleWithDates[] {
  const cycleIds = database
    .select({ cycleId: cycleComponents.cycleId })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(isScheduledIn(range));
  return selectCycles(database, inArray(cycles.id, cycleIds));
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
