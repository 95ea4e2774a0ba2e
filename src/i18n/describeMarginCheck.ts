import type { ProductCounts } from '@/logic/marginCheck/findings';

import type { Localizer } from './localizer';

/** For example "12 products are under target, 3 lose money". */
export function describeProductCounts(counts: ProductCounts, { t }: Localizer): string {
  return (['underTarget', 'losingMoney', 'uncheckable'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`catalog.marginCheck.${kind}`, { count: counts[kind] }))
    .join(', ');
}
