import { useSuspenseQuery } from '@tanstack/react-query';

import type { CostStructure } from '@/logic/records/costStructure';
import { toPlatformSource, toStructureSource, type FeeSource } from '@/logic/records/feeSource';
import type { PlatformProfile } from '@/logic/records/platformProfile';

import { useDatabase } from './appContext';
import { useIsPremium } from './premium/useIsPremium';
import { getProfilesQuery, getStructuresQuery } from './startupQueries';
import { useSettings } from './useSettings';

/** Profiles of every currency. */
export function useProfiles(): PlatformProfile[] {
  return useSuspenseQuery(getProfilesQuery(useDatabase())).data;
}

/** Structures of every currency, locked or not. */
export function useStructures(): CostStructure[] {
  return useSuspenseQuery(getStructuresQuery(useDatabase())).data;
}

/** What pickers offer: profiles in the current currency, then its structures if unlocked. */
export function useFeeSources(): FeeSource[] {
  const { currency } = useSettings();
  const profiles = useProfiles();
  const structures = useStructures();
  const isPremium = useIsPremium();
  return [
    ...profiles.filter((profile) => profile.currency === currency).map(toPlatformSource),
    ...structures
      .filter((structure) => isPremium && structure.currency === currency)
      .map(toStructureSource),
  ];
}
