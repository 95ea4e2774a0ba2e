import { sql } from 'drizzle-orm';

import type { Session } from './database';
import type { RecordVersion } from './recordTables';
import { tombstones } from './schema';

export function selectTombstones(session: Session): Promise<RecordVersion[]> {
  return session.select().from(tombstones);
}

export async function upsertTombstones(
  session: Session,
  versions: readonly RecordVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const rowsJson = JSON.stringify(versions.map(({ kind, id, updatedAt }) => [kind, id, updatedAt]));
  await session.run(sql`
    insert or replace into ${tombstones} (kind, id, updated_at)
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${rowsJson})
  `);
}
