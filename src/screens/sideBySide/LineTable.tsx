import { StyleSheet, View } from 'react-native';

import { Card, Separator } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { getProfitTone } from '@/components/pricing/profitTone';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Text } from '@/components/text/Text';
import { getChargeLabel } from '@/i18n/describePricing';
import { pairLines } from '@/logic/history/pairLines';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import type { TextTone } from '@/theme/palette';
import { spacing } from '@/theme/tokens';

interface Cell {
  text: string;
  tone?: TextTone;
}

interface TableRowProps {
  label: string;
  cells: Cell[];
  isTotal?: boolean;
}

/** Amounts that do not fit beside the label move under it. */
function TableRow({ label, cells, isTotal }: TableRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant="footnote" isStrong={isTotal} style={styles.label}>
        {label}
      </Text>
      <View style={styles.row}>
        {cells.map(({ text, tone }, index) => (
          <Text
            key={index}
            variant="footnote"
            tone={tone}
            isStrong={isTotal}
            isNumeric
            align="right"
            style={styles.cell}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function LineTable({ earlier, later }: { earlier: Calculation; later: Calculation }) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMargin, formatMoney } = localizer;
  const earlierSide = { ...getSavedBreakdown(earlier), currency: earlier.currency };
  const laterSide = { ...getSavedBreakdown(later), currency: later.currency };
  const sides = [earlierSide, laterSide];

  function renderTotal(
    total: 'price' | 'platformFees' | 'sellerCosts' | 'profit',
    tone?: TextTone,
  ) {
    const cells = sides.map((side) => ({
      text: formatMoney(side[total], side.currency),
      tone: tone ?? getProfitTone(side.profit),
    }));
    return <TableRow isTotal label={t(`pricing.${total}`)} cells={cells} />;
  }

  function renderLines(group: 'platformLines' | 'sellerLines') {
    return pairLines({ earlier: earlierSide[group], later: laterSide[group] }).map(
      (pair, index) => (
        <TableRow
          key={index}
          label={getChargeLabel(pair.charge, localizer)}
          cells={[
            { text: pair.earlier ? formatMoney(pair.earlier.amount, earlier.currency) : '–' },
            { text: pair.later ? formatMoney(pair.later.amount, later.currency) : '–' },
          ]}
        />
      ),
    );
  }

  return (
    <Section title={t('pricing.breakdown')}>
      <Card testID="line-table">
        <View style={styles.row}>
          {[earlier, later].map(({ sourceSnapshot, createdAt }, index) => (
            <View key={index} style={[styles.cell, styles.columnHeading]}>
              <SourceBadge source={sourceSnapshot} />
              <Text variant="caption" tone="secondary">
                {formatDate(createdAt)}
              </Text>
            </View>
          ))}
        </View>
        {renderTotal('price', 'blue')}
        <Separator />
        {renderTotal('platformFees', 'orange')}
        {renderLines('platformLines')}
        <Separator />
        {renderTotal('sellerCosts', 'red')}
        {renderLines('sellerLines')}
        <Separator />
        {renderTotal('profit')}
        <TableRow
          label={t('pricing.netMargin')}
          cells={sides.map(({ netMarginPct }) => ({ text: formatMargin(netMarginPct) }))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: 80 },
  cell: { minWidth: 78, maxWidth: '100%' },
  columnHeading: { alignItems: 'flex-end', gap: spacing.xs },
});
