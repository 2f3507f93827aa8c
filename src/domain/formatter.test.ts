import { Formatter } from './formatter';
import { formatCount } from './plural';

const TODAY = '2027-01-08';
const usFormatter = new Formatter({
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
  usesMetricSystem: false,
});

function createFormatter(overrides) {
  return new Formatter({ ...usFormatter.locale, ...overrides });
}

describe('dates', () => {
  it.each([
    ['monthDay', 'Jan 8'],
    ['monthDayYear', 'Jan 8, 2027'],
    ['short', 'Fri, Jan 8'],
    ['long', 'Friday, January 8'],
    ['monthYear', 'January 2027'],
  ] as const)('formats the style %s as "%s"', (style, expected) => {
    expect(usFormatter.formatDate(TODAY, style)).toBe(expected);
  });

  it('follows the date order of the locale', () => {
    expect(createFormatter({ languageTag: 'en-GB' }).formatDate(TODAY, 'monthDay')).toBe('8 Jan');
  });

  it('uses the Gregorian calendar in a locale that defaults to another', () => {
    const formatter = createFormatter({ languageTag: 'th-TH' });

    expect(formatter.formatDate(TODAY, 'monthDayYear')).toContain('2027');
  });

  it.each([
    ['2027-01-07', 'Yesterday'],
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-10', 'Sun, Jan 10'],
    ['2026-01-10', 'Jan 10, 2026'],
  ])('formats %s relative to today as "%s"', (date, expected) => {
    expect(usFormatter.formatRelativeDate(date, TODAY)).toBe(expected);
  });

  it.each([
    ['2026-12-21', '2027-01-31', 'Dec 21 – Jan 31'],
    ['2026-09-07', '2026-10-18', 'Sep 7 – Oct 18, 2026'],
    ['2027-02-04', '2027-02-04', 'Feb 4'],
  ])('formats the range from %s to %s as "%s"', (startDate, endDate, expected) => {
    expect(usFormatter.formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
  });

  it.each([
    ['2026-12-21', 'Mon, Dec 21'],
    ['2026-10-21', 'Oct 21, 2026'],
  ])('writes %s on 2027-01-08 as "%s"', (date, expected) => {
    expect(usFormatter.formatUnambiguousDate(date, '2027-01-08')).toBe(expected);
  });

  it('writes both years of a long range across New Year', () => {
    const range = { startDate: '2026-12-09', endDate: '2027-12-08' };

    expect(usFormatter.formatDateRange(range, TODAY)).toBe('Dec 9, 2026 – Dec 8, 2027');
  });

  it('names weekday 0 Sunday when the week starts on Monday', () => {
    expect(createFormatter({ firstWeekday: 1 }).formatWeekday(0, 'weekday')).toBe('Sunday');
  });
});

describe('times', () => {
  it.each([
    ['00:00', '12:00 AM'],
    ['08:05', '8:05 AM'],
    ['12:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('formats %s on a 12-hour clock as "%s"', (time, expected) => {
    expect(usFormatter.formatTime(time)).toBe(expected);
  });

  it('follows the 24-hour setting', () => {
    expect(createFormatter({ uses24HourClock: true }).formatTime('20:00')).toBe('20:00');
  });

  it('joins a relative date and a time', () => {
    expect(usFormatter.formatRelativeDateTime('2027-01-09T08:00', TODAY)).toBe('Tomorrow, 8:00 AM');
  });

  it.each([
    ['2027-01-09T08:00', 'tomorrow, 8:00 AM'],
    ['2027-01-11T08:00', 'Mon, Jan 11, 8:00 AM'],
  ])('formats %s inside a sentence as "%s"', (dateTime, expected) => {
    expect(usFormatter.formatInlineDateTime(dateTime, TODAY)).toBe(expected);
  });
});

describe('numbers', () => {
  it.each([
    [12345.678, 'mcg', '12345.678 mcg'],
    [1, 'units', '1 unit'],
    [10, 'units', '10 units'],
  ])('formats %d %s as "%s"', (amount, unit, expected) => {
    expect(usFormatter.formatAmount(amount, unit)).toBe(expected);
  });

  it('uses the decimal separator of the locale', () => {
    expect(createFormatter({ decimalSeparator: ',' }).formatAmount(0.125, 'mg')).toBe('0,125 mg');
  });

  it.each([
    [0, '0 doses'],
    [1, '1 dose'],
    [11, '11 doses'],
  ])('formats a count of %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'dose')).toBe(expected);
  });
});
