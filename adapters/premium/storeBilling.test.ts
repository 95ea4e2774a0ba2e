// Runs expo-iap's own JavaScript. Only its native module is replaced.
import { EventEmitter } from 'node:events';

import { ErrorCode, OpenIapEvent } from 'expo-iap';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { PRODUCT_IDS } from '@/logic/premium/plans';

import {
  APP_STORE_LIFETIME,
  APP_STORE_MONTHLY,
  buildAppStorePurchase,
  buildPlayPurchase,
  PLAY_MISSING_LIFETIME,
  PLAY_YEARLY,
} from '../../test/fixtures/storeReplies';
import { TEST_TIME } from '../../test/support/records';

import { createStoreBilling } from './storeBilling';

const { native, network } = vi.hoisted(() => ({ native: {}, network: { isConnected: true } }));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-modules-core', () => ({ requireNativeModule: () => native }));
vi.mock('@react-native-community/netinfo', () => ({ fetch: async () => network }));

let events;
let billing;

beforeEach(() => {
  vi.setSystemTime(TEST_TIME);
  Platform.OS = 'android';
  network.isConnected = true;
  events = new EventEmitter();
  Object.assign(native, {
    addListener: (name, listener) => events.addListener(name, listener),
    initConnection: vi.fn(async () => true),
    fetchProducts: vi.fn(async () => [PLAY_YEARLY]),
    getAvailableItems: vi.fn(async () => []),
    requestPurchase: vi.fn(async () => []),
    acknowledgePurchaseAndroid: vi.fn(),
    finishTransaction: vi.fn(),
    syncIOS: vi.fn(async () => true),
    deepLinkToSubscriptionsAndroid: vi.fn(),
  });
  billing = createStoreBilling();
});

function purchaseWithEvent(eventName, payload, productId = PRODUCT_IDS.yearly) {
  native.requestPurchase.mockImplementation(async () => {
    setImmediate(() => events.emit(eventName, payload));
    return [];
  });
  return billing.purchase(productId);
}

function getReceipt(purchases) {
  native.getAvailableItems.mockResolvedValue(purchases);
  return billing.currentEntitlement();
}

