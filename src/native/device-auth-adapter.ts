import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthService } from '@/services/device-auth-service';

export function createDeviceAuthAdapter(): DeviceAuthService {
  return {
    // `isEnrolledAsync` counts only biometrics.
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticateUser: async (promptMessage) => {
      const { success } = await authenticateAsync({ promptMessage });
      return success;
    },
  };
}
