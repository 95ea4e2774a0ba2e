import type { SaleCurrency } from '../money/currency';
import { createQuote, type Quote } from '../pricing/quote';
import type { CostLine } from '../records/costStructure';
import type { Rounding } from '../records/enums';
import { OPTIONAL_INPUT_DEFAULTS } from '../records/saleInputDefaults';

import { getExampleAmount } from './starters';

/** The product on which a structure is previewed. */
export interface SampleSale {
  currency: SaleCurrency;
  rounding: Rounding;
  productCost: number;
  marginPct: number;
}

export function createSampleSale(currency: SaleCurrency, rounding: Rounding): SampleSale {
  return { currency, rounding, productCost: getExampleAmount(40, currency), marginPct: 30 };
}

export function createSampleQuote(lines: CostLine[], { marginPct, ...sale }: SampleSale): Quote {
  return createQuote(
    { type: 'custom', name: 'sample', badgeColor: 'teal', lines },
    { ...OPTIONAL_INPUT_DEFAULTS, ...sale, target: { kind: 'margin', value: marginPct } },
  );
}
