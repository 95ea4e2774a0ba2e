import { createQuote, type PricedQuote } from '@/logic/pricing/quote';
import { createCalculation } from '@/logic/pricing/savedCalculation';
import type { Calculation, SaleInputs } from '@/logic/records/calculation';
import type { FeeSource } from '@/logic/records/feeSource';

import type { Random } from './random';

interface SampleEntry {
  productName: string;
  createdAt: number;
  inputs: SaleInputs;
  /** Two or more make a comparison at the first source's suggested price. */
  sources: readonly FeeSource[];
  manualPrice?: number;
}

function createPricedQuote(
  source: FeeSource,
  inputs: SaleInputs,
  manualPrice?: number,
): PricedQuote {
  const quote = createQuote(source.snapshot, inputs, manualPrice);
  if (quote.status !== 'priced') throw new Error(`inputs have no price: ${quote.status}`);
  return quote;
}

/** Prices one History entry with the real engine. */
export function createSampleEntry(
  random: Random,
  { productName, createdAt, inputs, sources, manualPrice }: SampleEntry,
): Calculation[] {
  const comparisonGroupId = sources.length > 1 ? random.nextUuid() : null;
  const [firstSource] = sources;
  const price =
    comparisonGroupId && firstSource
      ? createPricedQuote(firstSource, inputs, manualPrice).breakdown.price
      : manualPrice;

  return sources.map((source) => {
    const quote = createPricedQuote(source, inputs, price);
    const id = random.nextUuid();
    return {
      ...createCalculation({ id, createdAt, productName, source, quote }),
      comparisonGroupId,
    };
  });
}
