import { test as baseTest, expect } from '@playwright/test';

import { buildProfile, FEES } from '../../support/records';

export { expect };

/** The browser logs this for every non-2xx response and refused connection. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function buildMarketplaces() {
  return {
    mercadoLivre: buildProfile({
      name: 'Mercado Livre',
      badgeColor: 'yellow',
      fees: FEES.mercadoLivre,
    }),
    shopee: buildProfile({ name: 'Shopee', badgeColor: 'coral', fees: FEES.shopee }),
    tiktokShop: buildProfile({ name: 'TikTok Shop', badgeColor: 'pink', fees: FEES.tiktokShop }),
    amazon: buildProfile({ name: 'Amazon', badgeColor: 'slate', fees: FEES.amazon }),
    magalu: buildProfile({ name: 'Magalu', badgeColor: 'blue', fees: FEES.magalu }),
  };
}

/** Opens a fresh install, stores `seed`, completes onboarding and waits for the Calculator. */
export async function openApp(page, seed = {}) {
  await page.goto('/');
  await page.waitForFunction(() => window.sobraTestApi);
  await page.evaluate((content) => window.sobraTestApi.seedDatabase(content), seed);
  await expect(page.getByTestId('live-price')).toBeVisible();
}

export function listSavedCalculations(page) {
  return page.evaluate(() => window.sobraTestApi.listCalculations());
}

export function setWriteFailing(page, isFailing) {
  return page.evaluate((value) => window.sobraTestApi.setWriteFailing(value), isFailing);
}

/** The draft is saved after a debounce, so a test waits for this before it reloads. */
export async function waitForStoredDraft(page, expectedFields) {
  await expect
    .poll(
      async () =>
        (await page.evaluate(() => window.sobraTestApi.loadStoredValues())).calculatorDrafts?.BRL,
    )
    .toMatchObject(expectedFields);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the hidden screens under the current one. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Fills the Calculator and opens Result. */
export async function calculatePrice(page, textByLabel) {
  await fillFields(page, textByLabel);
  await getButton(page, 'Calculate').click();
  await expect(page.getByTestId('result-price')).toBeVisible();
}
