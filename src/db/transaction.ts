import type { SqlConnection } from '@/services/sqlConnection';

export async function runTransaction<Value>(
  connection: SqlConnection,
  operation: () => Promise<Value>,
): Promise<Value> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const value = await operation();
    await connection.executeScript('COMMIT');
    return value;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
