import { randomUUID } from 'node:crypto';

import { createQuote } from '@/logic/pricing/quote';
import { createCalculation } from '@/logic/pricing/savedCalculation';
import { toPlatformSource } from '@/logic/records/feeSource';
import { OPTIONAL_INPUT_DEFAULTS } from '@/logic/records/saleInputDefaults';

import caseFile from '../fixtures/pricing-cases.json';

/** Fee schedules by name: the five marketplaces, and "basic" (12% plus 5.00) among others. */
export const FEES = caseFile.profiles;

export const TEST_TIME = Date.parse('2027-01-08T12:00:00-03:00');

const createMetadata = () => ({
  id: randomUUID(),
  currency: 'BRL',
  createdAt: TEST_TIME,
  updatedAt: TEST_TIME,
  deleted: false,
});

export function buildInputs(overrides = {}) {
  return {
    ...OPTIONAL_INPUT_DEFAULTS,
    currency: 'BRL',
    productCost: 4000,
    target: { kind: 'margin', value: 20 },
    rounding: 'none',
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return {
    ...createMetadata(),
    name: 'Basic',
    badgeColor: 'blue',
    fees: FEES.basic,
    marketplaceId: null,
    feesCheckedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildStructure(overrides = {}) {
  const lines = [
    { label: 'Delivery', kind: 'fixed', value: 1500 },
    { label: 'Card', kind: 'pctOfPrice', value: 5 },
  ];
  return { ...createMetadata(), name: 'Direct', badgeColor: 'teal', lines, ...overrides };
}

export function buildQuote(fees, inputs = {}, manualPrice = null) {
  return createQuote(
    toPlatformSource(buildProfile({ fees })).snapshot,
    buildInputs(inputs),
    manualPrice,
  );
}

/** Prices `inputs` on `source` with the real engine. `overrides` replace fields of the result. */
export function buildCalculation({
  source = toPlatformSource(buildProfile()),
  inputs = {},
  manualPrice = null,
  productName = 'Mug',
  createdAt = TEST_TIME,
  ...overrides
} = {}) {
  const quote = createQuote(source.snapshot, buildInputs(inputs), manualPrice);
  return {
    ...createCalculation({ id: randomUUID(), createdAt, productName, source, quote }),
    ...overrides,
  };
}
