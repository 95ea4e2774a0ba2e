import { getAmountStep } from '../money/currency';
import type { SaleInputs, SourceSnapshot } from '../records/calculation';
import { createSuccess, type Result } from '../result';

import { createCostLineCharge, listSaleCharges, type Charge } from './charges';
import { createConstantRule, listPlatformRules, type ChargeRule } from './platformCharges';
import { listPriceBands, type PriceBand } from './priceBands';
import { splitPriceRange, type PriceRange } from './priceRange';
import { findShippingFees, type WeightProblem } from './weight';

/** A part of a band in which every charge is a constant amount or rate, so profit is linear. */
export interface Segment extends PriceRange {
  band: PriceBand;
  sourceCharges: Charge[];
}

/** The charges on one product from one fee source, at every price. */
export interface PricingModel {
  inputs: SaleInputs;
  /** The currency's smallest amount, in cents. Every price is a multiple of it. */
  step: number;
  saleCharges: Charge[];
  /** Ascending and contiguous, from `step` to Infinity. */
  segments: readonly Segment[];
}

function splitBand(band: PriceBand, rules: readonly ChargeRule[], step: number): Segment[] {
  const switchPrices = rules.map((rule) => rule.switchPrice);
  return splitPriceRange(band, switchPrices, step).map(({ minPrice, maxPrice }) => ({
    minPrice,
    maxPrice,
    band,
    sourceCharges: rules.map((rule) =>
      minPrice < rule.switchPrice ? rule.chargeBelow : rule.chargeFrom,
    ),
  }));
}

function listRules(
  source: SourceSnapshot,
  band: PriceBand,
  shippingFees: readonly number[],
): ChargeRule[] {
  switch (source.type) {
    case 'platform':
      return listPlatformRules(source.fees, band, shippingFees);
    case 'custom':
      return source.lines.map((line) => createConstantRule(createCostLineCharge(line)));
    case 'none':
      return [];
  }
}

/** Snapshots are immutable, so all products in one shipping row of a source share their segments. */
const segmentCache = new WeakMap<SourceSnapshot, Map<string, Segment[]>>();

function getSegments(
  source: SourceSnapshot,
  shippingFees: readonly number[],
  step: number,
): Segment[] {
  const segmentsByKey = segmentCache.get(source) ?? new Map<string, Segment[]>();
  const key = `${step}:${shippingFees.join()}`;
  const cachedSegments = segmentsByKey.get(key);
  if (cachedSegments) return cachedSegments;

  const bands = listPriceBands(source.type === 'platform' ? source.fees : { feeBands: [] }, step);
  const segments = bands.flatMap((band) =>
    splitBand(band, listRules(source, band, shippingFees), step),
  );
  segmentCache.set(source, segmentsByKey.set(key, segments));
  return segments;
}

export function createPricingModel(
  source: SourceSnapshot,
  inputs: SaleInputs,
): Result<PricingModel, WeightProblem> {
  const shippingTable = source.type === 'platform' ? source.fees.shipping : undefined;
  const shippingFees = findShippingFees(shippingTable, inputs.weightGrams);
  if (!shippingFees.ok) return shippingFees;

  const step = getAmountStep(inputs.currency);
  const segments = getSegments(source, shippingFees.value, step);
  return createSuccess({ inputs, step, saleCharges: listSaleCharges(inputs), segments });
}

export function findSegment(model: PricingModel, price: number): Segment {
  const segment = model.segments.find(({ maxPrice }) => price <= maxPrice);
  if (!segment) throw new RangeError('price must not be NaN');
  return segment;
}

export function listCharges(model: PricingModel, segment: Segment): Charge[] {
  return model.saleCharges.concat(segment.sourceCharges);
}
