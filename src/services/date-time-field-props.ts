import type { LocalDate } from '@/domain/dates';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessibility label, such as "Start date". */
  label: string;
  /** A `LocalDate` in date mode and a `LocalTime` in time mode. */
  value: string;
  /** `value` formatted for the user. */
  displayText: string;
  onChange: (value: string) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}
