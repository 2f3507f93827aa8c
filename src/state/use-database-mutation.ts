import { router } from 'expo-router';
import { useStore } from 'jotai';
import { useCallback, useRef } from 'react';

import type { Write } from '@/db/database';
import { UserFacingError } from '@/domain/user-facing-error';
import { useServices } from '@/services/services-context';
import { logError } from '@/workflows/log-error';
import { recordDataChange } from '@/workflows/record-data-change';
import { PurchaseRequiredError, runGuardedWrite } from '@/workflows/run-guarded-write';

import { useDatabase } from './database-context';
import { databaseRevisionAtom } from './database-revision-atom';
import { entitlementAtom } from './runtime-atoms';

const WRITE_FAILED_MESSAGE = 'Not saved. Try again.';

type MutationResult<Output> = { isSuccess: true; output: Output } | { isSuccess: false };

interface MutationOptions {
  /** Shown as a toast after the commit. */
  successMessage?: string;
  /** Ignores every call after the first success, so a double tap on Save writes once. */
  isSingleUse?: boolean;
}

/**
 * Returns a function that commits `write`. A failure changes nothing and shows a toast, or the
 * paywall if the write requires a purchase.
 */
export function useDatabaseMutation<Input = void, Output = void>(
  write: Write<Input, Output>,
  { successMessage, isSingleUse = false }: MutationOptions = {},
): (input: Input) => MutationResult<Output> {
  const database = useDatabase();
  const { clock, generateId, toast } = useServices();
  const store = useStore();
  const hasSucceededRef = useRef(false);

  return useCallback(
    (input) => {
      if (isSingleUse && hasSucceededRef.current) {
        return { isSuccess: false };
      }

      const entitlement = store.get(entitlementAtom);
      const context = { database, now: clock.getNow(), generateId, entitlement };
      let output: Output;
      try {
        output = runGuardedWrite(context, write, input);
      } catch (error) {
        if (error instanceof PurchaseRequiredError) {
          router.navigate('/paywall');
        } else if (error instanceof UserFacingError) {
          toast.showError(error.userMessage);
        } else {
          logError(`Write "${write.name}" failed.`, error);
          toast.showError(WRITE_FAILED_MESSAGE);
        }
        return { isSuccess: false };
      }

      hasSucceededRef.current = true;
      recordDataChange(context, write);
      store.set(databaseRevisionAtom, (revision) => revision + 1);
      if (successMessage !== undefined) {
        toast.showSuccess(successMessage);
      }
      return { isSuccess: true, output };
    },
    [clock, database, generateId, isSingleUse, store, successMessage, toast, write],
  );
}
