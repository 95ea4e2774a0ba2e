import type { SaleCurrency } from '@/logic/money/currency';
import type { DecimalMark } from '@/logic/money/formatNumber';
import { LANGUAGES, type Language } from '@/logic/records/enums';

interface DeviceLocale {
  languageCode: string | null;
  decimalSeparator: string | null;
}

const SPANISH_DECIMAL_POINT_CURRENCIES: readonly SaleCurrency[] = ['MXN', 'PEN', 'USD'];

function toLanguage({ languageCode }: DeviceLocale): Language | undefined {
  return LANGUAGES.find((language) => language.slice(0, 2) === languageCode);
}

export function resolveLanguage(
  chosenLanguage: Language | null,
  deviceLocales: readonly DeviceLocale[],
): Language {
  return chosenLanguage ?? deviceLocales.map(toLanguage).find(Boolean) ?? 'en';
}

/** Uses the device's decimal mark if the device has `language`, else that language's usual mark. */
export function resolveDecimalMark(
  language: Language,
  currency: SaleCurrency,
  deviceLocales: readonly DeviceLocale[],
): DecimalMark {
  const deviceMark = deviceLocales.find(
    (locale) => toLanguage(locale) === language,
  )?.decimalSeparator;
  if (deviceMark === ',' || deviceMark === '.') return deviceMark;
  if (language === 'es') return SPANISH_DECIMAL_POINT_CURRENCIES.includes(currency) ? '.' : ',';
  return language === 'en' ? '.' : ',';
}
