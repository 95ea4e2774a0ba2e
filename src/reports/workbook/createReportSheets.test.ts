import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/logic/records/enums';
import { toStructureSource } from '@/logic/records/feeSource';

import { createLargeHistory } from '../../../dev/sampleData/largeHistory';
import { listHeaders, listRecords, readWorkbook } from '../../../test/support/readWorkbook';
import { buildCalculation, buildStructure, FEES, TEST_TIME } from '../../../test/support/records';
import { exportCalculations } from '../../../test/support/reportFiles';
import {
  buildComparisonGroup,
  buildLargestPlatform,
  buildLargestStructure,
  buildSource,
  FOREIGN_COST_INPUTS,
  LARGEST_INPUTS,
} from '../../../test/support/reportRecords';

async function exportWorkbook(calculations, options) {
  return readWorkbook((await exportCalculations(calculations, options)).bytes);
}

async function exportSheet(sheetName, calculations, options) {
  return listRecords((await exportWorkbook(calculations, options)).getWorksheet(sheetName));
}

const pickColumns = (records, ...headers) =>
  records.map((record) => headers.map((header) => record[header]));

test('keeps the documented sheets and columns', async () => {
  const { worksheets } = await exportWorkbook([buildCalculation()]);
  expect(worksheets.map((sheet) => `${sheet.name}: ${listHeaders(sheet).join(', ')}`))
    .toMatchInlineSnapshot(`
    [
      "Calculations: Date, Product, Platform, Currency, Price, Commission, Fixed fee, Service fee, Platform shipping, Product cost, Packaging, Shipping you pay, Other fixed costs, Tax or payment fee, Ads, Affiliate, Structure costs, Profit, Net margin, Markup, Payout, Target type, Target, Suggested price, Price type, Units in the kit, Unit cost, Weight (g), Purchase currency, Foreign unit cost, Exchange rate, Rate date, Import charges, Comparison, Fee set, Structure lines",
      "Latest prices: Product, Platform, Currency, Price, Platform fees, Costs, Profit, Net margin, Payout, Price type, Date",
      "Comparisons: Comparison, Date, Product, Rank, Platform, Currency, Price, Platform fees, Costs, Profit, Net margin, Behind the best, Target type, Target, Suggested price, Too heavy for",
      "Fees used: Fee set, Platform, Currency, Fee, % of price, % of cost, Amount, Price from, Price up to, Weight up to (g), First used, Last used",
    ]
  `);
});

test.each(LANGUAGES)('has unique headers on each sheet in %s', async (language) => {
  const { worksheets } = await exportWorkbook([buildCalculation()], { language });
  for (const headers of worksheets.map(listHeaders)) expect([...new Set(headers)]).toEqual(headers);
});

describe('Calculations sheet', () => {
  test('columns F to R add up to the price in E', async () => {
    const calculations = [
      ...createLargeHistory({ now: TEST_TIME, calculationCount: 1200 }).calculations,
      buildCalculation({ source: buildLargestPlatform(), inputs: LARGEST_INPUTS }),
      buildCalculation({ source: buildLargestStructure(), inputs: LARGEST_INPUTS }),
      buildCalculation({ inputs: { currency: 'CLP', productCost: 1_299_000 } }),
      buildCalculation({ manualPrice: 100 }),
    ];
    const records = await exportSheet('Calculations', calculations);
    const centRows = records.map((record) =>
      Object.values(record).map((value) => Math.round(value * 100)),
    );
    const sums = centRows.map((cents) => cents.slice(5, 18).reduce((sum, amount) => sum + amount));
    expect(sums).toHaveLength(calculations.length);
    expect(sums).toEqual(centRows.map((cents) => cents[4]));
  });

  test('shows a foreign cost with its rate', async () => {
    expect(
      await exportSheet('Calculations', [buildCalculation({ inputs: FOREIGN_COST_INPUTS })]),
    ).toMatchObject([
      {
        'Purchase currency': 'USD',
        'Foreign unit cost': 5,
        'Exchange rate': 5.4,
        'Rate date': new Date('2027-01-04'),
        'Import charges': 0.2,
        'Unit cost': 32.4,
      },
    ]);
  });

  test('keeps the labels of structure lines', async () => {
    const calculation = buildCalculation({
      source: toStructureSource(buildStructure()),
      inputs: { productCost: 3000, target: { kind: 'margin', value: 25 } },
    });
    expect(await exportSheet('Calculations', [calculation])).toMatchObject([
      {
        Price: 64.29,
        'Structure costs': 18.21,
        'Structure lines': 'Delivery: R$\u00a015.00; Card: R$\u00a03.21',
      },
    ]);
  });

  test.each([
    [{ kind: 'margin', value: 12.5 }, 'Margin', 0.125],
    [{ kind: 'markup', value: 150 }, 'Markup', 1.5],
    [{ kind: 'profit', value: 1250 }, 'Profit', 12.5],
  ])('shows the target %j', async (target, expectedType, expectedValue) => {
    const records = await exportSheet('Calculations', [buildCalculation({ inputs: { target } })]);
    expect(pickColumns(records, 'Target type', 'Target')).toEqual([[expectedType, expectedValue]]);
  });
});

