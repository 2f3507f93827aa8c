import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createBillingAdapter } from './billing-adapter';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));

const store = jest.mocked(Iap);
const billing = createBillingAdapter();
const PURCHASE = { productId: 'full_unlock', purchaseToken: 'token', state: 'purchased' };

function buildStorePurchase(overrides = {}) {
  return {
    productId: 'full_unlock',
    purchaseToken: 'token',
    purchaseState: 'purchased',
    ...overrides,
  };
}

function buildStoreError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  store.getAvailablePurchases.mockResolvedValue([buildStorePurchase()]);
});

describe('fetchPrice', () => {
  it('returns the localized price', async () => {
    store.fetchProducts.mockResolvedValue([{ displayPrice: '14,99 €' }]);

    await expect(billing.fetchPrice()).resolves.toBe('14,99 €');
  });

  it('rejects when the store does not know the product', async () => {
    store.fetchProducts.mockResolvedValue([]);

    await expect(billing.fetchPrice()).rejects.toThrow('no product for "full_unlock"');
  });
});

describe('requestPurchase', () => {
  it.each([
    ['iOS', buildStorePurchase()],
    ['Android', [buildStorePurchase()]],
  ])('returns the purchase from the response of %s', async (_platform, response) => {
    store.requestPurchase.mockResolvedValue(response);

    await expect(billing.requestPurchase()).resolves.toEqual(PURCHASE);
  });

  it.each([
    ['user-cancelled', { state: 'cancelled' }],
    ['deferred-payment', { state: 'pending' }],
    ['already-owned', PURCHASE],
  ])('converts the error "%s" to a result', async (code, expectedResult) => {
    store.requestPurchase.mockRejectedValue(buildStoreError(code));

    await expect(billing.requestPurchase()).resolves.toEqual(expectedResult);
  });

  it('rejects on a network error', async () => {
    store.requestPurchase.mockRejectedValue(buildStoreError('network-error'));

    await expect(billing.requestPurchase()).rejects.toThrow('network-error');
  });
});

describe('listPurchases', () => {
  it.each([
    [{ purchaseState: 'pending' }, 'pending'],
    [{ purchaseState: 'unknown' }, 'pending'],
    [{ revocationDateIOS: 1_799_419_260_000 }, 'revoked'],
    [{ revocationDateIOS: null }, 'purchased'],
  ])('reports %j as %s', async (overrides, expectedState) => {
    store.getAvailablePurchases.mockResolvedValue([buildStorePurchase(overrides)]);

    await expect(billing.listPurchases()).resolves.toMatchObject([{ state: expectedState }]);
  });

  it('omits other products', async () => {
    store.getAvailablePurchases.mockResolvedValue([buildStorePurchase({ productId: 'trial' })]);

    await expect(billing.listPurchases()).resolves.toEqual([]);
  });
});

describe('finishPurchase', () => {
  it('finishes the transaction as non-consumable', async () => {
    await billing.finishPurchase();

    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase: buildStorePurchase(),
      isConsumable: false,
    });
  });

  it.each([true, false])('returns isAcknowledgedAndroid %s from a new query', async (value) => {
    Platform.OS = 'android';
    store.getAvailablePurchases
      .mockResolvedValueOnce([buildStorePurchase({ isAcknowledgedAndroid: false })])
      .mockResolvedValueOnce([buildStorePurchase({ isAcknowledgedAndroid: value })]);

    await expect(billing.finishPurchase()).resolves.toBe(value);
  });

  it('does not finish a pending purchase', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      buildStorePurchase({ purchaseState: 'pending' }),
    ]);

    await billing.finishPurchase();

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });
});

it('returns the purchases that a restore has synchronized', async () => {
  store.getAvailablePurchases.mockResolvedValue([]);
  store.restorePurchases.mockImplementationOnce(async () => {
    store.getAvailablePurchases.mockResolvedValue([buildStorePurchase()]);
  });

  await expect(billing.restorePurchases()).resolves.toEqual([PURCHASE]);
});

it('reports a purchase that is approved later', () => {
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  const [emitPurchase] = store.purchaseUpdatedListener.mock.lastCall;

  emitPurchase(buildStorePurchase());

  expect(listener).toHaveBeenCalledWith(PURCHASE);
});
