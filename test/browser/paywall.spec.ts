import { buildCalculation, buildStructure } from '../support/records';

import {
  calculatePrice,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  setWriteFailing,
  test,
} from './support/app';
import { getStoredEntitlement, openPremiumApp, updateStoreAccount } from './support/premium';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

async function openPaywall(page, storeAccount = {}) {
  await openApp(page);
  await expect.poll(() => getStoredEntitlement(page)).toMatchObject({ tier: 'free' });
  await updateStoreAccount(page, storeAccount);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Upgrade to Premium' }).click();
}

test('acceptance 6: a purchase from the locked screen opens the editor and removes ads', async ({
  page,
}) => {
  await openApp(page, { calculations: [buildCalculation()] });
  await calculatePrice(page, { 'Product cost': '30', 'Desired margin': '25' });
  await getButton(page, 'Allow ads').click();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Structures');
  await expect(getText(page, 'The right price outside the marketplaces too')).toBeVisible();
  await getButton(page, 'Upgrade to Premium').click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByTestId('structure-price')).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'History');
  await expect(getText(page, 'Mug')).toBeVisible();
  await openTab(page, 'Calculator');
  await calculatePrice(page, {});
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('the locked screen prices the selected example', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Structures');
  await page.getByRole('radio', { name: 'Shop' }).click();
  // (40 + 1 + 15% of 40) / (1 - 0.035 - 0.30)
  await expect(page.getByTestId('starter-price')).toHaveText('R$ 70.68');
});

test('the paywall lists the store prices and the yearly saving', async ({ page }) => {
  await openPaywall(page);
  await expect(page.getByRole('radio')).toHaveText([
    /Yearly.*99,90.*Save 44%/,
    /Monthly.*14,90/,
    /Lifetime.*249,90/,
  ]);
});

for (const [plan, action, terms] of [
  ['Monthly', 'Subscribe', 'R$ 14,90 per month. Renews until you cancel.'],
  ['Lifetime', 'Buy lifetime', 'One payment of R$ 249,90. No subscription.'],
]) {
  test(`the ${plan} plan states its terms and can be bought`, async ({ page }) => {
    await openPaywall(page);
    await page.getByRole('radio', { name: plan }).click();
    await expect(getText(page, terms)).toBeVisible();
    await getButton(page, action).click();
    await expect(getText(page, `Your plan: ${plan}`)).toBeVisible();
  });
}

for (const [label, path] of [
  ['Privacy policy', '/privacy?lang=en'],
  ['Terms of use', '/terms?lang=en'],
]) {
  test(`the ${label} link opens a page of the backend`, async ({ page, context }) => {
    await openPaywall(page);
    const response = context.waitForEvent('response', (reply) => reply.url().endsWith(path));
    await getButton(page, label).click();
    expect((await response).status()).toBe(200);
  });
}

test('buying is disabled until the prices have loaded', async ({ page }) => {
  await openPaywall(page, { connection: 'stalled' });
  await expect(getText(page, 'Getting the store’s prices')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeDisabled();
  await updateStoreAccount(page, { connection: 'online' });
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
});

test('an unavailable store offers a retry', async ({ page }) => {
  await openPaywall(page, { connection: 'offline' });
  await expect(getText(page, 'The store is unavailable')).toBeVisible();
  await updateStoreAccount(page, { connection: 'online' });
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

for (const [purchaseOutcome, message] of [
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase did not go through'],
  ['pending', 'Waiting for your payment'],
]) {
  test(`a ${purchaseOutcome} purchase is explained and keeps the free tier`, async ({ page }) => {
    await openPaywall(page, { purchaseOutcome });
    await getButton(page, 'Subscribe').click();
    await expect(getText(page, message)).toBeVisible();
    expect((await getStoredEntitlement(page)).tier).toBe('free');
  });
}

test('a pending payment unlocks Premium when it completes', async ({ page }) => {
  await openPaywall(page, { pendingPlan: 'yearly' });
  await expect(getText(page, 'Waiting for your payment')).toBeVisible();
  await updateStoreAccount(page, { pendingPlan: null, ownedPlan: 'yearly' });
  await expect(getText(page, 'Your plan: Yearly')).toBeVisible();
});

test('a purchase that could not be saved is recovered by a restore', async ({ page }) => {
  await openPaywall(page);
  await setWriteFailing(page, true);
  await getButton(page, 'Subscribe').click();
  await expect(getText(page, 'this device could not save it')).toBeVisible();
  await setWriteFailing(page, false);
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, 'Your plan: Yearly')).toBeVisible();
});

for (const [storeAccount, message] of [
  [{ restorablePlan: 'lifetime' }, 'Your plan: Lifetime'],
  [{}, 'has no active Premium purchase'],
  [{ connection: 'offline' }, 'Could not restore your purchases'],
]) {
  test(`a restore with store account ${JSON.stringify(storeAccount)} shows "${message}"`, async ({
    page,
  }) => {
    await openPaywall(page, storeAccount);
    await getButton(page, 'Restore purchases').click();
    await expect(getText(page, message)).toBeVisible();
  });
}

test('Settings opens the subscription settings of the store', async ({ page }) => {
  await openPremiumApp(page);
  await openTab(page, 'Settings');
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Manage subscription').click();
  await expect(getText(page, 'Upgrade to Premium')).toBeVisible();
});

test('offline Premium ends one millisecond after expiresAt plus 3 days', async ({ page }) => {
  await page.clock.install();
  await openPremiumApp(page, { structures: [buildStructure()] }, 'monthly');
  await openTab(page, 'Structures');
  await updateStoreAccount(page, { connection: 'offline' });
  const graceEndTime = (await getStoredEntitlement(page)).expiresAt + GRACE_PERIOD_MS;

  await page.clock.setFixedTime(graceEndTime);
  await page.reload();
  await expect(getButton(page, 'New structure')).toBeVisible();
  await page.clock.setFixedTime(graceEndTime + 1);
  await expect(getButton(page, 'Upgrade to Premium')).toBeVisible();
});

test('a lapse while editing locks the editor and keeps the typed values', async ({ page }) => {
  await openPremiumApp(page);
  await page.goto('/structure/new');
  await getField(page, 'Name').fill('Sunday market');
  await updateStoreAccount(page, { ownedPlan: null });
  await getButton(page, 'Upgrade to Premium').click();
  await getButton(page, 'Subscribe').click();
  await expect(getField(page, 'Name')).toHaveValue('Sunday market');
});

test('a deep link does not open the editor for a free seller', async ({ page }) => {
  const structure = buildStructure();
  await openApp(page, { structures: [structure] });
  for (const id of ['new', structure.id]) {
    await page.goto(`/structure/${id}`);
    await expect(getText(page, 'Structures are part of Premium')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
});
