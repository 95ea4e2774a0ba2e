import { createQuote } from '../pricing/quote';
import { getSavedBreakdown } from '../pricing/savedCalculation';
import type { Calculation } from '../records/calculation';

/** "repricing" is the part of a price change that keeping the earlier target would have needed. */
type ChangeCause = 'goods' | 'otherCosts' | 'fees' | 'price' | 'repricing' | 'target';

/** One change applied on top of the previous steps. */
export interface ProfitStep {
  cause: ChangeCause;
  before: Calculation;
  after: Calculation;
  profitChange: number;
}

const CAUSE_FIELDS = {
  goods: ['productCost', 'units', 'foreignCost'],
  otherCosts: ['packagingCost', 'shippingCost', 'otherCosts', 'adsPct', 'affiliatePct'],
  // A weight is valid only for the shipping table that it was saved with.
  fees: ['sourceId', 'sourceSnapshot', 'weightGrams'],
  target: ['target', 'resultPrice'],
} as const;

function pickFields(calculation: Calculation, cause: keyof typeof CAUSE_FIELDS) {
  return Object.fromEntries(CAUSE_FIELDS[cause].map((field) => [field, calculation[field]]));
}

/** Returns the price that `later` would have had with the target of `earlier`. */
function getPriceAtEarlierTarget(earlier: Calculation, later: Calculation): number {
  // A typed price does not follow from the target.
  if (later.resultPrice !== later.suggestedPrice) return later.resultPrice;
  const quote = createQuote(later.sourceSnapshot, { ...later, target: earlier.target });
  return quote.status === 'priced' ? quote.breakdown.price : earlier.resultPrice;
}

/**
 * Turns `earlier` into `later` one cause at a time and prices each step, so the changes add up to
 * the difference in profit exactly. Omits steps that change no profit. Requires one currency.
 */
export function listProfitSteps(earlier: Calculation, later: Calculation): ProfitStep[] {
  const resultPrice = getPriceAtEarlierTarget(earlier, later);
  const changes: [ChangeCause, Partial<Calculation>][] = [
    ['goods', pickFields(later, 'goods')],
    ['otherCosts', pickFields(later, 'otherCosts')],
    ['fees', pickFields(later, 'fees')],
    [resultPrice === later.resultPrice ? 'price' : 'repricing', { resultPrice }],
    ['target', pickFields(later, 'target')],
  ];

  const steps: ProfitStep[] = [];
  let before = earlier;
  for (const [cause, fields] of changes) {
    const after = { ...before, ...fields };
    const profitChange = getSavedBreakdown(after).profit - getSavedBreakdown(before).profit;
    if (profitChange !== 0) steps.push({ cause, before, after, profitChange });
    before = after;
  }
  return steps;
}
