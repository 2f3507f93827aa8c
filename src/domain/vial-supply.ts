import type { Quantity } from './amount';
import type { LocalDateTime } from './dates';
import type { Mixture } from './vial';
import { convertToVolume } from './vial-conversion';

/** Absorbs floating-point error, so that 30 doses of 0.1 mL empty 3 mL exactly. */
const VOLUME_TOLERANCE_ML = 1e-9;
const NEARLY_EMPTY_DOSE_COUNT = 2;

/** A mixture with what was drawn from it: one quantity per dose, or their sums per unit. */
export interface UsedMixture extends Mixture {
  takenQuantities: Quantity[];
}

export interface PlannedDose extends Quantity {
  componentId: string;
  scheduledAt: LocalDateTime;
}

function sumTakenMl(vial: UsedMixture): number | null {
  let takenMl = 0;
  for (const quantity of vial.takenQuantities) {
    const volumeMl = convertToVolume(vial, quantity);
    if (volumeMl === null) {
      return null;
    }
    takenMl += volumeMl;
  }
  return takenMl;
}

/** Returns 0 for an empty vial, and null if the unit of one of its doses does not convert. */
export function getRemainingMl(vial: UsedMixture): number | null {
  const takenMl = sumTakenMl(vial);
  if (takenMl === null) {
    return null;
  }
  const remainingMl = vial.volumeMl - takenMl;
  return remainingMl > VOLUME_TOLERANCE_ML ? remainingMl : 0;
}

/** Whether the doses of `vial` add up to more than it held. */
export function isOverdrawn(vial: UsedMixture): boolean {
  const takenMl = sumTakenMl(vial);
  return takenMl !== null && takenMl > vial.volumeMl + VOLUME_TOLERANCE_ML;
}

function countWholeDoses(availableMl: number, doseMl: number): number {
  return Math.floor((availableMl + VOLUME_TOLERANCE_ML) / doseMl);
}

export function isNearlyEmpty(remainingDoseCount: number): boolean {
  return remainingDoseCount <= NEARLY_EMPTY_DOSE_COUNT;
}

export type DrawFailure = 'empty' | 'incompatibleUnit' | 'unknownRemainder' | 'insufficient';

export type DrawResult =
  { status: 'available'; volumeMl: number; remainingDoseCount: number } | { status: DrawFailure };

/**
 * Returns the volume of `dose` only if `vial` can supply all of it now. Any other dose comes from
 * another vial, whose concentration is unknown.
 */
export function calculateDraw(vial: UsedMixture, dose: Quantity): DrawResult {
  const remainingMl = getRemainingMl(vial);
  const volumeMl = convertToVolume(vial, dose);
  if (remainingMl === 0) {
    return { status: 'empty' };
  }
  if (volumeMl === null) {
    return { status: 'incompatibleUnit' };
  }
  if (remainingMl === null) {
    return { status: 'unknownRemainder' };
  }
  const remainingDoseCount = countWholeDoses(remainingMl, volumeMl);
  return remainingDoseCount === 0
    ? { status: 'insufficient' }
    : { status: 'available', volumeMl, remainingDoseCount };
}

export interface SupplyForecast {
  /** The planned doses before the first one that the vial cannot supply in full. */
  coveredDoses: PlannedDose[];
  uncoveredDoseCount: number;
  /** Continues past the end of the plan if all planned doses have one volume. */
  remainingDoseCount: number;
  /** Whether the vial outlasts a plan with several volumes, so that it can hold more doses. */
  isLowerBound: boolean;
}

/**
 * Subtracts `plannedDoses`, which are in time order, from what is left. Returns null if there is
 * none, or if a unit that does not convert makes the result unknown.
 */
export function forecastSupply(
  vial: UsedMixture,
  plannedDoses: PlannedDose[],
): SupplyForecast | null {
  const remainingMl = getRemainingMl(vial);
  if (remainingMl === null || plannedDoses.length === 0) {
    return null;
  }

  let availableMl = remainingMl;
  let smallestMl = Infinity;
  let largestMl = 0;
  for (const [index, dose] of plannedDoses.entries()) {
    const doseMl = convertToVolume(vial, dose);
    if (doseMl === null) {
      return null;
    }
    if (countWholeDoses(availableMl, doseMl) < 1) {
      return {
        coveredDoses: plannedDoses.slice(0, index),
        uncoveredDoseCount: plannedDoses.length - index,
        remainingDoseCount: index,
        isLowerBound: false,
      };
    }
    availableMl -= doseMl;
    smallestMl = Math.min(smallestMl, doseMl);
    largestMl = Math.max(largestMl, doseMl);
  }

  const hasOneVolume = largestMl - smallestMl < VOLUME_TOLERANCE_ML;
  return {
    coveredDoses: plannedDoses,
    uncoveredDoseCount: 0,
    remainingDoseCount: hasOneVolume
      ? countWholeDoses(remainingMl, largestMl)
      : plannedDoses.length,
    isLowerBound: !hasOneVolume && countWholeDoses(availableMl, smallestMl) > 0,
  };
}

/** Returns the first dose of each component, without those that repeat an earlier amount. */
export function listNextDoses(plannedDoses: PlannedDose[]): PlannedDose[] {
  const componentIds = new Set<string>();
  const nextDoses: PlannedDose[] = [];
  for (const dose of plannedDoses) {
    const isRepeated = nextDoses.some(
      ({ amount, unit }) => amount === dose.amount && unit === dose.unit,
    );
    if (!componentIds.has(dose.componentId) && !isRepeated) {
      nextDoses.push(dose);
    }
    componentIds.add(dose.componentId);
  }
  return nextDoses;
}
