import {
  addDays,
  combineDateAndTime,
  countWallClockMinutes,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  MINUTE_MS,
  type LocalDateTime,
  type Timestamp,
} from './dates';
import type { DoseDetail, DoseWithVial } from './dose';
import { listWeekOffsets, type FrequencyPattern } from './schedule';
import { hasPassed, type Now } from './time';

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

type DoseWithSchedule = Pick<DoseDetail, 'scheduledAt' | 'originalDose' | 'schedule'>;

/** Returns the least time that the plan leaves before `dose`, or before its original if it moved. */
function getPlannedIntervalMinutes(dose: DoseWithSchedule): number {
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

/** Whether `dose` follows the planned time `previousAt` far sooner than its plan spaces two doses. */
export function isIntervalShort(previousAt: LocalDateTime, dose: DoseWithSchedule): boolean {
  const intervalMinutes = countWallClockMinutes(previousAt, dose.scheduledAt);
  return intervalMinutes <= SHORT_INTERVAL_RATIO * getPlannedIntervalMinutes(dose);
}

export function countMinutesSince(timestamp: Timestamp, now: Now): number {
  return Math.floor(now.instant / MINUTE_MS) - Math.floor(Date.parse(timestamp) / MINUTE_MS);
}

/**
 * Returns `lastTakenAt` of a pending `dose` if the interval is short. The interval is elapsed time,
 * and ends at the time of `dose`, or now if that has passed.
 */
export function findRecentTakenAt(dose: DoseWithVial, now: Now): Timestamp | null {
  const { lastTakenAt } = dose;
  if (lastTakenAt === null) {
    return null;
  }
  const limitMinutes = SHORT_INTERVAL_RATIO * getPlannedIntervalMinutes(dose);
  const remainingMinutes = limitMinutes - countMinutesSince(lastTakenAt, now);
  const isShort = remainingMinutes >= 0 && hasPassed(dose.scheduledAt, now, -remainingMinutes);
  return isShort ? lastTakenAt : null;
}
