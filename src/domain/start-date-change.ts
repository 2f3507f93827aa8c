import { isSuccessor, MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { LocalDate } from './dates';
import { fitDoseDayAmounts, listDoseDayAmounts } from './dose-count';
import { getMinIntervalDays } from './dose-interval';
import { getLastCycleDay, listDoseDayIndexes, type Plan } from './schedule';

export interface StartDateChange {
  previousStartDate: LocalDate;
  startDate: LocalDate;
}

interface FittedComponent {
  previous: NamedComponent;
  fitted: NamedComponent;
}

/** Returns the days of the first and the last dose, counted from the cycle's `startDate`. */
function getDoseDayRange(startDate: LocalDate, plan: Plan): { firstDay: number; lastDay: number } {
  const dayIndexes = listDoseDayIndexes(startDate, plan);
  return {
    firstDay: plan.startOffsetDays + (dayIndexes[0] ?? 0),
    lastDay: getLastCycleDay(plan, dayIndexes),
  };
}

/**
 * Returns the offset of `component`, delayed if it would start before the end of its predecessor or
 * within one interval of its last dose. A shorter gap that the user planned stays.
 */
function getOffsetAfter(
  component: NamedComponent,
  { previous, fitted }: FittedComponent,
  { previousStartDate, startDate }: StartDateChange,
): number {
  const plannedGapDays =
    getDoseDayRange(previousStartDate, component).firstDay -
    getDoseDayRange(previousStartDate, previous).lastDay;
  const gapDays = Math.min(plannedGapDays, getMinIntervalDays(fitted));
  const earliestDoseDay = getDoseDayRange(startDate, fitted).lastDay + gapDays;

  const endOffsetDays = fitted.startOffsetDays + fitted.durationDays;
  const startOffsetDays = Math.max(component.startOffsetDays, endOffsetDays);
  const { firstDay } = getDoseDayRange(startDate, { ...component, startOffsetDays });
  return firstDay < earliestDoseDay ? earliestDoseDay : startOffsetDays;
}

/**
 * Returns the unsaved `components` with the same number of doses, and the same amount at each, from
 * another start date. Set weekdays do not move with the start, so their duration and steps change.
 */
export function fitComponentsToStartDate(
  components: NamedComponent[],
  change: StartDateChange,
): NamedComponent[] {
  const componentsByStart = [...components].sort(
    (first, second) => first.startOffsetDays - second.startOffsetDays,
  );
  const results: FittedComponent[] = [];
  for (const previous of componentsByStart) {
    const offsets = results
      .filter((earlier) => isSuccessor(previous, earlier.previous))
      .map((predecessor) => getOffsetAfter(previous, predecessor, change));
    const startOffsetDays = Math.min(
      Math.max(previous.startOffsetDays, ...offsets),
      MAX_DURATION_DAYS,
    );
    const amounts = listDoseDayAmounts(change.previousStartDate, previous);
    const fitted = fitDoseDayAmounts({ ...previous, startOffsetDays }, change.startDate, amounts);
    results.push({ previous, fitted });
  }
  return results
    .map(({ fitted }) => fitted)
    .sort((first, second) => first.sortIndex - second.sortIndex);
}
