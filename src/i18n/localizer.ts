import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { i18n, TFunction } from 'i18next';

import { parseLocalDay } from '@/logic/dateRange';
import type { Currency } from '@/logic/money/currency';
import {
  formatAmount,
  formatDecimal,
  formatMoney,
  formatPlainNumber,
  formatWeight,
  type DecimalMark,
} from '@/logic/money/formatNumber';
import type { Language } from '@/logic/records/enums';

import { createI18n } from './createI18n';
import { memoizeMessages } from './memoizeMessages';

const DATE_LOCALES = { 'pt-BR': ptBR, es, en: enUS };

/** Text, numbers and dates in one language. Free of React, so that reports can use it too. */
export interface Localizer {
  i18n: i18n;
  t: TFunction;
  language: Language;
  decimalMark: DecimalMark;
  formatMoney: (cents: number, currency: Currency) => string;
  /** With a plus sign for a positive difference. */
  formatMoneyChange: (cents: number, currency: Currency) => string;
  /** Without the currency symbol. */
  formatAmount: (cents: number, currency: Currency) => string;
  /** A typed percentage, without trailing zeros: "12.5%". */
  formatPct: (pct: number) => string;
  /** A computed margin or markup. Screens use one decimal and reports use two. */
  formatMargin: (pct: number, decimalCount?: number) => string;
  formatCount: (count: number) => string;
  formatNumber: (value: number) => string;
  formatWeight: (grams: number) => string;
  /** `time` is a timestamp or a YYYY-MM-DD day. `pattern` is a date-fns pattern. */
  formatDate: (time: number | string, pattern?: string) => string;
}

export function createLocalizer(language: Language, decimalMark: DecimalMark): Localizer {
  const formatCount = (count: number) => formatDecimal(count, 0, decimalMark);
  const i18n = createI18n(language, formatCount);
  return {
    i18n,
    t: memoizeMessages(i18n.t),
    language,
    decimalMark,
    formatMoney: (cents, currency) => formatMoney(cents, currency, decimalMark),
    formatMoneyChange: (cents, currency) =>
      (cents > 0 ? '+' : '') + formatMoney(cents, currency, decimalMark),
    formatAmount: (cents, currency) => formatAmount(cents, currency, decimalMark),
    formatPct: (pct) => `${formatPlainNumber(pct, decimalMark)}%`,
    formatMargin: (pct, decimalCount = 1) => `${formatDecimal(pct, decimalCount, decimalMark)}%`,
    formatCount,
    formatNumber: (value) => formatPlainNumber(value, decimalMark),
    formatWeight: (grams) => formatWeight(grams, decimalMark),
    formatDate: (time, pattern = 'PP') =>
      format(typeof time === 'string' ? parseLocalDay(time) : time, pattern, {
        locale: DATE_LOCALES[language],
      }),
  };
}
