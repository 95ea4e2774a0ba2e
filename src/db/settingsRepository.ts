import { DEFAULT_SETTINGS, type Settings } from '@/logic/settings';

import type { Database } from './database';
import { selectStoredValue, upsertStoredValue, type StoredValue } from './storedValueRepository';

export const SETTINGS_VALUE: StoredValue<Settings> = {
  key: 'settings',
  defaultValue: DEFAULT_SETTINGS,
};

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write({ tables: ['storedValues'] }, async (session) => {
    const settings = await selectStoredValue(session, SETTINGS_VALUE);
    await upsertStoredValue(session, SETTINGS_VALUE, { ...settings, ...changes });
  });
}
