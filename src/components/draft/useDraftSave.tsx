import { useState, type ReactNode } from 'react';

import { insertCalculations } from '@/db/calculationRepository';
import { MAX_PRODUCT_NAME_LENGTH } from '@/logic/limits';
import type { Calculation } from '@/logic/records/calculation';
import { parseName } from '@/logic/records/parseName';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';
import { showToast } from '@/state/toastStore';
import { useWriteAction } from '@/state/useWriteAction';

import { Button } from '../controls/Button';
import { playSuccessHaptic } from '../feedback/haptics';
import { ProductNameSheet } from '../sheets/ProductNameSheet';

type SavedListener = (firstCalculation: Calculation) => void;

export interface SaveContent {
  /** Equal for equal content, so that the same content is saved only once. */
  key: string;
  createCalculations: (productName: string, createdAt: number) => Calculation[];
}

interface DraftSave {
  /** The Save button, and the sheet that asks for a missing product name. */
  saveButton: ReactNode;
  /** Saves unless the content is saved already, then calls `onSaved`. */
  ensureSaved: (onSaved: SavedListener) => void;
}

/** Saves `content` under the draft's product name. A null `content` disables saving. */
export function useDraftSave(label: string, content: SaveContent | null): DraftSave {
  const { t } = useLocalizer();
  const database = useDatabase();
  const [nameText, setNameText] = useDraftProperty('productName');
  const [savedByKey, setSavedByKey] = useState<Record<string, Calculation>>({});
  const [namePrompt, setNamePrompt] = useState<{ onSaved?: SavedListener } | null>(null);

  const savedCalculation = content ? savedByKey[content.key] : undefined;

  const saveAction = useWriteAction(async (productName: string, onSaved?: SavedListener) => {
    const calculations = content?.createCalculations(productName, Date.now()) ?? [];
    const [firstCalculation] = calculations;
    if (!content || !firstCalculation) return;
    await insertCalculations(database, calculations);
    setSavedByKey((saved) => ({ ...saved, [content.key]: firstCalculation }));
    playSuccessHaptic();
    showToast({ message: t('result.savedToast') });
    onSaved?.(firstCalculation);
  });

  function ensureSaved(onSaved?: SavedListener) {
    const name = parseName(nameText, MAX_PRODUCT_NAME_LENGTH);
    if (savedCalculation) onSaved?.(savedCalculation);
    else if (name.ok) saveAction.run(name.value, onSaved);
    else setNamePrompt({ onSaved });
  }

  const saveButton = (
    <>
      <Button
        label={savedCalculation ? t('result.saved') : label}
        icon={savedCalculation ? 'checkmark' : undefined}
        isDisabled={!content || savedCalculation !== undefined}
        isBusy={saveAction.isRunning}
        onPress={ensureSaved}
      />
      {namePrompt && (
        <ProductNameSheet
          title={label}
          hint={t('result.nameHint')}
          text={nameText}
          onChangeText={setNameText}
          onSubmit={(productName) => saveAction.run(productName, namePrompt.onSaved)}
          onClose={() => setNamePrompt(null)}
        />
      )}
    </>
  );
  return { saveButton, ensureSaved };
}
