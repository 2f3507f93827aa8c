export const PRODUCT_ID = 'full_unlock';

export interface Purchase {
  productId: string;
  purchaseToken: string;
  /** Only iOS reports `revoked`; Android omits a refunded purchase instead. */
  state: 'purchased' | 'pending' | 'revoked';
}

/** A purchase that awaits Ask to Buy approval is pending and has no token yet. */
export type PurchaseResult = Purchase | { state: 'pending' } | { state: 'cancelled' };

/** Each call rejects if the store reports an error. None has a timeout of its own. */
export interface BillingService {
  /** Returns the localized price, such as "$14.99". */
  fetchPrice: () => Promise<string>;
  /** Shows the payment sheet and settles when it closes. */
  requestPurchase: () => Promise<PurchaseResult>;
  /** Shows no prompt. After a refund and a new purchase, the list holds both. */
  listPurchases: () => Promise<Purchase[]>;
  /** Like `listPurchases`, after a synchronization that can ask the user to sign in. */
  restorePurchases: () => Promise<Purchase[]>;
  /** Finishes the transaction. Returns false if the store has not acknowledged it yet. */
  finishPurchase: () => Promise<boolean>;
  /**
   * Reports purchases that complete or change at any time after the first store call. It can repeat
   * the result of `requestPurchase`. Returns the unsubscribe function.
   */
  addPurchaseListener: (listener: (purchase: Purchase) => void) => () => void;
}
