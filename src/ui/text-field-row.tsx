import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldRow } from './field-row';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldRowProps extends TextInputProps {
  error?: string;
}

/** A `FieldRow` with one line of text, titled with its `label`. */
export function TextFieldRow({ error, ...inputProps }: TextFieldRowProps): ReactElement {
  return (
    <FieldRow title={inputProps.label} error={error}>
      <TextInput returnKeyType="done" style={styles.input} {...inputProps} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, textAlign: 'right' },
});
