import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles(): Styles {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
