import { StyleSheet } from 'react-native';

import { sizes, spacing } from './tokens';

/** The layout that every row inside a `RowGroup` shares. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, paddingVertical: spacing.xxs },
});
