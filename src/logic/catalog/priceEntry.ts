import { createQuote } from '../pricing/quote';
import { createCalculation } from '../pricing/savedCalculation';
import type { Calculation, SaleInputs } from '../records/calculation';
import type { FeeSource } from '../records/feeSource';

/** One price of an import or a repricing, before it is saved. */
export interface PriceEntry {
  productName: string;
  source: FeeSource;
  inputs: SaleInputs;
  /** Null is the suggested price. */
  price: number | null;
}

export function toCalculation(
  { productName, source, inputs, price }: PriceEntry,
  id: string,
  createdAt: number,
): Calculation {
  const quote = createQuote(source.snapshot, inputs, price);
  if (quote.status !== 'priced') throw new Error(`entry has no price: ${quote.status}`);
  const manualPrice = price === quote.suggestion?.price ? null : price;
  return createCalculation({
    id,
    createdAt,
    productName,
    source,
    quote: { ...quote, manualPrice },
  });
}
