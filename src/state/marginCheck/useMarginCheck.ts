import { keepPreviousData, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { RATE_CACHE_VALUE } from '@/db/rateCacheRepository';
import { NO_PLATFORM_SOURCE, toPlatformSource, toStructureSource } from '@/logic/records/feeSource';

import { useDatabase, useServices } from '../appContext';
import { useIsPremium } from '../premium/useIsPremium';
import { getRateRefreshQuery } from '../useExchangeRate';
import { useProfiles, useStructures } from '../useFeeSources';
import { useStoredValue } from '../useStoredValue';

import { runMarginCheck, type MarginCheck } from './runMarginCheck';

/** A store, because the screen can show the progress of a check that History's card started. */
export const useMarginCheckProgress = create(() => ({ fraction: 0 }));

/** Covers every currency, as History does. Deleted sources and locked structures are skipped. */
export function useMarginCheck({ isEnabled }: { isEnabled: boolean }): UseQueryResult<MarginCheck> {
  const database = useDatabase();
  const { rateSource } = useServices();
  const profiles = useProfiles();
  const structures = useStructures();
  const isPremium = useIsPremium();
  const rateCache = useStoredValue(RATE_CACHE_VALUE);
  const sources = [
    ...profiles.map(toPlatformSource),
    ...(isPremium ? structures.map(toStructureSource) : []),
    NO_PLATFORM_SOURCE,
  ];

  const query = useQuery({
    queryKey: ['calculations', 'marginCheck', sources, rateCache],
    queryFn: ({ signal }) => {
      const onProgress = (fraction: number) => useMarginCheckProgress.setState({ fraction });
      onProgress(0);
      return runMarginCheck(database, { sources, rateCache, signal, onProgress });
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  // The check never waits for the network: a fetched rate changes `rateCache`, which reruns it.
  const pairs = (isEnabled && query.data?.currencyPairs) || [];
  useQueries({ queries: pairs.map((pair) => getRateRefreshQuery(database, rateSource, pair)) });
  return query;
}
