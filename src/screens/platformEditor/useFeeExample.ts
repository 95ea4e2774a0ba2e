import { useState } from 'react';

import { combineFields, getVisibleErrors } from '@/logic/fieldErrors';
import { createExampleQuote } from '@/logic/marketplaces/feeExample';
import { getAmountStep, type SaleCurrency } from '@/logic/money/currency';
import { parsePrice, parseWeight } from '@/logic/money/parseField';
import { withDefault } from '@/logic/money/parseNumber';
import type { FeeSchedule } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';

/** 100.00, or 10,000 in a currency without cents. */
const EXAMPLE_PRICE_STEPS = 10_000;

interface FeeExampleOptions {
  /** Null while the form has errors. */
  fees: FeeSchedule | null;
  hasShipping: boolean;
  currency: SaleCurrency;
}

export type FeeExampleState = ReturnType<typeof useFeeExample>;

export function useFeeExample({ fees, hasShipping, currency }: FeeExampleOptions) {
  const { decimalMark, formatAmount } = useLocalizer();
  const [priceText, setPriceText] = useState(
    formatAmount(EXAMPLE_PRICE_STEPS * getAmountStep(currency), currency),
  );
  const [weightText, setWeightText] = useState('500');
  const sale = combineFields({
    price: parsePrice(priceText, currency, decimalMark),
    weightGrams: withDefault(parseWeight(hasShipping ? weightText : '', 'g', decimalMark), null),
  });
  const errors = getVisibleErrors(sale, true);
  return {
    currency,
    priceField: { value: priceText, onChangeText: setPriceText, error: errors.price },
    weightField: hasShipping
      ? { value: weightText, onChangeText: setWeightText, error: errors.weightGrams }
      : null,
    quote: fees && sale.ok ? createExampleQuote(fees, { currency, ...sale.value }) : null,
  };
}
