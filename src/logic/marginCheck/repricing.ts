import type { PriceEntry } from '../catalog/priceEntry';
import { findPriceTrap, type PriceTrap } from '../pricing/profitCurve';
import { createQuote } from '../pricing/quote';
import type { PriceSuggestion } from '../pricing/suggestPrice';
import type { Rounding } from '../records/enums';

import type { FallenPrice } from './checkPrice';

interface RepricingOptions {
  /** Today's setting, as in the calculator, and not the ending of the saved price. */
  rounding: Rounding;
  isLowerPriceChosen: boolean;
}

interface Repricing {
  suggestion: PriceSuggestion | null;
  /** The price that restores the target, or null when none does. */
  newPrice: number | null;
  /** Set when a price below the saved one earns more today. */
  trap: PriceTrap | null;
}

/** Solved on demand, because the check itself has to be quick for thousands of prices. */
export function getRepricing(
  { saved, source, inputs, isRepriceable }: FallenPrice,
  { rounding, isLowerPriceChosen }: RepricingOptions,
): Repricing {
  const quote = createQuote(source.snapshot, { ...inputs, rounding }, saved.resultPrice);
  if (quote.status !== 'priced') throw new Error(`fallen price has no quote: ${quote.status}`);
  const suggestion = isRepriceable ? quote.suggestion : null;
  const lowerPrice = isLowerPriceChosen ? suggestion?.lowerPrice : null;
  return {
    suggestion,
    newPrice: lowerPrice?.price ?? suggestion?.price ?? null,
    trap: findPriceTrap(quote.model, saved.resultPrice),
  };
}

export function toRepricedEntry(fallenPrice: FallenPrice, options: RepricingOptions): PriceEntry {
  const { saved, source, inputs } = fallenPrice;
  return {
    productName: saved.productName,
    source,
    inputs: { ...inputs, rounding: options.rounding },
    price: options.isLowerPriceChosen ? getRepricing(fallenPrice, options).newPrice : null,
  };
}

/** A new price must be later than the one that it replaces, even if this device's clock is behind. */
export function getRepricingTime(prices: readonly FallenPrice[], now: number): number {
  return prices.reduce((time, { saved }) => Math.max(time, saved.createdAt + 1), now);
}
