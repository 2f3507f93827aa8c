import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from '@/services/screen-privacy-service';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyAdapter(): ScreenPrivacyService {
  return {
    // Android has no switcher blur; its secure-window flag blanks the switcher instead.
    enableProtection: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : preventScreenCaptureAsync(),
  };
}
