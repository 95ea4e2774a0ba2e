import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Palette, TextTone } from '@/theme/palette';
import { radius, size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export interface ButtonAction {
  label: string;
  /** Receives no press event. */
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

function getColors(
  variant: ButtonVariant | 'disabled',
  palette: Palette,
): { backgroundColor: string; tone: TextTone } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: palette.button, tone: 'onButton' };
    case 'secondary':
      return { backgroundColor: palette.tint.blue, tone: 'blue' };
    case 'destructive':
      return { backgroundColor: palette.destructiveButton, tone: 'onButton' };
    case 'plain':
      return { backgroundColor: 'transparent', tone: 'blue' };
    case 'disabled':
      return { backgroundColor: palette.control, tone: 'secondary' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const palette = usePalette();
  const { backgroundColor, tone } = getColors(isDisabled ? 'disabled' : variant, palette);
  const isPlain = variant === 'plain';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && { minHeight: size.button, backgroundColor }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.text[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={isPlain ? 'label' : 'title'}
        isStrong={isPlain}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
