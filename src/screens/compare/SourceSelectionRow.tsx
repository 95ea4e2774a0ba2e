import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/layout/Section';
import { SourceChecklist } from '@/components/pricing/SourceChecklist';
import { AddPlatformRow } from '@/components/pricing/SourcePickerSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { MAX_COMPARED_SOURCES, MIN_COMPARED_SOURCES } from '@/logic/limits';
import { useLocalizer } from '@/state/appContext';
import { useFeeSources } from '@/state/useFeeSources';

import { useComparedSources } from './useComparedSources';

function SourceSelectionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocalizer();
  const [comparedSources, saveSelection] = useComparedSources();
  const [selectedIds, setSelectedIds] = useState(comparedSources.map((source) => source.id));

  function applySelection() {
    onClose();
    saveSelection(selectedIds);
  }

  return (
    <Sheet
      title={t('compare.chooseTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={selectedIds.length < MIN_COMPARED_SOURCES}
          onPress={applySelection}
        />
      }
    >
      <Section
        footnote={t('compare.chooseHint', { min: MIN_COMPARED_SOURCES, max: MAX_COMPARED_SOURCES })}
      >
        <SourceChecklist selectedIds={selectedIds} onChange={setSelectedIds} />
      </Section>
      <AddPlatformRow onClose={onClose} />
    </Sheet>
  );
}

export function SourceSelectionRow() {
  const { t } = useLocalizer();
  const [comparedSources] = useComparedSources();
  const availableCount = useFeeSources().length;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('compare.compared')}
        value={t('compare.selectedCount', {
          selected: comparedSources.length,
          total: availableCount,
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SourceSelectionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
