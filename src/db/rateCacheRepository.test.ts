import { beforeEach, expect, test } from 'vitest';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { TEST_TIME } from '../../test/support/records';

import { RATE_CACHE_VALUE, refreshCachedRate } from './rateCacheRepository';
import { selectStoredValue } from './storedValueRepository';

const PAIR = { base: 'USD', quote: 'BRL' };
const TWELVE_HOURS_MS = 12 * 60 * 60 * 1000;

const createRateSource = (rate) => ({ getRate: async () => ({ rate, date: '2027-01-08' }) });

let database;

async function getCachedRates() {
  const cache = await database.read((session) => selectStoredValue(session, RATE_CACHE_VALUE));
  return cache.map((entry) => entry.rate);
}

beforeEach(async () => {
  database = await openNodeDatabase();
  await refreshCachedRate(database, createRateSource(5), PAIR, TEST_TIME);
});

test('a rate under 12 hours old is not fetched again', async () => {
  await refreshCachedRate(database, createRateSource(6), PAIR, TEST_TIME + TWELVE_HOURS_MS - 1);

  expect(await getCachedRates()).toEqual([5]);
});

test('a rate is replaced after 12 hours', async () => {
  await refreshCachedRate(database, createRateSource(6), PAIR, TEST_TIME + TWELVE_HOURS_MS);

  expect(await getCachedRates()).toEqual([6]);
});

test('an expired rate stays while the source is unreachable', async () => {
  const offlineSource = { getRate: () => Promise.reject(new Error('offline')) };

  await refreshCachedRate(database, offlineSource, PAIR, TEST_TIME + TWELVE_HOURS_MS);

  expect(await getCachedRates()).toEqual([5]);
});
