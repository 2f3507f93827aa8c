import { addDays, getEarlierDate, type DateRange, type LocalDate } from './dates';
import { groupByKey } from './group-by';
import { roundToDecimals } from './round-to-decimals';

/** A number of days that ends today, or every day since the first entry. */
export type TrendPeriod = 30 | 90 | 'all';

export interface TrendPoint {
  date: LocalDate;
  value: number;
}

const MIN_RANGE_DAYS = 7;

export function getTrendRange(
  period: TrendPeriod,
  today: LocalDate,
  firstEntryDate: LocalDate | null,
): DateRange {
  const startDate =
    period === 'all'
      ? getEarlierDate(firstEntryDate ?? today, addDays(today, 1 - MIN_RANGE_DAYS))
      : addDays(today, 1 - period);
  return { startDate, endDate: today };
}

export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** Returns the mean to one decimal. `points` must not be empty. */
export function getAverageValue(points: TrendPoint[]): number {
  let total = 0;
  for (const { value } of points) {
    total += value;
  }
  return roundToDecimals(total / points.length, 1);
}

/** Returns one point per month, on the date of the month's middle entry. */
export function averageByMonth(points: TrendPoint[]): TrendPoint[] {
  const pointsByMonth = groupByKey(points, ({ date }) => getMonthStartDate(date));
  return [...pointsByMonth].map(([monthStartDate, monthPoints]) => ({
    date: monthPoints[Math.floor(monthPoints.length / 2)]?.date ?? monthStartDate,
    value: getAverageValue(monthPoints),
  }));
}
