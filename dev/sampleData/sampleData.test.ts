import { describe, expect, it } from 'vitest';

import { calculationSchema } from '@/logic/records/calculation';
import { platformProfileSchema } from '@/logic/records/platformProfile';

import { TEST_TIME } from '../../test/support/records';

import { createLargeHistory } from './largeHistory';
import { createSampleShop } from './sampleShop';

const countDistinct = (records, key) => new Set(records.map((record) => record[key])).size;

describe.each([
  ['createSampleShop', () => createSampleShop(TEST_TIME)],
  ['createLargeHistory', () => createLargeHistory({ now: TEST_TIME, calculationCount: 300 })],
])('%s', (_, createData) => {
  it('returns records that the sync schemas accept', () => {
    const { profiles, calculations } = createData();
    expect(platformProfileSchema.array().safeParse(profiles).error).toBeUndefined();
    expect(calculationSchema.array().safeParse(calculations).error).toBeUndefined();
  });

  it('gives each calculation its own id', () => {
    const { calculations } = createData();
    expect(countDistinct(calculations, 'id')).toBe(calculations.length);
  });

  it('is deterministic', () => {
    expect(createData()).toEqual(createData());
  });
});

it('creates exactly the requested numbers of calculations and products', () => {
  const options = { now: TEST_TIME, calculationCount: 6001, productCount: 700 };
  const { calculations } = createLargeHistory(options);
  expect(calculations).toHaveLength(6001);
  expect(countDistinct(calculations, 'productName')).toBe(700);
});
