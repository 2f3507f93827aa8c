import type { SecureStorageService } from '@/services/secure-storage-service';

import type { FileStore } from './file-store';

export class FakeSecureStorageService implements SecureStorageService {
  /** While false, reads reject. Writes still succeed, so that a test can detect one. */
  isReadable = true;
  /** While false, writes and deletions reject. */
  isWritable = true;
  private readonly entries: FileStore;

  constructor(entries: FileStore) {
    this.entries = entries;
  }

  getItem = async (key: string): Promise<string | null> => {
    if (!this.isReadable) {
      throw new Error(`Cannot read key "${key}": isReadable is false.`);
    }
    const bytes = this.entries.get(key);
    return bytes === undefined ? null : new TextDecoder().decode(bytes);
  };

  setItem = async (key: string, value: string): Promise<void> => {
    this.assertWritable(key);
    this.entries.set(key, new TextEncoder().encode(value));
  };

  deleteItem = async (key: string): Promise<void> => {
    this.assertWritable(key);
    this.entries.delete(key);
  };

  listKeys(): string[] {
    return [...this.entries.keys()];
  }

  private assertWritable(key: string): void {
    if (!this.isWritable) {
      throw new Error(`Cannot write key "${key}": isWritable is false.`);
    }
  }
}
