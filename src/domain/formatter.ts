import {
  addDays,
  combineDateAndTime,
  convertToUtcDate,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  type Weekday,
} from './dates';
import { formatDecimal } from './decimal';
import type { Locale } from './locale';

const DATE_STYLES = {
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Jan 8 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, Jan 8 */
  medium: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** F */
  narrowWeekday: { weekday: 'narrow' },
  /** Fri */
  shortWeekday: { weekday: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = 'narrowWeekday' | 'shortWeekday' | 'weekday';

/** A longer range across New Year needs its years: "Dec 9 – Dec 8" reads as a mistake. */
const HALF_YEAR_DAYS = 183;
/** A date this close to today needs no year, even across New Year. */
const NEAR_DATE_DAYS = 45;
const REFERENCE_SUNDAY = '2023-01-01';
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Writes dates, times and numbers the way that the phone is set to. */
export class Formatter {
  readonly locale: Locale;
  // Constructing an `Intl.DateTimeFormat` takes milliseconds on Hermes, and each use is a native call.
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  private readonly dateTexts = new Map<string, string>();

  constructor(locale: Locale) {
    this.locale = locale;
  }

  formatDate(date: LocalDate, style: DateStyle): string {
    const cacheKey = `${date} ${style}`;
    const text =
      this.dateTexts.get(cacheKey) ??
      this.getDateFormat(style).format(convertToUtcDate(combineDateAndTime(date, '00:00')));
    this.dateTexts.set(cacheKey, text);
    return text;
  }

  /** Like `formatDate`, but a distant date in another year reads "Jan 8, 2025". */
  formatUnambiguousDate(date: LocalDate, today: LocalDate, style: DateStyle = 'short'): string {
    const isNear = Math.abs(countDaysBetween(today, date)) <= NEAR_DATE_DAYS;
    return this.formatDate(date, isNear || isSameYear(date, today) ? style : 'monthDayYear');
  }

  /** Returns "Today", "Tomorrow", "Yesterday" or the date. */
  formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
    return relativeName ?? this.formatUnambiguousDate(date, today);
  }

  /** Like `formatRelativeDate`, for the middle of a sentence: "tomorrow". */
  formatInlineDate(date: LocalDate, today: LocalDate): string {
    const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
    return relativeName?.toLowerCase() ?? this.formatUnambiguousDate(date, today);
  }

  /** Returns "Tomorrow, 8:00 AM". */
  formatRelativeDateTime(dateTime: LocalDateTime, today: LocalDate): string {
    const dateText = this.formatRelativeDate(getDatePart(dateTime), today);
    return `${dateText}, ${this.formatTime(getTimePart(dateTime))}`;
  }

  /** Returns "tomorrow, 8:00 AM". */
  formatInlineDateTime(dateTime: LocalDateTime, today: LocalDate): string {
    const dateText = this.formatInlineDate(getDatePart(dateTime), today);
    return `${dateText}, ${this.formatTime(getTimePart(dateTime))}`;
  }

  /** Returns "Dec 21 – Jan 31", with the year where the range would be ambiguous. */
  formatDateRange({ startDate, endDate }: DateRange, today: LocalDate): string {
    if (!isSameYear(startDate, endDate) && countDaysBetween(startDate, endDate) > HALF_YEAR_DAYS) {
      return `${this.formatDate(startDate, 'monthDayYear')} – ${this.formatDate(endDate, 'monthDayYear')}`;
    }
    const endText = this.formatUnambiguousDate(endDate, today, 'monthDay');
    if (startDate === endDate) {
      return endText;
    }
    return `${this.formatDate(startDate, 'monthDay')} – ${endText}`;
  }

  formatWeekday(weekday: Weekday, style: WeekdayStyle): string {
    return this.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** Returns "20:00" or "8:00 PM". */
  formatTime(time: LocalTime): string {
    if (this.locale.uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    const clockHour = hour % 12 === 0 ? 12 : hour % 12;
    return `${clockHour}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** Never rounds and never groups digits. */
  formatNumber(value: number): string {
    return formatDecimal(value, this.locale.decimalSeparator);
  }

  formatAmount(amount: number, unit: string): string {
    const unitText = amount === 1 && unit === 'units' ? 'unit' : unit;
    return `${this.formatNumber(amount)} ${unitText}`;
  }

  private getDateFormat(style: DateStyle): Intl.DateTimeFormat {
    const cachedFormat = this.dateFormats.get(style);
    if (cachedFormat) {
      return cachedFormat;
    }
    const dateFormat = new Intl.DateTimeFormat(this.locale.languageTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    this.dateFormats.set(style, dateFormat);
    return dateFormat;
  }
}
