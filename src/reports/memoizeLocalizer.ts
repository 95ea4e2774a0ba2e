import type { Localizer } from '@/i18n/localizer';
import { toLocalDay } from '@/logic/dateRange';

import { memoize } from './collections';

function memoizeMessages(t: Localizer['t']): Localizer['t'] {
  const messages = new Map<unknown, unknown>();
  return new Proxy(t, {
    apply(_target, _receiver, parameters: Parameters<Localizer['t']>) {
      const [key, options] = parameters;
      const cacheKey = options === undefined ? key : JSON.stringify(parameters);
      if (!messages.has(cacheKey)) messages.set(cacheKey, t(...parameters));
      return messages.get(cacheKey);
    },
  });
}

/** A report repeats its messages and days on many rows, and formatting them costs more than a row. */
export function memoizeLocalizer(localizer: Localizer): Localizer {
  const formatDay = memoize((day: string) => localizer.formatDate(day));
  return {
    ...localizer,
    t: memoizeMessages(localizer.t),
    formatDate(time, pattern) {
      if (pattern !== undefined) return localizer.formatDate(time, pattern);
      return formatDay(typeof time === 'string' ? time : toLocalDay(time));
    },
  };
}
