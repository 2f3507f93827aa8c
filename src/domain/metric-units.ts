import Joi from 'joi';

import { formatDecimal, removeFloatingPointError } from './decimal';
import { getMetricLimits, getMetricValueSchema, type MetricType, type UnitKind } from './metric';
import { roundToDecimals } from './round-to-decimals';
import type { Preferences } from './settings';

export interface MetricUnit {
  /** Empty for a plain number. */
  symbol: string;
  /** The SI value of one of this unit. */
  factor: number;
}

export type UnitPreferences = Pick<Preferences, 'massUnit' | 'lengthUnit'>;

const UNIT_FACTORS = { kg: 1, lb: 0.45359237, cm: 0.01, in: 0.0254 };

/** A value with more decimals than this is taken to come from a conversion, and is rounded. */
const MAX_TYPED_DECIMALS = 3;

export function getMetricUnit(unitKind: UnitKind, preferences: UnitPreferences): MetricUnit {
  switch (unitKind) {
    case 'mass':
      return { symbol: preferences.massUnit, factor: UNIT_FACTORS[preferences.massUnit] };
    case 'length':
      return { symbol: preferences.lengthUnit, factor: UNIT_FACTORS[preferences.lengthUnit] };
    case 'percent':
      return { symbol: '%', factor: 1 };
    case 'none':
      return { symbol: '', factor: 1 };
  }
}

function hasTypedPrecision(value: number): boolean {
  return roundToDecimals(value, MAX_TYPED_DECIMALS) === value;
}

export function convertToSI(value: number, unit: MetricUnit): number {
  return value * unit.factor;
}

/** Returns a value as it was typed, or to one decimal if it was typed in another unit. */
export function convertFromSI(valueSI: number, unit: MetricUnit): number {
  const value = removeFloatingPointError(valueSI / unit.factor);
  const keepsDecimals = hasTypedPrecision(value) || value < 1;
  return roundToDecimals(value, keepsDecimals ? MAX_TYPED_DECIMALS : 1);
}

/** Subtracts the displayed values, so that the result agrees with the numbers on screen. */
export function getMetricChange(startSI: number, endSI: number, unit: MetricUnit): number {
  const change = convertFromSI(endSI, unit) - convertFromSI(startSI, unit);
  return roundToDecimals(change, MAX_TYPED_DECIMALS);
}

/** Returns "182.4 lb", "18%" or "64". */
export function appendUnitSymbol(numberText: string, { symbol }: MetricUnit): string {
  return symbol === '' || symbol === '%' ? numberText + symbol : `${numberText} ${symbol}`;
}

// The limits round inwards, so that both numbers in the message are accepted.
function formatLimitError(type: MetricType, unit: MetricUnit, decimalSeparator: string): string {
  const { minimumSI, maximumSI, excludesMinimum } = getMetricLimits(type);
  const minimum = Math.ceil((minimumSI / unit.factor) * 10) / 10;
  const maximum = Math.floor((maximumSI / unit.factor) * 10) / 10;
  const minimumText = formatDecimal(minimum, decimalSeparator);
  const maximumText = appendUnitSymbol(formatDecimal(maximum, decimalSeparator), unit);
  return excludesMinimum
    ? `Enter a value above ${minimumText} and up to ${maximumText}`
    : `Enter a value from ${minimumText} to ${maximumText}`;
}

/** Checks a number typed in `unit` against the SI limits of `type`. */
export function createTypedValueSchema(
  type: MetricType,
  unit: MetricUnit,
  decimalSeparator: string,
): Joi.AnySchema {
  return Joi.any().custom((value: number, helpers) => {
    if (getMetricValueSchema(type).validate(convertToSI(value, unit)).error) {
      return helpers.message({ custom: formatLimitError(type, unit, decimalSeparator) });
    }
    return hasTypedPrecision(value)
      ? value
      : helpers.message({ custom: `Use at most ${MAX_TYPED_DECIMALS} decimals` });
  });
}
