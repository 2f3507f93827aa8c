import { countDaysBetween, getDatePart } from './dates';
import type { Dose } from './dose';
import { getMinIntervalDays } from './dose-interval';
import { groupByKey } from './group-by';
import { findLastTakenAt, type TakenItemDose } from './item-doses';
import type { Plan } from './schedule';

export interface ShortInterval {
  /** From the date of the last taken dose to that of the next dose. */
  dayCount: number;
  /** The smallest number of days that the plan leaves between two dose days. */
  plannedDayCount: number;
}

function compareTakenTimes(first: TakenItemDose, second: TakenItemDose): number {
  return Date.parse(first.actualAt) - Date.parse(second.actualAt);
}

/** Returns the last taken dose of each component, in order of `actualAt`. */
function listLastTakenDoses(itemDoses: Dose[]): TakenItemDose[] {
  const takenDoses = itemDoses
    .flatMap(({ actualAt, ...dose }) => (actualAt === null ? [] : { ...dose, actualAt }))
    .sort(compareTakenTimes);
  return [...groupByKey(takenDoses, ({ componentId }) => componentId).values()]
    .flatMap((doses) => doses.slice(-1))
    .sort(compareTakenTimes);
}

/**
 * Returns the interval before `nextDose` if it is shorter than `plan` allows. Only a plan with days
 * between its doses has one.
 */
export function findShortInterval(
  nextDose: Dose,
  plan: Plan,
  itemDoses: Dose[],
): ShortInterval | undefined {
  const plannedDayCount = getMinIntervalDays(plan);
  const lastTakenAt = findLastTakenAt(nextDose, listLastTakenDoses(itemDoses));
  if (plannedDayCount === 1 || lastTakenAt === null) {
    return undefined;
  }
  const dayCount = countDaysBetween(getDatePart(lastTakenAt), getDatePart(nextDose.scheduledAt));
  // With several times a day, a dose follows another on the same date by design.
  const minDayCount = plan.timesOfDay.length > 1 ? 1 : 0;
  const isShort = dayCount >= minDayCount && dayCount < plannedDayCount;
  return isShort ? { dayCount, plannedDayCount } : undefined;
}
