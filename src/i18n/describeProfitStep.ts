import { pairLines } from '@/logic/history/pairLines';
import type { ProfitStep } from '@/logic/history/profitChange';
import { toPct } from '@/logic/money/integerMath';
import type { BreakdownLine } from '@/logic/pricing/breakdown';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';

import { describeTarget, getChargeLabel, getSourceName } from './describePricing';
import type { Localizer } from './localizer';

interface TextChange {
  label?: string;
  before: string | null;
  after: string | null;
}

function listAllLines(calculation: Calculation): BreakdownLine[] {
  const { platformLines, sellerLines } = getSavedBreakdown(calculation);
  return [...platformLines, ...sellerLines];
}

/** Compares each charge as it was set: a percentage or an amount. */
function listChargeChanges({ before, after }: ProfitStep, localizer: Localizer): TextChange[] {
  const pairs = pairLines({ earlier: listAllLines(before), later: listAllLines(after) });
  return pairs.map(({ charge, earlier, later }) => {
    const formatLine = (line: BreakdownLine | null) =>
      (line?.charge ?? charge).basis === 'fixed'
        ? localizer.formatMoney(line?.amount ?? 0, after.currency)
        : localizer.formatPct(toPct(line?.charge.value ?? 0));
    return {
      label: charge.kind === 'goods' ? undefined : getChargeLabel(charge, localizer),
      before: formatLine(earlier),
      after: formatLine(later),
    };
  });
}

function listChanges(step: ProfitStep, localizer: Localizer): TextChange[] {
  const { t, formatCount, formatMoney, formatNumber, formatWeight } = localizer;
  const compareSides = (formatSide: (side: Calculation) => string | null, label?: string) => ({
    label,
    before: formatSide(step.before),
    after: formatSide(step.after),
  });
  const formatPrice = (side: Calculation) => formatMoney(side.resultPrice, side.currency);

  switch (step.cause) {
    case 'goods':
      return [
        ...listChargeChanges(step, localizer),
        compareSides(({ units }) => formatCount(units), t('pricing.units')),
        compareSides(
          ({ foreignCost }) => foreignCost && formatNumber(foreignCost.rate),
          t('pricing.exchangeRate'),
        ),
      ];
    case 'otherCosts':
      return listChargeChanges(step, localizer);
    case 'fees':
      return [
        compareSides(({ sourceSnapshot }) => getSourceName(sourceSnapshot, localizer)),
        compareSides(
          ({ weightGrams }) => (weightGrams === null ? null : formatWeight(weightGrams)),
          t('pricing.weight'),
        ),
        ...listChargeChanges(step, localizer),
      ];
    case 'price':
    case 'repricing':
      return [compareSides(formatPrice)];
    case 'target':
      return [
        compareSides(({ target, currency }) => describeTarget(target, currency, localizer)),
        compareSides(formatPrice, t('pricing.price')),
      ];
  }
}

/** Returns a line such as "Commission: 12% → 14%" for each value that `step` changes. */
export function describeProfitStep(step: ProfitStep, localizer: Localizer): string[] {
  return listChanges(step, localizer)
    .filter(({ before, after }) => before !== null && after !== null && before !== after)
    .map(({ label, before, after }) => `${label ? `${label}: ` : ''}${before} → ${after}`);
}
