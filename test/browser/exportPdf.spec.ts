import { buildCalculation, buildProfile, TEST_TIME } from '../support/records';
import {
  buildComparisonGroup,
  buildLargestPlatform,
  buildLargestStructure,
  buildSource,
  LARGEST_INPUTS,
  SPECIAL_NAMES,
} from '../support/reportRecords';

import { calculatePrice, expect, getButton, openApp, test } from './support/app';
import { downloadPdf, openExport, selectOption } from './support/export';

const DAY_MS = 86_400_000;
const WIDEST_NAME = 'W'.repeat(80);

const removeWhitespace = (text) => text.replace(/\s/g, '');

function buildHistory(productNames) {
  const source = buildSource('Basic');
  return productNames.map((productName, index) =>
    buildCalculation({ source, productName, createdAt: TEST_TIME - index * DAY_MS }),
  );
}

test('Result exports a one-page A4 price sheet', async ({ page }) => {
  await openApp(page, { profiles: [buildProfile()] });
  await calculatePrice(page, {
    'Product name': 'Mug',
    'Product cost': '40',
    Packaging: '2',
    'Desired margin': '20',
  });
  await getButton(page, 'Save and export').click();

  expect(await downloadPdf(page)).toEqual({
    fileName: expect.stringMatching(/^Sobra - Price sheet - Mug - .*\.pdf$/),
    paperSize: 'A4',
    pages: [
      expect.stringMatching(
        /Mug.*R\$ 69\.12.*Commission · 12% of the price R\$ 8\.29.*Profit R\$ 13\.83 20\.01%.*Page 1 of 1/,
      ),
    ],
  });
});

test('a comparison shows the ranking', async ({ page }) => {
  const calculations = buildComparisonGroup();
  await openExport(
    page,
    { calculations },
    { comparisonGroupId: calculations[0].comparisonGroupId },
  );
  const { pages } = await downloadPdf(page);
  expect(pages).toEqual([
    expect.stringMatching(
      /TikTok Shop leaves you the most.*TikTok Shop 31\.92.*Amazon 22\.86.*Mercado Livre 22\.06.*Shopee 19\.91/,
    ),
  ]);
});

test('a product shows its charts and history in the language of the app', async ({ page }) => {
  await openExport(
    page,
    { calculations: buildHistory(['Taza', 'Taza', 'Otro']), settings: { language: 'es' } },
    { productKey: 'taza' },
  );
  const { pages } = await downloadPdf(page, 'Exportar');
  expect(pages).toEqual([
    expect.stringMatching(
      /Taza 2 cálculos.*Precio en el tiempo.*Cálculos.*8 ene 2027.*7 ene 2027.*Página 1 de 1/,
    ),
  ]);
});

test('a period repeats its dates, table header and page number on every page', async ({ page }) => {
  const productNames = Array.from({ length: 45 }, (_, index) => `Item ${index}`);
  await openExport(
    page,
    { calculations: buildHistory(productNames) },
    { firstDay: '2026-11-01', lastDay: '2027-01-31' },
  );
  await selectOption(page, 'PDF');
  const { pages } = await downloadPdf(page);

  expect(
    pages
      .join('')
      .match(/Item \d+/g)
      .slice(-45),
  ).toEqual(productNames);
  expect(pages).toHaveLength(3);
  pages.forEach((text, index) => {
    expect(text).toContain('Nov 1, 2026 – Jan 31, 2027');
    expect(text).toContain('Date Product Platform Price Costs Fees Profit Margin');
    expect(text).toContain(`Page ${index + 1} of 3`);
  });
});

test('special product names stay whole text in a PDF', async ({ page }) => {
  await openExport(page, { calculations: buildHistory(SPECIAL_NAMES) });
  await selectOption(page, 'PDF');
  const text = removeWhitespace((await downloadPdf(page)).pages.join(''));
  for (const name of SPECIAL_NAMES) expect(text).toContain(removeWhitespace(name));
});

/** Lays out the HTML that the app prints, and returns how far each page's content overflows. */
async function measurePageOverflows(page) {
  await page.route('**/dev/pdf', (route) => route.fulfill({ body: '%PDF' }));
  await selectOption(page, 'PDF');
  const [request] = await Promise.all([
    page.waitForRequest('**/dev/pdf'),
    getButton(page, 'Exportar').click(),
  ]);
  const reportPage = await page.context().newPage();
  await reportPage.setContent(request.postData());
  return reportPage
    .locator('main')
    .evaluateAll((elements) =>
      elements.map((element) =>
        Math.max(
          element.scrollHeight - element.clientHeight,
          element.scrollWidth - element.clientWidth,
        ),
      ),
    );
}

for (const [sourceType, buildLargestSource] of [
  ['platform', buildLargestPlatform],
  ['structure', buildLargestStructure],
]) {
  test(`the price sheet of the largest ${sourceType} fits on one page`, async ({ page }) => {
    const calculation = buildCalculation({
      productName: WIDEST_NAME,
      source: buildLargestSource(),
      inputs: LARGEST_INPUTS,
      manualPrice: 100,
    });
    await openExport(
      page,
      { calculations: [calculation], settings: { language: 'es' } },
      { calculationId: calculation.id },
    );
    expect(await measurePageOverflows(page)).toEqual([0]);
  });
}

test('rows with long names and large amounts never overflow a page', async ({ page }) => {
  const names = [
    WIDEST_NAME,
    'KIT COM 12 MEIAS '.repeat(4),
    '🎁'.repeat(40),
    'mw '.repeat(26),
    SPECIAL_NAMES[4],
  ];
  const pricings = [
    { source: buildSource('Basic') },
    { source: buildLargestPlatform(), inputs: LARGEST_INPUTS },
    { source: buildLargestStructure(), inputs: LARGEST_INPUTS },
  ];
  const calculations = names.flatMap((productName) =>
    pricings.flatMap((pricing) =>
      Array.from({ length: 20 }, () => buildCalculation({ productName, ...pricing })),
    ),
  );
  await openExport(page, { calculations, settings: { language: 'pt-BR' } });
  expect(new Set(await measurePageOverflows(page))).toEqual(new Set([0]));
});
