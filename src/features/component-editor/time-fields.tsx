import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { MAX_TIMES_PER_DAY } from '@/domain/component';
import type { LocalTime } from '@/domain/dates';
import { TimeField } from '@/features/forms/date-time-fields';
import { Divider } from '@/ui/divider';
import { FieldRow } from '@/ui/field-row';
import { IconButton } from '@/ui/icon-button';

import type { ComponentFormControl } from './component-form';

/** An added time starts as the first of these that is not in use. */
const INITIAL_TIMES: LocalTime[] = ['20:00', '12:00', '16:00', '08:00'];

export const TimeFields = memo(function TimeFields({
  control,
}: {
  control: ComponentFormControl;
}): ReactElement[] {
  const { field, formState } = useController({ control, name: 'timesOfDay' });
  const { value: times, onChange: setTimes, ref: errorRef } = field;

  function addTime(): void {
    setTimes([...times, INITIAL_TIMES.find((time) => !times.includes(time))]);
  }

  function changeTime(changedIndex: number, newTime: LocalTime): void {
    setTimes(times.map((time, index) => (index === changedIndex ? newTime : time)));
  }

  function removeTime(removedIndex: number): void {
    setTimes(times.filter((_, index) => index !== removedIndex));
  }

  return times.map((time, index) => {
    const title = times.length === 1 ? 'Time' : `Time ${index + 1}`;
    return (
      <Fragment key={index}>
        {index > 0 && <Divider isInset />}
        <FieldRow
          title={title}
          error={formState.errors.timesOfDay?.[index]?.message}
          errorRef={index === 0 ? errorRef : undefined}
        >
          <TimeField
            label={title}
            value={time}
            onChange={(newTime) => changeTime(index, newTime)}
          />
          {index === 0 ? (
            <IconButton
              icon={Plus}
              label="Add a time"
              variant="tonal"
              disabled={times.length === MAX_TIMES_PER_DAY}
              onPress={addTime}
            />
          ) : (
            <IconButton
              icon={X}
              label={`Remove time ${index + 1}`}
              variant="plainMuted"
              onPress={() => removeTime(index)}
            />
          )}
        </FieldRow>
      </Fragment>
    );
  });
});
