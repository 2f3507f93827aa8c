import type { Database } from '@/db/database';
import { listDosesOnDate, listDosesPlannedOrTakenOn } from '@/db/dose-queries';
import type { LocalDate } from '@/domain/dates';
import { partitionDosesByDate, type DoseWithVial } from '@/domain/dose';

interface DayDoses {
  plannedDoses: DoseWithVial[];
  /** Taken on the day but planned for another, without those that a pending dose's card names. */
  otherDateDoses: DoseWithVial[];
}

export function listDayDoses(database: Database, date: LocalDate): DayDoses {
  const { plannedDoses, otherDateDoses } = partitionDosesByDate(
    listDosesPlannedOrTakenOn(database, date),
    date,
  );
  if (otherDateDoses.length === 0) {
    return { plannedDoses, otherDateDoses };
  }

  const dosesWithWarnings = listDosesOnDate(database, date);
  function isNamedInWarning(dose: DoseWithVial): boolean {
    return dosesWithWarnings.some(
      ({ itemKey, otherDateDose }) =>
        itemKey === dose.itemKey && otherDateDose?.scheduledAt === dose.scheduledAt,
    );
  }
  return {
    plannedDoses: dosesWithWarnings,
    otherDateDoses: otherDateDoses.filter((dose) => !isNamedInWarning(dose)),
  };
}
