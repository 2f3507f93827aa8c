import { parseIngredients, parseQuantity, parseVial } from '../../test/vial-builders';
import { convertToVolume, getConcentrationRatio, readSyringe, sumContent } from './vial-conversion';

describe('sumContent', () => {
  it.each([
    ['50 mg + 10 mg + 10 mg + 10 mg', '80 mg'],
    ['500 mcg + 5 mg', '5.5 mg'],
    ['500 mcg + 250 mcg', '750 mcg'],
    ['0.1 mg + 0.2 mg', '0.3 mg'],
    ['75 IU + 75 IU', '150 IU'],
  ])('adds %s up to %s', (recipe, expectedContent) => {
    expect(sumContent(parseIngredients(recipe))).toEqual(parseQuantity(expectedContent));
  });

  it.each(['5 mg + 10 IU', '10 IU + 500 mcg', '5 mg + 1 mL', '10 IU + 10 units', '1 mL + 1 mL'])(
    'has no sum for %s',
    (recipe) => {
      expect(sumContent(parseIngredients(recipe))).toBeNull();
    },
  );
});

describe('convertToVolume', () => {
  it.each([
    ['250 mcg', '5 mg in 2 mL', 0.1],
    ['0.25 mg', '5000 mcg in 2 mL', 0.1],
    ['2 IU', '10 IU in 1 mL', 0.2],
    ['300 mcg', '5 mg + 5 mg in 2 mL', 0.06],
    ['10 units', '5 mg in 2 mL', 0.1],
    ['10 units', '5000 IU in 2 mL', 0.1],
    ['0.25 mL', '5 mg + 10 IU in 2 mL', 0.25],
  ])('converts %s from %s to %d mL', (dose, vial, expectedMl) => {
    expect(convertToVolume(parseVial(vial), parseQuantity(dose))).toBeCloseTo(expectedMl, 12);
  });

  it.each([
    ['2 IU', '5 mg in 2 mL'],
    ['250 mcg', '10 IU in 1 mL'],
    ['1 mg', '5 mg + 10 IU in 2 mL'],
    ['1 IU', '5 mg + 10 IU in 2 mL'],
    ['1 mg', '5 mg + 1 mL in 2 mL'],
  ])('does not convert %s from %s', (dose, vial) => {
    expect(convertToVolume(parseVial(vial), parseQuantity(dose))).toBeNull();
  });
});

describe('getConcentrationRatio', () => {
  it.each([
    ['5 mg in 2 mL', '10 mg in 2 mL', 2],
    ['5 mg in 3 mL', '10000 mcg in 6 mL', 1],
    ['5 mg + 10 IU in 1 mL', '5 mg + 10 IU in 2 mL', 0.5],
    ['5 mg in 2 mL', '5 IU in 2 mL', null],
  ])('from %s to %s is %s', (previous, next, expectedRatio) => {
    expect(getConcentrationRatio(parseVial(previous), parseVial(next))).toBe(expectedRatio);
  });
});

describe('readSyringe', () => {
  it.each([
    [0.1, 30, 'onMark'],
    [0.07, 30, 'onMark'],
    [0.01, 30, 'onMark'],
    [0.1 + 0.2, 30, 'onMark'],
    [0.075, 30, 'betweenMarks'],
    [0.15, 100, 'betweenMarks'],
    [0.009, 30, 'belowFirstMark'],
    [0.01, 100, 'belowFirstMark'],
    [0.301, 30, 'aboveCapacity'],
    [1.2, 100, 'aboveCapacity'],
  ])('reads %d mL on a %d-unit syringe as %s', (volumeMl, capacity, expectedPosition) => {
    expect(readSyringe(volumeMl, capacity).position).toBe(expectedPosition);
  });

  it('names the marks on both sides', () => {
    expect(readSyringe(0.15, 100)).toMatchObject({
      syringeUnits: 15,
      lowerMark: 14,
      upperMark: 16,
    });
  });
});
