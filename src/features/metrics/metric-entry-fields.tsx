import { memo, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { findLatestMetricEntry } from '@/db/metric-entries';
import type { LocalDate } from '@/domain/dates';
import type { MetricType } from '@/domain/metric';
import type { MetricUnit } from '@/domain/metric-units';
import { EntryDateField } from '@/features/log-entries/entry-date-field';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { FieldRow } from '@/ui/field-row';
import { HeroNumberField } from '@/ui/hero-number-field';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { useTextField } from '@/ui/use-text-field';

import { formatMetricValue } from './metric-text';

export interface MetricFormValues {
  value: string;
  date: LocalDate;
}

export interface MetricFormOutput {
  /** In the displayed unit. */
  value: number;
  date: LocalDate;
}

type MetricFormControl = Control<MetricFormValues, unknown, MetricFormOutput>;

interface LastValueProps {
  type: MetricType;
  unit: MetricUnit;
  date: LocalDate;
}

function LastValue({ type, unit, date }: LastValueProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const lastEntry = useDatabaseQuery(findLatestMetricEntry, type.id, date);

  return (
    <Text variant="secondary" color="textSecondary">
      {lastEntry
        ? `Last: ${formatMetricValue(lastEntry.valueSI, unit, formatter)} · ${formatter.formatRelativeDate(lastEntry.date, today)}`
        : 'No earlier entry'}
    </Text>
  );
}

interface ValueFieldProps {
  control: MetricFormControl;
  type: MetricType;
  unit: MetricUnit;
  isNew: boolean;
}

export const ValueField = memo(function ValueField({
  control,
  type,
  unit,
  isNew,
}: ValueFieldProps): ReactElement {
  const field = useTextField(control, 'value');
  const date = useWatch({ control, name: 'date' });

  return (
    <HeroNumberField
      label={type.name}
      aria-label={`${type.name} value`}
      suffix={unit.symbol}
      autoFocus={isNew}
      {...field}
    >
      {isNew && <LastValue type={type} unit={unit} date={date} />}
    </HeroNumberField>
  );
});

export const DateRow = memo(function DateRow({
  control,
}: {
  control: MetricFormControl;
}): ReactElement {
  const { value, onChange } = useController({ control, name: 'date' }).field;

  return (
    <RowGroup>
      <FieldRow title="Date">
        <EntryDateField value={value} onChange={onChange} />
      </FieldRow>
    </RowGroup>
  );
});
