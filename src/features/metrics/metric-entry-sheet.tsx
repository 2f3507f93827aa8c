import { useLocalSearchParams } from 'expo-router';
import Joi from 'joi';
import { useSetAtom } from 'jotai';
import { useCallback, useState, type ReactElement } from 'react';

import { deleteMetricEntry, findMetricEntry, saveMetricEntry } from '@/db/metric-entries';
import { listMetricTypes } from '@/db/metric-types';
import { createNumberTextSchema, localDateSchema } from '@/domain/field-schemas';
import type { MetricEntry, MetricType } from '@/domain/metric';
import { convertFromSI, convertToSI, createTypedValueSchema } from '@/domain/metric-units';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry, type RouteEntry } from '@/features/log-entries/use-route-entry';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { Sheet } from '@/ui/sheet';

import {
  DateRow,
  ValueField,
  type MetricFormOutput,
  type MetricFormValues,
} from './metric-entry-fields';
import { formatMetricValue } from './metric-text';
import { MetricTypeChips } from './metric-type-chips';
import { resolveMetricType, selectedMetricTypeIdAtom } from './selected-metric-type';
import { useMetricUnit } from './use-metric-unit';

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
  const { control, formState, clearErrors, handleSubmit } = useSchemaForm<
    MetricFormValues,
    MetricFormOutput
  >(Joi.object({ value: createNumberTextSchema(valueSchema), date: localDateSchema }), {
    value: savedValue === undefined ? '' : formatter.formatNumber(savedValue),
    date: entry?.date ?? defaultDate,
  });
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);

  const selectType = useCallback(
    (newType: MetricType) => {
      setType(newType);
      clearErrors();
    },
    [clearErrors],
  );

  function submitEntry({ value, date }: MetricFormOutput): void {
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
      <ValueField control={control} type={type} unit={unit} isNew={!entry} />
      <DateRow control={control} />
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
