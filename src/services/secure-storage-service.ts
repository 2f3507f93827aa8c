export interface SecureStorageService {
  /** Resolves to null if `key` has no entry, and rejects if the keychain cannot be read. */
  getItem: (key: string) => Promise<string | null>;
  /** `value` must not be empty. */
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
