import { useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Disclosure, DisclosureBody } from '@/components/layout/Disclosure';
import { ValueRow } from '@/components/layout/ValueRow';
import { getProfitTone } from '@/components/pricing/profitTone';
import { ProportionBar } from '@/components/pricing/ProportionBar';
import { combineFields, getVisibleErrors } from '@/logic/fieldErrors';
import { parsePct } from '@/logic/money/parseField';
import { findBreakEvenPrice, MAX_DISCOUNT_PCT, planDiscount } from '@/logic/pricing/discount';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import { isOnTarget } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';

interface DiscountPlannerProps {
  model: PricingModel;
  price: number;
  onSelectPrice: (price: number) => void;
}

function DiscountOutcome({
  model,
  price,
  discountPct,
  onSelectPrice,
}: DiscountPlannerProps & { discountPct: number }) {
  const { t, formatMoney, formatMargin, formatPct } = useLocalizer();
  const { currency } = model.inputs;
  const { discounted, targetListPrice } = planDiscount(model, price, discountPct);
  const isStillOnTarget = isOnTarget(model, discounted.price);
  return (
    <>
      <ValueRow
        label={t('result.discount.buyerPays')}
        tone="blue"
        value={formatMoney(discounted.price, currency)}
      />
      <ValueRow
        testID="discount-profit"
        isStrong
        label={t('result.discount.profit')}
        detail={t('pricing.targetSummary.margin', { value: formatMargin(discounted.netMarginPct) })}
        tone={getProfitTone(discounted.profit)}
        value={formatMoney(discounted.profit, currency)}
      />
      <ProportionBar shares={discounted} isSlim />
      {isStillOnTarget && <Notice accent="green" message={t('result.discount.stillOnTarget')} />}
      {!isStillOnTarget && targetListPrice !== null && (
        <Notice
          accent="blue"
          icon="pricetag"
          message={t('result.discount.listPrice', {
            price: formatMoney(targetListPrice, currency),
            pct: formatPct(discountPct),
          })}
          action={{
            label: t('pricing.usePrice', { price: formatMoney(targetListPrice, currency) }),
            onPress: () => onSelectPrice(targetListPrice),
          }}
        />
      )}
    </>
  );
}

export function DiscountPlanner(props: DiscountPlannerProps) {
  const { t, decimalMark, formatMoney } = useLocalizer();
  const [text, setText] = useState('');
  const fields = combineFields({
    pct: parsePct(text, decimalMark, { max: MAX_DISCOUNT_PCT, isZeroAllowed: false }),
  });
  const breakEvenPrice = findBreakEvenPrice(props.model, props.price);
  const summary =
    breakEvenPrice === null
      ? t('result.discount.noRoom')
      : t('result.discount.room', {
          price: formatMoney(breakEvenPrice, props.model.inputs.currency),
        });

  return (
    <RowGroup>
      <Disclosure title={t('result.discount.title')} summary={summary}>
        <DisclosureBody>
          <NumberField
            label={t('result.discount.label')}
            suffix="%"
            value={text}
            onChangeText={setText}
            error={getVisibleErrors(fields, false).pct}
          />
          {fields.ok && <DiscountOutcome {...props} discountPct={fields.value.pct} />}
        </DisclosureBody>
      </Disclosure>
    </RowGroup>
  );
}
