import { and, asc, count, desc, eq, gt, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import {
  addDays,
  getDatePart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import {
  getDoseDate,
  type DoseDetail,
  type DoseTimeAndState,
  type DoseWithVial,
} from '@/domain/dose';
import { getItemKey, getItemName } from '@/domain/item';

import type { Database } from './database';
import { hasDoseIdIn, isScheduledIn, SEARCH_DAY_COUNT } from './dose-rows';
import { selectLastTakenDoseId, selectMostRecentDoseId } from './last-taken-dose';
import { listOtherDateDoses } from './other-date-doses';
import { NO_LIMIT } from './paging';
import { blends } from './schema/blends';
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';
import { listOpenVials } from './vial-queries';

export const CATCH_UP_DAY_COUNT = 14;

const movedDoses = alias(doses, 'movedDoses');
const originalDoses = alias(doses, 'originalDoses');
const lastTakenDoses = alias(doses, 'lastTakenDoses');
const mostRecentDoses = alias(doses, 'mostRecentDoses');
const nextDoses = alias(doses, 'nextDoses');

const SCHEDULE_COLUMNS = {
  frequency: cycleComponents.frequency,
  everyN: cycleComponents.everyN,
  weekdays: cycleComponents.weekdays,
  timesPerWeek: cycleComponents.timesPerWeek,
  activeDayCount: cycleComponents.activeDayCount,
  inactiveDayCount: cycleComponents.inactiveDayCount,
  timesOfDay: cycleComponents.timesOfDay,
};

/** Returns doses in time order. */
function selectDoseDetails(database: Database, condition?: SQL, limit = NO_LIMIT): DoseDetail[] {
  const lastTakenDoseId = selectLastTakenDoseId(database, eq(doses.state, 'pending'));
  const mostRecentDoseId = selectMostRecentDoseId(database, eq(doses.state, 'pending'));
  const { cycleId, catalogId, blendId, customName, stoppedAt } = cycleComponents;

  const rows = database
    .select({
      dose: doses,
      component: { cycleId, catalogId, blendId, customName, stoppedAt },
      blendName: blends.name,
      movedDose: { scheduledAt: movedDoses.scheduledAt, state: movedDoses.state },
      originalDose: { id: originalDoses.id, scheduledAt: originalDoses.scheduledAt },
      lastTakenDose: { unit: lastTakenDoses.unit, amountTaken: lastTakenDoses.amountTaken },
      mostRecentDose: {
        scheduledAt: mostRecentDoses.scheduledAt,
        actualAt: mostRecentDoses.actualAt,
      },
      schedule: SCHEDULE_COLUMNS,
    })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .leftJoin(blends, eq(blends.id, blendId))
    .leftJoin(movedDoses, eq(movedDoses.id, doses.rescheduledToDoseId))
    .leftJoin(originalDoses, eq(originalDoses.rescheduledToDoseId, doses.id))
    .leftJoin(lastTakenDoses, eq(lastTakenDoses.id, lastTakenDoseId))
    .leftJoin(mostRecentDoses, eq(mostRecentDoses.id, mostRecentDoseId))
    .where(condition)
    .orderBy(asc(doses.scheduledAt), asc(cycleId), asc(cycleComponents.sortIndex), asc(doses.id))
    .limit(limit)
    .all();

  return rows.map(({ dose, component, blendName, ...relatedDoses }) => ({
    ...dose,
    ...relatedDoses,
    itemKey: getItemKey(component),
    itemName: getItemName(component, blendName),
    cycleId: component.cycleId,
    componentStoppedAt: component.stoppedAt,
  }));
}

type OtherDateDoses = ReturnType<typeof listOtherDateDoses>;

/** `otherDateDoses` is in order of `actualAt`. */
function buildDosesWithVials(
  database: Database,
  details: DoseDetail[],
  otherDateDoses: OtherDateDoses,
): DoseWithVial[] {
  const openVials = details.length === 0 ? [] : listOpenVials(database);
  const vialsByItemKey = new Map(openVials.map((vial) => [getItemKey(vial), vial]));

  return details.map((dose) => {
    const otherDateDose = otherDateDoses.findLast(
      ({ itemKey, actualAt }) =>
        dose.state === 'pending' &&
        itemKey === dose.itemKey &&
        getDatePart(actualAt) === getDoseDate(dose),
    );
    return {
      ...dose,
      openVial: vialsByItemKey.get(dose.itemKey) ?? null,
      otherDateDose: otherDateDose ?? null,
    };
  });
}

function selectDosesWithVials(database: Database, condition: SQL): DoseWithVial[] {
  const details = selectDoseDetails(database, condition);
  const pendingDoses = details.filter(({ state }) => state === 'pending');
  return buildDosesWithVials(database, details, listOtherDateDoses(database, pendingDoses));
}

export function findDose(database: Database, doseId: string): DoseWithVial | undefined {
  return selectDosesWithVials(database, eq(doses.id, doseId))[0];
}

export function getDose(database: Database, doseId: string): DoseDetail {
  const [dose] = selectDoseDetails(database, eq(doses.id, doseId));
  if (!dose) {
    throw new Error(`Dose ${doseId} does not exist.`);
  }
  return dose;
}

export function listDosesById(database: Database, doseIds: string[]): DoseWithVial[] {
  return selectDosesWithVials(database, hasDoseIdIn(doseIds));
}

export function listDosesOnDate(database: Database, date: LocalDate): DoseWithVial[] {
  return selectDosesWithVials(database, isScheduledIn({ startDate: date, endDate: date }));
}

/**
 * Returns the doses that are planned for `date` or were taken on it. `otherDateDose` is null on
 * each, because the list itself holds that dose.
 */
export function listDosesPlannedOrTakenOn(database: Database, date: LocalDate): DoseWithVial[] {
  const searchRange = {
    startDate: addDays(date, -SEARCH_DAY_COUNT),
    endDate: addDays(date, SEARCH_DAY_COUNT),
  };
  const isPlannedOnDate = isScheduledIn({ startDate: date, endDate: date });
  const isTakenOnDate = and(
    eq(doses.state, 'taken'),
    gt(doses.actualAt, date),
    lt(doses.actualAt, addDays(date, 1)),
  );
  const condition = and(isScheduledIn(searchRange), or(isPlannedOnDate, isTakenOnDate));
  return buildDosesWithVials(database, selectDoseDetails(database, condition), []);
}

/** Returns the first pending dose after `dateTime`, of one component if `componentId` is given. */
export function findNextPendingDose(
  database: Database,
  dateTime: LocalDateTime,
  componentId?: string,
): DoseDetail | undefined {
  const condition = and(
    gt(doses.scheduledAt, dateTime),
    eq(doses.state, 'pending'),
    componentId === undefined ? undefined : eq(doses.componentId, componentId),
  );
  return selectDoseDetails(database, condition, 1)[0];
}

/** Returns every pending dose at the first time after `dateTime` that has one. */
export function listNextPendingDoses(database: Database, dateTime: LocalDateTime): DoseDetail[] {
  const nextTime = database
    .select({ scheduledAt: nextDoses.scheduledAt })
    .from(nextDoses)
    .where(and(gt(nextDoses.scheduledAt, dateTime), eq(nextDoses.state, 'pending')))
    .orderBy(asc(nextDoses.scheduledAt))
    .limit(1);
  return selectDoseDetails(
    database,
    and(eq(doses.scheduledAt, nextTime), eq(doses.state, 'pending')),
  );
}

/** Returns the id of the cycle that has the dose with the latest `scheduledAt`. */
export function findLastDoseCycleId(database: Database): string | undefined {
  const row = database
    .select({ cycleId: cycleComponents.cycleId })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .orderBy(desc(doses.scheduledAt))
    .limit(1)
    .get();
  return row?.cycleId;
}

export function listDoseStates(database: Database, range: DateRange): DoseTimeAndState[] {
  return database
    .select({ scheduledAt: doses.scheduledAt, state: doses.state })
    .from(doses)
    .where(isScheduledIn(range))
    .orderBy(asc(doses.scheduledAt))
    .all();
}

/** Returns the pending doses of the days before `today`, outside archived cycles. */
export function listUnloggedDoseIds(database: Database, today: LocalDate): string[] {
  const range = { startDate: addDays(today, -CATCH_UP_DAY_COUNT), endDate: addDays(today, -1) };
  const rows = database
    .select({ id: doses.id })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .innerJoin(cycles, eq(cycles.id, cycleComponents.cycleId))
    .where(and(isScheduledIn(range), eq(doses.state, 'pending'), isNull(cycles.archivedAt)))
    .all();
  return rows.map(({ id }) => id);
}

interface DosePosition {
  /** Counted from 1; a moved dose has its original's number. */
  doseNumber: number;
  doseCount: number;
}

export function getDosePosition(
  database: Database,
  componentId: string,
  scheduledAt: LocalDateTime,
): DosePosition {
  const position = database
    .select({
      doseNumber: sql<number>`count(*) filter (where ${doses.scheduledAt} <= ${scheduledAt})`,
      doseCount: count(),
    })
    .from(doses)
    .where(and(eq(doses.componentId, componentId), eq(doses.origin, 'plan')))
    .get();
  return position ?? { doseNumber: 0, doseCount: 0 };
}
