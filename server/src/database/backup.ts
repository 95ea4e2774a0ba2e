import { existsSync, renameSync, rmSync } from 'node:fs';

import SqliteDatabase from 'better-sqlite3';

import type { Database } from './database';

/** Opens an existing file without migrating it. */
function withDatabaseFile<Value>(
  filePath: string,
  operation: (database: Database) => Value,
): Value {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist`);
  const database = new SqliteDatabase(filePath);
  try {
    return operation(database);
  } finally {
    database.close();
  }
}

function copyDatabase(sourcePath: string, copyPath: string): void {
  withDatabaseFile(sourcePath, (source) => {
    const hasSchema = source.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'runs'").get();
    if (!hasSchema) throw new Error(`${sourcePath} is not a Sobra server database`);
    source.prepare('VACUUM INTO ?').run(copyPath);
  });
  withDatabaseFile(copyPath, (copy) => {
    const integrity = copy.pragma('quick_check', { simple: true });
    if (integrity !== 'ok') throw new Error(`${sourcePath} is corrupt: ${integrity}`);
  });
}

/** Replaces `targetPath` only once a complete, verified copy of `sourcePath` exists. */
function replaceDatabaseFile(sourcePath: string, targetPath: string): void {
  const partialPath = `${targetPath}.partial`;
  rmSync(partialPath, { force: true });
  try {
    copyDatabase(sourcePath, partialPath);
    // SQLite would apply a leftover write-ahead log to the new file.
    for (const suffix of ['-wal', '-shm']) rmSync(targetPath + suffix, { force: true });
    renameSync(partialPath, targetPath);
  } finally {
    rmSync(partialPath, { force: true });
  }
}

/** Leaving WAL mode needs an exclusive lock, which any other open connection prevents. */
function isDatabaseInUse(databasePath: string): boolean {
  try {
    withDatabaseFile(databasePath, (database) => {
      database.pragma('busy_timeout = 0');
      database.pragma('journal_mode = DELETE');
    });
    return false;
  } catch (error) {
    // Any other error means a missing or corrupt file, which a restore replaces.
    return error instanceof SqliteDatabase.SqliteError && error.code.startsWith('SQLITE_BUSY');
  }
}

/** Safe while the server runs: the copy comes from one read transaction. */
export function createBackup(databasePath: string, backupPath: string): void {
  if (existsSync(backupPath)) throw new Error(`${backupPath} already exists`);
  replaceDatabaseFile(databasePath, backupPath);
}

export function restoreBackup(databasePath: string, backupPath: string): void {
  if (isDatabaseInUse(databasePath)) {
    throw new Error(`${databasePath} is in use. Stop the server before a restore.`);
  }
  replaceDatabaseFile(backupPath, databasePath);
}
