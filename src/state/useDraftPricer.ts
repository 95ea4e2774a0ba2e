import { useMemo } from 'react';

import type { CalculatorDraft } from '@/logic/calculator/draft';
import { parseDraft, type DraftErrors } from '@/logic/calculator/parseDraft';
import { createQuote, type Quote } from '@/logic/pricing/quote';
import type { SaleInputs } from '@/logic/records/calculation';
import { requiresWeight, type FeeSource } from '@/logic/records/feeSource';
import type { Result } from '@/logic/result';

import { useDraftSource, useParsingContext, type ParsingContext } from './useDraftInputs';

export interface DraftQuote {
  source: FeeSource;
  inputs: Result<SaleInputs, DraftErrors>;
  /** Null while `inputs` has errors. */
  quote: Quote | null;
}

/** A selector for `useDraftSelector`. */
export type DraftPricer = (draft: CalculatorDraft) => DraftQuote;

function createDraftPricer(source: FeeSource, context: ParsingContext): DraftPricer {
  const quotesByDraft = new WeakMap<CalculatorDraft, DraftQuote>();
  const isWeightUsed = requiresWeight(source.snapshot);
  return (draft) => {
    const cachedQuote = quotesByDraft.get(draft);
    if (cachedQuote) return cachedQuote;

    const inputs = parseDraft(draft, { ...context, isWeightUsed });
    const quote = inputs.ok ? createQuote(source.snapshot, inputs.value) : null;
    const draftQuote = { source, inputs, quote };
    quotesByDraft.set(draft, draftQuote);
    return draftQuote;
  };
}

/** The pricer prices each draft once, however many components select from it. */
export function useDraftPricer(): DraftPricer {
  const source = useDraftSource();
  const context = useParsingContext();
  return useMemo(() => createDraftPricer(source, context), [source, context]);
}
