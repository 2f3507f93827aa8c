import fc from 'fast-check';

import { buildVial, parseQuantity, parseVial } from '../../test/vial-builders';
import { addDays } from './dates';
import { calculateDraw, forecastSupply, getRemainingMl, listNextDoses } from './vial-supply';

/** Returns 5 mg in 2 mL, less `takenTexts`. */
function buildUsedVial(...takenTexts: string[]) {
  return buildVial({ takenQuantities: takenTexts.map(parseQuantity) });
}

function buildPlannedDoses(texts: string[], componentId = 'component-1') {
  return texts.map((text, index) => ({
    ...parseQuantity(text),
    componentId,
    scheduledAt: `${addDays('2027-02-01', index)}T08:00`,
  }));
}

describe('getRemainingMl', () => {
  it('subtracts doses in several units', () => {
    const vial = buildUsedVial('250 mcg', '0.5 mg', '10 units', '0.1 mL');

    expect(getRemainingMl(vial)).toBeCloseTo(1.5, 12);
  });

  it('is 0 once more than the content is logged', () => {
    expect(getRemainingMl(buildUsedVial('6 mg'))).toBe(0);
  });

  it('is unknown after a dose in IU from a vial in mg', () => {
    expect(getRemainingMl(buildUsedVial('250 mcg', '2 IU'))).toBeNull();
  });
});

describe('calculateDraw', () => {
  it('finds 30 doses of 10 units in 3 mL', () => {
    const vial = parseVial('50 mg + 10 mg + 10 mg + 10 mg in 3 mL');

    expect(calculateDraw(vial, parseQuantity('10 units'))).toEqual({
      status: 'available',
      volumeMl: 0.1,
      remainingDoseCount: 30,
    });
  });

  it.each([
    ['250 mcg', '5 mg', 'empty'],
    ['250 mcg', '4.8 mg', 'insufficient'],
    ['250 mg', '1 mg', 'insufficient'],
    ['2 IU', '1 mg', 'incompatibleUnit'],
    ['250 mcg', '2 IU', 'unknownRemainder'],
  ])('gives no volume for %s after %s was taken: %s', (dose, taken, expectedStatus) => {
    expect(calculateDraw(buildUsedVial(taken), parseQuantity(dose))).toEqual({
      status: expectedStatus,
    });
  });

  it('counts the same doses as integer arithmetic', () => {
    const property = fc.property(
      fc.record({
        doseMcg: fc.integer({ min: 1, max: 5000 }),
        takenCount: fc.nat(100),
        remainingCount: fc.integer({ min: 1, max: 100 }),
        volumeTenths: fc.integer({ min: 1, max: 1000 }),
      }),
      ({ doseMcg, takenCount, remainingCount, volumeTenths }) => {
        const dose = { amount: doseMcg, unit: 'mcg' };
        const vial = buildVial({
          amount: (doseMcg * (takenCount + remainingCount)) / 1000,
          volumeMl: volumeTenths / 10,
          takenQuantities: Array(takenCount).fill(dose),
        });

        expect(calculateDraw(vial, dose)).toMatchObject({ remainingDoseCount: remainingCount });
      },
    );

    fc.assert(property, { seed: 20270108, numRuns: 500 });
  });
});

describe('forecastSupply', () => {
  it('follows a change of the planned amount', () => {
    const doses = buildPlannedDoses(['1 mg', '1 mg', '2 mg', '2 mg', '2 mg']);

    expect(forecastSupply(buildVial(), doses)).toMatchObject({
      remainingDoseCount: 3,
      uncoveredDoseCount: 2,
    });
  });

  it('ends at the first dose that does not fit, although a later one would', () => {
    const doses = buildPlannedDoses(['3 mg', '3 mg', '1 mg']);

    expect(forecastSupply(buildVial(), doses).remainingDoseCount).toBe(1);
  });

  it('counts past the end of a plan with one volume', () => {
    const doses = buildPlannedDoses(['250 mcg', '10 units']);

    expect(forecastSupply(buildVial(), doses)).toMatchObject({
      remainingDoseCount: 20,
      isLowerBound: false,
    });
  });

  it('gives a lower bound past the end of a plan with several volumes', () => {
    const doses = buildPlannedDoses(['250 mcg', '500 mcg']);

    expect(forecastSupply(buildVial(), doses)).toMatchObject({
      remainingDoseCount: 2,
      isLowerBound: true,
    });
  });

  it('is unknown if a planned dose does not convert', () => {
    expect(forecastSupply(buildVial(), buildPlannedDoses(['1 mg', '2 IU']))).toBeNull();
  });
});

describe('listNextDoses', () => {
  it('lists each distinct next amount once', () => {
    const doses = [
      ...buildPlannedDoses(['250 mcg', '300 mcg'], 'morning'),
      ...buildPlannedDoses(['250 mcg', '400 mcg'], 'noon'),
      ...buildPlannedDoses(['500 mcg'], 'evening'),
    ];

    expect(listNextDoses(doses).map(({ amount }) => amount)).toEqual([250, 500]);
  });
});
