import { MINUTE_MS } from '@/domain/dates';
import type { PrintJob } from '@/services/printer-service';
import type { Services } from '@/services/services';

import { discardFile } from './photo-files';

type ReportServices = Pick<Services, 'fileSystem' | 'generateId' | 'printer' | 'shareSheet'>;

/** The receiving app can still be reading the file when the share sheet closes. */
const SHARED_FILE_LIFETIME_MS = 10 * MINUTE_MS;

/** A temporary PDF or CSV file. Its directory is unique, so that its name need not be. */
export interface ReportFile {
  directory: string;
  path: string;
  mimeType: string;
}

function allocateFile(services: ReportServices, fileName: string, mimeType: string): ReportFile {
  const directory = `${services.fileSystem.cacheDirectory}/reports/${services.generateId()}`;
  return { directory, path: `${directory}/${fileName}`, mimeType };
}

export async function createCsvFile(
  services: ReportServices,
  fileName: string,
  content: string,
): Promise<ReportFile> {
  const file = allocateFile(services, fileName, 'text/csv');
  // Bytes bypass the native string conversion, which can drop a leading byte order mark.
  await services.fileSystem.writeFile(file.path, new TextEncoder().encode(content));
  return file;
}

export async function createPdfFile(
  services: ReportServices,
  fileName: string,
  job: PrintJob,
): Promise<ReportFile> {
  const file = allocateFile(services, fileName, 'application/pdf');
  const printedPath = await services.printer.printToPdf(job);
  try {
    await services.fileSystem.moveFile(printedPath, file.path);
  } catch (error) {
    await discardFile(services.fileSystem, printedPath);
    throw error;
  }
  return file;
}

export function discardReportFile(services: ReportServices, file: ReportFile): Promise<void> {
  return discardFile(services.fileSystem, file.directory);
}

/** Schedules the file's deletion. If the process ends first, the purge at launch deletes it. */
export async function shareReportFile(services: ReportServices, file: ReportFile): Promise<void> {
  try {
    await services.shareSheet.shareFile(file.path, file.mimeType);
  } finally {
    setTimeout(() => void discardReportFile(services, file), SHARED_FILE_LIFETIME_MS);
  }
}
