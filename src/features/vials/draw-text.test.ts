import { convertToVolume } from '@/domain/vial-conversion';

import { parseQuantity, parseVial, TEST_FORMATTER } from '../../../test/vial-builders';
import { listArithmeticLines, listPortions } from './draw-text';

function buildDraw(vialText: string, doseText: string) {
  const mixture = parseVial(vialText);
  const dose = parseQuantity(doseText);
  return { mixture, dose, syringeCapacity: 30, volumeMl: convertToVolume(mixture, dose) };
}

describe('listArithmeticLines', () => {
  it.each([
    [
      '5 mg in 2 mL',
      '250 mcg',
      [
        '5 mg ÷ 2 mL = 2.5 mg per mL',
        '250 mcg ÷ 2.5 mg per mL = 0.1 mL',
        '0.1 mL × 100 units per mL = 10 units',
      ],
    ],
    [
      '6 mg in 2 mL',
      '0.5 mg',
      [
        '6 mg ÷ 2 mL = 3 mg per mL',
        '0.5 mg ÷ 3 mg per mL = about 0.167 mL',
        'about 0.167 mL × 100 units per mL = about 16.7 units',
      ],
    ],
    [
      '10 IU in 1 mL',
      '20 units',
      [
        '20 units ÷ 100 units per mL = 0.2 mL',
        '10 IU ÷ 1 mL = 10 IU per mL',
        '0.2 mL × 10 IU per mL = 2 IU',
      ],
    ],
    ['5 mg + 10 IU in 2 mL', '0.25 mL', ['0.25 mL × 100 units per mL = 25 units']],
  ])('shows the steps from %s to a dose of %s', (vial, dose, expectedLines) => {
    expect(listArithmeticLines(buildDraw(vial, dose), TEST_FORMATTER)).toEqual(expectedLines);
  });
});

describe('listPortions', () => {
  it.each([
    [
      '50 mg + 10 mg + 10 mg + 10 mg in 3 mL',
      '10 units',
      ['about 1.67 mg', 'about 0.33 mg', 'about 0.33 mg', 'about 0.33 mg'],
    ],
    ['5 mg + 5 mg in 2 mL', '300 mcg', ['150 mcg', '150 mcg']],
    ['5 mg + 10 IU in 2 mL', '20 units', ['0.5 mg', '1 IU']],
    ['5 mg + 50 units in 2 mL', '20 units', ['0.5 mg']],
  ])('divides %s at %s into %j', (vial, dose, expectedTexts) => {
    const portions = listPortions(buildDraw(vial, dose), TEST_FORMATTER);

    expect(portions.map(({ amountText }) => amountText)).toEqual(expectedTexts);
  });
});