test('the Latest prices sheet has the newest row of each product, platform and currency', async () => {
  const source = buildSource('Basic');
  const records = await exportSheet('Latest prices', [
    buildCalculation({
      source,
      productName: 'relogio',
      manualPrice: 7000,
      createdAt: TEST_TIME - 2,
    }),
    buildCalculation({
      source,
      productName: 'Relógio',
      manualPrice: 6000,
      createdAt: TEST_TIME - 1,
      inputs: { currency: 'USD' },
    }),
    buildCalculation({ source, productName: 'Relógio', manualPrice: 8000 }),
    buildCalculation({ source, productName: 'Água', manualPrice: 9000, createdAt: TEST_TIME - 3 }),
  ]);
  expect(pickColumns(records, 'Product', 'Currency', 'Price')).toEqual([
    ['Água', 'BRL', 90],
    ['Relógio', 'BRL', 80],
    ['Relógio', 'USD', 60],
  ]);
});

describe('Comparisons sheet', () => {
  const EXPECTED_RANKING = [
    [1, 'TikTok Shop', 31.92, 82.36],
    [2, 'Amazon', 22.86, 95.47],
    [3, 'Mercado Livre', 22.06, 96.75],
    [4, 'Shopee', 19.91, 106.07],
  ];
  const pickRanking = (records) =>
    pickColumns(records, 'Rank', 'Platform', 'Profit', 'Suggested price');

  test('ranks by profit at the shared price', async () => {
    expect(pickRanking(await exportSheet('Comparisons', buildComparisonGroup()))).toEqual(
      EXPECTED_RANKING,
    );
  });

  test('has the whole ranking in a part that starts inside the comparison', async () => {
    const part = { partNumber: 2, partCount: 2, offset: 2, limit: 2 };
    expect(pickRanking(await exportSheet('Comparisons', buildComparisonGroup(), { part }))).toEqual(
      EXPECTED_RANKING,
    );
  });

  test('gives equal profits the same rank', async () => {
    const sources = [buildSource('A'), buildSource('B'), buildSource('Shopee', FEES.shopee)];
    const records = await exportSheet('Comparisons', buildComparisonGroup({ sources }));
    expect(records.map((record) => record.Rank)).toEqual([1, 1, 3]);
  });

  test('is empty for one calculation of a comparison', async () => {
    const calculations = buildComparisonGroup();
    const scope = { kind: 'calculation', calculationId: calculations[1].id };
    expect(await exportSheet('Comparisons', calculations, { scope })).toEqual([]);
  });
});

describe('Fees used sheet', () => {
  test('lists each version of a platform’s fees once', async () => {
    const source = buildSource('Basic');
    const editedSource = {
      ...source,
      snapshot: { ...source.snapshot, fees: { ...FEES.basic, commissionPct: 15 } },
    };
    const records = await exportSheet('Fees used', [
      buildCalculation({ source, createdAt: TEST_TIME - 2 }),
      buildCalculation({ source, createdAt: TEST_TIME - 1 }),
      buildCalculation({ source: editedSource }),
    ]);
    expect(pickColumns(records, 'Fee set', 'Fee', '% of price', 'Amount')).toEqual([
      [1, 'Commission', 0.15, null],
      [1, 'Fixed fee', null, 5],
      [2, 'Commission', 0.12, null],
      [2, 'Fixed fee', null, 5],
    ]);
  });

  test('lists only the shipping row of the weight used', async () => {
    const shipping = {
      addedGrams: 20,
      priceFrom: [0, 7900],
      rows: [
        { maxGrams: 300, fees: [500, 900] },
        { maxGrams: 1000, fees: [700, 1300] },
      ],
    };
    const source = buildSource('Basic', { ...FEES.basic, shipping });
    const records = await exportSheet('Fees used', [
      buildCalculation({ source, inputs: { weightGrams: 290 } }),
    ]);
    const shippingRecords = records.filter((record) => record.Fee === 'Platform shipping');
    expect(
      pickColumns(shippingRecords, 'Price from', 'Price up to', 'Weight up to (g)', 'Amount'),
    ).toEqual([
      [0, 78.99, 980, 7],
      [79, null, 980, 13],
    ]);
  });
});
