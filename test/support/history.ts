import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { toPlatformSource } from '@/logic/records/feeSource';

import { buildCalculation, buildProfile, FEES, TEST_TIME } from './records';

export const CHEAP_PROFILE = buildProfile({ name: 'Cheap' });
export const CHEAP_SOURCE = toPlatformSource(CHEAP_PROFILE);
export const EXPENSIVE_SOURCE = toPlatformSource(
  buildProfile({ name: 'Expensive', fees: { ...FEES.basic, commissionPct: 20 } }),
);

export function getTimeDaysAgo(dayCount) {
  return TEST_TIME - dayCount * millisecondsInDay;
}

/** Returns the calculations of one comparison at a shared price of 100.00. */
export function buildComparison({
  sources = [EXPENSIVE_SOURCE, CHEAP_SOURCE],
  comparisonGroupId = randomUUID(),
  ...overrides
} = {}) {
  return sources.map((source) =>
    buildCalculation({ source, comparisonGroupId, manualPrice: 10_000, ...overrides }),
  );
}
