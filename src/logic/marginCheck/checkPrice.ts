import { MAX_AMOUNT } from '../limits';
import { convertForeignCost, type DatedRate } from '../money/exchange';
import { getBreakdown } from '../pricing/breakdown';
import { findReachingRange } from '../pricing/priceFormula';
import { createPricingModel } from '../pricing/pricingModel';
import { pickSaleInputs } from '../pricing/savedCalculation';
import { isOnTarget } from '../pricing/suggestPrice';
import type { WeightProblem } from '../pricing/weight';
import type { Calculation, SaleInputs } from '../records/calculation';
import type { FeeSource } from '../records/feeSource';

export type SavedPrice = SaleInputs &
  Pick<Calculation, 'id' | 'productName' | 'createdAt' | 'resultPrice' | 'profit' | 'netMarginPct'>;

interface CheckedPrice {
  saved: SavedPrice;
  /** The source with today's fees. */
  source: FeeSource;
}

/** A saved price that earns less than it did, and less than its target. */
export interface FallenPrice extends CheckedPrice {
  status: 'fallen';
  /** The saved inputs at today's exchange rate. */
  inputs: SaleInputs;
  profit: number;
  netMarginPct: number;
  isRepriceable: boolean;
}

/** A saved price whose weight does not fit today's shipping table. */
export interface UncheckablePrice extends CheckedPrice {
  status: WeightProblem['status'];
}

export type Finding = FallenPrice | UncheckablePrice;

/** A rate that is not newer than the saved one, which can be a typed rate, changes nothing. */
function applyMarketRate(saved: SavedPrice, marketRate: DatedRate | null): SaleInputs {
  const inputs = pickSaleInputs(saved);
  if (!saved.foreignCost || !marketRate || marketRate.date <= saved.foreignCost.rateDate) {
    return inputs;
  }
  const foreignCost = { ...saved.foreignCost, rate: marketRate.rate, rateDate: marketRate.date };
  return { ...inputs, foreignCost, productCost: convertForeignCost(foreignCost, saved.currency) };
}

/** Returns null when `saved` needs no attention. */
export function checkPrice(
  saved: SavedPrice,
  source: FeeSource,
  marketRate: DatedRate | null,
): Finding | null {
  const inputs = applyMarketRate(saved, marketRate);
  const modelResult = createPricingModel(source.snapshot, inputs);
  if (!modelResult.ok) return { status: modelResult.error.status, saved, source };

  const model = modelResult.value;
  const { profit, netMarginPct } = getBreakdown(model, saved.resultPrice);
  if (profit >= saved.profit || isOnTarget(model, saved.resultPrice)) return null;

  const isCostValid = inputs.productCost > 0 && inputs.productCost <= MAX_AMOUNT;
  const reachingSegment = model.segments.findLast((segment) =>
    findReachingRange(model, segment, inputs.target),
  );
  const isRepriceable = isCostValid && reachingSegment !== undefined;
  return { status: 'fallen', saved, source, inputs, profit, netMarginPct, isRepriceable };
}
