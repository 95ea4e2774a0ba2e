import { StyleSheet, View } from 'react-native';

import { SeriesLegend } from '@/components/charts/SeriesLegend';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import type { StyledSeries } from './TrendChart';

interface SeriesRowProps {
  series: StyledSeries;
  isIsolated: boolean;
  onPress: () => void;
}

/** The legend of one line, with its first and its latest price. */
export function SeriesRow({ series, isIsolated, onPress }: SeriesRowProps) {
  const { formatMoney } = useLocalizer();
  const palette = usePalette();
  const { first, latest } = series;
  return (
    <Touchable
      testID="trend-series"
      role="switch"
      aria-checked={isIsolated}
      onPress={() => onPress()}
      style={[styles.row, isIsolated && { backgroundColor: palette.input }]}
    >
      <View style={styles.cell}>
        <SeriesLegend series={[series]} />
      </View>
      <Text variant="footnote" tone="secondary" isNumeric style={styles.cell}>
        {first.resultPrice !== latest.resultPrice &&
          `${formatMoney(first.resultPrice, first.currency)} → `}
        <Text variant="footnote" tone="blue" isStrong isNumeric>
          {formatMoney(latest.resultPrice, latest.currency)}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    borderRadius: radius.control,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  cell: { maxWidth: '100%' },
});
