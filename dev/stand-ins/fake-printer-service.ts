import type { FileSystemService } from '@/services/file-system-service';
import type { PrinterService, PrintJob } from '@/services/printer-service';

/** Renders nothing: the file that it writes holds the job's HTML. */
export class FakePrinterService implements PrinterService {
  readonly jobs: PrintJob[] = [];
  private readonly fileSystem: FileSystemService;

  constructor(fileSystem: FileSystemService) {
    this.fileSystem = fileSystem;
  }

  printToPdf = async (job: PrintJob): Promise<string> => {
    this.jobs.push(job);
    const path = `${this.fileSystem.cacheDirectory}/Print/${crypto.randomUUID()}.pdf`;
    await this.fileSystem.writeFile(path, job.html);
    return path;
  };
}
