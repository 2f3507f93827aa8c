import { MAX_DURATION_DAYS, type CycleComponent } from './component';
import { listSuccessors, type CyclePlan } from './cycle';
import { addDays, getEarlierDate, type DateRange, type LocalDate } from './dates';
import { getDoseDate, isUpcoming, type Dose } from './dose';
import { isJsonEqual } from './equality';
import { findFrequencyChangeBlocker, getFirstWholeDate, isSamePattern } from './frequency-change';
import { findShiftableDose } from './next-dose-shift';
import { findPauseBlocker, isDatePaused } from './pause';
import { mergeRanges } from './date-ranges';
import type { GeneratedDose } from './schedule';
import type { Now } from './time';
import { UserFacingError } from './user-facing-error';

interface ComponentChange {
  previous: CycleComponent;
  edited: CycleComponent;
  /** The saved doses. */
  doses: Dose[];
  /** The edited cycle. */
  plan: CyclePlan;
  /** The dose that the user moved to the edited `anchorDate`. */
  shiftedDoseId?: string;
  now: Now;
}

function isShift(previous: CycleComponent, edited: CycleComponent): boolean {
  return edited.anchorDate !== previous.anchorDate && isSamePattern(previous, edited);
}

/** Keeping the number of doses through a pause can push the end past the limit. */
function assertDurationAllowed({ edited }: ComponentChange): void {
  if (edited.durationDays > MAX_DURATION_DAYS) {
    throw new UserFacingError(
      `durationDays is ${edited.durationDays}; expected at most ${MAX_DURATION_DAYS}.`,
      `An item runs for at most ${MAX_DURATION_DAYS} days`,
    );
  }
}

/** A step that survives a change of unit would keep its number and change its meaning. */
function assertUnitAllowed({ previous, edited }: ComponentChange): void {
  const previousAmounts = previous.amountSteps.map(({ amount }) => amount);
  const keepsStep = edited.amountSteps.some(({ amount }) => previousAmounts.includes(amount));
  if (keepsStep && edited.unit !== previous.unit) {
    throw new UserFacingError(
      `Component ${edited.id} has amountSteps; its unit is fixed.`,
      'Remove the amount steps to change the unit',
    );
  }
}

function assertFrequencyAllowed({ previous, edited, doses, now }: ComponentChange): void {
  if (isSamePattern(previous, edited)) {
    return;
  }
  const blocker = findFrequencyChangeBlocker(doses, now);
  if (blocker) {
    throw new UserFacingError(
      `Dose ${blocker.id} blocks a frequency change of component ${edited.id}.`,
      'A later dose is already logged or moved',
    );
  }
}

/** The shifted dose must still be the next one, and fall on an unpaused date after the latest. */
function assertChosenDateAllowed({ edited, doses, shiftedDoseId, now }: ComponentChange): void {
  const dose = findShiftableDose(doses, now);
  if (!dose || dose.id !== shiftedDoseId) {
    throw new UserFacingError(
      `Dose ${shiftedDoseId} is no longer the next dose of component ${edited.id}.`,
      'That dose is already due or logged',
    );
  }
  if (edited.anchorDate === null || edited.anchorDate < dose.minimumDate) {
    throw new UserFacingError(
      `anchorDate is ${edited.anchorDate}; expected ${dose.minimumDate} or later.`,
      'Choose a day after the last dose',
    );
  }
  if (isDatePaused(edited.pauses, edited.anchorDate)) {
    throw new UserFacingError(
      `anchorDate ${edited.anchorDate} is within a pause of component ${edited.id}.`,
      'Choose a day outside the pause for the next dose',
    );
  }
}

/** A dose that fell due after a shift was offered would stay beside its shifted copy. */
function assertShiftAllowed({ previous, edited, doses, now }: ComponentChange): void {
  const { anchorDate, everyN } = edited;
  if (!isShift(previous, edited) || anchorDate === null || everyN === null) {
    return;
  }
  const takenDate = addDays(anchorDate, -everyN);
  const blocker = doses.find(
    (dose) => dose.origin === 'plan' && getDoseDate(dose) >= takenDate && !isUpcoming(dose, now),
  );
  if (blocker) {
    throw new UserFacingError(
      `Dose ${blocker.id} is past or recorded and blocks the shift to ${anchorDate}.`,
      'A later dose is already due or logged',
    );
  }
}

