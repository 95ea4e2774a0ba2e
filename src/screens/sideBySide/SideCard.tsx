import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { getProfitTone } from '@/components/pricing/profitTone';
import { ProportionBar } from '@/components/pricing/ProportionBar';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { FittedAmount } from '@/components/text/FittedAmount';
import { Text } from '@/components/text/Text';
import { describeTarget, getSourceName } from '@/i18n/describePricing';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export function SideCard({ calculation }: { calculation: Calculation }) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMargin, formatMoney } = localizer;
  const palette = usePalette();
  const { sourceSnapshot, createdAt, currency, resultPrice, profit, netMarginPct } = calculation;
  return (
    <View accessible testID="side-card" style={[styles.card, { backgroundColor: palette.card }]}>
      <View style={styles.heading}>
        <Row gap="sm">
          <SourceBadge source={sourceSnapshot} />
          <Column isFlexible>
            <Text variant="footnote" tone="secondary">
              {formatDate(createdAt)}
            </Text>
          </Column>
        </Row>
        <View>
          <Text isStrong>{getSourceName(sourceSnapshot, localizer)}</Text>
          <Text variant="footnote" tone="secondary">
            {resultPrice === calculation.suggestedPrice
              ? describeTarget(calculation.target, currency, localizer)
              : t('pricing.yourPrice')}
          </Text>
        </View>
      </View>
      <FittedAmount variant="largeTitle" tone="blue">
        {formatMoney(resultPrice, currency)}
      </FittedAmount>
      <ProportionBar isSlim shares={getSavedBreakdown(calculation)} />
      <View>
        <Text variant="footnote" tone="secondary">
          {t(profit < 0 ? 'pricing.loss' : 'pricing.profit')} · {formatMargin(netMarginPct)}
        </Text>
        <FittedAmount variant="title" tone={getProfitTone(profit)}>
          {formatMoney(profit, currency)}
        </FittedAmount>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, borderRadius: radius.card, padding: spacing.md },
  // Absorbs the height of a longer name on the other side, so that the amounts stay level.
  heading: { flexGrow: 1, gap: spacing.sm },
});
