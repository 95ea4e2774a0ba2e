import {
  NO_PLATFORM_SOURCE,
  toPlatformSource,
  toStructureSource,
  type FeeSource,
} from '@/logic/records/feeSource';

import { useProfiles, useStructures } from './useFeeSources';

/** Finds the current version of a saved source, in any currency. Undefined means deleted. */
export function useSourceLookup(): (sourceId: string | null) => FeeSource | undefined {
  const profiles = useProfiles();
  const structures = useStructures();
  const sources = [
    ...profiles.map(toPlatformSource),
    ...structures.map(toStructureSource),
    NO_PLATFORM_SOURCE,
  ];
  return (sourceId) => sources.find(({ id }) => id === sourceId);
}
