import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { StatusTag } from '@/components/feedback/StatusTag';
import { NumberField } from '@/components/fields/NumberField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { ValueRow } from '@/components/layout/ValueRow';
import { QuoteWarnings } from '@/components/pricing/QuoteWarnings';
import { Text } from '@/components/text/Text';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import { getBreakdown } from '@/logic/pricing/breakdown';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import type { ZoneKind } from '@/logic/pricing/profitZones';
import type { PricedQuote } from '@/logic/pricing/quote';
import { isOnTarget } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';
import type { TypedPrice } from '@/state/useTypedPrice';

import { createExplorerGeometry, ZONE_ACCENTS, type ExplorerGeometry } from './explorerGeometry';
import { PriceSlider } from './PriceSlider';
import { ProfitChart } from './ProfitChart';

function getQuoteZone({ model, breakdown }: PricedQuote): ZoneKind {
  if (breakdown.profit < 0) return 'loss';
  return isOnTarget(model, breakdown.price) ? 'onTarget' : 'belowTarget';
}

interface NotablePricesProps {
  model: PricingModel;
  geometry: ExplorerGeometry;
  suggestedPrice: number | null;
}

function NotablePrices({
  model,
  geometry: { breakEvenPrice, dropPrices },
  suggestedPrice,
}: NotablePricesProps) {
  const { t, formatMoney } = useLocalizer();
  const { currency } = model.inputs;
  return (
    <Column gap="sm">
      {breakEvenPrice !== null && (
        <ValueRow
          marker="red"
          label={t('result.breakEven')}
          value={formatMoney(breakEvenPrice, currency)}
        />
      )}
      {suggestedPrice !== null && (
        <ValueRow
          marker="green"
          label={t('pricing.suggestedPrice')}
          value={formatMoney(suggestedPrice, currency)}
        />
      )}
      {dropPrices.map((price) => {
        const nextPrice = price + model.step;
        const drop = getBreakdown(model, price).profit - getBreakdown(model, nextPrice).profit;
        return (
          <ValueRow
            key={price}
            marker="orange"
            label={t('result.profitDrop', { drop: formatMoney(drop, currency) })}
            value={formatMoney(nextPrice, currency)}
          />
        );
      })}
    </Column>
  );
}

interface PriceExplorerProps {
  model: PricingModel;
  /** Null while no price reaches the target and none is typed. */
  quote: PricedQuote | null;
  typedPrice: TypedPrice;
}

export function PriceExplorer({ model, quote, typedPrice }: PriceExplorerProps) {
  const localizer = useLocalizer();
  const { t, formatAmount, formatMoney } = localizer;
  const { currency } = model.inputs;
  const suggestedPrice = quote?.suggestion?.price ?? null;
  const currentPrice = quote?.breakdown.price ?? null;
  const geometry = createExplorerGeometry(model, { suggestedPrice, currentPrice }, localizer);
  const sliderPrice = currentPrice ?? geometry.xAxis.min;
  const zone = quote && getQuoteZone(quote);

  return (
    <Section title={t('result.tryPrice')}>
      <Card>
        <Row justify="space-between" gap="sm">
          <Text variant="footnote" tone="secondary">
            {t('result.chartLabel')}
          </Text>
          {zone && <StatusTag accent={ZONE_ACCENTS[zone]} label={t(`pricing.zones.${zone}`)} />}
        </Row>
        <View>
          <ProfitChart
            model={model}
            geometry={geometry}
            suggestedPrice={suggestedPrice}
            currentPrice={currentPrice}
          />
          <PriceSlider
            label={t('pricing.price')}
            geometry={geometry}
            price={sliderPrice}
            priceText={formatMoney(sliderPrice, currency)}
            onChange={typedPrice.setPrice}
          />
          <NumberField
            label={t('pricing.yourPrice')}
            prefix={CURRENCY_SYMBOLS[currency]}
            placeholder={formatAmount(suggestedPrice ?? 0, currency)}
            value={typedPrice.text}
            onChangeText={typedPrice.setText}
            error={typedPrice.error}
          />
        </View>
        {quote && quote.manualPrice !== null && (
          <QuoteWarnings quote={quote} onSelectPrice={typedPrice.setPrice} />
        )}
        <NotablePrices model={model} geometry={geometry} suggestedPrice={suggestedPrice} />
        {suggestedPrice !== null && typedPrice.text !== '' && (
          <Button
            variant="plain"
            label={t('result.resetPrice')}
            onPress={() => typedPrice.setText('')}
          />
        )}
      </Card>
    </Section>
  );
}
