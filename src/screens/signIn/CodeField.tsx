import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_GROUP_LENGTH } from '@/account/signInCode';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { SIGN_IN_CODE_LENGTH } from '@/logic/records/apiLimits';
import { useLocalizer } from '@/state/appContext';
import { radius, size, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface CodeFieldProps {
  code: string;
  hint: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the digit cells, so paste, autofill and screen readers all work. */
export function CodeField({ code, hint, error, onChangeText }: CodeFieldProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.code.label', { length: SIGN_IN_CODE_LENGTH });

  function getBorderColor(index: number): string {
    if (error !== undefined) return palette.fill.red;
    return isFocused && index === code.length ? palette.fill.blue : 'transparent';
  }

  return (
    <Column gap="sm">
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === CODE_GROUP_LENGTH && styles.groupStart,
                { backgroundColor: palette.input, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="headline" isNumeric maxFontSizeMultiplier={1.5}>
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  groupStart: { marginLeft: spacing.sm },
  // iOS delivers no touches to a view with an opacity under 0.01. The small font keeps the caret
  // at the end of the text wherever the seller taps.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
