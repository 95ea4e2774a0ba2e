import { createRoundAxis, type Axis } from '@/logic/chartScale';
import { CENTS_PER_UNIT } from '@/logic/money/currency';

import type { Localizer } from './localizer';

const ABBREVIATIONS = [
  { key: 'trillion', divisor: 1e12, threshold: 1e12 },
  { key: 'billion', divisor: 1e9, threshold: 1e9 },
  { key: 'million', divisor: 1e6, threshold: 1e6 },
  { key: 'thousand', divisor: 1e3, threshold: 1e4 },
] as const;

function formatAxisAmount(cents: number, { t, formatCount, formatNumber }: Localizer): string {
  const units = cents / CENTS_PER_UNIT;
  const abbreviation = ABBREVIATIONS.find(({ threshold }) => Math.abs(units) >= threshold);
  if (!abbreviation) return formatCount(units);
  const value = formatNumber(Number((units / abbreviation.divisor).toPrecision(5)));
  return t(`common.abbreviations.${abbreviation.key}`, { value });
}

/** A chart axis over `amounts` in cents, labelled in whole currency units. */
export function createMoneyAxis(
  amounts: readonly number[],
  localizer: Localizer,
  maxIntervalCount?: number,
): Axis {
  return createRoundAxis(amounts, {
    formatLabel: (cents) => formatAxisAmount(cents, localizer),
    minStep: CENTS_PER_UNIT,
    maxIntervalCount,
  });
}
