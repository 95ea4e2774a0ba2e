import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/logic/records/enums';

import { english } from './locales/en';
import { spanish } from './locales/es';
import { portuguese } from './locales/pt-BR';

interface Messages {
  [key: string]: string | Messages;
}

export function getMessages(language: Language): typeof english {
  switch (language) {
    case 'pt-BR':
      return portuguese;
    case 'es':
      return spanish;
    case 'en':
      return english;
  }
}

/**
 * Hermes has no Intl.PluralRules, so i18next picks only "one" or "other" there. Copying "other" to
 * "zero" and "many" gives the same text on runtimes that have the full rules.
 */
function addPluralForms(messages: Messages): Messages {
  const completedMessages: Messages = {};
  for (const [key, message] of Object.entries(messages)) {
    completedMessages[key] = typeof message === 'string' ? message : addPluralForms(message);
    if (key.endsWith('_other')) {
      completedMessages[key.replace(/other$/, 'zero')] ??= message;
      completedMessages[key.replace(/other$/, 'many')] = message;
    }
  }
  return completedMessages;
}

export function createI18n(language: Language, formatCount: (count: number) => string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: addPluralForms(getMessages(language)) } },
    // React escapes text itself, and the PDF report escapes whole messages.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('integer', formatCount);
  return instance;
}
