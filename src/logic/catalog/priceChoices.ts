import { createPricingModel } from '../pricing/pricingModel';
import { findPriceTrap, type PriceTrap } from '../pricing/profitCurve';
import type { FeeSource } from '../records/feeSource';

import type { CatalogProduct } from './parseCatalog';
import type { PricedProduct, SourcePrice } from './priceCatalog';
import type { PriceEntry } from './priceEntry';

/** "current" saves the spreadsheet's own price for each product that has one. */
type PriceBasis = 'suggested' | 'current';

export interface PriceChoices {
  basis: PriceBasis;
  /** The `getPriceKey` of each price whose lower-band alternative was chosen. */
  lowerPriceKeys: ReadonlySet<string>;
}

export const DEFAULT_PRICE_CHOICES: PriceChoices = {
  basis: 'suggested',
  lowerPriceKeys: new Set(),
};

export function getPriceKey({ rowNumber }: CatalogProduct, source: FeeSource): string {
  return `${rowNumber}:${source.id}`;
}

/** Returns the current price that replaces the suggestions of `product`, if any does. */
export function getKeptPrice(product: CatalogProduct, basis: PriceBasis): number | null {
  return basis === 'current' ? product.price : null;
}

export function findCurrentPriceTrap(
  { product, inputs }: PricedProduct,
  source: FeeSource,
): PriceTrap | null {
  const model = createPricingModel(source.snapshot, inputs);
  return model.ok && product.price !== null ? findPriceTrap(model.value, product.price) : null;
}

/** Returns the price that would be saved, or null when the source has none for the product. */
export function getChosenPrice(
  product: CatalogProduct,
  sourcePrice: SourcePrice,
  choices: PriceChoices,
): number | null {
  const keptPrice = getKeptPrice(product, choices.basis);
  if (keptPrice !== null) return sourcePrice.profitAtSharedPrice === null ? null : keptPrice;
  if (sourcePrice.status !== 'priced') return null;
  const { source, price, lowerPrice } = sourcePrice;
  return lowerPrice && choices.lowerPriceKeys.has(getPriceKey(product, source))
    ? lowerPrice.price
    : price;
}

/** Returns the key of each price of the product that has a lower-band alternative. */
export function listLowerPriceKeys(
  { product, sourcePrices }: PricedProduct,
  basis: PriceBasis,
): string[] {
  if (getKeptPrice(product, basis) !== null) return [];
  return sourcePrices
    .filter((sourcePrice) => sourcePrice.status === 'priced' && sourcePrice.lowerPrice)
    .map((sourcePrice) => getPriceKey(product, sourcePrice.source));
}

export function listPriceEntries(
  { product, inputs, sourcePrices }: PricedProduct,
  choices: PriceChoices,
): PriceEntry[] {
  return sourcePrices.flatMap((sourcePrice) => {
    const price = getChosenPrice(product, sourcePrice, choices);
    const { productName } = product;
    return price === null ? [] : [{ productName, source: sourcePrice.source, inputs, price }];
  });
}

export function hasMissingPrice(
  { product, sourcePrices }: PricedProduct,
  basis: PriceBasis,
): boolean {
  const choices = { ...DEFAULT_PRICE_CHOICES, basis };
  return sourcePrices.some((sourcePrice) => getChosenPrice(product, sourcePrice, choices) === null);
}
