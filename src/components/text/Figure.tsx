import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './Text';

interface FigureProps extends Pick<TextProps, 'tone' | 'align' | 'variant' | 'testID'> {
  label: string;
  value: string;
}

/** A number with a small label above it. */
export function Figure({ label, value, ...valueProps }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="footnote" tone="secondary" align={valueProps.align}>
        {label}
      </Text>
      <Text {...valueProps} isStrong isNumeric>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a row, figures share the spare width, so one that wraps keeps its alignment.
  figure: { flexGrow: 1, maxWidth: '100%' },
});
