import { router } from 'expo-router';
import { useState } from 'react';

import { AdBanner } from '@/components/ads/AdBanner';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState, ReadErrorState } from '@/components/feedback/QueryStates';
import { Screen } from '@/components/layout/Screen';
import { listHistoryProducts } from '@/db/historyRepository';
import { EMPTY_FILTER, isFilterActive } from '@/logic/history/historyFilter';
import { useLocalizer } from '@/state/appContext';
import { usePagedQuery } from '@/state/usePagedQuery';

import { FilterBar } from './FilterBar';
import { ProductList } from './ProductList';

const PRODUCTS_PER_PAGE = 20;

function EmptyHistory() {
  const { t } = useLocalizer();
  return (
    <>
      <EmptyState
        icon="time-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('history.empty.action'), onPress: () => router.navigate('/') }}
      >
        <Button
          variant="secondary"
          label={t('catalog.importTitle')}
          onPress={() => router.push('/import')}
        />
      </EmptyState>
      <AdBanner placement="history" />
    </>
  );
}

export function HistoryScreen() {
  const { t } = useLocalizer();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = usePagedQuery({
    queryKey: ['calculations', 'history'],
    scope: filter,
    pageSize: PRODUCTS_PER_PAGE,
    listItems: listHistoryProducts,
  });
  const { data, isError } = query;
  const title = t('common.tabs.history');

  if (isError || !data || (data.items.length === 0 && !isFilterActive(data.scope))) {
    return (
      <Screen isTab title={title}>
        {isError && <ReadErrorState onRetry={query.retry} />}
        {!isError && (data ? <EmptyHistory /> : <LoadingState />)}
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      hasOwnScrollView
      title={title}
      actions={
        <IconButton
          icon="share-outline"
          label={t('common.export')}
          onPress={() => router.push({ pathname: '/export', params: { ...filter.range } })}
        />
      }
    >
      <FilterBar filter={filter} listedFilter={data.scope} onChange={setFilter} />
      <ProductList
        query={query}
        listedFilter={data.scope}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
    </Screen>
  );
}
