import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '@/services/haptics-service';

// Feedback is not awaited: it must neither delay nor fail the action that it accompanies.
export function createHapticsAdapter(): HapticsService {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playSelection: () => void selectionAsync(),
  };
}
