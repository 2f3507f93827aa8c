import { getTakenPercentage, scaleTotal, sumQuantities } from './dose-totals';

describe('sumQuantities', () => {
  it('keeps the unit that all quantities share', () => {
    const totals = sumQuantities([
      { amount: 750, unit: 'mcg' },
      { amount: 500, unit: 'mcg' },
    ]);

    expect(totals).toEqual([{ amount: 1250, unit: 'mcg' }]);
  });

  it('adds mcg to mg', () => {
    const totals = sumQuantities([
      { amount: 250, unit: 'mcg' },
      { amount: 0.5, unit: 'mg' },
    ]);

    expect(totals).toEqual([{ amount: 0.75, unit: 'mg' }]);
  });

  it.each([
    ['mg', 'IU'],
    ['IU', 'units'],
    ['units', 'mL'],
    ['mcg', 'mL'],
  ] as const)('keeps %s and %s apart', (firstUnit, secondUnit) => {
    const totals = sumQuantities([
      { amount: 2, unit: firstUnit },
      { amount: 3, unit: secondUnit },
    ]);

    expect(totals).toEqual([
      { amount: 2, unit: firstUnit },
      { amount: 3, unit: secondUnit },
    ]);
  });

  it('removes floating-point error', () => {
    const totals = sumQuantities(Array(1460).fill({ amount: 0.1, unit: 'mL' }));

    expect(totals).toEqual([{ amount: 146, unit: 'mL' }]);
  });
});

describe('scaleTotal', () => {
  it.each([
    [14000, 'mcg', 14, 'mg'],
    [1000, 'mcg', 1, 'mg'],
    [1002.5, 'mcg', 1.0025, 'mg'],
    [999, 'mcg', 999, 'mcg'],
    [0.5, 'mg', 0.5, 'mg'],
    [14000, 'IU', 14000, 'IU'],
  ])('converts %d %s to %d %s', (amount, unit, expectedAmount, expectedUnit) => {
    expect(scaleTotal({ amount, unit })).toEqual({ amount: expectedAmount, unit: expectedUnit });
  });
});

describe('getTakenPercentage', () => {
  it('is below 100 if one dose of many was missed', () => {
    expect(getTakenPercentage({ taken: 999, skipped: 0, missed: 1 })).toBe(99);
  });

  it('is null before any dose is due', () => {
    expect(getTakenPercentage({ taken: 0, skipped: 0, missed: 0 })).toBeNull();
  });
});
