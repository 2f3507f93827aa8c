import { isStopped, MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import {
  addDays,
  countWallClockMinutes,
  getDatePart,
  getEarlierDate,
  getWallClockTime,
} from './dates';
import { getDoseDate, isUpcoming, type Dose, type DoseDetail } from './dose';
import { followsPlanAmount, RECENT_DOSE_MINUTES } from './dose-actions';
import { preserveDoseCount, setAmountSteps } from './dose-count';
import { getFirstWholeDate } from './frequency-change';
import { getPlanDayIndex } from './schedule';
import type { Now } from './time';

/** Returns the doses after `dose`. A moved dose is represented by its original. */
function listLaterDoses(saved: SavedComponent, dose: DoseDetail): Dose[] {
  const { scheduledAt } = dose.originalDose ?? dose;
  return saved.doses.filter(
    (other) => other.origin !== 'reschedule' && other.scheduledAt > scheduledAt,
  );
}

/**
 * For a dose of an every-N-days plan that was taken on a later date, returns the component with
 * its remaining doses counted from that date. Returns null where that is not offered.
 */
export function shiftLaterDoses(
  saved: SavedComponent,
  dose: DoseDetail,
  now: Now,
): NamedComponent | null {
  const { startDate, component } = saved;
  const { everyN, timesOfDay } = component;
  if (
    everyN === null ||
    timesOfDay.length > 1 ||
    dose.actualAt === null ||
    dose.origin === 'unplanned'
  ) {
    return null;
  }

  const originalDose = dose.originalDose ?? dose;
  const takenDate = getDatePart(dose.actualAt);
  const delayMinutes = countWallClockMinutes(
    originalDose.scheduledAt,
    getWallClockTime(dose.actualAt),
  );
  const isLate = takenDate > getDoseDate(originalDose) && delayMinutes >= RECENT_DOSE_MINUTES;
  const laterDoses = listLaterDoses(saved, dose);
  const [nextDose] = laterDoses;
  if (!isLate || !nextDose || !laterDoses.every((later) => isUpcoming(later, now))) {
    return null;
  }

  const anchorDate = addDays(takenDate, everyN);
  if (anchorDate === component.anchorDate || anchorDate < getFirstWholeDate(timesOfDay, now)) {
    return null;
  }

  const shifted = preserveDoseCount({
    startDate,
    previous: component,
    edited: { ...component, anchorDate },
    fromDate: getEarlierDate(getDoseDate(nextDose), anchorDate),
  });
  return shifted.durationDays <= MAX_DURATION_DAYS ? shifted : null;
}

/**
 * For the latest dose, taken with another amount than planned, returns the component with that
 * amount from its next dose on. Later steps stay. Returns null where that is not offered.
 */
export function applyAmountToLaterDoses(
  saved: SavedComponent,
  dose: DoseDetail,
  now: Now,
): NamedComponent | null {
  const { startDate, component } = saved;
  const amount = dose.amountTaken;
  if (amount === null || amount === dose.plannedAmount || dose.unit !== component.unit) {
    return null;
  }

  const dosesById = new Map(saved.doses.map((other) => [other.id, other]));
  const laterDoses = listLaterDoses(saved, dose).map((original) => ({
    ...(dosesById.get(original.rescheduledToDoseId ?? original.id) ?? original),
    originalDate: getDoseDate(original),
  }));
  const isLatest = laterDoses.every((later) => later.state !== 'taken');
  const nextDose = laterDoses.find((later) => followsPlanAmount(later, now.date));
  if (!isLatest || isStopped(component) || !nextDose || nextDose.plannedAmount === amount) {
    return null;
  }

  if (component.amountSteps.length === 0) {
    return { ...component, amount };
  }
  const startDayIndex = getPlanDayIndex(startDate, component, nextDose.originalDate);
  return setAmountSteps(component, [...component.amountSteps, { startDayIndex, amount }]);
}
