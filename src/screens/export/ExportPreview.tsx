import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { getProfitTone } from '@/components/pricing/profitTone';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { getSourceName } from '@/i18n/describePricing';
import { getReportFileName } from '@/reports/fileName';
import type { Report } from '@/reports/report';
import type { ReportFormat } from '@/reports/reportParts';
import type { ReportRow } from '@/reports/reportRows';
import { useLocalizer } from '@/state/appContext';
import { useNow } from '@/state/useNow';
import { size, spacing } from '@/theme/tokens';

function PreviewRow({ row: { calculation, breakdown } }: { row: ReportRow }) {
  const localizer = useLocalizer();
  const { formatDate, formatMoney, formatMargin } = localizer;
  const { productName, sourceSnapshot, createdAt, currency } = calculation;
  return (
    <View accessible testID="export-preview-row" style={styles.row}>
      <SourceBadge source={sourceSnapshot} />
      <Column gap="xxs" isFlexible>
        <View style={styles.line}>
          <Text style={styles.label}>{productName}</Text>
          <Text tone="blue" isStrong isNumeric>
            {formatMoney(breakdown.price, currency)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="footnote" tone="secondary" style={styles.label}>
            {getSourceName(sourceSnapshot, localizer)} ·{' '}
            {formatDate(createdAt).replace(/ /g, '\u00a0')}
          </Text>
          <Text variant="footnote" tone={getProfitTone(breakdown.profit)} align="right" isNumeric>
            {formatMoney(breakdown.profit, currency)} · {formatMargin(breakdown.netMarginPct)}
          </Text>
        </View>
      </Column>
    </View>
  );
}

/** The name of the file and its first rows. */
export function ExportPreview({ preview, format }: { preview: Report; format: ReportFormat }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const now = useNow();
  const hiddenRowCount = preview.part.limit - preview.rows.length;
  return (
    <Section
      title={t('exportScreen.preview')}
      footnote={
        hiddenRowCount > 0 ? t('exportScreen.moreRows', { count: hiddenRowCount }) : undefined
      }
    >
      <RowGroup>
        <View style={styles.row}>
          <Icon
            name={format === 'pdf' ? 'document-text-outline' : 'grid-outline'}
            size={size.badge}
          />
          <Column isFlexible>
            <Text testID="export-file-name" variant="footnote" isStrong>
              {getReportFileName(preview, format, localizer, now)}
            </Text>
          </Column>
        </View>
        {preview.rows.map((row) => (
          <PreviewRow key={row.calculation.id} row={row} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: 90, minWidth: 0 },
});
