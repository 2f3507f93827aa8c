import type { CycleComponent } from './component';
import { MINUTES_PER_HOUR, type LocalDate, type LocalDateTime, type Timestamp } from './dates';
import {
  getDoseDate,
  getOriginalDate,
  isRecorded,
  PENDING_DOSE_FIELDS,
  type Dose,
  type DoseDetail,
} from './dose';
import { getAmountForDay, getPlanDayIndex } from './schedule';
import { convertToTimestamp, hasPassed, isInFuture, type Now } from './time';

/** A dose this recent is recorded at the current time, even after midnight. */
export const RECENT_DOSE_MINUTES = 12 * MINUTES_PER_HOUR;

/** What the date of a dose requires the user to be asked before it is marked taken. */
export type TakePrompt = 'none' | 'chooseTime' | 'confirmEarly';

/** Whether `dose` is dated before today but is under 12 hours old. */
export function isFromLastNight(dose: Dose, now: Now): boolean {
  return getDoseDate(dose) < now.date && !hasPassed(dose.scheduledAt, now, RECENT_DOSE_MINUTES);
}

export function getTakePrompt(dose: Dose, now: Now): TakePrompt {
  const date = getDoseDate(dose);
  if (date > now.date) {
    return 'confirmEarly';
  }
  return date === now.date || isFromLastNight(dose, now) ? 'none' : 'chooseTime';
}

/** Returns the planned time as an `actualAt`, which is never in the future. */
export function getPlannedTimestamp(scheduledAt: LocalDateTime, now: Now): Timestamp {
  const timestamp = convertToTimestamp(scheduledAt, now.timeZone);
  return isInFuture(timestamp, now) ? now.timestamp : timestamp;
}

export function canUndoDose(dose: DoseDetail, now: Now): boolean {
  if (!isRecorded(dose) || dose.origin === 'unplanned') {
    return false;
  }
  if (dose.movedDose !== null && isRecorded(dose.movedDose)) {
    return false;
  }
  // A stopped component cannot gain a future pending dose.
  return dose.componentStoppedAt === null || hasPassed(dose.scheduledAt, now);
}

/** Whether an edit must keep the state of `dose`. */
export function hasFixedState(dose: Dose): boolean {
  return dose.state === 'rescheduled' || dose.origin === 'unplanned';
}

export function canRescheduleDose(dose: DoseDetail): boolean {
  return dose.state === 'pending' && dose.componentStoppedAt === null;
}

/** A component with the start date of its cycle, which its day indexes count from. */
export interface DatedComponent {
  startDate: LocalDate;
  component: CycleComponent;
}

export function getPlannedAmount(
  { startDate, component }: DatedComponent,
  date: LocalDate,
): Pick<Dose, 'plannedAmount' | 'unit'> {
  const dayIndex = getPlanDayIndex(startDate, component, date);
  return { plannedAmount: getAmountForDay(component, dayIndex), unit: component.unit };
}

/** Whether a change of the plan's amount or unit applies to `dose`. */
export function followsPlanAmount(dose: Dose, today: LocalDate): boolean {
  return dose.state === 'pending' && getDoseDate(dose) >= today;
}

/** Returns `dose` as Undo leaves it: pending, and with the plan's amount unless its day is over. */
export function resetDose(dose: DoseDetail, plan: DatedComponent, today: LocalDate): DoseDetail {
  const pendingDose = { ...dose, ...PENDING_DOSE_FIELDS, movedDose: null };
  if (!followsPlanAmount(pendingDose, today)) {
    return pendingDose;
  }
  return { ...pendingDose, ...getPlannedAmount(plan, getOriginalDate(dose)) };
}
