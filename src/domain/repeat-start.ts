import type { NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { getCycleRange, type CycleWithDates } from './cycle';
import { addDays, getLaterDate, type LocalDate } from './dates';
import {
  findLatestDoseDate,
  getFirstWholeDate,
  getNextDoseDate,
  isSamePattern,
} from './frequency-change';
import { getItemKey, type Item } from './item';
import type { Now } from './time';

/** Returns the earliest component that has `item`. There must be one. */
function getFirstComponent(savedComponents: SavedComponent[], item: Item): NamedComponent {
  return savedComponents
    .map(({ component }) => component)
    .filter((component) => getItemKey(component) === getItemKey(item))
    .reduce((first, other) => (other.startOffsetDays < first.startOffsetDays ? other : first));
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
    const firstComponent = getFirstComponent(savedComponents, component);
    // The same weekdays keep their interval from any start date.
    const hasSameWeekdays =
      component.frequency === 'weekdays' && isSamePattern(component, firstComponent);
    if (latestDoseDate === undefined || hasSameWeekdays) {
      continue;
    }
    const continuedPlan = { startDate, component: { ...component, stoppedAt: null } };
    const nextDoseDate = getNextDoseDate(continuedPlan, component, latestDoseDate);
    repeatStartDate = getLaterDate(
      repeatStartDate,
      addDays(nextDoseDate, -firstComponent.startOffsetDays),
    );
  }
  return repeatStartDate;
}
