import { isStopped } from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import { isJsonEqual } from '@/domain/equality';
import type { Formatter } from '@/domain/formatter';
import { isSamePlan, type PlanConflict } from '@/domain/merge-cycle';
import { linkDoses } from '@/domain/merge-dose-pairs';
import { formatFrequency, formatPlanAmounts, formatTimesOfDay } from '@/domain/plan-text';
import { getPlanRange, type GeneratedDose } from '@/domain/schedule';

import { formatDateRanges } from './import-text';

function describeFields(
  { startDate, component }: SavedComponent,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const { pauses } = component;
  return [
    component.itemName,
    formatPlanAmounts(component, formatter),
    formatFrequency(component, formatter),
    formatTimesOfDay(component, formatter),
    formatter.formatDateRange(getPlanRange(startDate, component), today),
    pauses.length > 0 ? `paused ${formatDateRanges(pauses, formatter, today)}` : 'no pause',
    isStopped(component) ? 'stopped' : 'not stopped',
  ];
}

/** Reads the saved doses, because a plan generates none before its `anchorDate`. */
function listPlannedDoses({ doses }: SavedComponent): GeneratedDose[] {
  return linkDoses(doses).map(({ original: { scheduledAt, plannedAmount } }) => ({
    scheduledAt,
    plannedAmount,
  }));
}

/**
 * Returns the fields of `plan` that differ from `otherPlan`. If none does, as when only `anchorDate`
 * or the day of a step differs, returns the first dose that does.
 */
function describeSide(
  { plan, otherPlan }: { plan: SavedComponent; otherPlan: SavedComponent },
  formatter: Formatter,
  today: LocalDate,
): string {
  const otherTexts = describeFields(otherPlan, formatter, today);
  const fieldTexts = describeFields(plan, formatter, today).filter(
    (text, index) => text !== otherTexts[index],
  );
  if (fieldTexts.length > 0) {
    return fieldTexts.join(' · ');
  }

  const otherDoses = listPlannedDoses(otherPlan);
  const dose = listPlannedDoses(plan).find(
    (candidate, index) => !isJsonEqual(candidate, otherDoses[index]),
  );
  if (!dose) {
    return 'no dose then';
  }
  const dateText = formatter.formatUnambiguousDate(getDoseDate(dose), today);
  return `${formatter.formatAmount(dose.plannedAmount, plan.component.unit)} on ${dateText}`;
}

/** Returns null for equal plans. */
export function describePlanDifference(
  { local, archived }: PlanConflict,
  formatter: Formatter,
  today: LocalDate,
): { localText: string; archiveText: string } | null {
  if (local === undefined) {
    const { component } = archived;
    const archiveText = `${formatPlanAmounts(component, formatter)}, ${formatFrequency(component, formatter)}`;
    return { localText: 'not in this cycle', archiveText };
  }
  if (isSamePlan(local, archived) && local.component.itemName === archived.component.itemName) {
    return null;
  }

  const localText = describeSide({ plan: local, otherPlan: archived }, formatter, today);
  const archiveText = describeSide({ plan: archived, otherPlan: local }, formatter, today);
  return localText === archiveText ? null : { localText, archiveText };
}
