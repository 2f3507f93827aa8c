import { isStopped, MAX_DURATION_DAYS, type NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import {
  addDays,
  countWallClockMinutes,
  getDatePart,
  getEarlierDate,
  getWallClockTime,
  type LocalDate,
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
 * For a dose of an every-N-days plan that was planned for `scheduledAt` and taken late, returns the
 * date N days after `actualAt`. Returns null if the pattern cannot be anchored there, or already is.
 */
export function findAnchorDateAfterLateDose(
  component: NamedComponent,
  { scheduledAt, actualAt }: Pick<Dose, 'scheduledAt' | 'actualAt'>,
  now: Now,
): LocalDate | null {
  const { everyN, timesOfDay } = component;
  if (everyN === null || timesOfDay.length > 1 || actualAt === null) {
    return null;
  }

  const takenDate = getDatePart(actualAt);
  const delayMinutes = countWallClockMinutes(scheduledAt, getWallClockTime(actualAt));
  const isLate = takenDate > getDatePart(scheduledAt) && delayMinutes >= RECENT_DOSE_MINUTES;
  const anchorDate = addDays(takenDate, everyN);
  const canAnchor =
    anchorDate !== component.anchorDate && anchorDate >= getFirstWholeDate(timesOfDay, now);
  return isLate && canAnchor ? anchorDate : null;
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
  const { actualAt } = dose;
  if (actualAt === null || dose.origin === 'unplanned') {
    return null;
  }

  const { scheduledAt } = dose.originalDose ?? dose;
  const anchorDate = findAnchorDateAfterLateDose(component, { scheduledAt, actualAt }, now);
  // An extra dose up to the date taken does not shorten the interval before `anchorDate`.
  const laterDoses = listLaterDoses(saved, dose).filter(
    (later) => later.origin !== 'unplanned' || getDoseDate(later) > getDatePart(actualAt),
  );
  const [nextDose] = laterDoses;
  if (anchorDate === null || !nextDose || !laterDoses.every((later) => isUpcoming(later, now))) {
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
