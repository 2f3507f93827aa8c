import { addDays, getEarlierDate, isDateInRange, type DateRange, type LocalDate } from './dates';
import type { TrendPoint } from './trend';

export const COMPARISON_DAY_COUNT = 28;

export const PERIODS = ['before', 'during', 'after'] as const;
export type Period = (typeof PERIODS)[number];

/** No range extends past today, so a period that has not begun is null. */
export type PeriodRanges = Record<Period, DateRange | null>;

interface Average {
  value: number;
  dayCount: number;
}

/** A period without entries is null. */
export type PeriodAverages = Record<Period, Average | null>;

/** Returns the days of all three periods. */
export function getComparisonRange({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: addDays(startDate, -COMPARISON_DAY_COUNT),
    endDate: addDays(endDate, COMPARISON_DAY_COUNT),
  };
}

export function getPeriodRanges(cycleRange: DateRange, today: LocalDate): PeriodRanges {
  function clampRange(startDate: LocalDate, endDate: LocalDate): DateRange | null {
    return startDate > today ? null : { startDate, endDate: getEarlierDate(endDate, today) };
  }

  const comparisonRange = getComparisonRange(cycleRange);
  return {
    before: clampRange(comparisonRange.startDate, addDays(cycleRange.startDate, -1)),
    during: clampRange(cycleRange.startDate, cycleRange.endDate),
    after: clampRange(addDays(cycleRange.endDate, 1), comparisonRange.endDate),
  };
}

function findAverage(dailyValues: TrendPoint[], range: DateRange | null): Average | null {
  const points = range ? dailyValues.filter(({ date }) => isDateInRange(date, range)) : [];
  if (points.length === 0) {
    return null;
  }
  const total = points.reduce((sum, { value }) => sum + value, 0);
  return { value: total / points.length, dayCount: points.length };
}

/** `dailyValues` has at most one value per date. The averages are not rounded. */
export function averageByPeriod(dailyValues: TrendPoint[], ranges: PeriodRanges): PeriodAverages {
  return {
    before: findAverage(dailyValues, ranges.before),
    during: findAverage(dailyValues, ranges.during),
    after: findAverage(dailyValues, ranges.after),
  };
}
