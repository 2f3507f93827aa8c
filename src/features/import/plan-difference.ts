import { isStopped } from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import type { PlanConflict } from '@/domain/merge-cycle';
import { formatFrequency, formatPlanAmounts, formatTimesOfDay } from '@/domain/plan-text';
import { generateDoses, getPlanRange } from '@/domain/schedule';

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

function describeDoses(
  { startDate, component }: SavedComponent,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  return generateDoses(startDate, component).map((dose) => {
    const dateText = formatter.formatUnambiguousDate(getDoseDate(dose), today, 'monthDay');
    return `${formatter.formatAmount(dose.plannedAmount, component.unit)} on ${dateText}`;
  });
}

function listDifferentTexts(texts: string[], otherTexts: string[]): string[] {
  return texts.filter((text, index) => text !== otherTexts[index]);
}

/**
 * Returns the fields that differ. If none does, as when only `anchorDate` or the day of a step
 * differs, returns the first dose that does. Returns null for equal plans.
 */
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

  function describeSide(plan: SavedComponent, otherPlan: SavedComponent): string | undefined {
    const listDifferences = (describe: typeof describeFields): string[] =>
      listDifferentTexts(describe(plan, formatter, today), describe(otherPlan, formatter, today));
    const fieldTexts = listDifferences(describeFields);
    return fieldTexts.length > 0 ? fieldTexts.join(' · ') : listDifferences(describeDoses)[0];
  }

  const localText = describeSide(local, archived) ?? 'no dose then';
  const archiveText = describeSide(archived, local) ?? 'no dose then';
  return localText === archiveText ? null : { localText, archiveText };
}
