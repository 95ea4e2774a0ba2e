import { buildCalculation, buildProfile, FEES, TEST_TIME } from '../support/records';
import { buildComparisonGroup, buildSource, SPECIAL_NAMES } from '../support/reportRecords';

import { calculatePrice, expect, getButton, getText, openApp, openTab, test } from './support/app';
import { downloadPdf, downloadWorkbook, openExport, selectOption } from './support/export';

const PDF_ROUTE = '**/dev/pdf';

test('acceptance 9: Excel for all dates holds both saved calculations with their breakdown', async ({
  page,
}) => {
  await openApp(page, { profiles: [buildProfile()] });
  for (const [name, cost] of [
    ['Mug', '40'],
    ['Lamp', '27'],
  ]) {
    await calculatePrice(page, {
      'Product name': name,
      'Product cost': cost,
      Packaging: '2',
      'Desired margin': '20',
    });
    await getButton(page, 'Save to history').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await openTab(page, 'History');
  await getButton(page, 'Export').click();
  await expect(page.getByTestId('export-scope')).toContainText('All dates');
  await expect(page.getByTestId('export-count')).toHaveText('2 calculations');
  await selectOption(page, 'Excel');

  const { fileName, records } = await downloadWorkbook(page);
  expect(fileName).toMatch(/^Sobra - Pricing report - \d{4}-\d\d-\d\d\.xlsx$/);
  expect(records).toMatchObject([
    {
      Product: 'Lamp',
      Price: 50,
      Commission: 6,
      'Fixed fee': 5,
      'Product cost': 27,
      Packaging: 2,
      Profit: 10,
    },
    {
      Product: 'Mug',
      Price: 69.12,
      Commission: 8.29,
      'Fixed fee': 5,
      'Product cost': 40,
      Packaging: 2,
      Profit: 13.83,
    },
  ]);
});

test('an empty history disables Export with "Nothing to export"', async ({ page }) => {
  await openExport(page, {});
  await expect(page.getByTestId('export-count')).toHaveText('Nothing to export');
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test('an empty date range offers all dates', async ({ page }) => {
  await openExport(
    page,
    { calculations: [buildCalculation()] },
    { firstDay: '2020-01-01', lastDay: '2020-01-31' },
  );
  await expect(page.getByTestId('export-count')).toHaveText('Nothing to export');
  await getButton(page, 'Use all dates').click();
  await expect(page.getByTestId('export-count')).toHaveText('1 calculation');
});

test('a period preset narrows the rows', async ({ page }) => {
  await openExport(page, {
    calculations: [
      buildCalculation({ createdAt: Date.now() }),
      buildCalculation({ productName: 'Old', createdAt: 1 }),
    ],
  });
  await getButton(page, 'All dates').click();
  await selectOption(page, 'Last 7 days');
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('export-preview-row')).toHaveText([/Mug/]);
});

test('a product can be searched for and chosen', async ({ page }) => {
  const calculations = ['Mug', 'Relógio', 'Relógio'].map((productName) =>
    buildCalculation({ productName }),
  );
  await openExport(page, { calculations });
  await selectOption(page, 'Product');
  await page.getByRole('dialog').getByRole('textbox').fill('relogio');
  await expect(getButton(page, 'Mug')).toBeHidden();
  await getButton(page, 'Relógio').click();
  await expect(page.getByTestId('export-count')).toHaveText('2 calculations');
});

test('a calculation widens to its comparison', async ({ page }) => {
  const calculations = buildComparisonGroup();
  await openExport(page, { calculations }, { calculationId: calculations[1].id });
  await selectOption(page, 'Comparison');
  await expect(page.getByTestId('export-preview-row')).toHaveText([
    /TikTok Shop/,
    /Amazon/,
    /Mercado Livre/,
    /Shopee/,
  ]);
});

test('savedAt exports the prices of one import only', async ({ page }) => {
  const calculations = [
    buildCalculation({ productName: 'Earlier', createdAt: TEST_TIME - 1 }),
    buildCalculation({ productName: 'Mug' }),
    buildCalculation({ productName: 'Lamp' }),
  ];
  await openExport(page, { calculations }, { savedAt: TEST_TIME });
  expect(await downloadWorkbook(page)).toMatchObject({
    fileName: 'Sobra - New prices - 2027-01-08.xlsx',
    records: [{ Product: 'Lamp' }, { Product: 'Mug' }],
  });
});

for (const query of ['calculationId=missing', 'firstDay=2027-13-01&lastDay=2027-13-02']) {
  test(`/export?${query} is not found`, async ({ page }) => {
    await openApp(page);
    await page.goto(`/export?${query}`);
    await expect(getText(page, 'Not found')).toBeVisible();
  });
}

test('a report has the saved fees, not the current ones', async ({ page }) => {
  const calculation = buildCalculation({ manualPrice: 10_000 });
  const editedProfile = buildProfile({
    id: calculation.sourceId,
    fees: { ...FEES.basic, commissionPct: 30 },
  });
  await openExport(page, { profiles: [editedProfile], calculations: [calculation] });
  expect((await downloadWorkbook(page)).records).toMatchObject([{ Price: 100, Commission: 12 }]);
});

test('special product names stay whole text in Excel', async ({ page }) => {
  const calculations = SPECIAL_NAMES.map((productName, index) =>
    buildCalculation({ productName, createdAt: TEST_TIME - index }),
  );
  await openExport(page, { calculations });
  const { records } = await downloadWorkbook(page);
  expect(records.map((record) => record.Product)).toEqual(SPECIAL_NAMES);
});

test('the workbook follows the language of the app', async ({ page }) => {
  await openExport(page, { calculations: [buildCalculation()], settings: { language: 'pt-BR' } });
  expect(await downloadWorkbook(page, 'Exportar')).toMatchObject({
    fileName: expect.stringContaining('Relatório de preços'),
    records: [{ Produto: 'Mug', 'Taxa fixa': 5 }],
  });
});

test('Excel export works offline', async ({ page, context }) => {
  await openExport(page, { calculations: [buildCalculation()] });
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('encodeWorkbook')),
  );
  await context.setOffline(true);
  expect((await downloadWorkbook(page)).records).toHaveLength(1);
});

