import type { NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { addDays, getDatePart, type LocalDate } from './dates';
import { getDoseDate, getOriginalDate, isRecorded, type DoseDetail } from './dose';
import { getFirstWholeDate } from './frequency-change';
import { findShiftableDose, shiftNextDose } from './next-dose-shift';
import { isDatePaused } from './pause';
import type { Now } from './time';

interface ShiftReversal {
  /** The date of the first dose that the shift moved. */
  shiftedDate: LocalDate;
  /** The component with its doses moved back, or null if they no longer can be. */
  component: NamedComponent | null;
}

/**
 * `takenDose` is a dose as it was before Undo. Returns null unless the later doses count from the
 * date on which it was taken late, and none of them is recorded.
 */
export function findShiftReversal(
  saved: SavedComponent,
  takenDose: DoseDetail,
  now: Now,
): ShiftReversal | null {
  const { everyN, anchorDate, timesOfDay, pauses } = saved.component;
  if (everyN === null || takenDose.actualAt === null) {
    return null;
  }
  const plannedDate = getOriginalDate(takenDose);
  const takenDate = getDatePart(takenDose.actualAt);
  if (takenDate <= plannedDate || anchorDate !== addDays(takenDate, everyN)) {
    return null;
  }
  const shiftedDoses = saved.doses.filter((dose) => getDoseDate(dose) >= anchorDate);
  const [firstShiftedDose] = shiftedDoses;
  if (!firstShiftedDose || shiftedDoses.some(isRecorded)) {
    return null;
  }

  const dose = findShiftableDose(saved.doses, now);
  const date = addDays(plannedDate, everyN);
  const canMoveBack =
    dose?.id === firstShiftedDose.id &&
    date >= dose.minimumDate &&
    date >= getFirstWholeDate(timesOfDay, now) &&
    !isDatePaused(pauses, date);
  return {
    shiftedDate: getDoseDate(firstShiftedDose),
    component: canMoveBack ? shiftNextDose({ saved, draft: saved.component, dose, date }) : null,
  };
}
