import { useEffect, useState } from 'react';

import type { CatalogProduct } from '@/logic/catalog/parseCatalog';
import {
  priceCatalog,
  type PricedProduct,
  type PricingOptions,
} from '@/logic/catalog/priceCatalog';
import { createProgressReporter } from '@/reports/progress';
import { reportError } from '@/services/crashReporter';
import { useServices } from '@/state/appContext';

type PricingState =
  | { status: 'running'; fraction: number }
  | { status: 'failed' }
  | { status: 'done'; pricedProducts: PricedProduct[] };

/** Prices `products` in short slices, so that the screen stays responsive. */
export function usePricedCatalog(
  products: readonly CatalogProduct[],
  options: PricingOptions,
): PricingState {
  const { crashReporter } = useServices();
  const [state, setState] = useState<PricingState>({ status: 'running', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const reportProgress = createProgressReporter(controller.signal, (fraction) =>
      setState({ status: 'running', fraction }),
    );
    priceCatalog(products, options, reportProgress).then(
      (pricedProducts) => setState({ status: 'done', pricedProducts }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        reportError(crashReporter, 'import', error);
        setState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [products, options, crashReporter]);

  return state;
}
