import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const palette = usePalette();
  const pct = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      style={[styles.bar, { backgroundColor: palette.control }]}
    >
      <View style={[styles.bar, { width: `${pct}%`, backgroundColor: palette.fill.blue }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
