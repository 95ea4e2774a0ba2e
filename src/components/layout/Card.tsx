import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface CardProps extends PropsWithChildren {
  testID?: string;
}

export function Card({ children, testID }: CardProps) {
  const palette = usePalette();
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: palette.card }]}>
      {children}
    </View>
  );
}

export function Separator() {
  const palette = usePalette();
  return <View style={[styles.separator, { backgroundColor: palette.separator }]} />;
}

/** Draws a hairline between its direct children. */
export function SeparatedRows({ children }: PropsWithChildren) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

/** A card of rows or fields, which bring their own vertical padding. */
export function RowGroup({ children, testID }: CardProps) {
  const palette = usePalette();
  return (
    <View testID={testID} style={[styles.rowGroup, { backgroundColor: palette.card }]}>
      <SeparatedRows>{children}</SeparatedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  rowGroup: { borderRadius: radius.card, paddingHorizontal: spacing.lg },
  separator: { height: StyleSheet.hairlineWidth },
});
