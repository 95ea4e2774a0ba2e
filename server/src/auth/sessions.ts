import { createHash, randomBytes } from 'node:crypto';

import type { Database } from '../database/database';
import { DAY_MS, HOUR_MS, type Clock } from '../time';

const TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `last_used_at` has this precision, which saves a disk write on most requests. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export interface SessionStore {
  /** Returns the new session's token. */
  createSession(accountId: string): string;
  /** Restarts the idle timeout and returns the account id, or undefined for an invalid token. */
  renewSession(token: string): string | undefined;
  deleteSession(token: string): void;
  belongsToDeletedAccount(token: string): boolean;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function createSessionStore(database: Database, getNow: Clock): SessionStore {
  const insertSession = database.prepare(
    'INSERT INTO sessions (token_hash, account_id, last_used_at) VALUES (?, ?, ?)',
  );
  const selectSession = database.prepare<[string], { accountId: string; lastUsedAt: number }>(
    'SELECT account_id AS accountId, last_used_at AS lastUsedAt FROM sessions WHERE token_hash = ?',
  );
  const updateLastUsedAt = database.prepare(
    'UPDATE sessions SET last_used_at = ? WHERE token_hash = ?',
  );
  const deleteSession = database.prepare('DELETE FROM sessions WHERE token_hash = ?');
  const selectDeletedSession = database.prepare(
    'SELECT 1 FROM deleted_sessions WHERE token_hash = ?',
  );

  return {
    createSession(accountId) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      insertSession.run(hashToken(token), accountId, getNow());
      return token;
    },
    renewSession(token) {
      const tokenHash = hashToken(token);
      const session = selectSession.get(tokenHash);
      if (!session) return undefined;

      const now = getNow();
      const idleMs = now - session.lastUsedAt;
      if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return undefined;
      if (idleMs >= RENEWAL_INTERVAL_MS) updateLastUsedAt.run(now, tokenHash);
      return session.accountId;
    },
    deleteSession(token) {
      deleteSession.run(hashToken(token));
    },
    belongsToDeletedAccount: (token) => selectDeletedSession.get(hashToken(token)) !== undefined,
  };
}

export function purgeSessions(database: Database, now: number): void {
  database
    .prepare('DELETE FROM sessions WHERE last_used_at <= ?')
    .run(now - SESSION_IDLE_TIMEOUT_MS);
}
