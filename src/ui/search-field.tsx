import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon source={Search} color="textSecondary" />
      <TextInput
        label="Search"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plainMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1 },
}));
