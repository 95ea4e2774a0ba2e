import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnpricedNotice } from '@/components/draft/UnpricedNotice';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { CopyPriceButton } from '@/components/pricing/CopyPriceButton';
import { LowerPriceNotice } from '@/components/pricing/LowerPriceNotice';
import { PriceHeadline } from '@/components/pricing/PriceHeadline';
import { getProfitTone } from '@/components/pricing/profitTone';
import { QuoteWarnings } from '@/components/pricing/QuoteWarnings';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Text } from '@/components/text/Text';
import { describeTarget, getSourceName } from '@/i18n/describePricing';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import type { PricedQuote, Quote } from '@/logic/pricing/quote';
import type { SourceSnapshot } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';
import { spacing, typography } from '@/theme/tokens';

function ResultSentence({ quote: { breakdown, model } }: { quote: PricedQuote }) {
  const { formatMoney, formatMargin } = useLocalizer();
  const { currency } = model.inputs;
  return (
    <Text align="center" style={styles.sentence}>
      <Trans
        i18nKey={breakdown.profit < 0 ? 'result.lossSentence' : 'result.profitSentence'}
        values={{
          price: formatMoney(breakdown.price, currency),
          profit: formatMoney(Math.abs(breakdown.profit), currency),
          margin: formatMargin(breakdown.netMarginPct),
        }}
        components={{ amount: <Text tone={getProfitTone(breakdown.profit)} isStrong /> }}
      />
    </Text>
  );
}

interface ResultCardProps {
  source: SourceSnapshot;
  quote: Extract<Quote, { model: PricingModel }>;
  onSelectPrice: (price: number) => void;
}

export function ResultCard({ source, quote, onSelectPrice }: ResultCardProps) {
  const localizer = useLocalizer();
  const [productName] = useDraftProperty('productName');
  const { currency, target } = quote.model.inputs;
  const details = [productName.trim(), describeTarget(target, currency, localizer)].filter(Boolean);
  const pricedQuote = quote.status === 'priced' ? quote : null;
  const suggestion = pricedQuote?.suggestion;
  const isSuggested = pricedQuote?.breakdown.price === suggestion?.price;

  return (
    <Card>
      <View style={styles.header}>
        <SourceBadge source={source} />
        <Column gap="xxs" isFlexible>
          <Text isStrong>{getSourceName(source, localizer)}</Text>
          <Text variant="footnote" tone="secondary">
            {details.join(' · ')}
          </Text>
        </Column>
        {pricedQuote && <CopyPriceButton price={pricedQuote.breakdown.price} currency={currency} />}
      </View>
      <PriceHeadline
        testID="result-price"
        caption={localizer.t(isSuggested ? 'pricing.suggestedPrice' : 'pricing.yourPrice')}
        breakdown={pricedQuote?.breakdown ?? null}
        currency={currency}
      >
        {suggestion?.lowerPrice && (
          <LowerPriceNotice
            lowerPrice={suggestion.lowerPrice}
            currency={currency}
            onSelectPrice={onSelectPrice}
          />
        )}
      </PriceHeadline>
      {quote.status === 'priced' ? (
        <ResultSentence quote={quote} />
      ) : (
        <UnpricedNotice quote={quote} />
      )}
      {pricedQuote?.manualPrice === null && (
        <QuoteWarnings quote={pricedQuote} onSelectPrice={onSelectPrice} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
    marginTop: -spacing.xs,
  },
  // Two lines, so that the slider below stays still while the sentence changes.
  sentence: { minHeight: typography.body.lineHeight * 2 },
});
