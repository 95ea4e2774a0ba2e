import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

/** Spread onto a percentage input that counts as zero when empty. */
export const PCT_INPUT_PROPS = { suffix: '%', placeholder: '0' };

/** Spread onto a money input that counts as zero when empty. */
export function useMoneyInputProps(currency: Currency): { prefix: string; placeholder: string } {
  const { formatAmount } = useLocalizer();
  return { prefix: CURRENCY_SYMBOLS[currency], placeholder: formatAmount(0, currency) };
}
