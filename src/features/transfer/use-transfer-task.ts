import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import type { TransferProgress, TransferTask } from '@/workflows/transfer-task';

interface TransferTaskRunner {
  /** Null until the running task reports its first step, and when none runs. */
  progress: TransferProgress | null;
  /** Ignores a call while a task runs, as from a double tap. `operation` must not reject. */
  startTask: (operation: (task: TransferTask) => Promise<void>) => void;
  cancelTask: () => void;
}

/** Leaving the screen cancels the running task. */
export function useTransferTask(): TransferTaskRunner {
  const services = useServices();
  const database = useDatabase();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(operation: (task: TransferTask) => Promise<void>): void {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    void operation({ services, database, signal, onProgress: setProgress }).finally(() => {
      controllerRef.current = null;
      setProgress(null);
    });
  }

  return { progress, startTask, cancelTask: () => controllerRef.current?.abort() };
}
