import { parseVial, TEST_FORMATTER } from '../../../test/vial-builders';
import { formatMixture } from './vial-text';

it('writes one total per unit for a blend with mixed units', () => {
  const vial = parseVial('50 mg + 10 mg + 10 IU in 3 mL');

  expect(formatMixture(vial, TEST_FORMATTER)).toBe('60 mg + 10 IU in 3 mL');
});
