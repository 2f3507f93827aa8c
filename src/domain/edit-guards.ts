import { MAX_DURATION_DAYS, type CycleComponent } from './component';
import { addDays, getEarlierDate, type DateRange, type LocalDate } from './dates';
import { getDoseDate, type Dose } from './dose';
import { findFrequencyChangeBlocker, getFirstWholeDate, isSamePattern } from './frequency-change';
import { getItemKey } from './item';
import { findPauseBlocker, isDatePaused } from './pause';
import type { Now } from './time';
import { UserFacingError } from './user-facing-error';

interface ComponentChange {
  previous: CycleComponent;
  edited: CycleComponent;
  /** The saved doses. */
  doses: Dose[];
  now: Now;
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
  return pauses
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

/** Throws a `UserFacingError` if the change could double, misstate or lose a dose. */
export function assertChangeAllowed(change: ComponentChange): void {
  assertDurationAllowed(change);
  assertUnitAllowed(change);
  assertFrequencyAllowed(change);
  assertAnchorDateAllowed(change);
  assertPausesAllowed(change);
}

/** A pause that moves the end of `edited` into a later component of its item would double it. */
export function assertNoPauseOverlap(
  previous: CycleComponent,
  edited: CycleComponent,
  activeComponents: CycleComponent[],
): void {
  if (JSON.stringify(previous.pauses) === JSON.stringify(edited.pauses)) {
    return;
  }
  const overlappedComponent = activeComponents.find(
    (other) =>
      other.id !== edited.id &&
      getItemKey(other) === getItemKey(edited) &&
      other.startOffsetDays >= previous.startOffsetDays + previous.durationDays &&
      other.startOffsetDays < edited.startOffsetDays + edited.durationDays,
  );
  if (overlappedComponent) {
    throw new UserFacingError(
      `A pause extends component ${edited.id} into ${overlappedComponent.id}, which has the same item.`,
      'This would overlap the same item later in the cycle',
    );
  }
}
