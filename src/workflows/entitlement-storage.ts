import { INITIAL_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { SecureStorageService } from '@/services/secure-storage-service';

import { logError } from './log-error';

export type EntitlementKey = 'trialStartedAt' | 'purchaseToken';

/** Never rejects: a failed read gives `isKeychainReadable` false. */
export async function readEntitlement(secureStorage: SecureStorageService): Promise<Entitlement> {
  try {
    const trialStartedAt = await secureStorage.getItem('trialStartedAt');
    const purchaseToken = await secureStorage.getItem('purchaseToken');
    return { ...INITIAL_ENTITLEMENT, trialStartedAt, isPurchased: purchaseToken !== null };
  } catch (error) {
    logError('Reading the entitlement from the keychain failed.', error);
    return { ...INITIAL_ENTITLEMENT, isKeychainReadable: false };
  }
}

/** A `value` of null deletes the entry. Resolves to whether the keychain accepted the change. */
export async function writeEntitlementEntry(
  secureStorage: SecureStorageService,
  key: EntitlementKey,
  value: string | null,
): Promise<boolean> {
  try {
    await (value === null ? secureStorage.deleteItem(key) : secureStorage.setItem(key, value));
    return true;
  } catch (error) {
    logError(`Writing keychain entry "${key}" failed.`, error);
    return false;
  }
}
