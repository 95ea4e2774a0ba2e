export type SqlValue = string | number | null;

/** One open SQLite file. Callers must not overlap calls. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  queryRows(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** Another instance of the app has the database file open. */
export class DatabaseLockedError extends Error {}
