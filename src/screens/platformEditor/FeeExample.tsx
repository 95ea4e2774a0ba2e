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
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import type { Quote } from '@/logic/pricing/quote';
import { useLocalizer } from '@/state/appContext';

import type { FeeExampleState } from './useFeeExample';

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

export function FeeExample({ currency, priceField, weightField, quote }: FeeExampleState) {
  const { t } = useLocalizer();
  return (
    <Section title={t('platformEditor.example.title')}>
      <Card>
        <Row gap="sm" align="flex-start">
          <TextField
            {...priceField}
            isFlexible
            isNumeric
            label={t('platformEditor.example.price')}
            prefix={CURRENCY_SYMBOLS[currency]}
          />
          {weightField && (
            <TextField
              {...weightField}
              isFlexible
              isNumeric
              label={t('pricing.weight')}
              suffix="g"
            />
          )}
        </Row>
        <ExampleOutcome quote={quote} />
      </Card>
    </Section>
  );
}

/** The example in one line, which stays in view above the Save button. */
export function FeeExampleSummary({ currency, quote }: FeeExampleState) {
  const { t, formatMoney } = useLocalizer();
  return (
    <Text variant="footnote" tone="secondary" align="center" isNumeric>
      {quote?.status === 'priced'
        ? t('platformEditor.example.summary', {
            price: formatMoney(quote.breakdown.price, currency),
            fees: formatMoney(quote.breakdown.platformFees, currency),
          })
        : t('platformEditor.example.incomplete')}
    </Text>
  );
}
