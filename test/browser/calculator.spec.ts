import { buildProfile, FEES } from '../support/records';

import {
  buildMarketplaces,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  test,
  waitForStoredDraft,
} from './support/app';

const { shopee, mercadoLivre, amazon } = buildMarketplaces();
const BASIC_FIELDS = { 'Product cost': '30', 'Desired margin': '20' };

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('a new seller adds Shopee and prices 30,00 at 20% as R$ 57,50', async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'Começar').click();
    await getButton(page, 'Crie sua primeira plataforma').click();
    await page.getByRole('button', { name: 'Shopee' }).click();
    await getButton(page, 'Adicionar Shopee').click();

    await fillFields(page, { 'Custo do produto': '30,00', 'Margem desejada': '20' });

    await expect(page.getByTestId('live-price')).toHaveText('R$ 57,50');
  });

  for (const costText of ['2,55', '2.55']) {
    test(`a cost typed as ${costText} is R$ 2,55, so a keypad needs only one mark`, async ({
      page,
    }) => {
      await openApp(page);

      await getField(page, 'Custo do produto').pressSequentially(costText);
      await fillFields(page, { 'Margem desejada': '0' });

      await expect(page.getByTestId('live-price')).toHaveText('R$ 2,55');
    });
  }
});

test('Calculate marks the required fields', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Calculate').click();

  await expect(getText(page, 'Fill this in.')).toHaveCount(2);
});

test('a 100% margin offers the switch to a markup', async ({ page }) => {
  await openApp(page);
  await fillFields(page, { 'Product cost': '10', 'Desired margin': '100' });

  await getButton(page, 'Did you mean a 100% markup on cost?').click();

  await expect(page.getByTestId('live-price')).toHaveText('R$ 20.00');
});

test('a margin above 100% offers the switch to a markup', async ({ page }) => {
  await openApp(page);
  await fillFields(page, { 'Product cost': '10', 'Desired margin': '150' });

  await getButton(page, 'Did you mean a 150% markup on cost?').click();

  await expect(page.getByTestId('live-price')).toHaveText('R$ 25.00');
});

test('a light, large box is priced by its volumetric weight', async ({ page }) => {
  await openApp(page, { profiles: [mercadoLivre] });
  await fillFields(page, { ...BASIC_FIELDS, Weight: '500' });

  await page.getByRole('button', { name: 'Box size' }).click();
  await fillFields(page, { Length: '20', Width: '20', Height: '20' });

  await expect(getText(page, 'Billed as 1,334 g')).toBeVisible();
  await expect(page.getByTestId('live-price')).toHaveText('R$ 58.57');
});

test('a weight past the shipping table is explained', async ({ page }) => {
  await openApp(page, { profiles: [amazon] });

  await page.getByRole('radio', { name: 'kg' }).click();
  await fillFields(page, { ...BASIC_FIELDS, Weight: '22,5' });

  await expect(getText(page, 'which ends at 21,980 g')).toBeVisible();
});

test('more costs change the price and appear in their heading', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile({ fees: FEES.basic })] });
  await fillFields(page, BASIC_FIELDS);

  await page.getByRole('button', { name: 'More costs' }).click();
  await fillFields(page, { 'Units in the kit': '2', 'Shipping you pay': '10', Ads: '8' });

  await expect(page.getByTestId('live-price')).toHaveText('R$ 125.00');
  await expect(getText(page, 'Kit of 2 · R$ 10.00 · 8% of the price')).toBeVisible();
});

test('a pack price fills the cost field', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Packaging: work out from a pack').click();
  await fillFields(page, { 'Pack price': '25', 'Items in the pack': '100' });
  await page.getByRole('button', { name: 'per item' }).click();

  await expect(getField(page, 'Packaging')).toHaveValue('0.25');
});

test('the typed inputs and the platform survive a relaunch', async ({ page }) => {
  await openApp(page, { profiles: [mercadoLivre, shopee] });
  await getButton(page, 'Platform: Mercado Livre').click();
  await page.getByRole('radio', { name: 'Shopee' }).click();
  await fillFields(page, BASIC_FIELDS);
  await waitForStoredDraft(page, { margin: '20' });

  await page.reload();

  await expect(page.getByTestId('live-price')).toHaveText('R$ 57.50');
});

test('starting a new product can be undone', async ({ page }) => {
  await openApp(page);
  await fillFields(page, BASIC_FIELDS);
  await getButton(page, 'New product').click();
  await expect(getField(page, 'Product cost')).toHaveValue('');

  await getButton(page, 'Undo').click();

  await expect(getField(page, 'Product cost')).toHaveValue('30');
});

test('the rounding setting applies to the live price', async ({ page }) => {
  await openApp(page, { profiles: [shopee] });
  await fillFields(page, BASIC_FIELDS);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Rounding' }).click();
  await page.getByRole('radio', { name: 'Ends in .90' }).click();
  await openTab(page, 'Calculator');

  await expect(page.getByTestId('live-price')).toHaveText('R$ 57.90');
});

test('amounts and profiles are not carried into another currency', async ({ page }) => {
  await openApp(page, { profiles: [shopee] });
  await fillFields(page, BASIC_FIELDS);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'US dollar' }).click();
  await openTab(page, 'Calculator');

  await expect(getButton(page, 'Platform: No platform')).toBeVisible();
  await expect(getField(page, 'Product cost')).toHaveValue('');
});
