import { EXCHANGE_RATE_DECIMALS, type RateResponse } from '@/logic/records/api';

import type { RateRow } from './rateTable';

const SIGNIFICANT_DIGITS = 6;

function roundRate(rate: number): number {
  return Number(Number(rate.toPrecision(SIGNIFICANT_DIGITS)).toFixed(EXCHANGE_RATE_DECIMALS));
}

/** A cross rate is as old as the older of its two rows. */
function listCrossRates(table: readonly RateRow[], base: string, quote: string): RateResponse[] {
  return table
    .filter((row) => row.quote === base)
    .flatMap((baseRow) => {
      const quoteRow = table.find((row) => row.base === baseRow.base && row.quote === quote);
      if (!quoteRow) return [];
      const date = baseRow.date < quoteRow.date ? baseRow.date : quoteRow.date;
      return [{ rate: quoteRow.rate / baseRow.rate, date }];
    });
}

/**
 * Returns the newest price of one `base` in `quote`. On equal dates a direct rate is preferred to
 * an inverse rate, and an inverse rate to a cross rate.
 */
export function deriveRate(
  table: readonly RateRow[],
  base: string,
  quote: string,
): RateResponse | undefined {
  const directRates = table.filter((row) => row.base === base && row.quote === quote);
  const inverseRates = table
    .filter((row) => row.base === quote && row.quote === base)
    .map(({ rate, date }) => ({ rate: 1 / rate, date }));

  const [newest] = [...directRates, ...inverseRates, ...listCrossRates(table, base, quote)].sort(
    (left, right) => right.date.localeCompare(left.date),
  );
  return newest && { rate: roundRate(newest.rate), date: newest.date };
}
