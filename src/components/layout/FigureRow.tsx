import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TextTone } from '@/theme/palette';
import { size, spacing, typography } from '@/theme/tokens';

import { Text, type TextProps } from '../text/Text';

import { Column } from './Stack';
import { ValueRow } from './ValueRow';

/** The mean width of a character in an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
/** The padding of the page and of a card, on both sides. */
const HORIZONTAL_INSET = spacing.lg * 4;

export interface Figure {
  label: string;
  value: string;
  tone?: TextTone;
  testID?: string;
}

interface FigureRowProps {
  figures: readonly Figure[];
  variant?: 'body' | 'field' | 'headline';
}

function getAlignment(index: number, count: number): 'center' | 'right' | undefined {
  if (index === 0) return undefined;
  return index === count - 1 ? 'right' : 'center';
}

function FigureCell({
  label,
  value,
  tone,
  testID,
  variant,
  align,
}: Figure & Pick<TextProps, 'variant' | 'align'>) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="footnote" tone="secondary" align={align}>
        {label}
      </Text>
      <Text testID={testID} variant={variant} tone={tone} align={align} isStrong isNumeric>
        {value}
      </Text>
    </View>
  );
}

/** Labelled numbers across a card. If they do not fit on one line, each gets its own. */
export function FigureRow({ figures, variant = 'body' }: FigureRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = figures.reduce((count, { value }) => count + value.length, 0);
  const requiredWidth =
    characterCount * typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  if (requiredWidth > Math.min(width, size.contentMaxWidth) - HORIZONTAL_INSET) {
    return (
      <Column gap="xs">
        {figures.map((figure) => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </Column>
    );
  }

  return (
    <View style={styles.row}>
      {figures.map((figure, index) => (
        <FigureCell
          key={figure.label}
          {...figure}
          variant={variant}
          align={getAlignment(index, figures.length)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figure: { flexGrow: 1 },
});
