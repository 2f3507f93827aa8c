import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import type { ReactElement } from 'react';

import { AppLockGate } from '@/features/app-lock/app-lock-gate';
import { FirstLaunchScreen } from '@/features/first-launch/first-launch-screen';
import { useSettings } from '@/state/use-settings';
import { useIsDarkTheme } from '@/ui/theme';
import { darkColors, lightColors, type Colors } from '@/ui/tokens';

import { AppStack } from './app-stack';

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  const { accent, background, surface, text, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: surface, text, border },
  };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, lightColors);
const DARK_THEME = createNavigationTheme(DarkTheme, darkColors);

// This layout renders after every write; a constant element keeps the navigator out of that.
const APP_STACK = <AppStack />;

export function RootLayout(): ReactElement {
  const isDarkTheme = useIsDarkTheme();
  const { disclaimerAcceptedAt } = useSettings();

  return (
    <ThemeProvider value={isDarkTheme ? DARK_THEME : LIGHT_THEME}>
      <AppLockGate>{disclaimerAcceptedAt === null ? <FirstLaunchScreen /> : APP_STACK}</AppLockGate>
    </ThemeProvider>
  );
}
