import type { Currency } from '@/logic/money/currency';
import type { DatedRate } from '@/logic/money/exchange';

export interface RateSource {
  /** Returns the price of one `base` in `quote`. Rejects when the source is unreachable. */
  getRate(base: Currency, quote: Currency): Promise<DatedRate>;
}
