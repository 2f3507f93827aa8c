import { isStopped, MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import { addDays, countWallClockMinutes, getDatePart, getWallClockTime } from './dates';
import { getDoseDate, isUpcoming, type Dose, type DoseDetail } from './dose';
import { RECENT_DOSE_MINUTES } from './dose-actions';
import { preserveDoseCount, setAmountSteps } from './dose-count';
import { getFirstWholeDate } from './frequency-change';
import { getPlanDayIndex } from './schedule';
import type { Now } from './time';

/** Returns the plan's doses after `dose`, which counts at its original time if it was moved. */
function listLaterDoses(saved: SavedComponent, dose: DoseDetail): Dose[] {
  const { scheduledAt } = dose.originalDose ?? dose;
  return saved.doses.filter((other) => other.origin === 'plan' && other.scheduledAt > scheduledAt);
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
  const canMoveAll = laterDoses.length > 0 && laterDoses.every((later) => isUpcoming(later, now));
  const anchorDate = addDays(takenDate, everyN);
  const isNewAnchor = anchorDate !== component.anchorDate;
  if (!isLate || !canMoveAll || !isNewAnchor || anchorDate < getFirstWholeDate(timesOfDay, now)) {
    return null;
  }

  const shifted = preserveDoseCount({
    startDate,
    previous: component,
    edited: { ...component, anchorDate },
    fromDate: addDays(getDoseDate(originalDose), 1),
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

  const laterDoses = listLaterDoses(saved, dose);
  const isLatest = laterDoses.every((later) => later.state !== 'taken');
  const nextDose = laterDoses.find((later) => isUpcoming(later, now));
  if (!isLatest || isStopped(component) || !nextDose || nextDose.plannedAmount === amount) {
    return null;
  }

  if (component.amountSteps.length === 0) {
    return { ...component, amount };
  }
  const startDayIndex = getPlanDayIndex(startDate, component, getDoseDate(nextDose));
  return setAmountSteps(component, [...component.amountSteps, { startDayIndex, amount }]);
}
