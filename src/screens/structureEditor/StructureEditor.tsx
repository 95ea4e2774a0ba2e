import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { SourceIdentityCard } from '@/components/fields/SourceIdentityCard';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { StickyPriceBar } from '@/components/pricing/StickyPriceBar';
import { HelpButton } from '@/components/sheets/HelpButton';
import { UnsavedChangesGuard } from '@/components/sheets/UnsavedChangesGuard';
import { saveStructure } from '@/db/structureRepository';
import { getVisibleErrors } from '@/logic/fieldErrors';
import type { CostStructure } from '@/logic/records/costStructure';
import type { StarterId } from '@/logic/structures/starters';
import { parseStructureForm, type StructureFields } from '@/logic/structures/structureForm';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { updateDraft } from '@/state/draftStore';
import { useIsPremium } from '@/state/premium/useIsPremium';
import { showToast } from '@/state/toastStore';
import { useWriteAction } from '@/state/useWriteAction';

import { CostLinesSection } from './CostLinesSection';
import { LockedEditor } from './LockedEditor';
import { PreviewCard } from './PreviewCard';
import { StarterList } from './StarterList';
import { usePreview } from './usePreview';
import { useStructureForm } from './useStructureForm';

const HELP_TOPICS = ['costLines', 'marginVsMarkup'] as const;

interface StructureEditorProps {
  /** Null starts a new structure. */
  structure: CostStructure | null;
  starterId?: StarterId;
}

export function StructureEditor({ structure, starterId }: StructureEditorProps) {
  const { t } = useLocalizer();
  const database = useDatabase();
  // The lock is inside the editor, so that typed values survive a lapse and a renewal.
  const isPremium = useIsPremium();
  const [id] = useState(() => structure?.id ?? randomUUID());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { form, locale, hasChanges, hasExampleRates, applyStarter, updateForm, updateLines } =
    useStructureForm(structure, starterId);
  const { currency } = locale;
  const preview = usePreview(form.lines, locale);
  const breakdown = isPremium ? preview.breakdown : null;
  const parsedForm = parseStructureForm(form, locale);

  const saveAction = useWriteAction(async (fields: StructureFields) => {
    await saveStructure(database, { ...fields, id, currency }, Date.now());
    if (!structure) updateDraft(currency, { sourceChoice: { type: 'current', id } });
    showToast({ message: t('structures.editor.saved') });
    setIsSaved(true);
  });

  function submitForm() {
    setIsSubmitted(true);
    if (parsedForm.ok) saveAction.run(parsedForm.value);
    else showToast({ message: t('common.checkFields'), isError: true });
  }

  return (
    <Screen
      title={t(structure ? 'structures.editor.editTitle' : 'structures.new')}
      actions={<HelpButton topics={HELP_TOPICS} />}
      stickyBar={breakdown && <StickyPriceBar breakdown={breakdown} currency={currency} />}
      footer={
        isPremium && (
          <Button label={t('common.save')} isBusy={saveAction.isRunning} onPress={submitForm} />
        )
      }
    >
      {isPremium ? (
        <>
          <PreviewCard preview={preview} currency={currency} />
          <SourceIdentityCard
            name={form.name}
            badgeColor={form.badgeColor}
            placeholder={t('structures.editor.namePlaceholder')}
            error={getVisibleErrors(parsedForm, isSubmitted).name}
            onChange={updateForm}
          />
          {hasExampleRates && <Notice accent="blue" message={t('structures.exampleRates')} />}
          <CostLinesSection
            lines={form.lines}
            breakdown={breakdown}
            locale={locale}
            isSubmitted={isSubmitted}
            onChange={updateLines}
          />
          {form.lines.length === 0 && <StarterList currency={currency} onSelect={applyStarter} />}
        </>
      ) : (
        <LockedEditor />
      )}
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={isSaved}
        onSaved={() => navigateBack('/structures')}
      />
    </Screen>
  );
}
