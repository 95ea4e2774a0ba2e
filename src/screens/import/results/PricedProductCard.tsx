import { LowerPriceToggle } from '@/components/catalog/LowerPriceToggle';
import { Card, Separator } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { ValueRow } from '@/components/layout/ValueRow';
import { getProfitTone } from '@/components/pricing/profitTone';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { PricedProduct, SourcePrice } from '@/logic/catalog/priceCatalog';
import {
  getChosenPrice,
  getKeptPrice,
  getPriceKey,
  type PriceChoices,
} from '@/logic/catalog/priceChoices';
import { useLocalizer } from '@/state/appContext';

import { describeProduct } from '../describeProduct';

interface PricedProductCardProps {
  pricedProduct: PricedProduct;
  choices: PriceChoices;
  onToggleLowerPrice: (priceKey: string) => void;
}

function SourcePriceRow({
  pricedProduct: { product, inputs },
  sourcePrice,
  choices,
  onToggleLowerPrice,
}: PricedProductCardProps & { sourcePrice: SourcePrice }) {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { source } = sourcePrice;
  const priceKey = getPriceKey(product, source);
  const price = getChosenPrice(product, sourcePrice, choices);
  const isKept = getKeptPrice(product, choices.basis) !== null;
  const keptProfit = isKept ? sourcePrice.profitAtSharedPrice : null;
  const isLoss = keptProfit !== null && keptProfit < 0;

  function describePrice() {
    if (keptProfit !== null) {
      const label = t(isLoss ? 'pricing.loss' : 'pricing.profit');
      return `${label} ${formatMoney(Math.abs(keptProfit), inputs.currency)}`;
    }
    if (sourcePrice.status !== 'priced') return t(`catalog.unpriced.${sourcePrice.status}`);
    return sourcePrice.hasBandWarning ? t('catalog.results.bandWarning') : undefined;
  }

  const priceTone = isLoss ? 'red' : 'blue';
  return (
    <>
      <Row>
        <SourceBadge source={source.snapshot} />
        <Column isFlexible>
          <ValueRow
            testID="source-price"
            label={getSourceName(source.snapshot, localizer)}
            detail={describePrice()}
            value={price === null ? '–' : formatMoney(price, inputs.currency)}
            tone={price === null ? 'secondary' : priceTone}
          />
        </Column>
      </Row>
      {!isKept && sourcePrice.status === 'priced' && sourcePrice.lowerPrice && (
        <LowerPriceToggle
          suggestedPrice={sourcePrice.price}
          lowerPrice={sourcePrice.lowerPrice}
          currency={inputs.currency}
          isChosen={choices.lowerPriceKeys.has(priceKey)}
          onToggle={() => onToggleLowerPrice(priceKey)}
        />
      )}
    </>
  );
}

function describeBestSource(
  best: NonNullable<PricedProduct['best']>,
  { inputs: { currency }, sourcePrices }: PricedProduct,
  localizer: Localizer,
): string {
  const { t, formatMoney } = localizer;
  const price = formatMoney(best.sharedPrice, currency);
  const amount = formatMoney(Math.abs(best.profit), currency);
  if (best.profit < 0) return t('catalog.results.allLose', { price, loss: amount });
  if (sourcePrices.length === 1) return t('catalog.results.onlyProfit', { price, profit: amount });
  const names = best.sources.map(({ snapshot }) => getSourceName(snapshot, localizer)).join(', ');
  return t('catalog.results.best', { price, profit: amount, names });
}

export function PricedProductCard(props: PricedProductCardProps) {
  const localizer = useLocalizer();
  const { product, inputs, sourcePrices, best } = props.pricedProduct;
  return (
    <Card testID="priced-product">
      <Column gap="xxs">
        <Text role="heading" aria-level={3} variant="title">
          {product.productName}
        </Text>
        <Text variant="footnote" tone="secondary">
          {describeProduct(
            { ...product, marginPct: inputs.target.value },
            inputs.currency,
            localizer,
          )}
        </Text>
      </Column>
      <Column gap="sm">
        {sourcePrices.map((sourcePrice) => (
          <SourcePriceRow key={sourcePrice.source.id} {...props} sourcePrice={sourcePrice} />
        ))}
      </Column>
      {best && (
        <>
          <Separator />
          <Row gap="sm" align="flex-start">
            <Icon
              name={best.profit < 0 ? 'alert-circle' : 'trophy'}
              size={16}
              tone={getProfitTone(best.profit)}
            />
            <Column isFlexible>
              <Text variant="footnote" tone={getProfitTone(best.profit)} isStrong>
                {describeBestSource(best, props.pricedProduct, localizer)}
              </Text>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}
