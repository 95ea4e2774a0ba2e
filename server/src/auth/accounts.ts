import { randomUUID } from 'node:crypto';

import type { Database } from '../database/database';

export function findAccountId(database: Database, email: string): string | undefined {
  return database
    .prepare<[string], string>('SELECT id FROM accounts WHERE email = ?')
    .pluck()
    .get(email);
}

/** Returns the id of the new account. */
export function createAccount(database: Database, email: string): string {
  const accountId = randomUUID();
  database.prepare('INSERT INTO accounts (id, email) VALUES (?, ?)').run(accountId, email);
  return accountId;
}
