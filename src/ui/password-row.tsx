import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { spacing } from './tokens';

interface PasswordRowProps extends TextInputProps {
  error?: string;
}

/** A masked input in a `RowGroup`. Its label is above it, so a long password has the full width. */
export function PasswordRow({ error, ...inputProps }: PasswordRowProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.field}>
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {inputProps.label}
          </Text>
          <TextInput
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            {...inputProps}
          />
        </View>
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'}: ${inputProps.label}`}
          variant="plainMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, paddingTop: spacing.md },
  label: { marginBottom: -spacing.sm },
  error: { paddingRight: spacing.md, paddingBottom: spacing.md },
});
