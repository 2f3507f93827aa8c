import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { addDays, countDaysInRange, type DateRange, type LocalDate } from '@/domain/dates';
import { formatWeekNumber } from '@/domain/plan-text';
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
  /** Marks the step of the next dose, which is `Next` until its first day. */
  badgeTitle: 'Current' | 'Next' | null;
}

function StepCaption({ dateText, badgeTitle }: StepStatus): ReactElement | null {
  if (dateText === null) {
    return null;
  }
  const label = badgeTitle ? `${dateText}, ${badgeTitle.toLowerCase()} step` : dateText;
  return (
    <View accessible role="group" aria-label={label} style={styles.caption}>
      <Text variant="secondary" color="textSecondary">
        {dateText}
      </Text>
      {badgeTitle && <Badge title={badgeTitle} tone="accent" />}
    </View>
  );
}

interface StepRowProps extends StepStatus {
  control: ComponentFormControl;
  index: number;
  onRemove: (index: number) => void;
}

const StepRow = memo(function StepRow({
  control,
  index,
  onRemove,
  ...status
}: StepRowProps): ReactElement {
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
        <IconButton
          icon={X}
          label={`Remove ${stepName}`}
          variant="plainMuted"
          onPress={() => onRemove(index)}
        />
      </View>
      <StepCaption {...status} />
      <FieldError message={dayError ?? amountError} />
    </View>
  );
});

function StartingAmountInput({ control }: { control: ComponentFormControl }): ReactElement {
  const unit = useWatch({ control, name: 'unit' });
  const { ref, value, onChangeText } = useTextField(control, 'amount');
  return (
    <NumberInput
      ref={ref}
      label="Amount of step 1"
      suffix={unit}
      value={value}
      onChangeText={onChangeText}
    />
  );
}

interface AmountStepFieldsProps {
  control: ComponentFormControl;
  /** The component's first and last day; null while its schedule is invalid. */
  range: DateRange | null;
  /** The index in `amountSteps`; null while the starting amount applies. */
  currentStepIndex: number | null;
  /** Whether the step at `currentStepIndex` has a badge. */
  hasBadge: boolean;
  today: LocalDate;
}

export function AmountStepFields({
  control,
  range,
  currentStepIndex,
  hasBadge,
  today,
}: AmountStepFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { fields: steps, append, remove } = useFieldArray({ control, name: 'amountSteps' });
  const [amount, unit, stepValues] = useWatch({ control, name: ['amount', 'unit', 'amountSteps'] });
  const startDays = [1, ...stepValues.map((step) => Number(step.startDay))];
  const currentStartDay = currentStepIndex === null ? 1 : startDays[currentStepIndex + 1];
  const { errors } = useFormState({ control, name: 'amount' });

  function getStepStatus(startDay = 0): StepStatus {
    const lastDay = range ? countDaysInRange(range) : 0;
    if (!range || !Number.isInteger(startDay) || startDay < 1 || startDay > lastDay) {
      return { dateText: null, badgeTitle: null };
    }
    const date = addDays(range.startDate, startDay - 1);
    const badgeTitle = date > today ? 'Next' : 'Current';
    return {
      dateText: `${formatWeekNumber(startDay)} · ${formatter.formatUnambiguousDate(date, today)}`,
      badgeTitle: hasBadge && startDay === currentStartDay ? badgeTitle : null,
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
              {currentStepIndex === null ? (
                <Text variant="bodyStrong" style={styles.startingAmount}>
                  {amount === '' ? 'Not set' : `${amount} ${unit}`}
                </Text>
              ) : (
                <StartingAmountInput control={control} />
              )}
            </View>
            <StepCaption {...getStepStatus(1)} />
            {currentStepIndex !== null && <FieldError message={errors.amount?.message} />}
          </View>
        )}
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            control={control}
            index={index}
            onRemove={remove}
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
  firstStep: { alignItems: 'center', paddingRight: sizes.touchTarget },
  startingAmount: { paddingVertical: spacing.xs, paddingRight: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
