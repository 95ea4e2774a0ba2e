import type { Localizer } from '@/i18n/localizer';
import { createMoneyAxis } from '@/i18n/moneyAxis';
import { clampValue, getRoundStep, type Axis } from '@/logic/chartScale';
import { getMarkupBase } from '@/logic/pricing/charges';
import { containsPrice } from '@/logic/pricing/priceRange';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import { listDropPrices, listProfitPoints, type ProfitPoint } from '@/logic/pricing/profitCurve';
import {
  findLowestBreakEvenPrice,
  listProfitZones,
  type ProfitZone,
  type ZoneKind,
} from '@/logic/pricing/profitZones';
import type { Accent } from '@/theme/palette';

export const ZONE_ACCENTS: Record<ZoneKind, Accent> = {
  loss: 'red',
  belowTarget: 'orange',
  onTarget: 'green',
};

const LOWER_PADDING_FACTOR = 0.8;
const UPPER_PADDING_FACTOR = 1.45;
const SLIDER_STEP_COUNT = 150;
/** The share of the axis within which the slider snaps to a notable price. */
const SNAP_FRACTION = 0.015;

export interface ExplorerGeometry {
  xAxis: Axis;
  yAxis: Axis;
  points: ProfitPoint[];
  zones: ProfitZone[];
  breakEvenPrice: number | null;
  dropPrices: number[];
  snapPrices: number[];
  sliderStep: number;
}

interface ExplorerPrices {
  suggestedPrice: number | null;
  currentPrice: number | null;
}

export function createExplorerGeometry(
  model: PricingModel,
  { suggestedPrice, currentPrice }: ExplorerPrices,
  localizer: Localizer,
): ExplorerGeometry {
  const breakEvenPrice = findLowestBreakEvenPrice(model);
  const lowAnchor = breakEvenPrice ?? getMarkupBase(model.inputs);
  const bounds = [
    lowAnchor * LOWER_PADDING_FACTOR,
    (suggestedPrice ?? lowAnchor) * UPPER_PADDING_FACTOR,
  ];
  const defaultAxis = createMoneyAxis(bounds, localizer, 7);
  // Only a typed price outside the axis extends it, so the axis stays still during a drag.
  const isOutside = currentPrice !== null && clampValue(currentPrice, defaultAxis) !== currentPrice;
  const xAxis = isOutside ? createMoneyAxis([...bounds, currentPrice], localizer, 7) : defaultAxis;

  const range = { minPrice: Math.max(xAxis.min, model.step), maxPrice: xAxis.max };
  const points = listProfitPoints(model, range);
  const zones = listProfitZones(model, range);
  const dropPrices = listDropPrices(model).filter((price) => containsPrice(range, price));
  return {
    xAxis,
    yAxis: createMoneyAxis([0, ...points.map((point) => point.profit)], localizer),
    points,
    zones,
    breakEvenPrice,
    dropPrices,
    snapPrices: [suggestedPrice, breakEvenPrice, ...dropPrices].filter((price) => price !== null),
    sliderStep: getRoundStep(Math.max((xAxis.max - xAxis.min) / SLIDER_STEP_COUNT, model.step)),
  };
}

/** Returns a notable price near `rawPrice`, or else the nearest slider step. */
export function snapPrice(
  rawPrice: number,
  { xAxis, snapPrices, sliderStep }: ExplorerGeometry,
): number {
  const snapDistance = (xAxis.max - xAxis.min) * SNAP_FRACTION;
  const notablePrice = snapPrices.find((price) => Math.abs(price - rawPrice) <= snapDistance);
  return notablePrice ?? Math.max(Math.round(rawPrice / sliderStep), 1) * sliderStep;
}

/** Returns the next slider step above (`direction` 1) or below (-1) `price`. */
export function getAdjacentPrice(price: number, direction: 1 | -1, sliderStep: number): number {
  const stepIndex =
    direction === 1 ? Math.floor(price / sliderStep) + 1 : Math.ceil(price / sliderStep) - 1;
  return Math.max(stepIndex, 1) * sliderStep;
}
