export interface FileEntry {
  /** Relative to the listed directory, such as `photos/a.jpg`. */
  relativePath: string;
  byteCount: number;
}

export class DiskFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`No free space to write "${path}".`, options);
    this.name = 'DiskFullError';
  }
}

/**
 * Every path in `Services` is absolute, unencoded and has no trailing slash, so a child is
 * `${directory}/${name}`. iOS can move the directories between launches: store file names only.
 *
 * Writing, copying and moving create the target's parent directories, replace an existing target,
 * and reject with `DiskFullError` when space runs out. A failure leaves no partial target.
 */
export interface FileSystemService {
  /** Private to the app and excluded from backups. */
  photoDirectory: string;
  cacheDirectory: string;
  /** Resolves to null if no file exists at `path`. */
  getByteCount: (path: string) => Promise<number | null>;
  getFreeByteCount: () => Promise<number>;
  /** Lists files at any depth. A missing directory has none. */
  listFiles: (directory: string) => Promise<FileEntry[]>;
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Returns lowercase hex. The whole file is read into memory, so check its size first. */
  computeSha256: (path: string) => Promise<string>;
  /** Text is written as UTF-8. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  /**
   * Deletes the files in the cache and in iOS's `tmp/`, where pickers and the printer leave copies.
   * With `modifiedBefore` (epoch milliseconds), newer files stay.
   */
  purgeTemporaryFiles: (modifiedBefore?: number) => Promise<void>;
  /** Returns a URI that an image component can display. */
  getImageUri: (path: string) => string;
}
