import { and, count, desc, eq, gt, isNull, lt, min, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import {
  addDays,
  getDatePart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { getDoseDate, type DoseDetail, type DoseTimes, type DoseWithVial } from '@/domain/dose';
import { getItemKey } from '@/domain/item';
import { findLastTakenAt } from '@/domain/item-doses';

import type { Database } from './database';
import { buildDoseDetail, DOSE_ORDER, selectDoseDetails } from './dose-details';
import { addSearchMargin, isScheduledIn } from './dose-rows';
import { listOtherDateDoses } from './other-date-doses';
import { inlineConstants, isInJsonArray, prepareOnce, RANGE_PLACEHOLDERS } from './prepared-query';
import { listMostRecentDoses } from './recent-item-doses';
import { cycleComponents, cycles } from './schema/cycles';
import { doses } from './schema/doses';
import { listOpenVials } from './vial-queries';

export const CATCH_UP_DAY_COUNT = 14;

const nextDoses = alias(doses, 'nextDoses');

type OtherDateDoses = ReturnType<typeof listOtherDateDoses>;

function listPendingDoses(details: DoseDetail[]): DoseDetail[] {
  return details.filter(({ state }) => state === 'pending');
}

/** `otherDateDoses` is in order of `actualAt`. */
function buildDosesWithVials(
  database: Database,
  details: DoseDetail[],
  otherDateDoses: OtherDateDoses,
): DoseWithVial[] {
  const openVials = details.length === 0 ? [] : listOpenVials(database);
  const vialsByItemKey = new Map(openVials.map((vial) => [getItemKey(vial), vial]));
  const mostRecentDoses = listMostRecentDoses(database, listPendingDoses(details));

  return details.map((dose) => {
    const otherDateDose = otherDateDoses.findLast(
      ({ itemKey, actualAt }) =>
        dose.state === 'pending' &&
        itemKey === dose.itemKey &&
        getDatePart(actualAt) === getDoseDate(dose),
    );
    const takenDoses = mostRecentDoses.filter(({ itemKey }) => itemKey === dose.itemKey);
    return {
      ...dose,
      openVial: vialsByItemKey.get(dose.itemKey) ?? null,
      lastTakenAt: dose.state === 'pending' ? findLastTakenAt(dose, takenDoses) : null,
      otherDateDose: otherDateDose ?? null,
    };
  });
}

function attachVialsAndRecentDoses(database: Database, details: DoseDetail[]): DoseWithVial[] {
  const otherDateDoses = listOtherDateDoses(database, listPendingDoses(details));
  return buildDosesWithVials(database, details, otherDateDoses);
}

const getDoseQuery = prepareOnce((database) =>
  selectDoseDetails(database, eq(doses.id, sql.placeholder('doseId'))),
);

export function findDose(database: Database, doseId: string): DoseWithVial | undefined {
  const details = getDoseQuery(database).all({ doseId }).map(buildDoseDetail);
  return attachVialsAndRecentDoses(database, details)[0];
}

export function getDose(database: Database, doseId: string): DoseDetail {
  const [dose] = getDoseQuery(database).all({ doseId }).map(buildDoseDetail);
  if (!dose) {
    throw new Error(`Dose ${doseId} does not exist.`);
  }
  return dose;
}

const getDosesByIdQuery = prepareOnce((database) =>
  selectDoseDetails(database, isInJsonArray(doses.id, sql.placeholder('doseIds'))),
);

export function listDosesById(database: Database, doseIds: string[]): DoseWithVial[] {
  const rows = getDosesByIdQuery(database).all({ doseIds: JSON.stringify(doseIds) });
  return attachVialsAndRecentDoses(database, rows.map(buildDoseDetail));
}

const getDosesInRangeQuery = prepareOnce((database) =>
  selectDoseDetails(database, isScheduledIn(RANGE_PLACEHOLDERS)),
);

export function listDosesOnDate(database: Database, date: LocalDate): DoseWithVial[] {
  const rows = getDosesInRangeQuery(database).all({ startDate: date, endDate: date });
  return attachVialsAndRecentDoses(database, rows.map(buildDoseDetail));
}

/** Takes the values that `bindSearchRange` returns. `alternative` selects further doses nearby. */
function isPlannedOrTakenInRange(alternative?: SQL): SQL {
  const isNearRange = isScheduledIn({
    startDate: sql.placeholder('searchStartDate'),
    endDate: sql.placeholder('searchEndDate'),
  });
  const isTakenInRange = and(
    eq(doses.state, 'taken'),
    gt(doses.actualAt, RANGE_PLACEHOLDERS.startDate),
    lt(doses.actualAt, sql.placeholder('nextDate')),
  );
  return inlineConstants(
    and(isNearRange, or(isScheduledIn(RANGE_PLACEHOLDERS), isTakenInRange, alternative)),
  );
}

function bindSearchRange(range: DateRange): Record<string, LocalDate> {
  const searchRange = addSearchMargin(range);
  return {
    ...range,
    nextDate: addDays(range.endDate, 1),
    searchStartDate: searchRange.startDate,
    searchEndDate: searchRange.endDate,
  };
}

const getPlannedOrTakenDosesQuery = prepareOnce((database) => {
  const pendingRange = { ...RANGE_PLACEHOLDERS, startDate: sql.placeholder('pendingStartDate') };
  const isRecentAndPending = and(eq(doses.state, 'pending'), isScheduledIn(pendingRange));
  return selectDoseDetails(database, isPlannedOrTakenInRange(isRecentAndPending));
});

/**
 * Returns the doses that are planned for `date` or were taken on it, and the pending doses since
 * `pendingStartDate`. `otherDateDose` is null on each, because the list itself holds that dose.
 */
export function listDosesPlannedOrTakenOn(
  database: Database,
  date: LocalDate,
  pendingStartDate = date,
): DoseWithVial[] {
  const range = bindSearchRange({ startDate: date, endDate: date });
  const rows = getPlannedOrTakenDosesQuery(database).all({ ...range, pendingStartDate });
  return buildDosesWithVials(database, rows.map(buildDoseDetail), []);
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
  return selectDoseDetails(database, condition, 1).all().map(buildDoseDetail)[0];
}

const getNextPendingDosesQuery = prepareOnce((database) => {
  const nextTime = database
    .select({ scheduledAt: min(nextDoses.scheduledAt) })
    .from(nextDoses)
    .where(
      and(gt(nextDoses.scheduledAt, sql.placeholder('dateTime')), eq(nextDoses.state, 'pending')),
    );
  const condition = and(eq(doses.scheduledAt, nextTime), eq(doses.state, 'pending'));
  return selectDoseDetails(database, inlineConstants(condition));
});

/** Returns every pending dose at the first time after `dateTime` that has one. */
export function listNextPendingDoses(database: Database, dateTime: LocalDateTime): DoseDetail[] {
  return getNextPendingDosesQuery(database).all({ dateTime }).map(buildDoseDetail);
}

const getLastDoseCycleIdQuery = prepareOnce((database) =>
  database
    .select({ cycleId: cycleComponents.cycleId })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .orderBy(desc(doses.scheduledAt))
    .limit(1),
);

/** Returns the id of the cycle that has the dose with the latest `scheduledAt`. */
export function findLastDoseCycleId(database: Database): string | undefined {
  return getLastDoseCycleIdQuery(database).get()?.cycleId;
}

const getDoseStatesQuery = prepareOnce((database) =>
  database
    .select({ scheduledAt: doses.scheduledAt, state: doses.state, actualAt: doses.actualAt })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .where(isPlannedOrTakenInRange())
    .orderBy(...DOSE_ORDER),
);

/** Returns the doses that are planned in `range` or were taken in it, in the order of a day's list. */
export function listDoseStates(database: Database, range: DateRange): DoseTimes[] {
  return getDoseStatesQuery(database).all(bindSearchRange(range));
}

const getUnloggedDoseIdsQuery = prepareOnce((database) =>
  database
    .select({ id: doses.id })
    .from(doses)
    .innerJoin(cycleComponents, eq(cycleComponents.id, doses.componentId))
    .innerJoin(cycles, eq(cycles.id, cycleComponents.cycleId))
    .where(
      and(isScheduledIn(RANGE_PLACEHOLDERS), eq(doses.state, 'pending'), isNull(cycles.archivedAt)),
    ),
);

/** Returns the pending doses of the days before `today`, outside archived cycles. */
export function listUnloggedDoseIds(database: Database, today: LocalDate): string[] {
  const range = { startDate: addDays(today, -CATCH_UP_DAY_COUNT), endDate: addDays(today, -1) };
  const rows = getUnloggedDoseIdsQuery(database).all(range);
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
