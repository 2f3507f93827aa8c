import { getDatePart, getTimePart, type DateRange, type LocalDateTime } from '@/domain/dates';
import { isSameYear, type Formatter } from '@/domain/formatter';

export const NO_VALUE = '–';

/** Returns "Sep 7 – Oct 18, 2026". A document is read later, so the year is never left out. */
export function formatFullRange({ startDate, endDate }: DateRange, formatter: Formatter): string {
  const endText = formatter.formatDate(endDate, 'monthDayYear');
  if (startDate === endDate) {
    return endText;
  }
  const startStyle = isSameYear(startDate, endDate) ? 'monthDay' : 'monthDayYear';
  return `${formatter.formatDate(startDate, startStyle)} – ${endText}`;
}

/** Returns "Sep 7, 8:00 AM". */
export function formatShortDateTime(dateTime: LocalDateTime, formatter: Formatter): string {
  const dateText = formatter.formatDate(getDatePart(dateTime), 'monthDay');
  return `${dateText}, ${formatter.formatTime(getTimePart(dateTime))}`;
}
