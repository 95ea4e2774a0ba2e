import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import {
  findCachedRate,
  RATE_CACHE_VALUE,
  refreshCachedRate,
  type CurrencyPair,
} from '@/db/rateCacheRepository';
import type { DatedRate } from '@/logic/money/exchange';
import type { RateSource } from '@/services/rateSource';

import { useDatabase, useServices } from './appContext';
import { useStoredValue } from './useStoredValue';

export interface ExchangeRateState {
  /** The last cached rate, of any age. */
  marketRate: DatedRate | null;
  status: 'loading' | 'current' | 'unavailable';
}

/** A check reaches the network only when the cached rate has expired. */
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Keeps `pair` fresh in the rate cache. Its data is false while the source is unavailable. */
export function getRateRefreshQuery(
  database: Database,
  rateSource: RateSource | null,
  pair: CurrencyPair | null,
) {
  return queryOptions({
    queryKey: ['rateRefresh', pair],
    queryFn: pair ? () => refreshCachedRate(database, rateSource, pair, Date.now()) : skipToken,
    refetchInterval: EXPIRY_CHECK_INTERVAL_MS,
  });
}

export function useExchangeRate(pair: CurrencyPair | null): ExchangeRateState {
  const database = useDatabase();
  const { rateSource } = useServices();
  const cache = useStoredValue(RATE_CACHE_VALUE);
  const { data: isCurrent, isPending } = useQuery(getRateRefreshQuery(database, rateSource, pair));

  const marketRate = pair && findCachedRate(cache, pair);
  if (isPending) return { marketRate, status: 'loading' };
  return { marketRate, status: isCurrent ? 'current' : 'unavailable' };
}
