import { listUnfinishedComponents } from '@/db/components';
import { listDoseStates } from '@/db/dose-queries';
import { getLogMarksByDate } from '@/db/log-marks';
import { getCalendarDates } from '@/domain/calendar';
import { isDateInRange, type LocalDate, type Weekday } from '@/domain/dates';
import { isDatePaused } from '@/domain/pause';
import { getPlanRange } from '@/domain/schedule';
import type { Now } from '@/domain/time';
import { useDatabaseQuery } from '@/state/use-database-query';

import type { CalendarDay } from './calendar-cell';
import { getCalendarDosesByDate } from './calendar-doses';

/** Returns the 35 days around `centerDate`, with what each cell shows. */
export function useCalendarDays(
  centerDate: LocalDate,
  weekStart: Weekday,
  now: Now,
): CalendarDay[] {
  const dates = getCalendarDates(centerDate, weekStart);
  const range = { startDate: dates[0] ?? centerDate, endDate: dates.at(-1) ?? centerDate };
  const dosesByDate = getCalendarDosesByDate(useDatabaseQuery(listDoseStates, range), now);
  const components = useDatabaseQuery(listUnfinishedComponents, range.startDate);
  const currentDay = { date: now.date, timeZone: now.timeZone };
  const logMarksByDate = useDatabaseQuery(getLogMarksByDate, range, currentDay);

  return dates.map((date) => ({
    date,
    doses: dosesByDate.get(date) ?? [],
    isPaused: components.some(
      ({ startDate, component }) =>
        isDatePaused(component.pauses, date) &&
        isDateInRange(date, getPlanRange(startDate, component)),
    ),
    logMarks: logMarksByDate.get(date) ?? [],
  }));
}
