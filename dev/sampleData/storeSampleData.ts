import { insertCalculations } from '@/db/calculationRepository';
import type { Database } from '@/db/database';
import { saveProfile } from '@/db/profileRepository';
import type { PlatformProfile } from '@/logic/records/platformProfile';

import { generateCalculationBatches, type LargeHistoryOptions } from './largeHistory';
import { createSampleProfiles } from './sampleProfiles';
import { createSampleShop } from './sampleShop';

// Sample records have fixed ids, so storing a set again replaces it.

async function storeProfiles(
  database: Database,
  profiles: readonly PlatformProfile[],
): Promise<void> {
  for (const profile of profiles) await saveProfile(database, profile, profile.createdAt);
}

export async function storeSampleShop(database: Database, now: number): Promise<void> {
  const { profiles, calculations } = createSampleShop(now);
  await storeProfiles(database, profiles);
  await insertCalculations(database, calculations);
}

export async function storeLargeHistory(
  database: Database,
  options: LargeHistoryOptions,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await storeProfiles(database, createSampleProfiles(options.now));
  let storedCount = 0;
  for (const batch of generateCalculationBatches(options)) {
    await insertCalculations(database, batch);
    storedCount += batch.length;
    onProgress?.(storedCount / options.calculationCount);
  }
}
