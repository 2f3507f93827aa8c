import type { NamedComponent } from '@/domain/component';
import { createUpdateEdit, requiresRebuild, type SavedComponent } from '@/domain/component-edit';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import {
  findFrequencyChangeBlocker,
  getFirstWholeDate,
  isRunning,
  isSamePattern,
} from '@/domain/frequency-change';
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

export function previewSchedule(input: ScheduleInput): SchedulePreview {
  const { startDate, saved, now } = input;
  const firstDate = getPlanRange(startDate, input.component).startDate;
  const defaults = { component: input.component, anchorDate: firstDate, hasNewAnchor: false };

  if (!saved || requiresRebuild(saved, input)) {
    const component = { ...input.component, anchorDate: null };
    return { ...defaults, component, doses: generateDoses(startDate, component) };
  }

  const hasNewAnchor =
    !isSamePattern(saved.component, input.component) && isRunning(saved.doses, now);
  const blocker = hasNewAnchor ? findFrequencyChangeBlocker(saved.doses, now) : undefined;
  if (blocker) {
    return { ...defaults, blocker, doses: saved.doses };
  }

  const anchorDate = hasNewAnchor ? getChosenAnchorDate(input) : saved.component.anchorDate;
  const component = { ...input.component, anchorDate };
  const edit = createUpdateEdit(saved, { startDate, component }, now);
  return {
    component,
    anchorDate: edit.component.anchorDate ?? firstDate,
    hasNewAnchor,
    doses: [...edit.keptDoses.filter((dose) => dose.origin === 'plan'), ...edit.addedDoses],
  };
}
