import { MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { LocalDate } from './dates';
import { getPlanDayIndex, listDoseDayIndexes, type AmountStep, type Plan } from './schedule';

/** Far enough to find the first dose day beyond the longest valid duration. */
const SEARCH_DAY_COUNT = 3 * MAX_DURATION_DAYS;

interface ScheduleShift {
  startDate: LocalDate;
  previous: NamedComponent;
  edited: NamedComponent;
  /** Days and steps before this date stay as they are. */
  fromDate: LocalDate;
}

/**
 * Moves the end and the amount steps of `edited`, each only if needed, so that each follows as
 * many dose days as it does in `previous`. The resulting duration can exceed the limit.
 */
export function preserveDoseCount(shift: ScheduleShift): NamedComponent {
  const { startDate, previous, edited, fromDate } = shift;
  const fromIndex = getPlanDayIndex(startDate, previous, fromDate);

  function listRemainingDays(plan: Plan): number[] {
    const dayIndexes = listDoseDayIndexes(startDate, { ...plan, durationDays: SEARCH_DAY_COUNT });
    return dayIndexes.filter((dayIndex) => dayIndex >= fromIndex);
  }
  const previousDays = listRemainingDays(previous);
  const editedDays = listRemainingDays(edited);

  /** Returns the indexes in `edited` that follow as many dose days as `dayIndex` did. */
  function getEquivalentRange(dayIndex: number): { minimum: number; maximum: number } {
    const doseDayCount = previousDays.filter((index) => index < dayIndex).length;
    const precedingDay = doseDayCount === 0 ? 0 : editedDays[doseDayCount - 1];
    return {
      minimum: (precedingDay ?? SEARCH_DAY_COUNT) + 1,
      maximum: editedDays[doseDayCount] ?? SEARCH_DAY_COUNT,
    };
  }

  function moveStep(step: AmountStep): AmountStep {
    const { minimum, maximum } = getEquivalentRange(step.startDayIndex);
    const isInRange = step.startDayIndex >= minimum && step.startDayIndex <= maximum;
    return isInRange ? step : { ...step, startDayIndex: maximum };
  }

  const endRange = getEquivalentRange(previous.durationDays);
  const durationDays = Math.min(
    Math.max(previous.durationDays, endRange.minimum),
    endRange.maximum,
  );
  return setAmountSteps({ ...edited, durationDays }, edited.amountSteps.map(moveStep));
}

/**
 * Stores `steps` in order. Of two on one day the later in the list wins, one on the first day
 * becomes the base amount, and those past the end are dropped.
 */
export function setAmountSteps(component: NamedComponent, steps: AmountStep[]): NamedComponent {
  const amountsByDayIndex = new Map(steps.map((step) => [step.startDayIndex, step.amount]));
  const amountSteps = [...amountsByDayIndex]
    .map(([startDayIndex, amount]) => ({ startDayIndex, amount }))
    .filter(({ startDayIndex }) => startDayIndex > 0 && startDayIndex < component.durationDays)
    .sort((first, second) => first.startDayIndex - second.startDayIndex);
  return { ...component, amount: amountsByDayIndex.get(0) ?? component.amount, amountSteps };
}
