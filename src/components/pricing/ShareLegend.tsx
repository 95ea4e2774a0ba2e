import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { Figure } from '../text/Figure';

import { getProfitTone } from './profitTone';
import type { PriceShares } from './ProportionBar';

/** The amounts of a ProportionBar, in the same order and colors. */
export function ShareLegend({ shares, currency }: { shares: PriceShares; currency: Currency }) {
  const { t, formatMoney } = useLocalizer();
  const { sellerCosts, platformFees, profit } = shares;
  return (
    <View style={styles.legend}>
      <Figure label={t('pricing.costs')} tone="red" value={formatMoney(sellerCosts, currency)} />
      {platformFees > 0 && (
        <Figure
          label={t('pricing.fees')}
          tone="orange"
          align="center"
          value={formatMoney(platformFees, currency)}
        />
      )}
      <Figure
        label={t(profit < 0 ? 'pricing.loss' : 'pricing.profit')}
        tone={getProfitTone(profit)}
        align="right"
        value={formatMoney(profit, currency)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
