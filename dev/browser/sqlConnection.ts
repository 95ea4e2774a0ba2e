import { create } from 'zustand';

import { DatabaseLockedError, type SqlConnection } from '@/services/sqlConnection';

import { openSqlConnection } from '../../adapters/sqlConnection';

/** Long enough for the previous page to release its lock during a reload. */
const LOCK_TIMEOUT_MS = 1500;

export const useDatabaseFaultStore = create(() => ({ isWriteFailing: false }));

export function setWriteFailing(isWriteFailing: boolean): void {
  useDatabaseFaultStore.setState({ isWriteFailing });
}

let isLockHeld = false;

/** Only one tab can open the file. The browser releases the lock when the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('sobra-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseLockedError('another tab holds the database lock')));
  });
}

/** The real connection, behind a tab lock and the dev panel's write failure switch. */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  if (!isLockHeld) await acquireTabLock();
  const connection = await openSqlConnection();
  return {
    ...connection,
    async executeScript(script) {
      if (script === 'COMMIT' && useDatabaseFaultStore.getState().isWriteFailing) {
        throw new Error('database or disk is full');
      }
      await connection.executeScript(script);
    },
  };
}
