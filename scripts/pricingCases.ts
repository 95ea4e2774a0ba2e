import { readFileSync } from 'node:fs';

import { createQuote } from '@/logic/pricing/quote';
import type { SaleInputs, SourceSnapshot } from '@/logic/records/calculation';
import type { CostLine } from '@/logic/records/costStructure';
import type { FeeSchedule } from '@/logic/records/platformProfile';
import { OPTIONAL_INPUT_DEFAULTS } from '@/logic/records/saleInputDefaults';

interface CaseOutcome {
  price: number;
  platformFees: number;
  profit: number;
  bandWarning?: boolean;
}

interface PricingCase {
  name: string;
  profile: string | null;
  input: Partial<SaleInputs> &
    Pick<SaleInputs, 'productCost' | 'target'> & {
      manualPrice?: number | null;
      structure?: Omit<CostLine, 'label'>[];
    };
  expected: CaseOutcome | null;
}

interface CaseFile {
  profiles: Record<string, FeeSchedule>;
  cases: PricingCase[];
}

const DEFAULT_INPUTS: Omit<SaleInputs, 'productCost' | 'target'> = {
  ...OPTIONAL_INPUT_DEFAULTS,
  currency: 'BRL',
  rounding: 'none',
};

export function readCaseFile(filePath: string): CaseFile {
  return JSON.parse(readFileSync(filePath, 'utf8')) as CaseFile;
}

function getCaseSource(
  { profile, input }: PricingCase,
  profiles: CaseFile['profiles'],
): SourceSnapshot {
  if (profile !== null) {
    const fees = profiles[profile];
    if (!fees) throw new Error(`profiles has no entry named "${profile}"`);
    return { type: 'platform', name: profile, badgeColor: 'blue', fees };
  }
  if (!input.structure) return { type: 'none' };
  const lines = input.structure.map((line) => ({ ...line, label: line.kind }));
  return { type: 'custom', name: 'structure', badgeColor: 'blue', lines };
}

/** Prices `pricingCase` with the app's engine. Returns null when no price is possible. */
export function runPricingCase(
  pricingCase: PricingCase,
  profiles: CaseFile['profiles'],
): CaseOutcome | null {
  const { manualPrice = null, structure, ...inputs } = pricingCase.input;
  const source = getCaseSource(pricingCase, profiles);
  const quote = createQuote(source, { ...DEFAULT_INPUTS, ...inputs }, manualPrice);
  if (quote.status !== 'priced') return null;

  const { price, platformFees, profit } = quote.breakdown;
  if (manualPrice !== null) return { price, platformFees, profit };
  return { price, platformFees, profit, bandWarning: quote.suggestion?.hasBandWarning };
}
