import { LineChart } from '@/components/charts/LineChart';
import { Column, Row } from '@/components/layout/Stack';
import { getProfitTone } from '@/components/pricing/profitTone';
import { Text } from '@/components/text/Text';
import { createMarginAxis, createPriceAxis } from '@/i18n/trendAxes';
import type { Axis } from '@/logic/chartScale';
import type { TrendSeries } from '@/logic/history/priceTrend';
import { CURRENCY_SYMBOLS, type Currency } from '@/logic/money/currency';
import { toBasisPoints } from '@/logic/money/integerMath';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';

export interface StyledSeries extends TrendSeries {
  name: string;
  color: string;
  dash: string | undefined;
}

const METRICS = {
  price: {
    height: 160,
    getValue: (calculation: Calculation) => calculation.resultPrice,
    createAxis: createPriceAxis,
  },
  margin: {
    height: 130,
    getValue: (calculation: Calculation) => toBasisPoints(calculation.netMarginPct),
    createAxis: createMarginAxis,
  },
};

/** A longer line has a marker only on its latest point. */
const MAX_MARKER_COUNT = 20;

type Metric = keyof typeof METRICS;

function LatestValue({ metric, calculation }: { metric: Metric; calculation: Calculation }) {
  const { formatMargin, formatMoney } = useLocalizer();
  const { currency, resultPrice, profit, netMarginPct } = calculation;
  return (
    <Text
      variant="footnote"
      tone={metric === 'price' ? 'blue' : getProfitTone(profit)}
      isStrong
      isNumeric
    >
      {metric === 'price' ? formatMoney(resultPrice, currency) : formatMargin(netMarginPct)}
    </Text>
  );
}

interface TrendChartProps {
  metric: Metric;
  series: readonly StyledSeries[];
  dateAxis: Axis;
  currency: Currency;
}

export function TrendChart({ metric, series, dateAxis, currency }: TrendChartProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { height, getValue, createAxis } = METRICS[metric];
  const lines = series.map(({ calculations, color, dash }) => ({
    color,
    dash,
    width: 2,
    points: calculations.map((calculation) => ({
      x: calculation.createdAt,
      y: getValue(calculation),
    })),
  }));
  const markers = lines.flatMap(({ points, color }) =>
    points
      .slice(points.length > MAX_MARKER_COUNT ? -1 : 0)
      .map((point) => ({ ...point, color, radius: point === points.at(-1) ? 6 : 4 })),
  );
  const values = lines.flatMap(({ points }) => points.map(({ y }) => y));
  const latest = series.length === 1 ? series[0]?.latest : undefined;

  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="footnote" tone="secondary">
          {t(`product.chart.${metric}.title`, { symbol: CURRENCY_SYMBOLS[currency] })}
        </Text>
        {latest && <LatestValue metric={metric} calculation={latest} />}
      </Row>
      <LineChart
        label={t(`product.chart.${metric}.label`)}
        height={height}
        xAxis={dateAxis}
        yAxis={createAxis(values, localizer)}
        lines={lines}
        markers={markers}
      />
    </Column>
  );
}
