import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/theme/palette';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import type { ButtonAction } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface NoticeProps {
  accent: Accent;
  message: string;
  title?: string;
  icon?: IconName;
  action?: ButtonAction;
  testID?: string;
}

const DEFAULT_ICONS: Record<Accent, IconName> = {
  blue: 'information-circle',
  green: 'checkmark-circle',
  orange: 'warning',
  red: 'alert-circle',
};

export function Notice({ accent, title, message, icon, action, testID }: NoticeProps) {
  const palette = usePalette();
  return (
    <View
      testID={testID}
      aria-live="polite"
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: palette.tint[accent] },
      ]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[accent]} size={20} tone={accent} />
      <Column gap="xxs" isFlexible>
        {title !== undefined && (
          <Text tone={accent} isStrong>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text tone="blue" isStrong>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, borderRadius: radius.card, padding: spacing.md },
  withAction: { paddingBottom: 0 },
  action: { justifyContent: 'center', marginTop: -spacing.xs },
});
