import { getCalendarDates } from './calendar';

it.each([
  [1, '2026-12-21', '2027-01-24'],
  [0, '2026-12-20', '2027-01-23'],
])('with first weekday %i, spans %s to %s on 2027-01-08', (weekStart, firstDate, lastDate) => {
  const dates = getCalendarDates('2027-01-08', weekStart);

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

it.each([0, 1, 2, 3, 4, 5, 6])('with first weekday %i, has today in row 3', (weekStart) => {
  expect(getCalendarDates('2027-01-08', weekStart).slice(14, 21)).toContain('2027-01-08');
});

it.each(['2027-03-14', '2027-11-07', '2028-02-29'])('has 35 distinct dates around %s', (date) => {
  expect(new Set(getCalendarDates(date, 1)).size).toBe(35);
});
