import { listHeaders, readWorkbook } from '../support/readWorkbook';
import { buildProfile } from '../support/records';
import { buildFile, buildWorkbook } from '../support/spreadsheets';

import {
  buildMarketplaces,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  listSavedCalculations,
  setWriteFailing,
  test,
} from './support/app';
import { chooseFile, openImport, pasteRows } from './support/catalog';
import { downloadFile } from './support/downloads';

const ONE_PRODUCT = 'Name;Cost;Packaging;Margin\nMug;40,00;2,00;20';

async function openResults(page, text = ONE_PRODUCT, seed = { profiles: [buildProfile()] }) {
  await openImport(page, seed);
  await pasteRows(page, text);
  await getButton(page, 'See prices').click();
}

async function savePrices(page) {
  await page.getByRole('button', { name: /^Save \d+ price/ }).click();
  await expect(getButton(page, 'Export new prices')).toBeVisible();
  return listSavedCalculations(page);
}

test('pasted rows are priced, saved and listed in History', async ({ page }) => {
  await openResults(page);
  await expect(page.getByTestId('source-price')).toHaveText('R$ 69.12');
  await savePrices(page);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('history-product')).toContainText('69.12');
});

test('Undo removes the import and returns to its results', async ({ page }) => {
  await openResults(page);
  await savePrices(page);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Save 1 price')).toBeVisible();
  expect(await listSavedCalculations(page)).toEqual([]);
});

test('a failed save keeps the results for another attempt', async ({ page }) => {
  await openResults(page);
  await setWriteFailing(page, true);
  await getButton(page, 'Save 1 price').click();
  await expect(page.getByTestId('toast')).toContainText('Could not save');
  await setWriteFailing(page, false);
  expect(await savePrices(page)).toHaveLength(1);
});

test('a product shows where it earns most at its current price', async ({ page }) => {
  const { shopee, tiktokShop } = buildMarketplaces();
  await openResults(page, 'Name;Cost;Margin;Price\nLamp;50;20;99,90', {
    profiles: [shopee, tiktokShop],
  });
  await expect(getText(page, 'At R$ 99.90, it earns most on TikTok Shop: R$ 31.92')).toBeVisible();
});

test('current prices can be saved in place of the suggestions', async ({ page }) => {
  await openResults(page, 'Name;Cost;Margin;Price\nLamp;50;20;99,90');
  await page.getByRole('radio', { name: 'Current prices' }).click();
  expect(await savePrices(page)).toMatchObject([{ resultPrice: 9990 }]);
});

test('the lower-band price is one tap away', async ({ page }) => {
  const seed = { profiles: [buildMarketplaces().shopee], settings: { rounding: 'whole' } };
  await openResults(page, 'Name;Cost;Margin\nLamp;43;20', seed);
  await page.getByRole('button', { name: /^Use R\$\s79\.17/ }).click();
  await expect(page.getByTestId('source-price')).toHaveText('R$ 79.17');
  expect(await savePrices(page)).toMatchObject([{ resultPrice: 7917, suggestedPrice: 9000 }]);
});

test('only the chosen platforms are priced', async ({ page }) => {
  const { shopee, magalu } = buildMarketplaces();
  await openImport(page, { profiles: [shopee, magalu] });
  await pasteRows(page, ONE_PRODUCT);
  await page.getByRole('checkbox', { name: /^Shopee/ }).click();
  await getButton(page, 'See prices').click();
  expect(await savePrices(page)).toMatchObject([{ sourceId: magalu.id }]);
});

test('a bad row is listed, and the rest are priced', async ({ page }) => {
  await openImport(page);
  await pasteRows(page, `${ONE_PRODUCT}\nCup;abc;;`);
  await expect(page.getByTestId('import-problems')).toContainText(/Row 3.*Cost “abc”/);
  await getButton(page, 'See prices').click();
  expect(await savePrices(page)).toMatchObject([{ productName: 'Mug', sourceType: 'none' }]);
});

test('rows that share a name are pointed out and saved as separate products', async ({ page }) => {
  await openImport(page);
  await pasteRows(page, `${ONE_PRODUCT}\nMUG;10;;20`);
  await expect(page.getByTestId('import-duplicates')).toContainText('Same name as row 2');
  await getButton(page, 'See prices').click();
  expect((await savePrices(page)).map(({ productName }) => productName).sort()).toEqual([
    'MUG (2)',
    'Mug',
  ]);
});

test('an ambiguous weight has to be answered', async ({ page }) => {
  await openResults(page, 'Name;Cost;Margin;Weight\nMug;40;20;2');
  await expect(page.getByTestId('toast')).toContainText('Is the weight in grams or kilos?');
  await page.getByRole('radio', { name: '“2” is 2 kg' }).click();
  await getButton(page, 'See prices').click();
  expect(await savePrices(page)).toMatchObject([{ weightGrams: 2000 }]);
});

test('a product without a margin requires the default margin', async ({ page }) => {
  await openResults(page, 'Mug\t40');
  await expect(page.getByTestId('toast')).toContainText('Enter a default margin');
  await fillFields(page, { 'Default margin': '25' });
  await getButton(page, 'See prices').click();
  expect(await savePrices(page)).toMatchObject([{ target: { value: 25 } }]);
});

test('an unrecognized column can be assigned', async ({ page }) => {
  await openImport(page);
  await pasteRows(page, 'Name;Paid to supplier\nMug;18,50');
  await page.getByRole('button', { name: /^Cost/ }).click();
  await page.getByRole('radio', { name: /Paid to supplier/ }).click();
  await expect(page.getByTestId('import-preview')).toContainText('Cost R$ 18.50');
});

test('another sheet of a workbook can be chosen', async ({ page }) => {
  const header = ['Name', 'Cost'];
  await openImport(page);
  await chooseFile(
    page,
    await buildWorkbook({ Kitchen: [header, ['Mug', 1]], Garden: [header, ['Hose', 2]] }),
  );
  await page.getByRole('button', { name: /^Sheet/ }).click();
  await page.getByRole('radio', { name: 'Garden' }).click();
  await expect(page.getByTestId('import-preview')).toContainText('Hose');
});

test('a file that is not UTF-8 says how to save it', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, buildFile(Buffer.from('Nome;Custo\nRelógio;10', 'latin1')));
  await expect(page.getByTestId('import-error')).toContainText('CSV UTF-8');
});

test('going back step by step keeps the pasted rows', async ({ page }) => {
  await openResults(page);
  await expect(getButton(page, 'Save 1 price')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'See prices')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Paste rows' }).click();
  await expect(getField(page, 'Rows')).toHaveValue(ONE_PRODUCT);
});

test('the blank template is shared as a workbook', async ({ page }) => {
  await openImport(page);
  const { bytes } = await downloadFile(page, /^Share a blank template/);
  expect(listHeaders((await readWorkbook(bytes)).worksheets[0])).toEqual([
    'Product',
    'Cost',
    'Packaging',
    'Weight (g)',
    'Margin (%)',
    'Current price',
  ]);
});
