import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text/Text';
import { countHistory } from '@/db/historyRepository';
import type { HistoryFilter } from '@/logic/history/historyFilter';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { spacing, typography } from '@/theme/tokens';

export function MatchCount({ filter, align }: { filter: HistoryFilter; align?: 'center' }) {
  const { t } = useLocalizer();
  const database = useDatabase();
  const { data: counts } = useQuery({
    queryKey: ['calculations', 'historyCounts', filter],
    queryFn: () => countHistory(database, filter),
    placeholderData: keepPreviousData,
    // Counting reads a whole index, which saves on other screens should not wait for.
    enabled: useIsFocused(),
  });

  return (
    <Text
      testID="history-count"
      aria-live="polite"
      variant="footnote"
      tone="secondary"
      align={align}
      isNumeric
      style={styles.count}
    >
      {counts &&
        `${t('history.productCount', { count: counts.productCount })} · ${t('history.entryCount', { count: counts.entryCount })}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { minHeight: typography.footnote.lineHeight, paddingHorizontal: spacing.xs },
});
