import type { AppOptions } from '../../server/src/appOptions';
import { openDatabase } from '../../server/src/database/database';
import {
  getDefaultDeletionLogPath,
  openDeletionLog,
  type DeletionLog,
} from '../../server/src/deletion/deletionLog';
import { saveRateTable } from '../../server/src/rates/rateTable';

import { FIXED_RATES } from './fixedRates';
import { createStandInMailer, type StandInMailer } from './standInMailer';

export interface StandInOptions extends AppOptions {
  mailer: StandInMailer;
}

function createMemoryDeletionLog(): DeletionLog {
  const accountIds: string[] = [];
  return {
    appendAccountId: (accountId) => accountIds.push(accountId),
    listAccountIds: () => accountIds,
  };
}

/** Returns options for `createApp` that need no settings and no network. */
export function createStandInOptions(databasePath = ':memory:'): StandInOptions {
  const database = openDatabase(databasePath);
  saveRateTable(database, FIXED_RATES);
  return {
    database,
    deletionLog: database.memory
      ? createMemoryDeletionLog()
      : openDeletionLog(getDefaultDeletionLogPath(databasePath)),
    mailer: createStandInMailer(),
    logger: { info: () => undefined, error: console.error },
    operator: { name: 'Sobra', email: 'support@example.com' },
    authSecret: 'development',
    getNow: () => Date.now(),
    // Every development and test client shares the loopback address.
    getClientAddress: () => '127.0.0.1',
    maxCodesPerClientPerHour: 100_000,
  };
}
