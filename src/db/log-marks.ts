import { listDates } from '@/domain/calendar';
import { countDaysInRange, isDateInRange, type DateRange, type LocalDate } from '@/domain/dates';
import type { CurrentDay } from '@/domain/side-effect';

import { listCheckInValues } from './check-ins';
import type { Database } from './database';
import { listPhotoDates } from './photos';
import { listSideEffectsIn } from './side-effects';

/** The kinds of entry that a calendar cell has an icon for, in display order. */
const LOG_MARKS = ['checkIn', 'sideEffect', 'photo'] as const;
export type LogMark = (typeof LOG_MARKS)[number];

export function getLogMarksByDate(
  database: Database,
  range: DateRange,
  currentDay: CurrentDay,
): Map<LocalDate, LogMark[]> {
  const checkInDates = listCheckInValues(database, range).map(({ date }) => date);
  const sideEffects = listSideEffectsIn(database, range, currentDay);
  const photoDates = listPhotoDates(database, range);

  const marksByDate = new Map<LocalDate, LogMark[]>();
  for (const date of listDates(range.startDate, countDaysInRange(range))) {
    const hasMark = {
      checkIn: checkInDates.includes(date),
      sideEffect: sideEffects.some(({ coveredRange }) => isDateInRange(date, coveredRange)),
      photo: photoDates.includes(date),
    };
    marksByDate.set(
      date,
      LOG_MARKS.filter((mark) => hasMark[mark]),
    );
  }
  return marksByDate;
}
