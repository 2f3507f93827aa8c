import { hasNewPattern, type ComponentEdit } from './component-edit';
import { getWallClockTime, type LocalDate, type LocalDateTime } from './dates';
import { getDoseDate, getDoseStatus, type Dose } from './dose';
import { followsPlanAmount } from './dose-actions';
import type { ReconciledDoses } from './dose-reconciliation';
import { findLatestDoseDate } from './frequency-change';
import type { GeneratedDose } from './schedule';
import type { Now } from './time';

export function findLastTakenTime({ keptDoses }: ComponentEdit): LocalDateTime | undefined {
  const takenTimes = keptDoses.flatMap(({ actualAt }) =>
    actualAt === null ? [] : getWallClockTime(actualAt),
  );
  return takenTimes.sort().at(-1);
}

function findEarliestDose(doses: GeneratedDose[]): GeneratedDose | undefined {
  return [...doses].sort((first, second) => (first.scheduledAt < second.scheduledAt ? -1 : 1))[0];
}

/** Returns the first dose that is due now or later. */
export function findNextDose(edit: ComponentEdit, now: Now): GeneratedDose | undefined {
  const candidates = [
    ...edit.keptDoses.filter((dose) => getDoseStatus(dose, now) === 'planned'),
    ...edit.addedDoses.filter(
      (dose) => getDoseStatus({ ...dose, state: 'pending' }, now) === 'planned',
    ),
  ];
  return findEarliestDose(candidates);
}

/** Returns the dose that `dose` was rescheduled from, if both are in `keptDoses`. */
export function findOriginalDose(keptDoses: Dose[], dose: GeneratedDose): Dose | undefined {
  const savedDose = keptDoses.find((other) => other === dose);
  return savedDose && keptDoses.find((other) => other.rescheduledToDoseId === savedDose.id);
}

/**
 * Returns the date whose amount the next pending dose has, from `today` on. For a moved dose that
 * is the date of its original.
 */
export function findNextAmountDate(
  { keptDoses, addedDoses }: ReconciledDoses,
  today: LocalDate,
): LocalDate | undefined {
  const pendingDoses = keptDoses.filter((dose) => followsPlanAmount(dose, today));
  const nextDose = findEarliestDose([
    ...pendingDoses,
    ...addedDoses.filter((dose) => getDoseDate(dose) >= today),
  ]);
  if (!nextDose) {
    return undefined;
  }
  return getDoseDate(findOriginalDose(keptDoses, nextDose) ?? nextDose);
}

function findNewAnchorDate({ component, previousComponent }: ComponentEdit): LocalDate | null {
  return component.anchorDate === previousComponent?.anchorDate ? null : component.anchorDate;
}

/** For an edit that anchors the same pattern on another date, returns the next dose without it. */
export function findUnshiftedNextDose(edit: ComponentEdit, now: Now): Dose | undefined {
  if (findNewAnchorDate(edit) === null || hasNewPattern(edit)) {
    return undefined;
  }
  return edit.previousDoses.find((dose) => getDoseStatus(dose, now) === 'planned');
}

interface ScheduleStart {
  firstDoseDate: LocalDate;
  /** Of the latest earlier dose that is taken or still planned. */
  previousDoseDate?: LocalDate;
}

/** Returns where the doses continue after an edit that sets a new `anchorDate`. */
export function findScheduleStart(edit: ComponentEdit, now: Now): ScheduleStart | undefined {
  const { keptDoses, addedDoses } = edit;
  const anchorDate = findNewAnchorDate(edit);
  if (anchorDate === null) {
    return undefined;
  }
  const [firstDoseDate] = [...keptDoses.filter(({ state }) => state === 'pending'), ...addedDoses]
    .map(getDoseDate)
    .filter((date) => date >= anchorDate)
    .sort();
  if (firstDoseDate === undefined) {
    return undefined;
  }
  const earlierDoses = keptDoses.filter(
    (dose) =>
      dose.state === 'taken' ||
      (getDoseDate(dose) < firstDoseDate && getDoseStatus(dose, now) === 'planned'),
  );
  return { firstDoseDate, previousDoseDate: findLatestDoseDate(earlierDoses) };
}

/** Detects a change between mg and mcg that keeps the number, which is a factor of 1,000. */
export function getUnitScaleChange(edit: ComponentEdit): 'smaller' | 'larger' | null {
  const { previousComponent, component } = edit;
  if (previousComponent?.amount !== component.amount) {
    return null;
  }
  if (previousComponent.unit === 'mg' && component.unit === 'mcg') {
    return 'smaller';
  }
  return previousComponent.unit === 'mcg' && component.unit === 'mg' ? 'larger' : null;
}

/**
 * Returns the past doses that carry the mistyped unit. Doses planned with another number come from
 * an earlier version of the plan, whose unit may have been right.
 */
export function listUnitCorrectableDoses(edit: ComponentEdit): Dose[] {
  const { previousComponent, keptDoses } = edit;
  if (previousComponent === null || getUnitScaleChange(edit) === null) {
    return [];
  }
  return keptDoses.filter(
    (dose) =>
      dose.unit === previousComponent.unit && dose.plannedAmount === previousComponent.amount,
  );
}

export function correctPastUnits(edit: ComponentEdit): ComponentEdit {
  const correctableDoses = new Set(listUnitCorrectableDoses(edit));
  const keptDoses = edit.keptDoses.map((dose) =>
    correctableDoses.has(dose) ? { ...dose, unit: edit.component.unit } : dose,
  );
  return { ...edit, keptDoses };
}

/** A moved dose consumes no planned time, so an edit can add a second dose to its day. */
export function findMovedDoseOnAddedDate({
  keptDoses,
  addedDoses,
}: ComponentEdit): Dose | undefined {
  const addedDates = new Set(addedDoses.map(getDoseDate));
  return keptDoses.find(
    (dose) =>
      dose.origin === 'reschedule' && dose.state !== 'skipped' && addedDates.has(getDoseDate(dose)),
  );
}
