import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Calculation } from '@/logic/records/calculation';
import { NO_PLATFORM_SOURCE, type FeeSource } from '@/logic/records/feeSource';
import type { PlatformProfile } from '@/logic/records/platformProfile';

import { createRandom, type Random } from './random';
import { createSampleEntry } from './sampleEntry';
import { createSampleInputs } from './sampleInputs';
import { SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';
import {
  createSampleProfiles,
  DELETED_SOURCE,
  getSampleSource,
  SAMPLE_DAY_COUNT,
} from './sampleProfiles';

export interface SampleData {
  profiles: PlatformProfile[];
  calculations: Calculation[];
}

interface PricingEvent {
  daysAgo: number;
  sources: FeeSource[];
  manualPrice?: number;
}

const SEED = 20_270_108;
const COMPARISON_INTERVAL = 5;

/** A deleted platform, a direct sale and a discount that loses money, by product name. */
const EXTRA_EVENTS: Record<string, PricingEvent[]> = {
  'Caneca de cerâmica artesanal': [
    { daysAgo: 340, sources: [DELETED_SOURCE] },
    { daysAgo: 260, sources: [DELETED_SOURCE] },
    { daysAgo: 27, sources: [NO_PLATFORM_SOURCE] },
  ],
  'Kit 3 camisetas de algodão': [
    { daysAgo: 3, sources: [getSampleSource('shopee', 3)], manualPrice: 6490 },
  ],
};

function listEvents(random: Random, product: SampleProduct): PricingEvent[] {
  const { name, entryCount, idleDays, marketplaceIds } = product;
  const intervalDays = Math.floor((SAMPLE_DAY_COUNT - idleDays) / entryCount);
  const regularEvents = Array.from({ length: entryCount }, (_, index) => {
    const delayDays = index === 0 ? 0 : random.nextInteger(0, Math.floor(intervalDays / 2));
    const daysAgo = idleDays + index * intervalDays + delayDays;
    const isComparison = (index + entryCount) % COMPARISON_INTERVAL === 0;
    const sources = marketplaceIds
      .filter((_id, idIndex) => isComparison || idIndex === index % marketplaceIds.length)
      .map((marketplaceId) => getSampleSource(marketplaceId, daysAgo));
    return { daysAgo, sources };
  });
  return [...regularEvents, ...(EXTRA_EVENTS[name] ?? [])];
}

/** Returns a small Brazilian shop's year up to `now`. */
export function createSampleShop(now: number): SampleData {
  const random = createRandom(SEED);
  const calculations = SAMPLE_PRODUCTS.flatMap((product) =>
    listEvents(random, product).flatMap(({ daysAgo, ...pricing }) => {
      const createdAt =
        now - daysAgo * millisecondsInDay - random.nextInteger(0, 3 * millisecondsInHour);
      const inputs = createSampleInputs(product, { createdAt, daysAgo });
      return createSampleEntry(random, {
        productName: product.name,
        createdAt,
        inputs,
        ...pricing,
      });
    }),
  );
  return { profiles: createSampleProfiles(now), calculations };
}
