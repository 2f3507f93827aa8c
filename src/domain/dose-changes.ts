import type { Quantity } from './amount';
import type { ComponentEdit } from './component-edit';
import { countDaysBetween, type LocalDate } from './dates';
import { getDoseDate, type Dose } from './dose';
import { isJsonEqual } from './equality';
import { isSamePattern } from './frequency-change';
import { getAmountForDay, getPlanDayIndex, type GeneratedDose } from './schedule';

/** Returns the pending doses of origin `plan` together with `addedDoses`, in time order. */
function listPendingDoses(doses: Dose[], addedDoses: GeneratedDose[] = []): GeneratedDose[] {
  const pendingDoses = doses.filter(
    ({ origin, state }) => origin === 'plan' && state === 'pending',
  );
  return [...pendingDoses, ...addedDoses].sort((first, second) =>
    first.scheduledAt < second.scheduledAt ? -1 : 1,
  );
}

interface DoseShift {
  doseCount: number;
  direction: 'earlier' | 'later';
  /** Null if the doses move by different numbers of days. */
  dayCount: number | null;
  lastDoseDate: LocalDate;
}

/** Detects an edit that keeps the pattern and the number of doses, and moves some to other dates. */
export function findDoseShift(edit: ComponentEdit): DoseShift | undefined {
  const { previousComponent, component } = edit;
  if (
    !previousComponent ||
    !isSamePattern(previousComponent, component) ||
    previousComponent.timesOfDay.length !== component.timesOfDay.length
  ) {
    return undefined;
  }
  const previousDates = listPendingDoses(edit.previousDoses).map(getDoseDate);
  const dates = listPendingDoses(edit.keptDoses, edit.addedDoses).map(getDoseDate);
  const offsets = dates
    .map((date, index) => countDaysBetween(previousDates[index] ?? date, date))
    .filter((offset) => offset !== 0);
  const [firstOffset] = offsets;
  const lastDoseDate = dates.at(-1);
  if (dates.length !== previousDates.length || firstOffset === undefined || !lastDoseDate) {
    return undefined;
  }
  if (offsets.some((offset) => Math.sign(offset) !== Math.sign(firstOffset))) {
    return undefined;
  }
  return {
    doseCount: offsets.length,
    direction: firstOffset > 0 ? 'later' : 'earlier',
    dayCount: new Set(offsets).size === 1 ? Math.abs(firstOffset) : null,
    lastDoseDate,
  };
}

/** Consecutive doses whose amount changes in the same way. */
export interface AmountChange {
  firstDoseDate: LocalDate;
  previous: Quantity;
  edited: Quantity;
  doseCount: number;
  includesLastDose: boolean;
}

/** Compares a shifted dose with the dose that it was, and any other with the old plan on its day. */
export function listPlannedAmountChanges(
  edit: ComponentEdit,
  startDate: LocalDate,
  today: LocalDate,
): AmountChange[] {
  const { previousComponent, component } = edit;
  if (!previousComponent) {
    return [];
  }
  const doses = listPendingDoses(edit.keptDoses, edit.addedDoses);
  const unshiftedDoses = findDoseShift(edit) ? listPendingDoses(edit.previousDoses) : [];

  const changes: AmountChange[] = [];
  let openChange: AmountChange | undefined;
  for (const [index, dose] of doses.entries()) {
    const date = getDoseDate(dose);
    const dayIndex = getPlanDayIndex(startDate, component, date);
    const previousAmount =
      unshiftedDoses[index]?.plannedAmount ?? getAmountForDay(previousComponent, dayIndex);
    const previous = { amount: previousAmount, unit: previousComponent.unit };
    const edited = { amount: dose.plannedAmount, unit: component.unit };
    if (date < today || isJsonEqual(previous, edited)) {
      openChange = undefined;
      continue;
    }
    if (!openChange || !isJsonEqual([openChange.previous, openChange.edited], [previous, edited])) {
      openChange = { firstDoseDate: date, previous, edited, doseCount: 0, includesLastDose: false };
      changes.push(openChange);
    }
    openChange.doseCount += 1;
    openChange.includesLastDose = index === doses.length - 1;
  }
  return changes;
}
