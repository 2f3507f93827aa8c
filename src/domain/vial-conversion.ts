// Every conversion between an amount, a volume and a syringe mark is in this file.

import { MCG_PER_MG, type Quantity, type Unit } from './amount';
import { removeFloatingPointError } from './decimal';
import type { Mixture, SyringeCapacity } from './vial';

/** The scale of a U-100 syringe. */
export const SYRINGE_UNITS_PER_ML = 100;

/** The syringe units between two marks, as most syringes of each capacity are printed. */
export const MARK_INTERVALS: Record<SyringeCapacity, number> = { 30: 1, 50: 1, 100: 2 };

type Dimension = 'mass' | 'activity' | 'volume';

/** Only units of one dimension convert into each other. `factor` is in its smallest unit. */
const UNIT_SCALES: Record<Unit, { dimension: Dimension; factor: number }> = {
  mcg: { dimension: 'mass', factor: 1 },
  mg: { dimension: 'mass', factor: MCG_PER_MG },
  IU: { dimension: 'activity', factor: 1 },
  units: { dimension: 'volume', factor: 1 },
  mL: { dimension: 'volume', factor: SYRINGE_UNITS_PER_ML },
};

export function isVolumeUnit(unit: Unit): boolean {
  return UNIT_SCALES[unit].dimension === 'volume';
}

/** Returns the amount in `targetUnit`, or null if that has another dimension. */
function convertUnit({ amount, unit }: Quantity, targetUnit: Unit): number | null {
  const source = UNIT_SCALES[unit];
  const target = UNIT_SCALES[targetUnit];
  if (source.dimension !== target.dimension) {
    return null;
  }
  return unit === targetUnit ? amount : (amount * source.factor) / target.factor;
}

/** 0.5 mg and 500 mcg are the same quantity. */
export function isSameQuantity(first: Quantity, second: Quantity): boolean {
  const amount = convertUnit(first, second.unit);
  return (
    amount !== null && removeFloatingPointError(amount) === removeFloatingPointError(second.amount)
  );
}

/** Returns the sum of `ingredients`, or null unless they are all masses or all IU. */
export function sumContent(ingredients: Quantity[]): Quantity | null {
  const units = ingredients.map((ingredient) => ingredient.unit);
  const unit = units.includes('mg') ? 'mg' : units[0];
  if (unit === undefined || isVolumeUnit(unit)) {
    return null;
  }

  let totalAmount = 0;
  for (const ingredient of ingredients) {
    const amount = convertUnit(ingredient, unit);
    if (amount === null) {
      return null;
    }
    totalAmount += amount;
  }
  return { amount: removeFloatingPointError(totalAmount), unit };
}

/** Returns the mL of `mixture` that make `dose`, or null if the units do not determine them. */
export function convertToVolume(mixture: Mixture, dose: Quantity): number | null {
  if (isVolumeUnit(dose.unit)) {
    return convertUnit(dose, 'mL');
  }
  const content = sumContent(mixture.ingredients);
  if (content === null) {
    return null;
  }
  const amount = convertUnit(dose, content.unit);
  return amount === null ? null : (amount * mixture.volumeMl) / content.amount;
}

/** Returns how much of `content`, which the full vial holds, is in `volumeMl` of `mixture`. */
export function getPortion(mixture: Mixture, content: Quantity, volumeMl: number): Quantity {
  return { amount: (content.amount * volumeMl) / mixture.volumeMl, unit: content.unit };
}

/** Returns what `volumeMl` of `mixture` holds in total, or null if its ingredients have no sum. */
export function convertToContent(mixture: Mixture, volumeMl: number): Quantity | null {
  const content = sumContent(mixture.ingredients);
  return content && getPortion(mixture, content, volumeMl);
}

/** Returns `quantity` in `unit` if both are masses, and otherwise unchanged. */
export function matchMassUnit(quantity: Quantity, unit: Unit): Quantity {
  const amount = isVolumeUnit(unit) ? null : convertUnit(quantity, unit);
  return amount === null ? quantity : { amount, unit };
}

/**
 * For two mixtures of one item, returns how many times as much a volume of `next` holds. Returns
 * null if one is in IU and the other is a mass.
 */
export function getConcentrationRatio(previous: Mixture, next: Mixture): number | null {
  const contentPerMl = convertToContent(next, 1);
  // Only a blend has no sum, and its vials share one recipe.
  const ratio = contentPerMl
    ? convertToVolume(previous, contentPerMl)
    : previous.volumeMl / next.volumeMl;
  return ratio === null ? null : removeFloatingPointError(ratio);
}

export function convertToSyringeUnits(volumeMl: number): number {
  return removeFloatingPointError(volumeMl * SYRINGE_UNITS_PER_ML);
}

interface SyringeReading {
  syringeUnits: number;
  position: 'onMark' | 'betweenMarks' | 'belowFirstMark' | 'aboveCapacity';
  /** The nearest mark at or below `syringeUnits`, and the next one. */
  lowerMark: number;
  upperMark: number;
}

export function readSyringe(volumeMl: number, capacity: SyringeCapacity): SyringeReading {
  const syringeUnits = convertToSyringeUnits(volumeMl);
  const interval = MARK_INTERVALS[capacity];
  const lowerMark = Math.floor(syringeUnits / interval) * interval;
  const reading = { syringeUnits, lowerMark, upperMark: lowerMark + interval };

  if (syringeUnits > capacity) {
    return { ...reading, position: 'aboveCapacity' };
  }
  if (syringeUnits < interval) {
    return { ...reading, position: 'belowFirstMark' };
  }
  return { ...reading, position: syringeUnits === lowerMark ? 'onMark' : 'betweenMarks' };
}
