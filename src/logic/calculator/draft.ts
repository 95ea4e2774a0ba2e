import type { Currency } from '../money/currency';
import { formatAmount, formatPlainNumber, type DecimalMark } from '../money/formatNumber';
import type { WeightUnit } from '../money/parseField';
import type { Calculation } from '../records/calculation';
import type { TargetKind } from '../records/enums';
import type { FeeSource } from '../records/feeSource';

const EMPTY_FIELDS = {
  productName: '',
  productCost: '',
  packagingCost: '',
  margin: '',
  markup: '',
  profit: '',
  weight: '',
  boxLength: '',
  boxWidth: '',
  boxHeight: '',
  units: '',
  shippingCost: '',
  otherCosts: '',
  adsPct: '',
  affiliatePct: '',
  exchangeRate: '',
  importChargesPct: '',
};

export type DraftField = keyof typeof EMPTY_FIELDS;

export type SourceChoice =
  | { type: 'firstProfile' }
  /** A null `id` is "No platform". */
  | { type: 'current'; id: string | null }
  /** The saved fees of a source that is no longer available. */
  | { type: 'snapshot'; source: FeeSource };

/** The saved calculation that a re-run is compared with. */
type Baseline = Pick<Calculation, 'productName' | 'createdAt' | 'resultPrice' | 'profit'>;

/** The calculator's inputs, exactly as typed. */
export interface CalculatorDraft extends Record<DraftField, string> {
  sourceChoice: SourceChoice;
  targetKind: TargetKind;
  weightUnit: WeightUnit;
  /** The currency of `productCost`, or null when it is the sale's currency. */
  foreignCurrency: Currency | null;
  baseline: Baseline | null;
}

export const EMPTY_DRAFT: CalculatorDraft = {
  ...EMPTY_FIELDS,
  sourceChoice: { type: 'firstProfile' },
  targetKind: 'margin',
  weightUnit: 'g',
  foreignCurrency: null,
  baseline: null,
};

/** Starts a new product. The platform and the target stay. */
export function clearProduct(draft: CalculatorDraft): CalculatorDraft {
  const { sourceChoice, targetKind, margin, markup, profit, weightUnit } = draft;
  return { ...EMPTY_DRAFT, sourceChoice, targetKind, margin, markup, profit, weightUnit };
}

/** Fills a draft from `calculation`. The exchange rate stays empty, so today's rate applies. */
export function createRerunDraft(
  calculation: Calculation,
  sourceChoice: SourceChoice,
  decimalMark: DecimalMark,
): CalculatorDraft {
  const { currency, foreignCost, target, productName, createdAt, resultPrice, profit } =
    calculation;
  const toAmountText = (cents: number) =>
    cents === 0 ? '' : formatAmount(cents, currency, decimalMark);
  const toNumberText = (value: number) =>
    value === 0 ? '' : formatPlainNumber(value, decimalMark);
  return {
    ...EMPTY_DRAFT,
    sourceChoice,
    productName,
    productCost: foreignCost
      ? formatAmount(foreignCost.amount, foreignCost.currency, decimalMark)
      : toAmountText(calculation.productCost),
    foreignCurrency: foreignCost?.currency ?? null,
    importChargesPct: toNumberText(foreignCost?.importChargesPct ?? 0),
    packagingCost: toAmountText(calculation.packagingCost),
    targetKind: target.kind,
    [target.kind]:
      target.kind === 'profit'
        ? formatAmount(target.value, currency, decimalMark)
        : formatPlainNumber(target.value, decimalMark),
    weight: toNumberText(calculation.weightGrams ?? 0),
    units: calculation.units > 1 ? String(calculation.units) : '',
    shippingCost: toAmountText(calculation.shippingCost),
    otherCosts: toAmountText(calculation.otherCosts),
    adsPct: toNumberText(calculation.adsPct),
    affiliatePct: toNumberText(calculation.affiliatePct),
    baseline: { productName, createdAt, resultPrice, profit },
  };
}
