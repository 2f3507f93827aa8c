import { convertToEpochDay, countDaysBetween, type LocalDate } from './dates';
import { getMinIntervalDays } from './dose-interval';
import { groupByKey } from './group-by';
import type { Plan } from './schedule';

/** How close two different doses can be, in the local plan or the archive's. */
export interface DoseSpacing {
  intervalDays: number;
  hasOneTimeOfDay: boolean;
}

export function getDoseSpacing(plans: Plan[]): DoseSpacing {
  return {
    intervalDays: Math.min(...plans.map(getMinIntervalDays)),
    hasOneTimeOfDay: plans.every(({ timesOfDay }) => timesOfDay.length === 1),
  };
}

/**
 * Returns a function that lists the `values` less than `intervalDays` from a date. A call reads three
 * buckets of `intervalDays`, not all values. Values that are in date order stay in it.
 */
export function createNearbyLookup<Value>(
  values: Value[],
  getDate: (value: Value) => LocalDate,
  intervalDays: number,
): (date: LocalDate) => Value[] {
  function getBucketIndex(date: LocalDate): number {
    return Math.floor(convertToEpochDay(date) / intervalDays);
  }

  const buckets = groupByKey(values, (value) => getBucketIndex(getDate(value)));
  return (date) => {
    const index = getBucketIndex(date);
    return [index - 1, index, index + 1]
      .flatMap((bucketIndex) => buckets.get(bucketIndex) ?? [])
      .filter((value) => Math.abs(countDaysBetween(date, getDate(value))) < intervalDays);
  };
}
