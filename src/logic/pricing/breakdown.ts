import { applyRate } from '../money/integerMath';

import { getGoodsCost, getMarkupBase, isPlatformCharge, type Charge } from './charges';
import { findSegment, listCharges, type PricingModel } from './pricingModel';

export interface BreakdownLine {
  charge: Charge;
  amount: number;
}

/** `platformFees` + `sellerCosts` + `profit` = `price`, exactly. */
export interface Breakdown {
  price: number;
  platformLines: BreakdownLine[];
  sellerLines: BreakdownLine[];
  platformFees: number;
  sellerCosts: number;
  payout: number;
  profit: number;
  /** Unrounded, so that each display rounds only once. */
  netMarginPct: number;
  markupPct: number;
}

function getChargeAmount(model: PricingModel, charge: Charge, price: number): number {
  switch (charge.basis) {
    case 'fixed':
      return charge.value;
    case 'pctOfPrice':
      return applyRate(price, charge.value, model.step);
    case 'pctOfCost':
      return applyRate(getGoodsCost(model.inputs), charge.value, model.step);
  }
}

export function sumLines(lines: readonly BreakdownLine[]): number {
  return lines.reduce((sum, line) => sum + line.amount, 0);
}

/** Requires `price` > 0. */
export function getBreakdown(model: PricingModel, price: number): Breakdown {
  const platformLines: BreakdownLine[] = [];
  const sellerLines: BreakdownLine[] = [];
  for (const charge of listCharges(model, findSegment(model, price))) {
    const lines = isPlatformCharge(charge.kind) ? platformLines : sellerLines;
    lines.push({ charge, amount: getChargeAmount(model, charge, price) });
  }

  const platformFees = sumLines(platformLines);
  const sellerCosts = sumLines(sellerLines);
  const payout = price - platformFees;
  const profit = payout - sellerCosts;
  return {
    price,
    platformLines,
    sellerLines,
    platformFees,
    sellerCosts,
    payout,
    profit,
    netMarginPct: (profit * 100) / price,
    markupPct: (profit * 100) / getMarkupBase(model.inputs),
  };
}
