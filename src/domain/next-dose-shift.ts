import type { NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { addDays, getEarlierDate, type LocalDate } from './dates';
import { getDoseDate, isUpcoming, type Dose } from './dose';
import { preserveDoseCount } from './dose-count';
import { findFrequencyChangeBlocker, findLatestDoseDate } from './frequency-change';
import type { Now } from './time';

/** The first dose of a running component's next dose day. */
export interface ShiftableDose {
  id: string;
  date: LocalDate;
  /** The day after the latest dose that is past or recorded. */
  minimumDate: LocalDate;
}

export function findShiftableDose(doses: Dose[], now: Now): ShiftableDose | undefined {
  const elapsedDoses = doses.filter((dose) => !isUpcoming(dose, now));
  const latestDoseDate = findLatestDoseDate(elapsedDoses);
  if (latestDoseDate === undefined || findFrequencyChangeBlocker(doses, now)) {
    return undefined;
  }
  const startedDates = new Set(
    elapsedDoses.filter(({ origin }) => origin === 'plan').map(getDoseDate),
  );
  const nextDose = doses.find(
    (dose) => isUpcoming(dose, now) && !startedDates.has(getDoseDate(dose)),
  );
  return (
    nextDose && {
      id: nextDose.id,
      date: getDoseDate(nextDose),
      minimumDate: addDays(latestDoseDate, 1),
    }
  );
}

/** Also discards the shift that `draft` holds. */
export function replaceAnchorDate(
  draft: NamedComponent,
  anchorDate: LocalDate | null,
): NamedComponent {
  const component = { ...draft, anchorDate };
  delete component.shiftedDoseId;
  return component;
}

interface NextDoseShift {
  saved: SavedComponent;
  /** Has the pattern of `saved`, and can already hold a shift. */
  draft: NamedComponent;
  dose: ShiftableDose;
  date: LocalDate;
}

/** Moves `dose` to `date`. Later doses, the steps and the end move with it. */
export function shiftNextDose({ saved, draft, dose, date }: NextDoseShift): NamedComponent {
  const { shiftedDoseId } = draft;
  const unshifted = replaceAnchorDate(draft, saved.component.anchorDate);
  const previous = shiftedDoseId === dose.id ? draft : unshifted;
  const previousDate = shiftedDoseId === dose.id ? (draft.anchorDate ?? dose.date) : dose.date;
  if (date === previousDate) {
    return previous;
  }
  return preserveDoseCount({
    startDate: saved.startDate,
    previous,
    edited: date === dose.date ? unshifted : { ...draft, anchorDate: date, shiftedDoseId: dose.id },
    fromDate: getEarlierDate(previousDate, date),
  });
}
