import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value });
    return modConfig;
  };
}

/** Android's date and time dialogs and text selection handles are teal without `colorAccent`. */
export default function withAndroidAccent(
  config: ExpoConfig,
  colors: { light: string; dark: string },
): ExpoConfig {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });
}
