import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { NoteField } from '@/ui/note-field';
import { useTextField } from '@/ui/use-text-field';

interface FormNoteFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
}

/** A `NoteField` that subscribes to the field `name`, so a keystroke does not render the form. */
export function FormNoteField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormNoteFieldProps<Values, Output>): ReactElement {
  const field = useTextField(control, name);
  return <NoteField {...inputProps} {...field} />;
}
