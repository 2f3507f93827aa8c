import { between, desc, eq, min, sql } from 'drizzle-orm';

import { checkInSchema, type CheckIn } from '@/domain/check-in';
import type { DateRange, LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';

import type { Database, WriteContext } from './database';
import { prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { checkIns } from './schema/check-ins';

const EMPTY_VALUES = { mood: null, sleepHours: null, sleepQuality: null, note: null };

/** Returns the latest check-in first. */
export function listCheckIns(database: Database, limit: number): CheckIn[] {
  return database.select().from(checkIns).orderBy(desc(checkIns.date)).limit(limit).all();
}

const getCheckInValuesQuery = prepareOnce((database) => {
  const { date, mood, sleepHours } = checkIns;
  return database
    .select({ date, mood, sleepHours })
    .from(checkIns)
    .where(between(date, RANGE_PLACEHOLDERS.startDate, RANGE_PLACEHOLDERS.endDate))
    .orderBy(date);
});

/** Returns what a chart needs of each check-in, in date order. */
export function listCheckInValues(
  database: Database,
  { startDate, endDate }: DateRange,
): Pick<CheckIn, 'date' | 'mood' | 'sleepHours'>[] {
  return getCheckInValuesQuery(database).all({ startDate, endDate });
}

export function findCheckIn(database: Database, checkInId: string): CheckIn | undefined {
  return database.select().from(checkIns).where(eq(checkIns.id, checkInId)).get();
}

const getCheckInOnDateQuery = prepareOnce((database) =>
  database
    .select()
    .from(checkIns)
    .where(eq(checkIns.date, sql.placeholder('date'))),
);

export function findCheckInOnDate(database: Database, date: LocalDate): CheckIn | undefined {
  return getCheckInOnDateQuery(database).get({ date });
}

export function findFirstCheckInDate(database: Database): LocalDate | null {
  const row = database
    .select({ date: min(checkIns.date) })
    .from(checkIns)
    .get();
  return row?.date ?? null;
}

type CheckInChanges = Pick<CheckIn, 'date'> & Partial<Omit<CheckIn, 'id'>>;

/** Creates the check-in of `changes.date`, or updates it and keeps the omitted fields. */
export function saveCheckIn({ database, generateId }: WriteContext, changes: CheckInChanges): void {
  const savedCheckIn = findCheckInOnDate(database, changes.date);
  const checkIn = { ...(savedCheckIn ?? { id: generateId(), ...EMPTY_VALUES }), ...changes };
  assertValid(checkInSchema, checkIn);
  database
    .insert(checkIns)
    .values(checkIn)
    .onConflictDoUpdate({ target: checkIns.id, set: changes })
    .run();
}

export function deleteCheckIn({ database }: WriteContext, checkInId: string): void {
  database.delete(checkIns).where(eq(checkIns.id, checkInId)).run();
}
