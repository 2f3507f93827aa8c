import { buildVial, parseQuantity, parseVial, TEST_FORMATTER } from '../../../test/vial-builders';
import { listSupplyStats } from './supply-text';

const NO_FORECAST = { forecast: null, today: '2027-02-01' };

it.each([
  ['250 mcg', { value: '4.75', unit: 'mg', caption: 'left' }],
  ['333.3 mcg', { value: '4.67', unit: 'mg', caption: 'left, rounded' }],
])('shows the remainder of 5 mg minus %s as %j', (takenText, expectedStat) => {
  const vial = buildVial({ takenQuantities: [parseQuantity(takenText)] });

  const [remainderStat] = listSupplyStats({ vial, ...NO_FORECAST }, TEST_FORMATTER);

  expect(remainderStat).toEqual(expectedStat);
});

it('does not round the content that the user typed', () => {
  const vial = parseVial('12345.678 mcg in 2 mL');

  const [, contentStat] = listSupplyStats({ vial, ...NO_FORECAST }, TEST_FORMATTER);

  expect(contentStat).toEqual({ value: '12345.678', unit: 'mcg', caption: 'when full' });
});
