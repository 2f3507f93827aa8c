import { DiskFullError, type FileSystemService } from '@/services/file-system-service';
import type { Services } from '@/services/services';

/** Holds the unpacked, unencrypted files of exports and imports. Launch deletes it. */
export function getStagingRoot(fileSystem: FileSystemService): string {
  return `${fileSystem.cacheDirectory}/staging`;
}

/** Returns the path of a directory that no other task uses. */
export function generateStagingPath(services: Pick<Services, 'fileSystem' | 'generateId'>): string {
  return `${getStagingRoot(services.fileSystem)}/${services.generateId()}`;
}

export async function assertFreeSpace(
  fileSystem: FileSystemService,
  byteCount: number,
): Promise<void> {
  if ((await fileSystem.getFreeByteCount()) < byteCount) {
    throw new DiskFullError(getStagingRoot(fileSystem));
  }
}
