import { getDatePart, type LocalDate } from './dates';
import { joinNotes, type Dose } from './dose';
import { noteSchema } from './field-schemas';
import { getOutcomeRow, listLinkedRows, type DosePair, type LinkedDose } from './merge-dose-pairs';

type Note = Dose['note'];

/** Returns null for a dose that is not taken. */
export function getTakenDate(dose: LinkedDose): LocalDate | null {
  const { actualAt } = getOutcomeRow(dose);
  return actualAt === null ? null : getDatePart(actualAt);
}

function includesLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}

/** Repeats no text. Returns `firstNote` alone if the two together exceed the length limit. */
function combineNotes(firstNote: Note, secondNote: Note): Note {
  if (firstNote === null || secondNote === null || includesLines(firstNote, secondNote)) {
    return firstNote ?? secondNote;
  }
  const note = includesLines(secondNote, firstNote) ? secondNote : joinNotes(firstNote, secondNote);
  return noteSchema.validate(note).error ? firstNote : note;
}

/** Returns `keptDose`, which is one side of the pair, with the notes of both sides. */
export function mergeNotes(keptDose: LinkedDose, { localDose, archiveDose }: DosePair): LinkedDose {
  const { original, moved } = keptDose;
  if (!moved) {
    const notes = [localDose, archiveDose].flatMap(listLinkedRows).map(({ note }) => note);
    return { original: { ...original, note: notes.reduce(combineNotes) } };
  }
  const originalNote = combineNotes(localDose.original.note, archiveDose.original.note);
  const movedNote = combineNotes(localDose.moved?.note ?? null, archiveDose.moved?.note ?? null);
  return { original: { ...original, note: originalNote }, moved: { ...moved, note: movedNote } };
}

function findNote({ original, moved }: LinkedDose): Note {
  return moved?.note ?? original.note;
}

/** Returns the local dose with a blank site, vial or note filled. Both sides have the same state. */
export function fillBlankFields({ localDose, archiveDose }: DosePair): LinkedDose {
  const localRow = getOutcomeRow(localDose);
  const archiveRow = getOutcomeRow(archiveDose);
  // The vial of another date can have been mixed after the local `actualAt`.
  const hasSameDate = getTakenDate(localDose) === getTakenDate(archiveDose);
  const filledRow: Dose = {
    ...localRow,
    site: localRow.site ?? archiveRow.site,
    vialId: localRow.vialId ?? (hasSameDate ? archiveRow.vialId : null),
    note: findNote(localDose) === null ? findNote(archiveDose) : localRow.note,
  };
  return localDose.moved ? { ...localDose, moved: filledRow } : { original: filledRow };
}
