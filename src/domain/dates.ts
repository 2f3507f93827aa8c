/** A calendar date with no zone: `2027-02-10`. */
export type LocalDate = string;
/** A wall-clock time: `08:00`. */
export type LocalTime = string;
/** A wall-clock date and time with no zone: `2027-02-10T08:00`. String order is time order. */
export type LocalDateTime = string;
/** A recorded moment with the UTC offset that applied then: `2027-02-10T08:04:00-05:00`. */
export type Timestamp = string;
/** 0 is Sunday and 6 is Saturday, whatever the user's first weekday. */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const EPOCH_WEEKDAY = 4;

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, DATE_LENGTH);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(DATE_LENGTH + 1, DATE_TIME_LENGTH);
}

export function combineDateAndTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

/** Returns the wall-clock time as recorded, without converting it to the current zone. */
export function getWallClockTime(timestamp: Timestamp): LocalDateTime {
  return timestamp.slice(0, DATE_TIME_LENGTH);
}

/** Returns a `Date` whose UTC fields hold the wall-clock value. It is not an instant. */
export function convertToUtcDate(dateTime: LocalDateTime): Date {
  return new Date(`${dateTime}:00Z`);
}

export function convertFromUtcDate(utcDate: Date): LocalDateTime {
  return utcDate.toISOString().slice(0, DATE_TIME_LENGTH);
}

export function convertToEpochDay(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, DATE_LENGTH);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate`: 0 for the same date, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

export function getWeekday(date: LocalDate): Weekday {
  const remainder = (convertToEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: Weekday): Weekday[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return convertFromUtcDate(
    new Date(convertToUtcDate(dateTime).getTime() + minuteCount * MINUTE_MS),
  );
}

/** Returns `end` minus `start` on the wall clock, which ignores DST. */
export function countWallClockMinutes(start: LocalDateTime, end: LocalDateTime): number {
  return (convertToUtcDate(end).getTime() - convertToUtcDate(start).getTime()) / MINUTE_MS;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}
