import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { appLockStateAtom } from '@/state/runtime-atoms';
import { AppIcon } from '@/ui/app-icon';

import { LockScreen } from './lock-screen';
import { PrivacyOverlay } from './privacy-overlay';

function SwitcherCover(): ReactElement {
  return (
    <View accessible role="img" aria-label="Planner" style={styles.cover}>
      <AppIcon />
    </View>
  );
}

/** Hides `children` while the app is locked or not active. They stay mounted, with their forms. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const state = useAtomValue(appLockStateAtom);

  return (
    <View style={styles.fill}>
      <View aria-hidden={state === 'locked'} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {state !== 'unlocked' && (
        <PrivacyOverlay>{state === 'locked' ? <LockScreen /> : <SwitcherCover />}</PrivacyOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
