import { getDatePart, getWallClockTime, type LocalDate } from './dates';
import { getDoseDate, isRecorded, type Dose } from './dose';
import { indexById } from './tables';

/** A dose and, if it was rescheduled, its moved dose. The two count as one dose. */
export interface LinkedDose {
  original: Dose;
  moved?: Dose;
}

export interface DosePair {
  localDose: LinkedDose;
  archiveDose: LinkedDose;
}

/** Links the `plan` doses among `doses`, and returns them in time order. */
export function linkDoses(doses: Dose[]): LinkedDose[] {
  const dosesById = indexById(doses);
  return doses
    .filter(({ origin }) => origin === 'plan')
    .sort((first, second) =>
      first.scheduledAt + first.id < second.scheduledAt + second.id ? -1 : 1,
    )
    .map((original) => {
      const movedId = original.rescheduledToDoseId;
      return { original, moved: movedId === null ? undefined : dosesById.get(movedId) };
    });
}

export function listLinkedRows({ original, moved }: LinkedDose): Dose[] {
  return moved ? [original, moved] : [original];
}

/** Returns the row whose state is `pending`, `taken` or `skipped`. */
export function getOutcomeRow({ original, moved }: LinkedDose): Dose {
  return moved ?? original;
}

export function getPlannedDate({ original }: LinkedDose): LocalDate {
  return getDoseDate(original);
}

/** Returns the date taken, or else the date of the outcome row. */
export function getOutcomeDate(dose: LinkedDose): LocalDate {
  const { actualAt, scheduledAt } = getOutcomeRow(dose);
  return getDatePart(actualAt ?? scheduledAt);
}

export function isTaken(dose: LinkedDose): boolean {
  return getOutcomeRow(dose).state === 'taken';
}

export function isTakenOrSkipped(dose: LinkedDose): boolean {
  return isRecorded(getOutcomeRow(dose));
}

/** Whether one dose belongs to a component and the other to that component's replacement. */
export function isReplacementPair({ localDose, archiveDose }: DosePair): boolean {
  return (
    localDose.original.id !== archiveDose.original.id &&
    localDose.original.componentId !== archiveDose.original.componentId
  );
}

export function hasSameTime({ localDose, archiveDose }: DosePair): boolean {
  return localDose.original.scheduledAt === archiveDose.original.scheduledAt;
}

export function hasSamePlannedDate({ localDose, archiveDose }: DosePair): boolean {
  return getPlannedDate(localDose) === getPlannedDate(archiveDose);
}

/** Returns a key that is equal for taken doses with the same amount and the same date or minute. */
export function getInjectionKey(dose: Dose, precision: 'date' | 'minute'): string {
  const takenAt = getWallClockTime(dose.actualAt ?? dose.scheduledAt);
  return `${precision === 'date' ? getDatePart(takenAt) : takenAt} ${dose.amountTaken} ${dose.unit}`;
}
