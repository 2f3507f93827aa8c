import type { Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { Focusable } from './text-input';

export interface TextFieldBinding {
  ref: Ref<Focusable>;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Returns the props that connect a text input to the form field `name`. */
export function useTextField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): TextFieldBinding {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return { ref, value, error: fieldState.error?.message, onChangeText: onChange };
}
