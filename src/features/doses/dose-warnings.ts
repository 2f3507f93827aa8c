import { getWallClockTime, type Timestamp } from '@/domain/dates';
import { getDoseDate, getDoseQuantity, type DoseDetail, type DoseWithVial } from '@/domain/dose';
import { countMinutesSince, findRecentTakenAt } from '@/domain/dose-interval';
import { formatDuration } from '@/domain/duration';
import type { Formatter } from '@/domain/formatter';
import { createNow, type Now } from '@/domain/time';
import { isSameQuantity } from '@/domain/vial-conversion';
import { listVialNotes } from '@/features/vials/dose-vial-text';

/**
 * Returns "yesterday, 8:05 PM". A time that was recorded with another UTC offset would misstate the
 * interval, so it reads "5 h 55 min ago".
 */
export function formatTakenAt(actualAt: Timestamp, formatter: Formatter, now: Now): string {
  const recordedTime = getWallClockTime(actualAt);
  const isSameOffset = createNow(Date.parse(actualAt), now.timeZone).dateTime === recordedTime;
  return isSameOffset
    ? formatter.formatInlineDateTime(recordedTime, now.date)
    : `${formatDuration(countMinutesSince(actualAt, now))} ago`;
}

/** Returns a warning for each dose that was taken close to the pending `dose`. */
export function listRecentDoseWarnings(
  dose: DoseWithVial,
  formatter: Formatter,
  now: Now,
): string[] {
  const { otherDateDose } = dose;
  const warnings: string[] = [];
  if (otherDateDose !== null) {
    const plannedText = formatter.formatInlineDate(getDoseDate(otherDateDose), now.date);
    const takenText = formatTakenAt(otherDateDose.actualAt, formatter, now);
    warnings.push(`The dose for ${plannedText} was taken ${takenText}`);
  }
  const takenAt = findRecentTakenAt(dose, now);
  if (takenAt !== null && takenAt !== otherDateDose?.actualAt) {
    warnings.push(`Last taken ${formatTakenAt(takenAt, formatter, now)}`);
  }
  return warnings;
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

export function listDoseWarnings(dose: DoseWithVial, formatter: Formatter, now: Now): string[] {
  const warnings = [
    ...listRecentDoseWarnings(dose, formatter, now),
    describeAmountChange(dose, formatter),
    ...listVialNotes(dose, now.date),
  ];
  return warnings.filter((warning) => warning !== null);
}
