import { StyleSheet, View } from 'react-native';

import { BADGE_COLORS, type BadgeColor } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';
import { BADGE_PALETTE } from '@/theme/palette';
import { radius, size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Touchable } from '../controls/Touchable';

interface BadgeColorPickerProps {
  value: BadgeColor;
  onChange: (value: BadgeColor) => void;
}

export function BadgeColorPicker({ value, onChange }: BadgeColorPickerProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('common.badgeColor')} style={styles.grid}>
      {BADGE_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`common.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View
            style={[
              styles.ring,
              { borderColor: color === value ? palette.text.primary : 'transparent' },
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: BADGE_PALETTE[color].background }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '25%', alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 2, borderRadius: radius.pill, padding: spacing.xxs },
  swatch: { width: size.badge, height: size.badge, borderRadius: radius.pill },
});
