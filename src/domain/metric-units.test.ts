import fc from 'fast-check';

import { WEIGHT_TYPE, type MetricType, type UnitKind } from './metric';
import {
  convertFromSI,
  convertToSI,
  createTypedValueSchema,
  getMetricChange,
  getMetricUnit,
  type UnitPreferences,
} from './metric-units';

const METRIC: UnitPreferences = { massUnit: 'kg', lengthUnit: 'cm' };
const IMPERIAL: UnitPreferences = { massUnit: 'lb', lengthUnit: 'in' };
const POUNDS = getMetricUnit('mass', IMPERIAL);

function buildCustomType(unitKind: UnitKind): MetricType {
  return { id: 'custom', name: 'Custom', unitKind, builtIn: false };
}

function getErrorMessage(type: MetricType, preferences: UnitPreferences, value: number) {
  const unit = getMetricUnit(type.unitKind, preferences);
  return createTypedValueSchema(type, unit, '.').validate(value).error?.message;
}

describe('conversion', () => {
  it('reads 233 lb back as 233 lb', () => {
    expect(convertFromSI(convertToSI(233, POUNDS), POUNDS)).toBe(233);
  });

  it('reads any typed value back unchanged in its own unit', () => {
    const units = [METRIC, IMPERIAL].flatMap((preferences) => [
      getMetricUnit('mass', preferences),
      getMetricUnit('length', preferences),
      getMetricUnit('none', preferences),
    ]);
    const typedValues = fc.integer({ min: 0, max: 1e9 }).map((thousandths) => thousandths / 1000);

    const property = fc.property(fc.constantFrom(...units), typedValues, (unit, value) => {
      expect(convertFromSI(convertToSI(value, unit), unit)).toBe(value);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('rounds a value that was typed in another unit to one decimal', () => {
    expect(convertFromSI(82.35, POUNDS)).toBe(181.6);
  });

  it('stores a length in metres', () => {
    expect(convertToSI(100, getMetricUnit('length', IMPERIAL))).toBe(2.54);
  });

  it('computes a change without a floating-point remainder', () => {
    expect(getMetricChange(convertToSI(183, POUNDS), convertToSI(182.4, POUNDS), POUNDS)).toBe(
      -0.6,
    );
  });
});

describe('limits', () => {
  it.each([
    [44.1, IMPERIAL],
    [881.8, IMPERIAL],
    [20, METRIC],
    [400, METRIC],
  ])('accepts a weight of %d with %j', (value, preferences) => {
    expect(getErrorMessage(WEIGHT_TYPE, preferences, value)).toBeUndefined();
  });

  it.each([
    [44, 'Enter a value from 44.1 to 881.8 lb', IMPERIAL],
    [881.9, 'Enter a value from 44.1 to 881.8 lb', IMPERIAL],
    [19.9, 'Enter a value from 20 to 400 kg', METRIC],
  ])('refuses a weight of %d with "%s"', (value, expectedMessage, preferences) => {
    expect(getErrorMessage(WEIGHT_TYPE, preferences, value)).toBe(expectedMessage);
  });

  it.each([
    ['mass', 0.5],
    ['length', 10],
    ['length', 300],
    ['percent', 0],
    ['percent', 100],
  ] as const)('accepts a custom %s of %d', (unitKind, value) => {
    expect(getErrorMessage(buildCustomType(unitKind), METRIC, value)).toBeUndefined();
  });

  it.each([
    ['mass', 0, 'Enter a value above 0 and up to 400 kg'],
    ['mass', 400.1, 'Enter a value above 0 and up to 400 kg'],
    ['length', 9.9, 'Enter a value from 10 to 300 cm'],
    ['percent', 100.1, 'Enter a value from 0 to 100%'],
    ['none', 1.2345, 'Use at most 3 decimals'],
  ] as const)('refuses a custom %s of %d', (unitKind, value, expectedMessage) => {
    expect(getErrorMessage(buildCustomType(unitKind), METRIC, value)).toBe(expectedMessage);
  });
});
