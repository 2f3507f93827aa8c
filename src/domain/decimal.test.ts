import fc from 'fast-check';

import { formatDecimal, parseDecimal, removeFloatingPointError } from './decimal';

describe.each(['.', ','])('parseDecimal with decimal separator "%s"', (separator) => {
  it.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    ['.5', 0.5],
    [' 0.5 ', 0.5],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['5.', 5],
    ['1000', 1000],
    ['٢٫٥', 2.5],
    ['۲۵۰', 250],
    ['２．５', 2.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text, separator)).toEqual({ value });
  });

  it.each([
    ['', 'Enter a number'],
    ['1e3', 'Type the number in full, without “e”'],
    ['1.2.3', 'Use only one decimal mark'],
    ['1 000', 'Type 1000'],
    ['1\u202f000', 'Type 1000'],
    ['-1', 'Use only digits and a decimal mark'],
    ['.', 'Use only digits and a decimal mark'],
    ['0x10', 'Use only digits and a decimal mark'],
    ['5 mg', 'Use only digits and a decimal mark'],
    ['1½', 'Use only digits and a decimal mark'],
    ['10³', 'Use only digits and a decimal mark'],
    ['0.1234567890123456', 'Use at most 15 digits'],
  ])('refuses "%s"', (text, error) => {
    expect(parseDecimal(text, separator)).toEqual({ error });
  });

  it('reads back every amount that formatDecimal writes', () => {
    const amountArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 99_999_999 }), fc.nat(12))
      .map(([digits, scale]) => Number(`${digits}e-${scale}`));

    fc.assert(
      fc.property(amountArbitrary, (value) => {
        expect(parseDecimal(formatDecimal(value, separator), separator)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});

describe('digit grouping', () => {
  it.each([
    ['1,000', '.', 'Type 1000 or 1'],
    ['1.000', ',', 'Type 1000 or 1'],
    ['2.500', ',', 'Type 2500 or 2,5'],
    ['1,000.5', '.', 'Type 1000.5'],
  ])('refuses "%s" where the decimal separator is "%s"', (text, separator, error) => {
    expect(parseDecimal(text, separator)).toEqual({ error });
  });

  it.each([
    ['1.125', '.'],
    ['1,125', ','],
  ])('reads "%s" as a fraction where the decimal separator is "%s"', (text, separator) => {
    expect(parseDecimal(text, separator)).toEqual({ value: 1.125 });
  });
});

it.each([
  [100000, '100000'],
  [12345.678901, '12345.678901'],
  [0.00000012, '0.00000012'],
])('formats %d without grouping, rounding or an exponent', (value, expected) => {
  expect(formatDecimal(value, '.')).toBe(expected);
});

it('removes the floating-point error of a sum', () => {
  expect(removeFloatingPointError(0.1 + 0.2)).toBe(0.3);
});
