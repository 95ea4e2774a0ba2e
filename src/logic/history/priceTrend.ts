import type { Interval } from '../chartScale';
import { groupItems } from '../collections';
import type { SaleCurrency } from '../money/currency';
import type { Calculation } from '../records/calculation';

/** The calculations of one product on one source. */
export interface TrendSeries {
  /** Oldest first. */
  calculations: Calculation[];
  first: Calculation;
  latest: Calculation;
}

/** What one pair of charts shows. Amounts in different currencies never share a chart. */
export interface PriceTrend {
  currency: SaleCurrency;
  period: Interval;
  series: TrendSeries[];
}

function groupBySource(calculations: readonly Calculation[]): TrendSeries[] {
  return groupItems(calculations, ({ sourceId }) => sourceId).map((group) => ({
    calculations: group,
    first: group[0],
    latest: group.at(-1) ?? group[0],
  }));
}

/** Returns a trend per currency, most recently used first. `calculations` must be oldest first. */
export function listPriceTrends(calculations: readonly Calculation[]): PriceTrend[] {
  const currencies = new Set(calculations.map(({ currency }) => currency).reverse());
  return [...currencies].map((currency) => {
    const inCurrency = calculations.filter((calculation) => calculation.currency === currency);
    const times = inCurrency.map(({ createdAt }) => createdAt);
    return {
      currency,
      period: { min: Math.min(...times), max: Math.max(...times) },
      series: groupBySource(inCurrency),
    };
  });
}
