import type { LocalDate, Timestamp } from './dates';
import { getDoseDate, type Dose } from './dose';
import { isJsonEqual } from './equality';
import { fillBlankFields, getTakenDate, mergeNotes } from './merge-dose-fields';
import {
  getOutcomeDate,
  getOutcomeRow,
  getPlannedDate,
  hasSamePlannedDate,
  hasSameTime,
  isReplacementPair,
  isTaken,
  isTakenOrSkipped,
  linkDoses,
  listLinkedRows,
  type DosePair,
  type LinkedDose,
} from './merge-dose-pairs';
import { pairDoses, type PairingContext } from './merge-pairing';
import { createNearbyLookup } from './merge-spacing';
import { indexById } from './tables';

/** A dose that one side has as taken and the other as skipped, or as pending after a later edit. */
export interface StateConflict {
  date: LocalDate;
  /** What Merge does with the local record. */
  outcome: 'becomesTaken' | 'staysTaken' | 'staysSkipped' | 'staysPending' | 'pendingBecomesTaken';
}

export interface DoseChanges {
  addedDoses: Dose[];
  /** The local doses that `addedDoses` replace. None is taken. */
  removedDoses: Dose[];
  /** The local records that stay, each instead of the archive's record of the same dose. */
  keptDoses: Dose[];
  /** Those of `keptDoses` that gain a site, vial or note, with the new values. */
  filledDoses: Dose[];
  stateConflicts: StateConflict[];
  /** The dates of taken doses, one from each side, that both stay although they may be one. */
  possibleDuplicateDates: LocalDate[];
}

export function createDoseChanges(addedDoses: Dose[] = []): DoseChanges {
  return {
    addedDoses,
    removedDoses: [],
    keptDoses: [],
    filledDoses: [],
    stateConflicts: [],
    possibleDuplicateDates: [],
  };
}

function isEditedAfter({ editedAt }: Dose, exportedAt: Timestamp): boolean {
  return editedAt !== null && Date.parse(editedAt) > Date.parse(exportedAt);
}

/** Whether the archive's outcome row was edited or undone locally after the export. */
function isLaterCorrection({ localDose, archiveDose }: DosePair, exportedAt: Timestamp): boolean {
  const { id } = getOutcomeRow(archiveDose);
  return listLinkedRows(localDose).some((row) => row.id === id && isEditedAfter(row, exportedAt));
}

/** Whether the archive's record replaces the local dose. Keeping a skip would lose an injection. */
function replacesLocalDose(pair: DosePair, exportedAt: Timestamp): boolean {
  if (isTaken(pair.archiveDose)) {
    return !isTaken(pair.localDose) && !isLaterCorrection(pair, exportedAt);
  }
  return !isTakenOrSkipped(pair.localDose);
}

/**
 * Whether two paired doses, both taken or skipped, record one dose.
 * Under two components, a different planned time or date taken could mean two injections.
 */
function isSameDose(pair: DosePair): boolean {
  const { localDose, archiveDose } = pair;
  const hasOtherDate =
    isTaken(archiveDose) && getTakenDate(archiveDose) !== getTakenDate(localDose);
  return !isReplacementPair(pair) || (hasSameTime(pair) && !hasOtherDate);
}

/** Appends to `changes`. */
function replaceLocalDose(changes: DoseChanges, pair: DosePair, exportedAt: Timestamp): void {
  const { localDose, archiveDose } = pair;
  const { original, moved } = mergeNotes(archiveDose, pair);
  // The local plan stays, so a schedule edit would regenerate a dose on a date left empty.
  const { scheduledAt } = hasSamePlannedDate(pair) ? original : localDose.original;
  const mergedDose = { original: { ...original, scheduledAt }, moved };
  changes.addedDoses.push(...listLinkedRows(mergedDose));
  changes.removedDoses.push(...listLinkedRows(localDose));

  const date = getDoseDate(getOutcomeRow(mergedDose));
  const isEditedLater = listLinkedRows(localDose).some((row) => isEditedAfter(row, exportedAt));
  if (isTakenOrSkipped(localDose)) {
    changes.stateConflicts.push({ date, outcome: 'becomesTaken' });
  } else if (isTaken(archiveDose) && isEditedLater) {
    changes.stateConflicts.push({ date, outcome: 'pendingBecomesTaken' });
  }
}

