import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  isSelected: boolean;
  /** "button" is for a chip that opens a picker or runs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, role = 'radio', icon }: ChipProps) {
  const palette = usePalette();
  const tone = isSelected ? 'onButton' : 'primary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? palette.button : palette.control }]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
