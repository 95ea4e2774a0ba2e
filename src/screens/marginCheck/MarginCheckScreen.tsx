import { router, useIsFocused } from 'expo-router';

import { ProgressScreen } from '@/components/catalog/ProgressScreen';
import { SavedBatchScreen } from '@/components/catalog/SavedBatchScreen';
import { usePriceBatch } from '@/components/catalog/usePriceBatch';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ReadErrorState } from '@/components/feedback/QueryStates';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer } from '@/state/appContext';
import { useMarginCheck, useMarginCheckProgress } from '@/state/marginCheck/useMarginCheck';

import { FindingList } from './FindingList';
import { useRepriceSelection } from './useRepriceSelection';

function closeScreen() {
  navigateBack('/history');
}

function CheckProgress() {
  const { t } = useLocalizer();
  const fraction = useMarginCheckProgress((progress) => progress.fraction);
  return (
    <ProgressScreen
      title={t('catalog.marginCheck.title')}
      label={t('catalog.marginCheck.checking')}
      fraction={fraction}
    />
  );
}

function NoFindingsState({ hasSavedPrices }: { hasSavedPrices: boolean }) {
  const { t } = useLocalizer();
  return hasSavedPrices ? (
    <EmptyState
      icon="shield-checkmark-outline"
      accent="green"
      title={t('catalog.marginCheck.clearTitle')}
      message={t('catalog.marginCheck.clearMessage')}
      action={{ label: t('common.done'), onPress: closeScreen }}
    />
  ) : (
    <EmptyState
      icon="pricetags-outline"
      title={t('catalog.marginCheck.emptyTitle')}
      message={t('catalog.marginCheck.emptyMessage')}
      action={{ label: t('catalog.importTitle'), onPress: () => router.replace('/import') }}
    />
  );
}

export function MarginCheckScreen() {
  const { t } = useLocalizer();
  const { saveAction, saveProgress, savedBatch, undoAction } = usePriceBatch();
  const isFocused = useIsFocused();
  const query = useMarginCheck({ isEnabled: isFocused && !savedBatch && !saveAction.isRunning });
  const check = query.data;
  const selection = useRepriceSelection(check?.findings);
  const title = t('catalog.marginCheck.title');

  if (savedBatch) {
    return (
      <SavedBatchScreen
        title={title}
        batch={savedBatch}
        undoAction={undoAction}
        onDone={closeScreen}
      />
    );
  }
  if (saveAction.isRunning) {
    return (
      <ProgressScreen title={title} label={t('catalog.batch.saving')} fraction={saveProgress} />
    );
  }
  if (query.isError) {
    return (
      <Screen title={title}>
        <ReadErrorState onRetry={() => void query.refetch()} />
      </Screen>
    );
  }
  // A result cached by History's card can predate the latest prices. Once the list is shown, it
  // stays in place during a recheck.
  const isFirstCheck = query.isFetching && !query.isFetchedAfterMount && !query.isPlaceholderData;
  if (!check || isFirstCheck) return <CheckProgress />;
  if (check.findings.length === 0) {
    return (
      <Screen title={title}>
        <NoFindingsState hasSavedPrices={check.hasSavedPrices} />
      </Screen>
    );
  }
  return (
    <FindingList
      check={check}
      selection={selection}
      isRefreshing={query.isFetching}
      onReprice={() => saveAction.run(selection.listEntries(), selection.getSaveTime())}
    />
  );
}
