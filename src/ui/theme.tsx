import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

const DarkThemeContext = createContext(false);

/** Follows the phone's theme with one subscription, instead of one in every component. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <DarkThemeContext value={useColorScheme() === 'dark'}>{children}</DarkThemeContext>;
}

export function useIsDarkTheme(): boolean {
  return use(DarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
