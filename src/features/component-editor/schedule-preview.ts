import type { NamedComponent } from '@/domain/component';
import { createUpdateEdit, requiresRebuild, type SavedComponent } from '@/domain/component-edit';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import { findNextAmountDate } from '@/domain/edit-preview';
import {
  findFrequencyChangeBlocker,
  getFirstWholeDate,
  isRunning,
  isSamePattern,
} from '@/domain/frequency-change';
import {
  findShiftableDose,
  replaceAnchorDate,
  shiftNextDose,
  type ShiftableDose,
} from '@/domain/next-dose-shift';
import {
  generateDoses,
  getPlanRange,
  type FrequencyPattern,
  type GeneratedDose,
} from '@/domain/schedule';
import type { Now } from '@/domain/time';

/** A start date that the user chose. It applies only to the pattern that it was chosen for. */
export interface AnchorChoice {
  pattern: FrequencyPattern;
  date: LocalDate;
  /** The dose that moves to `date`, where the pattern is the saved one. */
  doseId?: string;
}

interface ScheduleInput {
  component: NamedComponent;
  startDate: LocalDate;
  saved: SavedComponent | undefined;
  anchorChoice: AnchorChoice | null;
  now: Now;
}

export interface SchedulePreview {
  /**
   * What the editor submits. A default start stays null here, so that saving computes it again and
   * counts a dose that fell due in between.
   */
  component: NamedComponent;
  /** The day that the pattern would count from if the plan were saved now. */
  anchorDate: LocalDate;
  /** Whether a running component gets a new frequency, whose start the user can choose. */
  hasNewAnchor: boolean;
  /** Whether a dose that stays is past or recorded. */
  hasStarted: boolean;
  /** Of a running `everyNDays` component: its next dose, on the date that the user chose. */
  nextDose?: ShiftableDose;
  /** The date whose amount step the next pending dose has. */
  nextAmountDate: LocalDate | undefined;
  /** The dose that prevents a choice of `nextDose`. */
  shiftBlocker?: Dose;
  /** The dose that prevents the new frequency. */
  blocker?: Dose;
  /** The doses that the component would have, a rescheduled one counted once. */
  doses: GeneratedDose[];
}

function getChosenAnchorDate({ component, anchorChoice, now }: ScheduleInput): LocalDate | null {
  if (!anchorChoice || !isSamePattern(anchorChoice.pattern, component)) {
    return null;
  }
  return getLaterDate(anchorChoice.date, getFirstWholeDate(component.timesOfDay, now));
}

/**
 * Anchors a component that keeps its saved pattern on the chosen date of its next dose. Its duration
 * and steps were moved in the form when the date was chosen.
 */
function applyNextDoseChoice(
  { component, anchorChoice, now }: ScheduleInput,
  saved: SavedComponent,
): Pick<SchedulePreview, 'component' | 'nextDose' | 'shiftBlocker'> {
  const unshifted = replaceAnchorDate(component, saved.component.anchorDate);
  if (component.frequency !== 'everyNDays') {
    return { component: unshifted };
  }
  const dose = findShiftableDose(saved.doses, now);
  if (!dose) {
    return { component: unshifted, shiftBlocker: findFrequencyChangeBlocker(saved.doses, now) };
  }

  const minimumDate = getLaterDate(dose.minimumDate, getFirstWholeDate(component.timesOfDay, now));
  if (anchorChoice?.doseId !== dose.id || anchorChoice.date === dose.date) {
    return { component: unshifted, nextDose: { ...dose, minimumDate } };
  }

  const draft = { ...component, anchorDate: anchorChoice.date, shiftedDoseId: dose.id };
  // The chosen date can pass while the editor is open.
  const date = getLaterDate(anchorChoice.date, minimumDate);
  return {
    component: shiftNextDose({ saved, draft, dose, date }),
    nextDose: { id: dose.id, date, minimumDate },
  };
}

function applyAnchorChoice(input: ScheduleInput): Pick<SchedulePreview, 'component'> {
  return { component: replaceAnchorDate(input.component, getChosenAnchorDate(input)) };
}

export function previewSchedule(input: ScheduleInput): SchedulePreview {
  const { startDate, saved, now } = input;
  const firstDate = getPlanRange(startDate, input.component).startDate;
  const defaults = {
    component: input.component,
    anchorDate: firstDate,
    hasNewAnchor: false,
    hasStarted: false,
  };

  if (!saved || requiresRebuild(saved, input)) {
    const component = replaceAnchorDate(input.component, null);
    const doses = generateDoses(startDate, component);
    const nextAmountDate = findNextAmountDate({ keptDoses: [], addedDoses: doses }, now.date);
    return { ...defaults, component, doses, nextAmountDate };
  }

  const hasStarted = isRunning(saved.doses, now);
  const hasNewAnchor = hasStarted && !isSamePattern(saved.component, input.component);
  const blocker = hasNewAnchor ? findFrequencyChangeBlocker(saved.doses, now) : undefined;
  if (blocker) {
    const nextAmountDate = findNextAmountDate({ keptDoses: saved.doses, addedDoses: [] }, now.date);
    return { ...defaults, hasStarted, blocker, doses: saved.doses, nextAmountDate };
  }

  const choice = hasNewAnchor ? applyAnchorChoice(input) : applyNextDoseChoice(input, saved);
  const edit = createUpdateEdit(saved, { startDate, component: choice.component }, now);
  return {
    ...choice,
    hasStarted,
    anchorDate: edit.component.anchorDate ?? firstDate,
    hasNewAnchor,
    nextAmountDate: findNextAmountDate(edit, now.date),
    doses: [...edit.keptDoses.filter((dose) => dose.origin === 'plan'), ...edit.addedDoses],
  };
}
