import { DraftNumberField } from '@/components/draft/DraftNumberField';
import { PCT_INPUT_PROPS, useMoneyInputProps } from '@/components/fields/fieldUnits';
import { RowGroup, SeparatedRows } from '@/components/layout/Card';
import { Disclosure } from '@/components/layout/Disclosure';
import { parseMoreCosts, type DraftErrors } from '@/logic/calculator/parseDraft';
import { toBasisPoints, toPct } from '@/logic/money/integerMath';
import { useLocalizer } from '@/state/appContext';
import { useDraft } from '@/state/draftStore';
import { useSettings } from '@/state/useSettings';

function useMoreCostsSummary(): string {
  const { t, decimalMark, formatMoney, formatPct } = useLocalizer();
  const { currency } = useSettings();
  const costs = parseMoreCosts(useDraft(), currency, decimalMark);
  if (!costs.ok) return t('common.checkFields');

  const { units, shippingCost, otherCosts, adsPct, affiliatePct } = costs.value;
  const fixedTotal = shippingCost + otherCosts;
  const pctTotal = toPct(toBasisPoints(adsPct) + toBasisPoints(affiliatePct));
  const parts = [];
  if (units > 1) parts.push(t('calculator.kitOf', { units }));
  if (fixedTotal > 0) parts.push(formatMoney(fixedTotal, currency));
  if (pctTotal > 0) parts.push(t('pricing.pctOfPrice', { pct: formatPct(pctTotal) }));
  return parts.length > 0 ? parts.join(' · ') : t('calculator.moreCostsHint');
}

export function MoreCosts({ errors }: { errors: DraftErrors }) {
  const { t } = useLocalizer();
  const moneyProps = useMoneyInputProps(useSettings().currency);
  const summary = useMoreCostsSummary();
  const { units, shippingCost, otherCosts, adsPct, affiliatePct } = errors;
  const hasError = [units, shippingCost, otherCosts, adsPct, affiliatePct].some(Boolean);
  return (
    <RowGroup>
      <Disclosure title={t('calculator.moreCosts')} summary={summary} hasError={hasError}>
        <SeparatedRows>
          <DraftNumberField
            name="units"
            inputMode="numeric"
            placeholder="1"
            label={t('pricing.units')}
            error={units}
          />
          <DraftNumberField
            {...moneyProps}
            name="shippingCost"
            label={t('pricing.charges.shipping')}
            error={shippingCost}
          />
          <DraftNumberField
            {...moneyProps}
            name="otherCosts"
            label={t('pricing.charges.otherCosts')}
            error={otherCosts}
          />
          <DraftNumberField
            {...PCT_INPUT_PROPS}
            name="adsPct"
            label={t('pricing.charges.ads')}
            error={adsPct}
          />
          <DraftNumberField
            {...PCT_INPUT_PROPS}
            name="affiliatePct"
            label={t('pricing.charges.affiliate')}
            error={affiliatePct}
          />
        </SeparatedRows>
      </Disclosure>
    </RowGroup>
  );
}
