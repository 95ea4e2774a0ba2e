import { toLocalDay } from '@/logic/dateRange';
import { TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import { convertForeignCost } from '@/logic/money/exchange';
import type { SaleInputs } from '@/logic/records/calculation';
import { OPTIONAL_INPUT_DEFAULTS } from '@/logic/records/saleInputDefaults';

import type { SampleProduct } from './sampleProducts';
import { SAMPLE_DAY_COUNT } from './sampleProfiles';

const YEARLY_COST_INCREASE = 0.14;
const IMPORT_CHARGES_PCT = 44;
const INITIAL_RATES = { USD: 5.12, CNY: 0.71 };
const TARGET_RAISE = { intervalDays: 140, pct: 2 };
const ENVELOPE_MAX_GRAMS = 500;

interface SampleTime {
  createdAt: number;
  daysAgo: number;
}

function getCost(
  { cost, foreignCurrency }: SampleProduct,
  { createdAt, daysAgo }: SampleTime,
): Pick<SaleInputs, 'productCost' | 'foreignCost'> {
  const growthFactor = 1 + YEARLY_COST_INCREASE * (1 - daysAgo / SAMPLE_DAY_COUNT);
  if (!foreignCurrency) {
    return { productCost: Math.round((cost * growthFactor) / 10) * 10, foreignCost: null };
  }
  const foreignCost = {
    amount: cost,
    currency: foreignCurrency,
    rate: Number((INITIAL_RATES[foreignCurrency] * growthFactor).toFixed(4)),
    rateDate: toLocalDay(createdAt),
    importChargesPct: IMPORT_CHARGES_PCT,
  };
  return { productCost: convertForeignCost(foreignCost, TEMPLATE_CURRENCY), foreignCost };
}

function getTargetMargin(
  { foreignCurrency, weightGrams }: SampleProduct,
  { daysAgo }: SampleTime,
): number {
  const initialMargin = weightGrams > ENVELOPE_MAX_GRAMS ? 15 : 18;
  const importPremium = foreignCurrency ? 5 : 0;
  const raiseCount = Math.floor((SAMPLE_DAY_COUNT - daysAgo) / TARGET_RAISE.intervalDays);
  return initialMargin + importPremium + raiseCount * TARGET_RAISE.pct;
}

/** Costs, exchange rates and the target rise through the year. */
export function createSampleInputs(product: SampleProduct, time: SampleTime): SaleInputs {
  return {
    ...OPTIONAL_INPUT_DEFAULTS,
    ...getCost(product, time),
    currency: TEMPLATE_CURRENCY,
    packagingCost: product.weightGrams > ENVELOPE_MAX_GRAMS ? 320 : 150,
    weightGrams: product.weightGrams,
    target: { kind: 'margin', value: getTargetMargin(product, time) },
    rounding: '.90',
    ...product.inputs,
  };
}
