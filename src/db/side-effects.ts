import { and, desc, eq, gte, lt, max, or, sql, type SQL } from 'drizzle-orm';

import { addDays, type DateRange } from '@/domain/dates';
import { MINUTES_PER_DAY } from '@/domain/duration';
import { assertValid } from '@/domain/field-schemas';
import {
  countElapsedMinutes,
  getSideEffectRange,
  sideEffectSchema,
  type CurrentDay,
  type SideEffect,
} from '@/domain/side-effect';

import type { Database, WriteContext } from './database';
import { NO_LIMIT } from './paging';
import { prepareOnce, type SelectBuilder } from './prepared-query';
import { rowId } from './row-id';
import { sideEffects } from './schema/side-effects';

const RECENT_NAME_ROW_COUNT = 200;

/** Selects the latest start first. */
function selectSideEffects(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): SelectBuilder<SideEffect> {
  return database
    .select()
    .from(sideEffects)
    .where(condition)
    .orderBy(desc(sideEffects.startedAt), desc(rowId))
    .limit(limit);
}

export function findSideEffect(database: Database, sideEffectId: string): SideEffect | undefined {
  return selectSideEffects(database, eq(sideEffects.id, sideEffectId)).all()[0];
}

/** Returns the ongoing side effects, and those in `includedIds` whatever their state. */
export function listOngoingSideEffects(
  database: Database,
  includedIds: string[] = [],
): SideEffect[] {
  const isIncluded = includedIds.map((id) => eq(sideEffects.id, id));
  return selectSideEffects(database, or(eq(sideEffects.ongoing, true), ...isIncluded)).all();
}

export function listEndedSideEffects(database: Database, limit: number): SideEffect[] {
  return selectSideEffects(database, eq(sideEffects.ongoing, false), limit).all();
}

const getLongestDurationQuery = prepareOnce((database) =>
  database.select({ minuteCount: max(sideEffects.durationMinutes) }).from(sideEffects),
);

function getLongestDurationDays(database: Database): number {
  const row = getLongestDurationQuery(database).get();
  return Math.ceil((row?.minuteCount ?? 0) / MINUTES_PER_DAY);
}

const getOngoingQuery = prepareOnce((database) =>
  selectSideEffects(database, eq(sideEffects.ongoing, true)),
);

const getEndedCandidatesQuery = prepareOnce((database) =>
  selectSideEffects(
    database,
    and(
      eq(sideEffects.ongoing, false),
      gte(sideEffects.startedAt, sql.placeholder('earliestStartDate')),
      lt(sideEffects.startedAt, sql.placeholder('dayAfterRange')),
    ),
  ),
);

/** Returns the side effects that cover a day of `range`, each with the days that it covers. */
export function listSideEffectsIn(
  database: Database,
  range: DateRange,
  currentDay: CurrentDay,
): { sideEffect: SideEffect; coveredRange: DateRange }[] {
  // The longest duration bounds the index scan. The extra day allows for a DST shift.
  const earliestStartDate = addDays(range.startDate, -getLongestDurationDays(database) - 1);
  const dayAfterRange = addDays(range.endDate, 1);
  const endedCandidates = getEndedCandidatesQuery(database).all({
    earliestStartDate,
    dayAfterRange,
  });

  return [...getOngoingQuery(database).all(), ...endedCandidates]
    .map((sideEffect) => ({ sideEffect, coveredRange: getSideEffectRange(sideEffect, currentDay) }))
    .filter(
      ({ coveredRange }) =>
        coveredRange.startDate <= range.endDate && coveredRange.endDate >= range.startDate,
    );
}

/** Returns the distinct names, most recently used first. Names that differ in case count as one. */
export function listRecentSideEffectNames(database: Database): string[] {
  const rows = database
    .select({ name: sideEffects.name })
    .from(sideEffects)
    .orderBy(desc(sideEffects.ongoing), desc(sideEffects.startedAt))
    .limit(RECENT_NAME_ROW_COUNT)
    .all();

  const namesByKey = new Map<string, string>();
  for (const { name } of rows) {
    if (!namesByKey.has(name.toLowerCase())) {
      namesByKey.set(name.toLowerCase(), name);
    }
  }
  return [...namesByKey.values()];
}

/** Creates or updates a side effect. */
export function saveSideEffect({ database }: WriteContext, sideEffect: SideEffect): void {
  assertValid(sideEffectSchema, sideEffect);
  database
    .insert(sideEffects)
    .values(sideEffect)
    .onConflictDoUpdate({ target: sideEffects.id, set: sideEffect })
    .run();
}

/** Ends an ongoing side effect now. Does nothing if it has already ended. */
export function endSideEffect(context: WriteContext, sideEffectId: string): void {
  const sideEffect = findSideEffect(context.database, sideEffectId);
  if (sideEffect?.ongoing) {
    const durationMinutes = countElapsedMinutes(sideEffect.startedAt, context.now);
    saveSideEffect(context, { ...sideEffect, ongoing: false, durationMinutes });
  }
}

export function deleteSideEffect({ database }: WriteContext, sideEffectId: string): void {
  database.delete(sideEffects).where(eq(sideEffects.id, sideEffectId)).run();
}
