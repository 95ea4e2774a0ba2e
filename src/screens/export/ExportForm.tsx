import { useState } from 'react';

import { LoadingState, ReadErrorState } from '@/components/feedback/QueryStates';
import { Screen } from '@/components/layout/Screen';
import type { ReportFormat, ReportPart } from '@/reports/reportParts';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

import { EmptyScopeState } from './EmptyScopeState';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { FormatSection } from './FormatSection';
import { PartsSection } from './PartsSection';
import { ScopeSection, type ScopeSelection } from './ScopeSection';
import { useExportContent } from './useExportContent';
import { useExportJob } from './useExportJob';

interface FormState extends ScopeSelection {
  format: ReportFormat;
  partNumber: number;
}

export function ExportForm({ initialSelection }: { initialSelection: ScopeSelection }) {
  const { t } = useLocalizer();
  const initialKind = initialSelection.scope.kind;
  const [form, setForm] = useState<FormState>({
    ...initialSelection,
    format: initialKind === 'period' || initialKind === 'batch' ? 'xlsx' : 'pdf',
    partNumber: 1,
  });
  const { scope, format, partNumber } = form;
  const contentQuery = useExportContent({ scope, format, partNumber });
  const content = contentQuery.isError ? undefined : contentQuery.data;
  const preview = content?.preview;
  const job = useExportJob();

  function updateForm(changes: Partial<FormState>) {
    job.reset();
    setForm({ ...form, partNumber: 1, ...changes });
  }

  function handleShared(part: ReportPart) {
    showToast({
      message: t(part.partCount > 1 ? 'exportScreen.partCreated' : 'exportScreen.created', {
        ...part,
      }),
    });
    if (part.partNumber < part.partCount) updateForm({ partNumber: part.partNumber + 1 });
  }

  function startExport() {
    // Placeholder data belongs to the previous choice.
    if (!preview || contentQuery.isPlaceholderData) return;
    job.start({ scope, format, part: preview.part }, () => handleShared(preview.part));
  }

  return (
    <Screen
      title={t('common.export')}
      footer={
        content && (
          <ExportFooter
            content={content}
            format={format}
            job={job}
            isLoading={contentQuery.isPlaceholderData}
            onExport={startExport}
          />
        )
      }
    >
      <ScopeSection selection={form} onChange={updateForm} />
      {preview !== null && (
        <FormatSection
          format={format}
          scopeKind={scope.kind}
          onChange={(newFormat) => updateForm({ format: newFormat })}
        />
      )}
      {contentQuery.isPending && <LoadingState />}
      {contentQuery.isError && <ReadErrorState onRetry={() => void contentQuery.refetch()} />}
      {preview === null && (
        <EmptyScopeState
          scope={scope}
          onSelectAllDates={() => updateForm({ scope: { kind: 'period', range: null } })}
        />
      )}
      {preview && content.parts.length > 1 && (
        <PartsSection
          format={format}
          parts={content.parts}
          partNumber={preview.part.partNumber}
          onChange={(newPartNumber) => updateForm({ partNumber: newPartNumber })}
        />
      )}
      {preview && <ExportPreview preview={preview} format={format} />}
    </Screen>
  );
}
