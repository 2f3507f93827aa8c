import type { NamedComponent } from '@/domain/component';
import {
  createAddEdit,
  createUpdateEdit,
  requiresRebuild,
  type SavedComponent,
} from '@/domain/component-edit';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import {
  findFrequencyChangeBlocker,
  getDefaultAnchorDate,
  getFirstWholeDate,
  isRunning,
  isSamePattern,
} from '@/domain/frequency-change';
import type { FrequencyPattern, GeneratedDose } from '@/domain/schedule';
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
  /** The edited component, with the `anchorDate` that saving would store. */
  component: NamedComponent;
  /** Whether a running component gets a new frequency, whose start the user can choose. */
  hasNewAnchor: boolean;
  /** The dose that prevents the new frequency. */
  blocker?: Dose;
  /** The doses that the component would have, a rescheduled one counted once. */
  doses: GeneratedDose[];
}

function getNewAnchorDate(
  { component, anchorChoice, now }: ScheduleInput,
  saved: SavedComponent,
): LocalDate {
  const { timesOfDay } = component;
  if (anchorChoice && isSamePattern(anchorChoice.pattern, component)) {
    return getLaterDate(anchorChoice.date, getFirstWholeDate(timesOfDay, now));
  }
  return getDefaultAnchorDate({
    previous: saved,
    pattern: component,
    timesOfDay,
    doses: saved.doses,
    now,
  });
}

export function previewSchedule(input: ScheduleInput): SchedulePreview {
  const { startDate, saved, now } = input;
  if (!saved || requiresRebuild(saved, input)) {
    const { component, addedDoses } = createAddEdit(startDate, {
      ...input.component,
      anchorDate: null,
    });
    return { component, hasNewAnchor: false, doses: addedDoses };
  }

  const hasNewAnchor =
    !isSamePattern(saved.component, input.component) && isRunning(saved.doses, now);
  const blocker = hasNewAnchor ? findFrequencyChangeBlocker(saved.doses, now) : undefined;
  if (blocker) {
    return { component: input.component, hasNewAnchor: false, blocker, doses: saved.doses };
  }

  const anchorDate = hasNewAnchor ? getNewAnchorDate(input, saved) : saved.component.anchorDate;
  const component = { ...input.component, anchorDate };
  const { keptDoses, addedDoses } = createUpdateEdit(saved, { startDate, component }, now);
  const planDoses = keptDoses.filter((dose) => dose.origin === 'plan');
  return { component, hasNewAnchor, doses: [...planDoses, ...addedDoses] };
}
