import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from '../text/Text';

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** An icon button at the end of the title line. */
  accessory?: ReactNode;
  footnote?: string;
}

export function Section({ title, accessory, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" aria-level={2} tone="secondary" isStrong style={styles.title}>
            {title}
          </Text>
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="footnote" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  accessory: { marginVertical: -spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
