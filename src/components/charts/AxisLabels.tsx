import { StyleSheet } from 'react-native';

import type { Axis } from '@/logic/chartScale';
import { typography } from '@/theme/tokens';

import { Text } from '../text/Text';

const CHARACTER_WIDTH = 7;
const LABEL_GAP = 6;

function getLabelWidth(axis: Axis): number {
  return Math.max(...axis.ticks.map((tick) => tick.label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

/** The space around the plot area. A slider uses it to align with the x axis. */
export function getPlotInsets(yAxis: Axis) {
  return { top: 8, right: 14, bottom: 22, left: getLabelWidth(yAxis) + LABEL_GAP };
}

interface AxisLabelProps {
  text: string;
  align: 'center' | 'right';
  left: number;
  top: number;
  width: number;
}

function AxisLabel({ text, align, ...position }: AxisLabelProps) {
  return (
    <Text
      variant="caption"
      tone="secondary"
      align={align}
      isNumeric
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

interface AxisLabelsProps {
  xAxis: Axis;
  yAxis: Axis;
  toX: (value: number) => number;
  toY: (value: number) => number;
  chartWidth: number;
  plotBottom: number;
}

/** Skips x labels that would overlap. */
export function AxisLabels({ xAxis, yAxis, toX, toY, chartWidth, plotBottom }: AxisLabelsProps) {
  const insets = getPlotInsets(yAxis);
  const xLabelWidth = getLabelWidth(xAxis);
  const plotWidth = chartWidth - insets.left - insets.right;
  const stride = Math.max(Math.ceil((xLabelWidth * (xAxis.ticks.length - 1)) / plotWidth), 1);
  return (
    <>
      {yAxis.ticks.map(({ value, label }) => (
        <AxisLabel
          key={value}
          text={label}
          align="right"
          left={0}
          top={toY(value) - typography.caption.lineHeight / 2}
          width={insets.left - LABEL_GAP}
        />
      ))}
      {xAxis.ticks
        .filter((_, index) => index % stride === 0)
        .map(({ value, label }) => (
          <AxisLabel
            key={value}
            text={label}
            align="center"
            left={Math.min(toX(value) - xLabelWidth / 2, chartWidth - xLabelWidth)}
            top={plotBottom + LABEL_GAP}
            width={xLabelWidth}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
