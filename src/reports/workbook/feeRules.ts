import type { Localizer } from '@/i18n/localizer';
import { getAmountStep } from '@/logic/money/currency';
import { findShippingFees } from '@/logic/pricing/weight';
import type { CostLine } from '@/logic/records/costStructure';
import type { FeeSchedule, ShippingTable } from '@/logic/records/platformProfile';

import type { RowGroup } from '../reportRows';

/** One row of the fees sheet. Amounts are in cents. */
export interface FeeRule {
  label: string;
  minPrice?: number;
  maxPrice?: number | null;
  maxGrams?: number | null;
  pctOfPrice?: number;
  pctOfCost?: number;
  amount?: number;
}

function toCostLineRule({ label, kind, value }: CostLine): FeeRule {
  return kind === 'fixed' ? { label, amount: value } : { label, [kind]: value };
}

function listPlatformFeeRules(fees: FeeSchedule, step: number, { t }: Localizer): FeeRule[] {
  const { minCommission, serviceFee, lowPriceCap, extraPct } = fees;
  const bands = fees.feeBands.length > 0 ? fees.feeBands : [null];
  const rules = bands.flatMap((band): FeeRule[] => {
    const range = { minPrice: band?.minPrice, maxPrice: band?.maxPrice };
    return [
      {
        ...range,
        label: t('pricing.charges.commission'),
        pctOfPrice: band?.commissionPct ?? fees.commissionPct,
      },
      { ...range, label: t('pricing.charges.fixedFee'), amount: band?.fixedFee ?? fees.fixedFee },
    ];
  });
  if (minCommission) rules.push({ label: t('pricing.minCommission'), amount: minCommission });
  if (serviceFee) {
    rules.push({ label: t('pricing.charges.serviceFee'), pctOfPrice: serviceFee.pct });
    if (serviceFee.cap !== null)
      rules.push({ label: t('reports.serviceFeeCap'), amount: serviceFee.cap });
  }
  if (lowPriceCap && lowPriceCap.below > 0) {
    rules.push({
      label: t('reports.lowPriceCap'),
      maxPrice: lowPriceCap.below - step,
      pctOfPrice: lowPriceCap.pct,
    });
  }
  if (extraPct > 0) rules.push({ label: t('pricing.charges.extra'), pctOfPrice: extraPct });
  return rules;
}

/** A whole table has hundreds of cells, so this lists only the weight rows that `rows` use. */
function listShippingRules(
  table: ShippingTable,
  rows: RowGroup,
  step: number,
  label: string,
): FeeRule[] {
  const usedFees = new Set(
    rows.flatMap(({ calculation }) => {
      const result = findShippingFees(table, calculation.weightGrams);
      return result.ok ? [result.value] : [];
    }),
  );
  const maxPrices = table.priceFrom.slice(1).map((nextMinPrice) => nextMinPrice - step);
  return table.rows
    .filter(({ fees }) => usedFees.has(fees))
    .flatMap(({ maxGrams, fees }) =>
      fees.map((amount, index) => ({
        label,
        amount,
        minPrice: table.priceFrom[index],
        maxPrice: maxPrices[index],
        // Without the platform's packaging, it compares directly with a calculation's weight.
        maxGrams: maxGrams === null ? null : maxGrams - table.addedGrams,
      })),
    );
}

/** Lists the rules of the snapshot that all `rows` share. */
export function listFeeRules(rows: RowGroup, localizer: Localizer): FeeRule[] {
  const { sourceSnapshot: source, currency } = rows[0].calculation;
  if (source.type === 'none') return [];
  if (source.type === 'custom') return source.lines.map(toCostLineRule);

  const step = getAmountStep(currency);
  const { shipping } = source.fees;
  const shippingLabel = localizer.t('pricing.charges.tableShipping');
  return [
    ...listPlatformFeeRules(source.fees, step, localizer),
    ...(shipping ? listShippingRules(shipping, rows, step, shippingLabel) : []),
  ];
}
