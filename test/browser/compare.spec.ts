import { buildProfile, FEES } from '../support/records';

import {
  buildMarketplaces,
  calculatePrice,
  expect,
  fillFields,
  getButton,
  getField,
  listSavedCalculations,
  openApp,
  setWriteFailing,
  test,
  waitForStoredDraft,
} from './support/app';

const { shopee, mercadoLivre, tiktokShop, amazon, magalu } = buildMarketplaces();

const getRows = (page) => page.getByTestId('comparison-row');

async function openCompare(page, profiles, fields = {}) {
  await openApp(page, { profiles });
  await calculatePrice(page, {
    'Product name': 'Mug',
    'Product cost': '50',
    'Desired margin': '20',
    ...fields,
  });
  await getButton(page, 'Compare across platforms').click();
}

async function saveComparison(page) {
  await getButton(page, 'Save comparison').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  return listSavedCalculations(page);
}

test('acceptance 4: three rows, the best highlighted, saved as one group', async ({ page }) => {
  await openCompare(page, [shopee, tiktokShop, magalu]);
  await fillFields(page, { 'Shared price': '120' });

  await expect(getRows(page)).toHaveText([/TikTok Shop/, /Magalu/, /Shopee/]);
  await expect(getRows(page).filter({ hasText: 'Best' })).toHaveText([/TikTok Shop/]);
  const calculations = await saveComparison(page);
  const groupIds = calculations.map((calculation) => calculation.comparisonGroupId);
  expect(groupIds).toEqual([expect.any(String), groupIds[0], groupIds[0]]);
});

test('at 99.90 and 500 g, TikTok Shop is first and Shopee last', async ({ page }) => {
  await openCompare(page, [shopee, mercadoLivre, tiktokShop, amazon]);

  await fillFields(page, { Weight: '500', 'Shared price': '99.90' });

  await expect(getRows(page)).toHaveText([
    /TikTok Shop.*82\.36.*31\.92/,
    /Amazon.*95\.47.*22\.86/,
    /Mercado Livre.*96\.75.*22\.06/,
    /Shopee.*106\.07.*19\.91/,
  ]);
  await expect(page.getByTestId('verdict')).toContainText('R$ 9.06 more per sale than Amazon');
});

test('the shared price starts as the price on Result', async ({ page }) => {
  await openCompare(page, [shopee, magalu]);

  await expect(getField(page, 'Shared price')).toHaveValue('106.07');
});

test('a missing weight is asked for and blocks saving', async ({ page }) => {
  await openCompare(page, [shopee, amazon]);

  await expect(page.getByTestId('verdict')).toContainText('Enter the weight');
  await expect(getButton(page, 'Save comparison')).toBeDisabled();
});

test('a tie is stated', async ({ page }) => {
  await openCompare(page, [buildProfile(), buildProfile()]);

  await expect(page.getByTestId('verdict')).toContainText('A tie');
});

test('a loss on every platform is stated', async ({ page }) => {
  await openCompare(page, [shopee, magalu]);

  await fillFields(page, { 'Shared price': '40' });

  await expect(page.getByTestId('verdict')).toContainText('Every platform loses money');
});

test('a platform that cannot reach the target keeps its row and says why', async ({ page }) => {
  await openCompare(page, [magalu, buildProfile({ fees: FEES.sixty })], { 'Desired margin': '45' });

  await expect(getRows(page).last()).toContainText('no price can achieve this');
});

test('the chart lists where the winner changes', async ({ page }) => {
  await openCompare(page, [magalu, buildProfile()]);

  await expect(page.getByTestId('range-winner')).toHaveText(['Magalu', 'Basic']);
});

test('a row opens its breakdown at the shared price', async ({ page }) => {
  await openCompare(page, [shopee, magalu]);

  await getRows(page).first().getByRole('button').click();

  await expect(page.getByRole('dialog').getByTestId('charge-commission')).toHaveText('R$ 19.09');
});

test('the chosen platforms are remembered after a relaunch', async ({ page }) => {
  await openCompare(page, [shopee, tiktokShop, magalu]);
  await page.getByRole('button', { name: 'Platforms compared' }).click();
  await page.getByRole('checkbox', { name: 'Magalu' }).click();
  await getButton(page, 'Done').click();
  await expect(getRows(page)).toHaveCount(2);
  await waitForStoredDraft(page, { margin: '20' });

  await page.reload();

  await expect(getRows(page)).toHaveText([/TikTok Shop/, /Shopee/]);
});

test('with one platform, Compare leads to adding another and back', async ({ page }) => {
  await openCompare(page, [shopee]);

  await getButton(page, 'Add platform').click();
  await page.getByRole('button', { name: 'TikTok Shop' }).click();
  await getButton(page, 'Add TikTok Shop').click();

  await expect(getRows(page)).toHaveCount(2);
});

test('a saved comparison reopens unchanged after the fees change', async ({ page }) => {
  await openCompare(page, [shopee, magalu, amazon]);
  await fillFields(page, { Weight: '30000' });
  const [{ comparisonGroupId }] = await saveComparison(page);
  const expectedRows = await getRows(page).allTextContents();
  const profiles = [{ ...magalu, fees: FEES.sixty }];
  await page.evaluate((seed) => window.sobraTestApi.seedDatabase(seed), { profiles });

  await page.goto(`/comparison/${comparisonGroupId}`);

  await expect(getRows(page)).toHaveText(expectedRows);
});

test('a failed save stores no part of the comparison', async ({ page }) => {
  await openCompare(page, [shopee, magalu]);
  await setWriteFailing(page, true);

  await getButton(page, 'Save comparison').click();

  await expect(page.getByTestId('toast')).toContainText('Could not save');
  expect(await listSavedCalculations(page)).toEqual([]);
});
