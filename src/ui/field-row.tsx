import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';
import type { Focusable } from './text-input';
import { sizes, spacing } from './tokens';

interface FieldRowProps {
  title: string;
  hint?: string;
  error?: string;
  /** See `FieldError`'s `ref`. */
  errorRef?: Ref<Focusable>;
  children: ReactNode;
}

/** A form row in a `RowGroup`: the title, its control, and under them the error or hint. */
export function FieldRow({ title, hint, error, errorRef, children }: FieldRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.title}>{title}</Text>
        <View style={styles.control}>{children}</View>
      </View>
      <FieldError ref={errorRef} message={error} style={styles.message} />
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { maxWidth: '50%' },
  control: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  message: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
