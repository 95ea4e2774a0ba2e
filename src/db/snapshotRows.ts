import type { SourceSnapshot } from '@/logic/records/calculation';

import type { Session } from './database';
import { isInList } from './recordSql';
import { sourceSnapshots } from './schema';

export async function selectSnapshots(
  session: Session,
  snapshotIds: readonly number[],
): Promise<Map<number, SourceSnapshot>> {
  const rows = await session
    .select()
    .from(sourceSnapshots)
    .where(isInList(sourceSnapshots.id, [...new Set(snapshotIds)]));
  return new Map(rows.map(({ id, json }) => [id, JSON.parse(json) as SourceSnapshot]));
}

async function upsertSnapshot(session: Session, json: string): Promise<number> {
  // DO NOTHING would return no row for an existing snapshot.
  const { id } = await session
    .insert(sourceSnapshots)
    .values({ json })
    .onConflictDoUpdate({ target: sourceSnapshots.json, set: { json } })
    .returning({ id: sourceSnapshots.id })
    .get();
  return id;
}

/** Stores each distinct snapshot once, and returns the row id of every object in `snapshots`. */
export async function upsertSnapshots(
  session: Session,
  snapshots: readonly SourceSnapshot[],
): Promise<Map<SourceSnapshot, number>> {
  const idByJson = new Map<string, number>();
  const idBySnapshot = new Map<SourceSnapshot, number>();
  for (const snapshot of new Set(snapshots)) {
    const json = JSON.stringify(snapshot);
    const id = idByJson.get(json) ?? (await upsertSnapshot(session, json));
    idByJson.set(json, id);
    idBySnapshot.set(snapshot, id);
  }
  return idBySnapshot;
}
