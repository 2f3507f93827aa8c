import {
  and,
  asc,
  count,
  eq,
  gt,
  inArray,
  lt,
  min,
  ne,
  notExists,
  sql,
  type SQL,
} from 'drizzle-orm';

import { MINUTE_MS, type DateRange, type LocalDate, type LocalDateTime } from '@/domain/dates';
import { DUE_PERIOD_MINUTES, type Dose, type DoseStatus } from '@/domain/dose';
import { createNow, type Now } from '@/domain/time';

import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

export function belongsToCycle(database: Database, cycleId: string): SQL {
  const componentIds = database
    .select({ id: cycleComponents.id })
    .from(cycleComponents)
    .where(eq(cycleComponents.cycleId, cycleId));
  return inArray(doses.componentId, componentIds);
}

/** The latest `scheduledAt` that counts as missed, for queries that aggregate in SQL. */
function getMissedCutoff(now: Now): LocalDateTime {
  return createNow(now.instant - DUE_PERIOD_MINUTES * MINUTE_MS, now.timeZone).dateTime;
}

export type DoseCounts = Record<DoseStatus, number>;

function selectStatusCounts(now: Now): Record<DoseStatus, SQL<number>> {
  const { state, scheduledAt } = doses;
  const cutoff = getMissedCutoff(now);
  return {
    taken: sql`count(*) filter (where ${state} = 'taken')`,
    skipped: sql`count(*) filter (where ${state} = 'skipped')`,
    rescheduled: sql`count(*) filter (where ${state} = 'rescheduled')`,
    missed: sql`count(*) filter (where ${state} = 'pending' and ${scheduledAt} <= ${cutoff})`,
    planned: sql`count(*) filter (where ${state} = 'pending' and ${scheduledAt} > ${cutoff})`,
  };
}

/** Counts the cycle's doses by status. Extra doses are not part of the plan, and are left out. */
export function countCycleDoses(database: Database, cycleId: string, now: Now): DoseCounts {
  const counts = database
    .select(selectStatusCounts(now))
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), ne(doses.origin, 'unplanned')))
    .get();
  return counts ?? { taken: 0, skipped: 0, rescheduled: 0, missed: 0, planned: 0 };
}

function countDoses(database: Database, cycleId: string, condition?: SQL): number {
  const row = database
    .select({ doseCount: count() })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), condition))
    .get();
  return row?.doseCount ?? 0;
}

export function countUpcomingDoses(database: Database, cycleId: string, now: Now): number {
  const isUpcoming = and(eq(doses.state, 'pending'), gt(doses.scheduledAt, now.dateTime));
  return countDoses(database, cycleId, isUpcoming);
}

export function countRecordedDoses(database: Database, cycleId: string): number {
  return countDoses(database, cycleId, ne(doses.state, 'pending'));
}

function findEarliestTime(
  database: Database,
  cycleId: string,
  condition?: SQL,
): LocalDateTime | null {
  const row = database
    .select({ scheduledAt: min(doses.scheduledAt) })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), condition))
    .get();
  return row?.scheduledAt ?? null;
}

/** A moved or extra dose can precede the cycle's start date. */
export function findFirstDoseTime(database: Database, cycleId: string): LocalDateTime | null {
  return findEarliestTime(database, cycleId);
}

/** Returns the time of the first dose that is due now or later. */
export function findNextDoseTime(
  database: Database,
  cycleId: string,
  now: Now,
): LocalDateTime | null {
  const isPlanned = and(eq(doses.state, 'pending'), gt(doses.scheduledAt, getMissedCutoff(now)));
  return findEarliestTime(database, cycleId, isPlanned);
}

export type DoseTick = Pick<Dose, 'id' | 'componentId' | 'scheduledAt' | 'state'>;

export function listDoseTicks(database: Database, cycleId: string, range: DateRange): DoseTick[] {
  const { id, componentId, scheduledAt, state } = doses;
  return database
    .select({ id, componentId, scheduledAt, state })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), isScheduledIn(range)))
    .orderBy(asc(scheduledAt))
    .all();
}

export interface DoseBucket extends DoseCounts {
  componentId: string;
  bucketIndex: number;
}

interface BucketQuery {
  cycleId: string;
  /** The first day of bucket 0. */
  startDate: LocalDate;
  daysPerBucket: number;
  now: Now;
}

/** Aggregates a whole cycle in SQL, so that an overview never loads its 29,200 possible doses. */
export function listDoseBuckets(database: Database, query: BucketQuery): DoseBucket[] {
  const { cycleId, startDate, daysPerBucket, now } = query;
  const bucketIndex = sql<number>`cast(
    (julianday(${doses.scheduledAt}) - julianday(${startDate})) / ${daysPerBucket} as integer)`;

  return database
    .select({ componentId: doses.componentId, bucketIndex, ...selectStatusCounts(now) })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), gt(doses.scheduledAt, startDate)))
    .groupBy(doses.componentId, bucketIndex)
    .all();
}

/** Returns the doses before `today` of each component that has none of them recorded. */
export function listBackdatedDoseIds(
  database: Database,
  cycleId: string,
  today: LocalDate,
): string[] {
  const isEarlier = lt(doses.scheduledAt, today);
  const recordedDoses = database
    .select({ id: doses.id })
    .from(doses)
    .where(and(eq(doses.componentId, cycleComponents.id), isEarlier, ne(doses.state, 'pending')));
  const unloggedComponentIds = database
    .select({ id: cycleComponents.id })
    .from(cycleComponents)
    .where(and(eq(cycleComponents.cycleId, cycleId), notExists(recordedDoses)));

  const rows = database
    .select({ id: doses.id })
    .from(doses)
    .where(and(inArray(doses.componentId, unloggedComponentIds), isEarlier))
    .all();
  return rows.map(({ id }) => id);
}
