import { beforeEach, describe, expect, test, vi } from 'vitest';

import { loadStoredValues, saveStoredValue } from '@/db/storedValueRepository';

import { openNodeDatabase } from '../../../dev/node/nodeDatabase';

import { createPremiumController, ENTITLEMENT_VALUE } from './premiumController';

const FREE = { tier: 'free', verifiedAt: 1 };
const LIFETIME = { tier: 'premium', productId: 'lifetime', expiresAt: null, verifiedAt: 2 };

let database;
let billing;
let controller;

beforeEach(async () => {
  database = await openNodeDatabase();
  billing = { purchase: vi.fn(), restore: vi.fn(), currentEntitlement: vi.fn() };
  controller = createPremiumController({
    billing,
    database,
    crashReporter: { sendReport: vi.fn() },
  });
  await saveStoredValue(database, ENTITLEMENT_VALUE, FREE);
});

function buildReceipt(entitlement, overrides = {}) {
  return {
    entitlement,
    hasPendingPayment: false,
    acknowledgePurchases: vi.fn(async () => undefined),
    ...overrides,
  };
}

async function getCachedEntitlement() {
  return (await loadStoredValues(database)).entitlement;
}

function completePurchase(receipt) {
  billing.purchase.mockResolvedValue({ status: 'purchased', receipt });
  return controller.purchasePlan('lifetime');
}

describe('purchasePlan', () => {
  test('saves the entitlement before it acknowledges the purchase', async () => {
    const receipt = buildReceipt(LIFETIME, { acknowledgePurchases: vi.fn(getCachedEntitlement) });
    expect(await completePurchase(receipt)).toBe('unlocked');
    expect(receipt.acknowledgePurchases).toHaveResolvedWith(LIFETIME);
  });

  test('does not acknowledge a purchase that it could not save', async () => {
    vi.spyOn(database, 'write').mockRejectedValue(new Error('disk is full'));
    const receipt = buildReceipt(LIFETIME);
    expect(await completePurchase(receipt)).toBe('unsaved');
    expect(receipt.acknowledgePurchases).not.toHaveBeenCalled();
  });

  test('unlocks Premium when only the acknowledgement fails', async () => {
    const acknowledgePurchases = vi.fn().mockRejectedValue(new Error('timeout'));
    expect(await completePurchase(buildReceipt(LIFETIME, { acknowledgePurchases }))).toBe(
      'unlocked',
    );
  });

  test('fails when the store returns an expired transaction', async () => {
    expect(await completePurchase(buildReceipt({ ...LIFETIME, expiresAt: 1 }))).toBe(
      'purchaseFailed',
    );
  });

  test.each([
    ['purchaseCancelled', async () => ({ status: 'cancelled' })],
    ['pending', async () => ({ status: 'pending' })],
    ['purchaseFailed', () => Promise.reject(new Error('declined'))],
  ])('outcome %s leaves the entitlement unchanged', async (outcome, purchase) => {
    billing.purchase.mockImplementation(purchase);
    expect(await controller.purchasePlan('yearly')).toBe(outcome);
    expect(await getCachedEntitlement()).toEqual(FREE);
  });
});

describe('refreshEntitlement', () => {
  test('acknowledges a purchase that completed while the app was closed', async () => {
    const receipt = buildReceipt(LIFETIME);
    billing.currentEntitlement.mockResolvedValue(receipt);
    await controller.refreshEntitlement();
    expect(receipt.acknowledgePurchases).toHaveBeenCalledOnce();
  });

  test('downgrades when the store has no purchase', async () => {
    await completePurchase(buildReceipt(LIFETIME));
    billing.currentEntitlement.mockResolvedValue(buildReceipt(FREE));
    await controller.refreshEntitlement();
    expect(await getCachedEntitlement()).toEqual(FREE);
  });

  test('keeps the cache when the store fails', async () => {
    await completePurchase(buildReceipt(LIFETIME));
    billing.currentEntitlement.mockRejectedValue(new Error('offline'));
    await controller.refreshEntitlement();
    expect(await getCachedEntitlement()).toEqual(LIFETIME);
  });

  test('discards a reply that was requested before a purchase', async () => {
    let resolveReply;
    billing.currentEntitlement.mockReturnValue(new Promise((resolve) => (resolveReply = resolve)));
    const refresh = controller.refreshEntitlement();
    await completePurchase(buildReceipt(LIFETIME));
    resolveReply(buildReceipt(FREE));
    await refresh;
    expect(await getCachedEntitlement()).toEqual(LIFETIME);
  });
});

describe('restorePurchases', () => {
  test.each([
    ['unlocked', async () => buildReceipt(LIFETIME)],
    ['nothingToRestore', async () => buildReceipt(FREE)],
    ['pending', async () => buildReceipt(FREE, { hasPendingPayment: true })],
    ['restoreCancelled', async () => null],
    ['restoreFailed', () => Promise.reject(new Error('offline'))],
  ])('returns %s', async (outcome, restore) => {
    billing.restore.mockImplementation(restore);
    expect(await controller.restorePurchases()).toBe(outcome);
  });
});
