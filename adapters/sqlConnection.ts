import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

const DATABASE_FILE_NAME = 'sobra.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (script) => sqlite.execAsync(script),
    async queryRows(statement, parameters) {
      const prepared = await sqlite.prepareAsync(statement);
      try {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await prepared.finalizeAsync();
      }
    },
  };
}
