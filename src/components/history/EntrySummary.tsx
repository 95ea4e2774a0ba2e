import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { Column } from '../layout/Stack';
import { getProfitTone } from '../pricing/profitTone';
import { Text } from '../text/Text';

interface EntrySummaryProps extends PropsWithChildren {
  title: string;
  calculation: Calculation;
}

/** Price, date, profit and margin in two lines. An amount that does not fit takes its own line. */
export function EntrySummary({ title, calculation, children }: EntrySummaryProps) {
  const { formatDate, formatMargin, formatMoney, formatMoneyChange } = useLocalizer();
  const { createdAt, currency, resultPrice, profit, netMarginPct } = calculation;
  return (
    <Column gap="xxs" isFlexible>
      <View style={styles.line}>
        <Text style={styles.title}>{title}</Text>
        <Text tone="blue" isStrong isNumeric style={styles.amount}>
          {formatMoney(resultPrice, currency)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="footnote" tone="secondary" style={styles.date}>
          {formatDate(createdAt)}
        </Text>
        <Text variant="footnote" tone={getProfitTone(profit)} isNumeric style={styles.amount}>
          {formatMoneyChange(profit, currency)} · {formatMargin(netMarginPct)}
        </Text>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  title: { flexGrow: 1, flexBasis: 96 },
  date: { flexGrow: 1 },
  amount: { maxWidth: '100%', textAlign: 'right' },
});
