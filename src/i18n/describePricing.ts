import type { Currency } from '@/logic/money/currency';
import { toPct } from '@/logic/money/integerMath';
import type { Charge } from '@/logic/pricing/charges';
import type { UnpricedQuote } from '@/logic/pricing/quote';
import type { ForeignCost, SaleInputs, SourceSnapshot, Target } from '@/logic/records/calculation';

import type { Localizer } from './localizer';

export function getSourceName(source: SourceSnapshot, { t }: Localizer): string {
  return source.type === 'none' ? t('pricing.noPlatform') : source.name;
}

export function getChargeLabel(charge: Charge, { t }: Localizer): string {
  return charge.kind === 'costLine' ? (charge.label ?? '') : t(`pricing.charges.${charge.kind}`);
}

function describeForeignCost(foreignCost: ForeignCost, localizer: Localizer): string {
  const { t, formatMoney, formatNumber, formatDate, formatPct } = localizer;
  const conversion = t('pricing.conversion', {
    amount: formatMoney(foreignCost.amount, foreignCost.currency),
    rate: formatNumber(foreignCost.rate),
    date: formatDate(foreignCost.rateDate),
  });
  if (foreignCost.importChargesPct === 0) return conversion;
  return t('pricing.conversionWithCharges', {
    conversion,
    pct: formatPct(foreignCost.importChargesPct),
  });
}

function describeGoods(
  { units, productCost, currency, foreignCost }: SaleInputs,
  localizer: Localizer,
): string | undefined {
  const details = [];
  if (units > 1) {
    details.push(
      `${localizer.formatCount(units)} × ${localizer.formatMoney(productCost, currency)}`,
    );
  }
  if (foreignCost) details.push(describeForeignCost(foreignCost, localizer));
  return details.length > 0 ? details.join(' · ') : undefined;
}

/** Returns how the amount of `charge` arises, or undefined for a plain fixed amount. */
export function describeCharge(
  charge: Charge,
  inputs: SaleInputs,
  localizer: Localizer,
): string | undefined {
  const { t, formatPct } = localizer;
  if (charge.kind === 'goods') return describeGoods(inputs, localizer);
  if (charge.basis === 'fixed') return charge.limit && t(`pricing.limits.${charge.limit}`);
  const pct = formatPct(toPct(charge.value));
  return charge.limit ? t('pricing.cappedAtPct', { pct }) : t(`pricing.${charge.basis}`, { pct });
}

/** For example "20% margin". */
export function describeTarget(
  { kind, value }: Target,
  currency: Currency,
  localizer: Localizer,
): string {
  const { t, formatMoney, formatPct } = localizer;
  return t(`pricing.targetSummary.${kind}`, {
    value: kind === 'profit' ? formatMoney(value, currency) : formatPct(value),
  });
}

export function describeUnpricedQuote(
  quote: UnpricedQuote,
  { t, formatWeight }: Localizer,
): string {
  return quote.status === 'overweight'
    ? t('pricing.overweight', { weight: formatWeight(quote.maxGrams) })
    : t(`pricing.${quote.status}`);
}
