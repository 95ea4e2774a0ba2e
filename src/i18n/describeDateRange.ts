import type { DateRange } from '@/logic/dateRange';

import type { Localizer } from './localizer';

/** A null `range` means all dates. */
export function describeDateRange(range: DateRange | null, { t, formatDate }: Localizer): string {
  if (range === null) return t('common.dates.all');
  if (range.firstDay === range.lastDay) return formatDate(range.firstDay);
  return `${formatDate(range.firstDay)} – ${formatDate(range.lastDay)}`;
}
