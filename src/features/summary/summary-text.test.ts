import { formatOverlapNotice } from './summary-text';

it.each([
  [['during'], 'taken during this one'],
  [['before', 'after'], 'taken before and after this one'],
  [['before', 'during', 'after'], 'taken before, during and after this one'],
])('names the overlapping periods %j', (periods, expectedText) => {
  expect(formatOverlapNotice(periods)).toContain(expectedText);
});
