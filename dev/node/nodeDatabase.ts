import BetterSqlite3 from 'better-sqlite3';

import { openDatabase, type Database } from '@/db/database';
import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

/** Lets tests and benchmarks run the app's repositories on better-sqlite3. */
export function openNodeConnection(filePath = ':memory:'): SqlConnection {
  const sqlite = new BetterSqlite3(filePath);
  return {
    async executeScript(script) {
      sqlite.exec(script);
    },
    async queryRows(statement, parameters) {
      const prepared = sqlite.prepare<SqlValue[], SqlValue[]>(statement);
      if (prepared.reader) return prepared.raw().all(...parameters);
      prepared.run(...parameters);
      return [];
    },
  };
}

export function openNodeDatabase(filePath?: string): Promise<Database> {
  return openDatabase(openNodeConnection(filePath));
}
