import type { SavedComponent } from './component-edit';
import { getCycleRange, type CycleWithDates } from './cycle';
import { addDays, getLaterDate, type LocalDate } from './dates';
import { findLatestDoseDate, getFirstWholeDate, getNextDoseDate } from './frequency-change';
import { getItemKey, type Item } from './item';
import type { Now } from './time';

/** Returns the offset of the first component that has `item`. */
function getItemOffsetDays(savedComponents: SavedComponent[], item: Item): number {
  const offsets = savedComponents
    .filter(({ component }) => getItemKey(component) === getItemKey(item))
    .map(({ component }) => component.startOffsetDays);
  return Math.min(...offsets);
}

/**
 * Returns the default start of a repeat of `cycle`: today or later, after the cycle's end, and late
 * enough that each item's first dose is still ahead and follows its last one by the plan's own
 * interval.
 */
export function getRepeatStartDate(
  cycle: CycleWithDates,
  savedComponents: SavedComponent[],
  now: Now,
): LocalDate {
  let repeatStartDate = getLaterDate(now.date, addDays(getCycleRange(cycle).endDate, 1));

  for (const { startDate, component, doses } of savedComponents) {
    const firstWholeDate = getFirstWholeDate(component.timesOfDay, now);
    repeatStartDate = getLaterDate(
      repeatStartDate,
      addDays(firstWholeDate, -component.startOffsetDays),
    );

    const latestDoseDate = findLatestDoseDate(doses);
    // The dose days of a `weekdays` pattern do not depend on the start date.
    if (latestDoseDate === undefined || component.frequency === 'weekdays') {
      continue;
    }
    const continuedPlan = { startDate, component: { ...component, stoppedAt: null } };
    const nextDoseDate = getNextDoseDate(continuedPlan, component, latestDoseDate);
    repeatStartDate = getLaterDate(
      repeatStartDate,
      addDays(nextDoseDate, -getItemOffsetDays(savedComponents, component)),
    );
  }
  return repeatStartDate;
}
