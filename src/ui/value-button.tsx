import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface ValueButtonProps {
  label: string;
  text: string;
  onPress: () => void;
}

/** Shows a field's value, and opens its picker. */
export function ValueButton({ label, text, onPress }: ValueButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable label={`${label}: ${text}`} style={styles.touchTarget} onPress={onPress}>
      <View style={styles.pill}>
        <Text variant="bodyStrong" align="center">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.valuePill,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
