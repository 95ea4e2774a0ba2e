import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, size, spacing, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../text/Text';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A currency symbol. */
  prefix?: string;
  /** A unit, such as "%". */
  suffix?: string;
  isNumeric?: boolean;
  isInvalid?: boolean;
}

/** The bare input. `label` is its accessible name, and the caller displays it. */
export function InputBox({
  label,
  prefix,
  suffix,
  isNumeric,
  isInvalid,
  ...inputProps
}: InputBoxProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.fill.blue : 'transparent';

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: palette.input,
          borderColor: isInvalid ? palette.fill.red : validBorderColor,
        },
      ]}
    >
      {prefix !== undefined && <Text tone="secondary">{prefix}</Text>}
      <TextInput
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : undefined}
        enterKeyHint="done"
        autoComplete="off"
        placeholderTextColor={palette.text.secondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isNumeric && styles.numeric,
          isNumeric && inputProps.value !== '' && styles.filled,
          { color: palette.text.primary },
        ]}
      />
      {suffix !== undefined && <Text tone="secondary">{suffix}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    padding: 0,
    fontSize: typography.field.fontSize,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 200, paddingVertical: spacing.sm },
  numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  filled: { fontWeight: '600' },
});
