import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { groupByKey } from '@/domain/group-by';
import { getMonthStartDate } from '@/domain/trend';

interface MonthSection<Entry> {
  key: string;
  title: string;
  data: Entry[];
}

/** Splits entries that are sorted by date into the sections of a `SectionList`. */
export function groupIntoMonthSections<Entry>(
  entries: Entry[],
  getEntryDate: (entry: Entry) => LocalDate,
  formatter: Formatter,
): MonthSection<Entry>[] {
  const entriesByMonth = groupByKey(entries, (entry) => getMonthStartDate(getEntryDate(entry)));
  return [...entriesByMonth].map(([monthStartDate, data]) => ({
    key: monthStartDate,
    title: formatter.formatDate(monthStartDate, 'monthYear'),
    data,
  }));
}

/** Returns "Today", "Yesterday" or "Wed, Dec 30". The section's title gives the year. */
export function formatDateInMonth(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return countDaysBetween(date, today) <= 1
    ? formatter.formatRelativeDate(date, today)
    : formatter.formatDate(date, 'short');
}
