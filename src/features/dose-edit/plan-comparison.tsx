import { memo, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '@/domain/amount';
import { combineDateAndTime, getDatePart, getLaterDate, getTimePart } from '@/domain/dates';
import { getDoseDate, type DoseDetail } from '@/domain/dose';
import type { Now } from '@/domain/time';
import { DateField, TimeField } from '@/features/forms/date-time-fields';
import { useFormatter } from '@/state/formatter-context';
import { FieldError } from '@/ui/field-error';
import { NumberInput } from '@/ui/number-input';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import { getTakenAtError, type DoseFormOutput, type DoseFormValues } from './dose-form';

const TITLE_COLUMN_WIDTH = '25%';

interface ComparisonRowProps {
  title: string;
  plannedText: string | null;
  error?: string;
  children: ReactNode;
}

function ComparisonRow({ title, plannedText, error, children }: ComparisonRowProps): ReactElement {
  return (
    <View style={styles.rowFrame}>
      <View style={styles.row}>
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.planned}
        >
          {plannedText}
        </Text>
        <View style={styles.actual}>{children}</View>
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

interface AmountRowProps {
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
  unit: Unit;
  plannedText: string | null;
}

function AmountRow({ control, unit, plannedText }: AmountRowProps): ReactElement {
  const { error, ...field } = useTextField(control, 'amount');

  return (
    <ComparisonRow title="Amount" plannedText={plannedText} error={error}>
      <NumberInput label="Amount taken" suffix={unit} {...field} />
    </ComparisonRow>
  );
}

interface PlanComparisonProps {
  dose: DoseDetail;
  now: Now;
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
}

/** The fields of a taken dose, each beside its planned value. */
export const PlanComparison = memo(function PlanComparison({
  dose,
  now,
  control,
}: PlanComparisonProps): ReactElement {
  const formatter = useFormatter();
  const { value: takenAt, onChange: setTakenAt } = useController({
    control,
    name: 'takenAt',
  }).field;
  const date = getDatePart(takenAt);
  const time = getTimePart(takenAt);
  const hasPlan = dose.origin !== 'unplanned';

  return (
    <RowGroup>
      <View>
        {hasPlan && (
          <View style={styles.columnTitles}>
            <View style={styles.title} />
            <Text variant="caption" color="textSecondary" style={styles.planned}>
              Planned
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.actualTitle}>
              Actual
            </Text>
          </View>
        )}
        <AmountRow
          control={control}
          unit={dose.unit}
          plannedText={hasPlan ? formatter.formatAmount(dose.plannedAmount, dose.unit) : null}
        />
      </View>
      <ComparisonRow
        title="Date"
        plannedText={hasPlan ? formatter.formatUnambiguousDate(getDoseDate(dose), now.date) : null}
      >
        <DateField
          label="Date taken"
          value={date}
          maximumDate={getLaterDate(now.date, date)}
          onChange={(newDate) => setTakenAt(combineDateAndTime(newDate, time))}
        />
      </ComparisonRow>
      <ComparisonRow
        title="Time"
        plannedText={hasPlan ? formatter.formatTime(getTimePart(dose.scheduledAt)) : null}
        error={getTakenAtError(dose.actualAt, takenAt, now)}
      >
        <TimeField
          label="Time taken"
          value={time}
          onChange={(newTime) => setTakenAt(combineDateAndTime(date, newTime))}
        />
      </ComparisonRow>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  columnTitles: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  actualTitle: { paddingRight: spacing.md },
  rowFrame: { paddingHorizontal: spacing.lg },
  // A field that does not fit goes below, so that the planned number is never split.
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { minWidth: TITLE_COLUMN_WIDTH },
  planned: { flexGrow: 1 },
  actual: { maxWidth: '100%', marginLeft: 'auto' },
  error: { paddingBottom: spacing.md },
});
