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

/** Returns the date of the latest dose that is taken, past or moved. A late one counts when taken. */
function findLatestDoseDate(doses: Dose[], now: Now): LocalDate | undefined {
  const dates = doses
    .filter(
      (dose) =>
        dose.state === 'taken' || dose.origin === 'reschedule' || hasPassed(dose.scheduledAt, now),
    )
    .map((dose) => getLaterDate(getDoseDate(dose), getDatePart(dose.actualAt ?? dose.scheduledAt)));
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
  const latestDoseDate = findLatestDoseDate(doses, now);
  if (latestDoseDate === undefined) {
    return earliestDate;
  }

  const hasFixedInterval = pattern.frequency === 'daily' || pattern.frequency === 'everyNDays';
  const everyN = pattern.frequency === 'everyNDays' ? pattern.everyN : null;
  const nextDate = hasFixedInterval
    ? addDays(latestDoseDate, everyN ?? 1)
    : getNextPatternDate(previous, latestDoseDate);
  return getLaterDate(nextDate, earliestDate);
}
