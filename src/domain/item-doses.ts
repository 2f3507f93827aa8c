import { countWallClockMinutes, HOUR_MS, type Timestamp } from './dates';
import { getDoseDate, isDueSoon, type Dose } from './dose';
import type { Now } from './time';

const JUST_TAKEN_MS = 6 * HOUR_MS;

/** Each `itemDoses` parameter holds one item's doses from all of its components, in time order. */
export type ItemDose = Pick<Dose, 'id' | 'scheduledAt' | 'origin' | 'state' | 'actualAt'>;

/** Returns the pending dose before `dose` that is closest to `now`, if it is closer than `dose`. */
export function findCloserDose(
  dose: ItemDose,
  itemDoses: ItemDose[],
  now: Now,
): ItemDose | undefined {
  function countMinutesFromNow({ scheduledAt }: ItemDose): number {
    return Math.abs(countWallClockMinutes(now.dateTime, scheduledAt));
  }

  let closerDose: ItemDose | undefined;
  for (const other of itemDoses) {
    const isCandidate = other.state === 'pending' && other.scheduledAt < dose.scheduledAt;
    if (isCandidate && countMinutesFromNow(other) < countMinutesFromNow(closerDose ?? dose)) {
      closerDose = other;
    }
  }
  return closerDose;
}

/** Returns the latest `actualAt` that is less than `JUST_TAKEN_MS` from `now`. */
export function findJustTakenAt(itemDoses: ItemDose[], now: Now): Timestamp | undefined {
  return itemDoses
    .flatMap(({ actualAt }) => actualAt ?? [])
    .filter((actualAt) => Math.abs(now.instant - Date.parse(actualAt)) < JUST_TAKEN_MS)
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);
}

/** Returns the latest due or missed dose, unless a planned dose of a later date has been taken. */
export function findOpenDose(itemDoses: ItemDose[], now: Now): ItemDose | undefined {
  const dose = itemDoses.findLast((candidate) => isDueSoon(candidate, now));
  if (!dose) {
    return undefined;
  }
  const isSuperseded = itemDoses.some(
    (other) =>
      other.state === 'taken' &&
      other.origin !== 'unplanned' &&
      getDoseDate(other) > getDoseDate(dose),
  );
  return isSuperseded ? undefined : dose;
}
