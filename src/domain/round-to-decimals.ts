import { removeFloatingPointError } from './decimal';

/** Rounds a half up, even where floating point holds 7.35 as 7.3499…. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(removeFloatingPointError(value * scale)) / scale;
}
