import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Spacing } from '@/theme/tokens';

interface ColumnProps extends PropsWithChildren {
  gap?: Spacing;
  /** Takes the remaining width of a Row. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'center' | 'space-between';
}

export function Column({ gap = 'md', isFlexible, children }: ColumnProps) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible]}>{children}</View>;
}

export function Row({
  gap = 'md',
  isFlexible,
  isWrapping,
  align = 'center',
  justify,
  children,
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
