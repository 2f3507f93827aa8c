import { Formatter } from '@/domain/formatter';

import { FakeLocaleService } from '../../../dev/stand-ins/fake-locale-service';
import { formatFixedNumber, formatSignedChange, getMaxDecimalCount } from './metric-text';

const formatter = new Formatter({ ...new FakeLocaleService().getLocale(), decimalSeparator: ',' });

it.each([
  [[], 0],
  [[58, 60], 0],
  [[183, 182.4], 1],
  [[34.25, 34.5], 2],
])('finds the largest decimal count of %j', (values, expected) => {
  expect(getMaxDecimalCount(values)).toBe(expected);
});

it('pads a number with zeros after the decimal separator of the locale', () => {
  expect(formatFixedNumber(183, 1, formatter)).toBe('183,0');
});

it.each([
  [-0.6, '−0,6'],
  [1, '+1,0'],
  [0, '0,0'],
])('formats a change of %d as %s', (change, expected) => {
  expect(formatSignedChange(change, 1, formatter)).toBe(expected);
});
