import { createContext, use, type Context } from 'react';

import type { Database } from '@/db/database';
import type { Localizer } from '@/i18n/localizer';
import type { Settings } from '@/logic/settings';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const LocalizerContext = createContext<Localizer | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('context has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}

export function useLocalizer(): Localizer {
  return useRequiredContext(LocalizerContext);
}
