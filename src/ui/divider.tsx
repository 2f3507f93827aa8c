import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { spacing } from './tokens';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginLeft: spacing.lg },
}));
