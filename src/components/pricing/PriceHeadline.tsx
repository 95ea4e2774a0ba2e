import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { useLocalizer } from '@/state/appContext';
import { typography } from '@/theme/tokens';

import { Column } from '../layout/Stack';
import { FittedAmount } from '../text/FittedAmount';
import { Text } from '../text/Text';

import { ProportionBar } from './ProportionBar';
import { ShareLegend } from './ShareLegend';

interface PriceHeadlineProps extends PropsWithChildren {
  caption: string;
  /** Null while there is no price. */
  breakdown: Breakdown | null;
  currency: Currency;
  /** Replaces the legend while there is no price. */
  hint?: string;
  testID: string;
}

/** The large price with its bar and legend. `children` appear directly under the price. */
export function PriceHeadline({
  caption,
  breakdown,
  currency,
  hint,
  testID,
  children,
}: PriceHeadlineProps) {
  const { formatMoney } = useLocalizer();
  return (
    <Column gap="sm">
      <View accessible aria-live="polite">
        <Text variant="footnote" tone="secondary" align="center">
          {caption}
        </Text>
        <FittedAmount testID={testID} tone={breakdown ? 'blue' : 'secondary'} align="center">
          {breakdown ? formatMoney(breakdown.price, currency) : `${CURRENCY_SYMBOLS[currency]} –`}
        </FittedAmount>
      </View>
      {children}
      <ProportionBar shares={breakdown} />
      {breakdown && <ShareLegend shares={breakdown} currency={currency} />}
      {!breakdown && hint !== undefined && (
        <View style={styles.hint}>
          <Text variant="footnote" tone="secondary" align="center">
            {hint}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the legend, so that the fields below do not move when a price appears.
  hint: {
    minHeight: typography.footnote.lineHeight + typography.body.lineHeight,
    justifyContent: 'center',
  },
});
