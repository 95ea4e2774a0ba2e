import { View } from 'react-native';

import { Text, type TextProps } from './Text';

interface FigureProps extends Pick<TextProps, 'tone' | 'align' | 'variant' | 'testID'> {
  label: string;
  value: string;
}

/** A number with a small label above it. */
export function Figure({ label, value, ...valueProps }: FigureProps) {
  return (
    <View accessible>
      <Text variant="footnote" tone="secondary" align={valueProps.align}>
        {label}
      </Text>
      <Text {...valueProps} isStrong isNumeric>
        {value}
      </Text>
    </View>
  );
}
