import type { Quantity, Unit } from './amount';
import { removeFloatingPointError } from './decimal';

/** A result with no more significant digits than this is shown in full. */
const MAX_EXACT_DIGITS = 4;
/** Keeps a small result from being rounded to 0. */
const MIN_ROUNDED_DIGITS = 2;
const DECIMAL_COUNTS: Record<Unit, number> = { mcg: 1, mg: 2, IU: 2, units: 1, mL: 3 };

interface RoundedValue {
  value: number;
  isRounded: boolean;
}

/** Shortens a computed number for display. A number that the user typed is never rounded. */
export function roundResult(result: number, decimalCount: number): RoundedValue {
  const exactValue = removeFloatingPointError(result);
  if (Number(exactValue.toPrecision(MAX_EXACT_DIGITS)) === exactValue) {
    return { value: exactValue, isRounded: false };
  }

  const hasEnoughDigits = exactValue >= 10 ** (MIN_ROUNDED_DIGITS - 1 - decimalCount);
  const value = Number(
    hasEnoughDigits ? exactValue.toFixed(decimalCount) : exactValue.toPrecision(MIN_ROUNDED_DIGITS),
  );
  return { value, isRounded: value !== exactValue };
}

export function roundQuantity({ amount, unit }: Quantity): RoundedValue {
  return roundResult(amount, DECIMAL_COUNTS[unit]);
}
