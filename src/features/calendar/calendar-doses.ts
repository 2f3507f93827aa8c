import {
  addDays,
  combineDateAndTime,
  countWallClockMinutes,
  getDatePart,
  getWallClockTime,
  type LocalDate,
} from '@/domain/dates';
import { getDoseDate, getDoseStatus, type DoseStatus, type DoseTimes } from '@/domain/dose';
import { RECENT_DOSE_MINUTES } from '@/domain/dose-actions';
import type { Formatter } from '@/domain/formatter';
import { groupByKey } from '@/domain/group-by';
import type { Now } from '@/domain/time';
import { formatStatusCounts } from '@/features/doses/dose-text';

/** A dose that is taken before this time on the next day shows on its planned day only. */
const NIGHT_END_TIME = '04:00';

/** One mark of the grid. A dose that was taken on another day has one on each of the two days. */
export interface CalendarDose {
  date: LocalDate;
  status: DoseStatus;
  /** Set on the planned day of such a dose. */
  takenDate?: LocalDate;
  /** Set on the day that it was taken. */
  plannedDate?: LocalDate;
}

function findOtherTakenDate({ scheduledAt, actualAt }: DoseTimes): LocalDate | undefined {
  const plannedDate = getDatePart(scheduledAt);
  if (actualAt === null || getDatePart(actualAt) === plannedDate) {
    return undefined;
  }
  const takenAt = getWallClockTime(actualAt);
  const nightEnd = combineDateAndTime(addDays(plannedDate, 1), NIGHT_END_TIME);
  const isSameNight = takenAt > scheduledAt && takenAt < nightEnd;
  const isNear = Math.abs(countWallClockMinutes(scheduledAt, takenAt)) < RECENT_DOSE_MINUTES;
  return isSameNight || isNear ? undefined : getDatePart(actualAt);
}

/** Within a date, the doses keep the order of its list: those of other dates come last. */
export function getCalendarDosesByDate(
  doses: DoseTimes[],
  now: Now,
): Map<LocalDate, CalendarDose[]> {
  const plannedDoses: CalendarDose[] = [];
  const otherDateDoses: CalendarDose[] = [];
  for (const dose of doses) {
    const plannedDate = getDoseDate(dose);
    const takenDate = findOtherTakenDate(dose);
    plannedDoses.push({ date: plannedDate, status: getDoseStatus(dose, now), takenDate });
    if (takenDate !== undefined) {
      otherDateDoses.push({ date: takenDate, status: 'taken', plannedDate });
    }
  }
  return groupByKey([...plannedDoses, ...otherDateDoses], ({ date }) => date);
}

function describeOtherDate(dose: CalendarDose, formatter: Formatter): string | undefined {
  if (dose.takenDate !== undefined) {
    return `taken on ${formatter.formatDate(dose.takenDate, 'monthDay')}`;
  }
  if (dose.plannedDate !== undefined) {
    return `taken for ${formatter.formatDate(dose.plannedDate, 'monthDay')}`;
  }
  return undefined;
}

/** Returns "1 planned, 1 taken for Mar 2". */
export function formatCalendarDoses(doses: CalendarDose[], formatter: Formatter): string {
  if (doses.length === 0) {
    return formatStatusCounts([]);
  }
  const dosesByText = groupByKey(doses, (dose) => describeOtherDate(dose, formatter));
  const parts = [...dosesByText].map(([otherDateText, group]) =>
    otherDateText === undefined
      ? formatStatusCounts(group.map(({ status }) => status))
      : `${group.length} ${otherDateText}`,
  );
  return parts.join(', ');
}
