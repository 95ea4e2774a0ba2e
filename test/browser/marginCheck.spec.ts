import { toPlatformSource, toStructureSource } from '@/logic/records/feeSource';

import {
  createSampleSpreadsheetRows,
  SAMPLE_SPREADSHEET_HEADERS,
} from '../../dev/sampleData/sampleSpreadsheet';
import { buildCalculation, buildProfile, buildStructure, FEES } from '../support/records';
import { buildWorkbook } from '../support/spreadsheets';

import {
  buildMarketplaces,
  expect,
  fillFields,
  getButton,
  getText,
  listSavedCalculations,
  openApp,
  openTab,
  test,
} from './support/app';
import { chooseFile, openImport } from './support/catalog';
import { downloadWorkbook, selectOption } from './support/export';
import { openPremiumApp } from './support/premium';

/** Both products were saved at a 12% commission, which is now 20%. The cup then loses money. */
function buildRaisedCommissionSeed() {
  const profile = buildProfile();
  const source = toPlatformSource(profile);
  return {
    profiles: [{ ...profile, fees: { ...FEES.basic, commissionPct: 20 } }],
    calculations: [
      buildCalculation({ source, productName: 'Mug' }),
      buildCalculation({ source, productName: 'Cup', manualPrice: 5500 }),
    ],
  };
}

function buildRaisedStructureSeed() {
  const structure = buildStructure();
  const source = toStructureSource({ ...structure, lines: [] });
  return { structures: [structure], calculations: [buildCalculation({ source })] };
}

async function openMarginCheck(page) {
  await openTab(page, 'History');
  await getButton(page, 'Margin check').click();
}

/** The list renders only the cards near the viewport, so this scrolls until it has seen them all. */
async function expectListedProducts(page, expectedNames) {
  const names = new Set();
  async function collectNames() {
    const texts = await page.getByTestId('fallen-price').getByRole('checkbox').allInnerTexts();
    // The first line is the platform's badge.
    texts.forEach((text) => names.add(text.split('\n')[1]));
    await page.getByTestId('fallen-price').evaluateAll((cards) => {
      const getTop = (card) => card.getBoundingClientRect().top;
      cards.sort((left, right) => getTop(right) - getTop(left))[0]?.scrollIntoView();
    });
    return [...names].sort();
  }
  await expect.poll(collectNames, { intervals: [20], timeout: 60_000 }).toEqual(expectedNames);
}

const listNames = (calculations) => calculations.map(({ productName }) => productName).sort();

test('300 products are imported, a commission rises, and exactly the affected ones are listed, repriced and exported', async ({
  page,
}) => {
  test.slow();
  const marketplaces = buildMarketplaces();

  const imported = await test.step('import 300 products on five marketplaces', async () => {
    await openImport(page, { profiles: Object.values(marketplaces) });
    const rows = [SAMPLE_SPREADSHEET_HEADERS, ...createSampleSpreadsheetRows(300)];
    await chooseFile(page, await buildWorkbook({ Produtos: rows }));
    await fillFields(page, { 'Default margin': '20' });
    await getButton(page, 'See prices').click();
    await getButton(page, 'Save 1,500 prices').click();
    await getButton(page, 'Done').click();
    return listSavedCalculations(page);
  });
  expect(imported).toHaveLength(1500);

  // Only Shopee's first band, up to 79.99, changes.
  const affectedNames = listNames(
    imported.filter(
      ({ sourceId, resultPrice }) => sourceId === marketplaces.shopee.id && resultPrice <= 7999,
    ),
  );
  expect(affectedNames).toHaveLength(48);

  await test.step('raise one commission', async () => {
    await openTab(page, 'Platforms');
    await page.getByRole('button', { name: /^Shopee/ }).click();
    await fillFields(page.getByRole('group', { name: 'Band 1' }), { 'Band commission': '23' });
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('toast')).toContainText('48 products are under target');
  });

  await test.step('list the affected products', async () => {
    await openTab(page, 'History');
    await page.getByRole('button', { name: /^48 products are under target/ }).click();
    await expectListedProducts(page, affectedNames);
  });

  const repriced = await test.step('reprice them', async () => {
    await getButton(page, 'Reprice 48 listings').click();
    await expect(getText(page, '48 prices saved')).toBeVisible();
    const calculations = await listSavedCalculations(page);
    const isImported = ({ createdAt }) => createdAt === imported[0].createdAt;
    expect(calculations.filter(isImported)).toEqual(imported);
    return calculations.filter((calculation) => !isImported(calculation));
  });
  expect(listNames(repriced)).toEqual(affectedNames);
  // Line rounding can leave the profit one cent under the target.
  expect(repriced.filter(({ profit, resultPrice }) => profit + 1 < resultPrice * 0.2)).toEqual([]);

  await test.step('export the new prices', async () => {
    await getButton(page, 'Export new prices').click();
    await selectOption(page, 'Excel');
    const { records } = await downloadWorkbook(page);
    expect(records.map((record) => [record.Product, record.Platform, record.Price]).sort()).toEqual(
      repriced
        .map(({ productName, resultPrice }) => [productName, 'Shopee', resultPrice / 100])
        .sort(),
    );
  });

  await page.goto('/margin-check');
  await expect(getText(page, 'Nothing to reprice')).toBeVisible();
});

