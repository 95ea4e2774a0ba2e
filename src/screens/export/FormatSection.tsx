import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Section } from '@/components/layout/Section';
import type { ScopeKind } from '@/logic/reportScope';
import { REPORT_FORMATS, type ReportFormat } from '@/reports/reportParts';
import { useLocalizer } from '@/state/appContext';

interface FormatSectionProps {
  format: ReportFormat;
  scopeKind: ScopeKind;
  onChange: (format: ReportFormat) => void;
}

export function FormatSection({ format, scopeKind, onChange }: FormatSectionProps) {
  const { t } = useLocalizer();
  const pdfLayout = scopeKind === 'batch' ? 'period' : scopeKind;
  return (
    <Section
      title={t('exportScreen.format')}
      footnote={t(`exportScreen.contents.${format === 'pdf' ? pdfLayout : 'workbook'}`)}
    >
      <SegmentedControl
        label={t('exportScreen.format')}
        options={REPORT_FORMATS.map((value) => ({
          value,
          label: t(`exportScreen.formats.${value}`),
        }))}
        value={format}
        onChange={(newFormat) => newFormat !== format && onChange(newFormat)}
      />
    </Section>
  );
}
