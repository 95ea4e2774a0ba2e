import { SelectRow } from '@/components/sheets/SelectRow';
import { CURRENCY_SYMBOLS, SALE_CURRENCIES } from '@/logic/money/currency';
import { roundUpToEnding } from '@/logic/pricing/rounding';
import { LANGUAGES, ROUNDINGS, type Language } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';
import { useSettings, useUpdateSettings } from '@/state/useSettings';

const LANGUAGE_NAMES: Record<Language, string> = {
  'pt-BR': 'Português',
  es: 'Español',
  en: 'English',
};

const ROUNDING_KEYS = {
  none: 'none',
  '.90': 'ninety',
  '.99': 'ninetyNine',
  whole: 'whole',
} as const;
const EXAMPLE_PRICE = 6912;

export function CurrencyRow() {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const options = SALE_CURRENCIES.map((code) => ({
    value: code,
    title: t(`common.currencies.${code}`),
    subtitle: `${code} · ${CURRENCY_SYMBOLS[code]}`,
  }));
  return (
    <SelectRow
      icon="cash-outline"
      title={t('settings.currency')}
      options={options}
      value={currency}
      valueText={`${currency} · ${CURRENCY_SYMBOLS[currency]}`}
      onChange={(value) => updateSettings({ currency: value })}
    />
  );
}

export function RoundingRow() {
  const { t, formatAmount, decimalMark } = useLocalizer();
  const { currency, rounding } = useSettings();
  const updateSettings = useUpdateSettings();
  const options = ROUNDINGS.map((value) => ({
    value,
    title: t(`settings.roundings.${ROUNDING_KEYS[value]}`, { mark: decimalMark }),
    subtitle: `${formatAmount(EXAMPLE_PRICE, currency)} → ${formatAmount(roundUpToEnding(EXAMPLE_PRICE, value, currency), currency)}`,
  }));
  return (
    <SelectRow
      icon="pricetag-outline"
      title={t('settings.rounding')}
      options={options}
      value={rounding}
      onChange={(value) => updateSettings({ rounding: value })}
    />
  );
}

export function LanguageRow() {
  const { t, language: resolvedLanguage } = useLocalizer();
  const { language } = useSettings();
  const updateSettings = useUpdateSettings();
  const options = [
    { value: null, title: t('settings.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
  ];
  return (
    <SelectRow<Language | null>
      icon="language-outline"
      title={t('settings.language')}
      options={options}
      value={language}
      valueText={LANGUAGE_NAMES[resolvedLanguage]}
      onChange={(value) => updateSettings({ language: value })}
    />
  );
}
