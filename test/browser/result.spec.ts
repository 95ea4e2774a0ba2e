import { buildProfile, FEES } from '../support/records';

import {
  buildMarketplaces,
  calculatePrice,
  expect,
  fillFields,
  getButton,
  getText,
  listSavedCalculations,
  openApp,
  setWriteFailing,
  test,
} from './support/app';

const { shopee } = buildMarketplaces();
const BASIC_FIELDS = { 'Product cost': '40.00', Packaging: '2.00', 'Desired margin': '20' };

async function openBasicResult(page, fields = {}) {
  await openApp(page, { profiles: [buildProfile()] });
  await calculatePrice(page, { ...BASIC_FIELDS, ...fields });
}

async function openShopeeResult(page, cost, settings = {}) {
  await openApp(page, { profiles: [shopee], settings });
  await calculatePrice(page, { 'Product cost': cost, 'Desired margin': '20' });
}

test('acceptance 1: the basic price is 69.12 and its breakdown sums to it', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Get started').click();
  await getButton(page, 'Create your first platform').click();
  await page.getByRole('button', { name: 'Another platform' }).click();
  await fillFields(page, { Name: 'Store', Commission: '12', 'Fixed fee per sale': '5.00' });
  await getButton(page, 'Save').click();

  await calculatePrice(page, BASIC_FIELDS);

  await expect(page.getByTestId('result-price')).toHaveText('R$ 69.12');
  const amounts = await page
    .getByTestId(/^charge-|^breakdown-profit$/)
    .filter({ visible: true })
    .allTextContents();
  expect(amounts.map((text) => Number(text.replace(/\D/g, '')))).toEqual([
    829,
    500,
    4000,
    200,
    6912 - 829 - 500 - 4000 - 200,
  ]);
});

test('acceptance 2: an impossible margin shows the message and disables Save', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile({ fees: FEES.sixty })] });

  await calculatePrice(page, { 'Product cost': '40', 'Desired margin': '45' });

  await expect(
    getText(page, 'Fees and margin reach 100% — no price can achieve this'),
  ).toBeVisible();
  await expect(getButton(page, 'Save to history')).toBeDisabled();
});

test('acceptance 3: a manual price of 50.00 shows a loss per sale', async ({ page }) => {
  await openBasicResult(page);

  await fillFields(page, { 'Your price': '50.00' });

  await expect(page.getByTestId('breakdown-profit')).toHaveText('−R$ 3.00');
  await expect(getText(page, 'Loss per sale').last()).toBeInViewport();
});

test('a price in a trap offers the better price', async ({ page }) => {
  await openShopeeResult(page, '40');
  await fillFields(page, { 'Your price': '80' });

  await page.getByTestId('price-trap').getByRole('button').click();

  await expect(page.getByTestId('result-price')).toHaveText('R$ 79.99');
});

test('a lower price in a cheaper band is one tap away', async ({ page }) => {
  await openShopeeResult(page, '43', { rounding: 'whole' });
  await expect(page.getByTestId('result-price')).toHaveText('R$ 90.00');

  await page.getByRole('button', { name: '79.17' }).click();

  await expect(page.getByTestId('result-price')).toHaveText('R$ 79.17');
});

test('dragging the slider to its end sets the highest price of the chart', async ({ page }) => {
  await openShopeeResult(page, '30');
  await page.getByRole('slider').hover();
  const { y } = await page.getByRole('slider').boundingBox();

  await page.mouse.down();
  await page.mouse.move(389, y, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByTestId('result-price')).toHaveText('R$ 90.00');
});

test('a discount plan gives the profit and the list price that keeps the target', async ({
  page,
}) => {
  await openShopeeResult(page, '30');

  await page.getByRole('button', { name: 'Plan a discount' }).click();
  await fillFields(page, { Discount: '10' });

  await expect(page.getByTestId('discount-profit')).toHaveText('R$ 6.90');
  await expect(getText(page, 'List it at R$ 63.89')).toBeVisible();
});

test('the working shows the division that gives the price', async ({ page }) => {
  await openBasicResult(page);

  await page.getByRole('button', { name: 'worked out' }).click();

  await expect(getText(page, 'R$ 47.00 ÷ 68%')).toBeVisible();
});

test('the price is copied without a symbol or thousands marks', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openBasicResult(page, { 'Product cost': '1000' });

  await getButton(page, 'Copy price').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('1480.89');
});

test('a double tap saves one calculation', async ({ page }) => {
  await openBasicResult(page, { 'Product name': 'Mug' });

  await getButton(page, 'Save to history').dblclick();

  await expect(getButton(page, 'Saved')).toBeDisabled();
  expect(await listSavedCalculations(page)).toMatchObject([
    { resultPrice: 6912, sourceSnapshot: { fees: FEES.basic } },
  ]);
});

test('saving asks for a missing product name', async ({ page }) => {
  await openBasicResult(page);

  await getButton(page, 'Save to history').click();
  await fillFields(page, { 'Product name': ' Blue  mug ' });
  await getButton(page, 'Save').click();

  await expect.poll(() => listSavedCalculations(page)).toMatchObject([{ productName: 'Blue mug' }]);
});

test('a failed save is reported and can be repeated', async ({ page }) => {
  await openBasicResult(page, { 'Product name': 'Mug' });
  await setWriteFailing(page, true);
  await getButton(page, 'Save to history').click();
  await expect(page.getByTestId('toast')).toContainText('Could not save');

  await setWriteFailing(page, false);
  await getButton(page, 'Save to history').click();

  await expect(getButton(page, 'Saved')).toBeVisible();
  expect(await listSavedCalculations(page)).toHaveLength(1);
});
