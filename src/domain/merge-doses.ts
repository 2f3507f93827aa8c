import { getDatePart, type LocalDate } from './dates';
import { getDoseDate, isRecorded, type Dose } from './dose';
import { groupByKey } from './group-by';
import { indexById, listNewRows } from './tables';

/** A `plan` dose and, if it was rescheduled, its moved dose. The two count as one dose. */
interface LinkedDose {
  original: Dose;
  moved?: Dose;
}

export interface DoseChanges {
  addedDoses: Dose[];
  /** The local doses that `addedDoses` replace. None is taken or skipped. */
  removedDoses: Dose[];
  /** The dates on which each side has a record that the other lacks, and both stay. */
  possibleDuplicateDates: LocalDate[];
}

/** Returns the result in the time order of the originals. */
function linkDoses(doses: Dose[]): LinkedDose[] {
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

function listLinkedRows({ original, moved }: LinkedDose): Dose[] {
  return moved ? [original, moved] : [original];
}

function isTakenOrSkipped({ original, moved }: LinkedDose): boolean {
  return isRecorded(moved ?? original);
}

/** Returns null for a dose that is not taken. */
function getTakenDate({ original, moved }: LinkedDose): LocalDate | null {
  const { actualAt } = moved ?? original;
  return actualAt === null ? null : getDatePart(actualAt);
}

/** Whether one dose belongs to a component and the other to that component's replacement. */
function isReplacementPair(localDose: LinkedDose, archiveDose: LinkedDose): boolean {
  return (
    localDose.original.id !== archiveDose.original.id &&
    localDose.original.componentId !== archiveDose.original.componentId
  );
}

function hasSameTime(localDose: LinkedDose, archiveDose: LinkedDose): boolean {
  return localDose.original.scheduledAt === archiveDose.original.scheduledAt;
}

/**
 * Whether two paired doses, both taken or skipped, record one dose.
 * Under two components, a different planned time or date taken could mean two injections.
 */
function isSameRecord(localDose: LinkedDose, archiveDose: LinkedDose): boolean {
  if (!isReplacementPair(localDose, archiveDose)) {
    return true;
  }
  return (
    hasSameTime(localDose, archiveDose) && getTakenDate(localDose) === getTakenDate(archiveDose)
  );
}

/**
 * Maps archive doses to local ones: by id, then each record to a replacement's dose at its time,
 * then the rest of each date in time order.
 */
function pairDoses(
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
        isReplacementPair(localDose, archiveDose) &&
        hasSameTime(localDose, archiveDose),
    ),
  );
  addPairs((archiveDose) => listCandidates(archiveDose)[0]);
  return pairs;
}

function findNote({ original, moved }: LinkedDose): string | null {
  return moved?.note ?? original.note;
}

/** Gives `archiveDose` the note of the local dose that it replaces, unless it has its own. */
function inheritNote(archiveDose: LinkedDose, localDose: LinkedDose): LinkedDose {
  return findNote(archiveDose) === null
    ? { ...archiveDose, original: { ...archiveDose.original, note: findNote(localDose) } }
    : archiveDose;
}

function listSharedDates(firstDoses: LinkedDose[], secondDoses: LinkedDose[]): LocalDate[] {
  const firstDates = new Set(firstDoses.map(({ original }) => getDoseDate(original)));
  return secondDoses
    .map(({ original }) => getDoseDate(original))
    .filter((date) => firstDates.has(date));
}

/** Merges the taken and skipped doses of an archive into the doses of a local plan. */
export function mergeDoses(localRows: Dose[], archiveRows: Dose[]): DoseChanges {
  const extraDoses = archiveRows.filter(({ origin }) => origin === 'unplanned');
  const addedDoses = listNewRows(extraDoses, localRows);
  const removedDoses: Dose[] = [];

  const localDoses = linkDoses(localRows);
  const archiveDoses = linkDoses(archiveRows);
  const pairs = pairDoses(localDoses, archiveDoses);
  const localOnlyRecords = new Set(localDoses.filter(isTakenOrSkipped));
  const archiveOnlyRecords: LinkedDose[] = [];
  for (const archiveDose of archiveDoses.filter(isTakenOrSkipped)) {
    const localDose = pairs.get(archiveDose);
    if (localDose && !isTakenOrSkipped(localDose)) {
      addedDoses.push(...listLinkedRows(inheritNote(archiveDose, localDose)));
      removedDoses.push(...listLinkedRows(localDose));
    } else if (localDose && isSameRecord(localDose, archiveDose)) {
      localOnlyRecords.delete(localDose);
    } else {
      addedDoses.push(...listLinkedRows(archiveDose));
      archiveOnlyRecords.push(archiveDose);
    }
  }
  const possibleDuplicateDates = listSharedDates([...localOnlyRecords], archiveOnlyRecords);
  return { addedDoses, removedDoses, possibleDuplicateDates };
}
