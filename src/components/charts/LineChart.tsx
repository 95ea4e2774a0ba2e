import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polyline, Rect, Svg } from 'react-native-svg';

import { createScale, type Axis, type Interval } from '@/logic/chartScale';
import { usePalette } from '@/theme/usePalette';

import { AxisLabels, getPlotInsets } from './AxisLabels';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartLine {
  color: string;
  points: readonly ChartPoint[];
  /** An SVG dash array, which tells lines apart without color. */
  dash?: string;
  width?: number;
}

export interface ChartMarker extends ChartPoint {
  color: string;
  radius?: number;
  isHollow?: boolean;
}

/** A shaded interval of the x axis. */
export interface ChartZone extends Interval {
  color: string;
  /** Draws a solid strip along the top instead of shading the plot. */
  isStrip?: boolean;
}

const STRIP_PROPS = { y: 0, height: 5, rx: 2.5, opacity: 1 };

interface LineChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  xAxis: Axis;
  yAxis: Axis;
  lines: readonly ChartLine[];
  markers?: readonly ChartMarker[];
  zones?: readonly ChartZone[];
  height?: number;
}

export function LineChart({
  label,
  xAxis,
  yAxis,
  lines,
  markers,
  zones,
  height = 190,
}: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const insets = getPlotInsets(yAxis);
  const plotRight = width - insets.right;
  const plotBottom = height - insets.bottom;
  const toX = createScale(xAxis, insets.left, plotRight);
  const toY = createScale(yAxis, plotBottom, insets.top);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {zones?.map(({ min, max, color, isStrip }) => (
              <Rect
                key={min}
                x={toX(min)}
                y={insets.top}
                width={toX(max) - toX(min)}
                height={plotBottom - insets.top}
                fill={color}
                opacity={0.13}
                {...(isStrip && STRIP_PROPS)}
              />
            ))}
            {yAxis.ticks.map(({ value }) => (
              <Line
                key={value}
                x1={insets.left}
                x2={plotRight}
                y1={toY(value)}
                y2={toY(value)}
                stroke={value === 0 ? palette.text.secondary : palette.separator}
                strokeWidth={0.75}
              />
            ))}
            {lines.map((line, index) => (
              <Polyline
                key={index}
                points={line.points.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ')}
                fill="none"
                stroke={line.color}
                strokeWidth={line.width ?? 2.5}
                strokeDasharray={line.dash}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
            ))}
            {markers?.map((marker, index) => (
              <Circle
                key={index}
                cx={toX(marker.x)}
                cy={toY(marker.y)}
                r={marker.radius ?? 5}
                fill={marker.isHollow ? palette.card : marker.color}
                stroke={marker.isHollow ? marker.color : palette.card}
                strokeWidth={2}
              />
            ))}
          </Svg>
          <AxisLabels
            xAxis={xAxis}
            yAxis={yAxis}
            toX={toX}
            toY={toY}
            chartWidth={width}
            plotBottom={plotBottom}
          />
        </>
      )}
    </View>
  );
}
