import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import {
  type BillingService,
  PRODUCT_ID,
  type Purchase,
  type PurchaseResult,
} from '@/services/billing-service';

import { getErrorCode } from './error-code';

function getPurchaseState(storePurchase: Iap.Purchase): Purchase['state'] {
  if ('revocationDateIOS' in storePurchase && typeof storePurchase.revocationDateIOS === 'number') {
    return 'revoked';
  }
  return storePurchase.purchaseState === 'purchased' ? 'purchased' : 'pending';
}

function convertPurchase(storePurchase: Iap.Purchase): Purchase {
  return {
    productId: storePurchase.productId,
    purchaseToken: storePurchase.purchaseToken ?? storePurchase.id,
    state: getPurchaseState(storePurchase),
  };
}

function isAcknowledged(storePurchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in storePurchase && storePurchase.isAcknowledgedAndroid === true;
}

// `initConnection` is idempotent, and reconnects after Android has dropped the connection.
async function queryStorePurchases(): Promise<Iap.Purchase[]> {
  await Iap.initConnection();
  // iOS lists a revoked purchase only among the inactive items.
  const storePurchases = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return storePurchases.filter(({ productId }) => productId === PRODUCT_ID);
}

async function findOwnedPurchase(): Promise<Iap.Purchase | undefined> {
  const storePurchases = await queryStorePurchases();
  return storePurchases.find((storePurchase) => getPurchaseState(storePurchase) === 'purchased');
}

async function listPurchases(): Promise<Purchase[]> {
  const storePurchases = await queryStorePurchases();
  return storePurchases.map(convertPurchase);
}

async function restorePurchases(): Promise<Purchase[]> {
  await Iap.initConnection();
  await Iap.restorePurchases();
  return listPurchases();
}

async function fetchPrice(): Promise<string> {
  await Iap.initConnection();
  const products = await Iap.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  const product = products?.[0];
  if (product === undefined) {
    throw new Error(`The store returned no product for "${PRODUCT_ID}".`);
  }
  return product.displayPrice;
}

async function convertPurchaseError(error: unknown): Promise<PurchaseResult> {
  const code = getErrorCode(error);
  if (code === Iap.ErrorCode.UserCancelled) {
    return { state: 'cancelled' };
  }
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) {
    return { state: 'pending' };
  }
  if (code === Iap.ErrorCode.AlreadyOwned) {
    const [existingPurchase] = await listPurchases();
    if (existingPurchase !== undefined) {
      return existingPurchase;
    }
  }
  throw error;
}

async function requestPurchase(): Promise<PurchaseResult> {
  await Iap.initConnection();
  try {
    const response = await Iap.requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
    // iOS resolves to one purchase or null, and Android to a list.
    const storePurchase = Array.isArray(response) ? response[0] : response;
    return storePurchase ? convertPurchase(storePurchase) : { state: 'cancelled' };
  } catch (error) {
    return convertPurchaseError(error);
  }
}

async function finishPurchase(): Promise<boolean> {
  const storePurchase = await findOwnedPurchase();
  if (storePurchase === undefined) {
    return false;
  }
  await Iap.finishTransaction({ purchase: storePurchase, isConsumable: false });
  if (Platform.OS === 'ios') {
    return true;
  }
  // Android resolves even if the acknowledgement failed, so only a new query shows the result.
  const storePurchases = await queryStorePurchases();
  return storePurchases.some(isAcknowledged);
}

export function createBillingAdapter(): BillingService {
  return {
    fetchPrice,
    requestPurchase,
    listPurchases,
    restorePurchases,
    finishPurchase,
    addPurchaseListener: (listener) => {
      const subscription = Iap.purchaseUpdatedListener((storePurchase) => {
        if (storePurchase.productId === PRODUCT_ID) {
          listener(convertPurchase(storePurchase));
        }
      });
      return () => subscription.remove();
    },
  };
}
