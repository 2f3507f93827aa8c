import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { countRecordedDoses } from '@/db/cycle-doses';
import { getDayNumber } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import type { StartDateChange } from '@/domain/start-date-change';
import { DateField } from '@/features/forms/date-time-fields';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { FieldRow } from '@/ui/field-row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { TextFieldRow } from '@/ui/text-field-row';
import { useTextField } from '@/ui/use-text-field';

import type { CycleFormControl } from './cycle-form';
import { getNameForStartDate } from './cycle-name';

interface CycleFieldsProps {
  control: CycleFormControl;
  cycleId: string;
  today: LocalDate;
  onStartDateChange?: (change: StartDateChange) => void;
}

export const CycleFields = memo(function CycleFields({
  control,
  cycleId,
  today,
  onStartDateChange,
}: CycleFieldsProps): ReactElement {
  const formatter = useFormatter();
  const nameField = useTextField(control, 'name');
  const { value: startDate, onChange: setStartDate } = useController({
    control,
    name: 'startDate',
  }).field;
  const isStartFixed = useDatabaseQuery(countRecordedDoses, cycleId) > 0;

  function changeStartDate(newDate: LocalDate): void {
    const name = getNameForStartDate({ name: nameField.value, startDate }, newDate, formatter);
    nameField.onChangeText(name);
    setStartDate(newDate);
    onStartDateChange?.({ previousStartDate: startDate, startDate: newDate });
  }

  return (
    <RowGroup>
      <TextFieldRow label="Name" selectTextOnFocus {...nameField} />
      {isStartFixed ? (
        <FieldRow title="Starts" hint="The start date is fixed, because doses are logged.">
          <Text color="textSecondary">{formatter.formatUnambiguousDate(startDate, today)}</Text>
        </FieldRow>
      ) : (
        <FieldRow
          title="Starts"
          hint={startDate < today ? `Today is day ${getDayNumber(startDate, today)}` : undefined}
        >
          <DateField label="Start date" value={startDate} onChange={changeStartDate} />
        </FieldRow>
      )}
    </RowGroup>
  );
});
