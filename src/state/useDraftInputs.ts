import type { SourceChoice } from '@/logic/calculator/draft';
import { parseDraft, type DraftContext, type DraftErrors } from '@/logic/calculator/parseDraft';
import { toLocalDay } from '@/logic/dateRange';
import type { SaleInputs } from '@/logic/records/calculation';
import { NO_PLATFORM_SOURCE, type FeeSource } from '@/logic/records/feeSource';
import type { Result } from '@/logic/result';

import { useLocalizer } from './appContext';
import { useDraftProperty, useDraftSelector } from './draftStore';
import { useIsPremium } from './premium/useIsPremium';
import { useExchangeRate } from './useExchangeRate';
import { useFeeSources } from './useFeeSources';
import { useNow } from './useNow';
import { useSettings } from './useSettings';

function resolveSource(
  choice: SourceChoice,
  sources: readonly FeeSource[],
  isPremium: boolean,
): FeeSource {
  const defaultSource = sources[0] ?? NO_PLATFORM_SOURCE;
  if (choice.type === 'firstProfile') return defaultSource;
  if (choice.type === 'snapshot') {
    const isLocked = choice.source.snapshot.type === 'custom' && !isPremium;
    return isLocked ? defaultSource : choice.source;
  }
  if (choice.id === null) return NO_PLATFORM_SOURCE;
  return sources.find((source) => source.id === choice.id) ?? defaultSource;
}

/** The fee source that is selected in the calculator. */
export function useDraftSource(): FeeSource {
  const [sourceChoice] = useDraftProperty('sourceChoice');
  const sources = useFeeSources();
  const isPremium = useIsPremium();
  return resolveSource(sourceChoice, sources, isPremium);
}

export type ParsingContext = Omit<DraftContext, 'isWeightUsed'>;

/** The settings and the exchange rate that the draft is parsed with. */
export function useParsingContext(): ParsingContext {
  const [foreignCurrency] = useDraftProperty('foreignCurrency');
  const { currency, rounding } = useSettings();
  const { decimalMark } = useLocalizer();
  const now = useNow();
  const { marketRate } = useExchangeRate(
    foreignCurrency && { base: foreignCurrency, quote: currency },
  );
  return { currency, rounding, decimalMark, marketRate, today: toLocalDay(now) };
}

export function useDraftInputs({
  isWeightUsed,
}: {
  isWeightUsed: boolean;
}): Result<SaleInputs, DraftErrors> {
  const draft = useDraftSelector((currentDraft) => currentDraft);
  const context = useParsingContext();
  return parseDraft(draft, { ...context, isWeightUsed });
}
