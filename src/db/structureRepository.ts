import { eq, getTableColumns } from 'drizzle-orm';

import type { CostStructure } from '@/logic/records/costStructure';

import type { Database } from './database';
import { getCreationStamp, getEditStamp, isNotDeleted } from './recordSql';
import { structures } from './schema';

export type StructureContent = Omit<CostStructure, 'createdAt' | 'updatedAt' | 'deleted'>;

const { unsent, ...structureColumns } = getTableColumns(structures);

/** Returns the structures of every currency, oldest first. */
export function listStructures(database: Database): Promise<CostStructure[]> {
  return database.read((session) =>
    session
      .select(structureColumns)
      .from(structures)
      .where(isNotDeleted(structures))
      .orderBy(structures.createdAt, structures.id),
  );
}

/** Inserts `content`, or updates and restores the structure that has its id. */
export async function saveStructure(
  database: Database,
  content: StructureContent,
  now: number,
): Promise<void> {
  await database.write({ tables: ['structures'] }, (session) =>
    session
      .insert(structures)
      .values({ ...content, ...getCreationStamp(now) })
      .onConflictDoUpdate({
        target: structures.id,
        set: { ...content, deleted: false, ...getEditStamp(structures, now) },
      }),
  );
}

export async function deleteStructure(database: Database, id: string, now: number): Promise<void> {
  await database.write({ tables: ['structures'] }, (session) =>
    session
      .update(structures)
      .set({ deleted: true, ...getEditStamp(structures, now) })
      .where(eq(structures.id, id)),
  );
}
