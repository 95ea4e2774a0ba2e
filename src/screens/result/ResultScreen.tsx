import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { AdBanner } from '@/components/ads/AdBanner';
import { ActionTiles, type IconAction } from '@/components/controls/ActionTiles';
import { IncompleteDraftState } from '@/components/draft/IncompleteDraftState';
import { useDraftSave, type SaveContent } from '@/components/draft/useDraftSave';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { BreakdownList } from '@/components/pricing/BreakdownList';
import { StickyPriceBar } from '@/components/pricing/StickyPriceBar';
import { HelpButton } from '@/components/sheets/HelpButton';
import { repriceQuote, type PricedQuote } from '@/logic/pricing/quote';
import { createCalculation } from '@/logic/pricing/savedCalculation';
import type { FeeSource } from '@/logic/records/feeSource';
import { useLocalizer } from '@/state/appContext';
import { useDraftSelector } from '@/state/draftStore';
import { useDraftPricer } from '@/state/useDraftPricer';
import { useTypedPrice } from '@/state/useTypedPrice';

import { DiscountPlanner } from './DiscountPlanner';
import { PriceExplorer } from './PriceExplorer';
import { PriceWorking } from './PriceWorking';
import { ResultCard } from './ResultCard';

const HELP_TOPICS = ['payout', 'marginVsMarkup', 'priceTraps'] as const;

function getSaveContent(source: FeeSource, quote: PricedQuote): SaveContent {
  return {
    key: JSON.stringify([source, quote.model.inputs, quote.breakdown.price]),
    createCalculations: (productName, createdAt) => [
      createCalculation({ id: randomUUID(), createdAt, productName, source, quote }),
    ],
  };
}

export function ResultScreen() {
  const { t } = useLocalizer();
  const typedPrice = useTypedPrice();
  const priceDraft = useDraftPricer();
  const { source, quote: suggestedQuote } = useDraftSelector(priceDraft);
  const quote =
    suggestedQuote && typedPrice.price !== null
      ? repriceQuote(suggestedQuote, typedPrice.price)
      : suggestedQuote;
  const pricedQuote = quote?.status === 'priced' ? quote : null;
  const saveContent = pricedQuote && !typedPrice.error ? getSaveContent(source, pricedQuote) : null;
  const { saveButton, ensureSaved } = useDraftSave(t('result.save'), saveContent);

  if (quote?.status !== 'priced' && quote?.status !== 'impossible') {
    return (
      <Screen title={t('result.title')}>
        <IncompleteDraftState />
      </Screen>
    );
  }

  const { model } = quote;
  const actions: IconAction[] = [
    {
      icon: 'podium-outline',
      label: t('result.compare'),
      onPress: () =>
        router.push({
          pathname: '/compare',
          params: pricedQuote ? { price: pricedQuote.breakdown.price } : {},
        }),
    },
    { icon: 'create-outline', label: t('result.editInputs'), onPress: () => router.dismissTo('/') },
  ];
  const exportAction: IconAction = {
    icon: 'share-outline',
    label: t('result.saveAndExport'),
    onPress: () =>
      ensureSaved(({ id }) => router.push({ pathname: '/export', params: { calculationId: id } })),
  };

  return (
    <Screen
      title={t('result.title')}
      actions={<HelpButton topics={HELP_TOPICS} />}
      stickyBar={
        pricedQuote && (
          <StickyPriceBar breakdown={pricedQuote.breakdown} currency={model.inputs.currency} />
        )
      }
      footer={saveButton}
    >
      <ResultCard source={source.snapshot} quote={quote} onSelectPrice={typedPrice.setPrice} />
      <ActionTiles actions={saveContent ? [...actions, exportAction] : actions} />
      {pricedQuote && (
        <Section title={t('pricing.breakdown')}>
          <Card>
            <BreakdownList breakdown={pricedQuote.breakdown} inputs={model.inputs} />
          </Card>
        </Section>
      )}
      {pricedQuote?.suggestion && (
        <PriceWorking model={model} suggestion={pricedQuote.suggestion} />
      )}
      <AdBanner placement="result" />
      <PriceExplorer model={model} quote={pricedQuote} typedPrice={typedPrice} />
      {pricedQuote && (
        <DiscountPlanner
          model={model}
          price={pricedQuote.breakdown.price}
          onSelectPrice={typedPrice.setPrice}
        />
      )}
    </Screen>
  );
}
