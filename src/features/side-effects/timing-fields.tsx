import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { combineDateAndTime, getDatePart, getTimePart } from '@/domain/dates';
import { TimeField } from '@/features/forms/date-time-fields';
import { EntryDateField } from '@/features/log-entries/entry-date-field';
import { FieldRow } from '@/ui/field-row';
import { NumberInput } from '@/ui/number-input';
import { RowGroup } from '@/ui/row-group';
import { SwitchRow } from '@/ui/switch-row';
import { useTextField } from '@/ui/use-text-field';

import type { SideEffectFormControl } from './side-effect-form';

const PART_PROPS = { inputMode: 'numeric', placeholder: '–' } as const;

function DurationRow({ control }: { control: SideEffectFormControl }): ReactElement {
  const { error: daysError, ...daysField } = useTextField(control, 'days');
  const { error: hoursError, ...hoursField } = useTextField(control, 'hours');
  const { error: minutesError, ...minutesField } = useTextField(control, 'minutes');

  return (
    <FieldRow title="Lasted" error={daysError ?? hoursError ?? minutesError}>
      <NumberInput label="Days" suffix="d" {...PART_PROPS} {...daysField} />
      <NumberInput label="Hours" suffix="h" {...PART_PROPS} {...hoursField} />
      <NumberInput label="Minutes" suffix="min" {...PART_PROPS} {...minutesField} />
    </FieldRow>
  );
}

export const TimingFields = memo(function TimingFields({
  control,
}: {
  control: SideEffectFormControl;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'startedAt' });
  const { value: startedAt, onChange: setStartedAt, ref: errorRef } = field;
  const { value: isOngoing, onChange: setIsOngoing } = useController({
    control,
    name: 'ongoing',
  }).field;
  const date = getDatePart(startedAt);
  const time = getTimePart(startedAt);

  return (
    <RowGroup>
      <FieldRow title="Started" error={fieldState.error?.message} errorRef={errorRef}>
        <EntryDateField
          value={date}
          onChange={(newDate) => setStartedAt(combineDateAndTime(newDate, time))}
        />
        <TimeField
          label="Time"
          value={time}
          onChange={(newTime) => setStartedAt(combineDateAndTime(date, newTime))}
        />
      </FieldRow>
      <SwitchRow title="Still going on" value={isOngoing} onChange={setIsOngoing} />
      {!isOngoing && <DurationRow control={control} />}
    </RowGroup>
  );
});
