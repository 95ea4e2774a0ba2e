import { queryOptions, type QueryClient } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { listProfiles } from '@/db/profileRepository';
import { loadStoredValues, type StoredValuesByKey } from '@/db/storedValueRepository';
import { listStructures } from '@/db/structureRepository';

export function getStoredValuesQuery(database: Database) {
  return queryOptions({
    queryKey: ['storedValues'],
    queryFn: () => loadStoredValues(database),
    gcTime: Infinity,
  });
}

export function getProfilesQuery(database: Database) {
  return queryOptions({
    queryKey: ['profiles'],
    queryFn: () => listProfiles(database),
    gcTime: Infinity,
  });
}

export function getStructuresQuery(database: Database) {
  return queryOptions({
    queryKey: ['structures'],
    queryFn: () => listStructures(database),
    gcTime: Infinity,
  });
}

/** Runs before the first screen, so the hooks over these queries never have a loading state. */
export async function loadStartupQueries(
  queryClient: QueryClient,
  database: Database,
): Promise<StoredValuesByKey> {
  const [storedValues] = await Promise.all([
    queryClient.fetchQuery(getStoredValuesQuery(database)),
    queryClient.fetchQuery(getProfilesQuery(database)),
    queryClient.fetchQuery(getStructuresQuery(database)),
  ]);
  return storedValues;
}
