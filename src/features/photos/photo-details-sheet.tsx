import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { findPhoto, savePhoto } from '@/db/photos';
import type { LocalDate } from '@/domain/dates';
import { localDateSchema, noteTextSchema } from '@/domain/field-schemas';
import type { Photo } from '@/domain/photo';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { EntryDateField } from '@/features/log-entries/entry-date-field';
import { useRouteEntry } from '@/features/log-entries/use-route-entry';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { MissingScreen } from '@/ui/missing-screen';
import { NoteField } from '@/ui/note-field';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useTextField } from '@/ui/use-text-field';

interface FormValues {
  date: LocalDate;
  note: string;
}

type FormOutput = Pick<Photo, 'date' | 'note'>;

const formSchema = Joi.object({ date: localDateSchema, note: noteTextSchema });

function PhotoDetailsForm({ photo }: { photo: Photo }): ReactElement {
  const writePhoto = useDatabaseMutation(savePhoto, {
    successMessage: 'Photo saved',
    isSingleUse: true,
  });
  const { control, formState, handleSubmit } = useSchemaForm<FormValues, FormOutput>(formSchema, {
    date: photo.date,
    note: photo.note ?? '',
  });
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const noteField = useTextField(control, 'note');

  function submitDetails(values: FormOutput): void {
    if (writePhoto({ ...photo, ...values }).isSuccess) {
      closeWithoutPrompt();
    }
  }

  return (
    <Sheet
      title="Photo details"
      footer={<Button title="Save" onPress={() => void handleSubmit(submitDetails)()} />}
    >
      <RowGroup>
        <FieldRow title="Date">
          <EntryDateField value={date} onChange={setDate} />
        </FieldRow>
      </RowGroup>
      <NoteField label="Note" {...noteField} />
    </Sheet>
  );
}

export function PhotoDetailsSheet(): ReactElement {
  const photo = useRouteEntry(findPhoto)?.entry;
  return photo ? <PhotoDetailsForm photo={photo} /> : <MissingScreen />;
}
