import type { ExpoConfig } from 'expo/config';
import { getConfig } from 'expo/config';
import path from 'node:path';

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// This project only serves JavaScript. Icons and plugins belong to the root's native build.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
