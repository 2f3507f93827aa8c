import { countWallClockMinutes, getWallClockTime, HOUR_MS, type Timestamp } from './dates';
import { getDoseDate, isDueSoon, type Dose } from './dose';
import type { Now } from './time';

const JUST_TAKEN_MS = 6 * HOUR_MS;

/** Each `itemDoses` parameter holds one item's doses from all of its components, in time order. */
export type ItemDose = Pick<
  Dose,
  'id' | 'componentId' | 'scheduledAt' | 'origin' | 'state' | 'actualAt'
>;

export interface TakenItemDose extends Pick<Dose, 'componentId' | 'scheduledAt' | 'origin'> {
  actualAt: Timestamp;
}

/**
 * Returns the pending dose before `dose` that is closest to `now`, if it is closer than `dose`. Of
 * several at that time, it prefers the one of the same component.
 */
export function findCloserDose(
  dose: ItemDose,
  itemDoses: ItemDose[],
  now: Now,
): ItemDose | undefined {
  function countMinutesFromNow({ scheduledAt }: ItemDose): number {
    return Math.abs(countWallClockMinutes(now.dateTime, scheduledAt));
  }

  const closerDoses = itemDoses.filter(
    (other) =>
      other.state === 'pending' &&
      other.scheduledAt < dose.scheduledAt &&
      countMinutesFromNow(other) < countMinutesFromNow(dose),
  );
  const minMinutes = Math.min(...closerDoses.map(countMinutesFromNow));
  const closestDoses = closerDoses.filter((other) => countMinutesFromNow(other) === minMinutes);
  return closestDoses.find((other) => other.componentId === dose.componentId) ?? closestDoses[0];
}

/** Returns the latest `actualAt` that is less than `JUST_TAKEN_MS` from `now`. */
export function findJustTakenAt(itemDoses: ItemDose[], now: Now): Timestamp | undefined {
  return itemDoses
    .flatMap(({ actualAt }) => actualAt ?? [])
    .filter((actualAt) => Math.abs(now.instant - Date.parse(actualAt)) < JUST_TAKEN_MS)
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);
}

/**
 * Whether `other` was planned before `dose`, and taken less than halfway to it. Two components of
 * one item can alternate like this by design.
 */
function precedesAsPlanned(other: TakenItemDose, dose: Pick<Dose, 'scheduledAt'>): boolean {
  const plannedMinutes = countWallClockMinutes(other.scheduledAt, dose.scheduledAt);
  const delayMinutes = countWallClockMinutes(other.scheduledAt, getWallClockTime(other.actualAt));
  return other.origin === 'plan' && plannedMinutes > 0 && delayMinutes < plannedMinutes / 2;
}

/**
 * Returns when the item of `dose` was last taken. `takenDoses` holds the last taken dose of each of
 * its components, in order of `actualAt`. Once the component of `dose` has one, another
 * component's is ignored if it precedes `dose` as planned.
 */
export function findLastTakenAt(
  dose: Pick<Dose, 'componentId' | 'scheduledAt'>,
  takenDoses: TakenItemDose[],
): Timestamp | null {
  const ownDose = takenDoses.find(({ componentId }) => componentId === dose.componentId);
  const lastDose = takenDoses.findLast(
    (other) => ownDose === undefined || other === ownDose || !precedesAsPlanned(other, dose),
  );
  return lastDose?.actualAt ?? null;
}

/** Returns the latest due or missed dose, unless a planned dose of a later date has been taken. */
export function findUnloggedDose(itemDoses: ItemDose[], now: Now): ItemDose | undefined {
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
