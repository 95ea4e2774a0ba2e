import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { ValueRow } from '@/components/layout/ValueRow';
import { ChargeRows } from '@/components/pricing/BreakdownList';
import { getProfitTone } from '@/components/pricing/profitTone';
import { ProportionBar } from '@/components/pricing/ProportionBar';
import { Text } from '@/components/text/Text';
import { describeUnpricedQuote } from '@/i18n/describePricing';
import { combineFields, getVisibleErrors } from '@/logic/fieldErrors';
import { createExampleQuote } from '@/logic/marketplaces/feeExample';
import { CURRENCY_SYMBOLS, getAmountStep, type SaleCurrency } from '@/logic/money/currency';
import { parsePrice, parseWeight } from '@/logic/money/parseField';
import { withDefault } from '@/logic/money/parseNumber';
import type { Quote } from '@/logic/pricing/quote';
import type { FeeSchedule } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';

/** 100.00, or 10,000 in a currency without cents. */
const EXAMPLE_PRICE_STEPS = 10_000;

function ExampleOutcome({ quote }: { quote: Quote | null }) {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  if (quote?.status !== 'priced') {
    return (
      <Text tone="secondary">
        {quote ? describeUnpricedQuote(quote, localizer) : t('platformEditor.example.incomplete')}
      </Text>
    );
  }

  const { inputs } = quote.model;
  const { platformFees, platformLines, sellerLines, payout } = quote.breakdown;
  const extraLines = sellerLines.filter((line) => line.charge.kind === 'extra');
  const payoutTone = getProfitTone(payout);
  return (
    <>
      <ProportionBar shares={{ sellerCosts: 0, platformFees, profit: payout }} />
      <ValueRow
        testID="example-fees"
        marker="orange"
        tone="orange"
        isStrong
        label={t('pricing.platformFees')}
        value={formatMoney(platformFees, inputs.currency)}
      />
      <ChargeRows lines={platformLines} inputs={inputs} />
      <ValueRow
        marker={payoutTone}
        tone={payoutTone}
        isStrong
        label={t('pricing.payout')}
        value={formatMoney(payout, inputs.currency)}
      />
      {extraLines.length > 0 && <ChargeRows lines={extraLines} inputs={inputs} />}
    </>
  );
}

interface FeeExampleProps {
  /** Null while the form has errors. */
  fees: FeeSchedule | null;
  hasShipping: boolean;
  currency: SaleCurrency;
}

export function FeeExample({ fees, hasShipping, currency }: FeeExampleProps) {
  const { t, decimalMark, formatAmount } = useLocalizer();
  const [priceText, setPriceText] = useState(
    formatAmount(EXAMPLE_PRICE_STEPS * getAmountStep(currency), currency),
  );
  const [weightText, setWeightText] = useState('500');
  const sale = combineFields({
    price: parsePrice(priceText, currency, decimalMark),
    weightGrams: withDefault(parseWeight(hasShipping ? weightText : '', 'g', decimalMark), null),
  });
  const errors = getVisibleErrors(sale, true);

  return (
    <Section title={t('platformEditor.example.title')}>
      <Card>
        <Row gap="sm" align="flex-start">
          <TextField
            isFlexible
            isNumeric
            label={t('platformEditor.example.price')}
            prefix={CURRENCY_SYMBOLS[currency]}
            value={priceText}
            onChangeText={setPriceText}
            error={errors.price}
          />
          {hasShipping && (
            <TextField
              isFlexible
              isNumeric
              label={t('pricing.weight')}
              suffix="g"
              value={weightText}
              onChangeText={setWeightText}
              error={errors.weightGrams}
            />
          )}
        </Row>
        <ExampleOutcome
          quote={fees && sale.ok ? createExampleQuote(fees, { currency, ...sale.value }) : null}
        />
      </Card>
    </Section>
  );
}
