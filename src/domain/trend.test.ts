import { averageByMonth, getAverageValue, getTrendRange } from './trend';

it.each([
  [30, '2027-03-02'],
  [90, '2027-01-01'],
  ['all', '2025-06-15'],
] as const)('starts the period %s that ends on March 31 on %s', (period, startDate) => {
  expect(getTrendRange(period, '2027-03-31', '2025-06-15')).toEqual({
    startDate,
    endDate: '2027-03-31',
  });
});

it('spans a week for all days if the only entry is from today', () => {
  expect(getTrendRange('all', '2027-03-31', '2027-03-31').startDate).toBe('2027-03-25');
});

it('rounds an average of 5.45 up', () => {
  const points = [
    { date: '2027-01-01', value: 5.1 },
    { date: '2027-01-02', value: 5.8 },
  ];

  expect(getAverageValue(points)).toBe(5.5);
});

it('averages each month on the date of its middle entry', () => {
  const points = [
    { date: '2027-01-02', value: 3 },
    { date: '2027-01-10', value: 4 },
    { date: '2027-01-31', value: 4 },
    { date: '2027-02-01', value: 1 },
  ];

  expect(averageByMonth(points)).toEqual([
    { date: '2027-01-10', value: 3.7 },
    { date: '2027-02-01', value: 1 },
  ]);
});
