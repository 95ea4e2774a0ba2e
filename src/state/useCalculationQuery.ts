import { useQuery } from '@tanstack/react-query';

import { findCalculation } from '@/db/calculationRepository';

import { useDatabase } from './appContext';

/** `id` is a route parameter. The data is null unless it names a saved calculation. */
export function useCalculationQuery(id: string | string[] | undefined) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['calculations', 'calculation', id],
    queryFn: () => (typeof id === 'string' ? findCalculation(database, id) : null),
  });
}
