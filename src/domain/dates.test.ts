import {
  addDays,
  addMinutes,
  countDaysInRange,
  getWallClockTime,
  getWeekday,
  isDateInRange,
  listWeekdays,
} from './dates';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-15', -2, '2027-03-13'],
])('adds to %s a day count of %i', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('adds minutes across midnight', () => {
  expect(addMinutes('2027-02-10T00:10', -30)).toBe('2027-02-09T23:40');
});

it.each([
  ['2027-01-10', 0],
  ['2027-01-09', 6],
  ['1969-12-22', 1],
])('numbers the weekday of %s as %i', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

it('lists the weekdays from the first weekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

it('reads a timestamp as it was recorded', () => {
  expect(getWallClockTime('2027-02-10T08:04:00+09:00')).toBe('2027-02-10T08:04');
});

describe('the range from 02-04 to 02-06', () => {
  const range = { startDate: '2027-02-04', endDate: '2027-02-06' };

  it.each([
    ['2027-02-03', false],
    ['2027-02-04', true],
    ['2027-02-06', true],
    ['2027-02-07', false],
  ])('contains %s: %s', (date, expected) => {
    expect(isDateInRange(date, range)).toBe(expected);
  });

  it('has three days', () => {
    expect(countDaysInRange(range)).toBe(3);
  });
});
