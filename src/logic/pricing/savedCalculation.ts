import type { Calculation, SaleInputs } from '../records/calculation';
import type { FeeSource } from '../records/feeSource';

import { getBreakdown, type Breakdown } from './breakdown';
import { createPricingModel } from './pricingModel';
import type { PricedQuote } from './quote';

interface NewCalculation {
  id: string;
  createdAt: number;
  productName: string;
  source: FeeSource;
  quote: PricedQuote;
}

/** Copies only the SaleInputs fields of `inputs`, which can be a whole Calculation. */
export function pickSaleInputs(inputs: SaleInputs): SaleInputs {
  return {
    currency: inputs.currency,
    productCost: inputs.productCost,
    foreignCost: inputs.foreignCost,
    units: inputs.units,
    packagingCost: inputs.packagingCost,
    weightGrams: inputs.weightGrams,
    shippingCost: inputs.shippingCost,
    otherCosts: inputs.otherCosts,
    adsPct: inputs.adsPct,
    affiliatePct: inputs.affiliatePct,
    target: inputs.target,
    rounding: inputs.rounding,
  };
}

export function createCalculation({
  id,
  createdAt,
  productName,
  source,
  quote,
}: NewCalculation): Calculation {
  return {
    id,
    productName,
    sourceType: source.snapshot.type,
    sourceId: source.id,
    sourceSnapshot: source.snapshot,
    suggestedPrice: quote.suggestion?.price ?? null,
    manualPrice: quote.manualPrice,
    resultPrice: quote.breakdown.price,
    profit: quote.breakdown.profit,
    netMarginPct: quote.breakdown.netMarginPct,
    comparisonGroupId: null,
    overweightPlatforms: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...pickSaleInputs(quote.model.inputs),
  };
}

/** Rebuilds the breakdown of `calculation` from its snapshot, never from the current fees. */
export function getSavedBreakdown(calculation: Calculation): Breakdown {
  const model = createPricingModel(calculation.sourceSnapshot, calculation);
  if (!model.ok) throw new Error(`calculation has no valid weightGrams: ${model.error.status}`);
  return getBreakdown(model.value, calculation.resultPrice);
}
