import type { Database } from '@/db/database';
import { listPhotoFileNames } from '@/db/photos';
import type { FileSystemService } from '@/services/file-system-service';

import { logError } from './log-error';

export function getPhotoPath(fileSystem: FileSystemService, fileName: string): string {
  return `${fileSystem.photoDirectory}/${fileName}`;
}

/** Deletes a file that nothing refers to. A failure is only logged, because launch tries again. */
export async function discardFile(fileSystem: FileSystemService, path: string): Promise<void> {
  try {
    await fileSystem.deletePath(path);
  } catch (error) {
    logError('Deleting an unused file failed.', error);
  }
}

/**
 * Deletes the photo files that no row refers to. A new file precedes its row, so this must not run
 * while a photo is being added.
 */
export async function deleteOrphanedPhotoFiles(
  database: Database,
  fileSystem: FileSystemService,
): Promise<void> {
  const files = await fileSystem.listFiles(fileSystem.photoDirectory);
  const referencedNames = new Set(listPhotoFileNames(database));
  for (const { relativePath } of files) {
    if (!referencedNames.has(relativePath)) {
      await fileSystem.deletePath(getPhotoPath(fileSystem, relativePath));
    }
  }
}
