import { expect, test } from 'vitest';

import { buildCalculation } from '../../../test/support/records';
import { pickSaleInputs } from '../pricing/savedCalculation';

import { createRerunDraft, EMPTY_DRAFT } from './draft';
import { getUnitCost } from './packPrice';
import { parseDraft } from './parseDraft';

const CONTEXT = {
  currency: 'BRL',
  decimalMark: ',',
  rounding: 'none',
  marketRate: { rate: 5, date: '2027-01-07' },
  today: '2027-01-08',
  isWeightUsed: true,
};

function parseFields(fields, context = {}) {
  return parseDraft(
    { ...EMPTY_DRAFT, productCost: '10', margin: '20', ...fields },
    { ...CONTEXT, ...context },
  );
}

test('an empty draft requires only the cost and the margin', () => {
  expect(parseDraft(EMPTY_DRAFT, CONTEXT).error).toEqual({
    productCost: { code: 'required' },
    margin: { code: 'required' },
  });
});

test('a product cost of zero is refused', () => {
  expect(parseFields({ productCost: '0' }).error).toEqual({ productCost: { code: 'zero' } });
});

test('a hidden weight is ignored', () => {
  expect(parseFields({ weight: 'abc' }, { isWeightUsed: false }).value.weightGrams).toBeNull();
});

test('a partly typed box requires its other sides', () => {
  expect(Object.keys(parseFields({ weight: '500', boxLength: '20' }).error)).toEqual([
    'boxWidth',
    'boxHeight',
  ]);
});

test('a foreign cost carries the date of the market rate', () => {
  expect(parseFields({ foreignCurrency: 'USD' }).value).toMatchObject({
    productCost: 5000,
    foreignCost: { rateDate: '2027-01-07' },
  });
});

test('a typed rate replaces the market rate', () => {
  expect(parseFields({ foreignCurrency: 'USD', exchangeRate: '5,5' }).value).toMatchObject({
    productCost: 5500,
    foreignCost: { rateDate: '2027-01-08' },
  });
});

test('a rate must be typed when none is cached', () => {
  expect(parseFields({ foreignCurrency: 'USD' }, { marketRate: null }).error).toEqual({
    exchangeRate: { code: 'required' },
  });
});

test('a converted cost above the limit is refused', () => {
  expect(
    parseFields({ foreignCurrency: 'USD', productCost: '9000000' }).error.productCost.code,
  ).toBe('tooLarge');
});

test('a re-run draft parses back to the saved inputs', () => {
  const inputs = {
    productCost: 123_400,
    packagingCost: 255,
    units: 3,
    weightGrams: 1334,
    shippingCost: 990,
    otherCosts: 1,
    adsPct: 3.73,
    affiliatePct: 8,
    target: { kind: 'profit', value: 0 },
  };
  const calculation = buildCalculation({ inputs });

  const draft = createRerunDraft(calculation, EMPTY_DRAFT.sourceChoice, ',');

  expect(parseDraft(draft, CONTEXT).value).toEqual(pickSaleInputs(calculation));
});

test('the unit cost of a pack is rounded up', () => {
  expect(getUnitCost(1000, 3, 'BRL')).toBe(334);
});
