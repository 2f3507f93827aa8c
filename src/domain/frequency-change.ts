import { MAX_DURATION_DAYS } from './component';
import {
  addDays,
  combineDateAndTime,
  getDatePart,
  getLaterDate,
  type LocalDate,
  type LocalTime,
} from './dates';
import { getDoseDate, isRecorded, isUpcoming, type Dose } from './dose';
import type { DatedComponent } from './dose-actions';
import { getPlanDayIndex, listDoseDayIndexes, type FrequencyPattern } from './schedule';
import { hasPassed, type Now } from './time';

function getPatternParameters(pattern: FrequencyPattern): string {
  switch (pattern.frequency) {
    case 'daily':
      return '';
    case 'everyNDays':
      return `${pattern.everyN}`;
    case 'weekdays':
      return [...(pattern.weekdays ?? [])].sort().join();
    case 'timesPerWeek':
      return `${pattern.timesPerWeek}`;
    case 'intermittent':
      return `${pattern.activeDayCount},${pattern.inactiveDayCount}`;
  }
}

export function isSamePattern(first: FrequencyPattern, second: FrequencyPattern): boolean {
  return (
    first.frequency === second.frequency &&
    getPatternParameters(first) === getPatternParameters(second)
  );
}

/** A component is running once one of its doses is recorded or past. */
export function isRunning(doses: Dose[], now: Now): boolean {
  return doses.some((dose) => !isUpcoming(dose, now));
}

/** A new pattern could land beside this dose, so the frequency is fixed until it is over. */
export function findFrequencyChangeBlocker(doses: Dose[], now: Now): Dose | undefined {
  return doses.find((dose) => {
    const isRecordedAhead = isRecorded(dose) && getDoseDate(dose) > now.date;
    return isRecordedAhead || (dose.origin === 'reschedule' && isUpcoming(dose, now));
  });
}

/** Returns today, or tomorrow if one of today's `timesOfDay` has passed. */
export function getFirstWholeDate(timesOfDay: LocalTime[], now: Now): LocalDate {
  const hasStarted = timesOfDay.some((time) => hasPassed(combineDateAndTime(now.date, time), now));
  return hasStarted ? addDays(now.date, 1) : now.date;
}

/** A dose that was taken late counts on the date taken. */
export function findLatestDoseDate(doses: Dose[]): LocalDate | undefined {
  const dates = doses.map((dose) =>
    getLaterDate(getDoseDate(dose), getDatePart(dose.actualAt ?? dose.scheduledAt)),
  );
  return dates.sort().at(-1);
}

/** Continues the pattern past the plan's end, since the same edit can extend it. */
function getNextPatternDate({ startDate, component }: DatedComponent, date: LocalDate): LocalDate {
  // Counting from the first dose of a schedule that has not begun would delay it on each edit.
  if (component.anchorDate !== null && component.anchorDate > date) {
    return component.anchorDate;
  }

  const dayIndex = getPlanDayIndex(startDate, component, date);
  const extendedPlan = { ...component, pauses: [], durationDays: dayIndex + 2 * MAX_DURATION_DAYS };
  const nextDayIndex = listDoseDayIndexes(startDate, extendedPlan).find(
    (index) => index > dayIndex,
  );
  return addDays(date, nextDayIndex === undefined ? 1 : nextDayIndex - dayIndex);
}

/** Returns the first date on which `pattern` can follow a dose of `previous` on `doseDate`. */
export function getNextDoseDate(
  previous: DatedComponent,
  pattern: FrequencyPattern,
  doseDate: LocalDate,
): LocalDate {
  switch (pattern.frequency) {
    case 'daily':
      return addDays(doseDate, 1);
    case 'everyNDays':
      return addDays(doseDate, pattern.everyN ?? 1);
    case 'weekdays':
    case 'timesPerWeek':
    case 'intermittent':
      return getNextPatternDate(previous, doseDate);
  }
}

interface FrequencyChange {
  previous: DatedComponent;
  pattern: FrequencyPattern;
  timesOfDay: LocalTime[];
  doses: Dose[];
  now: Now;
}

/** Returns the date on which a new pattern can start without shortening the current interval. */
export function getDefaultAnchorDate(change: FrequencyChange): LocalDate {
  const { previous, pattern, timesOfDay, doses, now } = change;
  const earliestDate = getFirstWholeDate(timesOfDay, now);
  const countedDoses = doses.filter(
    (dose) =>
      dose.state === 'taken' || dose.origin === 'reschedule' || hasPassed(dose.scheduledAt, now),
  );
  const latestDoseDate = findLatestDoseDate(countedDoses);
  if (latestDoseDate === undefined) {
    return earliestDate;
  }
  return getLaterDate(getNextDoseDate(previous, pattern, latestDoseDate), earliestDate);
}
