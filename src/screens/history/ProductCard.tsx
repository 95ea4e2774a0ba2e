import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { openEntry } from '@/components/history/entryRoutes';
import { EntryRow, type EntryActions } from '@/components/history/EntryRow';
import { SeparatedRows } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { HistoryProduct } from '@/db/historyRepository';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface ProductCardProps {
  product: HistoryProduct;
  entryActions: EntryActions;
}

export function ProductCard({
  product: { key, entryCount, entries },
  entryActions,
}: ProductCardProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const openProduct = () => router.push({ pathname: '/product', params: { key } });

  return (
    <View testID="history-product" style={[styles.card, { backgroundColor: palette.card }]}>
      <SeparatedRows>
        <Touchable onPress={openProduct} style={styles.header}>
          <Column gap="xxs" isFlexible>
            <Text testID="history-product-name" variant="label" isStrong>
              {entries[0]?.primary.productName}
            </Text>
            {entryCount > entries.length && (
              <Text variant="footnote" tone="secondary">
                {t('history.latestOf', { shown: entries.length, total: entryCount })}
              </Text>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </Touchable>
        {entries.map((entry, index) => (
          // Index keys let the list reuse these rows for another product.
          <EntryRow
            key={index}
            entry={entry}
            actions={entryActions}
            onPress={entry.primary.comparisonGroupId ? () => openEntry(entry) : openProduct}
          />
        ))}
      </SeparatedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
});
