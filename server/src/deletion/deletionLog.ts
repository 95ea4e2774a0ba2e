import { appendFileSync, readFileSync } from 'node:fs';

/** The ids of deleted accounts. It is outside the database, so that a restore does not undo it. */
export interface DeletionLog {
  appendAccountId(accountId: string): void;
  listAccountIds(): string[];
}

export function getDefaultDeletionLogPath(databasePath: string): string {
  return `${databasePath}.deletions`;
}

/** Creates the file at `logPath` if it is missing. */
export function openDeletionLog(logPath: string): DeletionLog {
  appendFileSync(logPath, '');
  return {
    // The newline comes first, so that a line cut off by a crash cannot corrupt the next one.
    appendAccountId: (accountId) => appendFileSync(logPath, `\n${accountId}`, { flush: true }),
    listAccountIds: () => readFileSync(logPath, 'utf8').match(/\S+/g) ?? [],
  };
}
