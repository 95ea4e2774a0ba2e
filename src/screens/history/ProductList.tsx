import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { ActionTiles } from '@/components/controls/ActionTiles';
import { Touchable } from '@/components/controls/Touchable';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/history/PagedList';
import { useEntryActions } from '@/components/history/useEntryActions';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { HistoryProduct } from '@/db/historyRepository';
import { isFilterActive, type HistoryFilter } from '@/logic/history/historyFilter';
import { useLocalizer } from '@/state/appContext';
import type { PagedQuery } from '@/state/usePagedQuery';
import { spacing } from '@/theme/tokens';

import { MarginCheckCard } from '../marginCheck/MarginCheckCard';

import { MatchCount } from './MatchCount';
import { ProductCard } from './ProductCard';

interface ProductListProps {
  query: PagedQuery<HistoryFilter, HistoryProduct>;
  listedFilter: HistoryFilter;
  onClearFilter: () => void;
}

function CatalogTools({ isHidden }: { isHidden: boolean }) {
  const { t } = useLocalizer();
  // Hidden rather than unmounted, because mounting MarginCheckCard checks every product again.
  return (
    <View style={[styles.tools, isHidden && styles.hidden]}>
      <ActionTiles
        actions={[
          {
            icon: 'document-text-outline',
            label: t('catalog.importTitle'),
            onPress: () => router.push('/import'),
          },
          {
            icon: 'pulse-outline',
            label: t('catalog.marginCheck.title'),
            onPress: () => router.push('/margin-check'),
          },
        ]}
      />
      <MarginCheckCard />
    </View>
  );
}

export function ProductList({ query, listedFilter, onClearFilter }: ProductListProps) {
  const { t } = useLocalizer();
  const { entryActions, entrySheets } = useEntryActions();
  const isFiltered = isFilterActive(listedFilter);
  const hasMatches = query.data?.items.length !== 0;
  return (
    <>
      <PagedList
        testID="history-list"
        query={query}
        getKey={(product) => product.key}
        getItemType={(product) => product.entries.length}
        renderItem={({ item }) => <ProductCard product={item} entryActions={entryActions} />}
        ListHeaderComponent={
          <View style={styles.tools}>
            <CatalogTools isHidden={isFiltered} />
            {/* Above the keyboard there is room for either the banner or the results. */}
            {listedFilter.searchText === '' && <AdBanner placement="history" />}
            <Row justify="space-between" isWrapping>
              <MatchCount filter={listedFilter} />
              {isFiltered && hasMatches && (
                <Touchable onPress={() => onClearFilter()} style={styles.clearButton}>
                  <Text variant="footnote" tone="blue" isStrong>
                    {t('history.clearFilters')}
                  </Text>
                </Touchable>
              )}
            </Row>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('history.noMatch.title')}
            message={t('history.noMatch.message')}
            action={{ label: t('history.clearFilters'), onPress: onClearFilter }}
          />
        }
      />
      {entrySheets}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.md },
  hidden: { display: 'none' },
  clearButton: {
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
