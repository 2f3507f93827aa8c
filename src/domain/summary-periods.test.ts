import { getPeriodRanges } from './summary-periods';

const CYCLE_RANGE = { startDate: '2027-02-01', endDate: '2027-02-10' };

it('spans 28 days on each side of the cycle', () => {
  expect(getPeriodRanges(CYCLE_RANGE, '2027-06-01')).toEqual({
    before: { startDate: '2027-01-04', endDate: '2027-01-31' },
    during: { startDate: '2027-02-01', endDate: '2027-02-10' },
    after: { startDate: '2027-02-11', endDate: '2027-03-10' },
  });
});

it('ends the period of a running cycle today', () => {
  expect(getPeriodRanges(CYCLE_RANGE, '2027-02-05')).toMatchObject({
    during: { startDate: '2027-02-01', endDate: '2027-02-05' },
    after: null,
  });
});

it('has only the period before for a cycle that starts soon', () => {
  expect(getPeriodRanges(CYCLE_RANGE, '2027-01-08')).toEqual({
    before: { startDate: '2027-01-04', endDate: '2027-01-08' },
    during: null,
    after: null,
  });
});
