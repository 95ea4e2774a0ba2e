import type { Currency } from '@/logic/money/currency';
import type { SourceSnapshot } from '@/logic/records/calculation';
import type { CostLine } from '@/logic/records/costStructure';
import type { BandRange } from '@/logic/records/feeRules';
import type { FeeSchedule } from '@/logic/records/platformProfile';

import type { Localizer } from './localizer';

export interface FeeDescription {
  label: string;
  value: string;
}

export function describePriceRange(
  { minPrice, maxPrice }: BandRange,
  currency: Currency,
  { t, formatMoney }: Localizer,
): string {
  const min = formatMoney(minPrice, currency);
  if (maxPrice === null) {
    return minPrice === 0 ? t('pricing.range.any') : t('pricing.range.from', { min });
  }
  const max = formatMoney(maxPrice, currency);
  return minPrice === 0
    ? t('pricing.range.upTo', { max })
    : t('pricing.range.between', { min, max });
}

/** One line for lists, such as "14–20% + R$ 4.50–26.00". */
export function summarizeFees(fees: FeeSchedule, currency: Currency, localizer: Localizer): string {
  const { t, formatPct, formatMoney, formatNumber, formatAmount } = localizer;
  const bands = fees.feeBands.length > 0 ? fees.feeBands : [fees];
  const commissions = bands.map((band) => band.commissionPct ?? fees.commissionPct);
  const fixedFees = bands.map((band) => band.fixedFee);
  const [minPct, maxPct] = [Math.min(...commissions), Math.max(...commissions)];
  const [minFee, maxFee] = [Math.min(...fixedFees), Math.max(...fixedFees)];

  const parts = [(minPct < maxPct ? `${formatNumber(minPct)}–` : '') + formatPct(maxPct)];
  if (maxFee > 0) {
    parts.push(
      formatMoney(minFee, currency) + (minFee < maxFee ? `–${formatAmount(maxFee, currency)}` : ''),
    );
  }
  if (fees.serviceFee) {
    parts.push(t('pricing.summary.serviceFee', { pct: formatPct(fees.serviceFee.pct) }));
  }
  if (fees.shipping) parts.push(t('pricing.summary.shipping'));
  if (fees.extraPct > 0) parts.push(t('pricing.summary.extra', { pct: formatPct(fees.extraPct) }));
  return parts.join(' + ');
}

export function summarizeSource(
  source: SourceSnapshot,
  currency: Currency,
  localizer: Localizer,
): string {
  switch (source.type) {
    case 'platform':
      return summarizeFees(source.fees, currency, localizer);
    case 'custom':
      return localizer.t('pricing.summary.costLines', { count: source.lines.length });
    case 'none':
      return localizer.t('pricing.summary.noPlatform');
  }
}

function describeBaseFees(
  fees: FeeSchedule,
  currency: Currency,
  localizer: Localizer,
): FeeDescription[] {
  const { t, formatPct, formatMoney } = localizer;
  if (fees.feeBands.length === 0) {
    return [
      { label: t('pricing.charges.commission'), value: formatPct(fees.commissionPct) },
      { label: t('pricing.charges.fixedFee'), value: formatMoney(fees.fixedFee, currency) },
    ];
  }
  return fees.feeBands.map((band) => ({
    label: describePriceRange(band, currency, localizer),
    value: `${formatPct(band.commissionPct ?? fees.commissionPct)} + ${formatMoney(band.fixedFee, currency)}`,
  }));
}

function describeAdditionalFees(
  fees: FeeSchedule,
  currency: Currency,
  localizer: Localizer,
): FeeDescription[] {
  const { t, formatPct, formatMoney } = localizer;
  const { minCommission, serviceFee, lowPriceCap, shipping, extraPct } = fees;
  const descriptions: FeeDescription[] = [];
  if (minCommission) {
    descriptions.push({
      label: t('pricing.minCommission'),
      value: formatMoney(minCommission, currency),
    });
  }
  if (serviceFee) {
    const pct = formatPct(serviceFee.pct);
    descriptions.push({
      label: t('pricing.charges.serviceFee'),
      value:
        serviceFee.cap === null
          ? pct
          : t('pricing.pctUpTo', { pct, cap: formatMoney(serviceFee.cap, currency) }),
    });
  }
  if (shipping) {
    descriptions.push({
      label: t('pricing.charges.tableShipping'),
      value: t('pricing.byWeightAndPrice'),
    });
  }
  if (lowPriceCap) {
    descriptions.push({
      label: t('pricing.lowPriceCap', { price: formatMoney(lowPriceCap.below, currency) }),
      value: t('pricing.pctOfPrice', { pct: formatPct(lowPriceCap.pct) }),
    });
  }
  if (extraPct > 0) {
    descriptions.push({ label: t('pricing.charges.extra'), value: formatPct(extraPct) });
  }
  return descriptions;
}

export function describeCostLine(
  { label, kind, value }: CostLine,
  currency: Currency,
  localizer: Localizer,
): FeeDescription {
  const { t, formatPct, formatMoney } = localizer;
  return {
    label,
    value:
      kind === 'fixed'
        ? formatMoney(value, currency)
        : t(`pricing.${kind}`, { pct: formatPct(value) }),
  };
}

/** Lists every fee of `source`, for a saved calculation's details and for reports. */
export function describeSourceFees(
  source: SourceSnapshot,
  currency: Currency,
  localizer: Localizer,
): FeeDescription[] {
  switch (source.type) {
    case 'platform':
      return [
        ...describeBaseFees(source.fees, currency, localizer),
        ...describeAdditionalFees(source.fees, currency, localizer),
      ];
    case 'custom':
      return source.lines.map((line) => describeCostLine(line, currency, localizer));
    case 'none':
      return [];
  }
}
