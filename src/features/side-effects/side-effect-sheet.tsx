import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { deleteSideEffect, findSideEffect, saveSideEffect } from '@/db/side-effects';
import type { SideEffect } from '@/domain/side-effect';
import { FormNoteField } from '@/features/forms/form-note-field';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { RatingField } from '@/features/log-entries/rating-field';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry, type RouteEntry } from '@/features/log-entries/use-route-entry';
import { useServices } from '@/services/services-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';

import { NameField } from './name-field';
import {
  buildSideEffect,
  getNewFormValues,
  getSavedFormValues,
  getTimingError,
  sideEffectFormSchema,
  type SideEffectFormControl,
  type SideEffectFormOutput,
  type SideEffectFormValues,
} from './side-effect-form';
import { SEVERITY_TITLES } from './side-effect-text';
import { TimingFields } from './timing-fields';

const SeverityField = memo(function SeverityField({
  control,
}: {
  control: SideEffectFormControl;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'severity' });
  const { value: severity, onChange: setSeverity, ref: errorRef } = field;

  return (
    <RowGroup>
      <RatingField
        label="Severity"
        titles={SEVERITY_TITLES}
        value={severity}
        error={fieldState.error?.message}
        errorRef={errorRef}
        onChange={setSeverity}
      />
    </RowGroup>
  );
});

function SideEffectForm({ entryId, entry, defaultDate }: RouteEntry<SideEffect>): ReactElement {
  const { clock } = useServices();
  const confirmDeletion = useEntryDeletion(deleteSideEffect, 'Side effect');
  const writeSideEffect = useDatabaseMutation(saveSideEffect, {
    successMessage: 'Side effect saved',
    isSingleUse: true,
  });

  const { control, formState, handleSubmit, setError } = useSchemaForm<
    SideEffectFormValues,
    SideEffectFormOutput
  >(
    sideEffectFormSchema,
    entry
      ? getSavedFormValues(entry, clock.getNow())
      : getNewFormValues(defaultDate, clock.getNow()),
  );
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);

  function submitSideEffect(values: SideEffectFormOutput): void {
    const now = clock.getNow();
    const sideEffect = buildSideEffect(values, entry, now);
    const timingError = getTimingError(sideEffect, now);
    if (timingError !== undefined) {
      setError('startedAt', { message: timingError }, { shouldFocus: true });
    } else if (writeSideEffect({ id: entryId, ...sideEffect }).isSuccess) {
      closeWithoutPrompt();
    }
  }

  return (
    <Sheet
      title={entry ? 'Edit side effect' : 'New side effect'}
      footer={<Button title="Save" onPress={() => void handleSubmit(submitSideEffect)()} />}
    >
      <NameField control={control} isNew={!entry} />
      <SeverityField control={control} />
      <TimingFields control={control} />
      <FormNoteField control={control} name="notes" label="Notes" />
      {entry && (
        <Button
          title="Delete side effect"
          variant="plainDanger"
          onPress={() =>
            confirmDeletion({
              entryId,
              description: `one entry of “${entry.name}”`,
              onDeleted: closeWithoutPrompt,
            })
          }
        />
      )}
    </Sheet>
  );
}

export function SideEffectSheet(): ReactElement {
  const routeEntry = useRouteEntry(findSideEffect);
  return routeEntry ? <SideEffectForm {...routeEntry} /> : <MissingScreen />;
}
