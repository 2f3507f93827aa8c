import { and, between, desc, eq, lte, min, sql, type SQL } from 'drizzle-orm';

import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';
import {
  getMetricValueSchema,
  metricEntrySchema,
  WEIGHT_TYPE,
  type MetricEntry,
} from '@/domain/metric';
import type { TrendPoint } from '@/domain/trend';

import type { Database, WriteContext } from './database';
import { getMetricType } from './metric-types';
import { NO_LIMIT } from './paging';
import { prepareOnce, type SelectBuilder } from './prepared-query';
import { rowId } from './row-id';
import { metricEntries } from './schema/metrics';

export const NEAREST_WEIGHT_DAYS = 7;

// Timestamps carry their UTC offset, so their text order is not their time order after travel.
const creationInstant = sql`unixepoch(${metricEntries.createdAt})`;

/** Selects the latest entry first. */
function selectEntries(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): SelectBuilder<MetricEntry> {
  return database
    .select()
    .from(metricEntries)
    .where(condition)
    .orderBy(desc(metricEntries.date), desc(creationInstant), desc(rowId))
    .limit(limit);
}

export function listMetricEntries(
  database: Database,
  limit: number,
  typeId: string,
): MetricEntry[] {
  return selectEntries(database, eq(metricEntries.typeId, typeId), limit).all();
}

const getEntriesOnDateQuery = prepareOnce((database) =>
  selectEntries(database, eq(metricEntries.date, sql.placeholder('date'))),
);

export function listMetricEntriesOnDate(database: Database, date: LocalDate): MetricEntry[] {
  return getEntriesOnDateQuery(database).all({ date });
}

export function findMetricEntry(database: Database, entryId: string): MetricEntry | undefined {
  return selectEntries(database, eq(metricEntries.id, entryId)).all()[0];
}

/** Returns the latest entry on or before `date`. */
export function findLatestMetricEntry(
  database: Database,
  typeId: string,
  date: LocalDate,
): MetricEntry | undefined {
  const condition = and(eq(metricEntries.typeId, typeId), lte(metricEntries.date, date));
  return selectEntries(database, condition, 1).all()[0];
}

export function findFirstMetricDate(database: Database, typeId: string): LocalDate | null {
  const row = database
    .select({ date: min(metricEntries.date) })
    .from(metricEntries)
    .where(eq(metricEntries.typeId, typeId))
    .get();
  return row?.date ?? null;
}

/** Returns the SI value of each day's latest entry, in date order. */
export function listDailyMetricValues(
  database: Database,
  typeId: string,
  { startDate, endDate }: DateRange,
): TrendPoint[] {
  const points = database
    .select({ date: metricEntries.date, value: metricEntries.valueSI })
    .from(metricEntries)
    .where(and(eq(metricEntries.typeId, typeId), between(metricEntries.date, startDate, endDate)))
    .orderBy(metricEntries.date, creationInstant, rowId)
    .all();
  return points.filter(({ date }, index) => date !== points[index + 1]?.date);
}

/** Returns the weight closest to `date` within `NEAREST_WEIGHT_DAYS`; a tie selects the earlier. */
export function findNearestWeight(database: Database, date: LocalDate): TrendPoint | undefined {
  const points = listDailyMetricValues(database, WEIGHT_TYPE.id, {
    startDate: addDays(date, -NEAREST_WEIGHT_DAYS),
    endDate: addDays(date, NEAREST_WEIGHT_DAYS),
  });
  const getDistance = (point: TrendPoint): number => Math.abs(countDaysBetween(date, point.date));
  return points.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Creates or updates an entry. An update keeps `createdAt`, and so its order within the day. */
export function saveMetricEntry(
  { database, now }: WriteContext,
  input: Omit<MetricEntry, 'createdAt'>,
): void {
  const entry = { ...input, createdAt: now.timestamp };
  assertValid(metricEntrySchema, entry);
  assertValid(getMetricValueSchema(getMetricType(database, entry.typeId)), entry.valueSI);
  database
    .insert(metricEntries)
    .values(entry)
    .onConflictDoUpdate({ target: metricEntries.id, set: input })
    .run();
}

export function deleteMetricEntry({ database }: WriteContext, entryId: string): void {
  database.delete(metricEntries).where(eq(metricEntries.id, entryId)).run();
}
