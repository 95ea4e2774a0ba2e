import { expect, getButton, openApp, openTab } from './app';

export function getEntries(page) {
  return page.getByTestId('history-entry').filter({ visible: true });
}

/** Sorts by position, because a recycling list keeps its rows in any DOM order. */
function listProductNames(page) {
  return page
    .getByTestId('history-product-name')
    .evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

export async function expectProductNames(page, expectedNames) {
  await expect.poll(() => listProductNames(page)).toEqual(expectedNames);
}

export async function openHistory(page, seed = {}) {
  await openApp(page, { ...seed, settings: { adsConsent: 'denied', ...seed.settings } });
  await openTab(page, 'History');
}

export async function openProduct(page, seed, productName = 'Mug') {
  await openHistory(page, seed);
  await page.getByTestId('history-product-name').getByText(productName).click();
  await expect(page.getByTestId('latest-price')).toBeVisible();
}

/** For a screen that shows one entry. */
export async function runEntryAction(page, actionName) {
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await getButton(page.getByRole('dialog'), actionName).click();
}
