import { useState } from 'react';

import { combineFields, getVisibleErrors, type FieldErrors } from '@/logic/fieldErrors';
import type { FormLocale } from '@/logic/marketplaces/feeForm';
import { parseMoney, parsePct } from '@/logic/money/parseField';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { createSampleQuote, createSampleSale } from '@/logic/structures/sampleSale';
import { parsePreviewLines, type CostLineForm } from '@/logic/structures/structureForm';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';

export type SampleField = 'productCost' | 'marginPct';

export interface Preview {
  texts: Record<SampleField, string>;
  errors: FieldErrors<SampleField>;
  /** Null while there is no price. */
  breakdown: Breakdown | null;
  isImpossible: boolean;
  setText: (name: SampleField, text: string) => void;
}

/** Prices `lines` on a sample product whose cost and margin the seller can change. */
export function usePreview(lines: readonly CostLineForm[], locale: FormLocale): Preview {
  const { formatAmount, formatNumber } = useLocalizer();
  const { rounding } = useSettings();
  const { currency, decimalMark } = locale;
  const defaultSale = createSampleSale(currency, rounding);
  const [texts, setTexts] = useState({
    productCost: formatAmount(defaultSale.productCost, currency),
    marginPct: formatNumber(defaultSale.marginPct),
  });
  const sale = combineFields({
    productCost: parseMoney(texts.productCost, currency, decimalMark, { isZeroAllowed: false }),
    marginPct: parsePct(texts.marginPct, decimalMark),
  });
  const costLines = parsePreviewLines(lines, locale);
  const quote =
    costLines && sale.ok ? createSampleQuote(costLines, { ...defaultSale, ...sale.value }) : null;

  return {
    texts,
    errors: getVisibleErrors(sale, false),
    breakdown: quote?.status === 'priced' ? quote.breakdown : null,
    isImpossible: quote?.status === 'impossible',
    setText: (name, text) => setTexts((current) => ({ ...current, [name]: text })),
  };
}