/** An edit generates no past dose, so a schedule that starts in the past would lose its first. */
function assertAnchorDateAllowed({ previous, edited, doses, now }: ComponentChange): void {
  const { anchorDate, timesOfDay } = edited;
  if (anchorDate === null || anchorDate === previous.anchorDate) {
    return;
  }
  const hasDoseToday = doses.some((dose) => getDoseDate(dose) === now.date);
  const earliestDate = hasDoseToday ? now.date : getFirstWholeDate(timesOfDay, now);
  if (anchorDate < earliestDate) {
    throw new UserFacingError(
      `anchorDate ${anchorDate} has passed; expected ${earliestDate} or later.`,
      'Choose a later start for the new schedule',
    );
  }
}

/** Equal keys mean the same paused dates up to `lastDate`. */
function getPauseKey(pauses: DateRange[], lastDate: LocalDate): string {
  return mergeRanges(pauses)
    .filter(({ startDate }) => startDate <= lastDate)
    .map(({ startDate, endDate }) => `${startDate}/${getEarlierDate(endDate, lastDate)}`)
    .join();
}

function assertPausesAllowed({ previous, edited, doses, now }: ComponentChange): void {
  const blocker = findPauseBlocker({ component: previous, doses }, edited.pauses, now);
  if (blocker) {
    throw new UserFacingError(
      `A new pause covers retained dose ${blocker.id} on ${getDoseDate(blocker)}.`,
      'That pause covers a past or logged dose',
    );
  }

  // Today can be resumed only while all of its doses can still be generated.
  const firstEditableDate = isDatePaused(previous.pauses, now.date)
    ? getFirstWholeDate(edited.timesOfDay, now)
    : now.date;
  const lastFixedDate = addDays(firstEditableDate, -1);
  if (getPauseKey(previous.pauses, lastFixedDate) !== getPauseKey(edited.pauses, lastFixedDate)) {
    throw new UserFacingError(
      `The edited pauses change a date that has passed; expected ${firstEditableDate} or later.`,
      'That day has passed. Choose a later one.',
    );
  }
}

/** A pause or shift into a later component of the item, which could not move, would double it. */
function assertNoSuccessorOverlap({ previous, edited, plan }: ComponentChange): void {
  if (isJsonEqual(previous.pauses, edited.pauses) && !isShift(previous, edited)) {
    return;
  }
  const overlappedComponent = listSuccessors(plan, previous).find(
    (successor) => successor.startOffsetDays < edited.startOffsetDays + edited.durationDays,
  );
  if (overlappedComponent) {
    throw new UserFacingError(
      `The edit extends component ${edited.id} into ${overlappedComponent.id}, which has the same item.`,
      'This item starts again later, and the two would overlap',
    );
  }
}

/** Throws a `UserFacingError` if the change could double, misstate or lose a dose. */
export function assertChangeAllowed(change: ComponentChange): void {
  assertDurationAllowed(change);
  assertUnitAllowed(change);
  assertFrequencyAllowed(change);
  if (change.shiftedDoseId === undefined) {
    assertShiftAllowed(change);
  } else {
    assertChosenDateAllowed(change);
  }
  assertAnchorDateAllowed(change);
  assertPausesAllowed(change);
  assertNoSuccessorOverlap(change);
}

/** A component that replaces a stopped one of its item must not repeat a day of `stoppedDoses`. */
export function assertNoRepeatedDay(addedDoses: GeneratedDose[], stoppedDoses: Dose[]): void {
  const usedDates = new Set(
    stoppedDoses.filter(({ state }) => state === 'taken' || state === 'pending').map(getDoseDate),
  );
  const repeatedDate = addedDoses.map(getDoseDate).findLast((date) => usedDates.has(date));
  if (repeatedDate !== undefined) {
    throw new UserFacingError(
      `A stopped component with the same item has a dose on ${repeatedDate}.`,
      'Start after the stopped item’s last dose',
    );
  }
}
