import type { NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { listActiveComponents, listSuccessors, type CyclePlan } from './cycle';
import type { LocalDate } from './dates';
import { preserveDoseCount } from './dose-count';
import { findAnchorDateAfterLateDose } from './dose-follow-ups';
import { getFirstWholeDate } from './frequency-change';
import { getPlanDayIndex, listDoseDayIndexes } from './schedule';
import type { Now } from './time';

/** Omits a component that another of its item follows, since extending it would double the item. */
export function listExtendableComponents(plan: CyclePlan): NamedComponent[] {
  return listActiveComponents(plan).filter(
    (component) => listSuccessors(plan, component).length === 0,
  );
}

/** A component runs to the cycle's end if its pattern has no further dose day before then. */
export function listComponentsRunningToEnd(plan: CyclePlan): NamedComponent[] {
  const components = listExtendableComponents(plan);
  const cycleDayCount = Math.max(
    ...components.map(({ startOffsetDays, durationDays }) => startOffsetDays + durationDays),
  );

  return components.filter((component) => {
    const durationDays = cycleDayCount - component.startOffsetDays;
    const dayIndexes = listDoseDayIndexes(plan.startDate, { ...component, durationDays });
    return dayIndexes.every((dayIndex) => dayIndex < component.durationDays);
  });
}

/** Returns the date to continue on if the last planned dose, or its moved dose, was taken late. */
function findExtensionAnchorDate({ component, doses }: SavedComponent, now: Now): LocalDate | null {
  const lastDose = doses.findLast(({ origin }) => origin === 'plan');
  if (!lastDose) {
    return null;
  }
  const { actualAt } = doses.find(({ id }) => id === lastDose.rescheduledToDoseId) ?? lastDose;
  return findAnchorDateAfterLateDose(component, { ...lastDose, actualAt }, now);
}

/**
 * An edit adds no past dose, so the added days of a component that has ended count from `now`.
 * After a late last dose of an every-N-days plan, the added doses count from the date taken.
 */
export function extendComponent(saved: SavedComponent, dayCount: number, now: Now): NamedComponent {
  const { startDate, component } = saved;
  const fromDate = getFirstWholeDate(component.timesOfDay, now);
  const elapsedDayCount = getPlanDayIndex(startDate, component, fromDate);
  const durationDays = Math.max(component.durationDays, elapsedDayCount) + dayCount;
  const extended = { ...component, durationDays };

  const anchorDate = findExtensionAnchorDate(saved, now);
  if (anchorDate === null) {
    return extended;
  }
  const edited = { ...extended, anchorDate };
  return preserveDoseCount({ startDate, previous: extended, edited, fromDate });
}
