import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate, type Weekday } from './dates';

export const CALENDAR_WEEK_COUNT = 5;
const WEEKS_BEFORE_CENTER = 2;

function getWeekStartDate(date: LocalDate, weekStart: Weekday): LocalDate {
  const daysIntoWeek = (getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -daysIntoWeek);
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns five whole weeks, with `centerDate` in the third. */
export function getCalendarDates(centerDate: LocalDate, weekStart: Weekday): LocalDate[] {
  const centerWeekStartDate = getWeekStartDate(centerDate, weekStart);
  const firstDate = addDays(centerWeekStartDate, -WEEKS_BEFORE_CENTER * DAYS_PER_WEEK);
  return listDates(firstDate, CALENDAR_WEEK_COUNT * DAYS_PER_WEEK);
}
