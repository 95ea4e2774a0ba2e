import { expect, openApp } from './app';

/** `changes` are fields of the stand-in's store account, such as `purchaseOutcome`. */
export function updateStoreAccount(page, changes) {
  return page.evaluate((values) => window.sobraUpdateStoreAccount(values), changes);
}

export async function getStoredEntitlement(page) {
  return (await page.evaluate(() => window.sobraTestApi.loadStoredValues())).entitlement;
}

/** Like `openApp`, for a seller who owns `plan`. Premium survives a reload. */
export async function openPremiumApp(page, seed = {}, plan = 'yearly') {
  await openApp(page, seed);
  await updateStoreAccount(page, { ownedPlan: plan });
  await expect.poll(() => getStoredEntitlement(page)).toMatchObject({ tier: 'premium' });
}
