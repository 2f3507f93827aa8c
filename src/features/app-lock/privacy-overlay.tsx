import { atom, useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@/ui/theme';

/** Increases when a screen starts to appear or disappear. */
export const transitionCountAtom = atom(0);

/** An opaque layer above every screen. */
export function PrivacyOverlay({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const transitionCount = useAtomValue(transitionCountAtom);
  const content = <View style={styles.overlay}>{children}</View>;

  if (Platform.OS !== 'ios') {
    return content;
  }
  // iOS presents a modal route above the root view and its native switcher blur. An overlay covers
  // only the modals presented before it mounted, so it mounts again after each transition starts.
  return <FullWindowOverlay key={transitionCount}>{content}</FullWindowOverlay>;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
