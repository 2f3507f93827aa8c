import type { BillingService } from '@/services/billing-service';
import { waitWithTimeout } from '@/services/timeout';

const STORE_TIMEOUT_MS = 15_000;

/** Resolves to null if `request` rejects. */
export async function catchStoreError<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    // A warning, because an offline phone is an expected state.
    console.warn('A store request failed.', error);
    return null;
  }
}

/** Resolves to null if `query` rejects or times out. The payment sheet must not go through this. */
export function waitForStoreQuery<Result>(query: Promise<Result>): Promise<Result | null> {
  return catchStoreError(waitWithTimeout(query, STORE_TIMEOUT_MS));
}

/** Resolves to the localized price, or to null if the store is unavailable. */
export function fetchPrice(billing: BillingService): Promise<string | null> {
  return waitForStoreQuery(billing.fetchPrice());
}
