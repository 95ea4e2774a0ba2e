import type { DraftErrors } from '@/logic/calculator/parseDraft';
import { createQuote, type Quote } from '@/logic/pricing/quote';
import type { SaleInputs } from '@/logic/records/calculation';
import { requiresWeight, type FeeSource } from '@/logic/records/feeSource';
import type { Result } from '@/logic/result';

import { useDraftInputs, useDraftSource } from './useDraftInputs';

interface DraftQuote {
  source: FeeSource;
  inputs: Result<SaleInputs, DraftErrors>;
  /** Null while `inputs` has errors. */
  quote: Quote | null;
}

export function useDraftQuote(manualPrice: number | null = null): DraftQuote {
  const source = useDraftSource();
  const inputs = useDraftInputs({ isWeightUsed: requiresWeight(source.snapshot) });
  const quote = inputs.ok ? createQuote(source.snapshot, inputs.value, manualPrice) : null;
  return { source, inputs, quote };
}
