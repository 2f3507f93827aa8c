import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { hasReminderAfter } from '@/db/reminders';
import type { ImportSummary } from '@/domain/import-summary';
import { useTransferTask } from '@/features/transfer/use-transfer-task';
import type { PickedDocument } from '@/services/document-picker-service';
import { databaseRevisionAtom } from '@/state/database-revision-atom';
import { entitlementAtom } from '@/state/runtime-atoms';
import { useRuntime } from '@/state/runtime-context';
import { applyImport, type ImportMode } from '@/workflows/apply-import';
import { discardFile } from '@/workflows/photo-files';
import { isPasswordFailure, stageImport, type StagedImport } from '@/workflows/stage-import';
import {
  captureResult,
  type TransferFailure,
  type TransferProgress,
  type TransferTask,
} from '@/workflows/transfer-task';

type ImportState =
  | { step: 'start' }
  | { step: 'checking'; document: PickedDocument }
  | { step: 'password'; document: PickedDocument; rejectedPassword?: string }
  | { step: 'preview'; staged: StagedImport }
  | { step: 'done'; summary: ImportSummary; hasReminders: boolean }
  | { step: 'failed'; failure: TransferFailure };

export interface ImportFlow {
  state: ImportState;
  progress: TransferProgress | null;
  chooseFile: () => void;
  submitPassword: (document: PickedDocument, password: string) => void;
  startImport: (staged: StagedImport, mode: ImportMode) => void;
  cancelTask: () => void;
}

export function useImportFlow(): ImportFlow {
  const { database, reminders, services, store } = useRuntime();
  const { progress, startTask, cancelTask } = useTransferTask();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  /** The picked file or the staging directory, while it waits for the user instead of a task. */
  const idlePathRef = useRef<string | null>(null);

  useEffect(
    () => () => {
      if (idlePathRef.current !== null) {
        void discardFile(services.fileSystem, idlePathRef.current);
      }
    },
    [services],
  );

  function showFailure(failure: TransferFailure): void {
    const isError = failure !== 'cancelled' && failure !== 'purchaseRequired';
    setState(isError ? { step: 'failed', failure } : { step: 'start' });
    if (failure === 'purchaseRequired') {
      router.navigate('/paywall');
    }
  }

  async function checkFile(
    task: TransferTask,
    document: PickedDocument,
    password?: string,
  ): Promise<void> {
    idlePathRef.current = null;
    const result = await stageImport(task, { ...document, password });
    if (result.isSuccess) {
      idlePathRef.current = result.output.stagingDirectory;
      setState({ step: 'preview', staged: result.output });
    } else if (isPasswordFailure(result.failure)) {
      idlePathRef.current = document.path;
      setState({ step: 'password', document, rejectedPassword: password });
    } else {
      showFailure(result.failure);
    }
  }

  function chooseFile(): void {
    startTask(async (task) => {
      const pick = await captureResult(services.documentPicker.pickDocument);
      if (!pick.isSuccess) {
        showFailure(pick.failure);
      } else if (pick.output !== null) {
        setState({ step: 'checking', document: pick.output });
        await checkFile(task, pick.output);
      }
    });
  }

  function submitPassword(document: PickedDocument, password: string): void {
    startTask((task) => checkFile(task, document, password));
  }

  function startImport(staged: StagedImport, mode: ImportMode): void {
    startTask(async (task) => {
      idlePathRef.current = null;
      const entitlement = store.get(entitlementAtom);
      const result = await applyImport(task, { staged, mode, entitlement });
      if (!result.isSuccess) {
        showFailure(result.failure);
        return;
      }
      store.set(databaseRevisionAtom, (revision) => revision + 1);
      const hasReminders = hasReminderAfter(database, services.clock.getNow().dateTime);
      setState({ step: 'done', summary: result.output, hasReminders });
      // On a new phone no plan has been saved yet, so nothing has asked for the permission.
      if (hasReminders) {
        void reminders.requestPermission();
      }
    });
  }

  return { state, progress, chooseFile, submitPassword, startImport, cancelTask };
}
