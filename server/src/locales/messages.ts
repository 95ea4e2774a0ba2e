import type { Language } from '@/logic/records/enums';

import { english } from './en';
import { spanish } from './es';
import { portuguese } from './pt-BR';

export const MESSAGES: Record<Language, typeof english> = {
  'pt-BR': portuguese,
  es: spanish,
  en: english,
};
