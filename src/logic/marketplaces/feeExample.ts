import type { SaleCurrency } from '../money/currency';
import { BREAK_EVEN_TARGET } from '../pricing/profitCurve';
import { createQuote, type Quote } from '../pricing/quote';
import type { FeeSchedule } from '../records/platformProfile';
import { OPTIONAL_INPUT_DEFAULTS } from '../records/saleInputDefaults';

interface ExampleSale {
  currency: SaleCurrency;
  price: number;
  weightGrams: number | null;
}

/** Only the quote's platform lines and payout are meaningful: the product has a nominal cost. */
export function createExampleQuote(
  fees: FeeSchedule,
  { currency, price, weightGrams }: ExampleSale,
): Quote {
  return createQuote(
    { type: 'platform', name: 'example', badgeColor: 'blue', fees },
    {
      ...OPTIONAL_INPUT_DEFAULTS,
      currency,
      weightGrams,
      productCost: 1,
      target: BREAK_EVEN_TARGET,
      rounding: 'none',
    },
    price,
  );
}
