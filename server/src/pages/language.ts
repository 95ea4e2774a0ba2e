import type { Context } from 'hono';
import { languageDetector } from 'hono/language';

import { LANGUAGES, type Language } from '@/logic/records/enums';

const FALLBACK_LANGUAGE = 'en';

export const detectLanguage = languageDetector({
  order: ['querystring', 'header'],
  supportedLanguages: [...LANGUAGES],
  fallbackLanguage: FALLBACK_LANGUAGE,
  convertDetectedLanguage: (tag) => (/^pt\b/i.test(tag) ? 'pt-BR' : tag),
  caches: false,
});

/** Returns the result of the `detectLanguage` middleware. */
export function getLanguage(context: Context): Language {
  return LANGUAGES.find((language) => language === context.get('language')) ?? FALLBACK_LANGUAGE;
}
