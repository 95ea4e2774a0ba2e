import { useQuery } from '@tanstack/react-query';

import type { StoreProduct } from '@/logic/premium/plans';
import { reportError } from '@/services/crashReporter';
import { useServices } from '@/state/appContext';

interface StoreProducts {
  /** Empty while loading, and when the store is unavailable. */
  products: StoreProduct[];
  isLoading: boolean;
  reloadProducts: () => void;
}

export function useStoreProducts(): StoreProducts {
  const { billing, crashReporter } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () =>
      billing.getProducts().catch((error: unknown) => {
        reportError(crashReporter, 'billing', error);
        return [];
      }),
  });
  return { products: data ?? [], isLoading: isFetching, reloadProducts: () => void refetch() };
}
