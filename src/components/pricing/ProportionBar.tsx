import { StyleSheet, View } from 'react-native';

import type { Breakdown } from '@/logic/pricing/breakdown';
import type { Accent } from '@/theme/palette';
import { size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { LossHatch } from './LossHatch';

export type PriceShares = Pick<Breakdown, 'sellerCosts' | 'platformFees' | 'profit'>;

interface ProportionBarProps {
  /** Null draws an empty track. */
  shares: PriceShares | null;
  isSlim?: boolean;
}

/** Costs, fees and profit as parts of a price. What the price does not cover is hatched. */
export function ProportionBar({ shares, isSlim }: ProportionBarProps) {
  const palette = usePalette();
  const barStyle = [styles.bar, isSlim && styles.slim];
  if (!shares) return <View style={[barStyle, { backgroundColor: palette.control }]} />;

  const { sellerCosts, platformFees, profit } = shares;
  const total = sellerCosts + platformFees + Math.max(profit, 0);
  const parts: { accent: Accent; amount: number }[] = [
    { accent: 'red', amount: sellerCosts },
    { accent: 'orange', amount: platformFees },
    { accent: 'green', amount: profit },
  ];
  return (
    <View aria-hidden style={barStyle}>
      {parts
        .filter(({ amount }) => amount > 0)
        .map(({ accent, amount }) => (
          <View
            key={accent}
            style={[
              styles.part,
              { flexGrow: (amount / total) * 100, backgroundColor: palette.fill[accent] },
            ]}
          />
        ))}
      {profit < 0 && (
        <View style={[styles.loss, { width: `${(-profit / total) * 100}%` }]}>
          <LossHatch />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: size.proportionBar,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: size.proportionBar / 2,
    overflow: 'hidden',
  },
  slim: { height: 8 },
  part: { flexBasis: 3 },
  loss: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    minWidth: spacing.sm,
    overflow: 'hidden',
  },
});
