import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { StatusTag } from '@/components/feedback/StatusTag';
import { FigureRow } from '@/components/layout/FigureRow';
import { Column, Row } from '@/components/layout/Stack';
import { LowerPriceNotice } from '@/components/pricing/LowerPriceNotice';
import { getProfitTone } from '@/components/pricing/profitTone';
import { ProportionBar } from '@/components/pricing/ProportionBar';
import { SourceBadge, type BadgeSource } from '@/components/pricing/SourceBadge';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { describeUnpricedQuote, getSourceName } from '@/i18n/describePricing';
import type { PricedRow } from '@/logic/comparison/compareSources';
import type { UnpricedQuote } from '@/logic/pricing/quote';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const BORDER_WIDTH = 2;

function CardFrame({ isBest, children }: PropsWithChildren<{ isBest?: boolean }>) {
  const palette = usePalette();
  const borderColor = isBest ? palette.fill.green : palette.card;
  return (
    <View
      testID="comparison-row"
      style={[styles.card, { backgroundColor: palette.card, borderColor }]}
    >
      {children}
    </View>
  );
}

function CardTitle({
  source,
  name,
  children,
}: {
  source: BadgeSource;
  name: string;
  children?: ReactNode;
}) {
  return (
    <Row gap="sm">
      <SourceBadge source={source} />
      <Column isFlexible>
        <Text variant="label" isStrong>
          {name}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

interface PricedCardProps {
  row: PricedRow;
  isBest: boolean;
  onPress: () => void;
  onSelectPrice?: (price: number) => void;
}

export function PricedCard({
  row: { source, quote },
  isBest,
  onPress,
  onSelectPrice,
}: PricedCardProps) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatMargin } = localizer;
  const { breakdown, suggestion } = quote;
  const { currency } = quote.model.inputs;
  return (
    <CardFrame isBest={isBest}>
      <Touchable onPress={onPress} style={styles.summary}>
        <CardTitle source={source.snapshot} name={getSourceName(source.snapshot, localizer)}>
          {isBest && <StatusTag accent="green" icon="trophy" label={t('compare.best')} />}
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </CardTitle>
        <FigureRow
          variant="field"
          figures={[
            {
              label: t('compare.suggested'),
              tone: 'blue',
              value: suggestion ? formatMoney(suggestion.price, currency) : '–',
            },
            {
              label: t('pricing.profit'),
              tone: getProfitTone(breakdown.profit),
              value: formatMoney(breakdown.profit, currency),
            },
            { label: t('compare.netMargin'), value: formatMargin(breakdown.netMarginPct) },
          ]}
        />
        <ProportionBar shares={breakdown} isSlim />
        {!suggestion && (
          <Text variant="footnote" tone="red">
            {t('pricing.impossible')}
          </Text>
        )}
        {suggestion?.hasBandWarning && (
          <Text variant="footnote" tone="orange">
            {t('compare.bandWarning')}
          </Text>
        )}
      </Touchable>
      {suggestion?.lowerPrice && (
        <LowerPriceNotice
          lowerPrice={suggestion.lowerPrice}
          currency={currency}
          onSelectPrice={onSelectPrice}
        />
      )}
    </CardFrame>
  );
}

interface UnpricedCardProps {
  source: BadgeSource;
  name: string;
  quote: UnpricedQuote;
}

export function UnpricedCard({ source, name, quote }: UnpricedCardProps) {
  const localizer = useLocalizer();
  return (
    <CardFrame>
      <CardTitle source={source} name={name} />
      <Text variant="footnote" tone={quote.status === 'weightRequired' ? 'secondary' : 'red'}>
        {describeUnpricedQuote(quote, localizer)}
      </Text>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md,
  },
  summary: { gap: spacing.sm },
});
