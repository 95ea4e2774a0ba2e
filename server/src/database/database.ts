import SqliteDatabase from 'better-sqlite3';

import { MIGRATIONS } from './migrations';

export type Database = SqliteDatabase.Database;

/** Waiting for a lock blocks every request, so the timeout is short. */
const BUSY_TIMEOUT_MS = 1000;
/** Requests wait for each checkpoint. Half of SQLite's default keeps that pause short. */
const CHECKPOINT_PAGE_COUNT = 500;

export function applyMigrations(database: Database, migrations: readonly string[]): void {
  const version = Number(database.pragma('user_version', { simple: true }));
  if (version > migrations.length) {
    throw new Error(
      `Database schema version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  migrations.slice(version).forEach((sql, index) => {
    database.transaction(() => {
      database.exec(sql);
      database.pragma(`user_version = ${version + index + 1}`);
    })();
  });
}

/** Opens and migrates `source`: a file path, ":memory:" or the result of `database.serialize()`. */
export function openDatabase(source: string | Buffer): Database {
  const database = new SqliteDatabase(source, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // A commit survives a process crash. After a power loss, cursors that are ahead of the database
  // get 409 and their devices resend.
  database.pragma('synchronous = NORMAL');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  applyMigrations(database, MIGRATIONS);
  return database;
}

/**
 * Deleted text stays readable in the write-ahead log until the log is truncated. This has no effect
 * while a backup is reading; the next hourly purge then truncates it.
 */
export function truncateWriteAheadLog(database: Database): void {
  database.pragma('wal_checkpoint(TRUNCATE)');
}

/**
 * Rewrites the database file. When SQLite moves a row between pages, it can leave a stale copy in
 * the unused part of the old page, which `secure_delete` does not clear.
 */
export function compactDatabase(database: Database): void {
  database.exec('VACUUM');
  truncateWriteAheadLog(database);
}
