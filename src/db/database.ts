import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/sqlConnection';

import { migrateDatabase } from './migrate';
import { runTransaction } from './transaction';

/** Valid only inside the `read` or `write` callback that received it. */
export type Session = SqliteRemoteDatabase;

export type TableName = 'profiles' | 'structures' | 'calculations' | 'storedValues';

export interface DatabaseChange {
  tables: readonly TableName[];
  /** True for writes that sync makes, which must not trigger another sync. */
  isFromSync?: boolean;
}

type Operation<Value> = (session: Session) => Promise<Value>;

/** Runs operations one at a time. Awaiting `read` or `write` inside an operation deadlocks. */
export interface Database {
  read<Value>(operation: Operation<Value>): Promise<Value>;
  /** Runs `operation` in one transaction, then passes `change` to the subscribers. */
  write<Value>(change: DatabaseChange, operation: Operation<Value>): Promise<Value>;
  subscribe(listener: (change: DatabaseChange) => void): () => void;
}

/** Replaces DrizzleQueryError, whose message contains the seller's data as parameters. */
class QueryError extends Error {}

/** SQLite's default of 2 MB makes a catalog's insert re-read its index pages many times. */
const PAGE_CACHE_KIB = 32_000;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.executeScript(
    `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );

  const session = drizzle(async (statement, parameters, method) => {
    const rows = await connection.queryRows(statement, parameters);
    // For "get", drizzle expects the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const listeners = new Set<(change: DatabaseChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(task).catch((error: unknown) => {
      throw error instanceof DrizzleQueryError
        ? new QueryError('SQL statement failed', { cause: error.cause })
        : error;
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) => enqueueTask(() => operation(session)),
    async write(change, operation) {
      const value = await enqueueTask(() => runTransaction(connection, () => operation(session)));
      listeners.forEach((listener) => listener(change));
      return value;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
