import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { useTransferTask } from '@/features/transfer/use-transfer-task';
import { useServices } from '@/services/services-context';
import { databaseRevisionAtom } from '@/state/database-revision-atom';
import { createExport, shareExport, type ExportFile } from '@/workflows/create-export';
import type { TransferFailure, TransferProgress, TransferTask } from '@/workflows/transfer-task';

interface ExportFlow {
  progress: TransferProgress | null;
  /** Set once the archive has been written and read back. */
  file: ExportFile | null;
  failure: TransferFailure | null;
  startExport: (password: string | undefined) => void;
  shareAgain: (file: ExportFile) => void;
  cancelExport: () => void;
}

export function useExportFlow(): ExportFlow {
  const { toast } = useServices();
  const setRevision = useSetAtom(databaseRevisionAtom);
  const { progress, startTask, cancelTask } = useTransferTask();
  const [file, setFile] = useState<ExportFile | null>(null);
  const [failure, setFailure] = useState<TransferFailure | null>(null);

  async function shareFile(task: TransferTask, exportFile: ExportFile): Promise<void> {
    if ((await shareExport(task, exportFile)).isSuccess) {
      setRevision((revision) => revision + 1);
    } else {
      toast.showError('Sharing didn’t work. Try again.');
    }
  }

  function startExport(password: string | undefined): void {
    startTask(async (task) => {
      setFailure(null);
      const result = await createExport(task, password);
      if (task.signal?.aborted) {
        return;
      }
      if (!result.isSuccess) {
        setFailure(result.failure);
        return;
      }
      setFile(result.output);
      toast.showSuccess('Export ready');
      await shareFile(task, result.output);
    });
  }

  function shareAgain(exportFile: ExportFile): void {
    startTask((task) => shareFile(task, exportFile));
  }

  return { progress, file, failure, startExport, shareAgain, cancelExport: cancelTask };
}
