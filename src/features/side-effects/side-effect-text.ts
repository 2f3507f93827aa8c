import { getDatePart, type LocalDate } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import type { Formatter } from '@/domain/formatter';
import type { Rating } from '@/domain/rating';
import type { SideEffect } from '@/domain/side-effect';

export const SEVERITY_TITLES: Record<Rating, string> = {
  1: 'Very mild',
  2: 'Mild',
  3: 'Moderate',
  4: 'Strong',
  5: 'Severe',
};

/** Returns "Mild · since yesterday", "Mild · 3 h" or "Mild". */
export function formatSideEffectSummary(
  { severity, startedAt, durationMinutes, ongoing }: SideEffect,
  formatter: Formatter,
  today: LocalDate,
): string {
  const severityText = SEVERITY_TITLES[severity];
  if (ongoing) {
    return `${severityText} · since ${formatter.formatInlineDate(getDatePart(startedAt), today)}`;
  }
  return durationMinutes === null
    ? severityText
    : `${severityText} · ${formatDuration(durationMinutes)}`;
}
