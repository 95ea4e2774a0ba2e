import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { toStructureSource } from '@/logic/records/feeSource';

import { buildCalculation, buildStructure, FEES, TEST_TIME } from '../../../test/support/records';
import { exportCalculations } from '../../../test/support/reportFiles';
import {
  buildComparisonGroup,
  buildSource,
  FOREIGN_COST_INPUTS,
  getScopeOfKind,
} from '../../../test/support/reportRecords';

const SCOPE_KINDS = ['calculation', 'comparison', 'product', 'period'];

async function renderHtml(kind, calculations) {
  const scope = getScopeOfKind(kind, calculations[0]);
  return (await exportCalculations(calculations, { scope, format: 'pdf' })).bytes.toString();
}

async function renderText(kind, calculations) {
  const [, body] = (await renderHtml(kind, calculations)).split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}

function buildStructureComparison(structure, options) {
  const sources = [structure, structure].map((fields) => toStructureSource(buildStructure(fields)));
  return buildComparisonGroup({ sources, ...options });
}

test.each(SCOPE_KINDS)('a %s report escapes every name and label', async (kind) => {
  const name = '"><img src=x>';
  const structure = { name, lines: [{ label: name, kind: 'fixed', value: 100 }] };
  const html = await renderHtml(kind, buildStructureComparison(structure, { productName: name }));
  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test.each(SCOPE_KINDS)('a %s report keeps the labels of structure lines', async (kind) => {
  expect(await renderText(kind, buildStructureComparison())).toMatch(/Delivery (R\$ )?15\.00/);
});

test.each(SCOPE_KINDS)('a %s report shows a foreign cost with its rate', async (kind) => {
  const text = await renderText(
    kind,
    buildStructureComparison({}, { inputs: FOREIGN_COST_INPUTS }),
  );
  expect(text).toContain('US$ 5.00 × 5.4 (rate of Jan 4, 2027) + 20% import charges');
});

test('a price sheet names a loss', async () => {
  expect(await renderText('calculation', [buildCalculation({ manualPrice: 5000 })])).toContain(
    'Loss per sale −R$ 1.00',
  );
});

test('a comparison names a platform that the product is too heavy for', async () => {
  const shipping = { addedGrams: 0, priceFrom: [0], rows: [{ maxGrams: 300, fees: [500] }] };
  const sources = [
    buildSource('A'),
    buildSource('B'),
    buildSource('Letters', { ...FEES.basic, shipping }),
  ];
  expect(await renderText('comparison', buildComparisonGroup({ sources }))).toMatch(
    /Letters: Too heavy .* 300 g/,
  );
});

function buildTwoCurrencyHistory() {
  const source = buildSource('Basic');
  return [
    buildCalculation({ source, manualPrice: 10_000 }),
    buildCalculation({ source, manualPrice: 20_000, createdAt: TEST_TIME - 1 }),
    buildCalculation({
      source,
      manualPrice: 90_000,
      createdAt: TEST_TIME - 2,
      inputs: { currency: 'USD' },
    }),
  ];
}

test('a period averages each currency by itself', async () => {
  const text = await renderText('period', buildTwoCurrencyHistory());
  expect(text).toMatch(
    /\(BRL\).* Basic 150.00 40.00 23.00 87.00 58.00% 2 .*\(USD\).* Basic 900.00 40.00 113.00 747.00 83.00% 1 /,
  );
});

test('a product charts each currency by itself', async () => {
  const text = await renderText('product', buildTwoCurrencyHistory());
  expect(text.match(/Price over time Amounts in \S+/g)).toEqual([
    'Price over time Amounts in R$',
    'Price over time Amounts in US$',
  ]);
});

test('a product with one calculation has finite chart coordinates', async () => {
  expect(await renderHtml('product', [buildCalculation()])).not.toMatch(/NaN|Infinity/);
});

test('the header has the shapes of the app’s mark', async () => {
  const html = await renderHtml('period', [buildCalculation()]);
  const shapes = readFileSync('assets/mark.svg', 'utf8').match(/<(path|circle) .*"/g);
  expect(shapes.filter((shape) => !html.includes(shape))).toEqual([]);
});