function getKeptOutcome(localDose: LinkedDose): StateConflict['outcome'] {
  if (isTaken(localDose)) {
    return 'staysTaken';
  }
  return isTakenOrSkipped(localDose) ? 'staysSkipped' : 'staysPending';
}

/** Appends to `changes`. */
function keepLocalRecord(changes: DoseChanges, pair: DosePair, exportedAt: Timestamp): void {
  const { localDose, archiveDose } = pair;
  changes.keptDoses.push(...listLinkedRows(localDose));
  let mergedDose = localDose;
  if (isTaken(localDose) !== isTaken(archiveDose)) {
    const outcome = getKeptOutcome(localDose);
    changes.stateConflicts.push({ date: getDoseDate(getOutcomeRow(localDose)), outcome });
    mergedDose = mergeNotes(localDose, pair);
  } else if (!isLaterCorrection(pair, exportedAt)) {
    mergedDose = fillBlankFields(pair);
  }
  if (!isJsonEqual(mergedDose, localDose)) {
    changes.filledDoses.push(...listLinkedRows(mergedDose));
  }
}

/** Extra doses belong to no plan, so they pair by id here. See `pairIdenticalExtraDoses`. */
function mergeExtraDoses(
  localRows: Dose[],
  archiveRows: Dose[],
  exportedAt: Timestamp,
): DoseChanges {
  const changes = createDoseChanges();
  const localRowsById = indexById(localRows);
  for (const archiveRow of archiveRows.filter(({ origin }) => origin === 'unplanned')) {
    const localRow = localRowsById.get(archiveRow.id);
    if (localRow) {
      const pair = { localDose: { original: localRow }, archiveDose: { original: archiveRow } };
      keepLocalRecord(changes, pair, exportedAt);
    } else {
      changes.addedDoses.push(archiveRow);
    }
  }
  return changes;
}

function listSharedDates(firstDoses: LinkedDose[], secondDoses: LinkedDose[]): LocalDate[] {
  const firstDates = new Set(firstDoses.map(getPlannedDate));
  return secondDoses.map(getPlannedDate).filter((date) => firstDates.has(date));
}

/** Returns both dates of each two doses, one of each list, taken less than `intervalDays` apart. */
function listNearbyTakenDates(
  firstDoses: LinkedDose[],
  secondDoses: LinkedDose[],
  intervalDays: number,
): LocalDate[] {
  const listNearbyDoses = createNearbyLookup(firstDoses, getOutcomeDate, intervalDays);
  return secondDoses
    .map(getOutcomeDate)
    .flatMap((date) => listNearbyDoses(date).flatMap((dose) => [getOutcomeDate(dose), date]));
}

/** Merges the taken and skipped doses of an archive into the doses of a local plan. */
export function mergeDoses(
  localRows: Dose[],
  archiveRows: Dose[],
  context: PairingContext & { exportedAt: Timestamp },
): DoseChanges {
  const { exportedAt, intervalDays } = context;
  const changes = mergeExtraDoses(localRows, archiveRows, exportedAt);
  const localDoses = linkDoses(localRows);
  const archiveDoses = linkDoses(archiveRows);
  const pairedLocalDoses = pairDoses(localDoses, archiveDoses, context);
  const localOnlyDoses = new Set(localDoses);
  const archiveOnlyDoses: LinkedDose[] = [];

  for (const archiveDose of archiveDoses.filter(isTakenOrSkipped)) {
    const localDose = pairedLocalDoses.get(archiveDose);
    const pair = localDose && { localDose, archiveDose };
    if (pair && replacesLocalDose(pair, exportedAt)) {
      replaceLocalDose(changes, pair, exportedAt);
    } else if (pair && isSameDose(pair)) {
      keepLocalRecord(changes, pair, exportedAt);
      localOnlyDoses.delete(pair.localDose);
    } else {
      changes.addedDoses.push(...listLinkedRows(archiveDose));
      archiveOnlyDoses.push(archiveDose);
    }
  }
  const localTakenDoses = [...localOnlyDoses].filter(isTaken);
  const archiveTakenDoses = archiveOnlyDoses.filter(isTaken);
  const possibleDuplicateDates = [
    ...listSharedDates(localTakenDoses, archiveTakenDoses),
    ...listNearbyTakenDates(localTakenDoses, archiveTakenDoses, intervalDays),
  ];
  return { ...changes, possibleDuplicateDates };
}
