import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { addDays, getWeekday, type LocalDate } from '@/domain/dates';
import type { Dose } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { getFirstWholeDate } from '@/domain/frequency-change';
import { formatWeekdays } from '@/domain/plan-text';
import { listWeekOffsets } from '@/domain/schedule';
import type { Now } from '@/domain/time';
import { DateField } from '@/features/forms/date-time-fields';
import { useFormatter } from '@/state/formatter-context';
import { Chip, ChipGroup } from '@/ui/chip';
import { FieldError } from '@/ui/field-error';
import { FieldRow } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { spacing } from '@/ui/tokens';

import type { ComponentFormControl, FrequencyChoice } from './component-form';
import { CountRow } from './count-row';
import type { SchedulePreview } from './schedule-preview';
import { StartWeekdayPicker, WeekdayPicker } from './weekday-picker';

const CHOICES: { choice: FrequencyChoice; title: string }[] = [
  { choice: 'daily', title: 'Daily' },
  { choice: 'weekly', title: 'Weekly' },
  { choice: 'weekdays', title: 'Set days' },
  { choice: 'everyNDays', title: 'Every few days' },
  { choice: 'timesPerWeek', title: 'Times a week' },
  { choice: 'intermittent', title: 'On and off' },
];

function formatBlocker(blocker: Dose, formatter: Formatter, today: LocalDate): string {
  const timeText = formatter.formatInlineDateTime(blocker.scheduledAt, today);
  const reason =
    blocker.state === 'pending'
      ? `A dose was moved to ${timeText}`
      : `The dose for ${timeText} is already ${blocker.state}`;
  return `${reason}. Undo that, or wait until it has passed, to change the schedule.`;
}

function formatResultingWeekdays(
  { component, anchorDate }: SchedulePreview,
  formatter: Formatter,
): string {
  const offsets = listWeekOffsets(component.timesPerWeek ?? 1);
  const weekdays = offsets.map((offset) => getWeekday(addDays(anchorDate, offset)));
  return formatWeekdays(weekdays, formatter);
}

interface ChoiceChipsProps {
  selectedChoice: FrequencyChoice;
  onSelect: (choice: FrequencyChoice) => void;
}

const ChoiceChips = memo(function ChoiceChips({
  selectedChoice,
  onSelect,
}: ChoiceChipsProps): ReactElement {
  return (
    <ChipGroup>
      {CHOICES.map(({ choice, title }) => (
        <Chip
          key={choice}
          title={title}
          isSelected={choice === selectedChoice}
          onPress={() => onSelect(choice)}
        />
      ))}
    </ChipGroup>
  );
});

interface FrequencyFieldsProps {
  control: ComponentFormControl;
  preview: SchedulePreview | null;
  now: Now;
  onChooseAnchorDate: (date: LocalDate) => void;
}

export function FrequencyFields({
  control,
  preview,
  now,
  onChooseAnchorDate,
}: FrequencyFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { field } = useController({ control, name: 'frequencyChoice' });
  const { value: selectedChoice, onChange: setChoice, ref: errorRef } = field;
  const repeatsWeekly = selectedChoice === 'weekly' || selectedChoice === 'timesPerWeek';
  const canChooseWeekday = selectedChoice === 'weekly' && !preview?.hasStarted;

  return (
    <RowGroup>
      <View style={styles.choices}>
        <ChoiceChips selectedChoice={selectedChoice} onSelect={setChoice} />
        <FieldError
          ref={errorRef}
          message={preview?.blocker && formatBlocker(preview.blocker, formatter, now.date)}
        />
      </View>
      {selectedChoice === 'weekdays' && <WeekdayPicker control={control} />}
      {selectedChoice === 'everyNDays' && (
        <CountRow control={control} name="everyN" title="Every" noun="day" />
      )}
      {selectedChoice === 'timesPerWeek' && (
        <CountRow control={control} name="timesPerWeek" title="Each week" noun="time" />
      )}
      {selectedChoice === 'intermittent' && (
        <CountRow control={control} name="activeDayCount" title="On for" noun="day" />
      )}
      {selectedChoice === 'intermittent' && (
        <CountRow control={control} name="inactiveDayCount" title="Then off for" noun="day" />
      )}
      {preview && canChooseWeekday && (
        <StartWeekdayPicker
          control={control}
          firstDate={preview.anchorDate}
          startOffsetDays={preview.component.startOffsetDays}
          today={now.date}
        />
      )}
      {preview?.nextDose && (
        <FieldRow title="Next dose" hint="Choose another day, and later doses follow it.">
          <DateField
            label="Next dose"
            value={preview.nextDose.date}
            minimumDate={preview.nextDose.minimumDate}
            onChange={onChooseAnchorDate}
          />
        </FieldRow>
      )}
      {preview?.shiftBlocker && (
        <ListRow
          title="Next dose"
          subtitle={formatBlocker(preview.shiftBlocker, formatter, now.date)}
        />
      )}
      {preview && !preview.blocker && !preview.nextDose && repeatsWeekly && !canChooseWeekday && (
        <ListRow title="Falls on" value={formatResultingWeekdays(preview, formatter)} />
      )}
      {preview?.hasNewAnchor && (
        <FieldRow title="New schedule starts">
          <DateField
            label="New schedule starts"
            value={preview.anchorDate}
            minimumDate={getFirstWholeDate(preview.component.timesOfDay, now)}
            onChange={onChooseAnchorDate}
          />
        </FieldRow>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
