import { router } from 'expo-router';

import { useLocalizer } from '@/state/appContext';
import type { WriteAction } from '@/state/useWriteAction';

import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';

import type { SavedBatch } from './usePriceBatch';

interface SavedBatchScreenProps {
  title: string;
  batch: SavedBatch;
  undoAction: WriteAction<[]>;
  onDone: () => void;
}

/** Undo is a button and not a toast, so that it is still there after a look at the export. */
export function SavedBatchScreen({ title, batch, undoAction, onDone }: SavedBatchScreenProps) {
  const { t } = useLocalizer();
  return (
    <Screen
      title={title}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('catalog.batch.export')}
            isDisabled={undoAction.isRunning}
            onPress={() => router.push({ pathname: '/export', params: { savedAt: batch.savedAt } })}
          />
          <Button variant="plain" label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        accent="green"
        title={t('catalog.batch.saved', { count: batch.ids.length })}
        message={t('catalog.batch.savedMessage')}
      >
        <Button
          variant="plain"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          isBusy={undoAction.isRunning}
          onPress={undoAction.run}
        />
      </EmptyState>
    </Screen>
  );
}
