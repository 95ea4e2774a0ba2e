import { compareSources, isPricedRow, type ComparisonRow } from '../comparison/compareSources';
import type { SaleCurrency } from '../money/currency';
import type { LowerPrice } from '../pricing/suggestPrice';
import type { SaleInputs } from '../records/calculation';
import type { Rounding } from '../records/enums';
import type { FeeSource } from '../records/feeSource';
import { OPTIONAL_INPUT_DEFAULTS } from '../records/saleInputDefaults';

import type { CatalogProduct } from './parseCatalog';

export interface PricingOptions {
  sources: readonly FeeSource[];
  currency: SaleCurrency;
  rounding: Rounding;
  /** For products without a margin of their own. */
  defaultMarginPct: number;
}

/** Holds amounts only, because 30,000 whole quotes would not fit in a phone's memory. */
export type SourcePrice = { source: FeeSource; profitAtSharedPrice: number | null } & (
  | { status: 'priced'; price: number; lowerPrice: LowerPrice | null; hasBandWarning: boolean }
  | { status: 'impossible' | 'weightRequired' | 'overweight' }
);

export interface PricedProduct {
  product: CatalogProduct;
  inputs: SaleInputs;
  /** In the order of `PricingOptions.sources`. */
  sourcePrices: SourcePrice[];
  /** At the product's current price, or else its lowest suggested price. `sources` are tied. */
  best: { sources: FeeSource[]; sharedPrice: number; profit: number } | null;
}

function toSourcePrice({ source, quote }: ComparisonRow): SourcePrice {
  if (quote.status !== 'priced') return { source, status: quote.status, profitAtSharedPrice: null };
  const profitAtSharedPrice = quote.breakdown.profit;
  if (!quote.suggestion) return { source, status: 'impossible', profitAtSharedPrice };
  const { price, lowerPrice, hasBandWarning } = quote.suggestion;
  return { source, status: 'priced', profitAtSharedPrice, price, lowerPrice, hasBandWarning };
}

function priceProduct(product: CatalogProduct, options: PricingOptions): PricedProduct {
  const { sources, currency, rounding, defaultMarginPct } = options;
  const inputs: SaleInputs = {
    ...OPTIONAL_INPUT_DEFAULTS,
    currency,
    rounding,
    productCost: product.productCost,
    packagingCost: product.packagingCost ?? 0,
    weightGrams: product.weightGrams,
    target: { kind: 'margin', value: product.marginPct ?? defaultMarginPct },
  };
  const { sharedPrice, rows } = compareSources(sources, inputs, product.price);
  const sourcePrices = rows
    .map(toSourcePrice)
    .sort((left, right) => sources.indexOf(left.source) - sources.indexOf(right.source));

  const profit = rows.find(isPricedRow)?.quote.breakdown.profit;
  if (sharedPrice === null || profit === undefined)
    return { product, inputs, sourcePrices, best: null };
  const bestSources = sourcePrices
    .filter((sourcePrice) => sourcePrice.profitAtSharedPrice === profit)
    .map((sourcePrice) => sourcePrice.source);
  return { product, inputs, sourcePrices, best: { sources: bestSources, sharedPrice, profit } };
}

export async function priceCatalog(
  products: readonly CatalogProduct[],
  options: PricingOptions,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<PricedProduct[]> {
  const pricedProducts: PricedProduct[] = [];
  for (const product of products) {
    await reportProgress(pricedProducts.length / products.length);
    pricedProducts.push(priceProduct(product, options));
  }
  return pricedProducts;
}
