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

/** Records under two components could be two injections, so neither stands for the other. */
function areSeparateRecords(localDose: LinkedDose, archiveDose: LinkedDose): boolean {
  return (
    isTakenOrSkipped(localDose) &&
    localDose.original.id !== archiveDose.original.id &&
    localDose.original.componentId !== archiveDose.original.componentId
  );
}

/** Maps each archive dose to its local one: by id, then the rest of each date in time order. */
function pairDoses(
  localDoses: LinkedDose[],
  archiveDoses: LinkedDose[],
): Map<LinkedDose, LinkedDose | undefined> {
  const localDosesById = new Map(localDoses.map((dose) => [dose.original.id, dose]));
  const archiveIds = new Set(archiveDoses.map(({ original }) => original.id));
  const unpairedDosesByDate = groupByKey(
    localDoses.filter(({ original }) => !archiveIds.has(original.id)),
    ({ original }) => getDoseDate(original),
  );

  const pairs = new Map<LinkedDose, LinkedDose | undefined>();
  for (const archiveDose of archiveDoses) {
    const { original } = archiveDose;
    const unpairedDoses = unpairedDosesByDate.get(getDoseDate(original));
    pairs.set(archiveDose, localDosesById.get(original.id) ?? unpairedDoses?.shift());
  }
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

/** Merges the taken and skipped doses of an archive into the doses of a local plan. */
export function mergeDoses(localDoses: Dose[], archiveDoses: Dose[]): DoseChanges {
  const extraDoses = archiveDoses.filter(({ origin }) => origin === 'unplanned');
  const addedDoses = listNewRows(extraDoses, localDoses);
  const removedDoses: Dose[] = [];

  const pairs = pairDoses(linkDoses(localDoses), linkDoses(archiveDoses));
  for (const [archiveDose, localDose] of pairs) {
    if (!isTakenOrSkipped(archiveDose)) {
      continue;
    }
    if (localDose === undefined || areSeparateRecords(localDose, archiveDose)) {
      addedDoses.push(...listLinkedRows(archiveDose));
    } else if (!isTakenOrSkipped(localDose)) {
      addedDoses.push(...listLinkedRows(inheritNote(archiveDose, localDose)));
      removedDoses.push(...listLinkedRows(localDose));
    }
  }
  return { addedDoses, removedDoses };
}
