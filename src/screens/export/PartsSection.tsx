import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { SelectRow } from '@/components/sheets/SelectRow';
import { MAX_ROWS_PER_FILE, type ReportFormat, type ReportPart } from '@/reports/reportParts';
import { useLocalizer } from '@/state/appContext';

interface PartsSectionProps {
  format: ReportFormat;
  parts: readonly ReportPart[];
  partNumber: number;
  onChange: (partNumber: number) => void;
}

export function PartsSection({ format, parts, partNumber, onChange }: PartsSectionProps) {
  const { t } = useLocalizer();
  return (
    <Column gap="sm">
      <Notice
        testID="export-limit"
        accent="blue"
        icon="copy"
        title={t('exportScreen.limitTitle', { partCount: parts.length })}
        message={t('exportScreen.limit', {
          format: t(`exportScreen.formats.${format}`),
          max: MAX_ROWS_PER_FILE[format],
        })}
      />
      <RowGroup>
        <SelectRow
          title={t('exportScreen.file')}
          options={parts.map((part) => ({
            value: part.partNumber,
            title: t('reports.part', { ...part }),
            subtitle: t('exportScreen.partRows', {
              first: part.offset + 1,
              last: part.offset + part.limit,
            }),
          }))}
          value={partNumber}
          onChange={onChange}
        />
      </RowGroup>
    </Column>
  );
}
