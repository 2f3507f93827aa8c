import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from '@/services/screen-privacy-service';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyAdapter(): ScreenPrivacyService {
  let callCount = 0;

  return {
    enableProtection: () => {
      if (Platform.OS === 'ios') {
        return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      }
      // Android has no switcher blur; its secure-window flag blanks the switcher instead. A
      // recreated activity needs the flag again, and the library ignores a key that it has seen.
      callCount += 1;
      return preventScreenCaptureAsync(`window-${callCount}`);
    },
  };
}
