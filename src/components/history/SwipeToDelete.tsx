import type { PropsWithChildren, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from '../text/Icon';

const DELETE_DISTANCE = 96;

interface SwipeToDeleteProps extends PropsWithChildren {
  ref: RefObject<SwipeableMethods | null>;
  onSwipingChange: (isSwiping: boolean) => void;
  /** Called when the row is released past DELETE_DISTANCE. It stays open until `ref` closes it. */
  onDelete: () => void;
}

export function SwipeToDelete({ ref, onSwipingChange, onDelete, children }: SwipeToDeleteProps) {
  const palette = usePalette();
  return (
    <Swipeable
      ref={ref}
      rightThreshold={DELETE_DISTANCE}
      // A drag to the right never starts a swipe, so it stays available as the back gesture.
      dragOffsetFromLeftEdge={size.contentMaxWidth}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={() => onDelete()}
      childrenContainerStyle={{ backgroundColor: palette.card }}
      renderRightActions={() => (
        <View style={[styles.background, { backgroundColor: palette.destructiveButton }]}>
          <Icon name="trash" tone="onButton" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
  },
});
