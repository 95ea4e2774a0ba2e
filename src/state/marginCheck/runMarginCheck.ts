import type { Database } from '@/db/database';
import { countSavedPrices, PRICE_PAGE_SIZE, scanLatestPrices } from '@/db/latestPriceRepository';
import { findCachedRate, type CachedRate, type CurrencyPair } from '@/db/rateCacheRepository';
import { checkPrice, type Finding, type SavedPrice } from '@/logic/marginCheck/checkPrice';
import { countProducts, sortFindings, type ProductCounts } from '@/logic/marginCheck/findings';
import type { FeeSource } from '@/logic/records/feeSource';

export interface MarginCheck {
  hasSavedPrices: boolean;
  /** Worst first. */
  findings: Finding[];
  productCounts: ProductCounts;
  /** The exchange rates that the result depends on. */
  currencyPairs: CurrencyPair[];
}

interface MarginCheckOptions {
  sources: readonly FeeSource[];
  rateCache: readonly CachedRate[];
  /** Stops the check after the current page. The result is then incomplete. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export async function runMarginCheck(
  database: Database,
  { sources, rateCache, signal, onProgress }: MarginCheckOptions,
): Promise<MarginCheck> {
  const savedCount = await countSavedPrices(database);
  const maxPageCount = savedCount / PRICE_PAGE_SIZE + sources.length;
  const findings: Finding[] = [];
  const pairsByKey = new Map<string, CurrencyPair>();
  let pageCount = 0;

  function checkPage(source: FeeSource, prices: readonly SavedPrice[]) {
    for (const saved of prices) {
      const pair = saved.foreignCost && { base: saved.foreignCost.currency, quote: saved.currency };
      if (pair) pairsByKey.set(pair.base + pair.quote, pair);
      const finding = checkPrice(saved, source, pair && findCachedRate(rateCache, pair));
      if (finding) findings.push(finding);
    }
    pageCount += 1;
    onProgress?.(Math.min(pageCount / maxPageCount, 1));
  }

  for (const source of sources) {
    await scanLatestPrices(database, source, (prices) => checkPage(source, prices), signal);
  }
  return {
    hasSavedPrices: savedCount > 0,
    findings: sortFindings(findings),
    productCounts: countProducts(findings),
    currencyPairs: [...pairsByKey.values()],
  };
}
