import type { DeviceAuthService } from '@/services/device-auth-service';

export class FakeDeviceAuthService implements DeviceAuthService {
  isPasscodeSet = true;
  /** While false, the user fails or cancels each prompt. */
  acceptsUser = true;
  promptCount = 0;

  hasPasscode = async (): Promise<boolean> => this.isPasscodeSet;

  authenticateUser = async (): Promise<boolean> => {
    this.promptCount += 1;
    return this.isPasscodeSet && this.acceptsUser;
  };
}
