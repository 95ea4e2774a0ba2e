import type { TFunction } from 'i18next';

const MAX_CACHED_MESSAGES = 2000;

/** i18next resolves a key anew on each call, which adds up in a keystroke or a report. */
export function memoizeMessages(t: TFunction): TFunction {
  const messages = new Map<unknown, unknown>();
  return new Proxy(t, {
    apply(_target, _receiver, parameters: Parameters<TFunction>) {
      const [key, options] = parameters;
      const cacheKey = options === undefined ? key : JSON.stringify(parameters);
      if (messages.size >= MAX_CACHED_MESSAGES) messages.clear();
      if (!messages.has(cacheKey)) messages.set(cacheKey, t(...parameters));
      return messages.get(cacheKey);
    },
  });
}
