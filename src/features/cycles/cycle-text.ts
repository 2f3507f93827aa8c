import { getCycleRange, getDayNumber, type CycleStatus, type CycleWithDates } from '@/domain/cycle';
import { countDaysInRange, isDateInRange, type LocalDate } from '@/domain/dates';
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