describe('Play Billing', () => {
  test('lists the base plan price instead of a trial price', async () => {
    expect(await billing.getProducts()).toEqual([
      { plan: 'yearly', displayPrice: 'R$ 99,90', priceMicros: 99_900_000 },
    ]);
  });

  test('omits a product that the store cannot sell', async () => {
    native.fetchProducts.mockResolvedValue([PLAY_MISSING_LIFETIME]);
    expect(await billing.getProducts()).toEqual([]);
  });

  test('connects again after a failed connection', async () => {
    native.initConnection.mockRejectedValueOnce({ code: ErrorCode.InitConnection });
    await expect(billing.getProducts()).rejects.toMatchObject({ code: ErrorCode.InitConnection });
    expect(await billing.getProducts()).toHaveLength(1);
  });

  test('requests a subscription with the offer token of its base plan', async () => {
    await purchaseWithEvent(OpenIapEvent.PurchaseUpdated, buildPlayPurchase());
    expect(native.requestPurchase.mock.lastCall[0]).toMatchObject({
      type: 'subs',
      subscriptionOffers: [{ sku: PRODUCT_IDS.yearly, offerToken: 'base-token' }],
    });
  });

  test('requests lifetime as a one-time product', async () => {
    const productId = PRODUCT_IDS.lifetime;
    await purchaseWithEvent(
      OpenIapEvent.PurchaseUpdated,
      buildPlayPurchase({ productId }),
      productId,
    );
    expect(native.requestPurchase.mock.lastCall[0]).toMatchObject({
      type: 'in-app',
      skus: [productId],
    });
  });

  test('acknowledges a purchase only on request', async () => {
    const { receipt } = await purchaseWithEvent(OpenIapEvent.PurchaseUpdated, buildPlayPurchase());
    expect(native.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
    await receipt.acknowledgePurchases();
    expect(native.acknowledgePurchaseAndroid).toHaveBeenCalledExactlyOnceWith('purchase-token');
  });

  test('reports an unpaid purchase as pending', async () => {
    const purchase = buildPlayPurchase({ purchaseState: 'pending' });
    expect(await purchaseWithEvent(OpenIapEvent.PurchaseUpdated, purchase)).toEqual({
      status: 'pending',
    });
  });

  test('reports a dismissed payment sheet as cancelled', async () => {
    const error = { code: ErrorCode.UserCancelled };
    expect(await purchaseWithEvent(OpenIapEvent.PurchaseError, error)).toEqual({
      status: 'cancelled',
    });
  });

  test('rejects a purchase that the store fails', async () => {
    const error = { code: ErrorCode.ServiceError };
    await expect(purchaseWithEvent(OpenIapEvent.PurchaseError, error)).rejects.toBe(error);
  });

  test('returns the existing purchase of an already owned product', async () => {
    native.getAvailableItems.mockResolvedValue([buildPlayPurchase()]);
    const { receipt } = await purchaseWithEvent(OpenIapEvent.PurchaseError, {
      code: ErrorCode.AlreadyOwned,
    });
    expect(receipt.entitlement.tier).toBe('premium');
  });

  test('notifies subscribers of a payment that completes later', async () => {
    const listener = vi.fn();
    billing.subscribe(listener);
    await purchaseWithEvent(
      OpenIapEvent.PurchaseUpdated,
      buildPlayPurchase({ purchaseState: 'pending' }),
    );
    events.emit(OpenIapEvent.PurchaseUpdated, buildPlayPurchase());
    expect(listener).toHaveBeenCalledOnce();
  });

  test('sets expiresAt one week after the check', async () => {
    expect((await getReceipt([buildPlayPurchase()])).entitlement).toEqual({
      tier: 'premium',
      productId: PRODUCT_IDS.yearly,
      expiresAt: Date.parse('2027-01-15T12:00:00-03:00'),
      verifiedAt: TEST_TIME,
    });
  });

  test('prefers lifetime to a subscription', async () => {
    const lifetime = buildPlayPurchase({ id: '1002', productId: PRODUCT_IDS.lifetime });
    expect((await getReceipt([lifetime, buildPlayPurchase()])).entitlement.expiresAt).toBeNull();
  });

  test.each([
    { purchaseState: 'pending' },
    { purchaseState: 'unknown' },
    { isSuspendedAndroid: true },
    { productId: 'other_product' },
  ])('grants nothing for a purchase with %o', async (overrides) => {
    expect((await getReceipt([buildPlayPurchase(overrides)])).entitlement.tier).toBe('free');
  });

  test.each([{ purchaseState: 'pending' }, { isAcknowledgedAndroid: true }])(
    'does not acknowledge a purchase with %o',
    async (overrides) => {
      const receipt = await getReceipt([buildPlayPurchase(overrides)]);
      await receipt.acknowledgePurchases();
      expect(native.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
    },
  );

  test('finds a pending payment from an earlier launch', async () => {
    const receipt = await getReceipt([buildPlayPurchase({ purchaseState: 'pending' })]);
    expect(receipt.hasPendingPayment).toBe(true);
  });

  test('rejects a check while the device is offline', async () => {
    network.isConnected = false;
    await expect(getReceipt([buildPlayPurchase()])).rejects.toThrow('device is offline');
  });

  test('opens the subscription settings', async () => {
    await billing.openSubscriptionSettings();
    expect(native.deepLinkToSubscriptionsAndroid).toHaveBeenCalledOnce();
  });
});

describe('StoreKit', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('lists products in plan order with exact prices', async () => {
    native.fetchProducts.mockResolvedValue([APP_STORE_LIFETIME, APP_STORE_MONTHLY]);
    expect(await billing.getProducts()).toEqual([
      { plan: 'monthly', displayPrice: 'R$ 16,90', priceMicros: 16_900_000 },
      { plan: 'lifetime', displayPrice: 'R$ 249,90', priceMicros: 249_900_000 },
    ]);
  });

  test('uses the expiration date of the transaction', async () => {
    const purchase = buildAppStorePurchase();
    const { receipt } = await purchaseWithEvent(OpenIapEvent.PurchaseUpdated, purchase);
    expect(receipt.entitlement.expiresAt).toBe(purchase.expirationDateIOS);
  });

  test('extends expiresAt to the end of a billing grace period', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: TEST_TIME + 1000 };
    const purchase = buildAppStorePurchase({ expirationDateIOS: TEST_TIME - 1000, renewalInfoIOS });
    expect((await getReceipt([purchase])).entitlement.expiresAt).toBe(TEST_TIME + 1000);
  });

  test('grants nothing for a refunded purchase', async () => {
    const purchase = buildAppStorePurchase({ revocationDateIOS: TEST_TIME });
    expect((await getReceipt([purchase])).entitlement.tier).toBe('free');
  });

  test.each([
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.UserCancelled, 'cancelled'],
  ])('reports a rejection with %s as %s', async (code, status) => {
    native.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
  });

  test('completes a purchase whose transaction is not emitted again', async () => {
    native.requestPurchase.mockResolvedValue(buildAppStorePurchase());
    expect((await billing.purchase(PRODUCT_IDS.yearly)).status).toBe('purchased');
  });

  test('finishes a redelivered transaction that is no longer active', async () => {
    const expiredPurchase = buildAppStorePurchase({ id: '900', expirationDateIOS: 1 });
    events.emit(OpenIapEvent.PurchaseUpdated, expiredPurchase);
    await (await getReceipt([])).acknowledgePurchases();
    expect(native.finishTransaction).toHaveBeenCalledExactlyOnceWith(expiredPurchase, false);
  });

  test('queries purchases after a restore', async () => {
    native.syncIOS.mockImplementation(async () => {
      native.getAvailableItems.mockResolvedValue([buildAppStorePurchase()]);
      return true;
    });
    expect((await billing.restore()).entitlement.tier).toBe('premium');
  });

  test('returns null when the sign-in of a restore is dismissed', async () => {
    native.syncIOS.mockRejectedValue({ code: ErrorCode.UserCancelled });
    expect(await billing.restore()).toBeNull();
  });
});
