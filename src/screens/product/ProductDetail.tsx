import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { LoadingState, ReadErrorState } from '@/components/feedback/QueryStates';
import { openEntry } from '@/components/history/entryRoutes';
import { EntryRow } from '@/components/history/EntryRow';
import { PagedList } from '@/components/history/PagedList';
import { SavedPriceCard } from '@/components/history/SavedPriceCard';
import { useEntryActions } from '@/components/history/useEntryActions';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { listProductEntries, type ProductOverview } from '@/db/productRepository';
import { useLocalizer } from '@/state/appContext';
import { usePagedQuery } from '@/state/usePagedQuery';
import { spacing } from '@/theme/tokens';

import { CardSlice } from './CardSlice';
import { PickableEntry } from './PickableEntry';
import { PickingBar } from './PickingBar';
import { ProductActions } from './ProductActions';
import { TrendSection } from './TrendSection';

const ENTRIES_PER_PAGE = 50;

export function ProductDetail({ product }: { product: ProductOverview }) {
  const { t, formatDate } = useLocalizer();
  const { entryActions, entrySheets, startRerun } = useEntryActions();
  const query = usePagedQuery({
    queryKey: ['calculations', 'productEntries'],
    scope: product.key,
    pageSize: ENTRIES_PER_PAGE,
    listItems: listProductEntries,
  });
  // Null unless the seller is picking two calculations to see side by side.
  const [picking, setPicking] = useState<{ firstId?: string } | null>(null);

  const { entryCount, latestEntry, trends } = product;
  const latest = latestEntry.primary;
  const canPickTwo = entryCount > 1 || latestEntry.calculations.length > 1;

  function pickCalculation(id: string) {
    const firstId = picking?.firstId;
    if (firstId === undefined) setPicking({ firstId: id });
    else if (firstId === id) setPicking({});
    else {
      setPicking(null);
      router.push({ pathname: '/side-by-side', params: { firstId, secondId: id } });
    }
  }

  const header = (
    <View style={styles.header}>
      <SavedPriceCard
        testID="latest-price"
        calculation={latest}
        caption={t(latest.comparisonGroupId ? 'product.latestComparison' : 'product.latestPrice', {
          date: formatDate(latest.createdAt),
        })}
      />
      <ProductActions productKey={product.key} productName={latest.productName} />
      <TrendSection trends={trends} />
      <Section
        title={t('history.entryCount', { count: entryCount })}
        accessory={
          canPickTwo && (
            <Chip
              role="button"
              icon="swap-horizontal"
              label={t('product.sideBySide.title')}
              isSelected={picking !== null}
              onPress={() => setPicking(picking ? null : {})}
            />
          )
        }
      />
    </View>
  );

  const footer = picking ? (
    <PickingBar hasFirstPick={picking.firstId !== undefined} onCancel={() => setPicking(null)} />
  ) : (
    <Button label={t('product.rerun.action')} onPress={() => startRerun(latest)} />
  );

  return (
    <Screen hasOwnScrollView title={latest.productName} footer={footer}>
      <PagedList
        testID="product-list"
        query={query}
        getKey={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={item === query.data?.items.at(-1)}>
            {picking ? (
              <PickableEntry entry={item} pickedId={picking.firstId} onPick={pickCalculation} />
            ) : (
              <EntryRow entry={item} actions={entryActions} onPress={() => openEntry(item)} />
            )}
          </CardSlice>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.isError ? <ReadErrorState onRetry={query.retry} /> : <LoadingState />
        }
      />
      {entrySheets}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.md } });
