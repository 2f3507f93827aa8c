import Joi from 'joi';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  countMetricEntries,
  deleteMetricType,
  findCustomMetricType,
  listMetricTypes,
  saveMetricType,
} from '@/db/metric-types';
import { nameSchema } from '@/domain/field-schemas';
import { isMetricNameTaken, UNIT_KINDS, type MetricType } from '@/domain/metric';
import { formatCount } from '@/domain/plural';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry, type RouteEntry } from '@/features/log-entries/use-route-entry';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { Sheet } from '@/ui/sheet';
import { TextFieldRow } from '@/ui/text-field-row';
import { useTextField } from '@/ui/use-text-field';

import { selectedMetricTypeIdAtom } from './selected-metric-type';
import { UNIT_KIND_TITLES } from './unit-kind-style';

type FormValues = Pick<MetricType, 'name' | 'unitKind'>;

const formSchema = Joi.object({ name: nameSchema, unitKind: Joi.string() });

function CustomMetricForm({ entryId: typeId, entry: type }: RouteEntry<MetricType>): ReactElement {
  const types = useDatabaseQuery(listMetricTypes);
  const entryCount = useDatabaseQuery(countMetricEntries, typeId);
  const entryCountText = formatCount(entryCount, 'entry', 'entries');
  const setSelectedTypeId = useSetAtom(selectedMetricTypeIdAtom);
  const confirmDeletion = useEntryDeletion(deleteMetricType, 'Metric');
  const writeType = useDatabaseMutation(saveMetricType, {
    successMessage: 'Metric saved',
    isSingleUse: true,
  });

  const { control, formState, handleSubmit, setError } = useSchemaForm<FormValues, FormValues>(
    formSchema,
    { name: type?.name ?? '', unitKind: type?.unitKind ?? 'none' },
  );
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const nameField = useTextField(control, 'name');
  const { value: unitKind, onChange: setUnitKind } = useController({
    control,
    name: 'unitKind',
  }).field;

  function submitType(values: FormValues): void {
    const newType = { id: typeId, ...values };
    if (isMetricNameTaken(types, newType)) {
      setError(
        'name',
        { message: 'You already have a metric with this name' },
        { shouldFocus: true },
      );
    } else if (writeType(newType).isSuccess) {
      setSelectedTypeId(typeId);
      closeWithoutPrompt();
    }
  }

  return (
    <Sheet
      title={type ? 'Edit metric' : 'New metric'}
      footer={<Button title="Save" onPress={() => void handleSubmit(submitType)()} />}
    >
      <RowGroup>
        <TextFieldRow
          label="Name"
          placeholder="What you measure"
          autoFocus={!type}
          {...nameField}
        />
        {entryCount > 0 && <ListRow title="Measured as" value={UNIT_KIND_TITLES[unitKind]} />}
      </RowGroup>
      {entryCount > 0 ? (
        <Footnote>It has {entryCountText}, so only its name can change.</Footnote>
      ) : (
        <>
          <SectionHeader title="Measured as" />
          <RowGroup role="radiogroup">
            {UNIT_KINDS.map((kind) => (
              <OptionRow
                key={kind}
                title={UNIT_KIND_TITLES[kind]}
                isSelected={kind === unitKind}
                onPress={() => setUnitKind(kind)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {type && (
        <Button
          title="Delete metric"
          variant="plainDanger"
          onPress={() =>
            confirmDeletion({
              entryId: typeId,
              description:
                entryCount > 0 ? `“${type.name}” and its ${entryCountText}` : `“${type.name}”`,
              onDeleted: closeWithoutPrompt,
            })
          }
        />
      )}
    </Sheet>
  );
}

export function CustomMetricSheet(): ReactElement {
  const routeEntry = useRouteEntry(findCustomMetricType);
  return routeEntry ? <CustomMetricForm {...routeEntry} /> : <MissingScreen />;
}
