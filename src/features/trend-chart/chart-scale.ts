import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import { removeFloatingPointError } from '@/domain/decimal';

/** The margin between the canvas and the plotted values, which keeps a point on the edge whole. */
export const PLOT_PADDING = 8;

const TARGET_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5];
/** The axis spans at least this fraction of the largest value, so that noise does not look steep. */
const MIN_RELATIVE_SPAN = 0.02;

/** Maps the dates of `range` onto a canvas that is `width` points wide, in proportion to time. */
export interface DateScale {
  range: DateRange;
  width: number;
}

export function getDateX({ range, width }: DateScale, date: LocalDate): number {
  const fraction =
    countDaysBetween(range.startDate, date) / countDaysBetween(range.startDate, range.endDate);
  return PLOT_PADDING + fraction * (width - 2 * PLOT_PADDING);
}

export interface PositionedDate {
  date: LocalDate;
  x: number;
}

export function findNearestDate(dates: PositionedDate[], x: number): LocalDate | null {
  let nearest: PositionedDate | null = null;
  for (const candidate of dates) {
    if (nearest === null || Math.abs(candidate.x - x) < Math.abs(nearest.x - x)) {
      nearest = candidate;
    }
  }
  return nearest?.date ?? null;
}

/** Returns evenly spaced round numbers, in ascending order, that enclose non-negative `values`. */
export function getValueTicks(values: number[]): number[] {
  const largestValue = Math.max(0, ...values);
  const smallestValue = Math.min(largestValue, ...values);
  const minimumSpan = largestValue === 0 ? 2 : largestValue * MIN_RELATIVE_SPAN;
  const margin = Math.max(0, minimumSpan - (largestValue - smallestValue)) / 2;
  const minimum = Math.max(0, smallestValue - margin);
  const maximum = largestValue + margin;

  const minimumStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minimumStep);
  const step = (multiplier ?? 10) * magnitude;

  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    removeFloatingPointError((firstIndex + index) * step),
  );
}
