import { RowGroup } from '@/components/layout/Card';
import { Disclosure, DisclosureBody } from '@/components/layout/Disclosure';
import { ValueRow } from '@/components/layout/ValueRow';
import { getPriceWorking } from '@/logic/pricing/priceWorking';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import type { PriceSuggestion } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';

export function PriceWorking({
  model,
  suggestion,
}: {
  model: PricingModel;
  suggestion: PriceSuggestion;
}) {
  const { t, formatMoney, formatPct } = useLocalizer();
  const { currency, target, rounding } = model.inputs;
  const { fixedCosts, amountToCover, chargesPct, remainingPct, quotient } = getPriceWorking(
    model,
    suggestion,
  );
  const toMoney = (cents: number) => formatMoney(cents, currency);
  const isMargin = target.kind === 'margin';

  return (
    <RowGroup>
      <Disclosure title={t('result.working.title')}>
        <DisclosureBody>
          <ValueRow
            label={t('result.working.amountToCover')}
            detail={
              isMargin
                ? t('result.working.fixedCosts')
                : t('result.working.fixedCostsAndProfit', {
                    costs: toMoney(fixedCosts),
                    profit: toMoney(amountToCover - fixedCosts),
                  })
            }
            value={toMoney(amountToCover)}
          />
          <ValueRow
            label={t('result.working.remainingShare')}
            detail={t(
              isMargin ? 'result.working.lessChargesAndMargin' : 'result.working.lessCharges',
              { charges: formatPct(chargesPct), margin: formatPct(target.value) },
            )}
            value={formatPct(remainingPct)}
          />
          <ValueRow
            isStrong
            label={`${toMoney(amountToCover)} ÷ ${formatPct(remainingPct)}`}
            detail={t('result.working.roundedUp')}
            value={toMoney(quotient)}
          />
          {suggestion.formulaPrice > quotient && (
            <ValueRow
              isStrong
              label={t('result.working.bandStart')}
              value={toMoney(suggestion.formulaPrice)}
            />
          )}
          {suggestion.price > suggestion.formulaPrice && (
            <ValueRow
              isStrong
              label={t(
                rounding === 'none' ? 'result.working.lineRounding' : 'result.working.ending',
              )}
              value={toMoney(suggestion.price)}
            />
          )}
        </DisclosureBody>
      </Disclosure>
    </RowGroup>
  );
}
