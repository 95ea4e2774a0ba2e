import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { UnsavedChangesGuard } from '@/components/sheets/UnsavedChangesGuard';
import { describeSpreadsheetError, getImportLimits } from '@/i18n/describeImport';
import type { SpreadsheetError } from '@/logic/spreadsheet/worksheet';
import { useLocalizer } from '@/state/appContext';

import { PasteSheet } from './PasteSheet';
import { StartIntro } from './StartIntro';
import { TemplateRow } from './TemplateRow';

interface StartStepProps {
  /** Why the last file or pasted text was refused. */
  error: SpreadsheetError | null;
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onSubmitPastedText: () => void;
  onPickFile: () => void;
}

export function StartStep({
  error,
  pastedText,
  onChangePastedText,
  onSubmitPastedText,
  onPickFile,
}: StartStepProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  return (
    <Screen
      title={t('catalog.importTitle')}
      footer={
        <Button icon="document-outline" label={t('catalog.start.pickFile')} onPress={onPickFile} />
      }
    >
      {error && (
        <Notice
          testID="import-error"
          accent="red"
          message={describeSpreadsheetError(error, localizer)}
        />
      )}
      <StartIntro />
      <Section footnote={t('catalog.start.limits', getImportLimits(localizer))}>
        <RowGroup>
          <ListRow
            icon="clipboard-outline"
            title={t('catalog.start.paste')}
            subtitle={t('catalog.start.pasteDetail')}
            onPress={() => setIsPasteOpen(true)}
          />
          <TemplateRow />
        </RowGroup>
      </Section>
      {isPasteOpen && (
        <PasteSheet
          text={pastedText}
          onChangeText={onChangePastedText}
          onSubmit={onSubmitPastedText}
          onClose={() => setIsPasteOpen(false)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={pastedText.trim() !== ''}
        isSaved={false}
        onSaved={navigateBack}
      />
    </Screen>
  );
}
