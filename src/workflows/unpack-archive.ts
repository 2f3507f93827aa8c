import { ArchiveRefusal, parseChecksums, type Checksums } from '@/domain/archive';
import {
  assertSafePaths,
  assertWithinSizeLimits,
  CHECKSUMS_PATH,
  DATA_PATH,
  getArchivePhotoPath,
  getRootPrefix,
  sumByteCounts,
} from '@/domain/archive-layout';
import { normalizePassword } from '@/domain/archive-password';
import type { Photo } from '@/domain/photo';

import { assertFreeSpace } from './staging-files';
import { processFiles, reportProgress, type TransferTask } from './transfer-task';

interface UnpackOptions {
  archivePath: string;
  outputDirectory: string;
  password?: string;
}

/** Returns the directory that holds `data.json`, which is `outputDirectory` or a child of it. */
export async function unpackArchive(task: TransferTask, options: UnpackOptions): Promise<string> {
  const { archiver, fileSystem } = task.services;
  const { archivePath, outputDirectory, password } = options;
  await reportProgress(task, { step: 'unpacking', fraction: 0 });

  const entries = await archiver.listEntries(archivePath);
  const entryPaths = entries.map(({ path }) => path);
  assertSafePaths(entryPaths);
  // Refuses another kind of zip file before it is extracted.
  getRootPrefix(entryPaths);
  assertWithinSizeLimits(entries);
  await assertFreeSpace(fileSystem, sumByteCounts(entries));
  const isEncrypted = entries.some((entry) => entry.isEncrypted);
  if (isEncrypted && password === undefined) {
    throw new ArchiveRefusal('passwordRequired', 'An entry is encrypted; expected a password.');
  }

  await archiver.extractArchive({
    archivePath,
    outputDirectory,
    password: isEncrypted ? normalizePassword(password) : undefined,
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.({ step: 'unpacking', fraction }),
  });

  // The sizes in the headers do not limit what extraction writes.
  const files = await fileSystem.listFiles(outputDirectory);
  assertWithinSizeLimits(files);
  const rootPrefix = getRootPrefix(files.map(({ relativePath }) => relativePath));
  return `${outputDirectory}/${rootPrefix}`.replace(/\/$/, '');
}

/** Checks `data.json` and the file of each of `photos` against `checksums.json`, and returns that. */
export async function verifyChecksums(
  task: TransferTask,
  rootDirectory: string,
  photos: Photo[],
): Promise<Checksums> {
  const { fileSystem } = task.services;
  const files = await fileSystem.listFiles(rootDirectory);
  const relativePaths = new Set(files.map(({ relativePath }) => relativePath));

  function resolvePath(relativePath: string): string {
    if (!relativePaths.has(relativePath)) {
      throw new ArchiveRefusal('damaged', `The archive lacks "${relativePath}".`);
    }
    return `${rootDirectory}/${relativePath}`;
  }

  const checksums = parseChecksums(await fileSystem.readText(resolvePath(CHECKSUMS_PATH)));

  async function verifyFile(relativePath: string): Promise<void> {
    if ((await fileSystem.computeSha256(resolvePath(relativePath))) !== checksums[relativePath]) {
      throw new ArchiveRefusal('damaged', `"${relativePath}" does not match its checksum.`);
    }
  }

  await verifyFile(DATA_PATH);
  const photoPaths = photos.map(getArchivePhotoPath);
  await processFiles(task, { step: 'checkingPhotos', files: photoPaths }, verifyFile);
  return checksums;
}
