import { roundQuantity } from './rounding';

it.each([
  [0.1 + 0.2, 'mL', 0.3],
  [0.0625, 'mL', 0.0625],
  [6.25, 'units', 6.25],
  [1.875, 'mg', 1.875],
  [12345, 'mcg', 12345],
])('shows %d %s exactly, as %d', (amount, unit, expectedValue) => {
  expect(roundQuantity({ amount, unit })).toEqual({ value: expectedValue, isRounded: false });
});

it.each([
  [50 / 3, 'units', 16.7],
  [10.001, 'units', 10],
  [1 / 6, 'mL', 0.167],
  [5 / 3, 'mg', 1.67],
  [1 / 3, 'mg', 0.33],
  [1 / 3000, 'mg', 0.00033],
])('rounds %d %s to %d', (amount, unit, expectedValue) => {
  expect(roundQuantity({ amount, unit })).toEqual({ value: expectedValue, isRounded: true });
});
