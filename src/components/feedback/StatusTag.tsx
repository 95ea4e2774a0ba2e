import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/theme/palette';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface StatusTagProps {
  accent: Accent;
  label: string;
  icon?: IconName;
}

/** It belongs in a Row. */
export function StatusTag({ accent, label, icon }: StatusTagProps) {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette.tint[accent] }]}>
      {icon && <Icon name={icon} size={14} tone={accent} />}
      <Text variant="footnote" tone={accent} isStrong style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