test("History's card counts the products under target and at a loss", async ({ page }) => {
  await openApp(page, buildRaisedCommissionSeed());
  await openTab(page, 'History');
  await expect(page.getByTestId('margin-check-card')).toContainText(
    '2 products are under target, 1 loses money',
  );
});

test('the list shows then, now and the restoring price, worst first', async ({ page }) => {
  await openApp(page, buildRaisedCommissionSeed());
  await openMarginCheck(page);
  await expect(page.getByTestId('fallen-price')).toHaveText([
    /Cup.*Loses money.*3\.40.*−R\$\s1\.00.*55\.00.*75\.00/,
    /Mug.*13\.24.*7\.94.*66\.18.*75\.00/,
  ]);
});

test('only the selected prices are repriced', async ({ page }) => {
  await openApp(page, buildRaisedCommissionSeed());
  await openMarginCheck(page);
  await page.getByRole('checkbox', { name: /^Mug/ }).click();
  await getButton(page, 'Reprice 1 listing').click();
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^1 product is under target/ }).click();
  await expect(page.getByTestId('fallen-price')).toHaveText([/Mug/]);
});

test('Undo removes the new prices and lists the old ones again', async ({ page }) => {
  await openApp(page, buildRaisedCommissionSeed());
  const originalCalculations = await listSavedCalculations(page);
  await openMarginCheck(page);
  await getButton(page, 'Reprice 2 listings').click();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Reprice 2 listings')).toBeEnabled();
  expect(await listSavedCalculations(page)).toEqual(originalCalculations);
});

test('saving a profile leads to the margin check', async ({ page }) => {
  await openApp(page, buildRaisedCommissionSeed());
  await openTab(page, 'Platforms');
  await page.getByRole('button', { name: /^Basic/ }).click();
  await fillFields(page, { Commission: '30' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Review').click();
  await expect(page.getByTestId('new-price')).toHaveText(['R$ 90.00', 'R$ 90.00']);
});

test("today's exchange rate is fetched and applied", async ({ page }) => {
  const profile = buildProfile();
  const foreignCost = {
    amount: 800,
    currency: 'USD',
    rate: 5,
    rateDate: '2026-12-01',
    importChargesPct: 0,
  };
  const calculation = buildCalculation({
    source: toPlatformSource(profile),
    inputs: { foreignCost },
  });
  await openApp(page, { profiles: [profile], calculations: [calculation] });
  await openMarginCheck(page);
  await expect(page.getByTestId('fallen-price')).toContainText('The USD rate went from 5 to 5.4');
});

test('a price in a trap is marked', async ({ page }) => {
  const { shopee } = buildMarketplaces();
  const source = toPlatformSource({ ...shopee, fees: FEES.basic });
  await openApp(page, {
    profiles: [shopee],
    calculations: [buildCalculation({ source, manualPrice: 8000 })],
  });
  await openMarginCheck(page);
  await expect(getText(page, 'Price trap: R$ 79.99 earns more')).toBeVisible();
});

test('a structure is checked with Premium', async ({ page }) => {
  await openPremiumApp(page, buildRaisedStructureSeed());
  await openMarginCheck(page);
  await expect(page.getByTestId('fallen-price')).toContainText('Direct');
});

test('a locked structure is not checked', async ({ page }) => {
  await openApp(page, buildRaisedStructureSeed());
  await openMarginCheck(page);
  await expect(getText(page, 'Nothing to reprice')).toBeVisible();
});

test('without saved prices, the check leads to the spreadsheet import', async ({ page }) => {
  await openApp(page);
  await page.goto('/margin-check');
  await getButton(page, 'Price a spreadsheet').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});
