import { memo, type ReactElement } from 'react';

import {
  combineDateAndTime,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { FieldRow } from '@/ui/field-row';
import { RowGroup } from '@/ui/row-group';

import { DateField, TimeField } from './date-time-fields';

interface DateTimeRowsProps {
  value: LocalDateTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  error?: string;
  onChange: (value: LocalDateTime) => void;
}

export const DateTimeRows = memo(function DateTimeRows({
  value,
  error,
  onChange,
  ...limits
}: DateTimeRowsProps): ReactElement {
  const date = getDatePart(value);
  const time = getTimePart(value);

  return (
    <RowGroup>
      <FieldRow title="Date">
        <DateField
          label="Date"
          value={date}
          onChange={(newDate) => onChange(combineDateAndTime(newDate, time))}
          {...limits}
        />
      </FieldRow>
      <FieldRow title="Time" error={error}>
        <TimeField
          label="Time"
          value={time}
          onChange={(newTime) => onChange(combineDateAndTime(date, newTime))}
        />
      </FieldRow>
    </RowGroup>
  );
});
