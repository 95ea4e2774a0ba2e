import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { RecordScopeKind } from '@/logic/reportScope';
import { useLocalizer } from '@/state/appContext';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type SelectableKind = 'period' | RecordScopeKind;

const OPTIONS: { value: SelectableKind; icon: IconName; selectedIcon: IconName }[] = [
  { value: 'period', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { value: 'product', icon: 'cube-outline', selectedIcon: 'cube' },
  { value: 'comparison', icon: 'podium-outline', selectedIcon: 'podium' },
  { value: 'calculation', icon: 'calculator-outline', selectedIcon: 'calculator' },
];

interface ScopeKindPickerProps {
  kind: SelectableKind;
  onChange: (kind: SelectableKind) => void;
}

export function ScopeKindPicker({ kind, onChange }: ScopeKindPickerProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={t('exportScreen.scope')}
      style={[styles.group, { backgroundColor: palette.card }]}
    >
      {OPTIONS.map(({ value, icon, selectedIcon }) => {
        const isSelected = value === kind;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(value)}
            style={[styles.option, isSelected && { backgroundColor: palette.tint.blue }]}
          >
            <Icon
              name={isSelected ? selectedIcon : icon}
              tone={isSelected ? 'blue' : 'secondary'}
            />
            <Text variant="footnote" tone={isSelected ? 'blue' : 'primary'}>
              {t(`exportScreen.scopes.${value}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, padding: spacing.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    borderRadius: radius.control,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
