import { expect, test } from 'vitest';

import { buildCalculation } from '../../test/support/records';

import { findEnclosingScope, parseReportScope } from './reportScope';

test.each([
  [{}, { kind: 'period', range: null }],
  [{ calculationId: 'a' }, { kind: 'calculation', calculationId: 'a' }],
  [{ comparisonGroupId: 'b' }, { kind: 'comparison', comparisonGroupId: 'b' }],
  [{ productKey: 'a/b' }, { kind: 'product', productKey: 'a/b' }],
  [{ savedAt: '1799420400000' }, { kind: 'batch', savedAt: 1_799_420_400_000 }],
  [
    { firstDay: '2027-01-08', lastDay: '2027-01-08' },
    { kind: 'period', range: { firstDay: '2027-01-08', lastDay: '2027-01-08' } },
  ],
])('parses the route parameters %j', (parameters, expected) => {
  expect(parseReportScope(parameters)).toEqual(expected);
});

test.each([
  { calculationId: ['a', 'b'] },
  { savedAt: '' },
  { savedAt: '1e3' },
  { firstDay: '2027-01-08' },
  { firstDay: '2027-02-30', lastDay: '2027-03-01' },
  { firstDay: '2027', lastDay: '2027-03-01' },
  { firstDay: '2027-01-09', lastDay: '2027-01-08' },
])('rejects the route parameters %j', (parameters) => {
  expect(parseReportScope(parameters)).toBeNull();
});

test('the product scope of a calculation ignores accents and letter case', () => {
  const calculation = buildCalculation({ productName: 'RELÓGIO' });
  expect(findEnclosingScope('product', calculation)).toEqual({
    kind: 'product',
    productKey: 'relogio',
  });
});

test('a single calculation has no comparison scope', () => {
  expect(findEnclosingScope('comparison', buildCalculation())).toBeNull();
});
