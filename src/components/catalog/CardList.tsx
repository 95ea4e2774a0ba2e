import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface CardListProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Cards are recycled, so they must hold no state of their own. */
  renderCard: (item: Item) => ReactElement;
}

export function CardList<Item>({ header, items, getKey, renderCard }: CardListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
