import type { SystemSettingsService } from '@/services/system-settings-service';

export class FakeSystemSettingsService implements SystemSettingsService {
  readonly openedPages: ('app' | 'exactAlarms')[] = [];

  openAppSettings = async (): Promise<void> => {
    this.openedPages.push('app');
  };

  openExactAlarmSettings = async (): Promise<void> => {
    this.openedPages.push('exactAlarms');
  };
}
