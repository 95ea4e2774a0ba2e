import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, spacing } from '@/theme/tokens';

import { Text } from '../text/Text';

import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { InputBox, type InputBoxProps } from './InputBox';

export interface NumberFieldProps
  extends FieldMessageProps, Omit<InputBoxProps, 'isNumeric' | 'isInvalid'> {
  /** A control between the label and the input. */
  accessory?: ReactNode;
}

const MIN_INPUT_WIDTH = 116;
const CHARACTER_WIDTH = 10;
/** Padding, border and unit. */
const INPUT_INSET_WIDTH = 54;
/** With less room than this for the label, the input moves to its own line. */
const MAX_LABEL_BASIS = 84;

/** A row with the label on the left and the number on the right. It belongs in a RowGroup. */
export function NumberField({ error, hint, accessory, ...inputProps }: NumberFieldProps) {
  const { fontScale } = useWindowDimensions();
  const characterCount = (inputProps.value || inputProps.placeholder || '').length;
  const inputWidth = Math.max(
    MIN_INPUT_WIDTH,
    characterCount * CHARACTER_WIDTH + INPUT_INSET_WIDTH,
  );
  const labelBasis = Math.min(MAX_LABEL_BASIS, inputProps.label.length * CHARACTER_WIDTH);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="label" style={[styles.label, { flexBasis: labelBasis * fontScale }]}>
          {inputProps.label}
        </Text>
        {accessory}
        <View style={[styles.input, { width: inputWidth * fontScale }]}>
          <InputBox {...inputProps} isNumeric isInvalid={error !== undefined} />
        </View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.fieldRow,
    justifyContent: 'center',
    paddingVertical: 7,
    gap: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: { flexGrow: 1 },
  input: { maxWidth: '100%' },
});
