import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { spacing } from './tokens';

/** A short explanation between cards. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
