import { eq, getTableColumns } from 'drizzle-orm';

import type { PlatformProfile } from '@/logic/records/platformProfile';

import type { Database } from './database';
import { getCreationStamp, getEditStamp, isNotDeleted } from './recordSql';
import { profiles } from './schema';

export type ProfileContent = Omit<PlatformProfile, 'createdAt' | 'updatedAt' | 'deleted'>;

const { unsent, ...profileColumns } = getTableColumns(profiles);

/** Returns the profiles of every currency, oldest first. */
export function listProfiles(database: Database): Promise<PlatformProfile[]> {
  return database.read((session) =>
    session
      .select(profileColumns)
      .from(profiles)
      .where(isNotDeleted(profiles))
      .orderBy(profiles.createdAt, profiles.id),
  );
}

/** Inserts `content`, or updates and restores the profile that has its id. */
export async function saveProfile(
  database: Database,
  content: ProfileContent,
  now: number,
): Promise<void> {
  await database.write({ tables: ['profiles'] }, (session) =>
    session
      .insert(profiles)
      .values({ ...content, ...getCreationStamp(now) })
      .onConflictDoUpdate({
        target: profiles.id,
        set: { ...content, deleted: false, ...getEditStamp(profiles, now) },
      }),
  );
}

export async function deleteProfile(database: Database, id: string, now: number): Promise<void> {
  await database.write({ tables: ['profiles'] }, (session) =>
    session
      .update(profiles)
      .set({ deleted: true, ...getEditStamp(profiles, now) })
      .where(eq(profiles.id, id)),
  );
}
