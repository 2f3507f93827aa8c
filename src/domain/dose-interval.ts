import {
  addDays,
  combineDateAndTime,
  countWallClockMinutes,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  getWallClockTime,
  type LocalDateTime,
} from './dates';
import type { DoseDetail } from './dose';
import { listWeekOffsets, type FrequencyPattern } from './schedule';

/** An interval is short if it is at most this fraction of the planned one. */
const SHORT_INTERVAL_RATIO = 0.5;

function getMinWeeklyIntervalDays(weekOffsets: number[]): number {
  const intervals = weekOffsets.flatMap((first) =>
    weekOffsets
      .filter((second) => second !== first)
      .map((second) => (second - first + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  );
  return Math.min(DAYS_PER_WEEK, ...intervals);
}

/** Returns the smallest number of days between two dose days of `pattern`. */
export function getMinIntervalDays(pattern: FrequencyPattern): number {
  switch (pattern.frequency) {
    case 'daily':
      return 1;
    case 'everyNDays':
      return pattern.everyN ?? 1;
    case 'weekdays':
      return getMinWeeklyIntervalDays(pattern.weekdays ?? []);
    case 'timesPerWeek':
      return getMinWeeklyIntervalDays(listWeekOffsets(pattern.timesPerWeek ?? 1));
    case 'intermittent':
      return pattern.activeDayCount === 1 ? 1 + (pattern.inactiveDayCount ?? 0) : 1;
  }
}

/** Returns the least time that the plan leaves before `dose`, or before its original if it moved. */
function getPlannedIntervalMinutes(dose: DoseDetail): number {
  const { scheduledAt } = dose.originalDose ?? dose;
  const date = getDatePart(scheduledAt);
  const previousDate = addDays(date, -getMinIntervalDays(dose.schedule));
  const intervals = dose.schedule.timesOfDay.map((time) => {
    const previousAt = combineDateAndTime(
      time < getTimePart(scheduledAt) ? date : previousDate,
      time,
    );
    return countWallClockMinutes(previousAt, scheduledAt);
  });
  return Math.min(...intervals);
}

/** Whether `dose` follows `previousAt` far sooner than its plan spaces two doses. */
export function isIntervalShort(previousAt: LocalDateTime, dose: DoseDetail): boolean {
  const intervalMinutes = countWallClockMinutes(previousAt, dose.scheduledAt);
  return intervalMinutes <= SHORT_INTERVAL_RATIO * getPlannedIntervalMinutes(dose);
}

/** Returns when the component of a pending `dose` was last taken, if the interval is short. */
export function findRecentTakenAt(dose: DoseDetail): LocalDateTime | null {
  const { mostRecentDose } = dose;
  if (!mostRecentDose?.actualAt) {
    return null;
  }
  const takenAt = getWallClockTime(mostRecentDose.actualAt);
  // The plan has continued past a missed dose, so the two are not consecutive.
  const isSuperseded = mostRecentDose.scheduledAt > dose.scheduledAt && takenAt > dose.scheduledAt;
  return !isSuperseded && isIntervalShort(takenAt, dose) ? takenAt : null;
}
