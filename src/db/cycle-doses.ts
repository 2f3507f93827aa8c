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
  type Placeholder,
  type SQL,
} from 'drizzle-orm';

import { MINUTE_MS, type DateRange, type LocalDate, type LocalDateTime } from '@/domain/dates';
import { DUE_PERIOD_MINUTES, type Dose, type DoseStatus } from '@/domain/dose';
import { createNow, type Now } from '@/domain/time';

import type { Database } from './database';
import { isScheduledIn } from './dose-rows';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';

const CYCLE_ID_PLACEHOLDER = sql.placeholder('cycleId');

export function belongsToCycle(database: Database, cycleId: string | Placeholder): SQL {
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

function selectStatusCounts(): Record<DoseStatus, SQL<number>> {
  const { state, scheduledAt } = doses;
  const cutoff = sql.placeholder('missedCutoff');
  return {
    taken: sql`count(*) filter (where ${state} = 'taken')`,
    skipped: sql`count(*) filter (where ${state} = 'skipped')`,
    rescheduled: sql`count(*) filter (where ${state} = 'rescheduled')`,
    missed: sql`count(*) filter (where ${state} = 'pending' and ${scheduledAt} <= ${cutoff})`,
    planned: sql`count(*) filter (where ${state} = 'pending' and ${scheduledAt} > ${cutoff})`,
  };
}

const getDoseCountsQuery = prepareOnce((database) =>
  database
    .select(selectStatusCounts())
    .from(doses)
    .where(and(belongsToCycle(database, CYCLE_ID_PLACEHOLDER), ne(doses.origin, 'unplanned'))),
);

/** Counts the cycle's doses by status. Extra doses are not part of the plan, and are left out. */
export function countCycleDoses(database: Database, cycleId: string, now: Now): DoseCounts {
  const counts = getDoseCountsQuery(database).get({ cycleId, missedCutoff: getMissedCutoff(now) });
  return counts ?? { taken: 0, skipped: 0, rescheduled: 0, missed: 0, planned: 0 };
}

function isPendingAfter(dateTime: Placeholder): SQL | undefined {
  return and(eq(doses.state, 'pending'), gt(doses.scheduledAt, dateTime));
}

const getUpcomingCountQuery = prepareOnce((database) =>
  database
    .select({ doseCount: count() })
    .from(doses)
    .where(
      and(
        belongsToCycle(database, CYCLE_ID_PLACEHOLDER),
        isPendingAfter(sql.placeholder('dateTime')),
      ),
    ),
);

export function countUpcomingDoses(database: Database, cycleId: string, now: Now): number {
  return getUpcomingCountQuery(database).get({ cycleId, dateTime: now.dateTime })?.doseCount ?? 0;
}

export function countRecordedDoses(database: Database, cycleId: string): number {
  const row = database
    .select({ doseCount: count() })
    .from(doses)
    .where(and(belongsToCycle(database, cycleId), ne(doses.state, 'pending')))
    .get();
  return row?.doseCount ?? 0;
}

const getFirstDoseTimeQuery = prepareOnce((database) =>
  database
    .select({ scheduledAt: min(doses.scheduledAt) })
    .from(doses)
    .where(belongsToCycle(database, CYCLE_ID_PLACEHOLDER)),
);

/** A moved or extra dose can precede the cycle's start date. */
export function findFirstDoseTime(database: Database, cycleId: string): LocalDateTime | null {
  return getFirstDoseTimeQuery(database).get({ cycleId })?.scheduledAt ?? null;
}

const getNextDoseTimeQuery = prepareOnce((database) =>
  database
    .select({ scheduledAt: min(doses.scheduledAt) })
    .from(doses)
    .where(
      and(
        belongsToCycle(database, CYCLE_ID_PLACEHOLDER),
        isPendingAfter(sql.placeholder('missedCutoff')),
      ),
    ),
);

/** Returns the time of the first dose that is due now or later. */
export function findNextDoseTime(
  database: Database,
  cycleId: string,
  now: Now,
): LocalDateTime | null {
  const row = getNextDoseTimeQuery(database).get({ cycleId, missedCutoff: getMissedCutoff(now) });
  return row?.scheduledAt ?? null;
}

export type DoseTick = Pick<Dose, 'id' | 'componentId' | 'scheduledAt' | 'state'>;

const getDoseTicksQuery = prepareOnce((database) => {
  const { id, componentId, scheduledAt, state } = doses;
  return database
    .select({ id, componentId, scheduledAt, state })
    .from(doses)
    .where(and(belongsToCycle(database, CYCLE_ID_PLACEHOLDER), isScheduledIn(RANGE_PLACEHOLDERS)))
    .orderBy(asc(scheduledAt));
});

export function listDoseTicks(database: Database, cycleId: string, range: DateRange): DoseTick[] {
  return getDoseTicksQuery(database).all({ cycleId, ...range });
}

export interface DoseBucket extends DoseCounts {
  componentId: string;
  /** Midway between the days of its first and last dose, counted from `startDate`. */
  centerDayIndex: number;
}

interface BucketQuery {
  cycleId: string;
  /** The first day of bucket 0. */
  startDate: LocalDate;
  daysPerBucket: number;
  now: Now;
}

const getDoseBucketsQuery = prepareOnce((database) => {
  const startDate = sql.placeholder('startDate');
  const daysPerBucket = sql.placeholder('daysPerBucket');
  const bucketIndex = sql<number>`cast(
    (julianday(${doses.scheduledAt}) - julianday(${startDate})) / ${daysPerBucket} as integer)`;
  const firstDay = sql`julianday(min(${doses.scheduledAt}), 'start of day')`;
  const lastDay = sql`julianday(max(${doses.scheduledAt}), 'start of day')`;
  const centerDayIndex = sql<number>`(${firstDay} + ${lastDay}) / 2 - julianday(${startDate})`;

  return database
    .select({ componentId: doses.componentId, centerDayIndex, ...selectStatusCounts() })
    .from(doses)
    .where(and(belongsToCycle(database, CYCLE_ID_PLACEHOLDER), gt(doses.scheduledAt, startDate)))
    .groupBy(doses.componentId, bucketIndex);
});

/** Aggregates a whole cycle in SQL, so that an overview never loads its 29,200 possible doses. */
export function listDoseBuckets(database: Database, query: BucketQuery): DoseBucket[] {
  const { cycleId, startDate, daysPerBucket, now } = query;
  const missedCutoff = getMissedCutoff(now);
  return getDoseBucketsQuery(database).all({ cycleId, startDate, daysPerBucket, missedCutoff });
}

const getBackdatedDoseIdsQuery = prepareOnce((database) => {
  const isEarlier = lt(doses.scheduledAt, sql.placeholder('today'));
  const recordedDoses = database
    .select({ id: doses.id })
    .from(doses)
    .where(and(eq(doses.componentId, cycleComponents.id), isEarlier, ne(doses.state, 'pending')));
  const unloggedComponentIds = database
    .select({ id: cycleComponents.id })
    .from(cycleComponents)
    .where(and(eq(cycleComponents.cycleId, CYCLE_ID_PLACEHOLDER), notExists(recordedDoses)));

  return database
    .select({ id: doses.id })
    .from(doses)
    .where(and(inArray(doses.componentId, unloggedComponentIds), isEarlier));
});

/** Returns the doses before `today` of each component that has none of them recorded. */
export function listBackdatedDoseIds(
  database: Database,
  cycleId: string,
  today: LocalDate,
): string[] {
  const rows = getBackdatedDoseIdsQuery(database).all({ cycleId, today });
  return rows.map(({ id }) => id);
}
