import { readTables } from '@/db/all-tables';
import { runWrite } from '@/db/database';
import { recordExport } from '@/db/export-dates';
import { getSettings } from '@/db/settings';
import { createArchiveData, type ArchiveData, type Checksums } from '@/domain/archive';
import {
  assertWithinSizeLimits,
  CHECKSUMS_PATH,
  DATA_PATH,
  getArchiveFileName,
  getArchivePhotoPath,
  sumByteCounts,
} from '@/domain/archive-layout';
import { normalizePassword } from '@/domain/archive-password';
import type { Timestamp } from '@/domain/dates';
import { countTables, type TableCounts } from '@/domain/table-counts';
import type { FileEntry } from '@/services/file-system-service';

import { discardFile, getPhotoPath } from './photo-files';
import { assertFreeSpace, generateStagingPath } from './staging-files';
import {
  captureResult,
  processFiles,
  reportProgress,
  type TransferResult,
  type TransferTask,
} from './transfer-task';
import { unpackArchive, verifyChecksums } from './unpack-archive';

export interface ExportFile {
  path: string;
  name: string;
  byteCount: number;
  isProtected: boolean;
  exportedAt: Timestamp;
  counts: TableCounts;
  /** Photos that were left out because their files are missing. */
  missingPhotoCount: number;
}

interface ArchiveContents {
  data: ArchiveData;
  photoFiles: FileEntry[];
}

async function writeContents(
  task: TransferTask,
  directory: string,
  { data, photoFiles }: ArchiveContents,
): Promise<void> {
  const { fileSystem } = task.services;
  await fileSystem.writeFile(`${directory}/${DATA_PATH}`, JSON.stringify(data));
  const files = [...(await fileSystem.listFiles(directory)), ...photoFiles];
  assertWithinSizeLimits(files);
  // The zip file exists beside its source, and later beside the copy that is read back.
  await assertFreeSpace(fileSystem, 2 * sumByteCounts(files));

  const checksums: Checksums = {
    [DATA_PATH]: await fileSystem.computeSha256(`${directory}/${DATA_PATH}`),
  };
  await processFiles(task, { step: 'copyingPhotos', files: data.tables.photos }, async (photo) => {
    const sourcePath = getPhotoPath(fileSystem, photo.fileName);
    const relativePath = getArchivePhotoPath(photo);
    checksums[relativePath] = await fileSystem.computeSha256(sourcePath);
    await fileSystem.copyFile(sourcePath, `${directory}/${relativePath}`);
  });
  await fileSystem.writeFile(`${directory}/${CHECKSUMS_PATH}`, JSON.stringify(checksums));
}

async function writeExport(
  task: TransferTask,
  stagingDirectory: string,
  password: string | undefined,
): Promise<ExportFile> {
  const { archiver, clock, fileSystem } = task.services;
  await reportProgress(task, { step: 'reading', fraction: 0 });
  const photoFiles = await fileSystem.listFiles(fileSystem.photoDirectory);
  const photoFileNames = new Set(photoFiles.map(({ relativePath }) => relativePath));
  const now = clock.getNow();
  const tables = readTables(task.database);
  const photos = tables.photos.filter(({ fileName }) => photoFileNames.has(fileName));
  const data = createArchiveData({ ...tables, photos }, getSettings(task.database), now.timestamp);

  const sourceDirectory = `${stagingDirectory}/source`;
  const archivePath = `${stagingDirectory}/archive.zip`;
  await writeContents(task, sourceDirectory, { data, photoFiles });
  await reportProgress(task, { step: 'packing', fraction: 0 });
  await archiver.createArchive({
    sourceDirectory,
    archivePath,
    password: normalizePassword(password),
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.({ step: 'packing', fraction }),
  });
  await fileSystem.deletePath(sourceDirectory);

  // The zip library can report success after a failed write.
  const outputDirectory = `${stagingDirectory}/read-back`;
  const rootDirectory = await unpackArchive(task, { archivePath, outputDirectory, password });
  await verifyChecksums(task, rootDirectory, photos);

  // The file leaves the staging directory, because the receiving app can read it after a relaunch.
  const name = getArchiveFileName(now.date);
  const path = `${fileSystem.cacheDirectory}/exports/${name}`;
  await fileSystem.moveFile(archivePath, path);
  return {
    path,
    name,
    byteCount: (await fileSystem.getByteCount(path)) ?? 0,
    isProtected: password !== undefined,
    exportedAt: now.timestamp,
    counts: countTables(data.tables),
    missingPhotoCount: tables.photos.length - photos.length,
  };
}

/** Writes an archive of all data and reads it back. With `password`, it is encrypted. */
export async function createExport(
  task: TransferTask,
  password?: string,
): Promise<TransferResult<ExportFile>> {
  const stagingDirectory = generateStagingPath(task.services);
  const result = await captureResult(() => writeExport(task, stagingDirectory, password));
  await discardFile(task.services.fileSystem, stagingDirectory);
  return result;
}

/** The share sheet does not report a cancellation, so closing it counts as an export. */
export function shareExport(task: TransferTask, file: ExportFile): Promise<TransferResult<void>> {
  const { database, services } = task;
  const { clock, generateId, shareSheet } = services;
  return captureResult(async () => {
    await shareSheet.shareFile(file.path, 'application/zip');
    runWrite({ database, now: clock.getNow(), generateId }, recordExport, file.exportedAt);
  });
}
