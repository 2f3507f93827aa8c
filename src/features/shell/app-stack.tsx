import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { transitionCountAtom } from '@/features/app-lock/privacy-overlay';
import { MOTION_DURATION_MS } from '@/ui/tokens';

import { EditorGate } from './editor-gate';
import { KeyboardDismissal } from './keyboard-dismissal';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: MOTION_DURATION_MS,
  contentStyle: { backgroundColor: 'transparent' },
};

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
  animationDuration: MOTION_DURATION_MS,
};

function getPresentationOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(sheets)')) {
    return SHEET_OPTIONS;
  }
  return routeName.startsWith('(modals)') ? MODAL_OPTIONS : {};
}

/** A stack in which a route's group, `(sheets)` or `(modals)`, selects its presentation. */
export function AppStack(): ReactElement {
  const setTransitionCount = useSetAtom(transitionCountAtom);

  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, ...getPresentationOptions(route.name) })}
      screenListeners={{ transitionStart: () => setTransitionCount((count) => count + 1) }}
      screenLayout={({ route, children }) => (
        <>
          <KeyboardDismissal />
          <EditorGate route={route}>{children}</EditorGate>
        </>
      )}
    />
  );
}
