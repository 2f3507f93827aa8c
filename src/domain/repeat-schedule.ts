import { MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import type { LocalDate } from './dates';
import { getDoseDate } from './dose';
import { setAmountSteps } from './dose-count';
import { getPlanDayIndex, listDoseDayIndexes } from './schedule';

/** Returns the day indexes of the saved doses, followed by those that a stop removed. */
function listPlannedDays({ startDate, component, doses }: SavedComponent): number[] {
  const dates = new Set(doses.filter(({ origin }) => origin === 'plan').map(getDoseDate));
  const savedDays = [...dates]
    .map((date) => getPlanDayIndex(startDate, component, date))
    .filter((dayIndex) => dayIndex < component.durationDays);
  const lastSavedDay = Math.max(-1, ...savedDays);
  const removedDays = listDoseDayIndexes(startDate, { ...component, stoppedAt: null }).filter(
    (dayIndex) => dayIndex > lastSavedDay,
  );
  return [...savedDays, ...removedDays];
}

/** Returns the number of days between each two consecutive `dayIndexes`. */
function listIntervals(dayIndexes: number[]): number[] {
  return dayIndexes.flatMap((dayIndex, index) => {
    const nextDayIndex = dayIndexes[index + 1];
    return nextDayIndex === undefined ? [] : nextDayIndex - dayIndex;
  });
}

/**
 * A shift and a frequency change both set `anchorDate`. Only an `everyNDays` plan can be shifted.
 * Its doses then exceed its duration by at most one interval, and earlier ones are `everyN` apart.
 */
function hasChangedFrequency(
  { startDate, component }: SavedComponent,
  plannedDays: number[],
): boolean {
  const { anchorDate, everyN, durationDays } = component;
  if (anchorDate === null) {
    return false;
  }
  if (everyN === null || (plannedDays.length - 1) * everyN >= durationDays + everyN) {
    return true;
  }
  const anchorIndex = getPlanDayIndex(startDate, component, anchorDate);
  const earlierIntervals = listIntervals(plannedDays.filter((dayIndex) => dayIndex < anchorIndex));
  // A single other interval can result from a pause or an earlier shift.
  return earlierIntervals.length > 1 && !earlierIntervals.includes(everyN);
}

/** Doses of an earlier frequency do not count; the current pattern stands in for them. */
function listSourceDays(source: SavedComponent): number[] {
  const { startDate, component } = source;
  const plannedDays = listPlannedDays(source);
  return hasChangedFrequency(source, plannedDays)
    ? listDoseDayIndexes(startDate, { ...component, anchorDate: null, stoppedAt: null })
    : plannedDays;
}

/**
 * Returns the component of `source` for a cycle that starts on `startDate`, without its pauses,
 * anchor or stop. Where those moved doses, the duration and steps are fitted so that the number of
 * dose days stays and each step starts at the same dose.
 */
export function createRepeatedComponent(
  source: SavedComponent,
  startDate: LocalDate,
): NamedComponent {
  const { component } = source;
  const copy = { ...component, pauses: [], anchorDate: null, stoppedAt: null };
  const sourceDays = listSourceDays(source);
  // Extending a component that had ended leaves pattern days without doses.
  const hasGap = sourceDays.length < listDoseDayIndexes(source.startDate, copy).length;
  const wasInterrupted = hasGap || component.pauses.length > 0 || component.anchorDate !== null;
  if (!wasInterrupted || sourceDays.length === 0) {
    return copy;
  }

  const copyDays = listDoseDayIndexes(startDate, { ...copy, durationDays: MAX_DURATION_DAYS });
  const lastDoseDay = copyDays[sourceDays.length - 1] ?? MAX_DURATION_DAYS - 1;
  const firstSurplusDay = copyDays[sourceDays.length] ?? MAX_DURATION_DAYS;
  const durationDays = Math.min(Math.max(component.durationDays, lastDoseDay + 1), firstSurplusDay);

  const steps = component.amountSteps.map((step) => {
    const doseDayIndex = sourceDays.filter((dayIndex) => dayIndex < step.startDayIndex).length;
    return { ...step, startDayIndex: copyDays[doseDayIndex] ?? MAX_DURATION_DAYS };
  });
  return setAmountSteps({ ...copy, durationDays }, steps);
}
