import { deleteBlend } from '@/db/blends';
import { deleteCheckIn } from '@/db/check-ins';
import { deleteCycle, endCycle } from '@/db/cycle-writes';
import { runWrite, type Write, type WriteContext } from '@/db/database';
import { deleteExtraDose } from '@/db/dose-edits';
import { deleteJournalEntry } from '@/db/journal-entries';
import { deleteMetricEntry } from '@/db/metric-entries';
import { deleteMetricType } from '@/db/metric-types';
import { deletePhoto } from '@/db/photos';
import { acceptDisclaimer, setAppLock, updatePreferences } from '@/db/settings';
import { deleteSideEffect } from '@/db/side-effects';
import { closeVials, deleteVial } from '@/db/vial-writes';
import { isPurchaseRequired, type Entitlement } from '@/domain/entitlement';

/** Once the trial has ended without a purchase, every other write is refused. */
const WRITES_ALLOWED_WITHOUT_PURCHASE = new Set<Write<never, unknown>>([
  acceptDisclaimer,
  updatePreferences,
  setAppLock,
  endCycle,
  closeVials,
  deleteBlend,
  deleteCheckIn,
  deleteCycle,
  deleteExtraDose,
  deleteJournalEntry,
  deleteMetricEntry,
  deleteMetricType,
  deletePhoto,
  deleteSideEffect,
  deleteVial,
]);

export class PurchaseRequiredError extends Error {
  constructor(writeName: string) {
    super(`Write "${writeName}" requires a purchase, because the trial has expired.`);
    this.name = 'PurchaseRequiredError';
  }
}

interface GuardedWriteContext extends WriteContext {
  entitlement: Entitlement;
}

/** Like `runWrite`, but throws `PurchaseRequiredError` if `entitlement` does not allow `write`. */
export function runGuardedWrite<Input, Output>(
  { entitlement, ...context }: GuardedWriteContext,
  write: Write<Input, Output>,
  input: Input,
): Output {
  if (isPurchaseRequired(entitlement, context.now) && !WRITES_ALLOWED_WITHOUT_PURCHASE.has(write)) {
    throw new PurchaseRequiredError(write.name);
  }
  return runWrite(context, write, input);
}
