import { StyleSheet, View } from 'react-native';

import { LowerPriceToggle } from '@/components/catalog/LowerPriceToggle';
import { Row } from '@/components/layout/Stack';
import { getProfitTone } from '@/components/pricing/profitTone';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Text } from '@/components/text/Text';
import { getSourceName } from '@/i18n/describePricing';
import type { PricedProduct, SourcePrice } from '@/logic/catalog/priceCatalog';
import {
  findCurrentPriceTrap,
  getChosenPrice,
  getKeptPrice,
  getPriceKey,
  type PriceChoices,
} from '@/logic/catalog/priceChoices';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

export interface SourcePriceRowProps {
  pricedProduct: PricedProduct;
  sourcePrice: SourcePrice;
  choices: PriceChoices;
  onToggleLowerPrice: (priceKey: string) => void;
}

interface PriceNotesProps extends Pick<SourcePriceRowProps, 'pricedProduct' | 'sourcePrice'> {
  isCurrentPrice: boolean;
}

function PriceNotes({ pricedProduct, sourcePrice, isCurrentPrice }: PriceNotesProps) {
  const { t, formatMoney } = useLocalizer();
  const { currency } = pricedProduct.inputs;
  const profit = sourcePrice.profitAtSharedPrice;

  if (isCurrentPrice && profit !== null) {
    const trap = findCurrentPriceTrap(pricedProduct, sourcePrice.source);
    return (
      <>
        <Text variant="footnote" tone={getProfitTone(profit)} isNumeric>
          {`${t(profit < 0 ? 'pricing.loss' : 'pricing.profit')} ${formatMoney(Math.abs(profit), currency)}`}
        </Text>
        {trap && (
          <Text variant="footnote" tone="orange">
            {t('catalog.trap', { price: formatMoney(trap.betterPrice, currency) })}
          </Text>
        )}
      </>
    );
  }
  if (sourcePrice.status === 'priced' && !sourcePrice.hasBandWarning) return null;
  return (
    <Text variant="footnote" tone="secondary">
      {sourcePrice.status === 'priced'
        ? t('catalog.results.bandWarning')
        : t(`catalog.unpriced.${sourcePrice.status}`)}
    </Text>
  );
}

export function SourcePriceRow({
  pricedProduct,
  sourcePrice,
  choices,
  onToggleLowerPrice,
}: SourcePriceRowProps) {
  const localizer = useLocalizer();
  const { product, inputs } = pricedProduct;
  const { source } = sourcePrice;
  const priceKey = getPriceKey(product, source);
  const price = getChosenPrice(product, sourcePrice, choices);
  const isCurrentPrice = getKeptPrice(product, choices.basis) !== null;
  return (
    <>
      <Row>
        <SourceBadge source={source.snapshot} />
        <View accessible style={styles.content}>
          <View style={styles.labels}>
            <Text>{getSourceName(source.snapshot, localizer)}</Text>
            <PriceNotes
              pricedProduct={pricedProduct}
              sourcePrice={sourcePrice}
              isCurrentPrice={isCurrentPrice}
            />
          </View>
          {price !== null && (
            <Text
              testID="source-price"
              variant="label"
              tone="blue"
              isStrong
              isNumeric
              style={styles.price}
            >
              {localizer.formatMoney(price, inputs.currency)}
            </Text>
          )}
        </View>
      </Row>
      {!isCurrentPrice && sourcePrice.status === 'priced' && sourcePrice.lowerPrice && (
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

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexBasis: 100 },
  price: { maxWidth: '100%' },
});
