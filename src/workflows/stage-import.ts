import { readTables } from '@/db/all-tables';
import {
  ArchiveRefusal,
  assertArchiveValue,
  parseArchiveData,
  type ArchiveData,
  type Checksums,
} from '@/domain/archive';
import { DATA_PATH } from '@/domain/archive-layout';
import { createImportPreview, type ImportPreview } from '@/domain/import-preview';
import { assertTableIntegrity } from '@/domain/table-integrity';
import { ROW_SCHEMAS, TABLE_NAMES, type Tables } from '@/domain/tables';
import { ArchiveError } from '@/services/archiver-service';
import type { PickedDocument } from '@/services/document-picker-service';

import { discardFile } from './photo-files';
import { assertFreeSpace, generateStagingPath } from './staging-files';
import {
  captureResult,
  reportProgress,
  type TransferFailure,
  type TransferResult,
  type TransferTask,
} from './transfer-task';
import { unpackArchive, verifyChecksums } from './unpack-archive';

export const ROWS_PER_BATCH = 200;

/** An archive that is unpacked and has passed every check. Nothing has changed yet. */
export interface StagedImport {
  name: string;
  byteCount: number;
  /** `applyImport` deletes it. A caller that does not get that far deletes it itself. */
  stagingDirectory: string;
  /** The directory that holds `data.json`. */
  rootDirectory: string;
  data: ArchiveData;
  checksums: Checksums;
  preview: ImportPreview;
}

interface ImportSource extends PickedDocument {
  password?: string;
}

async function unpackSource(
  task: TransferTask,
  { path, name, password }: ImportSource,
  outputDirectory: string,
): Promise<string> {
  try {
    return await unpackArchive(task, { archivePath: path, outputDirectory, password });
  } catch (error) {
    // The archiver cannot tell a truncated zip file from a file of another type.
    if (error instanceof ArchiveError && error.reason === 'unreadable' && !/\.zip$/i.test(name)) {
      throw new ArchiveRefusal('notAnExport', 'The picked file is not a zip file.');
    }
    throw error;
  }
}

async function validateRows(task: TransferTask, tables: Tables): Promise<void> {
  const rowCount = TABLE_NAMES.reduce((total, tableName) => total + tables[tableName].length, 0);
  let checkedCount = 0;
  for (const tableName of TABLE_NAMES) {
    for (const row of tables[tableName]) {
      if (checkedCount % ROWS_PER_BATCH === 0) {
        await reportProgress(task, { step: 'checkingRecords', fraction: checkedCount / rowCount });
      }
      assertArchiveValue(ROW_SCHEMAS[tableName], row, tableName);
      checkedCount += 1;
    }
  }
}

async function checkSource(
  task: TransferTask,
  source: ImportSource,
  stagingDirectory: string,
): Promise<StagedImport> {
  const { clock, fileSystem, generateId } = task.services;
  const byteCount = (await fileSystem.getByteCount(source.path)) ?? 0;
  const rootDirectory = await unpackSource(task, source, stagingDirectory);

  const dataText = await fileSystem.readText(`${rootDirectory}/${DATA_PATH}`);
  const data = parseArchiveData(dataText);
  await validateRows(task, data.tables);
  assertTableIntegrity(data.tables);
  // Follows the validation, because it builds paths from the photos' file names.
  const checksums = await verifyChecksums(task, rootDirectory, data.tables.photos);
  // The transaction writes the rows to the WAL, and a checkpoint copies them to the database.
  await assertFreeSpace(fileSystem, 2 * dataText.length);

  await reportProgress(task, { step: 'reading', fraction: 1 });
  const local = readTables(task.database);
  const now = clock.getNow();
  const { tables: archive, exportedAt } = data;
  const preview = createImportPreview({ local, archive, exportedAt, now, generateId });
  const { name } = source;
  return { name, byteCount, stagingDirectory, rootDirectory, data, checksums, preview };
}

export function isPasswordFailure(
  failure: TransferFailure,
): failure is 'passwordRequired' | 'wrongPassword' {
  return failure === 'passwordRequired' || failure === 'wrongPassword';
}

/** Deletes the picked file, unless the result asks for a password to try it with. */
export async function stageImport(
  task: TransferTask,
  source: ImportSource,
): Promise<TransferResult<StagedImport>> {
  const { fileSystem } = task.services;
  const stagingDirectory = generateStagingPath(task.services);
  const result = await captureResult(() => checkSource(task, source, stagingDirectory));
  if (!result.isSuccess) {
    await discardFile(fileSystem, stagingDirectory);
  }
  if (result.isSuccess || !isPasswordFailure(result.failure)) {
    await discardFile(fileSystem, source.path);
  }
  return result;
}
