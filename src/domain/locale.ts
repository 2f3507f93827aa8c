import type { Weekday } from './dates';

export interface Locale {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  usesMetricSystem: boolean;
}
