import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { SourceSnapshot } from '@/logic/records/calculation';
import type { Palette } from '@/theme/palette';
import { spacing } from '@/theme/tokens';

import { Text } from '../text/Text';

const DASH_ARRAYS = [undefined, '7 4', '1 4', '8 4 1 4', '3 5', '12 5'];
const SAMPLE_WIDTH = 24;
const SAMPLE_HEIGHT = 6;

export function getSeriesColor(source: SourceSnapshot, palette: Palette): string {
  return source.type === 'none' ? palette.text.secondary : palette.series[source.badgeColor];
}

export function getSeriesDash(index: number): string | undefined {
  return DASH_ARRAYS[index % DASH_ARRAYS.length];
}

interface SeriesLegendProps {
  series: readonly { name: string; color: string; dash?: string }[];
}

export function SeriesLegend({ series }: SeriesLegendProps) {
  return (
    <View style={styles.legend}>
      {series.map(({ name, color, dash }, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
            <Line
              x1={2}
              x2={SAMPLE_WIDTH - 2}
              y1={SAMPLE_HEIGHT / 2}
              y2={SAMPLE_HEIGHT / 2}
              stroke={color}
              strokeWidth={2.5}
              strokeDasharray={dash}
              strokeLinecap="round"
            />
          </Svg>
          <Text variant="footnote" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
