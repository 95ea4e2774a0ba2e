import { router } from 'expo-router';

import { UnpricedNotice } from '@/components/draft/UnpricedNotice';
import { Card } from '@/components/layout/Card';
import { LowerPriceNotice } from '@/components/pricing/LowerPriceNotice';
import { PriceHeadline } from '@/components/pricing/PriceHeadline';
import { QuoteWarnings } from '@/components/pricing/QuoteWarnings';
import { StickyPriceBar } from '@/components/pricing/StickyPriceBar';
import { useLocalizer } from '@/state/appContext';
import { useDraftSelector } from '@/state/draftStore';
import type { DraftPricer } from '@/state/useDraftPricer';
import { useSettings } from '@/state/useSettings';

import { BaselineNotice } from './BaselineNotice';

function openResultAtPrice(price: number) {
  router.navigate({ pathname: '/result', params: { price } });
}

export function LivePriceCard({ priceDraft }: { priceDraft: DraftPricer }) {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const { quote } = useDraftSelector(priceDraft);
  const pricedQuote = quote?.status === 'priced' ? quote : null;
  const lowerPrice = pricedQuote?.suggestion?.lowerPrice;
  const hasNoPrice = quote?.status === 'impossible' || quote?.status === 'overweight';

  return (
    <Card>
      <PriceHeadline
        testID="live-price"
        caption={t('pricing.suggestedPrice')}
        breakdown={pricedQuote?.breakdown ?? null}
        currency={currency}
        hint={hasNoPrice ? undefined : t(quote ? 'pricing.weightRequired' : 'calculator.emptyHint')}
      >
        {lowerPrice && (
          <LowerPriceNotice
            lowerPrice={lowerPrice}
            currency={currency}
            onSelectPrice={openResultAtPrice}
          />
        )}
      </PriceHeadline>
      {hasNoPrice && <UnpricedNotice quote={quote} />}
      {pricedQuote && <BaselineNotice quote={pricedQuote} />}
    </Card>
  );
}

/** It belongs below the main fields, so that it never moves the field that is being typed in. */
export function LiveWarnings({ priceDraft }: { priceDraft: DraftPricer }) {
  const { quote } = useDraftSelector(priceDraft);
  if (quote?.status !== 'priced') return null;
  return <QuoteWarnings quote={quote} onSelectPrice={openResultAtPrice} />;
}

export function LiveStickyBar({ priceDraft }: { priceDraft: DraftPricer }) {
  const { quote } = useDraftSelector(priceDraft);
  if (quote?.status !== 'priced') return null;
  return <StickyPriceBar breakdown={quote.breakdown} currency={quote.model.inputs.currency} />;
}
