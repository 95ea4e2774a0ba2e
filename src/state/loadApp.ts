import type { QueryClient } from '@tanstack/react-query';

import { openDatabase, type Database } from '@/db/database';
import { DatabaseTooNewError } from '@/db/migrate';
import { createFailure, createSuccess, type Result } from '@/logic/result';
import { reportError } from '@/services/crashReporter';
import type { Services } from '@/services/services';
import { DatabaseLockedError } from '@/services/sqlConnection';

import { restoreDrafts } from './draftStore';
import { createQueryClient } from './queryClient';
import { loadStartupQueries } from './startupQueries';

export interface LoadedApp {
  database: Database;
  queryClient: QueryClient;
}

export type StartupFailure = 'databaseLocked' | 'databaseTooNew' | 'databaseUnreadable';

export type Startup = Result<LoadedApp, StartupFailure>;

/** Never rejects. A database that does not open is reported and left untouched. */
export async function loadApp(services: Services): Promise<Startup> {
  try {
    const database = await openDatabase(await services.openSqlConnection());
    const queryClient = createQueryClient(database, services.crashReporter);
    restoreDrafts(await loadStartupQueries(queryClient, database));
    return createSuccess({ database, queryClient });
  } catch (error) {
    if (error instanceof DatabaseLockedError) return createFailure('databaseLocked');
    if (error instanceof DatabaseTooNewError) return createFailure('databaseTooNew');
    reportError(services.crashReporter, 'startup', error);
    return createFailure('databaseUnreadable');
  }
}
