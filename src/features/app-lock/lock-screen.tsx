import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '@/state/runtime-context';
import { AppIcon } from '@/ui/app-icon';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { spacing } from '@/ui/tokens';

/** Keeps the keyboard and Android's back button from reaching the screens underneath. */
function useInputBlocking(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactElement {
  const { appLock } = useRuntime();
  const insets = useSafeAreaInsets();
  useInputBlocking();

  return (
    <View style={[styles.screen, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <EmptyState
        illustration={
          <View style={styles.icon}>
            <AppIcon />
          </View>
        }
        title="Planner is locked"
        message="Use your face, fingerprint or phone passcode to open it."
      />
      <Button icon={LockOpen} title="Unlock Planner" onPress={() => void appLock.unlockApp()} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  icon: { marginBottom: spacing.md },
});
