import { Linking } from 'react-native';

import type { SystemSettingsService } from '@/services/system-settings-service';

const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function createSystemSettingsAdapter(): SystemSettingsService {
  return {
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings: () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION),
  };
}
