import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { describeCalculation, describeComparison } from '@/i18n/describeHistory';
import { getSourceName } from '@/i18n/describePricing';
import type { HistoryEntry } from '@/logic/history/historyEntry';
import { useLocalizer } from '@/state/appContext';
import { useWriteAction } from '@/state/useWriteAction';
import { radius, size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Touchable } from '../controls/Touchable';
import { SourceBadge } from '../pricing/SourceBadge';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

import { EntrySummary } from './EntrySummary';
import { SwipeToDelete } from './SwipeToDelete';

export interface EntryActions {
  openMenu: (entry: HistoryEntry) => void;
  deleteEntry: (entry: HistoryEntry) => Promise<void>;
}

interface EntryRowProps {
  entry: HistoryEntry;
  actions: EntryActions;
  onPress: () => void;
}

function ComparisonBadge() {
  const palette = usePalette();
  return (
    <View style={[styles.comparisonBadge, { backgroundColor: palette.tint.blue }]}>
      <Icon name="podium" size={16} />
    </View>
  );
}

/** Spans the full width of its card, so that a swipe reaches the card's edges. */
export function EntryRow({ entry, actions, onPress }: EntryRowProps) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const deleteAction = useWriteAction(() =>
    actions.deleteEntry(entry).catch((error: unknown) => {
      swipeableRef.current?.close();
      throw error;
    }),
  );

  // The list reuses this row for other entries.
  useLayoutEffect(() => {
    if (isSwipingRef.current) swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [entry.id]);

  // With a mouse or a trackpad, the end of a swipe is also a press.
  function runUnlessSwiping(action: () => void) {
    if (!isSwipingRef.current) action();
  }

  const { primary } = entry;
  const comparison = describeComparison(entry, localizer);
  const title = comparison?.title ?? getSourceName(primary.sourceSnapshot, localizer);
  const description = describeCalculation(primary, localizer);

  return (
    <SwipeToDelete
      ref={swipeableRef}
      onSwipingChange={(isSwiping) => {
        isSwipingRef.current = isSwiping;
      }}
      onDelete={deleteAction.run}
    >
      <View style={styles.row}>
        <Touchable
          testID="history-entry"
          aria-label={comparison ? `${title}. ${description}` : description}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => deleteAction.run()}
          onPress={() => runUnlessSwiping(onPress)}
          style={styles.summary}
        >
          {comparison ? <ComparisonBadge /> : <SourceBadge source={primary.sourceSnapshot} />}
          <EntrySummary title={title} calculation={primary}>
            {comparison && (
              <Text variant="footnote" tone="secondary">
                {comparison.detail}
              </Text>
            )}
          </EntrySummary>
        </Touchable>
        <Touchable
          aria-label={t('common.actionsFor', {
            name: `${title}, ${formatDate(primary.createdAt)}`,
          })}
          onPress={() => runUnlessSwiping(() => actions.openMenu(entry))}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-vertical" size={16} tone="secondary" />
        </Touchable>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  menuButton: { alignItems: 'center', justifyContent: 'center' },
  comparisonBadge: {
    width: size.badge,
    height: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
});
