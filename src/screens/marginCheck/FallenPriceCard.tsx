import { StyleSheet, View } from 'react-native';

import { LowerPriceToggle } from '@/components/catalog/LowerPriceToggle';
import { InfoRow, OptionRow } from '@/components/controls/ListRow';
import { StatusTag } from '@/components/feedback/StatusTag';
import { RowGroup } from '@/components/layout/Card';
import { FigureRow, type Figure } from '@/components/layout/FigureRow';
import { Row } from '@/components/layout/Stack';
import { ValueRow } from '@/components/layout/ValueRow';
import { getProfitTone } from '@/components/pricing/profitTone';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Text } from '@/components/text/Text';
import { describeTarget, getSourceName } from '@/i18n/describePricing';
import type { FallenPrice } from '@/logic/marginCheck/checkPrice';
import { getRepricing } from '@/logic/marginCheck/repricing';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/theme/tokens';

import type { RepriceSelection } from './useRepriceSelection';

interface FallenPriceCardProps {
  fallenPrice: FallenPrice;
  selection: RepriceSelection;
}

function PriceChange({
  saved,
  newPrice,
}: {
  saved: FallenPrice['saved'];
  newPrice: number | null;
}) {
  const { t, formatDate, formatMoney } = useLocalizer();
  const figures: Figure[] = [
    {
      tone: 'secondary',
      label: t('catalog.marginCheck.savedPrice', { date: formatDate(saved.createdAt) }),
      value: formatMoney(saved.resultPrice, saved.currency),
    },
  ];
  if (newPrice !== null) {
    figures.push({
      testID: 'new-price',
      tone: 'blue',
      label: t('catalog.marginCheck.newPrice'),
      value: formatMoney(newPrice, saved.currency),
    });
  }
  return <FigureRow variant="headline" figures={figures} />;
}

function ProfitChange({ fallenPrice }: { fallenPrice: FallenPrice }) {
  const { t, formatMoney, formatMargin, formatNumber } = useLocalizer();
  const { saved, inputs } = fallenPrice;
  const describeProfit = ({ profit, netMarginPct }: Pick<FallenPrice, 'profit' | 'netMarginPct'>) =>
    `${formatMoney(profit, saved.currency)} · ${formatMargin(netMarginPct)}`;
  return (
    <View style={styles.profits}>
      <ValueRow
        label={t('catalog.marginCheck.then')}
        value={describeProfit(saved)}
        tone="secondary"
      />
      <ValueRow
        isStrong
        label={t('catalog.marginCheck.now')}
        value={describeProfit(fallenPrice)}
        tone={getProfitTone(fallenPrice.profit)}
      />
      {saved.foreignCost && inputs.foreignCost && inputs.productCost !== saved.productCost && (
        <Text variant="footnote" tone="secondary">
          {t('catalog.marginCheck.rateChange', {
            currency: saved.foreignCost.currency,
            then: formatNumber(saved.foreignCost.rate),
            now: formatNumber(inputs.foreignCost.rate),
          })}
        </Text>
      )}
    </View>
  );
}

export function FallenPriceCard({ fallenPrice, selection }: FallenPriceCardProps) {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { rounding } = useSettings();
  const { saved, source, profit } = fallenPrice;
  const { id, currency } = saved;
  const isLowerPriceChosen = selection.isLowerPriceChosen(id);
  const { suggestion, newPrice, trap } = getRepricing(fallenPrice, {
    rounding,
    isLowerPriceChosen,
  });

  const heading = {
    leading: <SourceBadge source={source.snapshot} />,
    title: saved.productName,
    subtitle: [
      getSourceName(source.snapshot, localizer),
      describeTarget(saved.target, currency, localizer),
    ].join(' · '),
  };

  return (
    <RowGroup testID="fallen-price">
      {fallenPrice.isRepriceable ? (
        <OptionRow
          {...heading}
          role="checkbox"
          isSelected={selection.isSelected(id)}
          onPress={() => selection.toggleSelected(id)}
        />
      ) : (
        <InfoRow {...heading} />
      )}
      <View style={styles.body}>
        {(profit < 0 || trap || newPrice === null) && (
          <Row isWrapping gap="xs">
            {profit < 0 && <StatusTag accent="red" label={t('pricing.zones.loss')} />}
            {newPrice === null && (
              <StatusTag accent="red" label={t('catalog.unpriced.impossible')} />
            )}
            {trap && (
              <StatusTag
                accent="orange"
                icon="warning"
                label={t('catalog.trap', {
                  price: formatMoney(trap.betterPrice, currency),
                })}
              />
            )}
          </Row>
        )}
        <ProfitChange fallenPrice={fallenPrice} />
        <PriceChange saved={saved} newPrice={newPrice} />
        {suggestion?.lowerPrice && (
          <LowerPriceToggle
            suggestedPrice={suggestion.price}
            lowerPrice={suggestion.lowerPrice}
            currency={currency}
            isChosen={isLowerPriceChosen}
            onToggle={() => selection.toggleLowerPrice(id)}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  profits: { gap: spacing.xs },
});
