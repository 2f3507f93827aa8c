import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { FieldError } from './field-error';
import { NumberInput, type NumberInputProps } from './number-input';
import { Text } from './text';
import { spacing } from './tokens';

interface HeroNumberFieldProps extends NumberInputProps {
  error?: string;
  children?: ReactNode;
}

/** A card whose key number is typed large, with `children` under it. */
export function HeroNumberField({
  error,
  children,
  ...inputProps
}: HeroNumberFieldProps): ReactElement {
  return (
    <Card>
      <View>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {inputProps.label}
        </Text>
        <NumberInput appearance="hero" {...inputProps} />
        <FieldError message={error} style={styles.error} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: spacing.xs },
  error: { marginTop: spacing.xs },
});
