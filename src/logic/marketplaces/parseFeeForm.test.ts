import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { feesArbitrary } from '../../../test/support/pricingArbitraries';
import { FEES } from '../../../test/support/records';
import { findOverlappingBands } from '../records/feeRules';

import { findBandGaps, insertFeeBand } from './feeBands';
import { toFeeForm } from './feeForm';
import { parseFeeForm } from './parseFeeForm';

const LOCALE = { currency: 'BRL', decimalMark: ',' };

function getErrorsAfterEdit(fees, editForm) {
  const form = toFeeForm(fees, LOCALE);
  editForm(form);
  return parseFeeForm(form, LOCALE).error;
}

test('an unedited form parses back to the same fees', () => {
  fc.assert(
    fc.property(fc.oneof(feesArbitrary, fc.constantFrom(...Object.values(FEES))), (fees) => {
      expect(parseFeeForm(toFeeForm(fees, LOCALE), LOCALE).value).toEqual(fees);
    }),
  );
});

test('an overlap is reported on the later band', () => {
  const errors = getErrorsAfterEdit(FEES.shopee, (form) => (form.bands[1].minPrice = '79,99'));

  expect(errors).toEqual({ 'bands.1.minPrice': { code: 'overlap', bandNumber: 1 } });
});

test('a band that ends before it starts is refused', () => {
  const errors = getErrorsAfterEdit(FEES.shopee, (form) => (form.bands[1].maxPrice = '10'));

  expect(errors).toEqual({ 'bands.1.maxPrice': { code: 'belowStart' } });
});

test('shipping weights must ascend', () => {
  const errors = getErrorsAfterEdit(
    FEES.amazon,
    (form) => (form.shipping.rows[1].maxGrams = '100'),
  );

  expect(errors).toEqual({ 'shipping.maxGrams.1': { code: 'notAscending' } });
});

test('an empty shipping fee is required, not read as zero', () => {
  const errors = getErrorsAfterEdit(FEES.amazon, (form) => (form.shipping.rows[2].fees[3] = ''));

  expect(errors).toEqual({ 'shipping.fees.3.2': { code: 'required' } });
});

test("a first band is surrounded by bands with the profile's own fees", () => {
  const band = { minPrice: 15_000, maxPrice: 70_000, fixedFee: 0, commissionPct: 11 };

  expect(insertFeeBand([], band, 500, 1)).toEqual([
    { minPrice: 0, maxPrice: 14_999, fixedFee: 500 },
    band,
    { minPrice: 70_001, maxPrice: null, fixedFee: 500 },
  ]);
});

test('after adding any band, each price is in exactly one band', () => {
  fc.assert(
    fc.property(feesArbitrary, fc.nat(4000), fc.option(fc.nat(2000)), (fees, minPrice, width) => {
      const maxPrice = width === null ? null : minPrice + width;
      const bands = insertFeeBand(fees.feeBands, { minPrice, maxPrice, fixedFee: 1 }, 0, 1);
      expect([...findBandGaps(bands, 1), ...findOverlappingBands(bands)]).toEqual([]);
    }),
  );
});

test('gaps before, between and after the bands are found', () => {
  expect(findBandGaps(FEES.gaps.feeBands, 1)).toEqual([
    { minPrice: 0, maxPrice: 999 },
    { minPrice: 5000, maxPrice: 7999 },
    { minPrice: 15_000, maxPrice: null },
  ]);
});
