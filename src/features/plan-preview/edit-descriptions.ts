import type { NamedComponent } from '@/domain/component';
import type { ComponentEdit } from '@/domain/component-edit';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates';
import { findScheduleStart } from '@/domain/edit-preview';
import { isJsonEqual } from '@/domain/equality';
import type { Formatter } from '@/domain/formatter';
import {
  formatFrequency,
  formatPlanAmounts,
  formatPlanSpan,
  formatTimesOfDay,
} from '@/domain/plan-text';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';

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

/** Names the first dose instead of `anchorDate`, on which no dose has to fall. */
function describeScheduleStart(edit: ComponentEdit, formatter: Formatter, now: Now): string[] {
  const start = findScheduleStart(edit, now);
  if (!start) {
    return [];
  }
  const { firstDoseDate, previousDoseDate } = start;
  const startText = `First dose on the new schedule: ${formatter.formatInlineDate(firstDoseDate, now.date)}`;
  if (previousDoseDate === undefined) {
    return [startText];
  }
  const gapText = formatCount(countDaysBetween(previousDoseDate, firstDoseDate), 'day');
  return [`${startText}, ${gapText} after the one before`];
}

/** Returns one line for each thing that `edit` changes, such as "28 days → 35 days". */
export function describeEdit(edit: ComponentEdit, formatter: Formatter, now: Now): string[] {
  const { kind, component, previousComponent } = edit;
  if (previousComponent === null) {
    return [
      `Added: ${formatPlanAmounts(component, formatter)}, ${formatFrequency(component, formatter)}`,
    ];
  }
  if (kind !== 'update') {
    return [kind === 'stop' ? 'Stopped. Its history stays.' : 'Removed from the cycle'];
  }

  const descriptions = listPauseChanges(edit, formatter, now.date);
  for (const formatField of FIELD_FORMATTERS) {
    const previousText = formatField(previousComponent, formatter);
    const text = formatField(component, formatter);
    if (text !== previousText) {
      descriptions.push(`${previousText} → ${text}`);
    }
  }
  return [...descriptions, ...describeScheduleStart(edit, formatter, now)];
}
