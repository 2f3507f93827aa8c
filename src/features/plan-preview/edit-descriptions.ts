import type { NamedComponent } from '@/domain/component';
import { listChangedDoses, type ComponentEdit } from '@/domain/component-edit';
import { countDaysBetween, getTimePart, type LocalDate, type LocalDateTime } from '@/domain/dates';
import { getDoseDate, type Dose } from '@/domain/dose';
import { findDoseShift, listPlannedAmountChanges, type AmountChange } from '@/domain/dose-changes';
import { findNextDose, findScheduleStart } from '@/domain/edit-preview';
import { isJsonEqual } from '@/domain/equality';
import type { Formatter } from '@/domain/formatter';
import { mergeRanges } from '@/domain/date-ranges';
import {
  formatFrequency,
  formatPlanAmounts,
  formatPlanSpan,
  formatTimesOfDay,
} from '@/domain/plan-text';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { preventTimeBreak } from '@/features/doses/dose-text';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

interface DescriptionContext {
  /** The edited cycle's start date. */
  startDate: LocalDate;
  formatter: Formatter;
  now: Now;
}

const FIELD_FORMATTERS: ((component: NamedComponent, formatter: Formatter) => string)[] = [
  (component): string => component.itemName,
  formatFrequency,
  formatTimesOfDay,
  (component): string => (component.reminderOn ? 'reminders on' : 'reminders off'),
];

/** Names the next dose instead of the day after the pause, on which no dose has to fall. */
function describeResume(edit: ComponentEdit, formatter: Formatter, now: Now): string {
  const nextDose = findNextDose(edit, now);
  return nextDose
    ? `Resumes ${formatter.formatInlineDate(getDoseDate(nextDose), now.date)}`
    : 'Pause ended';
}

function listPauseChanges(edit: ComponentEdit, formatter: Formatter, now: Now): string[] {
  const previousPauses = mergeRanges(edit.previousComponent?.pauses ?? []);
  const pauses = mergeRanges(edit.component.pauses);
  const changedPause = pauses.find(
    (pause) => !previousPauses.some((old) => isJsonEqual(old, pause)),
  );
  if (!changedPause) {
    return pauses.length < previousPauses.length ? ['Pause cancelled'] : [];
  }

  const isShortened = previousPauses.some(
    (old) => old.startDate === changedPause.startDate && old.endDate > changedPause.endDate,
  );
  return isShortened
    ? [describeResume(edit, formatter, now)]
    : [`Paused ${formatter.formatDateRange(changedPause, now.date)}`];
}

/** Names the first dose instead of `anchorDate`, on which no dose has to fall. */
function describeScheduleStart(edit: ComponentEdit, formatter: Formatter, now: Now): string[] {
  const start = findScheduleStart(edit, now);
  if (!start) {
    return [];
  }
  const { firstDoseDate, previousDoseDate } = start;
  const dateText = preventLineBreaks(formatter.formatInlineDate(firstDoseDate, now.date));
  const startText = `First dose on the new schedule: ${dateText}`;
  if (previousDoseDate === undefined) {
    return [startText];
  }
  const gapText = formatCount(countDaysBetween(previousDoseDate, firstDoseDate), 'day');
  return [startText, `Gap from the previous dose: ${gapText}`];
}

function describeSuccessorMove(
  edit: ComponentEdit,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const [firstDose] = edit.addedDoses;
  if (!edit.isMovedSuccessor || !firstDose) {
    return [];
  }
  const dateText = formatter.formatInlineDate(getDoseDate(firstDose), today);
  return [`Now starts ${dateText}, to follow this item’s earlier doses`];
}

function describeTextChange(previousText: string, text: string): string[] {
  return previousText === text ? [] : [`${previousText} → ${text}`];
}

/** Returns "From Mar 10: 7.5 mg → 5 mg". */
function formatAmountChange(change: AmountChange, { formatter, now }: DescriptionContext): string {
  const { previous, edited } = change;
  const dateText = formatter.formatUnambiguousDate(change.firstDoseDate, now.date, 'monthDay');
  const previousText = formatter.formatAmount(previous.amount, previous.unit);
  const text = `From ${dateText}: ${previousText} → ${formatter.formatAmount(edited.amount, edited.unit)}`;
  return change.includesLastDose ? text : `${text}, for ${formatCount(change.doseCount, 'dose')}`;
}

function describeAmounts(
  edit: ComponentEdit,
  previous: NamedComponent,
  context: DescriptionContext,
): string[] {
  const { component } = edit;
  const { startDate, formatter, now } = context;
  const planDescriptions = describeTextChange(
    formatPlanAmounts(previous, formatter),
    formatPlanAmounts(component, formatter),
  );
  if (previous.amountSteps.length === 0 && component.amountSteps.length === 0) {
    return planDescriptions;
  }
  const changes = listPlannedAmountChanges(edit, startDate, now.date);
  if (changes.length > 0 || planDescriptions.length === 0) {
    return changes.map((change) => formatAmountChange(change, context));
  }
  // `changes` omits moved doses, which take the amount of an earlier date.
  return listChangedDoses(edit).length > 0
    ? planDescriptions
    : ['Upcoming doses keep their amounts'];
}

/** Returns "22 doses move 2 days later", or else the change of length. */
function describeTiming(edit: ComponentEdit, previous: NamedComponent): string[] {
  const shift = findDoseShift(edit);
  if (!shift) {
    return describeTextChange(
      preventLineBreaks(formatPlanSpan(previous)),
      preventLineBreaks(formatPlanSpan(edit.component)),
    );
  }
  const subject = formatCount(shift.doseCount, 'dose moves', 'doses move');
  return shift.dayCount === null
    ? [`${subject} ${shift.direction}`]
    : [`${subject} ${formatCount(shift.dayCount, 'day')} ${shift.direction}`];
}

/** Returns one line for each thing that `edit` changes, such as "28 days → 35 days". */
export function describeEdit(edit: ComponentEdit, context: DescriptionContext): string[] {
  const { formatter, now } = context;
  const { kind, component, previousComponent } = edit;
  if (previousComponent === null) {
    return [
      `Added: ${formatPlanAmounts(component, formatter)}, ${formatFrequency(component, formatter)}`,
    ];
  }
  if (kind !== 'update') {
    return [kind === 'stop' ? 'Stopped. Its history stays.' : 'Removed from the cycle'];
  }

  return [
    ...describeSuccessorMove(edit, formatter, now.date),
    ...listPauseChanges(edit, formatter, now),
    ...describeAmounts(edit, previousComponent, context),
    ...FIELD_FORMATTERS.flatMap((formatField) =>
      describeTextChange(
        formatField(previousComponent, formatter),
        formatField(component, formatter),
      ),
    ),
    ...describeTiming(edit, previousComponent),
    ...describeScheduleStart(edit, formatter, now),
  ];
}

export function describeUnshiftedDose(dose: Dose, formatter: Formatter, today: LocalDate): string {
  const dateText = preventLineBreaks(formatter.formatInlineDate(getDoseDate(dose), today));
  const timeText = preventLineBreaks(formatter.formatTime(getTimePart(dose.scheduledAt)));
  const amountText = preventLineBreaks(formatter.formatAmount(dose.plannedAmount, dose.unit));
  return `Without this change, the next dose is ${dateText}, ${timeText} (${amountText}).`;
}

export function describeShortInterval(
  takenTime: LocalDateTime,
  formatter: Formatter,
  today: LocalDate,
): string {
  const takenText = preventTimeBreak(formatter.formatInlineDateTime(takenTime, today));
  return `The next dose comes much sooner than usual after the one you took ${takenText}.`;
}
