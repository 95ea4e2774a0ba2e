import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/theme/palette';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Button, type ButtonAction } from '../controls/Button';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** `children` are further buttons under `action`. */
export function EmptyState({
  icon,
  accent = 'blue',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: palette.tint[accent] }]}>
        <Icon name={icon} size={34} tone={accent} />
      </View>
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    marginBottom: spacing.sm,
  },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});
