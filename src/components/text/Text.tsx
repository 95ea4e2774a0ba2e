import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { TextTone } from '@/theme/palette';
import { typography, type TextVariant } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
  isStrong?: boolean;
  /** Uses tabular digits. Set it on every amount. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  isStrong,
  isNumeric,
  style,
  ...textProps
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        { color: palette.text[tone] },
        align && styles[align],
        isStrong && styles.strong,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  strong: { fontWeight: '600' },
  numeric: { fontVariant: ['tabular-nums'] },
});
