import type { SavedComponent } from './component-edit';
import { getCycleRange, type CycleWithDates } from './cycle';
import { addDays, getLaterDate, type LocalDate } from './dates';
import { findLatestDoseDate, getNextDoseDate } from './frequency-change';

/**
 * Returns the default start of a repeat of `cycle`: today or later, after the cycle's end, and late
 * enough that each component's first dose follows its last one by the plan's own interval.
 */
export function getRepeatStartDate(
  cycle: CycleWithDates,
  savedComponents: SavedComponent[],
  today: LocalDate,
): LocalDate {
  let repeatStartDate = getLaterDate(today, addDays(getCycleRange(cycle).endDate, 1));

  for (const { startDate, component, doses } of savedComponents) {
    const latestDoseDate = findLatestDoseDate(doses);
    // The dose days of a `weekdays` pattern do not depend on the start date.
    if (latestDoseDate === undefined || component.frequency === 'weekdays') {
      continue;
    }
    const continuedPlan = { startDate, component: { ...component, stoppedAt: null } };
    const nextDoseDate = getNextDoseDate(continuedPlan, component, latestDoseDate);
    repeatStartDate = getLaterDate(
      repeatStartDate,
      addDays(nextDoseDate, -component.startOffsetDays),
    );
  }
  return repeatStartDate;
}
