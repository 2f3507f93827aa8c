import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorageService } from '@/services/secure-storage-service';

export function createSecureStorageAdapter(): SecureStorageService {
  return {
    getItem: async (key) => {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },
    setItem: async (key, value) => {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`setGenericPassword returned false for key "${key}".`);
      }
    },
    deleteItem: async (key) => {
      await resetGenericPassword({ service: key });
    },
  };
}
