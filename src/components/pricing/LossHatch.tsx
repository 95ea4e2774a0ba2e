import { Path, Rect, Svg } from 'react-native-svg';

import { size } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const WIDTH = size.contentMaxWidth;
const HEIGHT = size.proportionBar;
const STRIPE_SPACING = 7;

const STRIPES_PATH = Array.from(
  { length: Math.ceil((WIDTH + HEIGHT) / STRIPE_SPACING) },
  (_, index) => `M${index * STRIPE_SPACING} -2 l-${HEIGHT + 4} ${HEIGHT + 4}`,
).join(' ');

/** As wide as the widest bar. Its parent clips it. */
export function LossHatch() {
  const palette = usePalette();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={palette.tint.red} />
      <Path d={STRIPES_PATH} stroke={palette.fill.red} strokeWidth={2.5} />
    </Svg>
  );
}
