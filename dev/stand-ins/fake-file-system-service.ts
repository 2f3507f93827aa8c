import type { ClockService } from '@/services/clock-service';
import {
  DiskFullError,
  type FileEntry,
  type FileSystemService,
} from '@/services/file-system-service';
import { formatHex } from '@/services/hex';

import type { FailureInjector } from './failure-injector';
import type { FileStore } from './file-store';

export const DEFAULT_FREE_BYTE_COUNT = 64_000_000_000;

/** An in-memory file system in which a directory exists only through the files under it. */
export class FakeFileSystemService implements FileSystemService {
  readonly photoDirectory = '/documents/photos';
  readonly cacheDirectory = '/cache';
  /** A larger write rejects with `DiskFullError`. Writes do not reduce it. */
  freeByteCount = DEFAULT_FREE_BYTE_COUNT;
  private readonly modificationInstants = new Map<string, number>();
  private readonly files: FileStore;
  private readonly clock: ClockService;
  private readonly failures: FailureInjector;

  constructor(files: FileStore, clock: ClockService, failures: FailureInjector) {
    this.files = files;
    this.clock = clock;
    this.failures = failures;
  }

  getByteCount = async (path: string): Promise<number | null> => {
    this.failures.recordOperation(`getByteCount ${path}`);
    return this.files.get(path)?.length ?? null;
  };

  getFreeByteCount = async (): Promise<number> => {
    this.failures.recordOperation('getFreeByteCount');
    return this.freeByteCount;
  };

  listFiles = async (directory: string): Promise<FileEntry[]> => {
    this.failures.recordOperation(`listFiles ${directory}`);
    return this.listPaths(directory).map((path) => ({
      relativePath: path.slice(`${directory}/`.length),
      byteCount: this.getBytes(path).length,
    }));
  };

  readText = async (path: string): Promise<string> =>
    new TextDecoder().decode(await this.readBytes(path));

  readBytes = async (path: string): Promise<Uint8Array<ArrayBuffer>> => {
    this.failures.recordOperation(`readBytes ${path}`);
    return new Uint8Array(this.getBytes(path));
  };

  computeSha256 = async (path: string): Promise<string> =>
    formatHex(await crypto.subtle.digest('SHA-256', await this.readBytes(path)));

  writeFile = async (path: string, content: string | Uint8Array): Promise<void> => {
    this.failures.recordOperation(`writeFile ${path}`);
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytes.length > this.freeByteCount) {
      throw new DiskFullError(path);
    }
    this.setBytes(path, new Uint8Array(bytes));
  };

  copyFile = async (sourcePath: string, targetPath: string): Promise<void> =>
    this.writeFile(targetPath, this.getBytes(sourcePath));

  moveFile = async (sourcePath: string, targetPath: string): Promise<void> => {
    this.failures.recordOperation(`moveFile ${sourcePath}`);
    const bytes = this.getBytes(sourcePath);
    this.files.delete(sourcePath);
    this.setBytes(targetPath, bytes);
  };

  deletePath = async (path: string): Promise<void> => {
    this.failures.recordOperation(`deletePath ${path}`);
    const isFile = this.files.get(path) !== undefined;
    for (const filePath of isFile ? [path] : this.listPaths(path)) {
      this.files.delete(filePath);
    }
  };

  purgeTemporaryFiles = async (modifiedBefore = Infinity): Promise<void> => {
    this.failures.recordOperation('purgeTemporaryFiles');
    for (const path of this.listPaths(this.cacheDirectory)) {
      if ((this.modificationInstants.get(path) ?? 0) < modifiedBefore) {
        this.files.delete(path);
      }
    }
  };

  getImageUri = (path: string): string => `file://${path}`;

  // The methods below are test controls; they count as no operation and never fail by injection.

  /** Returns the sorted paths of the files under `directory`, or of all files. */
  listPaths(directory = ''): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`)).sort();
  }

  getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`No file exists at "${path}".`);
    }
    return bytes;
  }

  setBytes(path: string, bytes: Uint8Array): void {
    this.files.set(path, bytes);
    this.modificationInstants.set(path, this.clock.getNow().instant);
  }
}
