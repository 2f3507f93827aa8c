import type { NamedComponent } from './component';
import { listActiveComponents, listSuccessors, type CyclePlan } from './cycle';
import type { LocalDate } from './dates';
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

/** An edit adds no past dose, so the added days of a component that has ended count from `now`. */
export function extendComponent(
  component: NamedComponent,
  dayCount: number,
  { startDate, now }: { startDate: LocalDate; now: Now },
): NamedComponent {
  const elapsedDayCount = getPlanDayIndex(
    startDate,
    component,
    getFirstWholeDate(component.timesOfDay, now),
  );
  return {
    ...component,
    durationDays: Math.max(component.durationDays, elapsedDayCount) + dayCount,
  };
}