test('a failed export shows an error, and Retry delivers the file', async ({ page }) => {
  await openExport(page, { calculations: [buildCalculation()] });
  await page.route(PDF_ROUTE, (route) => route.abort(), { times: 1 });
  await selectOption(page, 'PDF');
  await getButton(page, 'Export').click();
  await expect(page.getByTestId('export-error')).toContainText('Could not create the file');

  expect((await downloadPdf(page, 'Retry')).pages).toHaveLength(1);
  await expect(page.getByTestId('export-error')).toBeHidden();
});

test('a cancelled export delivers no file', async ({ page }) => {
  await openExport(page, { calculations: [buildCalculation()] });
  const fileNames = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  const pendingRoutes = [];
  await page.route(PDF_ROUTE, (route) => pendingRoutes.push(route));
  await selectOption(page, 'PDF');
  await getButton(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Creating the file…' })).toBeVisible();
  await expect.poll(() => pendingRoutes.length).toBe(1);

  await getButton(page, 'Cancel').click();
  await Promise.all([page.waitForResponse(PDF_ROUTE), pendingRoutes[0].fulfill({ body: '%PDF' })]);
  await selectOption(page, 'Excel');
  const { fileName } = await downloadWorkbook(page);
  expect(fileNames).toEqual([fileName]);
});

test('a scope past the row limit is exported in parts', async ({ page }) => {
  const source = buildSource('Basic');
  const calculations = Array.from({ length: 2001 }, (_, index) =>
    buildCalculation({ source, productName: `Item ${index + 1}`, createdAt: TEST_TIME - index }),
  );
  await openExport(page, { calculations });
  await selectOption(page, 'PDF');
  await expect(page.getByTestId('export-limit')).toContainText(
    'One PDF file holds up to 2,000 calculations',
  );
  await expect(page.getByTestId('export-count')).toHaveText('2,000 of 2,001 calculations');

  // Skips printing the hundred pages of the first part.
  await page.route(PDF_ROUTE, (route) => route.fulfill({ body: '%PDF' }), { times: 1 });
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Export part 1 of 2').click()]);
  expect(await downloadPdf(page, 'Export part 2 of 2')).toMatchObject({
    fileName: expect.stringContaining('Part 2 of 2.pdf'),
    pages: [expect.stringContaining('Item 2001')],
  });
});
