import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import {
  combineDateAndTime,
  convertFromUtcDate,
  convertToUtcDate,
  getDatePart,
  getEarlierDate,
  getLaterDate,
  getTimePart,
  type LocalDate,
  type LocalTime,
} from '@/domain/dates';
import type { DateTimeFieldProps } from '@/services/date-time-field-props';
import { useServices } from '@/services/services-context';
import { useColors } from '@/ui/theme';
import { ValueButton } from '@/ui/value-button';

// The picker takes a whole `Date`; these fill the half that its mode does not show.
const PLACEHOLDER_DATE = '2000-01-01';
const PLACEHOLDER_TIME = '12:00';

function createUtcDate(date: LocalDate, time: LocalTime): Date {
  return convertToUtcDate(combineDateAndTime(date, time));
}

export function NativeDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, label, value, displayText, onChange, minimumDate, maximumDate } = props;
  const { locale } = useServices();
  const colors = useColors();

  const pickerProps = {
    mode,
    value:
      mode === 'date'
        ? createUtcDate(value, PLACEHOLDER_TIME)
        : createUtcDate(PLACEHOLDER_DATE, value),
    // The limits include `value`, because a picker clamps it and would show another date.
    minimumDate:
      minimumDate === undefined
        ? undefined
        : createUtcDate(getEarlierDate(minimumDate, value), '00:00'),
    maximumDate:
      maximumDate === undefined
        ? undefined
        : createUtcDate(getLaterDate(maximumDate, value), '23:59'),
    // Wall-clock values travel in UTC fields, because Hermes keeps its old zone after travel.
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, utcDate: Date): void => {
      const dateTime = convertFromUtcDate(utcDate);
      onChange(mode === 'date' ? getDatePart(dateTime) : getTimePart(dateTime));
    },
  };

  function openDialog(): void {
    DateTimePickerAndroid.open({ ...pickerProps, is24Hour: locale.getLocale().uses24HourClock });
  }

  if (Platform.OS === 'android') {
    return <ValueButton label={label} text={displayText} onPress={openDialog} />;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={colors.accent}
      accessibilityLabel={label}
    />
  );
}
