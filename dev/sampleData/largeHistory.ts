import { millisecondsInDay } from 'date-fns/constants';

import type { Calculation } from '@/logic/records/calculation';
import { MARKETPLACE_IDS } from '@/logic/records/enums';

import { createRandom, type Random } from './random';
import { createSampleEntry } from './sampleEntry';
import { createSampleInputs } from './sampleInputs';
import { SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';
import { createSampleProfiles, getSampleSource, SAMPLE_DAY_COUNT } from './sampleProfiles';
import type { SampleData } from './sampleShop';

export interface LargeHistoryOptions {
  now: number;
  calculationCount: number;
  /** Defaults to one product per ten calculations. */
  productCount?: number;
}

const SEED = 100_003;
const BATCH_SIZE = 5000;
const COMPARISON_PROBABILITY = 0.05;
const COLORS = ['preto', 'branco', 'azul', 'verde', 'rosa', 'cinza', 'bege', 'lilás'];

function createVariant(random: Random, index: number): SampleProduct {
  const product = random.pickItem(SAMPLE_PRODUCTS);
  return {
    ...product,
    name: `${product.name} ${random.pickItem(COLORS)} ref. ${String(index).padStart(6, '0')}`,
    cost: Math.round(product.cost * (0.6 + random.nextFraction())),
  };
}

/** Yields exactly `calculationCount` calculations over the year up to `now`, oldest first. */
export function* generateCalculationBatches({
  now,
  calculationCount,
  productCount = Math.ceil(calculationCount / 10),
}: LargeHistoryOptions): Generator<Calculation[]> {
  const random = createRandom(SEED);
  const products = Array.from({ length: productCount }, (_, index) => createVariant(random, index));
  let batch: Calculation[] = [];

  for (let generatedCount = 0; generatedCount < calculationCount;) {
    const remainingCount = calculationCount - generatedCount;
    // The first `productCount` calculations visit each product once, so that all of them exist.
    const product = products[generatedCount] ?? random.pickItem(products);
    const isComparison =
      generatedCount >= productCount && random.nextFraction() < COMPARISON_PROBABILITY;
    const marketplaceIds = isComparison
      ? product.marketplaceIds.slice(0, remainingCount)
      : [random.pickItem(MARKETPLACE_IDS)];
    const daysAgo = (SAMPLE_DAY_COUNT * remainingCount) / calculationCount;
    const createdAt = Math.round(now - daysAgo * millisecondsInDay);

    batch.push(
      ...createSampleEntry(random, {
        productName: product.name,
        createdAt,
        inputs: createSampleInputs(product, { createdAt, daysAgo }),
        sources: marketplaceIds.map((marketplaceId) => getSampleSource(marketplaceId, daysAgo)),
      }),
    );
    generatedCount += marketplaceIds.length;
    if (batch.length >= BATCH_SIZE || generatedCount === calculationCount) {
      yield batch;
      batch = [];
    }
  }
}

/** Holds every calculation in memory. `storeLargeHistory` does not. */
export function createLargeHistory(options: LargeHistoryOptions): SampleData {
  return {
    profiles: createSampleProfiles(options.now),
    calculations: [...generateCalculationBatches(options)].flat(),
  };
}
