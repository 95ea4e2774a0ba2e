import { useSuspenseQuery } from '@tanstack/react-query';

import { pickStoredValue, type StoredValue } from '@/db/storedValueRepository';

import { useDatabase } from './appContext';
import { getStoredValuesQuery } from './startupQueries';

/** Re-renders only when this value changes in the database. */
export function useStoredValue<Value>(definition: StoredValue<Value>): Value {
  const database = useDatabase();
  const { data } = useSuspenseQuery({
    ...getStoredValuesQuery(database),
    select: (values) => pickStoredValue(values, definition),
  });
  return data;
}
