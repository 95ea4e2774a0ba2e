import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '@/theme/tokens';

import { Text, type TextProps } from './Text';

/** The mean width of a bold character in an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface FittedAmountProps extends Pick<TextProps, 'variant' | 'tone' | 'align' | 'testID'> {
  children: string;
}

/** One line that shrinks to the width of its parent column, so an amount is never cut off. */
export function FittedAmount({ variant = 'result', children, ...textProps }: FittedAmountProps) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth;
  const fittingSize = width / (children.length * CHARACTER_WIDTH_RATIO * fontScale);
  const fontSize = Math.min(typography[variant].fontSize, Math.max(Math.floor(fittingSize), 1));

  return (
    <View
      style={styles.container}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <Text
        {...textProps}
        variant={variant}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
