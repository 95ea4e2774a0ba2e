import { updateSettings } from '@/db/settingsRepository';
import type { Settings } from '@/logic/settings';

import { SettingsContext, useDatabase, useRequiredContext } from './appContext';
import { useWriteFailureHandler } from './useWriteAction';

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  const handleWriteFailure = useWriteFailureHandler();
  return (changes) => {
    updateSettings(database, changes).catch(handleWriteFailure);
  };
}
