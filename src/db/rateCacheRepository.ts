import type { Currency } from '@/logic/money/currency';
import type { DatedRate } from '@/logic/money/exchange';
import type { RateSource } from '@/services/rateSource';

import type { Database } from './database';
import { selectStoredValue, upsertStoredValue, type StoredValue } from './storedValueRepository';

export interface CurrencyPair {
  base: Currency;
  quote: Currency;
}

export interface CachedRate extends CurrencyPair, DatedRate {
  fetchedAt: number;
}

const RATE_TTL_MS = 12 * 60 * 60 * 1000;

export const RATE_CACHE_VALUE: StoredValue<CachedRate[]> = { key: 'rateCache', defaultValue: [] };

function isSamePair(left: CurrencyPair, right: CurrencyPair): boolean {
  return left.base === right.base && left.quote === right.quote;
}

export function findCachedRate(
  cache: readonly CachedRate[],
  pair: CurrencyPair,
): CachedRate | null {
  return cache.find((cachedRate) => isSamePair(cachedRate, pair)) ?? null;
}

/**
 * Fetches `pair` unless its cached rate is under 12 hours old. Returns false when the source is
 * unavailable, in which case any older rate stays in the cache.
 */
export async function refreshCachedRate(
  database: Database,
  rateSource: RateSource | null,
  pair: CurrencyPair,
  now: number,
): Promise<boolean> {
  const cachedRate = findCachedRate(
    await database.read((session) => selectStoredValue(session, RATE_CACHE_VALUE)),
    pair,
  );
  const age = now - (cachedRate?.fetchedAt ?? -Infinity);
  if (age >= 0 && age < RATE_TTL_MS) return true;

  const datedRate = await rateSource?.getRate(pair.base, pair.quote).catch(() => null);
  if (!datedRate) return false;

  await database.write({ tables: ['storedValues'] }, async (session) => {
    const cache = await selectStoredValue(session, RATE_CACHE_VALUE);
    const otherRates = cache.filter((entry) => !isSamePair(entry, pair));
    await upsertStoredValue(session, RATE_CACHE_VALUE, [
      ...otherRates,
      { ...pair, ...datedRate, fetchedAt: now },
    ]);
  });
  return true;
}
