import type { NamedComponent } from '@/domain/component';
import type { ComponentEdit } from '@/domain/component-edit';
import { addDays, type LocalDate } from '@/domain/dates';
import { isJsonEqual } from '@/domain/equality';
import type { Formatter } from '@/domain/formatter';
import {
  formatFrequency,
  formatPlanAmounts,
  formatPlanSpan,
  formatTimesOfDay,
} from '@/domain/plan-text';

function formatStepDays({ amountSteps }: NamedComponent): string {
  const dayNumbers = amountSteps.map((step) => step.startDayIndex + 1);
  return dayNumbers.length === 0 ? 'no steps' : `steps on day ${dayNumbers.join(', ')}`;
}

const FIELD_FORMATTERS: ((component: NamedComponent, formatter: Formatter) => string)[] = [
  (component): string => component.itemName,
  formatPlanAmounts,
  formatStepDays,
  formatFrequency,
  formatTimesOfDay,
  formatPlanSpan,
  (component): string => (component.reminderOn ? 'reminders on' : 'reminders off'),
];

function listPauseChanges(edit: ComponentEdit, formatter: Formatter, today: LocalDate): string[] {
  const previousPauses = edit.previousComponent?.pauses ?? [];
  const { pauses } = edit.component;
  const changedPause = pauses.find(
    (pause) => !previousPauses.some((old) => isJsonEqual(old, pause)),
  );
  if (!changedPause) {
    return pauses.length < previousPauses.length ? ['pause removed'] : [];
  }

  const isShortened = previousPauses.some(
    (old) => old.startDate === changedPause.startDate && old.endDate > changedPause.endDate,
  );
  return isShortened
    ? [`resumes ${formatter.formatInlineDate(addDays(changedPause.endDate, 1), today)}`]
    : [`paused ${formatter.formatDateRange(changedPause, today)}`];
}

/** Returns one line for each thing that `edit` changes, such as "28 days → 35 days". */
export function describeEdit(
  edit: ComponentEdit,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const { kind, component, previousComponent } = edit;
  if (previousComponent === null) {
    return [
      `Added: ${formatPlanAmounts(component, formatter)}, ${formatFrequency(component, formatter)}`,
    ];
  }
  if (kind !== 'update') {
    return [kind === 'stop' ? 'Stopped. Its history stays.' : 'Removed from the cycle'];
  }

  const descriptions = listPauseChanges(edit, formatter, today);
  for (const formatField of FIELD_FORMATTERS) {
    const previousText = formatField(previousComponent, formatter);
    const text = formatField(component, formatter);
    if (text !== previousText) {
      descriptions.push(`${previousText} → ${text}`);
    }
  }
  if (component.anchorDate !== null && component.anchorDate !== previousComponent.anchorDate) {
    descriptions.push(
      `new schedule starts ${formatter.formatInlineDate(component.anchorDate, today)}`,
    );
  }
  return descriptions;
}
