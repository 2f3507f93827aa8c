import type { DoseCounts } from '@/db/cycle-doses';
import type { Quantity } from '@/domain/amount';
import { getCycleRange, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, type LocalDate } from '@/domain/dates';
import { countDueDoses, scaleTotal, type DueCounts } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import type { Period } from '@/domain/summary-periods';
import { formatCurrentProgress } from '@/features/cycles/cycle-text';

/** Returns "42 days", "day 19 of 42", "last dose was due Aug 6" or "ended after 19 days". */
export function formatCycleLength(
  cycle: CycleWithDates,
  formatter: Formatter,
  today: LocalDate,
): string {
  const lengthText = formatCount(countDaysInRange(getCycleRange(cycle)), 'day');
  if (cycle.lastPlannedDate === null) {
    return cycle.lastDoseDate === null ? 'ended' : `ended after ${lengthText}`;
  }
  return formatCurrentProgress(cycle, formatter, today) ?? lengthText;
}

/** Returns "39 of 42". */
export function formatTakenCount(counts: DueCounts): string {
  return `${counts.taken} of ${countDueDoses(counts)}`;
}

/** Returns "50 of 54 doses taken", or says that none has been due. */
export function formatDoseHeadline(counts: DoseCounts): string {
  const dueCount = countDueDoses(counts);
  if (dueCount > 0) {
    return `${counts.taken} of ${formatCount(dueCount, 'dose')} taken`;
  }
  return counts.planned > 0 ? 'No doses due yet' : 'No doses were due';
}

/** Returns "2 skipped · 1 missed · 32 to go", without the counts that are 0. */
export function formatOtherCounts({ skipped, missed, planned }: DoseCounts): string {
  const countsByLabel = { skipped, missed, 'to go': planned };
  return Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(' · ');
}

/** Returns "22 mg", or "22 mg + 40 IU" for units that do not convert. */
export function formatTotals(totals: Quantity[], formatter: Formatter): string {
  return totals
    .map(scaleTotal)
    .map(({ amount, unit }) => formatter.formatAmount(amount, unit))
    .join(' + ');
}

export function formatPhotosTitle(photoCount: number): string {
  return photoCount === 1 ? 'Photo' : 'First and last photo';
}

/** Returns null if `periods` is empty. */
export function formatOverlapNotice(periods: Period[]): string | null {
  if (periods.length === 0) {
    return null;
  }
  const periodsText = periods.join(', ').replace(/, (\w+)$/, ' and $1');
  return `Doses from other cycles were also taken ${periodsText} this one. They aren’t shown here.`;
}
