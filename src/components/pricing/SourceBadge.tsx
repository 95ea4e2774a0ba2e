import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/logic/records/badge';
import type { BadgeColor } from '@/logic/records/enums';
import { BADGE_PALETTE } from '@/theme/palette';
import { radius, size as sizes } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** A profile, a structure or a source snapshot. */
export type BadgeSource = { name: string; badgeColor: BadgeColor } | { type: 'none' };

interface SourceBadgeProps {
  source: BadgeSource;
  size?: 'regular' | 'large';
}

export function SourceBadge({ source, size = 'regular' }: SourceBadgeProps) {
  const palette = usePalette();
  if (!('name' in source)) {
    return (
      <View style={[styles.badge, styles[size], { backgroundColor: palette.control }]}>
        <Icon name="person" size={size === 'large' ? 22 : 15} tone="secondary" />
      </View>
    );
  }

  const colors = BADGE_PALETTE[source.badgeColor];
  return (
    <View aria-hidden style={[styles.badge, styles[size], { backgroundColor: colors.background }]}>
      <Text
        variant={size === 'large' ? 'title' : 'caption'}
        allowFontScaling={false}
        style={[styles.initials, { color: colors.text }]}
      >
        {getInitials(source.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.badge, height: sizes.badge, borderRadius: radius.badge },
  large: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.card },
  initials: { fontWeight: '800' },
});
