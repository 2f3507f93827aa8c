import type { ScreenPrivacyService } from '@/services/screen-privacy-service';

export class FakeScreenPrivacyService implements ScreenPrivacyService {
  isProtectionEnabled = false;

  enableProtection = async (): Promise<void> => {
    this.isProtectionEnabled = true;
  };
}
