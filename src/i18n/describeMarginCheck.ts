import type { ProductCounts } from '@/logic/marginCheck/findings';

import type { Localizer } from './localizer';

/** For example "12 products are under target, 3 lose money". */
export function describeProductCounts(counts: ProductCounts, { t }: Localizer): string {
  const { underTarget, losingMoney, uncheckable } = counts;
  if (underTarget === 0) return t('catalog.marginCheck.uncheckable', { count: uncheckable });
  const summary = t('catalog.marginCheck.underTarget', { count: underTarget });
  return losingMoney === 0
    ? summary
    : `${summary}, ${t('catalog.marginCheck.losingMoney', { count: losingMoney })}`;
}

/** The line under `describeProductCounts`, with any count that it left out. */
export function describeCheckDetail(counts: ProductCounts, { t }: Localizer): string {
  return counts.underTarget > 0 && counts.uncheckable > 0
    ? t('catalog.marginCheck.uncheckable', { count: counts.uncheckable })
    : t('catalog.marginCheck.basis');
}
