import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { radius, sizes, spacing } from './tokens';

/** Takes the position of a large `Button` while its action is in progress. */
export function BusyButton({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View accessible role="progressbar" aria-label={title} style={styles.button}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="bodyStrong" color="accent" align="center" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentMuted,
  },
  title: { flexShrink: 1 },
}));
