import type { SqlConnection } from '@/services/sqlConnection';

import generated from './migrations/migrations';
import { runTransaction } from './transaction';

/** The database was written by a later release than the running one. */
export class DatabaseTooNewError extends Error {}

/** drizzle-kit lists the scripts in order. */
const MIGRATION_SCRIPTS: readonly string[] = Object.values(generated.migrations);

/** Applies each of `scripts` past `PRAGMA user_version`, one transaction per script. */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts = MIGRATION_SCRIPTS,
): Promise<void> {
  const [versionRow] = await connection.queryRows('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > scripts.length) {
    throw new DatabaseTooNewError(`user_version ${version} exceeds ${scripts.length}`);
  }

  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    // A table rebuild would cascade to child rows, and this pragma is a no-op in a transaction.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await runTransaction(connection, () =>
      connection.executeScript(`${script}\n;PRAGMA user_version = ${index + 1}`),
    );
  }
}
