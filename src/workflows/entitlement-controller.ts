import type { Entitlement } from '@/domain/entitlement';
import { isJsonEqual } from '@/domain/equality';
import { addResumeListener } from '@/services/app-lifecycle-service';
import type { Purchase, PurchaseResult } from '@/services/billing-service';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';

import { writeEntitlementEntry, type EntitlementKey } from './entitlement-storage';
import { catchStoreError, waitForStoreQuery } from './store-requests';

export type StoreOutcome = 'purchased' | 'pending' | 'cancelled' | 'notFound' | 'unavailable';

type EntitlementServices = Pick<Services, 'appLifecycle' | 'billing' | 'clock' | 'secureStorage'>;

/** Keeps the entitlement, the keychain and the store in agreement. No method rejects. */
export class EntitlementController {
  private readonly services: EntitlementServices;
  private readonly onChange: (entitlement: Entitlement) => void;
  private readonly enqueueKeychainWrite = createTaskQueue();
  private entitlement: Entitlement;
  private isAcknowledged = false;
  /** The store does not list a purchase that awaits Ask to Buy approval. */
  private isAwaitingApproval = false;

  /** `entitlement` is the result of `readEntitlement`. */
  constructor(
    services: EntitlementServices,
    entitlement: Entitlement,
    onChange: (entitlement: Entitlement) => void,
  ) {
    this.services = services;
    this.entitlement = entitlement;
    this.onChange = onChange;
  }

  /** Queries the store now and on each resume, and follows its events. Returns the stop function. */
  startListening(): () => void {
    const { appLifecycle, billing } = this.services;
    const removePurchaseListener = billing.addPurchaseListener((purchase) => {
      void this.applyPurchaseResult(purchase);
    });
    const removeResumeListener = addResumeListener(appLifecycle, () => {
      void this.refreshPurchases();
    });
    void this.refreshPurchases();

    return () => {
      removePurchaseListener();
      removeResumeListener();
    };
  }

  /** Does nothing if a trial has ever started, or if the keychain cannot tell. */
  async startTrial(): Promise<void> {
    if (this.entitlement.trialStartedAt === null && this.entitlement.isKeychainReadable) {
      const trialStartedAt = this.services.clock.getNow().timestamp;
      this.updateEntitlement({ trialStartedAt });
      await this.writeKeychainEntry('trialStartedAt', trialStartedAt);
    }
  }

  async requestPurchase(): Promise<StoreOutcome> {
    const result = await catchStoreError(this.services.billing.requestPurchase());
    return result === null ? 'unavailable' : this.applyPurchaseResult(result);
  }

  /** Can ask the user to sign in. */
  restorePurchases(): Promise<StoreOutcome> {
    return this.queryPurchases(this.services.billing.restorePurchases);
  }

  /** Shows no prompt. */
  refreshPurchases(): Promise<StoreOutcome> {
    return this.queryPurchases(this.services.billing.listPurchases);
  }

  /** An answer that arrives after the timeout, as after a slow sign-in, is still applied. */
  private async queryPurchases(listPurchases: () => Promise<Purchase[]>): Promise<StoreOutcome> {
    const wasPurchased = this.entitlement.isPurchased;
    const query = listPurchases().then((purchases) => {
      // A list requested before a purchase completed can hold only an earlier, refunded one.
      const isStale = this.entitlement.isPurchased && !wasPurchased;
      return isStale ? 'purchased' : this.applyPurchaseList(purchases);
    });
    return (await waitForStoreQuery(query)) ?? 'unavailable';
  }

  private async applyPurchaseList(purchases: Purchase[]): Promise<StoreOutcome> {
    const ownedPurchase = purchases.find(({ state }) => state === 'purchased');
    if (ownedPurchase) {
      await this.grantPurchase(ownedPurchase);
      return 'purchased';
    }

    const states = purchases.map(({ state }) => state);
    const isPurchasePending = states.includes('pending') || this.isAwaitingApproval;
    this.updateEntitlement({ isPurchasePending });
    if (states.includes('revoked')) {
      await this.revokePurchase();
    }
    return isPurchasePending ? 'pending' : 'notFound';
  }

  private async applyPurchaseResult(result: PurchaseResult): Promise<StoreOutcome> {
    switch (result.state) {
      case 'purchased':
        await this.grantPurchase(result);
        return 'purchased';
      case 'pending':
        this.isAwaitingApproval = !('purchaseToken' in result);
        this.updateEntitlement({ isPurchasePending: true });
        return 'pending';
      case 'revoked':
        // Only the whole list shows whether a later purchase replaced the refunded one.
        return this.refreshPurchases();
      case 'cancelled':
        return 'cancelled';
    }
  }

  private async grantPurchase({ purchaseToken }: Purchase): Promise<void> {
    this.isAwaitingApproval = false;
    this.updateEntitlement({ isPurchased: true, isPurchasePending: false });
    if (this.isAcknowledged) {
      return;
    }
    // The store delivers an unfinished transaction again, so it is finished only once stored.
    if (await this.writeKeychainEntry('purchaseToken', purchaseToken)) {
      const isAcknowledged = await waitForStoreQuery(this.services.billing.finishPurchase());
      this.isAcknowledged = isAcknowledged === true;
    }
  }

  private async revokePurchase(): Promise<void> {
    this.isAcknowledged = false;
    this.updateEntitlement({ isPurchased: false });
    await this.writeKeychainEntry('purchaseToken', null);
  }

  /** Writes nothing after a failed read, because it could replace an entry that it has not seen. */
  private async writeKeychainEntry(key: EntitlementKey, value: string | null): Promise<boolean> {
    if (!this.entitlement.isKeychainReadable) {
      return false;
    }
    const { secureStorage } = this.services;
    return this.enqueueKeychainWrite(() => writeEntitlementEntry(secureStorage, key, value));
  }

  private updateEntitlement(changes: Partial<Entitlement>): void {
    const entitlement = { ...this.entitlement, ...changes };
    if (!isJsonEqual(entitlement, this.entitlement)) {
      this.entitlement = entitlement;
      this.onChange(entitlement);
    }
  }
}
