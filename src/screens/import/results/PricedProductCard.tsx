import { Card, Separator } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { getProfitTone } from '@/components/pricing/profitTone';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { PricedProduct } from '@/logic/catalog/priceCatalog';
import { useLocalizer } from '@/state/appContext';

import { describeProduct } from '../describeProduct';

import { SourcePriceRow, type SourcePriceRowProps } from './SourcePriceRow';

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

export function PricedProductCard(props: Omit<SourcePriceRowProps, 'sourcePrice'>) {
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
