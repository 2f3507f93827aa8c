import {
  configure,
  type Entry,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  type FileEntry,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';

import {
  type ArchiveEntry,
  ArchiveError,
  type ArchiverService,
  type CreateArchiveOptions,
  type ExtractArchiveOptions,
  throwIfCancelled,
} from '@/services/archiver-service';
import type { FileSystemService } from '@/services/file-system-service';

const AES_256_STRENGTH = 3;

configure({ useWebWorkers: false });

async function readEntries(archiveBytes: Uint8Array): Promise<Entry[]> {
  try {
    // A phone lists unsafe names and refuses them only during extraction.
    const reader = new ZipReader(new Uint8ArrayReader(archiveBytes));
    return await reader.getEntries({ filenameValidation: 'tolerant' });
  } catch (error) {
    throw new ArchiveError('unreadable', { cause: error });
  }
}

async function readEntryBytes(entry: FileEntry, password?: string): Promise<Uint8Array> {
  try {
    return await entry.getData(new Uint8ArrayWriter(), { password, checkSignature: true });
  } catch (error) {
    const isPasswordError =
      error instanceof Error && [ERR_ENCRYPTED, ERR_INVALID_PASSWORD].includes(error.message);
    throw new ArchiveError(isPasswordError ? 'wrongPassword' : 'damaged', { cause: error });
  }
}

/** Reads and writes real zip files, with AES-256, in the fake file system. */
export class FakeArchiverService implements ArchiverService {
  private readonly fileSystem: FileSystemService;

  constructor(fileSystem: FileSystemService) {
    this.fileSystem = fileSystem;
  }

  createArchive = async (options: CreateArchiveOptions): Promise<void> => {
    const { sourceDirectory, archivePath, password, onProgress, signal } = options;
    const writer = new ZipWriter(new Uint8ArrayWriter(), {
      password,
      encryptionStrength: AES_256_STRENGTH,
    });
    const files = await this.fileSystem.listFiles(sourceDirectory);
    for (const [index, { relativePath }] of files.entries()) {
      const bytes = await this.fileSystem.readBytes(`${sourceDirectory}/${relativePath}`);
      await writer.add(relativePath, new Uint8ArrayReader(bytes));
      onProgress?.((index + 1) / files.length);
      throwIfCancelled(signal);
    }
    await this.fileSystem.writeFile(archivePath, await writer.close());
  };

  listEntries = async (archivePath: string): Promise<ArchiveEntry[]> => {
    const entries = await readEntries(await this.fileSystem.readBytes(archivePath));
    return entries.map((entry) => ({
      path: entry.filename,
      byteCount: entry.uncompressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    }));
  };

  extractArchive = async (options: ExtractArchiveOptions): Promise<void> => {
    const { archivePath, outputDirectory, password, onProgress, signal } = options;
    const entries = await readEntries(await this.fileSystem.readBytes(archivePath));
    for (const [index, entry] of entries.entries()) {
      if (entry.filename.split('/').includes('..')) {
        throw new ArchiveError('unsafePath');
      }
      if (!entry.directory) {
        const bytes = await readEntryBytes(entry, password);
        await this.fileSystem.writeFile(`${outputDirectory}/${entry.filename}`, bytes);
      }
      onProgress?.((index + 1) / entries.length);
      throwIfCancelled(signal);
    }
  };
}
