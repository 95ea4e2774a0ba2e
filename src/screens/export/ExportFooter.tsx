import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { ReportFormat } from '@/reports/reportParts';
import { useLocalizer } from '@/state/appContext';
import { size, spacing } from '@/theme/tokens';

import type { ExportContent } from './useExportContent';
import type { ExportJob } from './useExportJob';

interface ExportFooterProps {
  content: ExportContent;
  format: ReportFormat;
  job: ExportJob;
  isLoading: boolean;
  onExport: () => void;
}

function RowCount({
  content: { preview, rowCount },
  format,
}: Pick<ExportFooterProps, 'content' | 'format'>) {
  const { t } = useLocalizer();
  const partRowCount = preview?.part.limit ?? 0;
  const countText =
    partRowCount < rowCount
      ? t('exportScreen.partCount', { partRowCount, rowCount })
      : t('reports.calculationCount', { count: rowCount });
  return (
    <Row justify="space-between" isWrapping gap="xs">
      <Text testID="export-count" aria-live="polite" isStrong isNumeric>
        {preview ? countText : t('exportScreen.nothing')}
      </Text>
      <Text tone="secondary">{t(`exportScreen.formats.${format}`)}</Text>
    </Row>
  );
}

export function ExportFooter({ content, format, job, isLoading, onExport }: ExportFooterProps) {
  const { t } = useLocalizer();
  const { state } = job;
  const part = content.preview?.part;

  if (state.status === 'failed' && part) {
    return (
      <>
        <Notice
          testID="export-error"
          accent="red"
          title={t('exportScreen.failedTitle')}
          message={t('exportScreen.failed')}
        />
        <Button label={t('common.retry')} icon="refresh" onPress={onExport} />
      </>
    );
  }
  return (
    <>
      <View style={styles.status}>
        {state.status === 'building' ? (
          // Cancel is not in the position of Export, where a double tap would hit it.
          <Row gap="xs">
            <Column gap="xs" isFlexible>
              <Text variant="footnote" tone="secondary">
                {t('exportScreen.building')}
              </Text>
              <ProgressBar label={t('exportScreen.building')} fraction={state.fraction} />
            </Column>
            <Button variant="plain" label={t('common.cancel')} onPress={job.reset} />
          </Row>
        ) : (
          <RowCount content={content} format={format} />
        )}
      </View>
      <Button
        label={
          part && part.partCount > 1
            ? t('exportScreen.exportPart', { ...part })
            : t('common.export')
        }
        icon="share-outline"
        isDisabled={!part}
        isBusy={isLoading || state.status === 'building' || state.status === 'sharing'}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as Cancel, so that the footer does not move when an export starts.
  status: { minHeight: size.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
});
