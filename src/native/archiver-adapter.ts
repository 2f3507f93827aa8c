import * as ZipArchive from 'react-native-zip-archive';

import {
  type ArchiveEntry,
  ArchiveError,
  type ArchiveErrorReason,
  type ArchiveOptions,
  type ArchiverService,
  type CreateArchiveOptions,
  type ExtractArchiveOptions,
  throwIfCancelled,
} from '@/services/archiver-service';
import { DiskFullError, type FileSystemService } from '@/services/file-system-service';
import { createTaskQueue } from '@/services/task-queue';

import { createDirectory, getParentDirectory } from './directories';
import { isDiskFullError } from './disk-full';
import { getErrorCode } from './error-code';

const { BEST_SPEED, EncryptionMethods, ErrorCodes } = ZipArchive;

function getExtractionErrorReason(error: unknown): ArchiveErrorReason {
  switch (getErrorCode(error)) {
    case ErrorCodes.WRONG_PASSWORD:
      return 'wrongPassword';
    case ErrorCodes.UNSAFE_PATH:
      return 'unsafePath';
    default:
      return 'damaged';
  }
}

// The library's own `signal` option rejects while the native side is still writing.
async function runOperation(
  { archivePath, onProgress, signal }: ArchiveOptions,
  operation: () => Promise<void>,
): Promise<void> {
  throwIfCancelled(signal);
  const cancelOperation = (): void => void ZipArchive.cancel();
  signal?.addEventListener('abort', cancelOperation);
  const subscription = ZipArchive.subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } catch (error) {
    throwIfCancelled(signal);
    throw isDiskFullError(error) ? new DiskFullError(archivePath, { cause: error }) : error;
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancelOperation);
  }
  throwIfCancelled(signal);
}

async function zipDirectory(options: CreateArchiveOptions): Promise<void> {
  const { sourceDirectory, archivePath, password } = options;
  // iOS can cancel only the list form.
  const sources = [sourceDirectory];
  createDirectory(getParentDirectory(archivePath));
  if (password === undefined) {
    await ZipArchive.zip(sources, archivePath, BEST_SPEED);
    return;
  }
  const { AES_256 } = EncryptionMethods;
  await ZipArchive.zipWithPassword(sources, archivePath, password, AES_256, BEST_SPEED);
}

async function unzipArchive(options: ExtractArchiveOptions): Promise<void> {
  const { archivePath, outputDirectory, password } = options;
  try {
    if (password === undefined) {
      await ZipArchive.unzip(archivePath, outputDirectory);
    } else {
      await ZipArchive.unzipWithPassword(archivePath, outputDirectory, password);
    }
  } catch (error) {
    if (isDiskFullError(error)) {
      throw error;
    }
    throw new ArchiveError(getExtractionErrorReason(error), { cause: error });
  }
}

async function listEntries(archivePath: string): Promise<ArchiveEntry[]> {
  try {
    const entries = await ZipArchive.listContents(archivePath);
    return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
      path,
      byteCount: size,
      isDirectory,
      isEncrypted,
    }));
  } catch (error) {
    // For the same file, Android reports ERR_CORRUPT_ARCHIVE and iOS reports ERR_FILE_NOT_FOUND.
    throw new ArchiveError('unreadable', { cause: error });
  }
}

export function createArchiverAdapter(
  fileSystem: Pick<FileSystemService, 'deletePath'>,
): ArchiverService {
  // The library has one cancellation flag, which every new call resets.
  const enqueueTask = createTaskQueue();

  return {
    createArchive: (options) =>
      enqueueTask(async () => {
        // Android appends to an existing archive.
        await fileSystem.deletePath(options.archivePath);
        await runOperation(options, () => zipDirectory(options));
      }),
    listEntries: (archivePath) => enqueueTask(() => listEntries(archivePath)),
    extractArchive: (options) =>
      enqueueTask(() => runOperation(options, () => unzipArchive(options))),
  };
}
