import type { LocalDate, Timestamp } from './dates';
import { getDoseDate, type Dose } from './dose';
import { isJsonEqual } from './equality';
import { fillBlankFields, getTakenDate, mergeNotes } from './merge-dose-fields';
import {
  getOutcomeRow,
  hasSameTime,
  isReplacementPair,
  isTakenOrSkipped,
  linkDoses,
  listLinkedRows,
  pairDoses,
  type DosePair,
  type LinkedDose,
} from './merge-dose-pairs';
import { indexById } from './tables';

/** A dose that one side has as taken and the other as skipped. */
export interface StateConflict {
  date: LocalDate;
  /** What Merge does with the local record. */
  outcome: 'becomesTaken' | 'staysTaken' | 'staysSkipped';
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
  /** The dates on which each side has a taken dose that the other lacks, and both stay. */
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

function isTaken(dose: LinkedDose): boolean {
  return getOutcomeRow(dose).state === 'taken';
}

/** Whether the local dose is the archive's own row, edited after the archive was exported. */
function isLaterCorrection({ localDose, archiveDose }: DosePair, exportedAt: Timestamp): boolean {
  const { id, editedAt } = getOutcomeRow(localDose);
  const isEditedLater = editedAt !== null && Date.parse(editedAt) > Date.parse(exportedAt);
  return isEditedLater && id === getOutcomeRow(archiveDose).id;
}

/** Whether the archive's record replaces the local dose. Keeping a skip would lose an injection. */
function replacesLocalDose(pair: DosePair, exportedAt: Timestamp): boolean {
  const { state } = getOutcomeRow(pair.localDose);
  return state === 'skipped'
    ? isTaken(pair.archiveDose) && !isLaterCorrection(pair, exportedAt)
    : state === 'pending';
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
function replaceLocalDose(changes: DoseChanges, pair: DosePair): void {
  const { localDose, archiveDose } = pair;
  changes.addedDoses.push(...listLinkedRows(mergeNotes(archiveDose, pair)));
  changes.removedDoses.push(...listLinkedRows(localDose));
  if (isTakenOrSkipped(localDose)) {
    const date = getDoseDate(getOutcomeRow(archiveDose));
    changes.stateConflicts.push({ date, outcome: 'becomesTaken' });
  }
}

/** Appends to `changes`. */
function keepLocalRecord(changes: DoseChanges, pair: DosePair, exportedAt: Timestamp): void {
  const { localDose, archiveDose } = pair;
  changes.keptDoses.push(...listLinkedRows(localDose));
  let mergedDose = localDose;
  if (isTaken(localDose) !== isTaken(archiveDose)) {
    const outcome = isTaken(localDose) ? 'staysTaken' : 'staysSkipped';
    changes.stateConflicts.push({ date: getDoseDate(getOutcomeRow(localDose)), outcome });
    mergedDose = mergeNotes(localDose, pair);
  } else if (!isLaterCorrection(pair, exportedAt)) {
    mergedDose = fillBlankFields(pair);
  }
  if (!isJsonEqual(mergedDose, localDose)) {
    changes.filledDoses.push(...listLinkedRows(mergedDose));
  }
}

/** Extra doses belong to no plan, so they pair by id only. */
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
  const firstDates = new Set(firstDoses.map(({ original }) => getDoseDate(original)));
  return secondDoses
    .map(({ original }) => getDoseDate(original))
    .filter((date) => firstDates.has(date));
}

/** Merges the taken and skipped doses of an archive into the doses of a local plan. */
export function mergeDoses(
  localRows: Dose[],
  archiveRows: Dose[],
  exportedAt: Timestamp,
): DoseChanges {
  const changes = mergeExtraDoses(localRows, archiveRows, exportedAt);
  const localDoses = linkDoses(localRows);
  const archiveDoses = linkDoses(archiveRows);
  const pairedLocalDoses = pairDoses(localDoses, archiveDoses);
  const localOnlyDoses = new Set(localDoses);
  const archiveOnlyDoses: LinkedDose[] = [];

  for (const archiveDose of archiveDoses.filter(isTakenOrSkipped)) {
    const localDose = pairedLocalDoses.get(archiveDose);
    const pair = localDose && { localDose, archiveDose };
    if (pair && replacesLocalDose(pair, exportedAt)) {
      replaceLocalDose(changes, pair);
    } else if (pair && isSameDose(pair)) {
      keepLocalRecord(changes, pair, exportedAt);
      localOnlyDoses.delete(pair.localDose);
    } else {
      changes.addedDoses.push(...listLinkedRows(archiveDose));
      archiveOnlyDoses.push(archiveDose);
    }
  }
  const possibleDuplicateDates = listSharedDates(
    [...localOnlyDoses].filter(isTaken),
    archiveOnlyDoses.filter(isTaken),
  );
  return { ...changes, possibleDuplicateDates };
}
