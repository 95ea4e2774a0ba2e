import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/layout/Card';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Makes the rows of a virtualized list look like one card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.card },
      ]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
