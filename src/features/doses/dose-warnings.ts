import { getWallClockTime, type LocalDate } from '@/domain/dates';
import { getDoseDate, getDoseQuantity, type DoseDetail, type DoseWithVial } from '@/domain/dose';
import { findRecentTakenAt } from '@/domain/dose-interval';
import type { Formatter } from '@/domain/formatter';
import { isSameQuantity } from '@/domain/vial-conversion';
import { listVialNotes } from '@/features/vials/dose-vial-text';

/** Returns "The dose for yesterday was taken today, 9:41 AM". */
function describeOtherDateDose(
  { otherDateDose }: DoseWithVial,
  formatter: Formatter,
  today: LocalDate,
): string | null {
  if (otherDateDose === null) {
    return null;
  }
  const plannedText = formatter.formatInlineDate(getDoseDate(otherDateDose), today);
  const takenText = formatter.formatInlineDateTime(getWallClockTime(otherDateDose.actualAt), today);
  return `The dose for ${plannedText} was taken ${takenText}`;
}

/** Returns "Last taken yesterday, 8:05 AM". */
function describeShortInterval(
  dose: DoseDetail,
  formatter: Formatter,
  today: LocalDate,
): string | null {
  const takenAt = findRecentTakenAt(dose);
  return takenAt === null ? null : `Last taken ${formatter.formatInlineDateTime(takenAt, today)}`;
}

/** Returns one warning about a dose that was taken close to the pending `dose`, if there is any. */
export function describeRecentDose(
  dose: DoseWithVial,
  formatter: Formatter,
  today: LocalDate,
): string | null {
  return (
    describeOtherDateDose(dose, formatter, today) ?? describeShortInterval(dose, formatter, today)
  );
}

function describeAmountChange(dose: DoseDetail, formatter: Formatter): string | null {
  const { lastTakenDose } = dose;
  if (lastTakenDose === null || lastTakenDose.amountTaken === null) {
    return null;
  }
  const { amountTaken: amount, unit } = lastTakenDose;
  return isSameQuantity({ amount, unit }, getDoseQuantity(dose))
    ? null
    : `Different amount: last taken was ${formatter.formatAmount(amount, unit)}`;
}

export function listDoseWarnings(
  dose: DoseWithVial,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const warnings = [
    describeRecentDose(dose, formatter, today),
    describeAmountChange(dose, formatter),
    ...listVialNotes(dose, today),
  ];
  return warnings.filter((warning) => warning !== null);
}
