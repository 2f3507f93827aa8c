import { isSuccessor, MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { getDatePart } from './dates';
import { getDoseDate } from './dose';
import { fitDoseDayAmounts } from './dose-count';
import { getAmountForDay, getLastCycleDay, getPlanDayIndex, listDoseDayIndexes } from './schedule';

/** What set a component's `anchorDate`. Earlier frequencies are not stored, so it is inferred. */
type AnchorCause = 'none' | 'shift' | 'frequencyChange' | 'unknown';

/** Returns the day indexes of the saved doses, followed by those that a stop removed. */
function listPlannedDays({ startDate, component, doses }: SavedComponent): number[] {
  const dates = new Set(doses.filter(({ origin }) => origin === 'plan').map(getDoseDate));
  const savedDays = [...dates]
    .sort()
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

/** Whether one of `dayIndexes` is `everyN` days after the date on which a dose was taken late. */
function followsLateDose(source: SavedComponent, dayIndexes: number[], everyN: number): boolean {
  return source.doses.some((dose) => {
    const takenDate = getDatePart(dose.actualAt ?? dose.scheduledAt);
    const takenIndex = getPlanDayIndex(source.startDate, source.component, takenDate);
    return takenDate > getDoseDate(dose) && dayIndexes.includes(takenIndex + everyN);
  });
}

/**
 * Only an `everyNDays` plan can be shifted. Its doses then exceed its duration by at most one
 * interval, and earlier ones are `everyN` days apart.
 */
function inferAnchorCause(source: SavedComponent, plannedDays: number[]): AnchorCause {
  const { startDate, component } = source;
  const { anchorDate, everyN, durationDays } = component;
  if (anchorDate === null) {
    return 'none';
  }
  if (everyN === null || (plannedDays.length - 1) * everyN >= durationDays + everyN) {
    return 'frequencyChange';
  }
  const anchorIndex = getPlanDayIndex(startDate, component, anchorDate);
  const earlierDays = plannedDays.filter((dayIndex) => dayIndex < anchorIndex);
  const earlierIntervals = listIntervals(earlierDays);
  if (earlierIntervals.includes(everyN)) {
    return 'shift';
  }
  // Another interval can also result from a pause or an earlier shift.
  const isInconclusive =
    earlierIntervals.length < 2 || followsLateDose(source, earlierDays, everyN);
  return isInconclusive ? 'unknown' : 'frequencyChange';
}

/** Returns the lower amount at each index that both lists have. */
function listLowerAmounts(firstAmounts: number[], secondAmounts: number[]): number[] {
  return firstAmounts.flatMap((amount, index) => {
    const otherAmount = secondAmounts[index];
    return otherAmount === undefined ? [] : Math.min(amount, otherAmount);
  });
}

/** Returns the amount of each dose day that the copy of `source` should have. */
function listRepeatedAmounts(source: SavedComponent): number[] {
  const { startDate, component } = source;
  const plannedDays = listPlannedDays(source);
  const patternDays = listDoseDayIndexes(startDate, {
    ...component,
    anchorDate: null,
    stoppedAt: null,
  });
  const plannedAmounts = plannedDays.map((dayIndex) => getAmountForDay(component, dayIndex));
  const patternAmounts = patternDays.map((dayIndex) => getAmountForDay(component, dayIndex));

  switch (inferAnchorCause(source, plannedDays)) {
    case 'none':
    case 'shift':
      return plannedAmounts;
    case 'frequencyChange':
      // Doses of the earlier frequency do not count; the current pattern stands in for them.
      return patternAmounts;
    case 'unknown':
      // Under either cause, this adds no dose and raises no amount early.
      return listLowerAmounts(plannedAmounts, patternAmounts);
  }
}

/**
 * Returns the component of `source` at `startOffsetDays`, without its pauses, anchor and stop. Those
 * lengthened it and delayed its steps, so both are fitted to its doses again.
 */
function createRepeatedComponent(source: SavedComponent, startOffsetDays: number): NamedComponent {
  const copy = {
    ...source.component,
    startOffsetDays,
    pauses: [],
    anchorDate: null,
    stoppedAt: null,
  };
  return fitDoseDayAmounts(copy, source.startDate, listRepeatedAmounts(source));
}

interface RepeatedComponent {
  source: SavedComponent;
  copy: NamedComponent;
}

/** Returns the offset at which the copy of `source` keeps its distance from `predecessors`. */
function getRepeatedOffset(source: SavedComponent, predecessors: RepeatedComponent[]): number {
  const { startOffsetDays } = source.component;
  if (predecessors.length === 0) {
    return startOffsetDays;
  }
  const sourceLastDays = predecessors.map((earlier) =>
    getLastCycleDay(earlier.source.component, listPlannedDays(earlier.source)),
  );
  const copyLastDays = predecessors.map(({ copy }) =>
    getLastCycleDay(copy, listDoseDayIndexes(source.startDate, copy)),
  );
  const movedOffset = startOffsetDays + Math.max(...copyLastDays) - Math.max(...sourceLastDays);
  const endOffsets = predecessors.map(({ copy }) => copy.startOffsetDays + copy.durationDays);
  return Math.min(Math.max(movedOffset, ...endOffsets), MAX_DURATION_DAYS);
}

/**
 * Repeats each of `sources`, from the same start date. A later component of an item keeps its
 * distance from the last dose before it, which moves when pauses and shifts are removed.
 */
export function createRepeatedComponents(sources: SavedComponent[]): NamedComponent[] {
  const sourcesByStart = [...sources].sort(
    (first, second) => first.component.startOffsetDays - second.component.startOffsetDays,
  );
  const repeats: RepeatedComponent[] = [];
  for (const source of sourcesByStart) {
    const predecessors = repeats.filter((earlier) =>
      isSuccessor(source.component, earlier.source.component),
    );
    const startOffsetDays = getRepeatedOffset(source, predecessors);
    repeats.push({ source, copy: createRepeatedComponent(source, startOffsetDays) });
  }
  return repeats
    .map(({ copy }) => copy)
    .sort((first, second) => first.sortIndex - second.sortIndex);
}
