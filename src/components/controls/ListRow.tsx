import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { TextTone } from '@/theme/palette';
import { size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Column } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  icon?: IconName;
  /** A badge in the position of `icon`. */
  leading?: ReactNode;
}

function RowLabels({ title, subtitle, tone, icon, leading }: RowContent) {
  return (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <Column gap="xxs" isFlexible>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

/** A row that cannot be tapped. */
export function InfoRow(content: RowContent) {
  return (
    <View accessible style={styles.row}>
      <RowLabels {...content} />
    </View>
  );
}

interface ListRowProps extends RowContent {
  value?: string;
  /** Replaces the visible text as the accessible name. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** Opens a screen or a sheet. With a `tone`, it is an action and has no chevron. */
export function ListRow({ value, accessibilityLabel, onPress, ...content }: ListRowProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      <RowLabels {...content} />
      {value !== undefined && (
        <Text variant="label" tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {!content.tone && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Touchable>
  );
}

interface OptionRowProps extends RowContent {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  ...content
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowLabels {...content} />
      <View style={!isSelected && styles.disabled}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isSelected ? 'blue' : 'secondary'}
        />
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const palette = usePalette();
  // react-native-web ignores `thumbColor` while the switch is on.
  const thumbColors = {
    thumbColor: palette.text.onButton,
    activeThumbColor: palette.text.onButton,
  };
  return (
    <View style={styles.row}>
      <RowLabels {...content} />
      <Switch
        {...thumbColors}
        aria-label={content.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: palette.fill.blue, false: palette.separator }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.settingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%', marginRight: -spacing.sm },
  disabled: { opacity: 0.45 },
});
