import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/logic/money/currency';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { useLocalizer } from '@/state/appContext';
import { contentColumn, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { FittedAmount } from '../text/FittedAmount';
import { Text } from '../text/Text';

import { getProfitTone } from './profitTone';

/** Repeats a PriceHeadline that has scrolled away, so screen readers skip it. */
export function StickyPriceBar({
  breakdown,
  currency,
}: {
  breakdown: Breakdown;
  currency: Currency;
}) {
  const { t, formatMoney } = useLocalizer();
  const palette = usePalette();
  const { price, profit } = breakdown;
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: palette.page, borderBottomColor: palette.separator }]}
    >
      <View style={styles.content}>
        <View style={styles.price}>
          <FittedAmount variant="largeTitle" tone="blue">
            {formatMoney(price, currency)}
          </FittedAmount>
        </View>
        <View style={styles.profit}>
          <Text variant="caption" tone="secondary" align="right">
            {t(profit < 0 ? 'pricing.loss' : 'pricing.profit')}
          </Text>
          <FittedAmount variant="title" tone={getProfitTone(profit)} align="right">
            {formatMoney(profit, currency)}
          </FittedAmount>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  price: { flex: 3 },
  profit: { flex: 2 },
});
