import type { ExpoConfig } from 'expo/config';

// The system shows the identifier, scheme and permission texts, so they stay neutral.
const APPLICATION_ID = 'app.planner.calendar';

const ACCENT_COLORS = { light: '#4349CF', dark: '#9BA0FF' };
const BACKGROUND_COLORS = { light: '#F5F5F2', dark: '#0E0F12' };

const config: ExpoConfig = {
  name: 'Planner',
  slug: 'planner',
  scheme: 'planner-calendar',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLORS.light,
  ios: {
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLORS.light,
    },
    allowBackup: false,
    // expo-notifications uses exact alarms when it may, but does not declare the permission.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin can remove what the later ones add.
    './plugins/with-privacy.ts',
    ['./plugins/with-android-accent.ts', ACCENT_COLORS],
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-iap',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Planner uses the camera to add a photo. It stays on this phone.',
        photosPermission: 'Planner copies only the photos you choose. They stay on this phone.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Planner uses Face ID for the app lock.' }],
    // The app's text is English, so its layout is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLORS.light }],
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
