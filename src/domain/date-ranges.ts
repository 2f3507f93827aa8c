import { addDays, getLaterDate, type DateRange } from './dates';

/** Sorts the ranges, and joins those that overlap or touch. */
export function mergeRanges(ranges: DateRange[]): DateRange[] {
  const sortedRanges = [...ranges].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  const mergedRanges: DateRange[] = [];
  for (const range of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startDate <= addDays(lastRange.endDate, 1)) {
      lastRange.endDate = getLaterDate(lastRange.endDate, range.endDate);
    } else {
      mergedRanges.push({ startDate: range.startDate, endDate: range.endDate });
    }
  }
  return mergedRanges;
}
