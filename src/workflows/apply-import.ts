import { hasUserData } from '@/db/all-tables';
import { runWrite } from '@/db/database';
import { mergeArchive, replaceWithArchive } from '@/db/import-writes';
import { listPhotoFileNames } from '@/db/photos';
import { getArchivePhotoPath } from '@/domain/archive-layout';
import type { Entitlement } from '@/domain/entitlement';
import type { ImportSummary } from '@/domain/import-summary';
import type { Photo } from '@/domain/photo';

import { logError } from './log-error';
import { deleteOrphanedPhotoFiles, discardFile, getPhotoPath } from './photo-files';
import { runGuardedWrite } from './run-guarded-write';
import type { StagedImport } from './stage-import';
import {
  captureResult,
  processFiles,
  reportProgress,
  type TransferResult,
  type TransferTask,
} from './transfer-task';

export type ImportMode = 'merge' | 'replace';

interface ImportRequest {
  staged: StagedImport;
  mode: ImportMode;
  entitlement: Entitlement;
}

/**
 * Moves the staged photos into the photo directory, and returns their rows. It never overwrites the
 * file of a local photo, because the transaction can still fail.
 */
async function addPhotoFiles(
  task: TransferTask,
  { staged, mode }: ImportRequest,
): Promise<Photo[]> {
  const { fileSystem, generateId } = task.services;
  const localFileNames = new Set(listPhotoFileNames(task.database));

  /** Returns null if the local file stays in use. */
  async function chooseFileName(photo: Photo): Promise<string | null> {
    const path = getPhotoPath(fileSystem, photo.fileName);
    if (!localFileNames.has(photo.fileName) || (await fileSystem.getByteCount(path)) === null) {
      return photo.fileName;
    }
    const checksum = staged.checksums[getArchivePhotoPath(photo)];
    const keepsLocalFile = mode === 'merge' || (await fileSystem.computeSha256(path)) === checksum;
    return keepsLocalFile ? null : `${generateId()}.jpg`;
  }

  const photos: Photo[] = [];
  const files = staged.data.tables.photos;
  await processFiles(task, { step: 'copyingPhotos', files }, async (photo) => {
    const fileName = await chooseFileName(photo);
    if (fileName !== null) {
      const stagedPath = `${staged.rootDirectory}/${getArchivePhotoPath(photo)}`;
      await fileSystem.moveFile(stagedPath, getPhotoPath(fileSystem, fileName));
    }
    photos.push({ ...photo, fileName: fileName ?? photo.fileName });
  });
  return photos;
}

async function commitImport(task: TransferTask, request: ImportRequest): Promise<ImportSummary> {
  const { database, services } = task;
  const { staged, mode, entitlement } = request;
  const photos = await addPhotoFiles(task, request);
  await reportProgress(task, { step: 'saving', fraction: 1 });

  const context = { database, now: services.clock.getNow(), generateId: services.generateId };
  const write = mode === 'merge' ? mergeArchive : replaceWithArchive;
  const data = { ...staged.data, tables: { ...staged.data.tables, photos } };
  // A user whose trial has ended can still move their log to a new phone.
  return hasUserData(database)
    ? runGuardedWrite({ ...context, entitlement }, write, data)
    : runWrite(context, write, data);
}

/**
 * Adds the photo files, commits one transaction, and then deletes the files that no row refers to:
 * the old ones after a commit, and the new ones after a failure. Launch repeats that last step.
 */
export async function applyImport(
  task: TransferTask,
  request: ImportRequest,
): Promise<TransferResult<ImportSummary>> {
  const { fileSystem } = task.services;
  const result = await captureResult(() => commitImport(task, request));
  await discardFile(fileSystem, request.staged.stagingDirectory);
  await deleteOrphanedPhotoFiles(task.database, fileSystem).catch((error: unknown) => {
    logError('Deleting unused photo files failed.', error);
  });
  return result;
}
