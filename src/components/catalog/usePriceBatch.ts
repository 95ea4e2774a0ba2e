import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { deleteCalculations } from '@/db/calculationRepository';
import { insertPriceBatch } from '@/db/priceBatchRepository';
import type { PriceEntry } from '@/logic/catalog/priceEntry';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { dismissToast, showToast } from '@/state/toastStore';
import { useWriteAction, type WriteAction } from '@/state/useWriteAction';

import { playSuccessHaptic } from '../feedback/haptics';

export interface SavedBatch {
  savedAt: number;
  ids: string[];
}

interface PriceBatch {
  saveAction: WriteAction<[entries: readonly PriceEntry[], savedAt: number]>;
  /** From 0 to 1 while `saveAction` runs. */
  saveProgress: number;
  /** Null before a save and after its undo. */
  savedBatch: SavedBatch | null;
  undoAction: WriteAction<[]>;
}

/** Saves the prices of one import or repricing, and can undo that save. */
export function usePriceBatch(): PriceBatch {
  const { t } = useLocalizer();
  const database = useDatabase();
  const [savedBatch, setSavedBatch] = useState<SavedBatch | null>(null);
  const [saveProgress, setSaveProgress] = useState(0);

  const saveAction = useWriteAction(async (entries: readonly PriceEntry[], savedAt: number) => {
    dismissToast();
    setSaveProgress(0);
    const ids = await insertPriceBatch(database, entries, {
      savedAt,
      createId: randomUUID,
      onProgress: setSaveProgress,
    });
    setSavedBatch({ savedAt, ids });
    playSuccessHaptic();
  });

  const undoAction = useWriteAction(async () => {
    await deleteCalculations(database, savedBatch?.ids ?? [], Date.now());
    setSavedBatch(null);
    showToast({ message: t('catalog.batch.undone') });
  });

  return { saveAction, saveProgress, savedBatch, undoAction };
}
