import { useEffect } from 'react';

import { insertCalculations } from '@/db/calculationRepository';
import { selectCalculations } from '@/db/calculationRows';
import type { Database } from '@/db/database';
import { saveProfile } from '@/db/profileRepository';
import { isNotDeleted } from '@/db/recordSql';
import { calculations } from '@/db/schema';
import { updateSettings } from '@/db/settingsRepository';
import { loadStoredValues, saveStoredValue } from '@/db/storedValueRepository';
import { saveStructure } from '@/db/structureRepository';
import type { Calculation } from '@/logic/records/calculation';
import type { CostStructure } from '@/logic/records/costStructure';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import type { Settings } from '@/logic/settings';
import { useDatabase } from '@/state/appContext';

import { setWriteFailing } from '../browser/sqlConnection';

export interface Seed {
  settings?: Partial<Settings>;
  profiles?: PlatformProfile[];
  structures?: CostStructure[];
  calculations?: Calculation[];
  storedValues?: Record<string, unknown>;
}

async function seedDatabase(database: Database, seed: Seed): Promise<void> {
  for (const [index, profile] of (seed.profiles ?? []).entries()) {
    await saveProfile(database, profile, profile.createdAt + index);
  }
  for (const [index, structure] of (seed.structures ?? []).entries()) {
    await saveStructure(database, structure, structure.createdAt + index);
  }
  await insertCalculations(database, seed.calculations ?? []);
  for (const [key, value] of Object.entries(seed.storedValues ?? {})) {
    await saveStoredValue(database, { key, defaultValue: value }, value);
  }
  await updateSettings(database, { isOnboarded: true, ...seed.settings });
}

function createTestApi(database: Database) {
  return {
    seedDatabase: (seed: Seed) => seedDatabase(database, seed),
    listCalculations: () =>
      database.read((session) =>
        selectCalculations(session, { where: isNotDeleted(calculations) }),
      ),
    loadStoredValues: () => loadStoredValues(database),
    setWriteFailing,
  };
}

declare global {
  interface Window {
    sobraTestApi: ReturnType<typeof createTestApi>;
  }
}

/** Lets browser tests and benchmarks arrange and inspect the local database. */
export function useTestApi(): void {
  const database = useDatabase();
  useEffect(() => {
    window.sobraTestApi = createTestApi(database);
  }, [database]);
}
