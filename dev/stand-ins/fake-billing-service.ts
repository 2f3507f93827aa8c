import {
  type BillingService,
  PRODUCT_ID,
  type Purchase,
  type PurchaseResult,
} from '@/services/billing-service';

import { ListenerSet } from './listener-set';

/**
 * The first three are the payment sheet's result. With `unavailable` every call rejects, and with
 * `unresponsive` every call waits until the response is changed.
 */
export type StoreResponse = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'unresponsive';

export class FakeBillingService implements BillingService {
  /** What the store account owns. */
  purchases: Purchase[] = [];
  /** While false, `finishPurchase` resolves to false. */
  canAcknowledge = true;
  isAcknowledged = false;
  private response: StoreResponse = 'purchased';
  private readonly waitingCalls: (() => void)[] = [];
  private readonly purchaseListeners = new ListenerSet<Purchase>();

  fetchPrice = async (): Promise<string> => {
    await this.waitForStore();
    return '$14.99';
  };

  requestPurchase = async (): Promise<PurchaseResult> => {
    await this.waitForStore();
    if (this.response === 'cancelled') {
      return { state: 'cancelled' };
    }
    return this.setPurchaseState(this.response === 'pending' ? 'pending' : 'purchased');
  };

  listPurchases = async (): Promise<Purchase[]> => {
    await this.waitForStore();
    return this.purchases;
  };

  restorePurchases = (): Promise<Purchase[]> => this.listPurchases();

  finishPurchase = async (): Promise<boolean> => {
    await this.waitForStore();
    const isOwned = this.purchases.some(({ state }) => state === 'purchased');
    this.isAcknowledged = isOwned && this.canAcknowledge;
    return this.isAcknowledged;
  };

  addPurchaseListener = this.purchaseListeners.addListener;

  setResponse(response: StoreResponse): void {
    this.response = response;
    for (const resumeCall of this.waitingCalls.splice(0)) {
      resumeCall();
    }
  }

  /** Changes what the account owns and emits the store's event, as an approval or a refund does. */
  setPurchaseState(state: Purchase['state']): Purchase {
    const purchase = { productId: PRODUCT_ID, state, purchaseToken: 'test-123' };
    this.purchases = [purchase];
    this.purchaseListeners.notifyListeners(purchase);
    return purchase;
  }

  private async waitForStore(): Promise<void> {
    while (this.response === 'unresponsive') {
      await new Promise<void>((resolve) => this.waitingCalls.push(resolve));
    }
    if (this.response === 'unavailable') {
      throw new Error('The store response is "unavailable".');
    }
  }
}
