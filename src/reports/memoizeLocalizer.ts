import type { Localizer } from '@/i18n/localizer';
import { memoize } from '@/logic/collections';
import { toLocalDay } from '@/logic/dateRange';

/** A report repeats its days on many rows, and formatting one costs more than a row. */
export function memoizeLocalizer(localizer: Localizer): Localizer {
  const formatDay = memoize((day: string) => localizer.formatDate(day));
  return {
    ...localizer,
    formatDate(time, pattern) {
      if (pattern !== undefined) return localizer.formatDate(time, pattern);
      return formatDay(typeof time === 'string' ? time : toLocalDay(time));
    },
  };
}
