import { appendFileSync, readFileSync } from 'node:fs';

/** The ids of deleted accounts. It is outside the database, so that a restore does not undo it. */
export interface DeletionLog {
  appendAccountId(accountId: string): void;
  listAccountIds(): string[];
}

/** Opens the log beside the database file, and creates it if it is missing. */
export function openDeletionLog(databasePath: string): DeletionLog {
  const logPath = `${databasePath}.deletions`;
  appendFileSync(logPath, '');
  return {
    // The newline comes first, so that a line cut off by a crash cannot corrupt the next one.
    appendAccountId: (accountId) => appendFileSync(logPath, `\n${accountId}`, { flush: true }),
    listAccountIds: () => readFileSync(logPath, 'utf8').match(/\S+/g) ?? [],
  };
}
