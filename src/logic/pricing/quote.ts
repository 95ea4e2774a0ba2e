import type { SaleInputs, SourceSnapshot } from '../records/calculation';

import { getBreakdown, type Breakdown } from './breakdown';
import { createPricingModel, type PricingModel } from './pricingModel';
import { suggestPrice, type PriceSuggestion } from './suggestPrice';
import type { WeightProblem } from './weight';

export interface PricedQuote {
  status: 'priced';
  model: PricingModel;
  /** Null when no price reaches the target and `breakdown` is for `manualPrice`. */
  suggestion: PriceSuggestion | null;
  manualPrice: number | null;
  breakdown: Breakdown;
}

export type UnpricedQuote = WeightProblem | { status: 'impossible'; model: PricingModel };

export type Quote = PricedQuote | UnpricedQuote;

/** The engine's entry point. The breakdown is for `manualPrice` if set, else the suggestion. */
export function createQuote(
  source: SourceSnapshot,
  inputs: SaleInputs,
  manualPrice: number | null = null,
): Quote {
  const modelResult = createPricingModel(source, inputs);
  if (!modelResult.ok) return modelResult.error;

  const model = modelResult.value;
  const suggestion = suggestPrice(model);
  const price = manualPrice ?? suggestion?.price;
  if (price === undefined) return { status: 'impossible', model };
  return {
    status: 'priced',
    model,
    suggestion,
    manualPrice,
    breakdown: getBreakdown(model, price),
  };
}

/** Moves the breakdown of `quote` to `manualPrice` without solving again. */
export function repriceQuote(quote: Quote, manualPrice: number): Quote {
  if (quote.status !== 'priced' && quote.status !== 'impossible') return quote;
  const { model } = quote;
  const suggestion = quote.status === 'priced' ? quote.suggestion : null;
  return {
    status: 'priced',
    model,
    suggestion,
    manualPrice,
    breakdown: getBreakdown(model, manualPrice),
  };
}
