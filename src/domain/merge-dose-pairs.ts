import { getDoseDate, isRecorded, type Dose } from './dose';
import { groupByKey } from './group-by';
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

/**
 * Maps archive doses to local ones: by id, then each record to a replacement's dose at its time,
 * then the rest of each date in time order.
 */
export function pairDoses(
  localDoses: LinkedDose[],
  archiveDoses: LinkedDose[],
): Map<LinkedDose, LinkedDose> {
  const localDosesById = new Map(localDoses.map((dose) => [dose.original.id, dose]));
  const localDosesByDate = groupByKey(localDoses, ({ original }) => getDoseDate(original));
  const unpairedDoses = new Set(localDoses);
  const pairs = new Map<LinkedDose, LinkedDose>();

  function listCandidates({ original }: LinkedDose): LinkedDose[] {
    const dateDoses = localDosesByDate.get(getDoseDate(original)) ?? [];
    return dateDoses.filter((localDose) => unpairedDoses.has(localDose));
  }

  function addPairs(findLocalDose: (archiveDose: LinkedDose) => LinkedDose | undefined): void {
    for (const archiveDose of archiveDoses.filter((dose) => !pairs.has(dose))) {
      const localDose = findLocalDose(archiveDose);
      if (localDose) {
        pairs.set(archiveDose, localDose);
        unpairedDoses.delete(localDose);
      }
    }
  }

  addPairs(({ original }) => localDosesById.get(original.id));
  addPairs((archiveDose) =>
    listCandidates(archiveDose).find(
      (localDose) =>
        isTakenOrSkipped(archiveDose) &&
        isReplacementPair({ localDose, archiveDose }) &&
        hasSameTime({ localDose, archiveDose }),
    ),
  );
  addPairs((archiveDose) => listCandidates(archiveDose)[0]);
  return pairs;
}
