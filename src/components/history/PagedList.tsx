import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { PagedQuery } from '@/state/usePagedQuery';
import { spacing } from '@/theme/tokens';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> {
  query: PagedQuery<unknown, Item>;
  getKey: (item: Item) => string;
}

/** In viewport heights. The start threshold includes the list's header. */
const START_THRESHOLD = 2;
const END_THRESHOLD = 1;

/** Has its own gesture root, so that the gesture libraries load only when a list is opened. */
export function PagedList<Item>({ query, getKey, ...listProps }: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const restartCount = query.data?.restartCount ?? 0;

  useEffect(() => {
    if (restartCount > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [restartCount]);

  return (
    <GestureHandlerRootView>
      <FlashList
        {...listProps}
        ref={listRef}
        data={query.data?.items}
        // New keys after a restart, or FlashList would scroll to the item that was visible before.
        keyExtractor={(item) => `${restartCount}:${getKey(item)}`}
        // Anchoring a short list would put a newly saved entry above the viewport.
        maintainVisibleContentPosition={{ disabled: !query.canShift }}
        onStartReached={query.loadPreviousPage}
        onStartReachedThreshold={START_THRESHOLD}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={END_THRESHOLD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.xs } });
