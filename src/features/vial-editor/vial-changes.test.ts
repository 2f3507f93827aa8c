import { parseQuantity, parseVial, TEST_FORMATTER } from '../../../test/vial-builders';
import { describeVialChange } from './vial-changes';

function describeChange(doseText: string, nextText: string) {
  const comparison = {
    previous: parseVial('5 mg in 2 mL'),
    next: parseVial(nextText),
    dose: parseQuantity(doseText),
  };
  return describeVialChange(comparison, TEST_FORMATTER);
}

describe('after 5 mg in 2 mL', () => {
  it.each([
    ['250 mcg', '10 mg in 2 mL', 'Now 5 units, was 10'],
    ['250 mcg', '10 mg in 4 mL', 'Still 10 units'],
    ['250 mcg', '6 mg in 2 mL', 'Now about 8.3 units, was 10'],
    ['250 mcg', '10 IU in 1 mL', 'No syringe units'],
    ['2 IU', '10 IU in 1 mL', 'Now 20 units'],
    ['10 units', '10 mg in 2 mL', '10 units now holds twice as much'],
    ['0.1 mL', '5 mg in 4 mL', '0.1 mL now holds half as much'],
    ['10 units', '5 mg in 3 mL', '10 units now holds about 0.67 times as much'],
    ['10 units', '10 mg in 4 mL', '10 units holds as much as before'],
    ['10 units', '10 IU in 1 mL', 'The two vials can’t be compared'],
  ])('%s from %s reads "%s"', (doseText, nextText, expectedTitle) => {
    expect(describeChange(doseText, nextText).title).toBe(expectedTitle);
  });

  it('a dose in units names both amounts', () => {
    expect(describeChange('10 units', '10 mg in 2 mL').detail).toBe('Now 0.5 mg, was 0.25 mg');
  });
});
