/** Values come from the archive's headers, which do not limit what extraction writes. */
export interface ArchiveEntry {
  path: string;
  byteCount: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/**
 * `unreadable` is a file that is not a zip or is truncated. On iOS, `wrongPassword` can also mean
 * damaged data.
 */
export type ArchiveErrorReason =
  'unreadable' | 'damaged' | 'wrongPassword' | 'unsafePath' | 'cancelled';

export class ArchiveError extends Error {
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, options?: ErrorOptions) {
    super(`Archive operation failed with reason "${reason}".`, options);
    this.name = 'ArchiveError';
    this.reason = reason;
  }
}

export interface ArchiveOptions {
  archivePath: string;
  /** Selects AES-256. iOS accepts at most 128 UTF-8 bytes. Entry names stay readable. */
  password?: string;
  /** Receives 0 to 1. While creating an archive, Android reports only the start and the end. */
  onProgress?: (fraction: number) => void;
  /** After an abort, the call rejects with reason `cancelled` once it has stopped writing. */
  signal?: AbortSignal;
}

export interface CreateArchiveOptions extends ArchiveOptions {
  sourceDirectory: string;
}

export interface ExtractArchiveOptions extends ArchiveOptions {
  outputDirectory: string;
}

/**
 * Calls reject with `ArchiveError` or `DiskFullError`, and can leave partial output. Both platforms
 * can also resolve after writing incomplete or damaged files, so the caller verifies checksums.
 */
export interface ArchiverService {
  /** Puts the contents of `sourceDirectory` at the root. Replaces a file at `archivePath`. */
  createArchive: (options: CreateArchiveOptions) => Promise<void>;
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  /** Pass `password` only if an entry is encrypted. */
  extractArchive: (options: ExtractArchiveOptions) => Promise<void>;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted === true) {
    throw new ArchiveError('cancelled');
  }
}
