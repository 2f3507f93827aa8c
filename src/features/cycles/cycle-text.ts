import { getCycleRange, getDayNumber, type CycleStatus, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, isDateInRange, type LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { Tone } from '@/ui/tone';

export const STATUS_BADGES: Record<CycleStatus | 'paused', { title: string; tone: Tone }> = {
  active: { title: 'Active', tone: 'success' },
  paused: { title: 'Paused', tone: 'warning' },
  planned: { title: 'Planned', tone: 'accent' },
  completed: { title: 'Completed', tone: 'neutral' },
  archived: { title: 'Archived', tone: 'neutral' },
};

/** Returns "day 19 of 42", or null if `date` is outside the cycle. */
export function formatCycleProgress(cycle: CycleWithDates, date: LocalDate): string | null {
  const range = getCycleRange(cycle);
  return isDateInRange(date, range)
    ? `day ${getDayNumber(cycle.startDate, date)} of ${countDaysInRange(range)}`
    : null;
}

/**
 * Like `formatCycleProgress`, but returns "last dose was due Aug 6" in the days that remain after
 * the last dose, when the cycle is already completed.
 */
export function formatCurrentProgress(
  cycle: CycleWithDates,
  formatter: Formatter,
  today: LocalDate,
): string | null {
  const { lastDoseDate } = cycle;
  const progressText = formatCycleProgress(cycle, today);
  if (progressText === null || lastDoseDate === null) {
    return null;
  }
  return today > lastDoseDate
    ? `last dose was due ${formatter.formatDate(lastDoseDate, 'monthDay')}`
    : progressText;
}
