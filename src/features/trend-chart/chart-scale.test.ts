import fc from 'fast-check';

import { findNearestDate, getDateX, getValueTicks } from './chart-scale';

it('positions dates in proportion to time', () => {
  const scale = { range: { startDate: '2027-01-01', endDate: '2027-01-11' }, width: 116 };

  const positions = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => getDateX(scale, date));

  expect(positions).toEqual([8, 18, 108]);
});

it('finds the date nearest to a position', () => {
  const dates = [
    { date: '2027-01-01', x: 8 },
    { date: '2027-01-11', x: 108 },
    { date: '2027-01-02', x: 18 },
  ];

  expect(findNearestDate(dates, 60)).toBe('2027-01-02');
});

it.each([
  [
    [182.4, 187.3],
    [182, 184, 186, 188],
  ],
  [
    [18.2, 19.1],
    [18, 18.5, 19, 19.5],
  ],
  [[233], [230, 232, 234, 236]],
  [[0], [0, 0.5, 1]],
])('encloses %j in the ticks %j', (values, expectedTicks) => {
  expect(getValueTicks(values)).toEqual(expectedTicks);
});

it('encloses any values', () => {
  const value = fc.integer({ min: 0, max: 1e9 }).map((thousandths) => thousandths / 1000);

  const property = fc.property(fc.array(value, { minLength: 1 }), (values) => {
    const ticks = getValueTicks(values);
    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
