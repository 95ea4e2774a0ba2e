import { StyleSheet, View } from 'react-native';

import type { Accent, TextTone } from '@/theme/palette';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../text/Text';

const MARKER_SIZE = 10;

/** Aligns rows without a marker under the label of a row that has one. */
export const MARKER_INDENT = MARKER_SIZE + spacing.sm;

interface ValueRowProps {
  label: string;
  value: string;
  detail?: string;
  tone?: TextTone;
  /** A color key before the label. */
  marker?: Accent;
  isStrong?: boolean;
  testID?: string;
}

/** A read-only label and value. A value that does not fit moves to its own line. */
export function ValueRow({ label, value, detail, tone, marker, isStrong, testID }: ValueRowProps) {
  const palette = usePalette();
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        {marker && <View style={[styles.marker, { backgroundColor: palette.fill[marker] }]} />}
        <View style={styles.labelText}>
          <Text isStrong={isStrong}>{label}</Text>
          {detail !== undefined && (
            <Text variant="footnote" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <Text
        testID={testID}
        tone={tone}
        isStrong={isStrong}
        isNumeric
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  labels: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labelText: { flex: 1 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: 3 },
  value: { maxWidth: '100%' },
});
