import { deleteChallenges } from '../auth/challenges';
import { truncateWriteAheadLog, type Database } from '../database/database';

import type { DeletionLog } from './deletionLog';

interface DeletionOptions {
  database: Database;
  deletionLog: DeletionLog;
}

function eraseAccounts(database: Database, accountIds: readonly string[]): void {
  const copyTokenHashes = database.prepare(
    'INSERT INTO deleted_sessions SELECT token_hash FROM sessions WHERE account_id = ?',
  );
  // Cascades to the account's sessions and records.
  const deleteAccountRow = database
    .prepare<[string], string>('DELETE FROM accounts WHERE id = ? RETURNING email')
    .pluck();

  database.transaction(() => {
    for (const accountId of accountIds) {
      copyTokenHashes.run(accountId);
      const email = deleteAccountRow.get(accountId);
      if (email !== undefined) deleteChallenges(database, email);
    }
  })();
  truncateWriteAheadLog(database);
}

export function deleteAccount({ database, deletionLog }: DeletionOptions, accountId: string): void {
  // Logged first: after a crash between the two steps, the next start completes the deletion.
  deletionLog.appendAccountId(accountId);
  eraseAccounts(database, [accountId]);
}

/** Erases the deleted accounts that a restored backup still contains. */
export function replayDeletions({ database, deletionLog }: DeletionOptions): void {
  eraseAccounts(database, deletionLog.listAccountIds());
}
