import { DAY_MS, type Timestamp } from './dates';
import type { Now } from './time';

export const TRIAL_DAY_COUNT = 14;

export interface Entitlement {
  /** False if the keychain could not be read at launch, so the trial start is unknown. */
  isKeychainReadable: boolean;
  trialStartedAt: Timestamp | null;
  isPurchased: boolean;
  /** A purchase awaits approval or payment. It unlocks nothing. */
  isPurchasePending: boolean;
}

export const INITIAL_ENTITLEMENT: Entitlement = {
  isKeychainReadable: true,
  trialStartedAt: null,
  isPurchased: false,
  isPurchasePending: false,
};

export interface TrialAccess {
  status: 'trial';
  /** Epoch milliseconds. */
  endInstant: number;
  /** A started 24-hour period counts as a day. */
  remainingDayCount: number;
}

/** Only `expired` restricts the app. */
export type Access = TrialAccess | { status: 'notStarted' | 'expired' | 'purchased' | 'unknown' };

export function getAccess(entitlement: Entitlement, now: Now): Access {
  if (entitlement.isPurchased) {
    return { status: 'purchased' };
  }
  if (!entitlement.isKeychainReadable) {
    return { status: 'unknown' };
  }
  if (entitlement.trialStartedAt === null) {
    return { status: 'notStarted' };
  }
  const endInstant = Date.parse(entitlement.trialStartedAt) + TRIAL_DAY_COUNT * DAY_MS;
  if (now.instant >= endInstant) {
    return { status: 'expired' };
  }
  const dayCount = Math.ceil((endInstant - now.instant) / DAY_MS);
  // `dayCount` exceeds the trial's length if the clock was set back.
  return { status: 'trial', endInstant, remainingDayCount: Math.min(dayCount, TRIAL_DAY_COUNT) };
}

export function isPurchaseRequired(entitlement: Entitlement, now: Now): boolean {
  return getAccess(entitlement, now).status === 'expired';
}
