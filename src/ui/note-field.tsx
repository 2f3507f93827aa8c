import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './field-error';
import { TextInput, type TextInputProps } from './text-input';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

const MIN_HEIGHT = 76;

interface NoteFieldProps extends TextInputProps {
  error?: string;
}

/** A card that is one multi-line input. */
export function NoteField({ error, ...inputProps }: NoteFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <TextInput multiline placeholder="Add a note" style={styles.input} {...inputProps} />
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  input: { minHeight: MIN_HEIGHT, padding: spacing.lg, textAlignVertical: 'top' },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
