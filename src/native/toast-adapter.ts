import * as Burnt from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ToastService } from '@/services/toast-service';

const SUCCESS_DURATION_SECONDS = 2;
const ERROR_DURATION_SECONDS = 4;

// Android announces its own toasts. On iOS they are plain views, which VoiceOver does not announce.
function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

// Android shows only `title`, so it carries the whole message.
export function createToastAdapter(): ToastService {
  return {
    showSuccess: (message) => {
      Burnt.toast({ title: message, preset: 'done', duration: SUCCESS_DURATION_SECONDS });
      announceMessage(message);
    },
    showError: (message) => {
      // On iOS, `toast` truncates to one line of about 25 characters and `alert` wraps. On Android
      // both show a toast.
      Burnt.alert({ title: message, preset: 'error', duration: ERROR_DURATION_SECONDS });
      announceMessage(message);
    },
  };
}
