import type { Database } from '@/db/database';
import { ArchiveRefusal, type RefusalReason } from '@/domain/archive';
import { ArchiveError, throwIfCancelled } from '@/services/archiver-service';
import { DiskFullError } from '@/services/file-system-service';
import type { Services } from '@/services/services';

import { logError } from './log-error';
import { PurchaseRequiredError } from './run-guarded-write';

const FILES_PER_BATCH = 10;

export type TransferStep =
  | 'reading'
  | 'copyingPhotos'
  | 'packing'
  | 'unpacking'
  | 'checkingRecords'
  | 'checkingPhotos'
  | 'saving';

export interface TransferProgress {
  step: TransferStep;
  /** From 0 to 1, within the step. */
  fraction: number;
  fileCounts?: { completedCount: number; totalCount: number };
}

/** One run of Export, or of a phase of Import. */
export interface TransferTask {
  services: Pick<Services, 'archiver' | 'clock' | 'fileSystem' | 'generateId' | 'shareSheet'>;
  database: Database;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export type TransferFailure =
  RefusalReason | 'wrongPassword' | 'diskFull' | 'purchaseRequired' | 'cancelled' | 'unexpected';

export type TransferResult<Output> =
  { isSuccess: true; output: Output } | { isSuccess: false; failure: TransferFailure };

function classifyError(error: unknown): TransferFailure {
  if (error instanceof ArchiveRefusal) {
    return error.reason;
  }
  if (error instanceof ArchiveError) {
    const { reason } = error;
    return reason === 'wrongPassword' || reason === 'cancelled' ? reason : 'damaged';
  }
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  if (error instanceof PurchaseRequiredError) {
    return 'purchaseRequired';
  }
  logError('An export or import failed.', error);
  return 'unexpected';
}

export async function captureResult<Output>(
  operation: () => Promise<Output>,
): Promise<TransferResult<Output>> {
  try {
    return { isSuccess: true, output: await operation() };
  } catch (error) {
    return { isSuccess: false, failure: classifyError(error) };
  }
}

/** Yields to the event loop, so that the screen draws and takes a tap. Throws if that was Cancel. */
export async function reportProgress(
  task: TransferTask,
  progress: TransferProgress,
): Promise<void> {
  task.onProgress?.(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(task.signal);
}

/** Processes `files` one at a time, so that at most one of them is in memory. */
export async function processFiles<File>(
  task: TransferTask,
  { step, files }: { step: TransferStep; files: File[] },
  processFile: (file: File) => Promise<void>,
): Promise<void> {
  for (const [index, file] of files.entries()) {
    if (index % FILES_PER_BATCH === 0) {
      const fileCounts = { completedCount: index, totalCount: files.length };
      await reportProgress(task, { step, fraction: index / files.length, fileCounts });
    }
    await processFile(file);
  }
}
