import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { reportError, type CrashReporter } from '@/services/crashReporter';

/** A query is refetched after a write to any table whose name is an element of its key. */
export function createQueryClient(database: Database, crashReporter: CrashReporter): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => reportError(crashReporter, 'databaseRead', error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
  database.subscribe(({ tables }) => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => tables.some((table) => queryKey.includes(table)),
    });
  });
  return queryClient;
}
