import { combineFields, type FieldErrors } from '../fieldErrors';
import { MAX_AMOUNT, MAX_IMPORT_CHARGES_PCT } from '../limits';
import { CENTS_PER_UNIT, type SaleCurrency } from '../money/currency';
import { convertForeignCost, type DatedRate } from '../money/exchange';
import type { DecimalMark } from '../money/formatNumber';
import { parseExchangeRate, parseMoney, parsePct } from '../money/parseField';
import { withDefault } from '../money/parseNumber';
import type { SaleInputs } from '../records/calculation';
import { createFailure, createSuccess, type Result } from '../result';

import type { CalculatorDraft, DraftField } from './draft';

export interface CostContext {
  currency: SaleCurrency;
  decimalMark: DecimalMark;
  /** The published rate for the draft's foreign currency, if one is cached. */
  marketRate: DatedRate | null;
  /** YYYY-MM-DD. It dates a typed rate. */
  today: string;
}

type ParsedCost = Result<Pick<SaleInputs, 'productCost' | 'foreignCost'>, FieldErrors<DraftField>>;

export function parseProductCost(draft: CalculatorDraft, context: CostContext): ParsedCost {
  const { currency, decimalMark, today } = context;
  const { foreignCurrency } = draft;
  const amount = parseMoney(draft.productCost, foreignCurrency ?? currency, decimalMark, {
    isZeroAllowed: false,
  });
  if (foreignCurrency === null) {
    return amount.ok
      ? createSuccess({ productCost: amount.value, foreignCost: null })
      : createFailure({ productCost: amount.error });
  }

  const marketRate = draft.exchangeRate.trim() === '' ? context.marketRate : null;
  const fields = combineFields({
    productCost: amount,
    exchangeRate: marketRate
      ? createSuccess(marketRate.rate)
      : parseExchangeRate(draft.exchangeRate, decimalMark),
    importChargesPct: withDefault(
      parsePct(draft.importChargesPct, decimalMark, { max: MAX_IMPORT_CHARGES_PCT }),
      0,
    ),
  });
  if (!fields.ok) return fields;

  const foreignCost = {
    amount: fields.value.productCost,
    currency: foreignCurrency,
    rate: fields.value.exchangeRate,
    rateDate: marketRate?.date ?? today,
    importChargesPct: fields.value.importChargesPct,
  };
  const productCost = convertForeignCost(foreignCost, currency);
  if (productCost === 0) return createFailure({ productCost: { code: 'zero' } });
  if (productCost > MAX_AMOUNT) {
    return createFailure({ productCost: { code: 'tooLarge', max: MAX_AMOUNT / CENTS_PER_UNIT } });
  }
  return createSuccess({ productCost, foreignCost });
}
