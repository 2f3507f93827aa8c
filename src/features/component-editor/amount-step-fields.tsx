import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getDayNumber } from '@/domain/cycle';
import { addDays, countDaysInRange, type DateRange, type LocalDate } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { AddRow } from '@/ui/add-row';
import { Badge } from '@/ui/badge';
import { FieldError } from '@/ui/field-error';
import { IconButton } from '@/ui/icon-button';
import { NumberInput } from '@/ui/number-input';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import type { ComponentFormControl } from './component-form';

interface StepStatus {
  dateText: string | null;
  isCurrent: boolean;
}

function StepCaption({ dateText, isCurrent }: StepStatus): ReactElement | null {
  if (dateText === null) {
    return null;
  }
  const label = isCurrent ? `${dateText}, current step` : dateText;
  return (
    <View accessible role="group" aria-label={label} style={styles.caption}>
      <Text variant="secondary" color="textSecondary">
        {dateText}
      </Text>
      {isCurrent && <Badge title="Current" tone="accent" />}
    </View>
  );
}

interface StepRowProps extends StepStatus {
  control: ComponentFormControl;
  index: number;
  onRemove: () => void;
}

function StepRow({ control, index, onRemove, ...status }: StepRowProps): ReactElement {
  const unit = useWatch({ control, name: 'unit' });
  const { error: dayError, ...dayField } = useTextField(control, `amountSteps.${index}.startDay`);
  const { error: amountError, ...amountField } = useTextField(
    control,
    `amountSteps.${index}.amount`,
  );
  // The starting amount is step 1.
  const stepName = `step ${index + 2}`;

  return (
    <View style={styles.step}>
      <View style={styles.controls}>
        <View style={styles.fields}>
          <NumberInput
            label={`First day of ${stepName}`}
            inputMode="numeric"
            prefix="From day"
            {...dayField}
          />
          <NumberInput label={`Amount of ${stepName}`} suffix={unit} {...amountField} />
        </View>
        <IconButton icon={X} label={`Remove ${stepName}`} variant="plainMuted" onPress={onRemove} />
      </View>
      <StepCaption {...status} />
      <FieldError message={dayError ?? amountError} />
    </View>
  );
}

interface AmountStepFieldsProps {
  control: ComponentFormControl;
  /** The component's first and last day; null while its schedule is invalid. */
  range: DateRange | null;
  today: LocalDate;
}

export function AmountStepFields({ control, range, today }: AmountStepFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { fields: steps, append, remove } = useFieldArray({ control, name: 'amountSteps' });
  const [amount, unit, stepValues] = useWatch({ control, name: ['amount', 'unit', 'amountSteps'] });
  const startDays = [1, ...stepValues.map((step) => Number(step.startDay))];

  function getStepStatus(startDay = 0): StepStatus {
    const lastDay = range ? countDaysInRange(range) : 0;
    if (!range || !Number.isInteger(startDay) || startDay < 1 || startDay > lastDay) {
      return { dateText: null, isCurrent: false };
    }
    const currentDay = getDayNumber(range.startDate, today);
    const currentStartDay = Math.max(...startDays.filter((day) => day <= currentDay));
    return {
      dateText: formatter.formatUnambiguousDate(addDays(range.startDate, startDay - 1), today),
      isCurrent: currentDay <= lastDay && startDay === currentStartDay,
    };
  }

  return (
    <>
      {steps.length > 0 && <SectionHeader title="Amount steps" />}
      <RowGroup>
        {steps.length > 0 && (
          <View style={styles.step}>
            <View style={[styles.fields, styles.firstStep]}>
              <Text variant="bodyStrong">From day 1</Text>
              <Text variant="bodyStrong">{amount === '' ? 'Not set' : `${amount} ${unit}`}</Text>
            </View>
            <StepCaption {...getStepStatus(1)} />
          </View>
        )}
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            control={control}
            index={index}
            onRemove={() => remove(index)}
            {...getStepStatus(startDays[index + 1])}
          />
        ))}
        <AddRow
          title="Change the amount later"
          onPress={() => append({ startDay: '', amount: '' })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  fields: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  firstStep: { paddingVertical: spacing.xs, paddingRight: sizes.touchTarget + spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
