import { SETTINGS_VALUE, updateSettings } from '@/db/settingsRepository';
import type { Settings } from '@/logic/settings';

import { useDatabase } from './appContext';
import { useStoredValue } from './useStoredValue';
import { useWriteFailureHandler } from './useWriteAction';

export function useSettings(): Settings {
  return useStoredValue(SETTINGS_VALUE);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  const handleWriteFailure = useWriteFailureHandler();
  return (changes) => {
    updateSettings(database, changes).catch(handleWriteFailure);
  };
}
