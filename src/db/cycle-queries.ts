import {
  and,
  count,
  desc,
  eq,
  exists,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  max,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import {
  ENDING_NOTICE_DAYS,
  getCycleStatus,
  isEndingSoon,
  type CyclePlan,
  type CycleWithDates,
} from '@/domain/cycle';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import { groupByKey } from '@/domain/group-by';

import { componentEndDate, listCycleComponents } from './components';
import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import {
  inlineConstants,
  prepareOnce,
  RANGE_PLACEHOLDERS,
  type SelectBuilder,
} from './prepared-query';
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';

const RECENT_CYCLE_COUNT = 3;
const NEWEST_FIRST = [desc(cycles.startDate), desc(cycles.createdAt)];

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
    .orderBy(...NEWEST_FIRST);
}

export function listCycles(database: Database): CycleWithDates[] {
  return selectCycles(database).all();
}

export function listArchivedCycles(database: Database): CycleWithDates[] {
  return selectCycles(database, isNotNull(cycles.archivedAt)).all();
}

const getOverviewCyclesQuery = prepareOnce((database) => {
  const remainingDoses = database
    .select({ scheduledAt: doses.scheduledAt })
    .from(cycleComponents)
    .innerJoin(doses, eq(doses.componentId, cycleComponents.id))
    .where(
      and(eq(cycleComponents.cycleId, cycles.id), gte(doses.scheduledAt, sql.placeholder('today'))),
    );
  const recentCompletedIds = database
    .select({ id: cycles.id })
    .from(cycles)
    .where(and(isNull(cycles.archivedAt), notExists(remainingDoses)))
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_CYCLE_COUNT);
  const isCurrentOrRecent = or(
    exists(remainingDoses),
    inArray(cycles.id, inlineConstants(recentCompletedIds)),
  );
  return selectCycles(database, and(isNull(cycles.archivedAt), isCurrentOrRecent));
});

const getCycleCountsQuery = prepareOnce((database) =>
  database.select({ cycleCount: count(), archivedCount: count(cycles.archivedAt) }).from(cycles),
);

export interface CycleOverview {
  activeCycles: CycleWithDates[];
  /** The one that starts next comes first. */
  plannedCycles: CycleWithDates[];
  recentCompletedCycles: CycleWithDates[];
  cycleCount: number;
  completedCount: number;
  archivedCount: number;
}

/** Counts the older and the archived cycles without reading them. */
export function getCycleOverview(database: Database, today: LocalDate): CycleOverview {
  const rows = getOverviewCyclesQuery(database).all({ today });
  const cyclesByStatus = groupByKey(rows, (cycle) => getCycleStatus(cycle, today));
  const activeCycles = cyclesByStatus.get('active') ?? [];
  const plannedCycles = cyclesByStatus.get('planned')?.reverse() ?? [];
  const { cycleCount = 0, archivedCount = 0 } = getCycleCountsQuery(database).get() ?? {};
  return {
    activeCycles,
    plannedCycles,
    recentCompletedCycles: cyclesByStatus.get('completed') ?? [],
    cycleCount,
    completedCount: cycleCount - archivedCount - activeCycles.length - plannedCycles.length,
    archivedCount,
  };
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
