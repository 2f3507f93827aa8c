import { useLocalSearchParams } from 'expo-router';
import Joi from 'joi';
import { useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  deleteMetricEntry,
  findLatestMetricEntry,
  findMetricEntry,
  saveMetricEntry,
} from '@/db/metric-entries';
import { listMetricTypes } from '@/db/metric-types';
import type { LocalDate } from '@/domain/dates';
import { createNumberTextSchema, localDateSchema } from '@/domain/field-schemas';
import type { MetricEntry, MetricType } from '@/domain/metric';
import {
  convertFromSI,
  convertToSI,
  createTypedValueSchema,
  type MetricUnit,
} from '@/domain/metric-units';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { EntryDateField } from '@/features/log-entries/entry-date-field';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry, type RouteEntry } from '@/features/log-entries/use-route-entry';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { HeroNumberField } from '@/ui/hero-number-field';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTextField } from '@/ui/use-text-field';

import { formatMetricValue } from './metric-text';
import { MetricTypeChips } from './metric-type-chips';
import { resolveMetricType, selectedMetricTypeIdAtom } from './selected-metric-type';
import { useMetricUnit } from './use-metric-unit';

interface FormValues {
  value: string;
  date: LocalDate;
}

interface FormOutput {
  /** In the displayed unit. */
  value: number;
  date: LocalDate;
}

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

function MetricEntryForm({ entryId, entry, defaultDate }: RouteEntry<MetricEntry>): ReactElement {
  const parameters = useLocalSearchParams<{ type?: string }>();
  const formatter = useFormatter();
  const types = useDatabaseQuery(listMetricTypes);
  const [type, setType] = useState(resolveMetricType(types, entry?.typeId ?? parameters.type));
  const unit = useMetricUnit(type);
  const setSelectedTypeId = useSetAtom(selectedMetricTypeIdAtom);
  const confirmDeletion = useEntryDeletion(deleteMetricEntry, 'Entry');
  const writeEntry = useDatabaseMutation(saveMetricEntry, {
    successMessage: 'Entry saved',
    isSingleUse: true,
  });

  const savedValue = entry && convertFromSI(entry.valueSI, unit);
  const typedValueSchema = createTypedValueSchema(type, unit, formatter.locale.decimalSeparator);
  // Rounding can put `savedValue` outside the limits: the minimum of 10 cm reads 3.9 in.
  const valueSchema =
    savedValue === undefined ? typedValueSchema : typedValueSchema.allow(savedValue);
  const { control, formState, clearErrors, handleSubmit } = useSchemaForm<FormValues, FormOutput>(
    Joi.object({ value: createNumberTextSchema(valueSchema), date: localDateSchema }),
    {
      value: savedValue === undefined ? '' : formatter.formatNumber(savedValue),
      date: entry?.date ?? defaultDate,
    },
  );
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const valueField = useTextField(control, 'value');
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;

  function selectType(newType: MetricType): void {
    setType(newType);
    clearErrors();
  }

  function submitEntry({ value }: FormOutput): void {
    // The field can hold a rounded conversion, which must not replace the stored value.
    const valueSI = entry && value === savedValue ? entry.valueSI : convertToSI(value, unit);
    if (writeEntry({ id: entryId, typeId: type.id, date, valueSI }).isSuccess) {
      setSelectedTypeId(type.id);
      closeWithoutPrompt();
    }
  }

  return (
    <Sheet
      title={entry ? 'Edit entry' : 'New entry'}
      footer={<Button title="Save" onPress={() => void handleSubmit(submitEntry)()} />}
    >
      {!entry && <MetricTypeChips types={types} selectedType={type} onSelect={selectType} />}
      <HeroNumberField
        label={type.name}
        aria-label={`${type.name} value`}
        suffix={unit.symbol}
        autoFocus={!entry}
        {...valueField}
      >
        {!entry && <LastValue type={type} unit={unit} date={date} />}
      </HeroNumberField>
      <RowGroup>
        <FieldRow title="Date">
          <EntryDateField value={date} onChange={setDate} />
        </FieldRow>
      </RowGroup>
      {entry && (
        <Button
          title="Delete entry"
          variant="plainDanger"
          onPress={() =>
            confirmDeletion({
              entryId,
              description: `the entry of ${formatMetricValue(entry.valueSI, unit, formatter)} from “${type.name}”`,
              onDeleted: closeWithoutPrompt,
            })
          }
        />
      )}
    </Sheet>
  );
}

/** A new entry starts on the metric in the route's `type`, or else on Weight. */
export function MetricEntrySheet(): ReactElement {
  const routeEntry = useRouteEntry(findMetricEntry);
  return routeEntry ? <MetricEntryForm {...routeEntry} /> : <MissingScreen />;
}
