import { createTestCycle, WEEKLY } from '../../../test/create-test-cycle';
import { TEST_FORMATTER } from '../../../test/vial-builders';
import { formatCycleLength, formatOverlapNotice } from './summary-text';

it.each([
  [['during'], 'taken during this one'],
  [['before', 'after'], 'taken before and after this one'],
  [['before', 'during', 'after'], 'taken before, during and after this one'],
])('names the overlapping periods %j', (periods, expectedText) => {
  expect(formatOverlapNotice(periods)).toContain(expectedText);
});

it.each([
  ['2027-02-22', 'day 22 of 28'],
  ['2027-02-23', 'last dose was due Feb 22'],
  ['2027-03-01', '28 days'],
])('on %s describes four weekly doses from 02-01 as "%s"', async (today, expectedText) => {
  const cycle = await createTestCycle(WEEKLY);

  expect(formatCycleLength(cycle.getCycle(), TEST_FORMATTER, today)).toBe(expectedText);
});
