import { INITIAL_ENTITLEMENT } from '@/domain/entitlement';
import { applyImport, type ImportMode } from '@/workflows/apply-import';
import { createExport } from '@/workflows/create-export';
import { stageImport } from '@/workflows/stage-import';
import type { TransferResult, TransferTask } from '@/workflows/transfer-task';

import { createTestApp, type TestApp } from '../create-test-app';

type TestTask = Pick<TestApp, 'database' | 'services'> &
  Pick<TransferTask, 'onProgress' | 'signal'>;

export const PASSWORD = 'correct horse battery';

export function requireOutput<Output>(result: TransferResult<Output>): Output {
  if (!result.isSuccess) {
    throw new Error(`Expected a success; received failure "${result.failure}".`);
  }
  return result.output;
}

/** Returns the bytes of an export, and leaves no file behind. */
export async function exportArchive(task: TestTask, password?: string) {
  const { path } = requireOutput(await createExport(task, password));
  const bytes = task.services.fileSystem.getBytes(path);
  await task.services.fileSystem.deletePath(path);
  return bytes;
}

export function stageArchive(
  task: TestTask,
  bytes: Uint8Array,
  source: { name?: string; password?: string } = {},
) {
  const path = '/cache/picker/copy';
  task.services.fileSystem.setBytes(path, bytes);
  return stageImport(task, { path, name: 'planner.zip', ...source });
}

export async function importArchive(task: TestTask, bytes: Uint8Array, mode: ImportMode) {
  const result = await stageArchive(task, bytes);
  return result.isSuccess
    ? applyImport(task, { staged: result.output, mode, entitlement: INITIAL_ENTITLEMENT })
    : result;
}

/** Imports an export of `source` into `target`, and returns the summary. */
export async function transferData(source: TestTask, target: TestTask, mode: ImportMode) {
  return requireOutput(await importArchive(target, await exportArchive(source), mode));
}

/** Returns a second phone with the data and the clock of `source`. */
export async function createRestoredApp(source: TestTask) {
  const app = await createTestApp();
  const { instant, timeZone } = source.services.clock.getNow();
  app.services.clock.setInstant(instant, timeZone);
  await transferData(source, app, 'replace');
  return app;
}
