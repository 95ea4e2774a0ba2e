import { DraftNumberField } from '@/components/draft/DraftNumberField';
import { PCT_INPUT_PROPS, useMoneyInputProps } from '@/components/fields/fieldUnits';
import { RowGroup, SeparatedRows } from '@/components/layout/Card';
import { Disclosure } from '@/components/layout/Disclosure';
import type { Localizer } from '@/i18n/localizer';
import type { CalculatorDraft } from '@/logic/calculator/draft';
import { parseMoreCosts, type DraftErrors } from '@/logic/calculator/parseDraft';
import type { SaleCurrency } from '@/logic/money/currency';
import { toBasisPoints, toPct } from '@/logic/money/integerMath';
import { useLocalizer } from '@/state/appContext';
import { useDraftSelector } from '@/state/draftStore';
import { useSettings } from '@/state/useSettings';

function summarizeMoreCosts(
  draft: CalculatorDraft,
  currency: SaleCurrency,
  { t, decimalMark, formatMoney, formatPct }: Localizer,
): string {
  const costs = parseMoreCosts(draft, currency, decimalMark);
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
  const localizer = useLocalizer();
  const { t } = localizer;
  const { currency } = useSettings();
  const moneyProps = useMoneyInputProps(currency);
  const summary = useDraftSelector((draft) => summarizeMoreCosts(draft, currency, localizer));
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
