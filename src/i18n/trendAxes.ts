import type { Axis, Interval } from '@/logic/chartScale';
import { createTimeAxis } from '@/logic/history/timeAxis';

import type { Localizer } from './localizer';
import { createMoneyAxis } from './moneyAxis';

const MAX_INTERVAL_COUNT = 4;
/** Keeps a single point or a flat line off the edges of the plot. */
const PADDING_FRACTION = 0.03;

export function createDateAxis(period: Interval, { t, formatDate }: Localizer): Axis {
  const patterns = { year: 'yyyy', month: 'MMM', day: t('product.chart.dayPattern'), time: 'p' };
  return createTimeAxis(period, (time, unit) => formatDate(time, patterns[unit]));
}

export function createPriceAxis(cents: readonly number[], localizer: Localizer): Axis {
  const padding = Math.max(...cents.map(Math.abs), 1) * PADDING_FRACTION;
  const lowest = Math.min(...cents);
  const min = lowest < 0 ? lowest - padding : Math.max(lowest - padding, 0);
  return createMoneyAxis([min, Math.max(...cents) + padding], localizer, MAX_INTERVAL_COUNT);
}

/** Basis points are hundredths, like cents, so the price axis only needs a percent sign. */
export function createMarginAxis(basisPoints: readonly number[], localizer: Localizer): Axis {
  const axis = createPriceAxis(basisPoints, localizer);
  return { ...axis, ticks: axis.ticks.map(({ value, label }) => ({ value, label: `${label}%` })) };
}
