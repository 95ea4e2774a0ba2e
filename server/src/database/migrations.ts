/** Append only. `PRAGMA user_version` holds the number of migrations that a database has applied. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE sessions (
    token_hash TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_used_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX sessions_by_account ON sessions (account_id);

  CREATE TABLE deleted_sessions (token_hash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE challenges (
    id TEXT PRIMARY KEY,
    purpose TEXT NOT NULL,
    email TEXT, -- NULL after a failed delivery
    client_hash TEXT NOT NULL,
    code_hash TEXT, -- NULL once the code is used
    created_at INTEGER NOT NULL,
    wrong_attempt_count INTEGER NOT NULL DEFAULT 0,
    last_wrong_attempt_at INTEGER
  ) STRICT;
  CREATE INDEX challenges_by_email ON challenges (email, created_at);
  CREATE INDEX challenges_by_client ON challenges (client_hash, created_at);

  CREATE TABLE records (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, -- AUTOINCREMENT never reuses a number
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL, -- the device's clock
    deleted_at INTEGER, -- the server's clock; NULL for a live record
    data TEXT -- JSON; NULL once purged
  ) STRICT;
  CREATE UNIQUE INDEX records_by_key ON records (account_id, kind, id);
  CREATE INDEX records_by_sequence ON records (account_id, sequence);
  CREATE INDEX records_to_purge ON records (deleted_at)
    WHERE deleted_at IS NOT NULL AND data IS NOT NULL;

  CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    final_counter INTEGER -- NULL for the current run
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE exchange_rates (
    base TEXT NOT NULL,
    quote TEXT NOT NULL,
    rate REAL NOT NULL,
    date TEXT NOT NULL,
    PRIMARY KEY (base, quote)
  ) STRICT, WITHOUT ROWID;
  `,
];
