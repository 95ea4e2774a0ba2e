import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { TextTone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'blue' }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette.text[tone]} aria-hidden />;
}
