import { createScale, type Axis } from '@/logic/chartScale';
import { LIGHT_PALETTE } from '@/theme/palette';

import { FONTS, type FluidBlock } from './layout';
import { markup, type Markup } from './markup';
import { estimateTextWidth } from './textMetrics';

export interface ChartSeries {
  name: string;
  color: string;
  points: { x: number; y: number }[];
}

/** A circle, a square, a triangle and a diamond, which tell lines apart in grayscale. */
const MARKER_PATHS = [
  'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  'm-3.5-3.5h7v7h-7z',
  'm0-4.5 4.5 8h-9z',
  'm0-5 5 5-5 5-5-5z',
];
/** Each marker shape is used once filled and once hollow. */
export const MAX_SERIES_COUNT = 2 * MARKER_PATHS.length;
const MAX_MARKERS_PER_SERIES = 24;
const INSETS = { top: 8, right: 18, bottom: 20, left: 52 };
const LEGEND_ROW_HEIGHT = 18;

function renderMarker(x: number, y: number, color: string, seriesIndex: number): Markup {
  const path = MARKER_PATHS[seriesIndex % MARKER_PATHS.length];
  const isHollow = (seriesIndex + Math.floor(seriesIndex / MARKER_PATHS.length)) % 2 === 1;
  const fill = isHollow ? LIGHT_PALETTE.card : color;
  return markup`<path d="M${x} ${y}${path}" fill="${fill}" stroke="${color}" stroke-width="1.5"/>`;
}

function renderLine({ color, points }: ChartSeries, seriesIndex: number): Markup {
  const stride = Math.ceil(points.length / MAX_MARKERS_PER_SERIES);
  const markers = points
    .filter((_, index) => (points.length - 1 - index) % stride === 0)
    .map(({ x, y }) => renderMarker(x, y, color, seriesIndex));
  const coordinates = points.map(({ x, y }) => markup`${x},${y} `);
  return markup`<polyline points="${coordinates}" fill="none" stroke="${color}" stroke-width="1.75" stroke-linejoin="round"/>${markers}`;
}

interface ChartOptions {
  xAxis: Axis;
  yAxis: Axis;
  series: readonly ChartSeries[];
  height: number;
}

export function createLineChart({ xAxis, yAxis, series, height }: ChartOptions): FluidBlock {
  return (width) => {
    const plotRight = width - INSETS.right;
    const toX = createScale(xAxis, INSETS.left, plotRight);
    const toY = createScale(yAxis, height - INSETS.bottom, INSETS.top);
    const gridLines = yAxis.ticks.map(({ value, label }) => {
      const color = value === 0 ? LIGHT_PALETTE.text.secondary : LIGHT_PALETTE.separator;
      return markup`<path d="M${INSETS.left} ${toY(value)}H${width}" stroke="${color}" stroke-width="0.75"/>
        <text x="${INSETS.left - 8}" y="${toY(value) + 3}" text-anchor="end">${label}</text>`;
    });
    const xLabels = xAxis.ticks.map(
      ({ value, label }) =>
        markup`<text x="${toX(value)}" y="${height - 4}" text-anchor="middle">${label}</text>`,
    );
    const lines = series.map((line, index) =>
      renderLine(
        { ...line, points: line.points.map(({ x, y }) => ({ x: toX(x), y: toY(y) })) },
        index,
      ),
    );
    return {
      content: markup`<svg class="detail" width="${width}" height="${height}" overflow="visible">${gridLines}${xLabels}${lines}</svg>`,
      height,
    };
  };
}

export function createChartLegend(series: readonly ChartSeries[]): FluidBlock {
  const sampleWidth = 26;
  const entries = series.map(
    (
      { name, color },
      index,
    ) => markup`<div class="row" style="height: ${LEGEND_ROW_HEIGHT}px; margin-right: 8px">
      <svg width="${sampleWidth}" height="14">
        <path d="M0 7h${sampleWidth}" stroke="${color}" stroke-width="1.75"/>${renderMarker(sampleWidth / 2, 7, color, index)}
      </svg>${name}
    </div>`,
  );
  const widestEntry =
    2 * sampleWidth + Math.max(...series.map(({ name }) => estimateTextWidth(name, FONTS.cell)));
  return (width) => ({
    content: markup`<div class="legend cell">${entries}</div>`,
    height: Math.ceil(series.length / Math.floor(width / widestEntry)) * LEGEND_ROW_HEIGHT,
  });
}
