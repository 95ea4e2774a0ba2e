import { combineFields, type FieldErrors } from '../fieldErrors';
import { MAX_MARKUP_PCT, MAX_UNITS } from '../limits';
import type { SaleCurrency } from '../money/currency';
import type { DecimalMark } from '../money/formatNumber';
import { parseBoxSide, parseCount, parseMoney, parsePct, parseWeight } from '../money/parseField';
import { withDefault, type ParsedNumber } from '../money/parseNumber';
import { getBilledWeight } from '../pricing/weight';
import type { SaleInputs } from '../records/calculation';
import type { Rounding, TargetKind } from '../records/enums';
import { createFailure, createSuccess, type Result } from '../result';

import type { CalculatorDraft, DraftField } from './draft';
import { parseProductCost, type CostContext } from './parseProductCost';

export interface DraftContext extends CostContext {
  rounding: Rounding;
  /** False when the weight fields are hidden. Their text can belong to an earlier product. */
  isWeightUsed: boolean;
}

export type DraftErrors = FieldErrors<DraftField>;

export function parseTargetValue(
  kind: TargetKind,
  text: string,
  currency: SaleCurrency,
  decimalMark: DecimalMark,
): ParsedNumber {
  switch (kind) {
    case 'margin':
      return parsePct(text, decimalMark);
    case 'markup':
      return parsePct(text, decimalMark, { max: MAX_MARKUP_PCT });
    case 'profit':
      return parseMoney(text, currency, decimalMark);
  }
}

export function hasBoxSize(draft: CalculatorDraft): boolean {
  return (draft.boxLength + draft.boxWidth + draft.boxHeight).trim() !== '';
}

/** Returns null without a real weight: a box size alone does not determine the billed weight. */
export function parseBilledWeight(
  draft: CalculatorDraft,
  decimalMark: DecimalMark,
): Result<number | null, DraftErrors> {
  const weight = withDefault(parseWeight(draft.weight, draft.weightUnit, decimalMark), null);
  if (!weight.ok) return createFailure({ weight: weight.error });
  if (weight.value === null || !hasBoxSize(draft)) return weight;

  const box = combineFields({
    boxLength: parseBoxSide(draft.boxLength, decimalMark),
    boxWidth: parseBoxSide(draft.boxWidth, decimalMark),
    boxHeight: parseBoxSide(draft.boxHeight, decimalMark),
  });
  if (!box.ok) return box;
  const { boxLength: length, boxWidth: width, boxHeight: height } = box.value;
  return createSuccess(getBilledWeight(weight.value, { length, width, height }));
}

export function parseMoreCosts(
  draft: CalculatorDraft,
  currency: SaleCurrency,
  decimalMark: DecimalMark,
) {
  return combineFields({
    units: withDefault(parseCount(draft.units, decimalMark, MAX_UNITS), 1),
    shippingCost: withDefault(parseMoney(draft.shippingCost, currency, decimalMark), 0),
    otherCosts: withDefault(parseMoney(draft.otherCosts, currency, decimalMark), 0),
    adsPct: withDefault(parsePct(draft.adsPct, decimalMark), 0),
    affiliatePct: withDefault(parsePct(draft.affiliatePct, decimalMark), 0),
  });
}

export function parseDraft(
  draft: CalculatorDraft,
  context: DraftContext,
): Result<SaleInputs, DraftErrors> {
  const { currency, decimalMark, rounding } = context;
  const { targetKind } = draft;
  const cost = parseProductCost(draft, context);
  const packagingCost = withDefault(parseMoney(draft.packagingCost, currency, decimalMark), 0);
  const targetValue = parseTargetValue(targetKind, draft[targetKind], currency, decimalMark);
  const moreCosts = parseMoreCosts(draft, currency, decimalMark);
  const weight = context.isWeightUsed ? parseBilledWeight(draft, decimalMark) : createSuccess(null);

  if (!cost.ok || !packagingCost.ok || !targetValue.ok || !moreCosts.ok || !weight.ok) {
    return createFailure({
      ...(!cost.ok && cost.error),
      ...(!packagingCost.ok && { packagingCost: packagingCost.error }),
      ...(!targetValue.ok && { [targetKind]: targetValue.error }),
      ...(!moreCosts.ok && moreCosts.error),
      ...(!weight.ok && weight.error),
    });
  }
  return createSuccess({
    currency,
    rounding,
    packagingCost: packagingCost.value,
    weightGrams: weight.value,
    target: { kind: targetKind, value: targetValue.value },
    ...cost.value,
    ...moreCosts.value,
  });
}
