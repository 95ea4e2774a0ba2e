import { StyleSheet, View } from 'react-native';

import { SeparatedRows } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** The width of the bar that stands for each cell's content, in percent. */
const CELL_WIDTHS = [
  [90, 45, 60],
  [65, 55, 75],
  [80, 35, 50],
];
const PRICE_COLUMN_INDEX = 2;

function SpreadsheetIllustration() {
  const { t } = useLocalizer();
  const palette = usePalette();
  const titles = [
    t('catalog.fields.productName'),
    t('catalog.fields.productCost'),
    t('pricing.price'),
  ];
  return (
    <View aria-hidden style={[styles.table, { backgroundColor: palette.card }]}>
      {titles.map((title, columnIndex) => {
        const isPrice = columnIndex === PRICE_COLUMN_INDEX;
        const backgroundColor = isPrice ? palette.fill.blue : palette.separator;
        return (
          <View
            key={title}
            style={[styles.column, isPrice && { backgroundColor: palette.tint.blue }]}
          >
            <SeparatedRows>
              <Text
                isStrong
                variant="footnote"
                tone={isPrice ? 'blue' : 'secondary'}
                allowFontScaling={false}
                style={styles.cell}
              >
                {title}
              </Text>
              {CELL_WIDTHS.map((widths, rowIndex) => (
                <View key={rowIndex} style={styles.cell}>
                  <View
                    style={[styles.bar, { backgroundColor, width: `${widths[columnIndex] ?? 0}%` }]}
                  />
                </View>
              ))}
            </SeparatedRows>
          </View>
        );
      })}
    </View>
  );
}

export function StartIntro() {
  const { t } = useLocalizer();
  return (
    <View style={styles.intro}>
      <SpreadsheetIllustration />
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {t('catalog.start.title')}
      </Text>
      <Text tone="secondary" align="center">
        {t('catalog.start.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  table: {
    width: 250,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    marginBottom: spacing.md,
  },
  column: { flex: 1 },
  cell: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  bar: { height: 8, borderRadius: radius.pill },
});
