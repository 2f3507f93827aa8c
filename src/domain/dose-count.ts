import { MAX_DURATION_DAYS, type NamedComponent } from './component';
import { DAYS_PER_WEEK, type LocalDate } from './dates';
import { isJsonEqual } from './equality';
import {
  getAmountForDay,
  getPlanDayIndex,
  listDoseDayIndexes,
  type AmountStep,
  type Plan,
} from './schedule';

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
 * Moves the end and the amount steps of `edited` so that each follows as many dose days as it does
 * in `previous`. The resulting duration can exceed the limit.
 */
export function preserveDoseCount(shift: ScheduleShift): NamedComponent {
  const { startDate, previous, edited, fromDate } = shift;
  const fromIndex = Math.max(0, getPlanDayIndex(startDate, previous, fromDate));
  if (fromIndex >= previous.durationDays) {
    return edited;
  }

  function listRemainingDays(plan: Plan): number[] {
    const dayIndexes = listDoseDayIndexes(startDate, { ...plan, durationDays: SEARCH_DAY_COUNT });
    return dayIndexes.filter((dayIndex) => dayIndex >= fromIndex);
  }
  const previousDays = listRemainingDays(previous);
  const editedDays = listRemainingDays(edited);

  function countPreviousDaysBefore(dayIndex: number): number {
    return previousDays.filter((index) => index < dayIndex).length;
  }

  /** Returns the index nearest to `dayIndex` that follows `doseDayCount` dose days of `edited`. */
  function clampDayIndex(dayIndex: number, doseDayCount: number): number {
    const precedingDay = doseDayCount === 0 ? fromIndex - 1 : editedDays[doseDayCount - 1];
    const minimum = (precedingDay ?? SEARCH_DAY_COUNT) + 1;
    const maximum = editedDays[doseDayCount] ?? SEARCH_DAY_COUNT;
    return Math.min(Math.max(dayIndex, minimum), maximum);
  }

  /** Moves `step` as far as its first dose moves, which keeps the steps in order. */
  function moveStep(step: AmountStep): AmountStep {
    const doseDayCount = countPreviousDaysBefore(step.startDayIndex);
    const previousDoseDay = previousDays[doseDayCount] ?? SEARCH_DAY_COUNT;
    const editedDoseDay = editedDays[doseDayCount] ?? SEARCH_DAY_COUNT;
    const movedIndex = step.startDayIndex + editedDoseDay - previousDoseDay;
    return { ...step, startDayIndex: clampDayIndex(movedIndex, doseDayCount) };
  }

  const steps = edited.amountSteps.map((step) =>
    step.startDayIndex < fromIndex ? step : moveStep(step),
  );
  const remainingDayCount = countPreviousDaysBefore(previous.durationDays);
  const durationDays = Math.max(1, clampDayIndex(previous.durationDays, remainingDayCount));
  return setAmountSteps({ ...edited, durationDays }, steps);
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

export function listDoseDayAmounts(startDate: LocalDate, plan: Plan): number[] {
  return listDoseDayIndexes(startDate, plan).map((dayIndex) => getAmountForDay(plan, dayIndex));
}

/**
 * Returns the duration within `minimum` and `maximum` that is nearest to that of `plan`. Set
 * weekdays prefer whole weeks, which have the same number of doses from any start.
 */
function clampDuration(plan: Plan, minimum: number, maximum: number): number {
  const wholeWeekDays = Math.ceil(minimum / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  if (plan.frequency === 'weekdays' && wholeWeekDays <= maximum) {
    return wholeWeekDays;
  }
  return Math.min(Math.max(plan.durationDays, minimum), maximum);
}

/**
 * Fits the duration and the steps of `component` so that it has one dose day for each of `amounts`,
 * as far as the longest duration allows. Returns it unchanged if it has them, or `amounts` is empty.
 */
export function fitDoseDayAmounts(
  component: NamedComponent,
  startDate: LocalDate,
  amounts: number[],
): NamedComponent {
  if (amounts.length === 0 || isJsonEqual(listDoseDayAmounts(startDate, component), amounts)) {
    return component;
  }
  const doseDays = listDoseDayIndexes(startDate, { ...component, durationDays: MAX_DURATION_DAYS });
  const lastDoseDay = doseDays.slice(0, amounts.length).at(-1) ?? 0;
  const firstSurplusDay = doseDays[amounts.length] ?? MAX_DURATION_DAYS;
  const durationDays = clampDuration(component, lastDoseDay + 1, firstSurplusDay);

  const steps = amounts
    .map((amount, index) => ({ startDayIndex: doseDays[index] ?? MAX_DURATION_DAYS, amount }))
    .filter(({ amount }, index) => amount !== (amounts[index - 1] ?? component.amount));
  return setAmountSteps({ ...component, durationDays }, steps);
}
