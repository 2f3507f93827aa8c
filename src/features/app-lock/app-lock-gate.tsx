import { useAtomValue } from 'jotai';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { appLockStateAtom } from '@/state/runtime-atoms';
import { AppIcon } from '@/ui/app-icon';
import { createThemedStyles } from '@/ui/theme';

import { LockScreen } from './lock-screen';

// iOS presents a modal route above the root view, and above the native switcher blur too. An overlay
// covers only the modals presented before it mounts, so it is mounted each time it is needed.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides `children` while the app is locked or not active. They stay mounted, with their forms. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const state = useAtomValue(appLockStateAtom);

  return (
    <View style={styles.fill}>
      <View aria-hidden={state === 'locked'} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {state !== 'unlocked' && (
        <Overlay>
          <View style={styles.overlay}>
            {state === 'locked' ? (
              <LockScreen />
            ) : (
              <View accessible role="img" aria-label="Planner" style={styles.cover}>
                <AppIcon />
              </View>
            )}
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
